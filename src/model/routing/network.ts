import {
  cutIntoSegments,
  footOn,
  type Node,
  type Segment,
} from '@/model/routing/segments';
import {EXTENT, type Way} from '@/model/routing/ways';

/** One tile's ways as a graph. */
export type Network = {
  nodes: Node[];
  /** The nodes on the tile's edges, where ways go on in the next tile. */
  exits: Node[];
};

/** Tiles drop the vertex that a junction shares, so an end this near a way meets it. */
const JOIN_M = 1.5;
const CELL = 64;
const CELLS_A_ROW = EXTENT / CELL + 1;
const STEPS_PER_PAUSE = 256;

const cellAt = (units: number) =>
  units < 0 ? 0 : units > EXTENT ? CELLS_A_ROW - 1 : (units / CELL) | 0;

const addJoin = (segment: Segment, share: number, node: Node) => {
  if (node !== segment.from && node !== segment.to) {
    (segment.joins ??= []).push({share, node});
  }
};

type NodeAt = (x: number, y: number, level: number) => Node;

const joinIfCrossing = (a: Segment, b: Segment, nodeAt: NodeAt) => {
  const {from, to} = a;
  if (from === b.to || to === b.from || from === b.from || to === b.to) return;
  const runX = to.x - from.x;
  const runY = to.y - from.y;
  const otherX = b.to.x - b.from.x;
  const otherY = b.to.y - b.from.y;
  const cross = runX * otherY - runY * otherX;
  const apartX = b.from.x - from.x;
  const apartY = b.from.y - from.y;
  const share = (apartX * otherY - apartY * otherX) / cross;
  if (!(share >= 0 && share <= 1)) return;
  const otherShare = (apartX * runY - apartY * runX) / cross;
  if (otherShare < 0 || otherShare > 1) return;
  const node = nodeAt(from.x + runX * share, from.y + runY * share, 0);
  addJoin(a, share, node);
  addJoin(b, otherShare, node);
};

const link = (from: Node, to: Node, level: number) => {
  if (from === to) return;
  from.links.push({to, level});
  to.links.push({to: from, level});
};

const linkAlong = ({from, to, level, joins}: Segment) => {
  let last = from;
  if (joins) {
    for (const {node} of joins.sort((a, b) => a.share - b.share)) {
      link(last, node, level);
      last = node;
    }
  }
  link(last, to, level);
};

/**
 * Joins a tile's ways where they cross on the ground, and where one ends on
 * another. A bridge or a tunnel meets what it passes only at its ends.
 */
export const buildNetwork = async (
  ways: Way[],
  unitM: number,
  pace: () => Promise<void>,
): Promise<Network> => {
  const {nodes, segments, ends, nodeAt} = await cutIntoSegments(ways, pace);
  const reach = JOIN_M / unitM;
  const cells = new Array<Segment[] | undefined>(CELLS_A_ROW ** 2).fill(
    undefined,
  );
  const degrees = new Uint16Array(nodes.length);

  const file = (segment: Segment) => {
    const {from, to, level} = segment;
    degrees[from.index]++;
    degrees[to.index]++;
    const left = cellAt((from.x < to.x ? from.x : to.x) - reach);
    const right = cellAt((from.x < to.x ? to.x : from.x) + reach);
    const top = cellAt((from.y < to.y ? from.y : to.y) - reach);
    const bottom = cellAt((from.y < to.y ? to.y : from.y) + reach);
    for (let row = top; row <= bottom; row++) {
      for (let column = left; column <= right; column++) {
        const cell = (cells[row * CELLS_A_ROW + column] ??= []);
        for (let at = 0; level === 0 && at < cell.length; at++) {
          if (cell[at].level === 0) joinIfCrossing(segment, cell[at], nodeAt);
        }
        cell.push(segment);
      }
    }
  };

  const joinEnd = ({node, level}: (typeof ends)[number]) => {
    // Steps that end nowhere else must lead onto the bridge above them.
    const isLoose = degrees[node.index] === 1;
    const cell = cells[cellAt(node.y) * CELLS_A_ROW + cellAt(node.x)] ?? [];
    for (let at = 0; at < cell.length; at++) {
      const segment = cell[at];
      const {from, to} = segment;
      if (from === node || to === node) continue;
      if (segment.level !== level && !isLoose) continue;
      const {share, off} = footOn(from, to, node.x, node.y);
      if (off <= reach) addJoin(segment, share, node);
    }
  };

  const eachPaced = async <Value>(
    values: Value[],
    visit: (value: Value) => void,
  ) => {
    for (let at = 0; at < values.length; at += STEPS_PER_PAUSE) {
      values.slice(at, at + STEPS_PER_PAUSE).forEach(visit);
      await pace();
    }
  };
  await eachPaced(segments, file);
  await eachPaced(ends, joinEnd);
  await eachPaced(segments, linkAlong);
  return {
    nodes,
    exits: nodes.filter(({x, y}) => x % EXTENT === 0 || y % EXTENT === 0),
  };
};
