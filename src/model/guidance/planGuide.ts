import {bearingDeg, distanceM} from '@/model/geo/sphere';
import {createMatcher} from '@/model/guidance/matcher';
import type {Plan} from '@/model/guidance/plan';
import {vectorOf} from '@/model/guidance/space';
import {createStrayWatch} from '@/model/guidance/strayWatch';
import {
  ARRIVAL_M,
  type GuidanceEvent,
  type Guide,
  type GuideMemory,
  type Phase,
} from '@/model/guidance/types';
import {firstBeyond} from '@/model/recording/firstBeyond';
import {createMotionSensor} from '@/model/recording/motion';
import {isAccurate} from '@/model/recording/types';

const AIM_AHEAD_M = 30;
const CUE_AHEAD_M = 35;
/** Routes often name every bend. */
const WAYPOINT_SPACING_M = 100;
const WRONG_WAY_M = 60;
const RIGHT_WAY_M = 25;
/** More than this beyond the walker's own move, and the match has changed to another part of the plan. */
const REMATCH_M = 40;
const LOOP_GAP_M = 100;
const LOOP_SET_OFF_M = 200;

const FRESH: GuideMemory = {alongM: 0, hasJoined: false, hasSetOff: false};

/** Notices a walk against the plan's direction, and its end. */
const createDirectionWatch = () => {
  let extremeM = 0;
  let isWrong = false;
  return (alongM: number, isAfresh: boolean) => {
    const turnedM = isWrong ? alongM - extremeM : extremeM - alongM;
    if (isAfresh) isWrong = false;
    else if (turnedM > (isWrong ? RIGHT_WAY_M : WRONG_WAY_M))
      isWrong = !isWrong;
    else if (turnedM > 0) return isWrong;
    extremeM = alongM;
    return isWrong;
  };
};

/** Announces each turn and waypoint once as it comes near. */
const createAnnouncer = ({turns, waypoints}: Plan) => {
  let turnM = -Infinity;
  let waypointM = -Infinity;
  return (alongM: number) => {
    const events: GuidanceEvent[] = [];
    const isDue = (cueM: number, saidM: number, spacingM: number) =>
      cueM - alongM <= CUE_AHEAD_M &&
      (cueM > saidM + spacingM || cueM < saidM - 2 * WAYPOINT_SPACING_M);
    const waypoint = waypoints[firstBeyond(waypoints, 'alongM', alongM + 1)];
    if (waypoint && isDue(waypoint.alongM, waypointM, WAYPOINT_SPACING_M)) {
      waypointM = waypoint.alongM;
      const {name} = waypoint;
      events.push({type: 'waypoint', name, distanceM: waypointM - alongM});
    }
    const turn = turns[firstBeyond(turns, 'alongM', alongM)];
    if (turn && isDue(turn.alongM, turnM, 0)) {
      turnM = turn.alongM;
      events.push({type: 'turn', side: turn.side, distanceM: turnM - alongM});
    }
    return events;
  };
};

export const createPlanGuide = (plan: Plan, memory = FRESH): Guide => {
  const {course, waypoints} = plan;
  const {lengthM} = course;
  const isLoop = distanceM(plan.corners[0], plan.end) < LOOP_GAP_M;
  const marginM = Math.min(
    isLoop ? LOOP_SET_OFF_M : 2 * ARRIVAL_M,
    lengthM / 3,
  );
  const sense = createMotionSensor();
  const strays = createStrayWatch(memory.hasJoined);
  const isWrongWay = createDirectionWatch();
  const announce = createAnnouncer(plan);
  let match = createMatcher(course, memory.alongM);
  let {alongM, hasSetOff} = memory;
  let phase: Phase | undefined;

  const step: Guide['step'] = (fix, thresholdM) => {
    if (phase === 'arrived') return undefined;
    const at = vectorOf(fix);
    const nearest = course.nearest(at);
    // A poor fix counts only if it is off the plan by all of its error too.
    if (!isAccurate(fix) && nearest.offM - fix.accuracyM <= thresholdM) {
      return undefined;
    }
    const motion = sense(fix);
    const verdict = strays.judge(nearest.offM, fix.time, thresholdM);
    const state = strays.state();
    // The way to the plan says nothing about which part of it is meant.
    if (verdict === 'joined') match = createMatcher(course);
    const beforeM = alongM;
    ({alongM} = match(
      at,
      nearest,
      motion.accuracyM,
      motion.kind !== 'resting',
    ));

    const isOn = state === 'onCourse';
    hasSetOff ||=
      isOn && alongM <= lengthM - marginM && (!isLoop || alongM >= marginM);
    const isAtEnd =
      lengthM - alongM <= 3 * ARRIVAL_M &&
      distanceM(fix, plan.end) <= ARRIVAL_M;
    if (isAtEnd && isLoop && !hasSetOff) {
      match = createMatcher(course);
      alongM = 0;
    }
    const isAfresh =
      !phase || !isOn || Math.abs(alongM - beforeM) > motion.stepM + REMATCH_M;
    const isWrong = isWrongWay(alongM, isAfresh);
    const before = phase;
    phase = isAtEnd && hasSetOff ? 'arrived' : isWrong ? 'wrongWay' : state;

    const aim = course.placeAt(isOn ? alongM + AIM_AHEAD_M : nearest.alongM);
    const way = {distanceM: nearest.offM, bearingDeg: bearingDeg(fix, aim)};
    const events: GuidanceEvent[] = [];
    if (phase !== before && (phase === 'arrived' || phase === 'wrongWay')) {
      events.push({type: phase});
    } else if (verdict === 'offTrack' || verdict === 'movingAway') {
      events.push({type: verdict, ...way});
    } else if (verdict) {
      events.push({type: verdict});
    }
    if (phase === 'onCourse') events.push(...announce(alongM));

    const next = waypoints[firstBeyond(waypoints, 'alongM', alongM + 1)];
    return {
      events,
      progress: {
        phase,
        alongM,
        remainingM: phase === 'arrived' ? 0 : lengthM - alongM,
        offM: nearest.offM,
        aim,
        bearingDeg: way.bearingDeg,
        next: next && {name: next.name, distanceM: next.alongM - alongM},
      },
    };
  };

  return {
    step,
    memory: () => ({
      alongM,
      hasSetOff,
      hasJoined: strays.state() !== 'approaching',
    }),
  };
};
