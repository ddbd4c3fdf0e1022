import type {CellWindow} from '@/model/elevation/types';
import {
  latOfMercator,
  lonOfMercator,
  mercatorX,
  mercatorY,
  TILE_CELLS,
  wrapColumn,
} from '@/model/geo/mercator';
import type {Bounds, LatLon, TileId} from '@/model/geo/types';

export const growWindow = (window: CellWindow, cells: number): CellWindow => ({
  z: window.z,
  left: window.left - cells,
  top: window.top - cells,
  width: window.width + 2 * cells,
  height: window.height + 2 * cells,
});

export const windowOfTile = ({z, x, y}: TileId): CellWindow => ({
  z,
  left: x * TILE_CELLS,
  top: y * TILE_CELLS,
  width: TILE_CELLS,
  height: TILE_CELLS,
});

/** The least window of zoom `z` that covers this one. */
export const windowAtZoom = (window: CellWindow, z: number): CellWindow => {
  const scale = 2 ** (z - window.z);
  const left = Math.floor(window.left * scale);
  const top = Math.floor(window.top * scale);
  return {
    z,
    left,
    top,
    width: Math.ceil((window.left + window.width) * scale) - left,
    height: Math.ceil((window.top + window.height) * scale) - top,
  };
};

export const boundsOfWindow = (window: CellWindow): Bounds => {
  const world = TILE_CELLS * 2 ** window.z;
  return {
    west: lonOfMercator(window.left / world),
    east: lonOfMercator((window.left + window.width) / world),
    north: latOfMercator(window.top / world),
    south: latOfMercator((window.top + window.height) / world),
  };
};

/** A window's share of one tile. Only `tile` wraps at the antimeridian. */
export type WindowPart = {tile: TileId; area: CellWindow};

/** Leaves out what lies beyond the poles. */
export const partsOf = (window: CellWindow): WindowPart[] => {
  const {z} = window;
  const right = window.left + window.width;
  const bottom = Math.min(window.top + window.height, TILE_CELLS * 2 ** z);
  const parts: WindowPart[] = [];
  for (let top = Math.max(0, window.top); top < bottom;) {
    const y = Math.floor(top / TILE_CELLS);
    const height = Math.min(bottom, (y + 1) * TILE_CELLS) - top;
    for (let left = window.left; left < right;) {
      const x = Math.floor(left / TILE_CELLS);
      const width = Math.min(right, (x + 1) * TILE_CELLS) - left;
      parts.push({
        tile: {z, x: wrapColumn(x, z), y},
        area: {z, left, top, width, height},
      });
      left += width;
    }
    top += height;
  }
  return parts;
};

/** Where `area` begins in an array that holds `window` row by row. */
export const offsetOf = (area: CellWindow, window: CellWindow) =>
  (area.top - window.top) * window.width + area.left - window.left;

/** Copies `area`, which lies inside both windows, a row at a time. */
export const copyArea = <Cells extends Int32Array | Uint8Array>(
  area: CellWindow,
  from: Cells,
  fromWindow: CellWindow,
  to: Cells,
  toWindow: CellWindow,
) => {
  let source = offsetOf(area, fromWindow);
  let target = offsetOf(area, toWindow);
  for (let row = 0; row < area.height; row++) {
    to.set(from.subarray(source, source + area.width), target);
    source += fromWindow.width;
    target += toWindow.width;
  }
};

/** Cells of zoom `z` centred on a place. */
export const windowAround = (
  {lat, lon}: LatLon,
  z: number,
  width: number,
  height: number,
): CellWindow => ({
  z,
  left: Math.round(mercatorX(lon) * TILE_CELLS * 2 ** z - width / 2),
  top: Math.round(mercatorY(lat) * TILE_CELLS * 2 ** z - height / 2),
  width: Math.ceil(width),
  height: Math.ceil(height),
});
