import type {LatLon} from '@/model/geo/types';
import type {Draft} from '@/model/records/draft';
import {newItemBase} from '@/model/records/newItem';
import type {ItemEdit} from '@/model/records/RecordStore';
import {changeOfDraft} from '@/model/records/saveDraft';
import {reorderEdits} from '@/model/records/tree';
import type {ItemSummary, Photo} from '@/model/records/types';
import {elevation} from '@/runtime/elevation';
import {photoFiles, records} from '@/runtime/records';
import {newId} from '@/services/ids/newId';
import {pickPhotos} from '@/services/photos/pickPhotos';
import type {PhotoSource} from '@/services/photos/types';

/** A weak signal must not hold up a save. */
const HEIGHT_WAIT_MS = 2000;

export const groundHeights = (places: LatLon[]) =>
  new Promise<(number | undefined)[]>(resolve => {
    const lookUp = new AbortController();
    const timer = setTimeout(() => {
      resolve([]);
      lookUp.abort();
    }, HEIGHT_WAIT_MS);
    elevation
      .sample(places, {signal: lookUp.signal})
      .then(samples =>
        samples.map(({eleM}) =>
          Number.isNaN(eleM) ? undefined : Math.round(eleM * 100) / 100,
        ),
      )
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timer));
  });

export const freshBase = (name = '') => newItemBase(newId(), name, Date.now());

export const editItem = (edit: ItemEdit) => records.apply({edits: [edit]});

/** At the top of the tree, since the end of a long one is out of sight. */
export const addFolder = async (name: string) => {
  const base = freshBase(name);
  const [first = base] = await records.list({folderId: null, limit: 1});
  const sort = first.sort - 1;
  await records.apply({items: [{...base, kind: 'folder', sort}]});
};

export const saveDraft = async (draft: Draft) =>
  records.apply(await changeOfDraft(draft, groundHeights));

export const reorderItem = async (item: ItemSummary, step: -1 | 1) => {
  const siblings = await records.list({folderId: item.folderId});
  const edits = reorderEdits(siblings, item.id, step);
  if (edits.length > 0) await records.apply({edits});
};

/** The item, then its folder, and so on to the top. */
export const withFoldersAround = async (id: string) => {
  const chain: ItemSummary[] = [];
  for (let next: string | null = id; next;) {
    const [item] = await records.list({ids: [next]});
    if (item) chain.push(item);
    next = item?.folderId;
  }
  return chain;
};

/** Shows an item and the folders around it, and tells where it lies. */
export const revealItem = async (id: string) => {
  const chain = await withFoldersAround(id);
  const edits = chain
    .filter(item => !item.isVisible)
    .map(item => ({id: item.id, isVisible: true}));
  if (edits.length > 0) await records.apply({edits});
  return chain.at(0)?.bounds;
};

/** Copies what the user picks into the app's own storage. */
export const attachPhotos = async (pointId: string, source: PhotoSource) => {
  const photos: Photo[] = [];
  try {
    for (const {extension, takenAt, read} of await pickPhotos(source)) {
      const id = newId();
      const path = `${id}.${extension}`;
      await photoFiles.write(path, await read());
      photos.push({id, pointId, path, takenAt});
    }
    if (photos.length > 0) await records.apply({photos});
  } catch (error) {
    await Promise.all(photos.map(({path}) => photoFiles.remove(path)));
    throw error;
  }
};
