import {open} from 'node:fs/promises';
import {basename} from 'node:path';

import type {SeekableFile} from '@/model/formats/types';

/** Lets `work` read a file a part at a time, as the app does. */
export const withDiskFile = async <Result>(
  path: string,
  work: (file: SeekableFile) => Promise<Result>,
) => {
  const handle = await open(path);
  try {
    return await work({
      name: basename(path),
      size: (await handle.stat()).size,
      read: async (start, end) => {
        const bytes = new Uint8Array(end - start);
        await handle.read(bytes, 0, bytes.length, start);
        return bytes;
      },
    });
  } finally {
    await handle.close();
  }
};
