// SEAM(trip)
import type {TrackPoint} from '@/model/records/types';

export type TrackStats = {
  distanceM: number;
  ascentM: number;
  descentM: number;
  movingMs: number;
};
export const trackStats = async (
  _points: readonly TrackPoint[],
): Promise<TrackStats> => ({
  distanceM: 0,
  ascentM: 0,
  descentM: 0,
  movingMs: 0,
});
