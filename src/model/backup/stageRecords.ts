import type {Job} from '@/model/async/pacer';
import {partOf} from '@/model/async/partOf';
import type {Versions} from '@/model/backup/BackupStore';
import type {Entry} from '@/model/backup/entries';
import {fewAtOnce} from '@/model/backup/fewAtOnce';
import {sideThatChanged} from '@/model/backup/merge';
import type {Source} from '@/model/backup/sources';
import {copyIdOf, stageItem, type Restoring} from '@/model/backup/stageItems';
import {BackupError, type BackupPorts} from '@/model/backup/types';
import type {Photo} from '@/model/records/types';
import type {Palette} from '@/model/relief/types';

/** The version that both sides came from, given the ledger's and the backup's. */
export type BaseOf = (
  base: Entry | undefined,
  theirs: Entry,
) => Entry | undefined;

const ITEMS_SHARE = 0.6;

const staysInsideStore = (path: string) =>
  path.split(/[/\\]/).every(name => !/^(\.|%2e)*$/i.test(name));

const stagePalette = async (
  restoring: Restoring,
  theirs: {palette: Palette},
  {draft, base}: Versions,
) => {
  const {palette} = theirs;
  const {palettes} = restoring.change;
  const side = draft ? sideThatChanged<Entry>(draft, theirs, base) : 'theirs';
  if (side === 'theirs') {
    palettes.push(palette);
    restoring.takenIds.add(palette.id);
  } else if (side === 'both') {
    const id = await copyIdOf(restoring, palette.id);
    palettes.push({
      ...palette,
      id,
      name: restoring.ports.nameCopy(palette.name),
    });
  }
};

/** Moves made on two devices can put two folders inside each other. */
const settleFolders = async ({
  ports,
  folderOf,
  change,
  takenIds,
}: Restoring) => {
  const held = await ports.records.list({kinds: ['folder']});
  const parents = new Map([
    ...held.map(({id, folderId}) => [id, folderId] as const),
    ...folderOf,
  ]);
  for (const [id, folderId] of folderOf) {
    const passed = new Set<string>();
    let above = folderId;
    while (above !== null && above !== id && !passed.has(above)) {
      passed.add(above);
      above = parents.get(above) ?? null;
    }
    if (above !== id && (folderId === null || parents.has(folderId))) continue;
    parents.set(id, null);
    takenIds.delete(id);
    change.edits.push({id, folderId: null});
    for (const entry of [...change.items, ...change.edits]) {
      if (entry.id === id) entry.folderId = null;
    }
  }
};

/** Tells how many photos the server does not have. */
const stagePhotos = async (restoring: Restoring, listed: Photo[], job: Job) => {
  const {ports, source, signal, staged, takenIds, change} = restoring;
  const {records, store, photoFiles} = ports;
  if (!listed.every(({path}) => staysInsideStore(path))) {
    throw new BackupError('damaged');
  }
  const held = await records.photos();
  const heldIds = new Set(held.map(({id}) => id));
  const paths = new Set(held.map(({path}) => path));
  const points = await store.versionsOf(listed.map(({pointId}) => pointId));
  const photos = listed.filter(
    ({pointId}) => points.has(pointId) || restoring.folderOf.has(pointId),
  );
  const wanted = photos.filter(({id}) => !heldIds.has(id));

  let done = 0;
  await fewAtOnce(wanted, async ({id, path}) => {
    job.onProgress?.(done++ / wanted.length);
    // One that is missing stays listed, since its device may yet send it.
    if (!paths.has(path) || staged.has(id)) takenIds.add(id);
    if (paths.has(path)) return;
    if (staged.get(id) !== path) {
      const bytes = await source.photo(id, signal);
      if (!bytes) return;
      await photoFiles.write(path, bytes);
      await store.stageFile(id, path);
    }
    paths.add(path);
  });

  change.photos = wanted.filter(({path}) => paths.has(path));
  const missing = wanted.length - change.photos.length;
  for (const photo of photos) {
    const pointId = restoring.copyIds.get(photo.pointId);
    if (!pointId || !paths.has(photo.path)) continue;
    const id = await copyIdOf(restoring, photo.id);
    change.photos.push({...photo, id, pointId});
  }
  return missing;
};

/** Fetches all that the device lacks of a backup. Nothing shows until the commit. */
export const stageRecords = async (
  ports: BackupPorts,
  source: Source,
  baseOf: BaseOf,
  job: Job,
) => {
  const restoring: Restoring = {
    ports,
    source,
    signal: job.signal,
    staged: await ports.store.staged(),
    change: {items: [], edits: [], photos: [], palettes: []},
    stagedItemIds: [],
    folderOf: new Map(),
    takenIds: new Set(),
    copyIds: new Map(),
    missingItems: 0,
  };
  const photos: Photo[] = [];

  await source.read(
    async records => {
      const held = await ports.store.versionsOf(records.map(({id}) => id));
      await fewAtOnce(records, async listed => {
        const {id, entry} = listed;
        const {draft, base} = held.get(id) ?? {};
        const versions = {draft, base: baseOf(base, entry)};
        if ('photo' in entry) photos.push(entry.photo);
        else if ('item' in entry) await stageItem(restoring, listed, versions);
        else await stagePalette(restoring, entry, versions);
      });
    },
    partOf(job, 0, ITEMS_SHARE),
  );
  await settleFolders(restoring);
  const photosJob = partOf(job, ITEMS_SHARE, 1);
  const missingPhotos = await stagePhotos(restoring, photos, photosJob);
  return {...restoring, missingPhotos};
};
