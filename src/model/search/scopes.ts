import {mercatorX, mercatorY, wrapColumn} from '@/model/geo/mercator';
import type {LatLon} from '@/model/geo/types';

/**
 * A term is filed twice: under its cell of the map, and under the world. A
 * search reads a bounded number from the cells around the view and from the
 * world, so a common word finds what is near however large the index grows.
 */
export type Tier = {world: number; cellZoom: number};

/** Cells about 55 km wide. */
export const LANDMARK_TIER: Tier = {world: 0, cellZoom: 9};
/** Cells about 4 km wide. */
export const LOCAL_TIER: Tier = {world: 1, cellZoom: 13};

const AROUND = [-1, 0, 1].flatMap(dx => [-1, 0, 1].map(dy => ({dx, dy})));

/** Distinct for every cell of every zoom. */
const cellNumber = (z: number, x: number, y: number) =>
  4 ** z + Math.floor(y) * 2 ** z + wrapColumn(Math.floor(x), z);

export const cellOf = ({lat, lon}: LatLon, z: number) =>
  cellNumber(z, mercatorX(lon) * 2 ** z, mercatorY(lat) * 2 ** z);

const cellsAround = ({lat, lon}: LatLon, z: number) => {
  const [x, y] = [mercatorX(lon) * 2 ** z, mercatorY(lat) * 2 ** z];
  return AROUND.map(({dx, dy}) => ({
    cell: cellNumber(z, x + dx, y + dy),
    away: Math.hypot(dx + 0.5 - (x % 1), dy + 0.5 - (y % 1)),
  }))
    .sort((a, b) => a.away - b.away)
    .map(({cell}) => cell);
};

export const scopesOf = (place: LatLon, {world, cellZoom}: Tier) => [
  world,
  cellOf(place, cellZoom),
];

export const scopeListsAround = (near?: LatLon) =>
  [LANDMARK_TIER, LOCAL_TIER].flatMap(({world, cellZoom}) =>
    near ? [cellsAround(near, cellZoom), [world]] : [[world]],
  );
