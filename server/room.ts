import QuickLRU from 'quick-lru';

import {PART_SUFFIX} from '@/model/backup/identity';
import {Refusal} from '@server/errors';
import {folderOf} from '@server/folders';
import type {Limits} from '@server/settings';
import type {Entry, Storage, Upload} from '@server/storage/types';

/** Other instances store files too, so a count is trusted only this long. */
const COUNT_LIFE_MS = 60_000;
const COUNTED_USERS = 10_000;
const YEAR_S = 365 * 86_400;

const sizeOf = (files: Entry[]) => files.reduce((sum, {size}) => sum + size, 0);
const earliestOf = (files: Entry[]) =>
  files.reduce((time, {storedAt}) => Math.min(time, storedAt), Infinity);

/** From 0 for a new id to 1 after a year. It grows fastest at first, so that any head start counts. */
const seniorityOf = (since: number) => {
  const ageS = Math.max(Date.now() - since, 0) / 1000;
  return Math.min(Math.log1p(ageS) / Math.log1p(YEAR_S), 1);
};

/** Who may store how much. */
export const createRoom = (storage: Storage, limits: Limits) => {
  const counts = new QuickLRU<string, {bytes: number; since: number}>({
    maxSize: COUNTED_USERS,
    maxAge: COUNT_LIFE_MS,
  });

  const countOf = async (userId: string) => {
    const folder = folderOf(userId, 'photos');
    let count = counts.get(folder);
    if (!count) {
      const files = await storage.list(folder);
      counts.set(
        folder,
        (count = {bytes: sizeOf(files), since: earliestOf(files)}),
      );
    }
    return count;
  };

  const recount = (userId: string) => counts.delete(folderOf(userId, 'photos'));

  const refuseOver = (limit: number, bytes: number) => {
    if (bytes <= limit) return;
    throw new Refusal('storage_full', `A user may keep ${limit} bytes`);
  };

  return {
    recount,
    checkArchive: ({size}: Upload) => refuseOver(limits.userBytes, size),

    /** Counts a photo or part that is about to be stored, or refuses it. */
    admit: async (
      userId: string,
      key: string,
      bytes: number,
      archiveBytes: number,
    ) => {
      // Otherwise a user at the limit could not even record that photos were deleted.
      const extra = key.endsWith(PART_SUFFIX) ? limits.partBytes : 0;
      const limit = limits.userBytes + extra;
      const count = await countOf(userId);
      if (count.bytes + archiveBytes + bytes > limit) {
        // A file that was replaced has been counted twice.
        const files = await storage.list(folderOf(userId, 'photos'));
        const others = sizeOf(files.filter(({name}) => name !== key));
        refuseOver(limit, others + archiveBytes + bytes);
        count.bytes = others;
      }
      count.bytes += bytes;
      count.since = Math.min(count.since, Date.now());
    },

    /**
     * The disk's last stretch is a reserve, of which an id may use more the
     * older it is. So ids cannot take the room of any that came before them.
     */
    checkDisk: async (userId: string, bytes: number) => {
      const left = (await storage.freeBytes()) - bytes;
      if (left >= limits.reserveBytes) return;
      const archives = await storage.list(folderOf(userId, 'archives'));
      const since = Math.min(
        (await countOf(userId)).since,
        earliestOf(archives),
      );
      if (left < limits.reserveBytes * (1 - seniorityOf(since))) {
        throw new Refusal('server_full', 'The server is short of room');
      }
    },
  };
};

export type Room = ReturnType<typeof createRoom>;
