import {link, mkdir, open, readdir, rename, rm, stat} from 'node:fs/promises';
import {dirname, join, resolve} from 'node:path';

import {on} from '@server/errors';
import type {Storage, Upload} from '@server/storage/types';

const flush = async (path: string) => {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
};

export const createFolderStorage = (folder: string): Storage => {
  const root = resolve(folder);

  // The bytes reach the disk before their name does, so a power cut leaves the
  // key whole or absent.
  const place = async (key: string, upload: Upload, name: typeof link) => {
    const path = join(root, key);
    const [firstMade] = await Promise.all([
      mkdir(dirname(path), {recursive: true}),
      flush(upload.path),
    ]);
    await name(upload.path, path);
    for (let entry = path; ; entry = dirname(entry)) {
      await flush(dirname(entry));
      if (entry === (firstMade ?? path)) return;
    }
  };

  return {
    // A link cannot cross file systems.
    incomingFolder: join(root, 'incoming'),
    create: (key, upload) =>
      place(key, upload, link).then(() => true, on('EEXIST', false)),
    replace: (key, upload) => place(key, upload, rename),
    open: async key => {
      const handle = await open(join(root, key)).catch(on('ENOENT', undefined));
      if (!handle) return undefined;
      return {
        size: (await handle.stat()).size,
        body: handle.createReadStream(),
      };
    },
    list: async inner => {
      const names = await readdir(join(root, inner)).catch(on('ENOENT', []));
      const entries = await Promise.all(
        names.map(name =>
          stat(join(root, inner, name)).then(
            ({size, mtimeMs}) => [{name, size, storedAt: mtimeMs}],
            on('ENOENT', []),
          ),
        ),
      );
      return entries.flat();
    },
    remove: key => rm(join(root, key), {force: true}),
  };
};
