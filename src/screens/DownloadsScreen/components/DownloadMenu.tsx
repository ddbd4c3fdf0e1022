import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useNavigation} from '@react-navigation/native';

import {ActionMenu} from '@/components/dialogs/ActionMenu';
import {ConfirmDialog} from '@/components/dialogs/ConfirmDialog';
import {NameDialog} from '@/components/dialogs/NameDialog';
import {useDownloader} from '@/hooks/useDownloads';
import {useAppDispatch} from '@/hooks/useStore';
import {boundsOfBlocks} from '@/model/downloads/blocks';
import type {DownloadJob} from '@/model/downloads/types';
import {showStoredAreas} from '@/store/layersSlice';

type Props = {job: DownloadJob};

/** Opens when mounted, so give it a new key for each opening. */
export const DownloadMenu = ({job}: Props) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {showError, ...downloader} = useDownloader();
  const navigation = useNavigation();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete' | null>('menu');
  const dialog = (own: typeof step) => ({
    isOpen: step === own,
    onClose: () => setStep(null),
  });

  const show = () => {
    dispatch(showStoredAreas(true));
    const frame = boundsOfBlocks(job.blocks);
    navigation.navigate('TABS', {screen: 'MAP', params: {frame}});
  };

  return (
    <>
      <ActionMenu
        {...dialog('menu')}
        title={job.name}
        actions={[
          {label: t('downloads.show'), icon: 'map', onPress: show},
          job.state === 'complete' && {
            label: t('downloads.update'),
            icon: 'refresh',
            onPress: () => downloader.update(job.id).catch(showError),
          },
          {
            label: t('common.rename'),
            icon: 'edit',
            onPress: () => setStep('rename'),
          },
          {
            label: t('common.delete'),
            icon: 'delete-outline',
            isDangerous: true,
            onPress: () => setStep('delete'),
          },
        ]}
      />
      <NameDialog
        {...dialog('rename')}
        title={t('common.rename')}
        initialName={job.name}
        onSubmit={name => downloader.rename(job.id, name)}
      />
      <ConfirmDialog
        {...dialog('delete')}
        title={t('downloads.delete_title', {name: job.name})}
        message={t('downloads.delete_message')}
        confirmLabel={t('common.delete')}
        isDangerous
        onConfirm={() => downloader.remove(job.id).catch(showError)}
      />
    </>
  );
};
