import {EARTH_RADIUS_M, RADIANS} from '@/model/geo/sphere';
import type {Bounds, LatLon, TileId} from '@/model/geo/types';

export const TILE_CELLS = 256;
export const MAX_LATITUDE = 85.0511287;

/** A longitude as a share of the world's width, from the west. */
export const mercatorX = (lon: number) => (lon + 180) / 360;

/** A latitude as a share of the world's height, from the north. */
export const mercatorY = (lat: number) => {
  const within = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return 0.5 - Math.asinh(Math.tan(within * RADIANS)) / (2 * Math.PI);
};

export const lonOfMercator = (x: number) => x * 360 - 180;

export const latOfMercator = (y: number) =>
  Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS;

/** The ground width of one of a tile's 256 cells. */
export const cellSizeM = (lat: number, z: number) =>
  (2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS)) /
  (TILE_CELLS * 2 ** z);

export const wrapColumn = (x: number, z: number) =>
  ((x % 2 ** z) + 2 ** z) % 2 ** z;

export const tileAt = ({lat, lon}: LatLon, z: number): TileId => ({
  z,
  x: wrapColumn(Math.floor(mercatorX(lon) * 2 ** z), z),
  y: Math.floor(mercatorY(lat) * 2 ** z),
});

export const tileBounds = ({z, x, y}: TileId): Bounds => ({
  west: lonOfMercator(x / 2 ** z),
  east: lonOfMercator((x + 1) / 2 ** z),
  north: latOfMercator(y / 2 ** z),
  south: latOfMercator((y + 1) / 2 ** z),
});

export const tileKey = ({z, x, y}: TileId) => `${z}/${x}/${y}`;

/** The tile at the coarser zoom `z` that holds this one. */
export const ancestorAt = (tile: TileId, z: number): TileId => ({
  z,
  x: tile.x >> (tile.z - z),
  y: tile.y >> (tile.z - z),
});

export const tilesIn = (box: Bounds, z: number): TileId[] => {
  const count = 2 ** z;
  const left = Math.floor(mercatorX(box.west) * count);
  const right = Math.floor(mercatorX(box.east) * count);
  const bottom = Math.floor(mercatorY(box.south) * count);
  const tiles: TileId[] = [];
  for (let y = Math.floor(mercatorY(box.north) * count); y <= bottom; y++) {
    for (let x = left; x <= Math.min(right, left + count - 1); x++) {
      tiles.push({z, x: wrapColumn(x, z), y});
    }
  }
  return tiles;
};
