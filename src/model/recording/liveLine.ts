import type {FeatureCollection} from 'geojson';

import {linesOf} from '@/model/recording/lineFeatures';
import {segmentsOf} from '@/model/records/geometry';
import type {TrackPoint} from '@/model/records/types';

const BLOCK_POINTS = 1000;
const TIP_POINTS = 25;

export type LinePiece = {id: string; data: FeatureCollection};

/**
 * A growing track as pieces for the map. A new point changes only the short
 * tip; full blocks keep their identity, so they are never sent again.
 */
export const createLiveLine = (stored: readonly TrackPoint[] = []) => {
  const points = [...stored];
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
    const blocks = Math.floor(points.length / BLOCK_POINTS);
    const tipFrom = points.length - (points.length % TIP_POINTS);
    return [
      ...Array.from({length: blocks}, (_, block) =>
        piece(`${block}`, block * BLOCK_POINTS, (block + 1) * BLOCK_POINTS),
      ),
      piece('recent', blocks * BLOCK_POINTS, tipFrom),
      piece('tip', tipFrom, points.length),
    ];
  };
  let pieces: LinePiece[] | undefined;

  return {
    add(added: readonly TrackPoint[]) {
      for (const point of added) points.push(point);
      pieces = undefined;
    },
    count: () => points.length,
    /** Built only when asked for, so never in the background. */
    pieces: () => (pieces ??= cut()),
  };
};

export type LiveLine = ReturnType<typeof createLiveLine>;
