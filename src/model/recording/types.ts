import type {LatLon} from '@/model/geo/types';

/** One reading of the receiver, with its height above sea level. */
export type Fix = LatLon & {
  time: number;
  accuracyM: number;
  ele?: number;
  speedMs?: number;
};

/** A fix, or a point of a track or of a route. */
export type LinePoint = LatLon & Partial<Fix> & {segment?: number};

const WORST_ACCURACY_M = 30;

export const isAccurate = (fix: Fix) => fix.accuracyM <= WORST_ACCURACY_M;

/** What receivers and programs write for a position that they lack. */
export const isNullIsland = ({lat, lon}: LatLon) => lat === 0 && lon === 0;
