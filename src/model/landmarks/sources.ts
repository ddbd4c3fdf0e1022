import {VectorTile, type VectorTileFeature} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';

import {createPacer} from '@/model/async/pacer';
import {centreOf, contains} from '@/model/geo/bounds';
import {tileBounds} from '@/model/geo/mercator';
import {SAMPLE_WATERS} from '@/model/sample/island';
import type {TileNeed, TileSet, TileSource} from '@/model/tiles/types';

/** Trails, names and buildings, worldwide. */
export const OPEN_FREE_MAP: TileSet = {
  id: 'openfreemap',
  tileUrlTemplate: 'https://tiles.openfreemap.org/planet/{z}/{x}/{y}.pbf',
  tileJsonUrl: 'https://tiles.openfreemap.org/planet',
  kind: 'vector',
  minZoom: 0,
  maxZoom: 14,
  keeping: 'cache',
  attribution: '© OpenMapTiles, data from OpenStreetMap',
};

/** Tokyo's 23 wards, with measured heights. Only its last zoom is complete. */
export const PLATEAU_TOKYO: TileSet = {
  id: 'plateau-tokyo',
  tileUrlTemplate:
    'https://indigo-lab.github.io/plateau-tokyo23ku-building-mvt-2020/{z}/{x}/{y}.pbf',
  kind: 'vector',
  minZoom: 10,
  maxZoom: 16,
  bounds: {west: 139.56, south: 35.52, east: 139.92, north: 35.82},
  keeping: 'download',
  attribution: 'Project PLATEAU (MLIT), CC BY 4.0',
};

/** Reads each feature of one layer; `read` gives nothing for those to skip. */
export const readFeatures = async <T>(
  tiles: TileSource,
  {set, tile}: TileNeed,
  layerName: string,
  read: (feature: VectorTileFeature) => T | undefined,
  signal?: AbortSignal,
): Promise<T[] | 'absent' | 'unreachable'> => {
  if (contains(SAMPLE_WATERS, centreOf(tileBounds(tile)))) return 'absent';
  const result = await tiles.get(set, tile, {signal});
  if (result.status !== 'found') return result.status;
  const pace = createPacer({signal});
  const found: T[] = [];
  try {
    const layer = new VectorTile(new PbfReader(result.bytes)).layers[layerName];
    for (let at = 0; at < (layer?.length ?? 0); at++) {
      if (at % 32 === 0) await pace();
      const value = read(layer.feature(at));
      if (value !== undefined) found.push(value);
    }
  } catch (error) {
    if (signal?.aborted) throw error;
    await tiles.discard(set, tile);
    return 'unreachable';
  }
  return found;
};
