import type {Freshness} from '@/model/tiles/cacheHeaders';

export type StoredTile = Omit<Freshness, 'isStorable'> & {
  /** Undefined where the service is known to have no tile. */
  bytes: Uint8Array | undefined;
  /** The service said once that it has no tile, as it would in an outage. */
  isDoubted?: boolean;
};

export type KnownTile = StoredTile & {storedAt: number; isHeld?: boolean};

/** `storedAt` changes whenever the contents may have. */
export type HeldTile = {key: string; storedAt: number};

/** Its size is 0 where the service has no tile. */
export type TileStamp = {size: number; digest: number; isDue: boolean};

export type StoreUsage = {cacheBytes: number; downloadBytes: number};

/**
 * One copy of each tile, by `storeKey`. A tile that a download holds is in the
 * download store and is never evicted; any other is in the cache.
 */
export interface TileStore {
  /** A damaged tile is dropped, and reads as one that was never stored. */
  read(key: string): Promise<KnownTile | undefined>;
  /** Whether the index lists a tile with contents. Reads no file. */
  lists(key: string): Promise<boolean>;
  /** Whether there is no tile, beyond doubt. Reads no file. */
  provesAbsent(key: string): Promise<boolean>;
  /** Tells one copy of a tile from another, and counts as a use. Reads no file. */
  stamp(
    key: string,
    options?: {awaitsWrites: boolean},
  ): Promise<TileStamp | undefined>;
  /** Evicts the cache, and then rejects with `DiskFullError`, rather than use the room kept for recording. */
  write(key: string, tile: StoredTile): Promise<void>;
  drop(key: string): Promise<void>;
  /** May come before the tile does. */
  hold(downloadId: string, key: string): Promise<void>;
  /** Deletes the download's tiles, except those that another one holds. */
  release(downloadId: string): Promise<void>;
  heldBytes(downloadId: string): Promise<number>;
  /** The tiles with contents that downloads hold of one zoom of a set. */
  heldTiles(setId: string, z: number): Promise<HeldTile[]>;
  /** The keys of a few tiles that the set has served. */
  served(setId: string): Promise<string[]>;
  usage(): Promise<StoreUsage>;
  /** What downloads may still take, counting the cache that would make way. */
  roomBytes(): Promise<number>;
  clearCache(): Promise<void>;
  /**
   * Whether the index is new, and may not list every file. Until `indexFiles`
   * ends, a file is listed when it is read and nothing is evicted.
   */
  isUnindexed(): Promise<boolean>;
  indexFiles(): Promise<void>;
  /** The database has been replaced by an empty one. */
  forgetIndex(): void;
}

export class DiskFullError extends Error {}
