import alea from 'alea';

import {METRES_PER_DEGREE, RADIANS, wrapDegrees} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import type {Fix} from '@/model/recording/types';

/** Metres east and north of the origin, and a height. */
export type Spot = [east: number, north: number, ele?: number];

export const ORIGIN = {lat: 35.6, lon: 139.2};
export const START_TIME = Date.UTC(2026, 4, 3);

export const at = ([east, north, ele]: Spot, origin: LatLon = ORIGIN) => ({
  lat: origin.lat + north / METRES_PER_DEGREE,
  lon: wrapDegrees(
    origin.lon + east / METRES_PER_DEGREE / Math.cos(origin.lat * RADIANS),
  ),
  ...(ele === undefined ? {} : {ele}),
});

export const fixAt = (spot: Spot, second: number, accuracyM = 5): Fix => ({
  ...at(spot),
  time: START_TIME + second * 1000,
  accuracyM,
});

/** A spot for each metre of the way through these corners. */
export const spotsAlong = (corners: Spot[]): Spot[] =>
  corners.flatMap((from, index) => {
    const to = corners[index + 1] as Spot | undefined;
    if (!to) return [from];
    const length = Math.round(Math.hypot(to[0] - from[0], to[1] - from[1]));
    return Array.from(
      {length},
      (_, metre) =>
        from.map(
          (start, axis) => start! + ((to[axis]! - start!) * metre) / length,
        ) as Spot,
    );
  });

/** Exact fixes of a walk at a metre a second. */
export const fixesAlong = (corners: Spot[], firstSecond = 0) =>
  spotsAlong(corners).map((spot, index) => fixAt(spot, firstSecond + index));

/**
 * Adds a receiver's error, which drifts over about a minute: `sizeM` on each
 * axis of the ground, and 1.6 times that in height.
 */
export const withDrift = (fixes: Fix[], sizeM: number, seed: number) => {
  const random = alea(seed);
  const normal = () =>
    Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  let error = [0, 0, 0].map(() => sizeM * normal());
  return fixes.map((fix): Fix => {
    error = error.map(axis => 0.98 * axis + 0.2 * sizeM * normal());
    const [east, north, up] = error;
    return {
      ...fix,
      ...at([east, north], fix),
      ...(fix.ele !== undefined && {ele: fix.ele + 1.6 * up}),
      accuracyM: 2 * sizeM,
    };
  });
};
