import {GEOID_GRID} from '@/model/geo/geoidGrid';
import rows from '@/model/geo/geoidRows.json';
import type {LatLon} from '@/model/geo/types';

const {cellsPerDegree, floorM, stepM, radix} = GEOID_GRID;

const cell = (row: number, column: number) => {
  const at = 2 * (column % (360 * cellsPerDegree));
  return parseInt(rows[row].slice(at, at + 2), radix);
};

/** How far sea level lies above the WGS 84 ellipsoid. */
export const geoidHeightM = ({lat, lon}: LatLon) => {
  const y = (90 - lat) * cellsPerDegree;
  const x = (lon + 180) * cellsPerDegree;
  const top = Math.min(Math.floor(y), rows.length - 2);
  const left = Math.floor(x);
  const across = (row: number) =>
    cell(row, left) + (cell(row, left + 1) - cell(row, left)) * (x - left);
  const steps = across(top) + (across(top + 1) - across(top)) * (y - top);
  return floorM + steps * stepM;
};
