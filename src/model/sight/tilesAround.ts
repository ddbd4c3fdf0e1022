import {tileBounds, tilesIn} from '@/model/geo/mercator';
import {
  distanceM,
  METRES_PER_DEGREE,
  RADIANS,
  wrapDegrees,
} from '@/model/geo/sphere';
import type {Bounds, LatLon, TileId} from '@/model/geo/types';

const FURTHEST_LAT = 85;

const clamp = (value: number, least: number, most: number) =>
  Math.max(least, Math.min(most, value));

/** A box that holds the circle. */
export const boundsAround = (centre: LatLon, radiusM: number): Bounds => {
  const span = radiusM / METRES_PER_DEGREE;
  const poleward = Math.min(FURTHEST_LAT, Math.abs(centre.lat) + span);
  const width = span / Math.cos(poleward * RADIANS);
  return {
    west: centre.lon - width,
    east: centre.lon + width,
    south: Math.max(-FURTHEST_LAT, centre.lat - span),
    north: Math.min(FURTHEST_LAT, centre.lat + span),
  };
};

/** The tiles that a circle touches. */
export const tilesAround = (
  centre: LatLon,
  radiusM: number,
  z: number,
): TileId[] =>
  tilesIn(boundsAround(centre, radiusM), z).filter(tile => {
    const {west, south, east, north} = tileBounds(tile);
    const lon = west + wrapDegrees(centre.lon - west);
    const nearest = {
      lat: clamp(centre.lat, south, north),
      lon: clamp(lon, west, east),
    };
    return distanceM(centre, nearest) <= radiusM;
  });
