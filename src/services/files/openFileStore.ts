import {Directory, File, Paths} from 'expo-file-system';

import type {FileArea, FileStore} from '@/services/files/types';

/**
 * Android empties the cache folder under a running app when the disk is nearly
 * full, which would blank the map. `tiles` is kept out of the phone's backup.
 */
const FOLDERS = {photos: 'photos', tiles: 'tiles', staging: 'tiles/staging'};

export const openFileStore = (area: FileArea): FileStore => {
  const directory = Paths.join(Paths.document, FOLDERS[area]);
  const uriOf = (path: string) =>
    Paths.join(directory, path).replace(/\/$/, '');

  return {
    directory,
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
