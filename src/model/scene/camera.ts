import {
  latOfMercator,
  lonOfMercator,
  MAX_LATITUDE,
  mercatorX,
  mercatorY,
} from '@/model/geo/mercator';
import {RADIANS, wrapDegrees} from '@/model/geo/sphere';
import type {Bounds} from '@/model/geo/types';
import type {Camera, Viewport} from '@/model/scene/types';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 20;
export const MAX_PITCH = 65;

/** Both engines' lens puts the eye this many view heights from the centre. */
export const EYE_DISTANCE = 1.5;

const FRAME_PADDING = 40;
const CLOSEST_FRAME_ZOOM = 16;

export type Size = {width: number; height: number};

/** East and south, as shares of the world's width. */
export type WorldPoint = [number, number];

/** The world's width in screen points. */
export const worldSize = (zoom: number) => 512 * 2 ** zoom;

/** Ground that lies so many screen points right of and ahead of the centre. */
export const groundAt = (
  camera: Camera,
  right: number,
  ahead: number,
): WorldPoint => {
  const sin = Math.sin(camera.bearing * RADIANS);
  const cos = Math.cos(camera.bearing * RADIANS);
  const size = worldSize(camera.zoom);
  return [
    mercatorX(camera.lon) + (right * cos + ahead * sin) / size,
    mercatorY(camera.lat) + (right * sin - ahead * cos) / size,
  ];
};

/** The view's corners on level ground, clockwise from the top left. */
export const footprintOf = (view: Camera & Size): WorldPoint[] => {
  const eye = EYE_DISTANCE * view.height;
  const tilt = view.pitch * RADIANS;
  return [
    [-1, 1],
    [1, 1],
    [1, -1],
    [-1, -1],
  ].map(([side, end]) => {
    const up = (end * view.height) / 2;
    const spread = eye / (eye - up * Math.tan(tilt));
    const right = (spread * side * view.width) / 2;
    return groundAt(view, right, (spread * up) / Math.cos(tilt));
  });
};

export const viewportOf = (camera: Camera, {width, height}: Size): Viewport => {
  const corners = footprintOf({...camera, width, height});
  const lons = corners.map(([x]) => lonOfMercator(x));
  const lats = corners.map(([, y]) => latOfMercator(y));
  const west = Math.min(...lons);
  const turn = west < -180 ? 360 : 0;
  const bounds = {
    west: west + turn,
    east: Math.max(...lons) + turn,
    south: Math.min(...lats),
    north: Math.max(...lats),
  };
  return {...camera, width, height, bounds};
};

export const cameraFraming = (
  box: Bounds,
  size: Size,
  padding = FRAME_PADDING,
): Camera => {
  const top = mercatorY(box.north);
  const bottom = mercatorY(box.south);
  const room = (side: number) => Math.max(side / 2, side - 2 * padding);
  const fit = Math.min(
    room(size.width) / ((box.east - box.west) / 360),
    room(size.height) / (bottom - top),
  );
  const zoom = Math.log2(fit / worldSize(0));
  return {
    lat: latOfMercator((top + bottom) / 2),
    lon: wrapDegrees((box.west + box.east) / 2),
    zoom: Math.max(MIN_ZOOM, Math.min(CLOSEST_FRAME_ZOOM, zoom)),
    bearing: 0,
    pitch: 0,
  };
};

/** Drops what is not finite, which would crash the phone's camera. */
export const safeMove = (move: Partial<Camera>): Partial<Camera> => {
  const {lat = NaN, lon = NaN, zoom, bearing, pitch} = move;
  return {
    ...(Number.isFinite(lat + lon) && {
      lat: Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)),
      lon: wrapDegrees(lon),
    }),
    ...(Number.isFinite(zoom) && {zoom}),
    ...(Number.isFinite(bearing) && {bearing}),
    ...(Number.isFinite(pitch) && {pitch}),
  };
};

/** Where the map opens when it knows of no better place. */
export const FUJI: Camera = {
  lat: 35.3606,
  lon: 138.7274,
  zoom: 10.5,
  bearing: 0,
  pitch: 0,
};

/** A pinch or twist moves the centre a little too, but is no wish to leave. */
export const isPan = (from: Camera, to: Camera) =>
  Math.abs(from.zoom - to.zoom) < 1e-3 &&
  Math.abs(from.bearing - to.bearing) < 1e-3 &&
  (from.lat !== to.lat || from.lon !== to.lon);
