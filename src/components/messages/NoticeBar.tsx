import {StyleSheet} from 'react-native';
import {Portal, Snackbar} from 'react-native-paper';

import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import {changeStatus} from '@/store/statusSlice';
import {spacing} from '@/theme';

const MS_PER_CHARACTER = 50;

/** The one snackbar. Touches pass through it to the controls beneath. */
export const NoticeBar = () => {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.status.notice);
  const floor = useAppSelector(state => state.status.noticeFloor);
  return (
    !!notice && (
      <Portal key={notice}>
        <Snackbar
          visible
          duration={3000 + notice.length * MS_PER_CHARACTER}
          onDismiss={() => dispatch(changeStatus({notice: null}))}
          pointerEvents="none"
          testID="notice"
          style={styles.bar}
          wrapperStyle={
            floor === null ? styles.aboveTabs : [styles.onMap, {height: floor}]
          }>
          {notice}
        </Snackbar>
      </Portal>
    )
  );
};

const styles = StyleSheet.create({
  bar: {width: '95%', maxWidth: 560, alignSelf: 'center'},
  aboveTabs: {bottom: 64},
  // Clear of the scale bar and the credits.
  onMap: {top: 0, justifyContent: 'flex-end', paddingBottom: spacing.lg},
});
