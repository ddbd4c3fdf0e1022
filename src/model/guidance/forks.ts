import {bearingDeg, wrapDegrees} from '@/model/geo/sphere';
import type {Course} from '@/model/guidance/course';
import type {Turn} from '@/model/guidance/cues';

const LOOK_M = 15;
const TURN_DEG = 45;
/** Another way tempts unless it turns this much more sharply than the plan. */
const TEMPTING_DEG = 30;

/**
 * What to say where other ways leave the plan at these bearings. Nothing, if
 * the plan is plainly the way ahead.
 */
export const turnAtFork = (
  course: Course,
  alongM: number,
  branches: readonly number[],
): Turn | undefined => {
  if (alongM < LOOK_M || alongM > course.lengthM - LOOK_M) return undefined;
  const here = course.placeAt(alongM);
  const heading = bearingDeg(course.placeAt(alongM - LOOK_M), here);
  const onward = bearingDeg(here, course.placeAt(alongM + LOOK_M));
  const turn = wrapDegrees(onward - heading);
  const [rival] = branches
    .map(bearing => wrapDegrees(bearing - heading))
    .filter(other => Math.abs(other) < Math.abs(turn) + TEMPTING_DEG)
    .sort((a, b) => Math.abs(a - turn) - Math.abs(b - turn));
  if (rival === undefined) return undefined;
  if (Math.abs(turn) >= TURN_DEG) {
    return {alongM, side: turn > 0 ? 'right' : 'left'};
  }
  return {alongM, side: turn > rival ? 'keepRight' : 'keepLeft'};
};
