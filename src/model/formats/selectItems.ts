import type {RecordStore} from '@/model/records/RecordStore';
import type {Item, ItemSummary} from '@/model/records/types';

/** An item without its geometry. */
export type ItemHead = Pick<
  ItemSummary,
  'id' | 'kind' | 'folderId' | 'name' | 'note' | 'sort' | 'isVisible'
>;

/** What to export. Geometry is read only as it is written. */
export type Selection = Pick<RecordStore, 'readEach'> & {heads: ItemHead[]};

/** These items and all inside them; with no ids, everything. */
export const selectItems = async (
  {list, readEach}: Pick<RecordStore, 'list' | 'readEach'>,
  ids?: string[],
): Promise<Selection> => {
  const heads = new Map((await list({ids})).map(head => [head.id, head]));
  // A map's loop also visits what is added on the way.
  for (const {id, kind} of ids ? heads.values() : []) {
    if (kind !== 'folder') continue;
    for (const head of await list({folderId: id})) heads.set(head.id, head);
  }
  return {heads: [...heads.values()], readEach};
};

export const selectionOf = (items: Item[]): Selection => {
  const byId = new Map(items.map(item => [item.id, item]));
  return {
    heads: items,
    readEach: async (ids, take) => {
      for (const id of ids) await take(byId.get(id)!);
    },
  };
};
