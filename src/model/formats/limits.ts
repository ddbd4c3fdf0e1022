import {UserError} from '@/model/errors/UserError';

/** Export keeps these limits too, so that what it writes can be read back. */
const limit =
  (key: string, most: number, unit = 1) =>
  (amount: number) => {
    if (amount > most * unit) {
      throw new UserError(`transfer.errors.${key}`, {
        limit: most.toLocaleString('en'),
      });
    }
  };

const MAX_IN_MEMORY_MB = 200;
/** Real tracks pack about tenfold. */
const MAX_PACKING_RATIO = 100;

/** A file, or all that an archive unpacks to. */
export const checkFileSize = limit('too_large', 8000, 1e6);
/** What cannot be read in pieces, such as a KMZ's pictures. */
export const checkSizeInMemory = limit('too_large', MAX_IN_MEMORY_MB, 1e6);
export const checkItemCount = limit('too_many', 100_000);
/** One item is held in memory whole. */
export const checkPointCount = limit('too_many_points', 2_000_000);
export const checkItemSize = limit('item_too_large', MAX_IN_MEMORY_MB, 1e6);
export const checkFolderDepth = limit('folders_too_deep', 64);
/** XML elements, or JSON arrays and objects. */
export const checkNesting = limit('too_deep', 100);

export const checkUnpackedSize = (bytes: number, packedBytes: number) => {
  checkFileSize(bytes);
  if (bytes > packedBytes * MAX_PACKING_RATIO) checkSizeInMemory(bytes);
};
