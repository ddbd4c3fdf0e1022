import PQueue from 'p-queue';

import {createBatcher} from '@/model/async/batcher';
import {createPacer} from '@/model/async/pacer';
import {isTileFile} from '@/model/tiles/contents';
import type {StoredTile, TileStore} from '@/model/tiles/TileStore';
import {
  digestOf,
  isUndamaged,
  type Sha256,
} from '@/persistence/tiles/checksums';
import {createDiskRoom} from '@/persistence/tiles/diskRoom';
import {createTileIndex, type TileRow} from '@/persistence/tiles/tileIndex';
import type {Database} from '@/services/database/types';
import type {FileStore} from '@/services/files/types';

export const CACHE_CAP_BYTES = 2e9;
/** The order of eviction need be no finer, and each use costs a write. */
const USE_RESOLUTION_MS = 60_000;
const ROWS_PER_STEP = 64;
const FILES_PER_STEP = 16;
/** The folder also has the database, staged tiles and half-written files. */
const TILE_PATH = /^[^/]+\/\d+\/\d+\/\d+$/;

type Write = StoredTile & {key: string};

/** Tiles as files, with an index in SQLite. */
export const createTileStore = (
  files: FileStore,
  database: Database,
  sha256: Sha256,
  capBytes = CACHE_CAP_BYTES,
): TileStore => {
  const index = createTileIndex(database);
  // Changes run one at a time, so that no file is deleted under a newer row.
  const changes = new PQueue({concurrency: 1});
  const inTurn = <Result>(change: () => Promise<Result>) =>
    changes.add(change, {throwOnTimeout: true});

  // Files go first: a row without its file heals itself, and a stray file stays.
  const erase = async (rows: {key: string; size: number | null}[]) => {
    await Promise.all(rows.map(row => row.size && files.remove(row.key)));
    await index.remove(rows.map(row => row.key));
  };

  const evictDownTo = async (targetBytes: number) => {
    let excess = (await index.usage()).cacheBytes - targetBytes;
    if (excess <= 0 || (await index.isUnindexed())) return false;
    const oldest = await index.leastRecentlyUsed(ROWS_PER_STEP);
    await erase(oldest.filter(({cost}) => (excess -= cost) + cost > 0));
    return oldest.length > 0 && excess > 0;
  };

  /** Long work goes in steps, with other changes and frames between them. */
  const repeat = async (step: () => Promise<boolean>) => {
    const pace = createPacer();
    while (await inTurn(step)) await pace();
  };

  const shrinkCacheTo = async (targetBytes: number) => {
    const pace = createPacer();
    while (await evictDownTo(targetBytes)) await pace();
  };

  const room = createDiskRoom({
    freeBytes: files.freeBytes,
    cacheBytes: async () => (await index.usage()).cacheBytes,
    shrinkCacheTo,
  });

  const entryOf = async ({key, bytes, etag, expiresAt, isDoubted}: Write) => ({
    key,
    size: bytes?.length ?? 0,
    digest: bytes ? await digestOf(sha256, bytes) : null,
    etag,
    expiresAt,
    isDoubted: Number(!!isDoubted),
  });

  const write = createBatcher(changes, async (writes: Write[]) => {
    await room.claim(
      writes.reduce((sum, w) => sum + (w.bytes?.length ?? 0), 0),
    );
    await Promise.all(writes.map(w => w.bytes && files.write(w.key, w.bytes)));
    await index.put(await Promise.all(writes.map(entryOf)));
    await shrinkCacheTo(capBytes);
  });

  /** With its checksum lost, a file is trusted if it is a whole tile. */
  const indexFile = createBatcher(changes, async (keys: string[]) => {
    const entries = [];
    for (const key of keys) {
      const bytes = await files.read(key);
      if (!bytes) continue;
      if (!isTileFile(bytes)) await files.remove(key);
      else entries.push(await entryOf({key, bytes, etag: null, expiresAt: 0}));
    }
    if (entries.length > 0) await index.put(entries);
  });

  const indexIfUnlisted = async (key: string) => {
    if (!(await index.find(key)) && (await index.isUnindexed()))
      await indexFile(key);
  };

  let lastWrite = Promise.resolve();
  const turnComes = createBatcher(changes, async (_: string[]) => {});
  // A batch that is still open may stand in the queue ahead of the latest write.
  const writesEnd = (key: string) =>
    Promise.all([turnComes(key), lastWrite.catch(() => {})]);
  const hold = createBatcher(changes, index.hold);
  const touch = createBatcher(changes, index.touch);

  const load = async (key: string) => {
    const row = await index.find(key);
    const bytes = row?.size ? await files.read(key) : undefined;
    const isSound =
      !row?.size || (!!bytes && (await isUndamaged(sha256, bytes, row)));
    return {row, bytes, isSound};
  };

  // A tile that was being replaced only looks damaged, so look again in turn.
  const loadOrDrop = (key: string) =>
    inTurn(async () => {
      const loaded = await load(key);
      if (loaded.isSound) return loaded;
      await erase([{key, size: 1}]);
      return {row: undefined, bytes: undefined};
    });

  const noteUse = (row: TileRow) => {
    if (row.holds > 0 || Date.now() - row.usedAt < USE_RESOLUTION_MS) return;
    row.usedAt = Date.now();
    touch(row.key).catch(() => {});
  };

  return {
    read: async key => {
      await indexIfUnlisted(key);
      const loaded = await load(key);
      const {row, bytes} = loaded.isSound ? loaded : await loadOrDrop(key);
      if (!row) return undefined;
      noteUse(row);
      const {etag, expiresAt, storedAt} = row;
      const flags = {isDoubted: !!row.isDoubted, isHeld: row.holds > 0};
      return {bytes, etag, expiresAt, storedAt, ...flags};
    },
    lists: async key => {
      await writesEnd(key);
      return !!(await index.find(key))?.size;
    },
    provesAbsent: async key => {
      const row = await index.find(key);
      return row?.size === 0 && !row.isDoubted;
    },
    stamp: async (key, options) => {
      if (options?.awaitsWrites) await writesEnd(key);
      const row = await index.find(key);
      if (!row) return undefined;
      noteUse(row);
      const {size, digest, checksum, expiresAt, holds} = row;
      const isDue = expiresAt < Date.now() && !(size && holds);
      return {size, digest: digest ?? checksum, isDue};
    },
    write: (key, tile) => (lastWrite = write({...tile, key})),
    drop: key => inTurn(() => erase([{key, size: 1}])),
    hold: (downloadId, key) => hold({downloadId, key}),
    release: downloadId =>
      repeat(async () => {
        const rows = await index.heldBy(downloadId, ROWS_PER_STEP);
        await erase(rows.filter(row => row.holds === 1));
        await index.unhold(
          downloadId,
          rows.map(row => row.key),
        );
        return rows.length > 0;
      }),
    heldBytes: index.heldBytes,
    heldTiles: index.heldTiles,
    served: index.served,
    usage: index.usage,
    roomBytes: room.roomBytes,
    clearCache: () => repeat(() => evictDownTo(0)),
    isUnindexed: index.isUnindexed,
    indexFiles: async () => {
      const pace = createPacer();
      await files.walk(async paths => {
        const keys = paths.filter(path => TILE_PATH.test(path));
        for (let at = 0; at < keys.length; at += FILES_PER_STEP) {
          await Promise.all(
            keys.slice(at, at + FILES_PER_STEP).map(indexIfUnlisted),
          );
          await pace();
        }
      });
      await inTurn(index.markIndexed);
    },
    forgetIndex: index.forgetAll,
  };
};
