import {
  link,
  mkdir,
  open,
  readdir,
  rename,
  stat,
  statfs,
  unlink,
} from 'node:fs/promises';
import {dirname, join, resolve} from 'node:path';

import {on} from '@server/errors';
import type {Storage, Upload} from '@server/storage/types';

/** What ext4 allots by default. */
const BYTES_AN_INODE = 16_384;

const flush = async (path: string) => {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
};

export const createFolderStorage = (folder: string): Storage => {
  const root = resolve(folder);

  // The bytes reached the disk before their name does, so a power cut leaves the
  // key whole or absent.
  const place = async (key: string, upload: Upload, name: typeof link) => {
    const path = join(root, key);
    const changed = [dirname(path)];
    await name(upload.path, path).catch(
      async (error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
        await mkdir(dirname(path), {recursive: true});
        await name(upload.path, path);
        while (changed.at(-1) !== root) changed.push(dirname(changed.at(-1)!));
      },
    );
    await Promise.all(changed.map(flush));
  };

  return {
    // A link cannot cross file systems.
    incomingFolder: join(root, 'incoming'),
    keepsIncoming: true,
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
    remove: key => unlink(join(root, key)).catch(on('ENOENT', undefined)),
    freeBytes: async () => {
      const {bavail, bsize, files, ffree} = await statfs(root);
      // Tiny files use up a file system's inodes before its blocks.
      const inodeRoom = files > 0 ? ffree * BYTES_AN_INODE : Infinity;
      return Math.min(bavail * bsize, inodeRoom);
    },
  };
};
