import {Directory, File, Paths} from 'expo-file-system';

import type {FileArea, FileStore} from '@/services/files/types';

/**
 * Android empties the cache folder under a running app when the disk is nearly
 * full, which would blank the map. `tiles` is kept out of the phone's backup.
 */
const FOLDERS = {
  photos: 'photos',
  tiles: 'tiles',
  staging: 'tiles/staging',
  downloads: 'tiles/downloads',
};

export const openFileStore = (area: FileArea): FileStore => {
  const directory = Paths.join(Paths.document, FOLDERS[area]);
  const uriOf = (path: string) =>
    Paths.join(directory, path).replace(/\/$/, '');

  const walk = async (take: Parameters<FileStore['walk']>[0], prefix = '') => {
    const folder = new Directory(uriOf(prefix));
    const entries = folder.exists ? folder.list() : [];
    const pathOf = ({name}: File | Directory) => prefix + name;
    await take(entries.filter(entry => entry instanceof File).map(pathOf));
    for (const entry of entries) {
      if (entry instanceof Directory) await walk(take, `${pathOf(entry)}/`);
    }
  };

  return {
    directory,
    walk: take => walk(take),
    read: async path => {
      const file = new File(uriOf(path));
      return file.exists ? file.bytes() : undefined;
    },
    write: async (path, bytes) => {
      const draft = new File(uriOf(`${path}.part`));
      draft.create({intermediates: true, overwrite: true});
      try {
        draft.write(bytes);
      } catch (error) {
        draft.delete();
        throw error;
      }
      draft.moveSync(new File(uriOf(path)), {overwrite: true});
    },
    remove: async path => {
      const uri = uriOf(path);
      const {exists, isDirectory} = Paths.info(uri);
      if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
    },
    uri: async path => uriOf(path),
    freeBytes: async () => Paths.availableDiskSpace,
  };
};
