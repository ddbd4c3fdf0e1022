import {overlaps} from '@/model/geo/bounds';
import type {Bounds} from '@/model/geo/types';

/** One cell of the MGRS, such as 54S. */
export type GridZone = Bounds & {number: number; band: string};

const BANDS = 'CDEFGHJKLMNPQRSTUVWX';

/** West and east edges off Norway and Svalbard; three zones there are unused. */
const EXCEPTIONS: Record<string, number[]> = {
  '31V': [0, 3],
  '32V': [3, 12],
  '31X': [0, 9],
  '32X': [9, 9],
  '33X': [9, 21],
  '34X': [21, 21],
  '35X': [21, 33],
  '36X': [33, 33],
  '37X': [33, 42],
};

const ZONES: GridZone[] = [...BANDS]
  .flatMap((band, row) =>
    Array.from({length: 60}, (_, column) => {
      const number = column + 1;
      const [west, east] = EXCEPTIONS[number + band] ?? [
        6 * column - 180,
        6 * column - 174,
      ];
      const south = 8 * row - 80;
      return {
        number,
        band,
        west,
        east,
        south,
        north: south + (band === 'X' ? 12 : 8),
      };
    }),
  )
  .filter(({west, east}) => west < east);

/** Each zone under a box, with the part of the box that lies in it. */
export const zonesIn = (box: Bounds) =>
  ZONES.filter(zone => overlaps(zone, box)).map(zone => {
    const turn = zone.east < box.west ? 360 : 0;
    const part = {
      west: Math.max(zone.west, box.west - turn),
      east: Math.min(zone.east, box.east - turn),
      south: Math.max(zone.south, box.south),
      north: Math.min(zone.north, box.north),
    };
    return {zone, part};
  });
