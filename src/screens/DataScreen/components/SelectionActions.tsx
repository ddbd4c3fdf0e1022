import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform} from 'react-native';

import {useFocusEffect} from '@react-navigation/native';

import {IconButton} from '@/components/buttons/IconButton';
import {DeleteDialog} from '@/components/records/DeleteDialog';
import {ExportDialog} from '@/components/transfer/ExportDialog';
import type {useSelection} from '@/hooks/useSelection';
import {MoveDialog} from '@/screens/DataScreen/components/MoveDialog';

type Props = {
  selection: ReturnType<typeof useSelection>;
  onMoved: (folderId: string) => void;
};

/** The app bar's buttons while rows are being selected. */
export const SelectionActions = ({selection, onMoved}: Props) => {
  const {t} = useTranslation();
  const {items, end, moveTo} = selection;
  const [step, setStep] = useState<'move' | 'export' | 'delete'>();
  const close = () => setStep(undefined);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        end();
        return true;
      });
      return () => listener.remove();
    }, [end]),
  );

  const move = async (folderId: string | null) => {
    if (!(await moveTo(folderId))) return;
    end();
    if (folderId) onMoved(folderId);
  };

  return (
    <>
      <IconButton
        icon="drive-file-move-outline"
        label={t('records.tree.move')}
        disabled={items.length === 0}
        onPress={() => setStep('move')}
      />
      <IconButton
        icon="ios-share"
        label={t('records.export')}
        disabled={items.length === 0}
        onPress={() => setStep('export')}
      />
      <IconButton
        icon="delete-outline"
        label={t('common.delete')}
        disabled={items.length === 0}
        onPress={() => setStep('delete')}
      />
      <IconButton icon="close" label={t('common.done')} onPress={end} />
      <ExportDialog
        ids={items.map(item => item.id)}
        isOpen={step === 'export'}
        onClose={close}
      />
      {step === 'move' && (
        <MoveDialog items={items} onClose={close} onChoose={move} />
      )}
      {step === 'delete' && (
        <DeleteDialog items={items} onClose={close} onDeleted={end} />
      )}
    </>
  );
};
