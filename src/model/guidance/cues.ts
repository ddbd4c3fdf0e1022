import {forEachPaced} from '@/model/async/forEachPaced';
import {bearingDeg, wrapDegrees} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import type {Course} from '@/model/guidance/course';
import {gapM, vectorOf} from '@/model/guidance/space';

export type Landmark = LatLon & {name: string};
export type Waypoint = {alongM: number; name: string};
export type Turn = {
  alongM: number;
  side: 'left' | 'right' | 'keepLeft' | 'keepRight' | 'back';
};

const TURN_DEG = 65;
const HAIRPIN_DEG = 115;
const ABOUT_TURN_DEG = 170;
const SHARP_WITHIN_M = 15;
const LASTING_M = 50;
const ZIGZAG_M = 120;
/** A leg whose ends are closer than this share of its length is itself winding. */
const STRAIGHT_SHARE = 0.9;
const LANDMARK_REACH_M = 40;

const bendAt = (course: Course, alongM: number, spanM: number) => {
  const before = course.placeAt(alongM - spanM);
  const here = course.placeAt(alongM);
  const after = course.placeAt(alongM + spanM);
  const chordM = Math.min(
    gapM(vectorOf(before), vectorOf(here)),
    gapM(vectorOf(here), vectorOf(after)),
  );
  return {
    degrees: wrapDegrees(bearingDeg(here, after) - bearingDeg(before, here)),
    isStraight:
      chordM >=
      STRAIGHT_SHARE * Math.min(spanM, alongM, course.lengthM - alongM),
  };
};

/** Sharp and lasting changes of direction. Curves, wiggles and zigzags are the path's own business. */
export const findTurns = async (course: Course): Promise<Turn[]> => {
  const bends: {alongM: number; degrees: number; isClear: boolean}[] = [];
  let lookedAtM = SHARP_WITHIN_M;
  await forEachPaced(course.cornersM, alongM => {
    if (alongM < lookedAtM || alongM > course.lengthM - SHARP_WITHIN_M) return;
    lookedAtM = alongM + SHARP_WITHIN_M / 3;
    const {degrees} = bendAt(course, alongM, SHARP_WITHIN_M);
    if (Math.abs(degrees) < TURN_DEG) return;
    const last = bends[bends.length - 1];
    if (last && alongM - last.alongM < 2 * SHARP_WITHIN_M) {
      if (Math.abs(degrees) <= Math.abs(last.degrees)) return;
      bends.pop();
    }
    const lasting = bendAt(course, alongM, LASTING_M);
    const isClear = lasting.isStraight && Math.abs(lasting.degrees) >= TURN_DEG;
    bends.push({alongM, degrees, isClear});
  });

  const isZigzag = (index: number) =>
    Math.abs(bends[index].degrees) > HAIRPIN_DEG &&
    [bends[index - 1], bends[index + 1]].some(
      other => other && Math.abs(other.alongM - bends[index].alongM) < ZIGZAG_M,
    );
  return bends
    .filter(({isClear}, index) => isClear && !isZigzag(index))
    .map(({alongM, degrees}) => ({
      alongM,
      side:
        Math.abs(degrees) > ABOUT_TURN_DEG
          ? 'back'
          : degrees > 0
            ? 'right'
            : 'left',
    }));
};

/** One waypoint for each time that the course passes a landmark. */
export const findPasses = async (
  course: Course,
  landmarks: readonly Landmark[],
): Promise<Waypoint[]> => {
  const waypoints: Waypoint[] = [];
  await forEachPaced(landmarks, landmark => {
    const at = vectorOf(landmark);
    const near = course.stationsWithin(at, LANDMARK_REACH_M);
    let first = 0;
    near.forEach((index, each) => {
      if (near[each + 1] === index + 1) return;
      const {alongM} = course.footBetween(at, near[first] - 1, index + 1);
      waypoints.push({alongM, name: landmark.name});
      first = each + 1;
    });
  });
  return waypoints;
};
