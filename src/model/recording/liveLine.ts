import type {FeatureCollection} from 'geojson';

import {createJumpFilter} from '@/model/recording/jumpFilter';
import {linesOf} from '@/model/recording/lineFeatures';
import {segmentsOf} from '@/model/records/geometry';
import type {TrackPoint} from '@/model/records/types';

const BLOCK_POINTS = 5000;
/** The points after the last full block, each piece growing by its step. */
const GROWING = [
  {id: 'older', step: 250},
  {id: 'recent', step: 25},
  {id: 'tip', step: 1},
];

export type LinePiece = {id: string; data: FeatureCollection};

/**
 * A growing track as pieces for the map. A new point changes only the short
 * tip; full blocks keep their identity, so they are never sent again.
 */
export const createLiveLine = (stored: readonly TrackPoint[] = []) => {
  const points: TrackPoint[] = [];
  let segment = 0;
  let count = 0;
  const filter = createJumpFilter(({lat, lon}, startsLine) => {
    if (startsLine) segment++;
    points.push({lat, lon, segment});
  });
  const built = new Map<string, LinePiece & {from: number; to: number}>();

  const piece = (id: string, from: number, to: number): LinePiece => {
    const known = built.get(id);
    if (known?.from === from && known.to === to) return known;
    // It starts on the last point of the piece before.
    const data = linesOf(segmentsOf(points.slice(Math.max(from - 1, 0), to)));
    const fresh = {id, data, from, to};
    built.set(id, fresh);
    return fresh;
  };

  const cut = () => {
    let from = points.length - (points.length % BLOCK_POINTS);
    const blocks = Array.from({length: from / BLOCK_POINTS}, (_, block) =>
      piece(`${block}`, block * BLOCK_POINTS, (block + 1) * BLOCK_POINTS),
    );
    const rest = GROWING.map(({id, step}) => {
      const start = from;
      from = points.length - (points.length % step);
      return piece(id, start, from);
    });
    return [...blocks, ...rest];
  };
  let pieces: LinePiece[] | undefined;

  const add = (added: readonly TrackPoint[]) => {
    added.forEach(filter.add);
    count += added.length;
    pieces = undefined;
  };
  add(stored);

  return {
    add,
    count: () => count,
    /** Built only when asked for, so never in the background. */
    pieces: () => (pieces ??= cut()),
  };
};

export type LiveLine = ReturnType<typeof createLiveLine>;
