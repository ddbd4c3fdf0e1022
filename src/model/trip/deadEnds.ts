import {forEachPaced} from '@/model/async/forEachPaced';
import {gapM, vectorOf, type Vector} from '@/model/guidance/space';
import {travelledPaths} from '@/model/recording/jumpFilter';
import type {TrackPoint} from '@/model/records/types';

/** Two passes over one spot lie no further apart than their errors, within these limits. */
const LEAST_REACH_M = 10;
const MOST_REACH_M = 20;
/** More, and one pass lies above the other, as on a cliff or a bridge. */
const SAME_HEIGHT_M = 30;
/** A cut must save this much, so that a receiver's jitter makes none. */
const LEAST_SAVING_M = 20;
/** Of passes this close, only the nearest to the start is worth stepping to. */
const CROWDED_M = 2.5;
/** After a break this wide, the line may be going on from before a receiver's fault. */
const WIDE_BREAK_M = 200;
const CELL_M = 2 * MOST_REACH_M;

type Step = {
  point: TrackPoint;
  at: Vector;
  /** Of the best way from here to the start. */
  costM: number;
  before?: Step;
  isCut: boolean;
};

const cellsAlong = (metres: number, reachM: number) => [
  ...new Set([-reachM, reachM].map(by => Math.floor((metres + by) / CELL_M))),
];

const cellsAround = ({x, y, z}: Vector, reachM: number) =>
  cellsAlong(x, reachM).flatMap(i =>
    cellsAlong(y, reachM).flatMap(j =>
      cellsAlong(z, reachM).map(k => `${i} ${j} ${k}`),
    ),
  );

const isSameSpot = (a: TrackPoint, b: TrackPoint, apartM: number) =>
  apartM <= Math.max((a.accuracyM ?? 0) + (b.accuracyM ?? 0), LEAST_REACH_M) &&
  apartM <= MOST_REACH_M &&
  !(Math.abs((a.ele ?? NaN) - (b.ele ?? NaN)) > SAME_HEIGHT_M);

/** Of the earlier lines' ends, the one from which a line that starts `at` goes on. */
const endBefore = (ends: Step[], at: Vector) => {
  const last = ends.at(-1);
  if (!last || gapM(last.at, at) <= WIDE_BREAK_M) return last;
  return ends.reduce((a, b) => (gapM(b.at, at) <= gapM(a.at, at) ? b : a));
};

/**
 * The shortest way from a track's start to its end that keeps to walked ground.
 * It steps between two passes only where they meet, and a step costs its length
 * squared, so a switchback is followed and not crossed. Each cut begins a segment.
 * Wild fixes go first: one repeat of the start's position would cut out the whole walk.
 */
export const withoutDeadEnds = async (points: readonly TrackPoint[]) => {
  const cells = new Map<string, Step[]>();
  let last: Step | undefined;
  const ends: Step[] = [];

  const add = (point: TrackPoint, index: number) => {
    const at = vectorOf(point);
    const isCut = index === 0 && !!last;
    const before = isCut ? endBefore(ends, at) : last;
    const costM = before ? before.costM + gapM(before.at, at) : 0;
    const step: Step = {point, at, costM, before, isCut};
    let isCrowded = false;
    for (const cell of cellsAround(at, MOST_REACH_M)) {
      for (const other of cells.get(cell) ?? []) {
        const apartM = gapM(other.at, at);
        if (!isSameSpot(other.point, point, apartM)) continue;
        isCrowded ||= apartM < CROWDED_M;
        const cutM = other.costM + LEAST_SAVING_M + apartM ** 2;
        if (cutM < step.costM) {
          Object.assign(step, {costM: cutM, before: other, isCut: true});
        }
      }
    }
    last = step;
    if (isCrowded) return;
    const [own] = cellsAround(at, 0);
    if (!cells.get(own)?.push(step)) cells.set(own, [step]);
  };
  for (const path of await travelledPaths(points)) {
    await forEachPaced(path, add);
    if (last) ends.push(last);
  }

  const way: Step[] = [];
  for (let step = last; step; step = step.before) way.push(step);
  let cuts = 0;
  return way.reverse().map(({point, isCut}) => {
    if (isCut) cuts++;
    return {...point, segment: cuts};
  });
};
