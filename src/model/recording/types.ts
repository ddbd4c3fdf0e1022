import type {LatLon} from '@/model/geo/types';

/** One reading of the receiver, with its height above sea level. */
export type Fix = LatLon & {
  time: number;
  accuracyM: number;
  ele?: number;
  speedMs?: number;
};

const WORST_ACCURACY_M = 30;

export const isAccurate = (fix: Fix) => fix.accuracyM <= WORST_ACCURACY_M;
