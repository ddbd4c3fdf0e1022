import type {FolderExtras, ItemExtras} from '@/model/formats/extras';
import {checkFolderDepth, checkItemCount} from '@/model/formats/limits';
import {safeFileName, uniqueNamer} from '@/model/formats/names';
import {inBatches} from '@/model/formats/output';
import type {ItemHead} from '@/model/formats/selectItems';
import type {Pace} from '@/model/formats/types';
import type {Folder, Item, ItemKind} from '@/model/records/types';

const ITEMS_A_STEP = 64;

export type Entry<Kind = Exclude<Item, Folder>> = {
  item: Kind;
  extras: ItemExtras;
};

/** What a writer puts in one file. */
export type Contents = {
  folders: FolderExtras[];
  /** True also in a zip, whose folders are listed elsewhere. */
  isAmongFolders: boolean;
  /** Reads the items of these kinds, in the tree's order. */
  each(kinds: ItemKind[], take: (entry: Entry) => Promise<void>): Promise<void>;
};

/** Lays items out in the tree's order, each folder with a path of its own. */
export const arrange = async (heads: ItemHead[], pace: Pace) => {
  checkItemCount(heads.length);
  const ids = new Set<string>();
  await inBatches(heads, pace, batch => batch.forEach(({id}) => ids.add(id)));
  const contents = new Map<string | null, ItemHead[]>();
  await inBatches(heads, pace, batch => {
    for (const item of batch) {
      const parent = ids.has(item.folderId ?? '') ? item.folderId : null;
      if (!contents.has(parent)) contents.set(parent, []);
      contents.get(parent)?.push(item);
    }
  });

  const folders: FolderExtras[] = [];
  const entries: Entry<ItemHead>[] = [];
  const visit = async (
    parent: string | null,
    depth: number,
    folder?: string,
  ) => {
    checkFolderDepth(depth);
    const unique = uniqueNamer();
    const inside = contents.get(parent) ?? [];
    for (const item of inside.sort((a, b) => a.sort - b.sort)) {
      const order = folders.length + entries.length;
      if (order % ITEMS_A_STEP === 0) await pace();
      const isHidden = !item.isVisible || undefined;
      if (item.kind === 'folder') {
        const {name, note} = item;
        const path = (folder ? `${folder}/` : '') + unique(safeFileName(name));
        folders.push({path, name, note: note || undefined, order, isHidden});
        await visit(item.id, depth + 1, path);
      } else entries.push({item, extras: {folder, order, isHidden}});
    }
  };
  await visit(null, 0);
  return {folders, entries};
};
