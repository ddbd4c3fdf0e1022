import {packArchive, unpackArchive} from '@/model/backup/archive';
import {freshLedger, type LedgerBook} from '@/model/backup/ledger';
import {BackupError, type BackupPorts} from '@/model/backup/types';

const REMEMBERED_STAMPS = 20;

export const createUploader = (ports: BackupPorts, book: LedgerBook) => {
  const {server, records, photoFiles} = ports;
  const oversizedPhotoIds = new Set<string>();

  const unsentPhotos = async () => {
    const sent = new Set((await book.read()).sentPhotoIds);
    return (await records.photos()).filter(photo => !sent.has(photo.id));
  };

  const hasNewRecords = async () =>
    (await book.read()).revision !== (await records.revision());

  const hasChanges = async () =>
    (await hasNewRecords()) || (await unsentPhotos()).length > 0;

  /** Throws unless this install may write over what the server holds. */
  const learnWhatServerHolds = async (signal: AbortSignal) => {
    const {userId, version, unansweredStamps} = await book.read();
    const held = await server.version(userId, signal);
    if (held === version) return;
    if (held === null) return void (await book.write(freshLedger(userId)));
    // Another device wrote it, having first restored all that this one sent.
    if (version !== null && !(await hasNewRecords())) return;

    if (unansweredStamps.length > 0) {
      const download = await server.getArchive(userId, signal);
      if (!download) throw new BackupError('unreachable');
      const {stamp} = await unpackArchive(download.bytes, {signal});
      await book.change({
        unansweredStamps: [],
        ...(unansweredStamps.includes(stamp) && {version: download.version}),
      });
      if (unansweredStamps.includes(stamp)) return;
    }
    throw new BackupError('changed');
  };

  const sendArchive = async (signal: AbortSignal) => {
    const {userId, version, unansweredStamps, sentPhotoIds} = await book.read();
    const revision = await records.revision();
    const stamp = ports.newId();
    const items = await records.getTrees(undefined, {signal});
    const ids = new Set(items.map(item => item.id));
    const archive = {
      stamp,
      savedAt: Date.now(),
      firstLaunchAt: ports.trial.firstLaunchAt(),
      items,
      // A point added since the items were read comes in the next archive.
      photos: (await records.photos()).filter(photo => ids.has(photo.pointId)),
      palettes: await records.palettes(),
    };
    const bytes = await packArchive(archive, {signal});
    await book.change({
      unansweredStamps: [...unansweredStamps, stamp].slice(-REMEMBERED_STAMPS),
    });
    const stored = await server.putArchive(userId, bytes, version, signal);
    const named = new Set(archive.photos.map(photo => photo.id));
    await book.change({
      version: stored,
      revision,
      unansweredStamps: [],
      sentPhotoIds: sentPhotoIds.filter(id => named.has(id)),
    });
    // Without the list, the server only keeps deleted photos for longer.
    await server
      .putPhotoList(userId, stored, [...named], signal)
      .catch(() => {});
  };

  const sendPhotos = async (signal: AbortSignal) => {
    for (const {id, path} of await unsentPhotos()) {
      if (oversizedPhotoIds.has(id)) continue;
      const {userId, sentPhotoIds} = await book.read();
      const bytes = await photoFiles.read(path);
      try {
        // The server refuses an empty file, which would hold up those after it.
        if (bytes?.length) await server.putPhoto(userId, id, bytes, signal);
        await book.change({sentPhotoIds: [...sentPhotoIds, id]});
      } catch (error) {
        if ((error as BackupError).problem !== 'too_large') throw error;
        oversizedPhotoIds.add(id);
      }
    }
    if ((await unsentPhotos()).some(({id}) => oversizedPhotoIds.has(id))) {
      throw new BackupError('too_large');
    }
  };

  return {
    hasChanges,
    /** The archive goes first: on a weak signal, tracks matter most. */
    upload: async (signal: AbortSignal) => {
      if (await hasChanges()) ports.onState({state: 'uploading'});
      await learnWhatServerHolds(signal);
      if (!(await hasChanges())) return;
      if (await hasNewRecords()) await sendArchive(signal);
      await sendPhotos(signal);
      await book.change({lastBackupAt: Date.now()});
    },
  };
};
