import {overlaps} from '@/model/geo/bounds';
import {tileBounds, tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {TileSet} from '@/model/tiles/types';

/** Names a tile in the store, and is its file's path. */
export const storeKey = (set: TileSet, tile: TileId) =>
  `${set.id}/${tileKey(tile)}`;

export const tileOfKey = (key: string): TileId => {
  const [z, x, y] = key.split('/').slice(-3).map(Number);
  return {z, x, y};
};

export const tileUrl = (template: string, {z, x, y}: TileId, isTms = false) =>
  template
    .replace('{z}', String(z))
    .replace('{x}', String(x))
    .replace('{y}', String(isTms ? 2 ** z - 1 - y : y));

export const hostOf = (url: string) => url.split('/')[2];

export const mayHold = (set: TileSet, tile: TileId) =>
  tile.z >= set.minZoom &&
  tile.z <= set.maxZoom &&
  tile.y >= 0 &&
  tile.y < 2 ** tile.z &&
  (!set.bounds ||
    tile.z < (set.boundedFromZoom ?? 0) ||
    overlaps(set.bounds, tileBounds(tile)));
