import PQueue from 'p-queue';
import QuickLRU from 'quick-lru';

import {createBatcher} from '@/model/async/batcher';
import type {HeldTile} from '@/model/tiles/TileStore';
import type {Database} from '@/services/database/types';

const ROWS_IN_MEMORY = 4096;
/** A sparse set may be 100,000 absences, and start-up must not read them all. */
const ROWS_SEARCHED = 500;
const KEYS_IN = 'key IN (SELECT value FROM json_each(?))';
/** The keys that start with a prefix and a slash: '0' follows '/'. */
const KEYS_UNDER = "key > ?1 || '/' AND key < ?1 || '0'";

export type TileEntry = {
  key: string;
  size: number;
  digest: number | null;
  etag: string | null;
  expiresAt: number;
  isDoubted: number;
};
export type TileRow = TileEntry & {
  checksum: number;
  storedAt: number;
  usedAt: number;
  holds: number;
};
export type Hold = {downloadId: string; key: string};

/** The SQL of the tile store. A statement takes a whole batch, as JSON. */
export const createTileIndex = (database: Database) => {
  const recent = new QuickLRU<string, TileRow | undefined>({
    maxSize: ROWS_IN_MEMORY,
  });
  const forget = (keys: string[]) => keys.forEach(key => recent.delete(key));
  const keysOf = (rows: {key: string}[]) => rows.map(row => row.key);

  const load = createBatcher(
    new PQueue({concurrency: 1}),
    async (keys: string[]) => {
      const rows = await database.all<TileRow>(
        `SELECT key, size, digest, checksum, etag, expiresAt, isDoubted,
           storedAt, usedAt, holds
         FROM tiles WHERE ${KEYS_IN}`,
        [JSON.stringify(keys)],
      );
      const byKey = new Map(rows.map(row => [row.key, row]));
      for (const key of keys) recent.set(key, byKey.get(key));
      return byKey;
    },
  );

  let isUnindexed: boolean | undefined;

  return {
    isUnindexed: async () => {
      if (isUnindexed !== undefined) return isUnindexed;
      const [row] = await database.all<{isUnindexed: number}>(
        'SELECT isUnindexed FROM usage',
      );
      return (isUnindexed = !!row.isUnindexed);
    },

    markIndexed: async () => {
      await database.run('UPDATE usage SET isUnindexed = 0');
      isUnindexed = false;
    },

    forgetAll: () => {
      recent.clear();
      isUnindexed = undefined;
    },

    find: async (key: string) =>
      recent.has(key) ? recent.get(key) : (await load(key)).get(key),

    put: async (entries: TileEntry[]) => {
      await database.run(
        `INSERT INTO tiles
           (key, size, digest, checksum, etag, expiresAt, isDoubted, storedAt,
            usedAt, holds)
         SELECT value ->> 'key', value ->> 'size', value ->> 'digest', 0,
           value ->> 'etag', value ->> 'expiresAt', value ->> 'isDoubted',
           ?2, ?2,
           (SELECT count(*) FROM holds WHERE holds.key = entry.value ->> 'key')
         FROM json_each(?1) AS entry WHERE true
         ON CONFLICT (key) DO UPDATE SET size = excluded.size,
           digest = excluded.digest, etag = excluded.etag,
           expiresAt = excluded.expiresAt, isDoubted = excluded.isDoubted,
           storedAt = ?2, usedAt = ?2`,
        [JSON.stringify(entries), Date.now()],
      );
      forget(keysOf(entries));
    },

    touch: (keys: string[]) =>
      database.run(`UPDATE tiles SET usedAt = ? WHERE ${KEYS_IN}`, [
        Date.now(),
        JSON.stringify(keys),
      ]),

    remove: async (keys: string[]) => {
      await database.run(`DELETE FROM tiles WHERE ${KEYS_IN}`, [
        JSON.stringify(keys),
      ]);
      forget(keys);
    },

    hold: async (holds: Hold[]) => {
      await database.run(
        `INSERT OR IGNORE INTO holds
         SELECT value ->> 'key', value ->> 'downloadId' FROM json_each(?)`,
        [JSON.stringify(holds)],
      );
      forget(keysOf(holds));
    },

    unhold: async (downloadId: string, keys: string[]) => {
      await database.run(
        `DELETE FROM holds WHERE downloadId = ? AND ${KEYS_IN}`,
        [downloadId, JSON.stringify(keys)],
      );
      forget(keys);
    },

    heldBy: (downloadId: string, limit: number) =>
      database.all<{key: string; size: number | null; holds: number | null}>(
        `SELECT key, size, holds FROM holds LEFT JOIN tiles USING (key)
         WHERE downloadId = ? LIMIT ?`,
        [downloadId, limit],
      ),

    heldBytes: async (downloadId: string) => {
      const [{bytes}] = await database.all<{bytes: number}>(
        `SELECT total(size) AS bytes FROM holds JOIN tiles USING (key)
         WHERE downloadId = ?`,
        [downloadId],
      );
      return bytes;
    },

    heldTiles: (setId: string, z: number) =>
      database.all<HeldTile>(
        `SELECT key, storedAt FROM tiles
         WHERE ${KEYS_UNDER} AND holds > 0 AND size > 0`,
        [`${setId}/${z}`],
      ),

    leastRecentlyUsed: (limit: number) =>
      database.all<{key: string; size: number; cost: number}>(
        'SELECT key, size, cost FROM tiles WHERE holds = 0 ORDER BY usedAt LIMIT ?',
        [limit],
      ),

    served: async (setId: string) =>
      keysOf(
        await database.all(
          `SELECT key FROM (SELECT key, size FROM tiles
             WHERE ${KEYS_UNDER} LIMIT ${ROWS_SEARCHED})
           WHERE size > 0 LIMIT 2`,
          [setId],
        ),
      ),

    usage: async () => {
      const [usage] = await database.all<{
        cacheBytes: number;
        downloadBytes: number;
      }>(
        'SELECT cacheBytes, totalBytes - cacheBytes AS downloadBytes FROM usage',
      );
      return usage;
    },
  };
};
