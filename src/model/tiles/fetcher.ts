import QuickLRU from 'quick-lru';

import {ancestorAt} from '@/model/geo/mercator';
import {storeKey} from '@/model/tiles/address';
import type {Availability, ServiceStatus} from '@/model/tiles/availability';
import type {TileServices} from '@/model/tiles/tileServices';
import type {KnownTile, TileStore} from '@/model/tiles/TileStore';
import type {TileNeed, TileSet} from '@/model/tiles/types';

/** For tiles on their way to the disk, and those that may not be put there. */
const TILES_IN_MEMORY = 96;
const WATCH_MS = 250;
export const UNCONFIRMED_404_LIFE_MS = 60_000;

type Ports = {
  store: TileStore;
  services: TileServices;
  availability: Availability;
  onAnswer: () => void;
};

export type Fetched = KnownTile & {isSaved: Promise<boolean>};

type FetchOptions = {
  /** A caller with none never gives up. */
  signal?: AbortSignal;
  isUrgent?: boolean;
  /** What is stored, if the tile is being asked for again. */
  stale?: KnownTile;
};

type PendingFetch = {
  signals: FetchOptions['signal'][];
  fetched: Promise<Fetched | undefined>;
};

/** The last source of heights: where it has no tile, the map shows sea. */
const decidesSea = (set: TileSet) => set.kind === 'dem' && !set.bounds;

const isProvenAbsent = (tile?: KnownTile) =>
  !!tile && !tile.bytes && !tile.isDoubted;

/** The tile, unless the caller stops waiting first. */
export const waitFor = (
  fetched: PendingFetch['fetched'],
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

/**
 * Fetches tiles into the store. An outage answers 404 just as the sea does, so
 * a first 404 is doubted. It is proven by a second one with a sign of life
 * between the two, which no single outage can give, or by a parent proven absent.
 */
export const createFetcher = (ports: Ports) => {
  const {store, services, availability} = ports;
  const pendingByKey = new Map<string, PendingFetch>();
  const unsaved = new QuickLRU<string, Fetched>({maxSize: TILES_IN_MEMORY});

  const lookUp = async (key: string): Promise<KnownTile | undefined> =>
    unsaved.get(key) ??
    (await store.read(key).catch(() => undefined)) ??
    unsaved.get(key);

  const hasNoParent = async ({set, tile}: TileNeed) => {
    if (tile.z <= set.minZoom) return false;
    const key = storeKey(set, ancestorAt(tile, tile.z - 1));
    return isProvenAbsent(unsaved.get(key)) || store.provesAbsent(key);
  };

  const remember = (key: string, tile: KnownTile, mayBeSaved: boolean) => {
    const save = () =>
      store.write(key, tile).then(
        () => {
          if (unsaved.get(key) === fetched) unsaved.delete(key);
          return true;
        },
        // The map goes on without its cache; a download reports the failure.
        () => false,
      );
    const isSaved = mayBeSaved ? save() : Promise.resolve(false);
    const fetched: Fetched = {...tile, isSaved};
    unsaved.set(key, fetched);
    return fetched;
  };

  /** Whether a 404 is doubted; undefined if it must not be used at all. */
  const isUnconfirmed404 = async (
    need: TileNeed,
    options: FetchOptions,
    service?: ServiceStatus,
  ) => {
    if (service === 'serving' || isProvenAbsent(options.stale)) return false;
    if (await hasNoParent(need).catch(() => false)) return false;
    if (!decidesSea(need.set)) {
      void availability.checkAfter404(need.set);
      return true;
    }
    service ??= await availability.recentStatus(need.set, options.isUrgent);
    return service === 'serving' ? true : undefined;
  };

  const fetchTile = async (
    need: TileNeed,
    options: FetchOptions,
    isWanted: () => boolean,
  ) => {
    const {set, tile} = need;
    const {stale, isUrgent = false} = options;
    const service = stale?.isDoubted
      ? await availability.check(set)
      : undefined;
    if (service === 'unreachable') return undefined;
    const answer = await services.ask(set, tile, {
      isUrgent,
      isWanted,
      etag: stale?.bytes && stale.etag,
      // An HTTP cache would only repeat its 404.
      ...(stale && !stale.bytes && {isUncached: true}),
    });
    if (answer.status === 'unreachable') return undefined;

    const {isStorable, expiresAt} = answer.freshness;
    const etag =
      answer.status === 'found' ? answer.freshness.etag : (stale?.etag ?? null);
    if (answer.status !== 'absent') availability.noteServed({...need, etag});
    // A tile that the service has lost is still worth drawing.
    const bytes = answer.status === 'found' ? answer.bytes : stale?.bytes;
    const isDoubted = bytes
      ? false
      : await isUnconfirmed404(need, options, service);
    if (isDoubted === undefined) return undefined;
    ports.onAnswer();

    const storedAt = Date.now();
    const life = {
      expiresAt: isDoubted ? storedAt + UNCONFIRMED_404_LIFE_MS : expiresAt,
    };
    return remember(
      storeKey(set, tile),
      {bytes, etag, isDoubted, storedAt, ...life},
      isStorable && set.keeping !== 'view',
    );
  };

  return {
    /** What has been fetched or stored, however old. */
    lookUp,
    unsaved: (key: string) => unsaved.get(key),
    forget: (key: string) => void unsaved.delete(key),
    /** Undefined if there was no answer. Callers share one request. */
    fetch: (need: TileNeed, options: FetchOptions) => {
      const key = storeKey(need.set, need.tile);
      let pending = pendingByKey.get(key);
      pending?.signals.push(options.signal);
      if (!pending) {
        const signals = [options.signal];
        const isWanted = () => signals.some(signal => !signal?.aborted);
        const fetched = fetchTile(need, options, isWanted);
        pending = {
          signals,
          fetched: fetched.finally(() => pendingByKey.delete(key)),
        };
        pendingByKey.set(key, pending);
      }
      return pending.fetched;
    },
  };
};
