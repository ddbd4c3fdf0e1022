import {throwIfCancelled} from '@/model/async/cancellation';
import type {TileId} from '@/model/geo/types';
import {mayHold, storeKey} from '@/model/tiles/address';
import type {Arrivals} from '@/model/tiles/arrivals';
import {
  createAvailability,
  type UnavailableSets,
} from '@/model/tiles/availability';
import {createFetcher, waitFor} from '@/model/tiles/fetcher';
import type {TileServices} from '@/model/tiles/tileServices';
import type {KnownTile, TileStore} from '@/model/tiles/TileStore';
import type {
  KeptStatus,
  TileNeed,
  TileRequest,
  TileResult,
  TileSet,
} from '@/model/tiles/types';

/** Past this, the map draws what it has and the tile is painted if it comes. */
const SILENCE_MS = 3_000;

const ABSENT: TileResult = {status: 'absent'};
const UNREACHABLE: TileResult = {status: 'unreachable'};

type Ports = {
  store: TileStore;
  services: TileServices;
  arrivals: Omit<Arrivals, 'listen'>;
  unavailable: UnavailableSets;
  isOnline: () => boolean;
};

/** A tile stored before `updatedAt` is asked for again. */
type Holder = {id: string; updatedAt?: number};

const resultOf = (tile?: KnownTile): TileResult => {
  if (!tile) return UNREACHABLE;
  return tile.bytes ? {status: 'found', bytes: tile.bytes} : ABSENT;
};

const statusOf = (tile?: KnownTile): KeptStatus =>
  tile?.isDoubted ? 'doubted' : resultOf(tile).status;

/** A download's tiles cost no data until it is updated, but its gaps may fill. */
const isDue = ({bytes, expiresAt, isHeld}: KnownTile) =>
  expiresAt < Date.now() && !(bytes && isHeld);

export const createTileSource = (ports: Ports) => {
  const {store, services, arrivals, unavailable, isOnline} = ports;
  const availability = createAvailability(services, store, unavailable);
  const fetcher = createFetcher({
    store,
    services,
    availability,
    onAnswer: arrivals.noteAnswer,
  });

  const renew = async (need: TileNeed, stale: KnownTile) => {
    const fresh = await fetcher.fetch(need, {stale});
    if (fresh?.bytes && !stale.bytes) arrivals.announce();
  };

  const get = async (
    set: TileSet,
    tile: TileId,
    request: TileRequest = {},
  ): Promise<TileResult> => {
    const {signal, storedOnly, patienceMs = Infinity} = request;
    throwIfCancelled(signal);
    if (!mayHold(set, tile)) return ABSENT;
    const known = await fetcher.recall(storeKey(set, tile));
    throwIfCancelled(signal);
    if (storedOnly || !isOnline()) return resultOf(known);

    if (known) {
      if (isDue(known)) void renew({set, tile}, known);
      // Otherwise nothing would ask again once an outage is over.
      if (known.isDoubted && unavailable.has(set.id)) arrivals.noteMiss();
      return resultOf(known);
    }

    const coming = fetcher.fetch({set, tile}, {signal, isUrgent: true});
    const deadline = Date.now() + patienceMs;
    const fetched = await waitFor(
      coming,
      signal,
      () => Date.now() >= deadline || services.silenceMs(set) >= SILENCE_MS,
    );
    throwIfCancelled(signal);
    if (!fetched) {
      arrivals.noteMiss();
      void coming.then(late => late && arrivals.announce());
    }
    return resultOf(fetched);
  };

  /** Puts a tile in the download store. It is on disk once this resolves. */
  const keep = async (
    {id, updatedAt = 0}: Holder,
    need: TileNeed,
    signal: AbortSignal,
  ): Promise<KeptStatus> => {
    if (!mayHold(need.set, need.tile)) return 'absent';
    if (need.set.keeping === 'view') {
      throw new Error(`The terms of ${need.set.id} forbid saved copies`);
    }
    const key = storeKey(need.set, need.tile);
    const ask = async (stale?: KnownTile) => {
      throwIfCancelled(signal);
      if (!isOnline()) return undefined;
      const tile = await waitFor(fetcher.fetch(need, {signal, stale}), signal);
      throwIfCancelled(signal);
      return tile;
    };
    const isCurrent = (tile: KnownTile) =>
      tile.storedAt >= updatedAt &&
      !tile.isDoubted &&
      (!!tile.bytes || tile.expiresAt > Date.now());

    throwIfCancelled(signal);
    // Held first, so that the cache cannot evict it between here and the end.
    await store.hold(id, key);
    const stored = await store.read(key);
    if (stored && isCurrent(stored)) return statusOf(stored);

    const recent = fetcher.unsaved(key);
    let tile =
      recent && isCurrent(recent) ? recent : await ask(recent ?? stored);
    if (tile?.isDoubted && !unavailable.has(need.set.id))
      tile = await ask(tile);
    if (tile && !(await tile.isSaved)) await store.write(key, tile);
    return statusOf(tile);
  };

  return {
    get,
    keep,
    /** What is really on disk, and safe from eviction and Clear cache. */
    look: async ({set, tile}: TileNeed): Promise<KeptStatus> => {
      if (!mayHold(set, tile)) return 'absent';
      const stored = await store.read(storeKey(set, tile));
      return stored?.isHeld ? statusOf(stored) : 'unreachable';
    },
    discard: (set: TileSet, tile: TileId) => {
      fetcher.forget(storeKey(set, tile));
      return store.drop(storeKey(set, tile));
    },
    /** Asks for a tile known to exist, and sets or clears "Unavailable". */
    checkService: (set: TileSet) => availability.check(set),
  };
};

export type Tiles = ReturnType<typeof createTileSource>;
