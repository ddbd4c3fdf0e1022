import {RADIANS, wrapDegrees} from '@/model/geo/sphere';
import {toCompass, type Direction} from '@/model/panorama/view';

/** The W3C's Z-X'-Y'' angles in radians; `alpha` is 0 with the top to magnetic north. */
export type Attitude = {alpha: number; beta: number; gamma: number};

/** Further than this from the level, the camera's bearing means little. */
const UPRIGHT_DEG = 60;

/** Where the back of the phone points, by the magnetic compass. */
export const cameraDirection = ({alpha, beta, gamma}: Attitude): Direction => {
  const {sin, cos} = Math;
  const east = -cos(alpha) * sin(gamma) - sin(alpha) * sin(beta) * cos(gamma);
  const north = -sin(alpha) * sin(gamma) + cos(alpha) * sin(beta) * cos(gamma);
  return {
    bearing: toCompass(Math.atan2(east, north) / RADIANS),
    angleDeg: Math.asin(-cos(beta) * cos(gamma)) / RADIANS,
  };
};

export const isUpright = ({angleDeg}: Direction) =>
  Math.abs(angleDeg) < UPRIGHT_DEG;

/** Damps a trembling hand, and keeps up with a turn. */
export const steady = (shown: Direction, read: Direction): Direction => {
  const turn = wrapDegrees(read.bearing - shown.bearing);
  const tilt = read.angleDeg - shown.angleDeg;
  const share = Math.min(1, 0.15 + Math.hypot(turn, tilt) / 12);
  return {
    bearing: toCompass(shown.bearing + turn * share),
    angleDeg: shown.angleDeg + tilt * share,
  };
};
