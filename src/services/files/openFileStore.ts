import {Directory, File, Paths} from 'expo-file-system';

import type {FileArea, FileStore} from '@/services/files/types';

export const openFileStore = (area: FileArea): FileStore => {
  const home = area === 'staging' ? Paths.cache : Paths.document;
  const directory = Paths.join(home, area);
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
