import type {LatLon} from '@/model/geo/types';

/** One reading of the receiver, with its height above sea level. */
export type Fix = LatLon & {
  time: number;
  accuracyM: number;
  ele?: number;
  speedMs?: number;
};
