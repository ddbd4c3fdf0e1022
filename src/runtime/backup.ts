import {createBackup, type Backup} from '@/model/backup/backup';
import type {
  BackupServer,
  BackupState,
  PlainLedger,
} from '@/model/backup/types';
import {UserError} from '@/model/errors/UserError';
import {loadState} from '@/persistence/savedState';
import {entitlement} from '@/runtime/entitlement';
import {showNotice} from '@/runtime/notices';
import {photoFiles, records, salvageEnded} from '@/runtime/records';
import {cryptography} from '@/services/cryptography/cryptography';
import {newId} from '@/services/ids/newId';
import {secureStore} from '@/services/secureStore/secureStore';
import {store, watchState, type AppState} from '@/store';
import {changeBackup} from '@/store/backupSlice';
import {changeWarnings} from '@/store/warningsSlice';
import {i18n} from '@/translations/i18n';

let started: Backup | undefined;

export const getBackup = () => {
  if (!started) throw new UserError('account.backup.no_server');
  return started;
};

// Onboarding is where the user learns that tracks leave the device.
const selectMayUpload = ({settings, status}: AppState) =>
  settings.isOnboarded &&
  settings.isBackupOn &&
  status.isOnline &&
  !status.isImporting;

const onState = (changes: Partial<BackupState>) => {
  store.dispatch(changeBackup(changes));
  if (changes.problem === undefined) return;
  const since = store.getState().warnings.backupFailingSince ?? Date.now();
  store.dispatch(
    changeWarnings({backupFailingSince: changes.problem ? since : null}),
  );
};

export const startBackup = (server: BackupServer) => {
  const backup = createBackup({
    server,
    records,
    photoFiles,
    secureStore,
    store: records.forBackup,
    salvageEnded,
    cryptography,
    isMetered: () => store.getState().status.isMetered,
    plainLedger: () => loadState<{ledger?: PlainLedger}>('backup', {}).ledger,
    trial: entitlement,
    newId,
    nameCopy: name => i18n.t('account.backup.copy_name', {name}),
    onState,
    onCodeReplaced: () =>
      store.dispatch(changeWarnings({isRecoveryCodeNew: true})),
  });
  started = backup;

  backup.allow(selectMayUpload(store.getState()));
  watchState(selectMayUpload, backup.allow);
  watchState(
    state => state.status.isMetered,
    () => backup.allow(selectMayUpload(store.getState())),
  );
  // A phone that is put away runs no timers, and may not be opened for days.
  watchState(
    ({status, backup: {hasChanges}}) => hasChanges && !status.isForeground,
    isDue => isDue && void backup.backUpNow(),
  );
  // Nothing is backed up until the user acts, and they may never open Settings.
  watchState(
    state => state.backup.problem,
    problem => {
      if (problem === 'changed') showNotice(i18n.t('account.backup.found'));
    },
  );
};
