import {Zip, ZipDeflate, ZipPassThrough} from 'fflate';

import {UserError} from '@/model/errors/UserError';
import {checkUnpackedSize} from '@/model/formats/limits';
import type {Output} from '@/model/formats/output';
import type {Sink} from '@/model/formats/types';

/** Beside the directories, it gives each folder's real name, note and visibility. */
export const FOLDER_LIST_NAME = 'terrain-map-folders.txt';

const STEP_BYTES = 8192;
/** fflate writes no Zip64, and past these would write a damaged archive. */
const MAX_BYTES = 4e9;
const MAX_ENTRIES = 65_535;

export const createZipWriter = (out: Output) => {
  let [entries, unpackedBytes] = [0, 0];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    out.put(bytes);
  });
  const checkFits = (entryBytes: number) => {
    if (Math.max(entryBytes, out.size()) > MAX_BYTES || entries > MAX_ENTRIES) {
      throw new UserError('transfer.errors.zip_too_large');
    }
  };
  return {
    /** With no contents, the entry is a directory. */
    add: async (name: string, write?: (sink: Sink) => Promise<void>) => {
      const entry = write
        ? new ZipDeflate(name, {level: 3})
        : new ZipPassThrough(`${name}/`);
      const before = unpackedBytes;
      entries++;
      zip.add(entry);
      await write?.(async bytes => {
        checkFits((unpackedBytes += bytes.length) - before);
        for (let at = 0; at < bytes.length; at += STEP_BYTES) {
          entry.push(bytes.subarray(at, at + STEP_BYTES));
          await out.pace();
        }
      });
      entry.push(new Uint8Array(0), true);
      await out.pace();
    },
    end: () => {
      zip.end();
      checkFits(0);
      checkUnpackedSize(unpackedBytes, out.size());
    },
  };
};
