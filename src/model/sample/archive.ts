import {strFromU8, unzipSync} from 'fflate';

import {centreOf, contains, overlaps} from '@/model/geo/bounds';
import {tileBounds, tileKey} from '@/model/geo/mercator';
import type {LatLon, TileId} from '@/model/geo/types';
import {OPEN_FREE_MAP} from '@/model/landmarks/sources';
import {
  SAMPLE_ISLAND,
  SAMPLE_TILES,
  SAMPLE_WATERS,
} from '@/model/sample/island';
import type {TileSet, TileSource} from '@/model/tiles/types';

export const WALK_FILE = 'walk.json';

/** Coarser tiles of the trail map reach real land. */
export const FIRST_TRAIL_ZOOM = 8;

export const trailFileOf = (tile: TileId) => `trails/${tileKey(tile)}`;

/** The name that a tile would have in the zip; none for tiles of the real world. */
const fileOf = (set: TileSet, tile: TileId) => {
  if (set === SAMPLE_TILES) return tileKey(tile);
  const isOfSample =
    set.id === OPEN_FREE_MAP.id &&
    tile.z >= FIRST_TRAIL_ZOOM &&
    contains(SAMPLE_WATERS, centreOf(tileBounds(tile)));
  return isOfSample ? trailFileOf(tile) : undefined;
};

export type SampleStep = LatLon & {eleM: number; atS: number};

/** Reads the bundled zip, which holds heights, the trail map and the walk, on first use. */
export const openSampleArchive = (readZip: () => Promise<Uint8Array>) => {
  let loading: Promise<Record<string, Uint8Array>> | undefined;
  const files = () =>
    (loading ??= readZip()
      .then(zip => unzipSync(zip))
      .catch(error => {
        loading = undefined;
        throw error;
      }));

  return {
    walk: async (): Promise<SampleStep[]> =>
      JSON.parse(strFromU8((await files())[WALK_FILE])),

    /** Adds the island's tiles to a source. */
    serveWith: (others: TileSource): TileSource => ({
      get: async (set, tile, request) => {
        const file = fileOf(set, tile);
        if (!file) return others.get(set, tile, request);
        if (!overlaps(SAMPLE_ISLAND.bounds, tileBounds(tile))) {
          return {status: 'absent'};
        }
        const archive = await files().catch(() => undefined);
        if (!archive) return {status: 'unreachable'};
        const bytes = archive[file];
        return bytes ? {status: 'found', bytes} : {status: 'absent'};
      },
      discard: async (set, tile) => {
        if (!fileOf(set, tile)) await others.discard(set, tile);
      },
    }),
  };
};
