import type {Job} from '@/model/async/pacer';
import {partOf} from '@/model/async/partOf';
import {unpackArchive} from '@/model/backup/archive';
import {freshLedger, type LedgerBook} from '@/model/backup/ledger';
import {planMerge} from '@/model/backup/merge';
import {BackupError, type BackupPorts} from '@/model/backup/types';
import type {Photo} from '@/model/records/types';

export type Restored = {
  items: number;
  photos: number;
  /** Named by the archive, but they never reached the server. */
  missingPhotos: number;
};

const staysInsideStore = (path: string) =>
  path.split(/[/\\]/).every(name => !/^(\.|%2e)*$/i.test(name));

/** Adds a backup to the device, all or nothing, and takes on its identity. */
export const restore = async (
  ports: BackupPorts,
  book: LedgerBook,
  userId: string,
  job: Job = {},
): Promise<Restored> => {
  const {server, records, photoFiles} = ports;
  const {signal} = job;
  const download = await server.getArchive(userId, signal);
  if (!download) throw new BackupError('not_found');
  const archive = await unpackArchive(download.bytes, partOf(job, 0, 0.2));
  if (!archive.photos.every(photo => staysInsideStore(photo.path))) {
    throw new BackupError('damaged');
  }

  const revisionBefore = await records.revision();
  const plan = await planMerge(archive, ports, {signal});
  const photos: Photo[] = [];
  const fetched: Photo[] = [];
  try {
    for (const [done, photo] of plan.photos.entries()) {
      job.onProgress?.(0.2 + (0.6 * done) / plan.photos.length);
      if (!plan.heldPaths.has(photo.path)) {
        const bytes = await server.getPhoto(userId, photo.id, signal);
        if (!bytes) continue;
        await photoFiles.write(photo.path, bytes);
        plan.heldPaths.add(photo.path);
        fetched.push(photo);
      }
      photos.push(photo);
    }
    const {items, palettes} = plan;
    await records.apply({items, palettes, photos}, partOf(job, 0.8, 1));
  } catch (error) {
    for (const {path} of fetched) await photoFiles.remove(path);
    throw error;
  }

  const known = await book.read();
  const sent = new Set(known.userId === userId ? known.sentPhotoIds : []);
  for (const {id} of fetched) sent.add(id);
  await book.write({
    ...freshLedger(userId),
    version: download.version,
    // A device with data of its own is left one revision ahead, and uploads.
    revision: revisionBefore + (plan.isDeviceEmpty ? 1 : 0),
    // A server put back to an earlier day has lost the photos sent since.
    sentPhotoIds: archive.photos.map(({id}) => id).filter(id => sent.has(id)),
    lastBackupAt: archive.savedAt,
  });
  if (archive.firstLaunchAt !== undefined) {
    await ports.trial.recallFirstLaunch(archive.firstLaunchAt);
  }
  return {
    items: plan.items.length + plan.palettes.length,
    photos: photos.length,
    missingPhotos: plan.photos.length - photos.length,
  };
};
