import {distanceM, isOnEarth} from '@/model/geo/sphere';
import {createRedater} from '@/model/recording/redater';
import {isAccurate, type Fix} from '@/model/recording/types';

const JUMP_M = 25;
const JUMP_M_PER_S = 5;
const LONG_SILENCE_MS = 600_000;
const CLOCK_SLACK_MS = 30_000;
const DOUBT_MS = 2500;

/** Further than walking and both fixes' errors explain. */
const isTooFar = (from: Fix, to: Fix, slackM = 0) =>
  distanceM(from, to) >
  Math.max(JUMP_M, from.accuracyM + to.accuracyM) +
    (JUMP_M_PER_S * (to.time - from.time)) / 1000 +
    slackM;

/**
 * How long to hold back a fix that would throw the position on the map, so that
 * a better one can take its place.
 */
export const doubtMs = (shown: Fix | null, fix: Fix) => {
  if (!shown || fix.time < shown.time) return 0;
  const isDoubtful = isAccurate(fix) ? isTooFar(shown, fix) : isAccurate(shown);
  return isDoubtful ? Math.max(DOUBT_MS - (fix.time - shown.time), 0) : 0;
};

/**
 * Turns a receiver's batches into fixes in strict order of time. A fix that
 * jumps, in place or in time, waits for the next to confirm or disown it.
 */
export const createFixGate = (afterTime = -Infinity) => {
  const redate = createRedater();
  let latestTime = afterTime;
  let last: Fix | undefined;
  let lastStepM = 0;
  let held: Fix | undefined;

  const pass = (fix: Fix) => {
    lastStepM = last ? distanceM(last, fix) : 0;
    last = fix;
    latestTime = fix.time;
    return fix;
  };

  const jumps = (from: Fix, to: Fix) =>
    to.time - from.time > LONG_SILENCE_MS || isTooFar(from, to, 2 * lastStepM);

  const admit = (fix: Fix, now: number): Fix[] => {
    // Otherwise a clock that is set back an hour would cost an hour's fixes.
    const wasClockSetBack =
      latestTime > now + CLOCK_SLACK_MS &&
      Math.abs(fix.time - now) < CLOCK_SLACK_MS / 10;
    if (wasClockSetBack) {
      latestTime = -Infinity;
      last = held = undefined;
    }
    if (fix.time <= latestTime || fix.time === held?.time) return [];
    if (!isAccurate(fix)) {
      if (!held) latestTime = fix.time;
      return [fix];
    }

    const suspect = held;
    held = undefined;
    const isConfirmed =
      suspect &&
      last &&
      fix.time > suspect.time &&
      (distanceM(suspect, fix) <= distanceM(last, fix) || !jumps(suspect, fix));
    const passed = isConfirmed ? [pass(suspect)] : [];
    if (last && jumps(last, fix)) held = fix;
    else passed.push(pass(fix));
    return passed;
  };

  return (batch: readonly Fix[], now: number): Fix[] =>
    redate(
      batch.filter(fix => isOnEarth(fix) && Number.isFinite(fix.time)),
      now,
      latestTime,
    )
      .sort((a, b) => a.time - b.time)
      .flatMap(fix => admit(fix, now));
};
