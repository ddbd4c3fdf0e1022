import {wrapDegrees} from '@/model/geo/sphere';
import type {Bounds, LatLon} from '@/model/geo/types';

/** The box around a non-empty path, taken the short way over the antimeridian. */
export const boundsOf = (path: readonly LatLon[]): Bounds => {
  let lon = path[0].lon;
  const box = {west: lon, east: lon, south: path[0].lat, north: path[0].lat};
  for (const place of path) {
    lon = place.lon - 360 * Math.round((place.lon - lon) / 360);
    if (lon < box.west) box.west = lon;
    if (lon > box.east) box.east = lon;
    if (place.lat < box.south) box.south = place.lat;
    if (place.lat > box.north) box.north = place.lat;
  }
  return box.west < -180
    ? {...box, west: box.west + 360, east: box.east + 360}
    : box;
};

export const centreOf = (box: Bounds): LatLon => ({
  lat: (box.south + box.north) / 2,
  lon: wrapDegrees((box.west + box.east) / 2),
});

export const overlaps = (a: Bounds, b: Bounds) =>
  a.south <= b.north &&
  b.south <= a.north &&
  [0, -360, 360].some(
    turn => a.west <= b.east + turn && b.west + turn <= a.east,
  );

export const contains = (box: Bounds, {lat, lon}: LatLon) =>
  overlaps(box, {west: lon, east: lon, south: lat, north: lat});
