import {wrapDegrees} from '@/model/geo/sphere';

/** Clockwise from true north, and up from the level. */
export type Direction = {bearing: number; angleDeg: number};

/** A window on the panorama, in screen points, with its middle's direction. */
export type View = Direction & {
  width: number;
  height: number;
  pointsPerDeg: number;
};

export const toCompass = (bearing: number) => wrapDegrees(bearing - 180) + 180;

export const project = (view: View, {bearing, angleDeg}: Direction) => ({
  x: view.width / 2 + wrapDegrees(bearing - view.bearing) * view.pointsPerDeg,
  y: view.height / 2 - (angleDeg - view.angleDeg) * view.pointsPerDeg,
});
