import {bearingDeg, distanceM} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {createAnnouncer} from '@/model/guidance/announcer';
import {createArrivalWatch, isLoop} from '@/model/guidance/arrival';
import type {Foot} from '@/model/guidance/course';
import {
  createDirectionWatch,
  createForkWatch,
} from '@/model/guidance/direction';
import {createMatcher} from '@/model/guidance/matcher';
import type {Gap, Plan} from '@/model/guidance/plan';
import {vectorOf, type Vector} from '@/model/guidance/space';
import {createStrayWatch, RETURN_SHARE} from '@/model/guidance/strayWatch';
import {
  ARRIVAL_M,
  SET_OFF_M,
  type GuidanceEvent,
  type Guide,
  type GuideMemory,
  type Phase,
} from '@/model/guidance/types';
import {firstBeyond} from '@/model/recording/firstBeyond';
import {createMotionSensor, type Motion} from '@/model/recording/motion';
import {isAccurate, isNullIsland, type Fix} from '@/model/recording/types';

const AIM_AHEAD_M = 30;
/** More than this beyond the walker's own move, and the match has changed to another part of the plan. */
const REMATCH_M = 40;
const SPEED_MEMORY_S = 5;
/** In this long with no fix, the walker may have gone out and be on the way back. */
const UNSEEN_S = 300;
/** A gap reaches this far into the known path. */
const GAP_MOUTH_M = 25;
/** The way across a gap may be twice the straight line, and this much more. */
const GAP_DETOUR_M = 300;

const FRESH: GuideMemory = {alongM: 0, hasJoined: false, hasSetOff: false};

/** Where a walker who turns round stands on the reversed plan. The way back is then all there is to walk. */
export const reversedMemory = (
  plan: Plan,
  memory: GuideMemory,
): GuideMemory => {
  const {alongM, hasJoined, isOffTrack} = memory;
  const hasSetOff = hasJoined && alongM > 2 * ARRIVAL_M;
  const startsOver = !hasJoined || (!hasSetOff && isLoop(plan));
  return {
    alongM: startsOver ? 0 : plan.course.lengthM - alongM,
    hasJoined: hasJoined && !memory.hasArrived,
    hasSetOff,
    isOffTrack,
  };
};

const isWithin = ({from, to, fromM, toM}: Gap, place: LatLon) =>
  distanceM(from, place) + distanceM(place, to) <=
  2 * (toM - fromM) + GAP_DETOUR_M;

export const createPlanGuide = (plan: Plan, memory = FRESH): Guide => {
  const {course, waypoints, gaps} = plan;
  const {lengthM} = course;
  const sense = createMotionSensor();
  const arrival = createArrivalWatch(plan, memory);
  const toldGaps = new Set<Gap>();
  let strays = createStrayWatch(memory);
  let announce = createAnnouncer(plan);
  let isWrongWay = createDirectionWatch();
  let isOnFork = createForkWatch();
  /** Only fixes on the plan move these. */
  let match = createMatcher(course, memory.alongM);
  let {alongM} = memory;
  /** Follows the walker off the plan, for the distance left alone. */
  let matchAside: typeof match | undefined;
  let phase: Phase | undefined = memory.hasArrived ? 'arrived' : undefined;
  let needsJoining = !memory.hasJoined;
  let [mayRetrace, isGoingHome, hasWarned] = [false, false, false];
  let [speedMs, lastTime] = [0, NaN];

  const restartAt = (startM: number) => {
    match = createMatcher(course, startM);
    isWrongWay = createDirectionWatch();
    isOnFork = createForkWatch();
    announce = createAnnouncer(plan);
    alongM = startM;
    arrival.forget();
  };

  const gapAround = (fix: Fix) => {
    const gap = gaps[firstBeyond(gaps, 'toM', alongM - GAP_MOUTH_M)];
    const isIn = gap && !needsJoining && alongM >= gap.fromM - GAP_MOUTH_M;
    return isIn && isWithin(gap, fix) ? gap : undefined;
  };

  /** Moves the walker's place, and says whether they go against the plan. */
  const advance = (at: Vector, nearest: Foot, motion: Motion) => {
    const {accuracyM, stepM} = motion;
    const wasOff = !phase || !!matchAside;
    const beforeM = alongM;
    const isMoving = wasOff || motion.kind !== 'resting';
    ({alongM} = match(at, nearest, accuracyM, isMoving, wasOff || mayRetrace));
    matchAside = undefined;
    const isRematch = wasOff || Math.abs(alongM - beforeM) > stepM + REMATCH_M;
    if (needsJoining) arrival.join(alongM);
    needsJoining = false;
    arrival.walk(isRematch ? alongM : beforeM, alongM);
    mayRetrace = isOnFork(alongM, nearest.offM, accuracyM, stepM);
    return isWrongWay(alongM, isRematch || mayRetrace) && !isGoingHome;
  };

  /** After the arrival: one warning for leaving the plan, and full guidance for taking it again. */
  const linger = (fix: Fix, nearest: Foot, thresholdM: number) => {
    if (
      nearest.offM > thresholdM * RETURN_SHARE ||
      distanceM(fix, plan.end) < SET_OFF_M
    ) {
      if (hasWarned || nearest.offM <= 2 * thresholdM) return undefined;
      hasWarned = true;
      return 'movingAway';
    }
    restartAt(isLoop(plan) ? 0 : lengthM);
    strays = createStrayWatch({hasJoined: true});
    isGoingHome = !isLoop(plan);
    hasWarned = false;
    phase = undefined;
    return 'setOffAgain';
  };

  const step: Guide['step'] = (fix, thresholdM) => {
    if (isNullIsland(fix)) return undefined;
    const at = vectorOf(fix);
    const nearest = course.nearest(at);
    // A poor fix counts only if it is off the plan by all of its error too.
    if (!isAccurate(fix) && nearest.offM - fix.accuracyM <= thresholdM) {
      return undefined;
    }
    const stepS = Math.abs(fix.time - lastTime) / 1000 || 0;
    lastTime = fix.time;
    if (stepS > UNSEEN_S) isWrongWay = createDirectionWatch();
    const motion = sense(fix, stepS);
    speedMs +=
      ((fix.speedMs || motion.stepM / (stepS || Infinity)) - speedMs) *
      (stepS / (stepS + SPEED_MEMORY_S));

    const events: GuidanceEvent[] = [];
    const before = phase;
    let verdict: ReturnType<typeof strays.judge | typeof linger>;
    let gap: Gap | undefined;
    let shownM = lengthM;
    if (phase === 'arrived') verdict = linger(fix, nearest, thresholdM);
    if (phase !== 'arrived') {
      gap = gapAround(fix);
      verdict ??= strays.judge(gap ? 0 : nearest.offM, fix.time, thresholdM);
      phase = strays.state();
      if (phase === 'onCourse' && nearest.offM <= thresholdM) {
        // The way to the plan says nothing about which part of it is meant.
        if (advance(at, nearest, motion) && !gap) phase = 'wrongWay';
        shownM = alongM;
      } else if (phase === 'approaching') shownM = alongM;
      else {
        matchAside ??= createMatcher(course, alongM);
        shownM = matchAside(at, nearest, motion.accuracyM, true, true).alongM;
      }
      const reached =
        phase !== 'approaching' && arrival.judge(at, shownM, thresholdM);
      if (reached === 'atStart') restartAt((shownM = 0));
      if (reached === 'arrived') {
        phase = 'arrived';
        alongM = shownM = lengthM;
      } else if (gap) phase = 'inGap';
    }

    const isOff = phase === 'approaching' || phase === 'offTrack';
    const aim =
      phase === 'inGap' && gap && shownM < gap.toM - AIM_AHEAD_M
        ? gap.to
        : course.placeAt(
            isOff || phase === 'arrived'
              ? nearest.alongM
              : shownM + AIM_AHEAD_M,
          );
    const way = {distanceM: nearest.offM, bearingDeg: bearingDeg(fix, aim)};
    if (phase !== before && (phase === 'arrived' || phase === 'wrongWay')) {
      events.push({type: phase});
    } else if (verdict === 'offTrack' || verdict === 'movingAway') {
      events.push({type: verdict, ...way});
    } else if (verdict === 'setOffAgain') {
      events.push({type: verdict, isBackward: isGoingHome});
    } else if (verdict) {
      events.push({type: verdict});
    }
    if (gap && phase === 'inGap' && !toldGaps.has(gap)) {
      toldGaps.add(gap);
      const {fromM, toM, to} = gap;
      events.push({
        type: 'gap',
        distanceM: toM - fromM,
        bearingDeg: bearingDeg(fix, to),
      });
    }
    if (phase === 'onCourse' && !isGoingHome) announce(shownM, speedMs, events);

    const next = waypoints[firstBeyond(waypoints, 'alongM', shownM + 1)];
    const backM = isOff || phase === 'inGap' ? nearest.offM : 0;
    return {
      events,
      progress: {
        phase,
        alongM: shownM,
        remainingM: backM + lengthM - shownM,
        offM: nearest.offM,
        aim: {lat: aim.lat, lon: aim.lon},
        bearingDeg: way.bearingDeg,
        next: next && {
          name: next.name,
          distanceM: backM + next.alongM - shownM,
        },
      },
    };
  };

  return {
    step,
    memory: () => {
      const {hasSetOff, walkedParts} = arrival.memory();
      return {
        alongM,
        hasSetOff,
        walkedParts,
        hasJoined: strays.state() !== 'approaching',
        isOffTrack: strays.state() === 'offTrack',
        hasArrived: phase === 'arrived',
      };
    },
  };
};
