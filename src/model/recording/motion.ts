import {METRES_PER_DEGREE} from '@/model/geo/sphere';
import {createEastMeter} from '@/model/recording/eastMeter';
import type {LinePoint} from '@/model/recording/types';

export type Motion = {
  /** `leap`: too far or too long after the last point for noise to matter. */
  kind: 'leap' | 'moving' | 'resting';
  /** Metres east and north, true only between nearby points. */
  x: number;
  y: number;
  stepM: number;
  /** From the last point that was not at rest. */
  movedM: number;
  /** The same without the receiver's jitter, which lengthens each short step. */
  gainedM: number;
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
/** A centre left further behind would be slow to notice the next stop. */
const LEASH = 1.5 * WANDER_WHEN_SPEED_SAYS_REST;
/** In accuracies: jitter adds little to a step this long. */
const STRIDE = 1.5;

const {sqrt} = Math;

/**
 * Tells walking from a receiver's wander, at a fixed cost for each point. Each
 * call overwrites the last one's result.
 */
export const createMotionSensor = () => {
  const eastM = createEastMeter();
  const motion: Motion = {
    kind: 'leap',
    x: 0,
    y: 0,
    stepM: 0,
    movedM: 0,
    gainedM: 0,
    accuracyM: 0,
  };
  let last: LinePoint | undefined;
  /** The walker's offsets from the recent mean, and from the last move. */
  let [wanderX, wanderY, movedX, movedY] = [0, 0, 0, 0];
  /** The offset from a place a few accuracies back, and the furthest that it has been. */
  let [strideX, strideY, strideM] = [0, 0, 0];
  let meanSpeedMs = 0;

  return (point: LinePoint, stepS: number): Motion => {
    const from = last ?? point;
    const north = (point.lat - from.lat) * METRES_PER_DEGREE;
    const east = eastM(from, point);
    const stepM = sqrt(east * east + north * north);
    const {accuracyM: claimedM = 0, speedMs} = point;
    const reportedM = claimedM > BEST_ACCURACY_M ? claimedM : BEST_ACCURACY_M;
    const accuracyM = last
      ? motion.accuracyM +
        ((reportedM - motion.accuracyM) * stepS) / (stepS + ACCURACY_MEMORY_S)
      : reportedM;
    last = point;

    const kept = CENTRE_MEMORY_S / (stepS + CENTRE_MEMORY_S);
    const offX = (wanderX + east) * kept;
    const offY = (wanderY + north) * kept;
    const wander = sqrt(offX * offX + offY * offY) / accuracyM;
    const leashed = wander > LEASH ? LEASH / wander : 1;
    wanderX = offX * leashed;
    wanderY = offY * leashed;
    movedX += east;
    movedY += north;
    const movedM = sqrt(movedX * movedX + movedY * movedY);
    if (speedMs !== undefined) {
      meanSpeedMs +=
        ((speedMs - meanSpeedMs) * stepS) / (stepS + SPEED_MEMORY_S);
    }

    const isLeap =
      stepS === 0 ||
      (stepM > LEAP_M && stepM > 3 * accuracyM) ||
      (stepS > SPARSE_STEP_S && point.accuracyM === undefined);
    // Android reports 0 for a speed that it lacks, so speed alone proves no rest.
    const moves =
      (speedMs !== undefined && meanSpeedMs > 0.25 + accuracyM / 56) ||
      wander > (speedMs ? WANDER_WHEN_SPEED_SAYS_REST : WANDER) ||
      movedM > FARTHEST_WANDER * accuracyM;
    if (isLeap || moves) {
      strideX += movedX;
      strideY += movedY;
      movedX = movedY = 0;
      const chordM = sqrt(strideX * strideX + strideY * strideY);
      motion.gainedM = chordM > strideM ? chordM - strideM : 0;
      strideM += motion.gainedM;
      if (strideM > STRIDE * accuracyM) strideX = strideY = strideM = 0;
    }

    motion.kind = isLeap ? 'leap' : moves ? 'moving' : 'resting';
    motion.x += east;
    motion.y += north;
    motion.stepM = stepM;
    motion.movedM = movedM;
    motion.accuracyM = accuracyM;
    return motion;
  };
};
