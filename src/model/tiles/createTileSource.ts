import QuickLRU from 'quick-lru';

import {throwIfCancelled} from '@/model/async/cancellation';
import type {TileId} from '@/model/geo/types';
import {mayHold, storeKey} from '@/model/tiles/address';
import type {Arrivals} from '@/model/tiles/arrivals';
import {
  createAvailability,
  type UnavailableSets,
} from '@/model/tiles/availability';
import type {TileServices} from '@/model/tiles/tileServices';
import type {StoredTile, TileStore} from '@/model/tiles/TileStore';
import type {
  TileNeed,
  TileRequest,
  TileResult,
  TileSet,
} from '@/model/tiles/types';

/** For tiles on their way to the disk, and those that may not be put there. */
const TILES_IN_MEMORY = 96;
/** Past this, the map draws what it has and the tile is painted if it comes. */
const SILENCE_MS = 3_000;
const WATCH_MS = 250;

const ABSENT: TileResult = {status: 'absent'};
const UNREACHABLE: TileResult = {status: 'unreachable'};

type Ports = {
  store: TileStore;
  services: TileServices;
  arrivals: Omit<Arrivals, 'listen'>;
  unavailable: UnavailableSets;
  isOnline: () => boolean;
};

type Fetched = StoredTile & {isSaved: Promise<boolean>};

type Flight = {
  /** One for each caller; a caller with none never gives up. */
  signals: (AbortSignal | undefined)[];
  fetched: Promise<Fetched | undefined>;
};

const resultOf = (tile?: StoredTile): TileResult => {
  if (!tile) return UNREACHABLE;
  return tile.bytes ? {status: 'found', bytes: tile.bytes} : ABSENT;
};

/** The flight's tile, unless the caller stops waiting first. */
const waitFor = (
  {fetched}: Flight,
  signal: AbortSignal | undefined,
  isTooSlow = () => false,
) =>
  new Promise<Fetched | undefined>(resolve => {
    const finish = (tile?: Fetched) => {
      clearInterval(timer);
      signal?.removeEventListener('abort', giveUp);
      resolve(tile);
    };
    const giveUp = () => finish();
    const timer = setInterval(() => isTooSlow() && giveUp(), WATCH_MS);
    signal?.addEventListener('abort', giveUp);
    void fetched.then(finish);
  });

export const createTileSource = (ports: Ports) => {
  const {store, services, arrivals, unavailable, isOnline} = ports;
  const availability = createAvailability(services, store, unavailable);
  const flights = new Map<string, Flight>();
  const unsaved = new QuickLRU<string, Fetched>({maxSize: TILES_IN_MEMORY});

  const save = (key: string, tile: StoredTile) =>
    store.write(key, tile).then(
      () => (unsaved.delete(key), true),
      // The map goes on without its cache; a download reports the failure.
      () => false,
    );

  const fetchTile = async (
    {set, tile}: TileNeed,
    signals: Flight['signals'],
    isUrgent: boolean,
    stale?: StoredTile,
  ): Promise<Fetched | undefined> => {
    const answer = await services.ask(set, tile, {
      isUrgent,
      etag: stale?.bytes && stale.etag,
      isWanted: () => signals.some(signal => !signal?.aborted),
    });
    availability.note(set, tile, answer).catch(() => {});
    if (answer.status === 'unreachable') return undefined;
    arrivals.noteAnswer();

    // A tile that the service has lost is still worth drawing.
    const bytes = answer.status === 'found' ? answer.bytes : stale?.bytes;
    const {isStorable, expiresAt, etag} = answer.freshness;
    const key = storeKey(set, tile);
    const fresh = {bytes, expiresAt, etag};
    const isSaved =
      isStorable && set.keeping !== 'view'
        ? save(key, fresh)
        : Promise.resolve(false);
    unsaved.set(key, {...fresh, isSaved});
    return {...fresh, isSaved};
  };

  /** Callers that want the same tile share one request. */
  const join = (
    need: TileNeed,
    signal: AbortSignal | undefined,
    isUrgent: boolean,
    stale?: StoredTile,
  ) => {
    const key = storeKey(need.set, need.tile);
    let flight = flights.get(key);
    flight?.signals.push(signal);
    if (!flight) {
      const signals = [signal];
      const fetched = fetchTile(need, signals, isUrgent, stale);
      flight = {signals, fetched: fetched.finally(() => flights.delete(key))};
      flights.set(key, flight);
    }
    return flight;
  };

  const announceTile = (tile?: Fetched) => tile && arrivals.announce();

  const get = async (
    set: TileSet,
    tile: TileId,
    request: TileRequest = {},
  ): Promise<TileResult> => {
    const {signal, storedOnly, patienceMs = Infinity} = request;
    throwIfCancelled(signal);
    if (!mayHold(set, tile)) return ABSENT;
    const key = storeKey(set, tile);
    const known =
      unsaved.get(key) ??
      (await store.read(key).catch(() => undefined)) ??
      unsaved.get(key);
    throwIfCancelled(signal);
    if (storedOnly || !isOnline()) return resultOf(known);

    if (known) {
      const isHeld = 'isHeld' in known && known.isHeld;
      if (known.expiresAt < Date.now() && !isHeld) {
        join({set, tile}, undefined, false, known);
      }
      return resultOf(known);
    }

    const flight = join({set, tile}, signal, true);
    const deadline = Date.now() + patienceMs;
    const fetched = await waitFor(
      flight,
      signal,
      () => Date.now() >= deadline || services.silenceMs(set) >= SILENCE_MS,
    );
    throwIfCancelled(signal);
    if (!fetched) {
      arrivals.noteMiss();
      void flight.fetched.then(announceTile);
    }
    return resultOf(fetched);
  };

  /** Puts a tile in the download store. It is on disk once this resolves. */
  const keep = async (
    downloadId: string,
    need: TileNeed,
    signal: AbortSignal,
  ): Promise<TileResult> => {
    if (!mayHold(need.set, need.tile)) return ABSENT;
    if (need.set.keeping === 'view') {
      throw new Error(`The terms of ${need.set.id} forbid saved copies`);
    }
    const key = storeKey(need.set, need.tile);
    throwIfCancelled(signal);
    // Held first, so that the cache cannot evict it between here and the end.
    await store.hold(downloadId, key);
    const stored = await store.read(key);
    if (stored && (stored.bytes || stored.expiresAt > Date.now())) {
      return resultOf(stored);
    }
    throwIfCancelled(signal);
    let fetched = unsaved.get(key);
    if (!fetched && isOnline()) {
      fetched = await waitFor(join(need, signal, false), signal);
      throwIfCancelled(signal);
    }
    if (fetched && !(await fetched.isSaved)) await store.write(key, fetched);
    return resultOf(fetched);
  };

  return {
    get,
    keep,
    /** What is really on disk, and safe from eviction and Clear cache. */
    look: async ({set, tile}: TileNeed) => {
      if (!mayHold(set, tile)) return ABSENT;
      const stored = await store.read(storeKey(set, tile));
      // The 404s of a set that has gone do not show that nothing is there.
      const isDoubted = !stored?.bytes && unavailable.has(set.id);
      return stored?.isHeld && !isDoubted ? resultOf(stored) : UNREACHABLE;
    },
    discard: (set: TileSet, tile: TileId) => {
      unsaved.delete(storeKey(set, tile));
      return store.drop(storeKey(set, tile));
    },
    onRecovery: availability.onRecovery,
    recheckUnavailable: availability.recheck,
    confirmUnavailable: availability.confirm,
  };
};

export type Tiles = ReturnType<typeof createTileSource>;
