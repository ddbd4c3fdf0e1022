import {DiskFullError} from '@/model/tiles/TileStore';

/** Tiles never take this last room, so that a recording can always be saved. */
export const RESERVE_BYTES = 200e6;
const FREE_SPACE_LIFE_MS = 2_000;
/** Evicted beyond the need, so that the next tiles do not each start an eviction. */
const SLACK_BYTES = 5e6;

type Ports = {
  freeBytes: () => Promise<number>;
  cacheBytes: () => Promise<number>;
  shrinkCacheTo: (bytes: number) => Promise<void>;
};

/** Keeps tiles out of the reserve, and gives up the cache before refusing one. */
export const createDiskRoom = (ports: Ports) => {
  let spareBytes = 0;
  let measuredAt = 0;

  const measure = async () => {
    spareBytes = (await ports.freeBytes()) - RESERVE_BYTES;
    measuredAt = Date.now();
    return spareBytes;
  };

  const evict = async (neededBytes: number) => {
    const before = await ports.cacheBytes();
    if (before < neededBytes) return;
    await ports.shrinkCacheTo(Math.max(0, before - neededBytes - SLACK_BYTES));
    // A browser is slow to report the space that deleting has freed.
    spareBytes += before - (await ports.cacheBytes());
  };

  return {
    roomBytes: async () =>
      Math.max(0, (await measure()) + (await ports.cacheBytes())),
    claim: async (bytes: number) => {
      const isOld = Date.now() - measuredAt > FREE_SPACE_LIFE_MS;
      if (isOld || spareBytes <= bytes) await measure();
      if (spareBytes <= bytes) await evict(bytes - spareBytes + 1);
      if (spareBytes <= bytes) throw new DiskFullError();
      spareBytes -= bytes;
    },
  };
};
