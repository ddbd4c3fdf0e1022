import {UserError} from '@/model/errors/UserError';
import type {LatLon} from '@/model/geo/types';
import type {Draft} from '@/model/records/draft';
import {
  groundHeightOf,
  ownDecimals,
  type Ground,
} from '@/model/records/groundHeight';
import {newItemBase} from '@/model/records/newItem';
import type {ItemEdit} from '@/model/records/RecordStore';
import {changeOfDraft} from '@/model/records/saveDraft';
import {reorderEdits} from '@/model/records/tree';
import type {ItemSummary, Photo} from '@/model/records/types';
import {formatHeight} from '@/model/units/format';
import {elevation} from '@/runtime/elevation';
import {showNotice} from '@/runtime/notices';
import {photoFiles, records} from '@/runtime/records';
import {newId} from '@/services/ids/newId';
import {canShow} from '@/services/photos/canShow';
import {pickPhotos} from '@/services/photos/pickPhotos';
import type {PhotoSource} from '@/services/photos/types';
import {store} from '@/store';
import {i18n} from '@/translations/i18n';

/** A weak signal must not hold up a save. */
const HEIGHT_WAIT_MS = 2000;

const lookUpGround = (places: LatLon[]) =>
  new Promise<Ground[]>(resolve => {
    const lookUp = new AbortController();
    const timer = setTimeout(() => {
      resolve([]);
      lookUp.abort();
    }, HEIGHT_WAIT_MS);
    elevation
      .sample(places, {signal: lookUp.signal})
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timer));
  });

export const groundHeights = async (places: LatLon[]) =>
  (await lookUpGround(places)).map(groundHeightOf);

export const freshBase = (name = '') => newItemBase(newId(), name, Date.now());

export const editItem = (edit: ItemEdit) => records.apply({edits: [edit]});

/** At the top of the tree, since the end of a long one is out of sight. */
export const addFolder = async (name: string) => {
  const base = freshBase(name);
  const [first = base] = await records.list({folderId: null, limit: 1});
  const sort = first.sort - 1;
  await records.apply({items: [{...base, kind: 'folder', sort}]});
};

export const saveDraft = async (draft: Draft) => {
  const change = await changeOfDraft(draft, lookUpGround);
  await records.apply(change);
  const [before, after] = [draft.item, change.items?.[0]];
  if (before.kind !== 'point' || after?.kind !== 'point') return;
  const hasMoved = before.lat !== after.lat || before.lon !== after.lon;
  if (!hasMoved || before.ele === undefined || after.ele === undefined) return;
  const {units} = store.getState().settings;
  const height = formatHeight(after.ele, units, ownDecimals(after.ele));
  const outcome = after.ele === before.ele ? 'kept' : 'changed';
  showNotice(i18n.t(`records.point.height_${outcome}`, {height}));
};

/** To the end of a folder, in the order that they had. */
export const moveItems = (items: ItemSummary[], folderId: string | null) =>
  records.apply({
    edits: [...items]
      .sort((a, b) => a.sort - b.sort)
      .map(({id}, at) => ({id, folderId, sort: Date.now() + at})),
  });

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
  let damaged = 0;
  try {
    for (const {uri, extension, takenAt, read} of await pickPhotos(source)) {
      if (!(await canShow(uri))) {
        damaged++;
        continue;
      }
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
  if (damaged > 0)
    throw new UserError('records.errors.photo_damaged', {count: damaged});
};
