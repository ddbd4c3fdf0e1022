import type {FolderExtras, ItemExtras} from '@/model/formats/extras';
import {
  checkFolderDepth,
  checkItemCount,
  checkPointCount,
} from '@/model/formats/limits';
import {pointCountOf} from '@/model/formats/pointCount';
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

export const OMISSIONS = ['files', 'values', 'links', 'pictures'] as const;

/** The names of what a file holds and the import does not keep. */
export type LeftOut = Record<(typeof OMISSIONS)[number], string[]>;

export type Collector = {
  add(draft: Draft, extras?: ItemExtras): void;
  /** Makes a folder whose name is not known yet, and gives its path. */
  addFolder(parentPath: string): string;
  describeFolders(folders: FolderExtras[]): void;
  leaveOut(what: keyof LeftOut, name: string): void;
  /** A collector for a file that lies in this directory of an archive. */
  within(path: string): Collector;
  isInArchive: boolean;
};

const MAX_NAMES_LEFT_OUT = 10_000;

/** Gives what the readers find its ids, folders and order. */
export const collectItems = ({folderId, newId, now}: Destination) => {
  const folders = new Map<string, Folder>();
  const changedFolders = new Set<Folder>();
  const others: Item[] = [];
  const omitted = new Map(OMISSIONS.map(what => [what, new Set<string>()]));
  let count = 0;
  let hasItems = false;

  const place = (parentId: string | null, order = count) => {
    checkItemCount(++count);
    return {
      id: newId(),
      folderId: parentId,
      sort: now + order,
      isVisible: true,
      createdAt: now,
    };
  };

  const folderAt = (path: string) => {
    const names = path.split('/').filter(Boolean);
    checkFolderDepth(names.length);
    let folder: Folder | undefined;
    for (const name of names) {
      const parentId = folder?.id ?? folderId;
      const key = `${folder?.id}/${name}`;
      folder = folders.get(key);
      if (folder) continue;
      folder = {...place(parentId), kind: 'folder', name, note: ''};
      folders.set(key, folder);
      changedFolders.add(folder);
    }
    return folder;
  };

  const within = (base: string): Collector => ({
    isInArchive: base !== '',
    add: (draft, {folder = '', order, isHidden} = {}) => {
      checkPointCount(pointCountOf(draft));
      const parentId = folderAt(`${base}/${folder}`)?.id ?? folderId;
      others.push({...draft, ...place(parentId, order), isVisible: !isHidden});
      hasItems = true;
    },
    addFolder: parentPath => {
      const path = `${parentPath}/\0${count}`;
      folderAt(`${base}/${path}`)!.name = '';
      return path;
    },
    describeFolders: described => {
      for (const {path, name, note = '', order, isHidden} of described) {
        const folder = folderAt(`${base}/${path}`);
        if (!folder) continue;
        Object.assign(folder, {name, note, isVisible: !isHidden});
        if (order !== undefined) folder.sort = now + order;
        changedFolders.add(folder);
      }
    },
    leaveOut: (what, name) => {
      const names = omitted.get(what)!;
      if (names.size < MAX_NAMES_LEFT_OUT) names.add(name);
    },
    within: path => {
      folderAt(`${base}/${path}`);
      return within(`${base}/${path}`);
    },
  });

  return {
    collector: within(''),
    hasItems: () => hasItems,
    /** What has come or changed since the last call, folders first. */
    takeItems: (): Item[] => {
      const items = [...changedFolders, ...others.splice(0)];
      changedFolders.clear();
      return items;
    },
    leftOut: () =>
      Object.fromEntries(
        OMISSIONS.map(what => [what, [...omitted.get(what)!]]),
      ) as LeftOut,
  };
};
