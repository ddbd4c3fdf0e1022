import type {ItemEdit, RecordStore} from '@/model/records/RecordStore';
import type {ItemSummary} from '@/model/records/types';

export type TreeRow = {
  item: ItemSummary;
  depth: number;
  isExpanded: boolean;
  isInHiddenFolder: boolean;
  /** Of a search result, outermost first. */
  folders?: ItemSummary[];
};

/** The first `limit` rows of the tree. Nothing below them is read. */
export const readTreeRows = async (
  store: Pick<RecordStore, 'list'>,
  isExpanded: (folder: ItemSummary) => boolean,
  limit: number,
) => {
  const rows: TreeRow[] = [];
  const visit = async (parent?: TreeRow) => {
    const items = await store.list({
      folderId: parent?.item.id ?? null,
      limit: limit - rows.length,
    });
    for (const item of items) {
      if (rows.length >= limit) return;
      const row = {
        item,
        depth: parent ? parent.depth + 1 : 0,
        isExpanded: item.kind === 'folder' && isExpanded(item),
        isInHiddenFolder:
          !!parent && (parent.isInHiddenFolder || !parent.item.isVisible),
      };
      rows.push(row);
      if (row.isExpanded) await visit(row);
    }
  };
  await visit();
  return rows;
};

/** Gives the way to ask which folders an item lies in, outermost first. */
const folderFinder = (folders: ItemSummary[]) => {
  const byId = new Map(folders.map(folder => [folder.id, folder]));
  const around = ({folderId}: ItemSummary): ItemSummary[] => {
    const folder = byId.get(folderId ?? '');
    return folder ? [...around(folder), folder] : [];
  };
  return around;
};

/** The first `limit` items whose names hold a text, with where each lies. */
export const findRows = async (
  store: Pick<RecordStore, 'list'>,
  nameContains: string,
  limit: number,
) => {
  const around = folderFinder(await store.list({kinds: ['folder']}));
  return (await store.list({nameContains, limit})).map((item): TreeRow => {
    const folders = around(item);
    const isInHiddenFolder = folders.some(folder => !folder.isVisible);
    return {item, depth: 0, isExpanded: false, isInHiddenFolder, folders};
  });
};

/** Those of the items that lie in none of the others. */
export const outermost = (items: ItemSummary[], folders: ItemSummary[]) => {
  const ids = new Set(items.map(item => item.id));
  const around = folderFinder(folders);
  return items.filter(item => !around(item).some(({id}) => ids.has(id)));
};

/** The folders that these items can move into, in the tree's order. */
export const destinationsFor = (ids: string[], folders: ItemSummary[]) => {
  const inside = (
    folderId: string | null,
    depth: number,
  ): Pick<TreeRow, 'item' | 'depth'>[] =>
    folders
      .filter(item => item.folderId === folderId && !ids.includes(item.id))
      .flatMap(item => [{item, depth}, ...inside(item.id, depth + 1)]);
  return inside(null, 0);
};

/** Exact in a double beside a `sort` as large as a time in milliseconds. */
const SORT_STEP = 2 ** -8;

/** Swaps an item with the sibling before it (-1) or after it (1). */
export const reorderEdits = (
  siblings: ItemSummary[],
  id: string,
  step: -1 | 1,
): ItemEdit[] => {
  const from = siblings.findIndex(item => item.id === id);
  if (from < 0 || !siblings[from + step]) return [];
  const first = Math.min(from, from + step);
  const order = siblings.slice();
  order.splice(first, 2, siblings[first + 1], siblings[first]);

  const edits: ItemEdit[] = [];
  let floor = siblings[first - 1]?.sort ?? -Infinity;
  for (let at = first; at < order.length; at++) {
    // Siblings with the same `sort` are moved apart.
    if (at > first + 1 && siblings[at].sort > floor) break;
    floor = Math.max(siblings[at].sort, floor + SORT_STEP);
    edits.push({id: order[at].id, sort: floor});
  }
  return edits;
};
