import {EARTH_RADIUS_M, RADIANS} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';

/** Metres from the earth's centre, so that no meridian or pole is special. */
export type Vector = {x: number; y: number; z: number};

export const vectorOf = ({lat, lon}: LatLon): Vector => {
  const ring = EARTH_RADIUS_M * Math.cos(lat * RADIANS);
  return {
    x: ring * Math.cos(lon * RADIANS),
    y: ring * Math.sin(lon * RADIANS),
    z: EARTH_RADIUS_M * Math.sin(lat * RADIANS),
  };
};

export const placeOf = ({x, y, z}: Vector): LatLon => ({
  lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS,
  lon: Math.atan2(y, x) / RADIANS,
});

export const gapM = (a: Vector, b: Vector) => {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return Math.sqrt(x * x + y * y + z * z);
};

export const between = (a: Vector, b: Vector, share: number): Vector => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
  z: a.z + (b.z - a.z) * share,
});

/** How far from `a` to `b`, from 0 to 1, the place nearest to `at` lies. */
export const shareNearest = (a: Vector, b: Vector, at: Vector) => {
  const x = b.x - a.x;
  const y = b.y - a.y;
  const z = b.z - a.z;
  const share =
    ((at.x - a.x) * x + (at.y - a.y) * y + (at.z - a.z) * z) /
    (x * x + y * y + z * z || 1);
  return share < 0 ? 0 : share > 1 ? 1 : share;
};
