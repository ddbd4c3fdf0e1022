import {UserError} from '@/model/errors/UserError';
import type {FolderExtras, ItemExtras} from '@/model/formats/extras';
import {MAX_ITEMS} from '@/model/formats/limits';
import type {Folder, Item} from '@/model/records/types';

export type Destination = {
  folderId: string | null;
  newId: () => string;
  now: number;
};

type Unplaced<Kind> = Kind extends Item
  ? Omit<Kind, 'id' | 'folderId' | 'sort' | 'isVisible' | 'createdAt'>
  : never;

/** An item as a file describes it, before it has a place in the tree. */
export type Draft = Unplaced<Exclude<Item, Folder>>;

export type Collector = {
  add(draft: Draft, extras?: ItemExtras): void;
  describeFolders(folders: FolderExtras[]): void;
  /** A collector for a file that lies in this directory of an archive. */
  within(path: string): Collector;
};

/** Gives what the readers find its ids, folders and order. */
export const collectItems = ({folderId, newId, now}: Destination) => {
  const folders = new Map<string, Folder>();
  const others: Item[] = [];

  const place = (parentId: string | null, order?: number) => {
    const count = folders.size + others.length;
    if (count >= MAX_ITEMS) {
      throw new UserError('transfer.errors.too_many', {limit: MAX_ITEMS});
    }
    return {
      id: newId(),
      folderId: parentId,
      sort: now + (order ?? count),
      isVisible: true,
      createdAt: now,
    };
  };

  const folderAt = (path: string) => {
    let folder: Folder | undefined;
    for (const name of path.split('/').filter(Boolean)) {
      const key = `${folder?.id}/${name}`;
      folder = folders.get(key) ?? {
        ...place(folder?.id ?? folderId),
        kind: 'folder',
        name,
        note: '',
      };
      folders.set(key, folder);
    }
    return folder;
  };

  const within = (base: string): Collector => ({
    add: (draft, {folder = '', order, isHidden} = {}) => {
      const parentId = folderAt(`${base}/${folder}`)?.id ?? folderId;
      others.push({...draft, ...place(parentId, order), isVisible: !isHidden});
    },
    describeFolders: described => {
      for (const {path, name, note = '', order, isHidden} of described) {
        const folder = folderAt(`${base}/${path}`);
        if (!folder) continue;
        Object.assign(folder, {name, note, isVisible: !isHidden});
        if (order !== undefined) folder.sort = now + order;
      }
    },
    within: path => {
      folderAt(`${base}/${path}`);
      return within(`${base}/${path}`);
    },
  });

  return {
    collector: within(''),
    items: (): Item[] => [...folders.values(), ...others],
  };
};
