import {forEachPaced} from '@/model/async/forEachPaced';
import type {Job} from '@/model/async/pacer';
import {distanceM} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import type {GapCause, TrackPoint} from '@/model/records/types';

/** The recorder keeps a fix every 10 s even at rest. */
export const SHORTEST_GAP_MS = 30_000;
/** Other loggers write a point only now and then, and none at rest. */
const USUAL_STEPS = 10;
const SHORTEST_UNEXPLAINED_MS = 120_000;
const SHORTEST_UNEXPLAINED_M = 100;
/** More is a wrong date. */
const LONGEST_GAP_MS = 365 * 86_400_000;
const MOST_SAMPLED_STEPS = 101;

/** The most telling first. */
const CAUSES: GapCause[] = [
  'pause',
  'locationOff',
  'restart',
  'poorSignal',
  'noSignal',
];

export type TrackGap = {
  from: LatLon;
  to: LatLon;
  startTime: number;
  lengthMs: number;
  acrossM: number;
  cause?: GapCause;
};

const stepMs = (from: TrackPoint, to: TrackPoint) =>
  (to.time ?? NaN) - (from.time ?? NaN);

const usualStepMs = (points: readonly TrackPoint[]) => {
  const count = Math.min(points.length - 1, MOST_SAMPLED_STEPS);
  const steps = Array.from({length: count}, (_, sample) => {
    const at = Math.floor((sample * (points.length - 1)) / count);
    return stepMs(points[at], points[at + 1]) || 0;
  });
  return steps.sort((a, b) => a - b)[Math.floor(count / 2)] ?? 0;
};

/** The times at which a track has no points, with the cause where the recorder noted one. */
export const findTrackGaps = async (
  points: readonly TrackPoint[],
  job?: Job,
) => {
  const gaps: TrackGap[] = [];
  const unexplainedMs = Math.max(
    SHORTEST_UNEXPLAINED_MS,
    USUAL_STEPS * usualStepMs(points),
  );
  const visit = (to: TrackPoint, index: number) => {
    const from = points[index - 1] ?? to;
    const lengthMs = stepMs(from, to);
    const cause = to.gapCause;
    if (from.time === undefined || lengthMs > LONGEST_GAP_MS) return;
    if (!(lengthMs >= (cause ? SHORTEST_GAP_MS : unexplainedMs))) return;
    const acrossM = distanceM(from, to);
    if (cause || acrossM >= SHORTEST_UNEXPLAINED_M) {
      gaps.push({from, to, startTime: from.time, lengthMs, acrossM, cause});
    }
  };
  await forEachPaced(points, visit, job);
  return gaps;
};

/** Notes why no point was kept for a while, on the point that ends the gap. */
export const createGapMarker = (
  onGap: (gap: {lengthMs: number; cause: GapCause}) => void,
  lastStored?: TrackPoint,
) => {
  let last = lastStored;
  let suspected: GapCause = 'noSignal';
  return {
    /** Of several troubles in one gap, the most telling is its cause. */
    suspect(cause: GapCause) {
      if (CAUSES.indexOf(cause) < CAUSES.indexOf(suspected)) suspected = cause;
    },
    mark(point: TrackPoint): TrackPoint {
      const lengthMs = last ? stepMs(last, point) : 0;
      const cause = suspected;
      last = point;
      suspected = 'noSignal';
      if (!(lengthMs >= SHORTEST_GAP_MS)) return point;
      if (cause !== 'pause') onGap({lengthMs, cause});
      return {...point, gapCause: cause};
    },
  };
};

export type GapMarker = ReturnType<typeof createGapMarker>;
