import {distanceM} from '@/model/geo/sphere';
import type {Plan} from '@/model/guidance/plan';
import {gapM, vectorOf, type Vector} from '@/model/guidance/space';
import {ARRIVAL_M, type GuideMemory} from '@/model/guidance/types';

/** The plan is cut into this many parts, one bit of `walkedParts` each. */
const PARTS = 30;
const LOOP_GAP_M = 100;
/** A plan that ends this share of its length from its start comes back to it. */
const RETURN_SHARE = 0.2;
/** Joined this far before its end, a one-way plan is walked by reaching the end. */
const LAST_STRETCH_M = 100;
/** Joined this far from both ends, so is a round trip. */
const MID_ROUND_M = 1000;
/** The place on the plan may lag the walker's by this much. */
const MATCH_LAG_M = 3 * ARRIVAL_M;
const ABEAM_M = 15;
const RECEDING_M = 8;
const LAST_LEGS = 10;

const countBits = (bits: number) => bits.toString(2).replace(/0/g, '').length;

export const isLoop = ({start, end}: Plan) =>
  distanceM(start, end) < LOOP_GAP_M;

/** Knows how much of the plan has been walked, and when its end is reached. */
export const createArrivalWatch = (plan: Plan, memory: GuideMemory) => {
  const {course} = plan;
  const {lengthM, stations} = course;
  const end = vectorOf(plan.end);
  const loops = isLoop(plan);
  const comesBack =
    loops || distanceM(plan.start, plan.end) < RETURN_SHARE * lengthM;
  let {hasSetOff, walkedParts = 0} = memory;
  let closestM = Infinity;

  const partAt = (alongM: number) =>
    Math.min(Math.floor((PARTS * alongM) / (lengthM || 1)), PARTS - 1);

  const hasPassed = (at: Vector, toEndM: number, thresholdM: number) =>
    closestM <= thresholdM &&
    toEndM > Math.min(closestM + RECEDING_M, thresholdM) &&
    course.footBetween(at, stations.length - LAST_LEGS, Infinity).alongM >=
      lengthM - ABEAM_M;

  return {
    join(alongM: number) {
      const leftM = lengthM - alongM;
      hasSetOff ||= comesBack
        ? Math.min(alongM, leftM) >= MID_ROUND_M
        : leftM >= Math.min(LAST_STRETCH_M, lengthM / 2);
    },

    walk(fromM: number, toM: number) {
      const last = partAt(Math.max(fromM, toM));
      for (let part = partAt(Math.min(fromM, toM)); part <= last; part++) {
        walkedParts |= 1 << part;
      }
    },

    /** `atStart`: at the end of a loop that has yet to be walked. */
    judge(at: Vector, alongM: number, thresholdM: number) {
      const toEndM = gapM(at, end);
      const isOnLastLeg = lengthM - alongM <= MATCH_LAG_M + thresholdM;
      const isThere =
        toEndM <= ARRIVAL_M ||
        (isOnLastLeg && hasPassed(at, toEndM, thresholdM));
      closestM = toEndM > thresholdM ? Infinity : Math.min(closestM, toEndM);
      if (!isThere) return undefined;
      const walked = countBits(walkedParts) / PARTS;
      if (lengthM - alongM <= MATCH_LAG_M) {
        if (hasSetOff || walked >= 0.5) return 'arrived';
        return loops && alongM > lengthM / 2 ? 'atStart' : undefined;
      }
      // All the way round, the wrong way.
      return loops && alongM <= MATCH_LAG_M && walked >= 0.9
        ? 'arrived'
        : undefined;
    },

    /** The plan is to be walked anew. */
    forget() {
      hasSetOff = false;
      walkedParts = 0;
    },

    memory: () => ({hasSetOff, walkedParts}),
  };
};
