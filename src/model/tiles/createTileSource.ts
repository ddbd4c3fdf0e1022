import {throwIfCancelled} from '@/model/async/cancellation';
import type {TileId} from '@/model/geo/types';
import {mayHold, storeKey} from '@/model/tiles/address';
import type {Arrivals} from '@/model/tiles/arrivals';
import {
  createAvailability,
  type UnavailableSets,
} from '@/model/tiles/availability';
import {createFailingHosts} from '@/model/tiles/failingHosts';
import {
  createFetcher,
  UNCONFIRMED_404_LIFE_MS,
  waitFor,
} from '@/model/tiles/fetcher';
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

/** For a map on screen that has never been seen to serve. */
const UNPROBED_RETRY_MS = 5 * 60_000;

const PROVISIONALLY_ABSENT: TileResult = {
  status: 'absent',
  isProvisional: true,
};
const ABSENT: TileResult = {status: 'absent'};
const UNREACHABLE: TileResult = {status: 'unreachable'};

type Ports = {
  store: TileStore;
  services: TileServices;
  arrivals: Omit<Arrivals, 'listen'>;
  unavailable: UnavailableSets;
  isOnline: () => boolean;
};

type Holder = {
  id: string;
  /** A tile stored before this is asked for again. */
  updatedAt?: number;
  onFetched?: (need: TileNeed, bytes: number) => void;
};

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
  const failingHosts = createFailingHosts();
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

  const startedAt = Date.now();

  /**
   * An outage can pass for a gap in a map, and a blank hazard map says "safe".
   * So each 404 is asked for again once a run, and after a minute for as long
   * as nothing has shown that the map is being served.
   */
  const recheckAbsence = async (need: TileNeed, known: KnownTile) => {
    const since = await availability.probedSince(need.set);
    const trustedFrom = since ?? Date.now() - UNCONFIRMED_404_LIFE_MS;
    const isOld =
      isDue(known) || known.storedAt < Math.max(startedAt, trustedFrom);
    if (isOld) void renew(need, known);
    if (known.isDoubted) arrivals.announceAfter(UNCONFIRMED_404_LIFE_MS);
    else if (since === undefined) arrivals.announceAfter(UNPROBED_RETRY_MS);
    else if (!isOld) return ABSENT;
    return PROVISIONALLY_ABSENT;
  };

  const get = async (
    set: TileSet,
    tile: TileId,
    request: TileRequest = {},
  ): Promise<TileResult> => {
    const {signal, storedOnly, patienceMs = Infinity} = request;
    throwIfCancelled(signal);
    if (!mayHold(set, tile)) return ABSENT;
    const known = await fetcher.lookUp(storeKey(set, tile));
    throwIfCancelled(signal);
    if (storedOnly || !isOnline()) return resultOf(known);

    const isMap = set.kind !== 'dem';
    if (known && !known.bytes && isMap)
      return recheckAbsence({set, tile}, known);
    if (known) {
      if (isDue(known)) void renew({set, tile}, known);
      // Otherwise nothing would ask again once an outage is over.
      if (known.isDoubted && unavailable.has(set.id))
        arrivals.announceAfter(UNCONFIRMED_404_LIFE_MS);
      return resultOf(known);
    }

    if (!isMap && failingHosts.isResting(set)) {
      arrivals.noteMiss();
      return UNREACHABLE;
    }
    const coming = fetcher.fetch({set, tile}, {signal, isUrgent: true});
    void coming.then(got => signal?.aborted || failingHosts.note(set, !!got));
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
    return fetched && !fetched.bytes && isMap
      ? recheckAbsence({set, tile}, fetched)
      : resultOf(fetched);
  };

  /** Puts a tile in the download store. It is on disk once this resolves. */
  const keep = async (
    {id, updatedAt = 0, onFetched}: Holder,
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
      onFetched?.(need, tile?.bytes?.length ?? 0);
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
