import {EXTENT, type Way} from '@/model/routing/ways';

/** A vertex of a tile's ways. Ways that meet share one. */
export type Node = {
  x: number;
  y: number;
  /** Its place in its tile's list. */
  index: number;
  /** The level of the first way through it. */
  level: number;
  links: Link[];
};

export type Link = {to: Node; level: number};

export type Segment = {
  from: Node;
  to: Node;
  level: number;
  /** Where other ways meet it, by the share of its length. */
  joins?: {share: number; node: Node}[];
};

const WAYS_PER_PAUSE = 64;

const isInside = (x: number, y: number) =>
  x >= 0 && x <= EXTENT && y >= 0 && y <= EXTENT;

/** The shares of a step between which it lies in the tile (Liang and Barsky's clipping). */
const sharesInside = (x: number, y: number, runX: number, runY: number) => {
  let first = 0;
  let last = 1;
  for (const [start, run] of [
    [x, runX],
    [y, runY],
  ]) {
    if (run === 0 && (start < 0 || start > EXTENT)) return undefined;
    if (run === 0) continue;
    const [near, far] = [-start / run, (EXTENT - start) / run];
    first = Math.max(first, Math.min(near, far));
    last = Math.min(last, Math.max(near, far));
  }
  return first < last ? [first, last] : undefined;
};

/** Cuts ways at their tile's edges, into straight segments that share their nodes. */
export const cutIntoSegments = async (
  ways: Way[],
  pace: () => Promise<void>,
) => {
  const nodes: Node[] = [];
  const byPlace = new Map<number, Node>();
  const segments: Segment[] = [];
  /** Where a way really ends, and was not cut. */
  const ends: {node: Node; level: number}[] = [];

  /** A way's end is shared across levels, as that is where a bridge lands. */
  const nodeAt = (x: number, y: number, level: number, isEnd = false) => {
    const column = (x + 0.5) | 0;
    const row = (y + 0.5) | 0;
    const key = ((isEnd ? 0 : level) * 2 * EXTENT + column) * 2 * EXTENT + row;
    let node = byPlace.get(key);
    if (!node) {
      node = {x: column, y: row, index: nodes.length, level, links: []};
      nodes.push(node);
      byPlace.set(key, node);
    }
    return node;
  };

  const addWay = ({points, level}: Way) => {
    const last = points.length - 1;
    let before: Node | undefined;
    for (let index = 0; index <= last; index++) {
      const {x, y} = points[index];
      const isEnd = index === 0 || index === last;
      const node = isInside(x, y) ? nodeAt(x, y, level, isEnd) : undefined;
      if (node && isEnd) ends.push({node, level});
      let from = before;
      let to = node;
      before = node;
      if (index === 0) continue;
      if (!from || !to) {
        const start = points[index - 1];
        const runX = x - start.x;
        const runY = y - start.y;
        const cuts = sharesInside(start.x, start.y, runX, runY)?.map(share =>
          nodeAt(start.x + runX * share, start.y + runY * share, level),
        );
        from ??= cuts?.[0];
        to ??= cuts?.[1];
      }
      if (from && to && from !== to) segments.push({from, to, level});
    }
  };

  for (let index = 0; index < ways.length; index++) {
    if (index % WAYS_PER_PAUSE === 0) await pace();
    addWay(ways[index]);
  }
  return {nodes, segments, ends, nodeAt};
};

/** How far along a segment, from 0 to 1, the place nearest to x, y lies, and how far off. */
export const footOn = (from: Node, to: Node, x: number, y: number) => {
  const runX = to.x - from.x;
  const runY = to.y - from.y;
  const along =
    ((x - from.x) * runX + (y - from.y) * runY) /
    (runX * runX + runY * runY || 1);
  const share = along < 0 ? 0 : along > 1 ? 1 : along;
  const offX = from.x + runX * share - x;
  const offY = from.y + runY * share - y;
  return {share, off: Math.sqrt(offX * offX + offY * offY)};
};
