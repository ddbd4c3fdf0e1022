import PQueue from 'p-queue';

import {createBatcher} from '@/model/async/batcher';
import {createPacer} from '@/model/async/pacer';
import {checksum} from '@/model/tiles/contents';
import {
  DiskFullError,
  type StoredTile,
  type TileStore,
} from '@/model/tiles/TileStore';
import {createTileIndex, type TileRow} from '@/persistence/tiles/tileIndex';
import type {Database} from '@/services/database/types';
import type {FileStore} from '@/services/files/types';

export const CACHE_CAP_BYTES = 2e9;
/** Tiles never take this last room, so that a recording can always be saved. */
export const RESERVE_BYTES = 200e6;
const FREE_SPACE_LIFE_MS = 2_000;
/** The order of eviction need be no finer, and each use costs a write. */
const USE_RESOLUTION_MS = 60_000;
const ROWS_PER_STEP = 64;

type Write = StoredTile & {key: string};

/** Tiles as files, with an index in SQLite. */
export const createTileStore = (
  files: FileStore,
  database: Database,
  capBytes = CACHE_CAP_BYTES,
): TileStore => {
  const index = createTileIndex(database);
  // Changes run one at a time, so that no file is deleted under a newer row.
  const changes = new PQueue({concurrency: 1});
  const inTurn = <Result>(change: () => Promise<Result>) =>
    changes.add(change, {throwOnTimeout: true});
  const room = {bytes: 0, measuredAt: 0};

  const roomBytes = async () => {
    room.bytes = Math.max(0, (await files.freeBytes()) - RESERVE_BYTES);
    room.measuredAt = Date.now();
    return room.bytes;
  };

  const claimRoom = async (bytes: number) => {
    const isOld = Date.now() - room.measuredAt > FREE_SPACE_LIFE_MS;
    if (isOld || room.bytes <= bytes) await roomBytes();
    if (room.bytes <= bytes) throw new DiskFullError();
    room.bytes -= bytes;
  };

  // Files go first: a row without its file heals itself, and a stray file stays.
  const erase = async (rows: {key: string; size: number | null}[]) => {
    await Promise.all(rows.map(row => row.size && files.remove(row.key)));
    await index.remove(rows.map(row => row.key));
  };

  const evictDownTo = async (targetBytes: number) => {
    let excess = (await index.usage()).cacheBytes - targetBytes;
    if (excess <= 0) return false;
    const oldest = await index.leastRecentlyUsed(ROWS_PER_STEP);
    await erase(oldest.filter(({cost}) => (excess -= cost) + cost > 0));
    return oldest.length > 0 && excess > 0;
  };

  /** Long work goes in steps, with other changes and frames between them. */
  const repeat = async (step: () => Promise<boolean>) => {
    const pace = createPacer();
    while (await inTurn(step)) await pace();
  };

  const write = createBatcher(changes, async (writes: Write[]) => {
    await claimRoom(writes.reduce((sum, w) => sum + (w.bytes?.length ?? 0), 0));
    await Promise.all(writes.map(w => w.bytes && files.write(w.key, w.bytes)));
    await index.put(
      writes.map(({key, bytes, etag, expiresAt, isDoubted}) => ({
        key,
        size: bytes?.length ?? 0,
        checksum: bytes ? checksum(bytes) : 0,
        etag,
        expiresAt,
        isDoubted: Number(!!isDoubted),
      })),
    );
    while (await evictDownTo(capBytes));
  });
  const writesEnd = createBatcher(changes, async (_: string[]) => {});
  const hold = createBatcher(changes, index.hold);
  const touch = createBatcher(changes, index.touch);

  const load = async (key: string) => {
    const row = await index.find(key);
    const bytes = row?.size ? await files.read(key) : undefined;
    const isSound = !row?.size || (!!bytes && checksum(bytes) === row.checksum);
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
    write: (key, tile) => write({...tile, key}),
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
    roomBytes,
    clearCache: () => repeat(() => evictDownTo(0)),
  };
};
