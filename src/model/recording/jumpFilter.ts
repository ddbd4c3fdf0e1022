import {forEachPaced} from '@/model/async/forEachPaced';
import type {Job} from '@/model/async/pacer';
import {distanceM, METRES_PER_DEGREE} from '@/model/geo/sphere';
import {createEastMeter} from '@/model/recording/eastMeter';
import {isNullIsland, type LinePoint} from '@/model/recording/types';

/** No step this short is doubted. */
const NOISE_M = 60;
/** A jump this short that lasts is a receiver correcting itself. */
const CORRECTION_M = 200;
const BURST_M_PER_S = 15;
const BURST_S = 30;
const WALK_M_PER_S = 2;
const LONGEST_WALK_S = 3600;
/** The recent speed may grow this many times, and last this long unseen. */
const SPEED_UP = 3;
const COAST_S = 600;
const PACE_MEMORY = 0.9;
/** A tracker that reports this seldom may be carried at a vehicle's speed unseen. */
const TRACKER_STEP_S = 300;
const VEHICLE_M_PER_S = 40;
/** In usual steps: the longest straight of a drawn line with made-up times. */
const LONGEST_LEG = 30;
const SILENCE_S = 7200;
/** Even a tracker that reports daily does not wait this long. */
const WRONG_DATE_S = 30 * 86_400;
/** How long a jump waits for the line to come back. */
const DOUBT_S = 60;
const LEAST_DOUBTED = 3;
const MOST_DOUBTED = 150;

const {sqrt} = Math;

/** `stepS` is 0 where the time is unknown, and after a break. */
type Visit<Point> = (point: Point, startsLine: boolean, stepS: number) => void;

/** A line that is walked in reverse has its times in reverse. */
const secondsBetween = ({time: from}: LinePoint, {time: to}: LinePoint) =>
  from === undefined || to === undefined
    ? 0
    : (to > from ? to - from : from - to) / 1000;

const speedBetween = (from: LinePoint, to: LinePoint) =>
  distanceM(from, to) / (secondsBetween(from, to) || Infinity);

const median = (values: number[]) =>
  values.sort((a, b) => a - b)[(values.length - 1) >> 1];

/**
 * Passes on the points that somebody could have travelled through. After a jump
 * in place or time the points wait. If the line comes back they are left out;
 * if not, it goes on from them, after a break unless the pace explains it.
 */
export const createJumpFilter = <Point extends LinePoint>(
  visit: Visit<Point>,
) => {
  const eastM = createEastMeter();
  let last: Point | undefined;
  let doubted: Point[] = [];
  /** The recent steps' mean length and time. */
  let paceM = 0;
  let paceS = 0;

  const pass = (point: Point, startsLine: boolean, stepS: number) => {
    last = point;
    visit(point, startsLine, stepS);
  };

  const isSilence = (stepS: number) =>
    stepS > WRONG_DATE_S ||
    (stepS > SILENCE_S && paceS > 0 && stepS > 10 * paceS);

  const reachM = (stepS: number) =>
    NOISE_M +
    BURST_M_PER_S * Math.min(stepS, BURST_S) +
    WALK_M_PER_S * Math.min(stepS, LONGEST_WALK_S) +
    (paceS && (SPEED_UP * paceM) / paceS) *
      Math.min(stepS, Math.max(COAST_S, SPEED_UP * paceS));

  const canFollow = (from: Point, to: Point) => {
    const stepS = secondsBetween(from, to);
    return !isSilence(stepS) && distanceM(from, to) <= reachM(stepS);
  };

  const comesBack = (from: Point, wild: Point, point: Point) =>
    canFollow(from, point) &&
    (isSilence(secondsBetween(wild, point)) ||
      2 * distanceM(from, point) < distanceM(wild, point));

  /** The pace within the doubted points, if there are two. */
  const doubtedSpeed = () =>
    median(doubted.slice(1).map((to, at) => speedBetween(doubted[at], to)));

  /** A vehicle: each point is further off, at about the speed of the jump. */
  const speedsAway = (from: Point) =>
    SPEED_UP * doubtedSpeed() >= speedBetween(from, doubted[0]) &&
    distanceM(from, doubted[2]) > 2 * distanceM(from, doubted[0]);

  /** Where the points are far apart anyway, a long step is no sign of a fault. */
  const suitsSparseLine = (jumpM: number, stepS: number) =>
    paceS >= TRACKER_STEP_S
      ? jumpM <= VEHICLE_M_PER_S * Math.min(stepS, SPEED_UP * paceS)
      : paceM > WALK_M_PER_S * paceS && jumpM <= LONGEST_LEG * paceM;

  const believeDoubted = (from: Point) => {
    const [first, ...rest] = doubted;
    const jumpM = distanceM(from, first);
    const stepS = secondsBetween(from, first);
    const isTimeKnown = !isSilence(stepS);
    const speed = rest.length > 0 ? doubtedSpeed() : paceS ? 0 : Infinity;
    const nextS = rest.length > 0 ? secondsBetween(first, rest[0]) : stepS;
    const joins = isTimeKnown
      ? jumpM <= CORRECTION_M ||
        suitsSparseLine(jumpM, stepS) ||
        jumpM <=
          SPEED_UP * speed * Math.min(stepS, Math.max(COAST_S, 2 * nextS))
      : jumpM <= reachM(stepS > WRONG_DATE_S ? paceS : stepS);
    doubted = [];
    if (joins && isTimeKnown && jumpM > CORRECTION_M) {
      paceM = jumpM;
      paceS = stepS;
    }
    pass(first, !joins, joins && isTimeKnown ? stepS : 0);
    rest.forEach(add);
  };

  const finish = () => {
    while (last && doubted.length > 0) believeDoubted(last);
  };

  const doubt = (from: Point, point: Point) => {
    const count = doubted.push(point);
    if (count < LEAST_DOUBTED) return;
    if (
      count >= MOST_DOUBTED ||
      secondsBetween(doubted[0], point) >= DOUBT_S ||
      (count === LEAST_DOUBTED && speedsAway(from))
    ) {
      believeDoubted(from);
    }
  };

  const add = (point: Point) => {
    if (isNullIsland(point)) return;
    const from = last;
    if (!from || point.segment !== from.segment) {
      finish();
      return pass(point, true, 0);
    }
    if (doubted.length > 0) {
      if (!comesBack(from, doubted[doubted.length - 1], point)) {
        return doubt(from, point);
      }
      doubted = [];
    }
    const stepS = secondsBetween(from, point);
    // With no time, no step is too fast.
    if (stepS > 0) {
      const east = eastM(from, point);
      const north = (point.lat - from.lat) * METRES_PER_DEGREE;
      const stepM = sqrt(east * east + north * north);
      if ((stepM > NOISE_M || stepS > SILENCE_S) && !canFollow(from, point)) {
        return doubt(from, point);
      }
      const memory = paceS && PACE_MEMORY;
      paceM = stepM + (paceM - stepM) * memory;
      paceS = stepS + (paceS - stepS) * memory;
    }
    pass(point, false, stepS);
  };

  return {
    add,
    /** Settles the points that still wait. */
    finish,
  };
};

/** The unbroken lines that a track is drawn and followed as. */
export const travelledPaths = async <Point extends LinePoint>(
  points: readonly Point[],
  job?: Job,
) => {
  const paths: Point[][] = [];
  const filter = createJumpFilter<Point>((point, startsLine) => {
    if (startsLine) paths.push([]);
    paths[paths.length - 1].push(point);
  });
  await forEachPaced(points, filter.add, job);
  filter.finish();
  const lines = paths.filter(path => path.length > 1);
  // A lone point beside lines is a receiver's memory of another place.
  return lines.length > 0 ? lines : paths;
};

/** The same as one list, in which each line is a segment. */
export const travelledPoints = async (
  points: readonly LinePoint[],
  job?: Job,
) => {
  const travelled: LinePoint[] = [];
  for (const [segment, path] of (await travelledPaths(points, job)).entries()) {
    await forEachPaced(
      path,
      point => {
        travelled.push(point.segment === segment ? point : {...point, segment});
      },
      job,
    );
  }
  return travelled;
};
