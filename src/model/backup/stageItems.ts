import isEqual from 'fast-deep-equal';

import {createPacer} from '@/model/async/pacer';
import type {Versions} from '@/model/backup/BackupStore';
import {fillIn, INLINE_VERTICES, type ItemEntry} from '@/model/backup/entries';
import {asUuid} from '@/model/backup/identity';
import {compareContent, compareItems, labelsOf} from '@/model/backup/merge';
import {digestOf} from '@/model/backup/remote';
import type {Listed, Source} from '@/model/backup/sources';
import type {BackupPorts} from '@/model/backup/types';
import type {ItemEdit} from '@/model/records/RecordStore';
import type {Item, Photo} from '@/model/records/types';
import type {Palette} from '@/model/relief/types';

/** One restore under way. Large items and photos wait on disk, and the rest here. */
export type Restoring = {
  ports: BackupPorts;
  source: Source;
  signal?: AbortSignal;
  staged: Map<string, string>;
  change: {
    items: Item[];
    edits: ItemEdit[];
    photos: Photo[];
    palettes: Palette[];
  };
  stagedItemIds: string[];
  /** The folder of each item that is added, replaced or edited. */
  folderOf: Map<string, string | null>;
  /** Records that are, or would be, exactly as the backup lists them. */
  takenIds: Set<string>;
  /** The copy of each item that both sides changed. */
  copyIds: Map<string, string>;
  missingItems: number;
};

/** The same on every try and every device, so that no copy is made twice. */
export const copyIdOf = async ({ports, source}: Restoring, id: string) =>
  asUuid(await digestOf(ports.cryptography, `${source.stamp} ${id}`));

/** Tells whether the server had the item's vertices. */
const bring = async (
  restoring: Restoring,
  entry: ItemEntry,
  vertices: Listed['vertices'],
) => {
  const {ports, source, signal} = restoring;
  const {id, folderId} = entry.item;
  const isLarge = entry.vertexCount > INLINE_VERTICES;
  const fingerprint = isLarge
    ? await digestOf(
        ports.cryptography,
        JSON.stringify([entry, entry.parts ?? source.stamp]),
      )
    : '';
  if (!isLarge || restoring.staged.get(id) !== fingerprint) {
    const found = await vertices();
    if (!found) {
      restoring.missingItems++;
      return false;
    }
    const item = fillIn(entry, found);
    if (isLarge) await ports.store.stageItem(item, fingerprint, {signal});
    else restoring.change.items.push(item);
  }
  if (isLarge) restoring.stagedItemIds.push(id);
  restoring.folderOf.set(id, folderId);
  return true;
};

const bringCopy = async (
  restoring: Restoring,
  entry: ItemEntry,
  vertices: Listed['vertices'],
) => {
  const {records, nameCopy} = restoring.ports;
  const id = await copyIdOf(restoring, entry.item.id);
  if ((await records.list({ids: [id]})).length > 0) return;
  const item = {...entry.item, id, name: nameCopy(entry.item.name)};
  if (await bring(restoring, {...entry, item}, vertices)) {
    restoring.copyIds.set(entry.item.id, id);
  }
};

/** Works out what the device needs of one item in the backup, and fetches that. */
export const stageItem = async (
  restoring: Restoring,
  listed: Listed,
  {draft, base}: Versions,
) => {
  const {id} = listed;
  const theirs = listed.entry as ItemEntry;
  const ours = draft as ItemEntry | undefined;
  let fetching: ReturnType<Listed['vertices']> | undefined;
  const vertices = () => (fetching ??= listed.vertices());
  if (!ours) {
    restoring.takenIds.add(id);
    return void (await bring(restoring, theirs, vertices));
  }
  if (isEqual(ours, theirs)) return void restoring.takenIds.add(id);

  const {records} = restoring.ports;
  const compared = compareItems(ours, theirs, base as ItemEntry | undefined);
  const {taken, doWordsClash} = compared;
  let {content} = compared;
  if (content === 'both') {
    const [held, found] = [await records.get(id), await vertices()];
    const pace = createPacer({signal: restoring.signal});
    if (held && found) {
      content = await compareContent(held, fillIn(theirs, found), pace);
    }
  }
  const isRecording =
    content === 'theirs' &&
    (await records.list({ids: [id], isOpen: true})).length > 0;
  const doesClash = doWordsClash || content === 'both' || isRecording;
  if (doesClash && ours.item.kind !== 'folder') {
    return bringCopy(restoring, theirs, vertices);
  }

  const labels = {...labelsOf(ours.item), ...taken};
  if (content === 'theirs') {
    const item = {...theirs.item, ...labels} as Item;
    await bring(restoring, {...theirs, item}, vertices);
  } else if (Object.keys(taken).length > 0) {
    // An edit can only empty a style.
    const style = 'style' in taken ? {style: taken.style ?? {}} : {};
    restoring.change.edits.push({id, ...taken, ...style});
    restoring.folderOf.set(id, labels.folderId ?? null);
  }
};
