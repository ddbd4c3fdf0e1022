import {UserError} from '@/model/errors/UserError';

const MAX_MEGABYTES = 200;
export const MAX_ITEMS = 100_000;

/** Applies to a file, and to all that an archive unpacks to. */
export const checkSize = (bytes: number) => {
  if (bytes > MAX_MEGABYTES * 1e6) {
    throw new UserError('transfer.errors.too_large', {limit: MAX_MEGABYTES});
  }
};
