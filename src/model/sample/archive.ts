import {strFromU8, unzipSync} from 'fflate';

import {overlaps} from '@/model/geo/bounds';
import {tileBounds, tileKey} from '@/model/geo/mercator';
import type {LatLon} from '@/model/geo/types';
import {SAMPLE_ISLAND, SAMPLE_TILES} from '@/model/sample/island';
import type {TileSource} from '@/model/tiles/types';

export const WALK_FILE = 'walk.json';

export type SampleStep = LatLon & {eleM: number; atS: number};

/** Reads the bundled zip, which holds tiles by `z/x/y` and the walk, on first use. */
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
        if (set !== SAMPLE_TILES) return others.get(set, tile, request);
        if (!overlaps(SAMPLE_ISLAND.bounds, tileBounds(tile))) {
          return {status: 'absent'};
        }
        const archive = await files().catch(() => undefined);
        if (!archive) return {status: 'unreachable'};
        const bytes = archive[tileKey(tile)];
        return bytes ? {status: 'found', bytes} : {status: 'absent'};
      },
      discard: async (set, tile) => {
        if (set !== SAMPLE_TILES) await others.discard(set, tile);
      },
    }),
  };
};
