import type {FolderExtras, ItemExtras} from '@/model/formats/extras';
import {checkFolderDepth, checkItemCount} from '@/model/formats/limits';
import {safeFileName, uniqueNamer} from '@/model/formats/names';
import type {ItemHead} from '@/model/formats/selectItems';
import type {Folder, Item, ItemKind} from '@/model/records/types';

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
export const arrange = (heads: ItemHead[]) => {
  checkItemCount(heads.length);
  const ids = new Set(heads.map(item => item.id));
  const contents = new Map<string | null, ItemHead[]>();
  for (const item of [...heads].sort((a, b) => a.sort - b.sort)) {
    const parent = ids.has(item.folderId ?? '') ? item.folderId : null;
    if (!contents.has(parent)) contents.set(parent, []);
    contents.get(parent)?.push(item);
  }

  const folders: FolderExtras[] = [];
  const entries: Entry<ItemHead>[] = [];
  const visit = (parent: string | null, depth: number, folder?: string) => {
    checkFolderDepth(depth);
    const unique = uniqueNamer();
    for (const item of contents.get(parent) ?? []) {
      const order = folders.length + entries.length;
      const isHidden = !item.isVisible || undefined;
      if (item.kind === 'folder') {
        const {name, note} = item;
        const path = (folder ? `${folder}/` : '') + unique(safeFileName(name));
        folders.push({path, name, note: note || undefined, order, isHidden});
        visit(item.id, depth + 1, path);
      } else entries.push({item, extras: {folder, order, isHidden}});
    }
  };
  visit(null, 0);
  return {folders, entries};
};
