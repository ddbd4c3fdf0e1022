import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/messages/Banner';
import {formatMoment} from '@/components/records/itemName';
import {useAppSelector} from '@/hooks/useStore';
import {getBackup} from '@/runtime/backup';
import type {AppState} from '@/store';

const LOOKS = {
  off: {tone: 'warning', icon: 'cloud-off'},
  uploading: {tone: 'info', icon: 'cloud-upload'},
  halted: {tone: 'warning', icon: 'cloud-download'},
  failed: {tone: 'error', icon: 'error-outline'},
  waiting: {tone: 'info', icon: 'cloud-off'},
  metered: {tone: 'info', icon: 'wifi'},
  soon: {tone: 'info', icon: 'cloud-queue'},
  done: {tone: 'success', icon: 'cloud-done'},
  empty: {tone: 'info', icon: 'cloud-queue'},
} as const;

const selectStatus = ({backup, settings, status}: AppState) => {
  if (!settings.isBackupOn) return 'off';
  if (backup.problem === 'changed' && backup.state === 'failed')
    return 'halted';
  if (backup.state !== 'idle') return backup.state;
  if (backup.problem === 'metered' && status.isOnline) return 'metered';
  if (backup.hasChanges) return status.isOnline ? 'soon' : 'waiting';
  return backup.lastBackupAt === null ? 'empty' : 'done';
};

export const BackupStatus = () => {
  const {t} = useTranslation();
  const status = useAppSelector(selectStatus);
  const {problem, lastBackupAt} = useAppSelector(state => state.backup);
  const isOnline = useAppSelector(state => state.status.isOnline);
  const lines = [
    ['failed', 'halted', 'metered'].includes(status) &&
      problem &&
      t(`account.backup.problems.${problem}`),
    lastBackupAt !== null &&
      t('account.backup.last', {
        time: formatMoment(lastBackupAt),
      }),
  ];
  const actions: Partial<
    Record<typeof status, {label: string; onPress(): void}>
  > = {
    failed: {label: t('common.retry'), onPress: () => getBackup().backUpNow()},
    metered: {
      label: t('account.backup.send_now'),
      onPress: () => getBackup().backUpAnyway(),
    },
  };
  return (
    <Banner
      {...LOOKS[status]}
      testID="backup-status"
      title={t(`account.backup.${status}`)}
      message={lines.filter(Boolean).join('\n')}
      action={isOnline ? actions[status] : undefined}
    />
  );
};
