import {freshLedger, type Account} from '@/model/backup/account';
import {draftChanges} from '@/model/backup/draft';
import {mayHavePlainBackup} from '@/model/backup/identity';
import {publish} from '@/model/backup/publish';
import {sendParts, sendPhotos, type Upload} from '@/model/backup/sendFiles';
import {BackupError, type BackupPorts, type Ledger} from '@/model/backup/types';

/** A day's walk goes over mobile data, and an import or a phone's photo waits. */
export const METERED_LIMIT_BYTES = 2_000_000;

export const createUploader = (ports: BackupPorts, account: Account) => {
  const {server, store} = ports;
  const oversizedPhotoIds = new Set<string>();

  const hasChanges = async () => {
    const ledger = await store.ledger();
    return (
      Boolean(ledger?.isOutOfStep || ledger?.plainVersion) || store.hasChanges()
    );
  };

  const beforeFirstArchive = async ({remote, signal}: Upload, was: Ledger) => {
    let ledger = was;
    if (ledger.version !== null) {
      // The server has lost the backup.
      ledger = {...freshLedger(was.address), plainVersion: was.plainVersion};
      await store.requireLedger();
      await store.startLedger(ledger);
    }
    if (!mayHavePlainBackup(remote.code)) return ledger;
    const plainVersion = await server.version(remote.code, signal);
    if (plainVersion !== null && plainVersion !== ledger.plainVersion) {
      throw new BackupError('changed');
    }
    return store.changeLedger({plainVersion});
  };

  /** The ledger to write under; none if the server is ahead and there is nothing to add. */
  const learnWhatServerHolds = async (upload: Upload, ledger: Ledger) => {
    const {remote, signal} = upload;
    const held = await remote.version(signal);
    if (held === null) return beforeFirstArchive(upload, ledger);
    if (held === ledger.version) return ledger;

    const download = await remote.getArchive(signal);
    if (!download) throw new BackupError('unreachable');
    const {archive, version} = download;
    if (ledger.unansweredStamps.includes(archive.stamp)) {
      const {stamp, sequence} = archive;
      return store.changeLedger({version, stamp, sequence, isOutOfStep: true});
    }
    // Another device wrote it, having first restored all that this one sent.
    const isLater =
      ledger.version !== null && archive.sequence > ledger.sequence;
    if (isLater && !(await hasChanges())) return undefined;
    throw new BackupError('changed');
  };

  const erasePlainBackup = async ({remote, signal}: Upload) => {
    const {plainVersion} = await store.requireLedger();
    if (plainVersion === null) return;
    await server.erase(remote.code, plainVersion, signal);
    await store.changeLedger({plainVersion: null});
  };

  return {
    hasChanges,
    /** Photos go last: on a weak signal, tracks matter most. */
    upload: async (signal: AbortSignal, mustSpareData: () => boolean) => {
      const {remote, ledger: known} = await account.open();
      let sentBytes = 0;
      const checkRoomFor = (bytes: number) => {
        if (sentBytes + bytes > METERED_LIMIT_BYTES && mustSpareData()) {
          throw new BackupError('metered');
        }
      };
      const spend = (bytes: number) => {
        checkRoomFor(bytes);
        sentBytes += bytes;
      };
      const upload = {ports, remote, signal, checkRoomFor, spend};

      if (await hasChanges()) ports.onState({state: 'uploading'});
      await store.noteNewVertices();
      await draftChanges(ports, signal);
      const ledger = await learnWhatServerHolds(upload, known);
      if (!ledger || !(await hasChanges())) return;
      await sendParts(upload);
      await publish(upload, ledger);
      await sendPhotos(upload, oversizedPhotoIds);
      await erasePlainBackup(upload);
      await store.changeLedger({lastBackupAt: Date.now()});
    },
  };
};
