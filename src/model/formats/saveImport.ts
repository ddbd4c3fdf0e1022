import type {Job} from '@/model/async/pacer';
import {partOf} from '@/model/async/partOf';
import type {Destination} from '@/model/formats/collector';
import {streamItems} from '@/model/formats/importItems';
import {withoutExtension} from '@/model/formats/names';
import type {SeekableFile} from '@/model/formats/types';
import type {Bounds} from '@/model/geo/types';
import {unionOf} from '@/model/geo/union';
import {newItemBase} from '@/model/records/newItem';
import type {RecordStore} from '@/model/records/RecordStore';
import type {Folder, Item, ItemKind} from '@/model/records/types';

type Store = Pick<RecordStore, 'apply' | 'list'>;

/** A file with more rows at its top than this gets a folder of its own. */
const MAX_LOOSE_ROWS = 5;
/** Starts the id of the hidden folder in which a large import builds up. */
const UNFINISHED = 'unfinished-import-';
const READING_SHARE = 0.8;

/** Saves all of a file or none of it, holding only a batch in memory. */
export const saveImport = async (
  store: Store,
  file: SeekableFile,
  destination: Destination,
  job: Job = {},
) => {
  const {folderId, newId, now} = destination;
  const own: Folder = {
    ...newItemBase(newId(), withoutExtension(file.name), now),
    kind: 'folder',
  };
  const unfinished = {...own, id: UNFINISHED + own.id, isVisible: false};
  const kinds = new Map<string, ItemKind>();
  const topIds = new Set<string>();
  const hasOwnFolder = () => topIds.size > MAX_LOOSE_ROWS;
  let isUnfinished = false;
  let bounds: Bounds | undefined;

  const placed = (items: Item[]) =>
    hasOwnFolder()
      ? [{...own, folderId}, ...items]
      : items.map(item => (topIds.has(item.id) ? {...item, folderId} : item));

  const keep = async (items: Item[], isLast: boolean) => {
    for (const item of items) {
      kinds.set(item.id, item.kind);
      if (item.folderId === own.id) topIds.add(item.id);
    }
    if (items.length === 0) return;
    const saving = isLast
      ? partOf(job, READING_SHARE, 1)
      : {signal: job.signal};
    if (isLast && !isUnfinished) {
      await store.apply({items: placed(items)}, saving);
    } else {
      const around = [unfinished, {...own, folderId: unfinished.id}];
      await store.apply({items: [...around, ...items]}, saving);
      isUnfinished = true;
    }
    const saved = await store.list({ids: items.map(item => item.id)});
    const boxes = [bounds, ...saved.map(item => item.bounds)];
    if (boxes.some(Boolean)) bounds = unionOf(boxes.flatMap(box => box ?? []));
  };

  try {
    const leftOut = await streamItems(
      file,
      {...destination, folderId: own.id},
      keep,
      partOf(job, 0, READING_SHARE),
    );
    if (isUnfinished) {
      const ids = hasOwnFolder() ? [own.id] : [...topIds];
      const edits = ids.map(id => ({id, folderId}));
      await store.apply({edits}, {signal: job.signal});
    }
    const counts: Partial<Record<ItemKind, number>> = {};
    for (const kind of kinds.values()) counts[kind] = (counts[kind] ?? 0) + 1;
    const folderName = hasOwnFolder() ? own.name : undefined;
    return {counts, bounds, leftOut, folderName};
  } finally {
    // If even this fails, the next launch removes it.
    if (isUnfinished)
      await store.apply({remove: [unfinished.id]}).catch(() => {});
  }
};

/** Removes what imports that were killed before `now` had saved so far. */
export const removeUnfinishedImports = async (store: Store, now: number) => {
  const remove = (await store.list({folderId: null, kinds: ['folder']}))
    .filter(({id, createdAt}) => id.startsWith(UNFINISHED) && createdAt < now)
    .map(({id}) => id);
  if (remove.length > 0) await store.apply({remove});
};
