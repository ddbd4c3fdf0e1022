import haversine from 'haversine';

import type {LatLon} from '@/model/geo/types';

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

const HAVERSINE_OPTIONS = {unit: 'meter', format: '[lat,lon]'} as const;

export const distanceM = (from: LatLon, to: LatLon): number =>
  haversine([from.lat, from.lon], [to.lat, to.lon], HAVERSINE_OPTIONS);

/** Brings a longitude, or a difference of bearings, into [-180, 180). */
export const wrapDegrees = (degrees: number) =>
  degrees - 360 * Math.floor((degrees + 180) / 360);

/** The great circle's first bearing, clockwise from true north, in [0, 360). */
export const bearingDeg = (from: LatLon, to: LatLon): number => {
  const fromLat = from.lat * RADIANS;
  const toLat = to.lat * RADIANS;
  const span = (to.lon - from.lon) * RADIANS;
  const east = Math.sin(span) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(span);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
};

/** The place `metres` away along the great circle that leaves at `bearing`. */
export const travel = (
  from: LatLon,
  bearing: number,
  metres: number,
): LatLon => {
  const arc = metres / EARTH_RADIUS_M;
  const fromLat = from.lat * RADIANS;
  const sinLat =
    Math.sin(fromLat) * Math.cos(arc) +
    Math.cos(fromLat) * Math.sin(arc) * Math.cos(bearing * RADIANS);
  const span = Math.atan2(
    Math.sin(bearing * RADIANS) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * sinLat,
  );
  return {
    lat: Math.asin(sinLat) / RADIANS,
    lon: wrapDegrees(from.lon + span / RADIANS),
  };
};

export const isOnEarth = ({lat, lon}: LatLon) =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
