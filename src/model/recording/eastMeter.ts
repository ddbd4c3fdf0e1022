import {METRES_PER_DEGREE, RADIANS, wrapDegrees} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';

/** About 100 m, over which a degree of longitude keeps its length. */
const SAME_LATITUDE_DEG = 0.001;

/**
 * Metres eastward between nearby places. It spares a long track a cosine for
 * each point, which Hermes is slow at.
 */
export const createEastMeter = () => {
  let scaledAt = Infinity;
  let metresPerDegree = 0;
  return (from: LatLon, to: LatLon) => {
    const drift = to.lat - scaledAt;
    if (drift > SAME_LATITUDE_DEG || drift < -SAME_LATITUDE_DEG) {
      scaledAt = to.lat;
      metresPerDegree = METRES_PER_DEGREE * Math.cos(scaledAt * RADIANS);
    }
    const span = to.lon - from.lon;
    return (
      (span > 180 || span < -180 ? wrapDegrees(span) : span) * metresPerDegree
    );
  };
};
