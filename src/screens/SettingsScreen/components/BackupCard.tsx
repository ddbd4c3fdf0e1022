import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BackupSwitch} from '@/components/account/BackupSwitch';
import {RecoveryCodeDialog} from '@/components/account/RecoveryCodeDialog';
import {RestoreDialog} from '@/components/account/RestoreDialog';
import {ConfirmDialog} from '@/components/dialogs/ConfirmDialog';
import {Card} from '@/components/layout/Card';
import {ListRow} from '@/components/lists/ListRow';
import {Banner} from '@/components/messages/Banner';
import {config} from '@/config';
import {useAppSelector} from '@/hooks/useStore';
import {getBackup} from '@/runtime/backup';
import {showError} from '@/runtime/notices';
import {BackupStatus} from '@/screens/SettingsScreen/components/BackupStatus';

const BackupControls = () => {
  const {t} = useTranslation();
  const {userId, problem} = useAppSelector(state => state.backup);
  const [open, setOpen] = useState<'code' | 'restore' | 'afresh'>();
  const close = () => setOpen(undefined);
  return (
    <>
      <BackupStatus />
      <BackupSwitch description={t('account.backup.covers')} />
      <ListRow
        isFlush
        icon="settings-backup-restore"
        title={t('account.backup.restore')}
        description={t('account.backup.restore_hint')}
        onPress={() => setOpen('restore')}
      />
      {userId && (
        <ListRow
          isFlush
          icon="vpn-key"
          title={t('account.backup.code')}
          description={t('account.backup.code_hint')}
          onPress={() => setOpen('code')}
        />
      )}
      {problem && ['changed', 'damaged', 'newer'].includes(problem) && (
        <ListRow
          isFlush
          icon="call-split"
          title={t('account.backup.afresh')}
          onPress={() => setOpen('afresh')}
        />
      )}
      {open === 'restore' && <RestoreDialog onClose={close} />}
      {open === 'code' && userId && (
        <RecoveryCodeDialog code={userId} onClose={close} />
      )}
      <ConfirmDialog
        isOpen={open === 'afresh'}
        onClose={close}
        isDangerous
        title={t('account.backup.afresh')}
        message={t('account.backup.afresh_help', {code: userId})}
        confirmLabel={t('common.continue')}
        onConfirm={() => getBackup().startAfresh().catch(showError)}
      />
    </>
  );
};

export const BackupCard = () => {
  const {t} = useTranslation();
  return (
    <Card title={t('account.backup.title')}>
      {config.backupUrl ? (
        <BackupControls />
      ) : (
        <Banner tone="warning" message={t('account.backup.no_server')} />
      )}
    </Card>
  );
};
