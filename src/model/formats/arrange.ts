import type {FolderExtras, ItemExtras} from '@/model/formats/extras';
import {safeFileName, uniqueNamer} from '@/model/formats/names';
import type {Folder, Item} from '@/model/records/types';

export type Entry<Kind = Exclude<Item, Folder>> = {
  item: Kind;
  extras: ItemExtras;
};

export type Arrangement = {folders: FolderExtras[]; entries: Entry[]};

/** Lays items out in the tree's order, each folder with a path of its own. */
export const arrange = (items: Item[]): Arrangement => {
  const ids = new Set(items.map(item => item.id));
  const contents = new Map<string | null, Item[]>();
  for (const item of [...items].sort((a, b) => a.sort - b.sort)) {
    const parent = ids.has(item.folderId ?? '') ? item.folderId : null;
    if (!contents.has(parent)) contents.set(parent, []);
    contents.get(parent)?.push(item);
  }

  const folders: FolderExtras[] = [];
  const entries: Entry[] = [];
  const visit = (parent: string | null, folder?: string) => {
    const unique = uniqueNamer();
    for (const item of contents.get(parent) ?? []) {
      const order = folders.length + entries.length;
      const isHidden = !item.isVisible || undefined;
      if (item.kind === 'folder') {
        const {name, note} = item;
        const path = (folder ? `${folder}/` : '') + unique(safeFileName(name));
        folders.push({path, name, note: note || undefined, order, isHidden});
        visit(item.id, path);
      } else {
        const isSimulated =
          (item.kind === 'track' && item.isSimulated) || undefined;
        entries.push({item, extras: {folder, order, isHidden, isSimulated}});
      }
    }
  };
  visit(null);
  return {folders, entries};
};
