import {forEachPaced} from '@/model/async/forEachPaced';
import {bearingDeg, distanceM, wrapDegrees} from '@/model/geo/sphere';
import type {Course} from '@/model/guidance/course';
import type {Turn} from '@/model/guidance/cues';
import {firstBeyond} from '@/model/recording/firstBeyond';
import type {RoutePoint} from '@/model/records/types';

const LOOK_M = 15;
const TURN_DEG = 45;
const ABOUT_TURN_DEG = 170;
/** Another way tempts unless it turns this much more sharply than the plan. */
const TEMPTING_DEG = 30;
/** A walker sees forks this close together as one. */
const SAME_JUNCTION_M = 8;
/** A fork that two legs meet at is given by both, within this. */
const SAME_FORK_M = 3;

/** Said within a few steps of the first, the second adds nothing. */
const IMPLIED: Record<Turn['side'], Turn['side']> = {
  left: 'keepLeft',
  keepLeft: 'keepLeft',
  right: 'keepRight',
  keepRight: 'keepRight',
  back: 'back',
};

/** Where the plan comes to a choice and leaves it, with the bearings of the other ways. */
type Junction = {fromM: number; toM: number; branches: number[]};

const bearingAlong = (course: Course, fromM: number, toM: number) =>
  bearingDeg(course.placeAt(fromM), course.placeAt(toM));

/** Nothing, if the plan is plainly the way ahead. */
const sideAt = (
  course: Course,
  {fromM, toM, branches}: Junction,
): Turn['side'] | undefined => {
  if (fromM < LOOK_M || toM > course.lengthM - LOOK_M) return undefined;
  const heading = bearingAlong(course, fromM - LOOK_M, fromM);
  const turn = wrapDegrees(bearingAlong(course, toM, toM + LOOK_M) - heading);
  if (Math.abs(turn) > ABOUT_TURN_DEG && branches.length === 0) return 'back';
  const [rival] = branches
    .map(bearing => wrapDegrees(bearing - heading))
    .filter(other => Math.abs(other) < Math.abs(turn) + TEMPTING_DEG)
    .sort((a, b) => Math.abs(a - turn) - Math.abs(b - turn));
  if (rival === undefined) return undefined;
  if (Math.abs(turn) >= TURN_DEG) return turn > 0 ? 'right' : 'left';
  return turn > rival ? 'keepRight' : 'keepLeft';
};

/** The side path that a waypoint lies a few steps up, between two passes of one fork. */
const sidePathOf = (passes: readonly RoutePoint[]) => {
  const fork = passes[passes.length - 1];
  const waypoint = passes.find(({isShape}) => !isShape) ?? fork;
  return distanceM(fork, waypoint) > SAME_FORK_M / 2
    ? [bearingDeg(fork, waypoint)]
    : [];
};

const findJunctions = async (
  course: Course,
  corners: readonly RoutePoint[],
) => {
  const junctions: Junction[] = [];
  let before = 0;
  const isRetraced = ({fromM, toM}: Junction) =>
    distanceM(course.placeAt(fromM - LOOK_M), course.placeAt(toM + LOOK_M)) <
    SAME_FORK_M;

  await forEachPaced(corners, (corner, index) => {
    const {branches} = corner;
    if (!branches) return;
    const alongM = course.cornersM[index];
    const last = junctions[junctions.length - 1];
    const passes = corners.slice(before, index + 1);
    before = index;
    const isMetAgain =
      last &&
      alongM - last.toM < 2 * LOOK_M &&
      distanceM(passes[0], corner) < SAME_FORK_M &&
      passes.some(({isShape}) => !isShape);
    if (isMetAgain) {
      // The leg before took the way onward for a branch.
      last.branches = branches.concat(sidePathOf(passes));
    } else if (last && alongM - last.fromM < SAME_JUNCTION_M) {
      last.branches = last.branches.concat(branches);
    } else return void junctions.push({fromM: alongM, toM: alongM, branches});
    last.toM = alongM;
    if (isRetraced(last)) last.branches = [];
  });
  return junctions;
};

/**
 * What to say along a route whose forks are known. A bend of the only path
 * needs no word, so of the sharp `bends` only those of straight legs are kept.
 */
export const turnsAtForks = async (
  course: Course,
  corners: readonly RoutePoint[],
  bends: readonly Turn[],
) => {
  const turns: Turn[] = [];
  const tell = (junction: Junction) => {
    const side = sideAt(course, junction);
    if (side) turns.push({alongM: junction.fromM, side});
  };
  const junctions = await findJunctions(course, corners);
  await forEachPaced(junctions, tell);

  const isWaypoint = (index: number) =>
    !!corners[index] && !corners[index].isShape;
  let next = 0;
  await forEachPaced(course.cornersM, (alongM, index) => {
    if (!isWaypoint(index)) return;
    while (junctions[next]?.toM < alongM - SAME_FORK_M) next++;
    if (junctions[next]?.fromM <= alongM + SAME_FORK_M) return;
    const bend = bends[firstBeyond<'alongM'>(bends, 'alongM', alongM - LOOK_M)];
    const endsStraightLeg = isWaypoint(index - 1) || isWaypoint(index + 1);
    if (endsStraightLeg && bend?.alongM < alongM + LOOK_M) {
      if (turns.at(-1) !== bend) turns.push(bend);
    } else tell({fromM: alongM, toM: alongM, branches: []});
  });

  const isEcho = ({side, alongM}: Turn, before?: Turn) =>
    !!before &&
    alongM - before.alongM < LOOK_M &&
    IMPLIED[before.side] === side;
  return turns
    .sort((a, b) => a.alongM - b.alongM)
    .filter((turn, at) => !isEcho(turn, turns[at - 1]));
};
