import {latOfMercator, lonOfMercator, mercatorY} from '@/model/geo/mercator';
import {RADIANS, wrapDegrees} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {groundAt, worldSize} from '@/model/scene/camera';
import type {Camera} from '@/model/scene/types';

/** Screen points from the centre of a map that is not tilted. */
export type ViewOffset = {right: number; up: number};

export const offsetInView = (
  camera: Camera,
  {lat, lon}: LatLon,
): ViewOffset => {
  const size = worldSize(camera.zoom);
  const east = (wrapDegrees(lon - camera.lon) / 360) * size;
  const north = (mercatorY(camera.lat) - mercatorY(lat)) * size;
  const sin = Math.sin(camera.bearing * RADIANS);
  const cos = Math.cos(camera.bearing * RADIANS);
  return {right: east * cos - north * sin, up: east * sin + north * cos};
};

export const placeInView = (
  camera: Camera,
  {right, up}: ViewOffset,
): LatLon => {
  const [x, y] = groundAt(camera, right, up);
  return {lat: latOfMercator(y), lon: wrapDegrees(lonOfMercator(x))};
};

/** In screen points. */
export const apartInView = (camera: Camera, a: LatLon, b: LatLon) => {
  const {right, up} = offsetInView({...camera, lat: a.lat, lon: a.lon}, b);
  return Math.hypot(right, up);
};
