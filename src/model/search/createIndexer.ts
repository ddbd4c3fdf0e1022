import {createNanoEvents} from 'nanoevents';
import PQueue from 'p-queue';

import {forEachPaced} from '@/model/async/forEachPaced';
import {tileKey} from '@/model/geo/mercator';
import type {LatLon, TileId} from '@/model/geo/types';
import {OPEN_FREE_MAP} from '@/model/landmarks/sources';
import {indexTile} from '@/model/search/indexTile';
import type {IndexedTile, NameIndex} from '@/model/search/NameIndex';
import {readTilePlaces} from '@/model/search/tilePlaces';
import {tilesAround} from '@/model/sight/tilesAround';
import type {TileSource} from '@/model/tiles/types';

export const VIEW_REACH_M = 100_000;
/** In the order of reading. Coarser tiles keep only the greater peaks and places. */
const RINGS = [
  {z: 14, radiusM: 1_000},
  {z: 11, radiusM: 15_000},
  {z: 9, radiusM: 40_000},
  {z: 7, radiusM: VIEW_REACH_M},
  {z: 12, radiusM: 8_000},
  {z: 14, radiusM: 4_000},
  // What the map has lately shown, at no cost in data.
  {z: 14, radiusM: 10_000, storedOnly: true},
];
const ZOOMS = new Set(RINGS.map(({z}) => z));
/** Tiles are tiny near the poles, and a ring would hold thousands. */
const MOST_TILES_A_RING = 200;
/** How long names from outside the downloads are kept. */
const VIEWED_LIFE_MS = 30 * 24 * 3600_000;
const PRIORITY = {rebuild: 2, view: 1, download: 0};

type HeldTile = {tile: TileId; storedAt: number};

type Ports = {
  index: NameIndex;
  tiles: TileSource;
  /** The trail tiles of one zoom that downloads hold. */
  heldTiles: (z: number) => Promise<HeldTile[]>;
};

/** Keeps the name index in step with the downloads, and adds what is around the view. */
export const createIndexer = ({index, tiles, heldTiles}: Ports) => {
  const events = createNanoEvents<{changed(): void}>();
  const changes = new PQueue({concurrency: 1});
  const passes = new PQueue({concurrency: 1});
  let known: Map<string, IndexedTile> | undefined;

  const inTurn = <Result>(
    priority: number,
    change: (indexed: Map<string, IndexedTile>) => Promise<Result>,
  ) =>
    changes.add(async () => change((known ??= await index.tiles())), {
      priority,
      throwOnTimeout: true,
    });

  const add = (version: Parameters<typeof indexTile>[1], bytes: Uint8Array) => {
    const {tile, isDownloaded} = version;
    const priority = isDownloaded ? PRIORITY.download : PRIORITY.view;
    return inTurn(priority, async indexed => {
      if (!isDownloaded && indexed.has(tileKey(tile))) return;
      // The store checks its bytes, so a tile that will not decode never will.
      const places = await readTilePlaces(bytes, tile).catch(() => []);
      indexed.set(tileKey(tile), await indexTile(index, version, places));
      events.emit('changed');
    });
  };

  const forget = (priority: number, isGone: (tile: IndexedTile) => boolean) =>
    inTurn(priority, async indexed => {
      const keys = [...indexed.values()].filter(isGone).map(({key}) => key);
      if (keys.length === 0) return;
      await index.prune(keys);
      for (const key of keys) indexed.delete(key);
      events.emit('changed');
    });

  const followDownloads = async () => {
    const held = new Map<string, HeldTile>();
    for (const z of ZOOMS) {
      await forEachPaced(await heldTiles(z), each =>
        held.set(tileKey(each.tile), each),
      );
    }
    const indexed = await inTurn(PRIORITY.download, async all => all);
    const due: HeldTile[] = [];
    await forEachPaced([...held], ([key, each]) => {
      if (indexed.get(key)?.storedAt !== each.storedAt) due.push(each);
    });
    const hasUpdates = due.some(({tile}) => indexed.has(tileKey(tile)));
    for (const each of due) {
      const stored = await tiles.get(OPEN_FREE_MAP, each.tile, {
        storedOnly: true,
      });
      if (stored.status !== 'found') continue;
      await add({...each, isDownloaded: true}, stored.bytes);
    }
    if (hasUpdates) await inTurn(PRIORITY.download, () => index.prune([]));
    await forget(PRIORITY.download, ({key, isDownloaded, storedAt}) =>
      isDownloaded ? !held.has(key) : Date.now() - storedAt > VIEWED_LIFE_MS,
    );
  };

  /** Resolves once the index holds every download, and nothing of a deleted one. */
  const catchUp = () =>
    passes.size > 0 ? passes.onIdle() : passes.add(followDownloads);

  return {
    catchUp,

    /** Adds the names around a place, and tells whether every tile could be had. */
    lookAround: async (centre: LatLon, signal?: AbortSignal) => {
      const indexed = await inTurn(PRIORITY.view, async all => all);
      let isWhole = true;
      for (const {z, radiusM, storedOnly: isFree} of RINGS) {
        // A network that has failed once is not waited for again.
        const storedOnly: boolean = isFree || !isWhole;
        const ring = tilesAround(centre, radiusM, z)
          .slice(0, MOST_TILES_A_RING)
          .filter(tile => !indexed.has(tileKey(tile)));
        await Promise.all(
          ring.map(async tile => {
            const got = await tiles.get(OPEN_FREE_MAP, tile, {
              signal,
              storedOnly,
            });
            if (got.status === 'unreachable' && !storedOnly) isWhole = false;
            if (got.status !== 'found') return;
            const version = {tile, storedAt: Date.now(), isDownloaded: false};
            await add(version, got.bytes);
          }),
        );
      }
      return isWhole;
    },

    /** For an index that was just replaced by an empty one, maybe in mid-tile. */
    rebuild: async () => {
      await forget(PRIORITY.rebuild, () => true);
      await catchUp();
    },

    /** Called as names come and go; returns the way to stop. */
    onChange: (listener: () => void) => events.on('changed', listener),
  };
};
