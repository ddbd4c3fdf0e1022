import {METRES_PER_DEGREE, RADIANS, wrapDegrees} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';

/** A fix, or a point of any line. */
export type Reading = LatLon & {
  ele?: number;
  time?: number;
  speedMs?: number;
  accuracyM?: number;
};

export type Motion = {
  /** `leap`: too far or too long after the last reading for noise to matter. */
  kind: 'leap' | 'moving' | 'resting';
  /** Metres east and north, true only between nearby readings. */
  x: number;
  y: number;
  stepM: number;
  stepS: number;
  /** The recent mean, since single reports scatter. */
  accuracyM: number;
};

/** For files, which give none, and for receivers that claim the impossible. */
const BEST_ACCURACY_M = 3;
/** The recorder keeps a fix every 10 s, so a slower file was thinned already. */
const SPARSE_STEP_S = 12;
const LEAP_M = 20;
const ACCURACY_MEMORY_S = 30;
const SPEED_MEMORY_S = 15;
const CENTRE_MEMORY_S = 45;
/** In accuracies: how far noise takes a resting receiver from its recent mean… */
const WANDER = 1.35;
const WANDER_WHEN_SPEED_SAYS_REST = 2;
/** …and from any one earlier fix. */
const FARTHEST_WANDER = 4;

/** A step between places that no receiver measured. */
export const EXACT_STEP: Motion = {
  kind: 'leap',
  x: 0,
  y: 0,
  stepM: 0,
  stepS: 0,
  accuracyM: BEST_ACCURACY_M,
};

/** The weight of a new value in a mean that forgets over `memory`. */
const weightOf = (step: number, memory: number) => step / (step + memory);

const restingSpeedMs = (accuracyM: number) => 0.25 + accuracyM / 56;

/** Tells walking from a receiver's wander, at a fixed cost for each reading. */
export const createMotionSensor = () => {
  let last: Reading | undefined;
  let [x, y, centreX, centreY, movedX, movedY] = [0, 0, 0, 0, 0, 0];
  let accuracyM = 0;
  let speedMs = 0;

  const isMoving = (reading: Reading, stepS: number) => {
    const pull = weightOf(stepS, CENTRE_MEMORY_S);
    centreX += (x - centreX) * pull;
    centreY += (y - centreY) * pull;
    const wander = Math.hypot(x - centreX, y - centreY) / accuracyM;
    // A centre left far behind would be slow to notice the next stop.
    const leash = 1.5 * WANDER_WHEN_SPEED_SAYS_REST;
    if (wander > leash) {
      centreX = x + ((centreX - x) * leash) / wander;
      centreY = y + ((centreY - y) * leash) / wander;
    }
    // Android reports 0 for a speed that it lacks, so speed alone proves no rest.
    if (reading.speedMs !== undefined) {
      speedMs += (reading.speedMs - speedMs) * weightOf(stepS, SPEED_MEMORY_S);
      if (speedMs > restingSpeedMs(accuracyM)) return true;
    }
    return (
      wander > (reading.speedMs ? WANDER_WHEN_SPEED_SAYS_REST : WANDER) ||
      Math.hypot(x - movedX, y - movedY) > FARTHEST_WANDER * accuracyM
    );
  };

  return (reading: Reading): Motion => {
    const from = last ?? reading;
    const north = (reading.lat - from.lat) * METRES_PER_DEGREE;
    const east =
      wrapDegrees(reading.lon - from.lon) *
      METRES_PER_DEGREE *
      Math.cos(reading.lat * RADIANS);
    x += east;
    y += north;
    const stepM = Math.hypot(east, north);
    // A line that is walked in reverse has its times in reverse.
    const stepS =
      reading.time === undefined || from.time === undefined
        ? 0
        : Math.abs(reading.time - from.time) / 1000;
    const reported = Math.max(reading.accuracyM ?? 0, BEST_ACCURACY_M);
    accuracyM +=
      (reported - accuracyM) * (last ? weightOf(stepS, ACCURACY_MEMORY_S) : 1);
    last = reading;

    const isLeap =
      stepS === 0 ||
      stepM > Math.max(LEAP_M, 3 * accuracyM) ||
      (reading.accuracyM === undefined && stepS > SPARSE_STEP_S);
    const moves = isMoving(reading, stepS);
    if (isLeap || moves) {
      movedX = x;
      movedY = y;
    }
    const kind = isLeap ? 'leap' : moves ? 'moving' : 'resting';
    return {kind, x, y, stepM, stepS, accuracyM};
  };
};
