import type {CellWindow} from '@/model/elevation/types';
import {latOfMercator, lonOfMercator} from '@/model/geo/mercator';

/** A corner of tiles at every zoom from 10, in central Japan. */
export const [X, Y] = [28992 * 256, 12928 * 256];

export const placeAt = (x: number, y: number) => ({
  lat: latOfMercator((Y + y) / 2 ** 23),
  lon: lonOfMercator((X + x) / 2 ** 23),
});

/** Its north-west corner is given in cells of zoom 15 from that corner. */
export const windowAt = (
  z: number,
  x: number,
  y: number,
  side = 16,
): CellWindow => ({
  z,
  left: (X + x) * 2 ** (z - 15),
  top: (Y + y) * 2 ** (z - 15),
  width: side,
  height: side,
});

export const level = (metres: number) => ({ground: () => metres});
