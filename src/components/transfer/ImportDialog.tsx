import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';

import {useNavigation} from '@react-navigation/native';

import {Button} from '@/components/buttons/Button';
import {Dialog} from '@/components/dialogs/Dialog';
import {Banner} from '@/components/messages/Banner';
import {Progress} from '@/components/messages/Progress';
import {ImportOutcome} from '@/components/transfer/ImportOutcome';
import {useImport, type Imported} from '@/hooks/useImport';
import {useAppDispatch} from '@/hooks/useStore';
import {customLayerId} from '@/model/layers/customLayer';
import {addOverlay, setOverlayOpacity} from '@/store/layersSlice';
import {changeMap} from '@/store/mapSlice';
import {describeFault} from '@/translations/describeFault';

const NOTHING: Imported = {counts: {}};

/** Runs each import and shows how it ended. Mounted once, above every screen. */
export const ImportDialog = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {task, fileName, isOffered, answer} = useImport();
  const dismiss = isOffered ? () => answer(false) : task.dismiss;

  const {bounds: frame, map} = task.status === 'done' ? task.result : NOTHING;
  const showOnMap = () => {
    dismiss();
    if (map) {
      const id = customLayerId(map.id);
      dispatch(addOverlay(id));
      dispatch(setOverlayOpacity({id, opacity: 100}));
    }
    dispatch(changeMap({isFollowing: false}));
    navigation.navigate('TABS', {screen: 'MAP', params: {frame}}, {pop: true});
  };

  return (
    <Dialog
      isOpen={isOffered || task.status !== 'idle'}
      isSticky={task.status === 'running'}
      onClose={dismiss}
      title={t('transfer.import.action')}
      actions={
        <>
          <Button
            variant="text"
            label={t(
              isOffered || task.status === 'running'
                ? 'common.cancel'
                : 'common.close',
            )}
            testID="import-close"
            onPress={dismiss}
          />
          {isOffered && (
            <Button
              label={t('transfer.import.action')}
              testID="import-accept"
              onPress={() => answer(true)}
            />
          )}
          {frame && (
            <Button
              label={t('transfer.import.show')}
              testID="import-show"
              onPress={showOnMap}
            />
          )}
        </>
      }>
      <Text variant="titleSmall">{fileName}</Text>
      {task.status === 'running' && (
        <Progress label={t('transfer.import.running')} share={task.progress} />
      )}
      {task.status === 'done' && <ImportOutcome {...task.result} />}
      {task.status === 'failed' && (
        <Banner
          tone="error"
          title={t('transfer.import.failed')}
          message={describeFault(task.error)}
          testID="import-outcome"
        />
      )}
    </Dialog>
  );
};
