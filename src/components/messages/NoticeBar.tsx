import {StyleSheet} from 'react-native';
import {Portal, Snackbar} from 'react-native-paper';

import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import {changeStatus} from '@/store/statusSlice';

const MS_PER_CHARACTER = 50;

/** The one snackbar. Touches pass through it to the controls beneath. */
export const NoticeBar = () => {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.status.notice);
  return (
    !!notice && (
      <Portal key={notice}>
        <Snackbar
          visible
          duration={3000 + notice.length * MS_PER_CHARACTER}
          onDismiss={() => dispatch(changeStatus({notice: null}))}
          pointerEvents="none"
          testID="notice"
          wrapperStyle={styles.aboveTabs}>
          {notice}
        </Snackbar>
      </Portal>
    )
  );
};

const styles = StyleSheet.create({aboveTabs: {bottom: 108}});
