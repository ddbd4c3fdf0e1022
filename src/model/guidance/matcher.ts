import type {Course, Foot} from '@/model/guidance/course';
import {gapM, type Vector} from '@/model/guidance/space';

/** Shorter moves say little about direction. */
const STRIDE_M = 8;
const REACH_M = 30;
const LEAST_SCATTER_M = 8;
// Costs are negative log-likelihoods: only their differences matter.
const OFFSET_COST = 0.25;
const STRIDE_ERROR_M = 6;
const WORST_STRIDE_COST = 4;
const BACKWARD_COST_PER_M = 0.3;
const SKIP_COST_PER_M = 0.1;
const JUMP_COST = 12;
const BACKWARD_JUMP_COST = 3;
/** Of two equal matches the nearer along the course wins, by this much over its whole length. */
const FAR_JUMP_COST = 3;

type Guess = {index: number; cost: number};

/**
 * Finds the place on the course that best explains the whole walk so far
 * (Viterbi's method, over the stations near each position). The nearest place
 * alone cannot tell the way out from the way back.
 */
export const createMatcher = (course: Course, startM = 0) => {
  const {stations} = course;
  let guesses: Guess[] = [];
  let best: number | undefined;
  let stoodAt: Vector | undefined;

  const jumpCost = (toM: number) => {
    const jumpM = toM - (best === undefined ? startM : stations[best].alongM);
    if (Math.abs(jumpM) < 2 * REACH_M) return JUMP_COST / 2;
    const share = jumpM / course.lengthM;
    return (
      JUMP_COST +
      Math.min(Math.max(-2 * share, 0), 1) * BACKWARD_JUMP_COST +
      Math.abs(share) * FAR_JUMP_COST
    );
  };

  const stride = (
    at: Vector,
    nearest: Foot,
    accuracyM: number,
    backwardCostPerM: number,
  ) => {
    const from = stoodAt ?? at;
    const strideM = gapM(from, at);
    const spanM = 1.5 * strideM + 2 * STRIDE_M;
    const scatterM = Math.max(LEAST_SCATTER_M, 0.7 * accuracyM, nearest.offM);
    const errorM = Math.max(STRIDE_ERROR_M, 0.5 * strideM);
    const reachM = gapM(at, stations[nearest.index]) + REACH_M;
    // Far off, a ring of this width would take in much of the course.
    const near =
      nearest.offM > 10 * REACH_M
        ? [nearest.index]
        : course.stationsWithin(at, reachM);

    let oldest = 0;
    const next = near.map(index => {
      const station = stations[index];
      // Where the last station would be, had the walker kept the same offset.
      const expected = {
        x: station.x - at.x + from.x,
        y: station.y - at.y + from.y,
        z: station.z - at.z + from.z,
      };
      let cost = jumpCost(station.alongM);
      while (
        oldest < guesses.length &&
        stations[guesses[oldest].index].alongM < station.alongM - spanM
      ) {
        oldest++;
      }
      for (let each = oldest; each < guesses.length; each++) {
        const guess = guesses[each];
        const before = stations[guess.index];
        const gainM = station.alongM - before.alongM;
        if (gainM < -spanM) break;
        if (guess.cost >= cost) continue;
        const error = gapM(before, expected) / errorM;
        cost = Math.min(
          cost,
          guess.cost +
            Math.min(0.5 * error * error, WORST_STRIDE_COST) +
            Math.min(Math.max(-gainM, 0) * backwardCostPerM, JUMP_COST / 2) +
            Math.max(gainM - strideM - STRIDE_M, 0) * SKIP_COST_PER_M,
        );
      }
      const offset = gapM(at, station) / scatterM;
      return {index, cost: cost + OFFSET_COST * offset * offset};
    });

    const winner = next.reduce((a, b) => (b.cost < a.cost ? b : a));
    const least = winner.cost;
    for (const guess of next) guess.cost -= least;
    guesses = next;
    best = winner.index;
    stoodAt = at;
    return best;
  };

  /** With `mayRetrace`, walking backwards is no evidence against a place. */
  return (
    at: Vector,
    nearest: Foot,
    accuracyM: number,
    isMoving: boolean,
    mayRetrace: boolean,
  ) => {
    const index =
      best === undefined || (isMoving && gapM(stoodAt ?? at, at) >= STRIDE_M)
        ? stride(at, nearest, accuracyM, mayRetrace ? 0 : BACKWARD_COST_PER_M)
        : best;
    return course.footBetween(at, index - 1, index + 3);
  };
};
