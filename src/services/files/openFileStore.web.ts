import {openDB, type IDBPDatabase} from 'idb';

import type {FileArea, FileStore} from '@/services/files/types';

const FILES = 'files';
const PATHS_PER_STEP = 500;

export const openFileStore = (area: FileArea): FileStore => {
  let opening: Promise<IDBPDatabase> | undefined;
  const open = () =>
    (opening ??= openDB(`files.${area}`, 1, {
      upgrade: database => void database.createObjectStore(FILES),
    }));
  const objectUrls = new Map<string, string>();

  const read = async (path: string): Promise<Uint8Array | undefined> =>
    (await open()).get(FILES, path);

  const releaseUrls = (path: string) => {
    for (const [file, url] of objectUrls) {
      if (path === '' || file === path || file.startsWith(`${path}/`)) {
        URL.revokeObjectURL(url);
        objectUrls.delete(file);
      }
    }
  };

  return {
    read,
    write: async (path, bytes) => {
      // A view would be stored with the whole buffer behind it.
      await (await open()).put(FILES, new Uint8Array(bytes), path);
      releaseUrls(path);
    },
    remove: async path => {
      const folder = path && `${path}/`;
      const {store, done} = (await open()).transaction(FILES, 'readwrite');
      await Promise.all([
        store.delete(path),
        store.delete(IDBKeyRange.bound(folder, `${folder}\uffff`)),
        done,
      ]);
      releaseUrls(path);
    },
    uri: async path => {
      const url =
        objectUrls.get(path) ??
        URL.createObjectURL(
          new Blob([new Uint8Array((await read(path)) ?? [])]),
        );
      objectUrls.set(path, url);
      return url;
    },
    walk: async take => {
      for (let last = ''; ;) {
        const rest = IDBKeyRange.lowerBound(last, true);
        const keys = await (
          await open()
        ).getAllKeys(FILES, rest, PATHS_PER_STEP);
        if (keys.length === 0) return;
        last = String(keys.at(-1));
        await take(keys.map(String));
      }
    },
    freeBytes: async () => {
      const {quota = 0, usage = 0} = await navigator.storage.estimate();
      return quota - usage;
    },
  };
};
