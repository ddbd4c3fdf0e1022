import {createPacer} from '@/model/async/pacer';
import type {LatLon} from '@/model/geo/types';
import {
  between,
  gapM,
  shareNearest,
  vectorOf,
  type Vector,
} from '@/model/guidance/space';

/** Ends this near each other meet. */
export const MEETING_M = 50;
/** A piece shorter than this, and than the way to it, is a stray. */
const STRAY_M = 100;
/** A recording's short piece is no stray if there was time to walk to it. */
const WALK_M_PER_S = 2;
const LONGEST_WALK_S = 3600;
/** Places sampled along a piece, for its length and for what it runs beside. */
const MOST_SAMPLES = 200;

type Piece<Point> = {
  points: Point[];
  /** Its place in the file. */
  index: number;
  isBackward: boolean;
  head: Vector;
  tail: Vector;
  samples: Vector[];
  lengthM: number;
};

const pieceOf = <Point extends LatLon>(points: Point[], index: number) => {
  const last = points.length - 1;
  const steps = Math.min(last, MOST_SAMPLES);
  const samples = Array.from({length: steps + 1}, (_, step) =>
    vectorOf(points[step && Math.round((step * last) / steps)]),
  );
  const lengthM = samples.reduce(
    (sum, to, at) => sum + (at && gapM(samples[at - 1], to)),
    0,
  );
  const [head, tail] = [samples[0], samples[steps]];
  return {points, index, isBackward: false, head, tail, samples, lengthM};
};

const turned = <Point>(piece: Piece<Point>): Piece<Point> => ({
  ...piece,
  isBackward: !piece.isBackward,
  head: piece.tail,
  tail: piece.head,
});

const ringGapsM = (pieces: Piece<unknown>[]) =>
  pieces.reduce(
    (sum, {tail}, at) =>
      sum + gapM(tail, pieces[(at + 1) % pieces.length].head),
    0,
  );

const isStray = ({lengthM}: Piece<unknown>, apartM: number) =>
  apartM > MEETING_M && lengthM < Math.min(apartM, STRAY_M);

/** A variant or a spur: one of its ends lies on the line, far from the line's own. */
const branchesOff = (chain: Piece<unknown>[], at: Vector, apartM: number) =>
  apartM > 2 * MEETING_M &&
  chain.some(({samples}) =>
    samples.some((to, index) => {
      const from = samples[index - 1] ?? to;
      const foot = between(from, to, shareNearest(from, to, at));
      return gapM(foot, at) < MEETING_M / 2;
    }),
  );

/** The piece that comes nearest to an end of the chain. The file's order settles near ties. */
const nearestTo = <Point>(chain: Piece<Point>[], loose: Set<Piece<Point>>) => {
  const [first, last] = [chain[0], chain[chain.length - 1]];
  let best = {piece: first, isAfter: true, turns: false, apartM: 0};
  let least = Infinity;
  for (const piece of loose) {
    for (let way = 0; way < 4; way++) {
      const [isAfter, turns] = [way < 2, way % 2 === 1];
      const apartM = gapM(
        isAfter ? last.tail : first.head,
        isAfter === turns ? piece.tail : piece.head,
      );
      const isNext =
        piece.index === (isAfter ? last.index + 1 : first.index - 1);
      const cost =
        apartM + (turns ? MEETING_M / 2 : 0) + (isNext ? 0 : MEETING_M);
      if (cost >= least) continue;
      least = cost;
      best = {piece, isAfter, turns, apartM};
    }
  }
  return best;
};

/** Most of its length keeps its stored direction, unless that is a near tie and the file's order says otherwise. */
const oriented = <Point>(chain: Piece<Point>[]) => {
  let [votes, totalM] = [0, 0];
  for (const {lengthM, isBackward} of chain) {
    votes += isBackward ? -lengthM : lengthM;
    totalM += lengthM;
  }
  const order = Math.sign(chain[chain.length - 1].index - chain[0].index);
  return votes + 0.9 * totalM * order < 0 ? chain.map(turned).reverse() : chain;
};

const byEnds = async <Point>(pieces: Piece<Point>[]) => {
  const pace = createPacer();
  const chain = [pieces.reduce((a, b) => (b.lengthM > a.lengthM ? b : a))];
  const loose = new Set(pieces);
  loose.delete(chain[0]);
  while (loose.size > 0) {
    const {piece, isAfter, turns, apartM} = nearestTo(chain, loose);
    loose.delete(piece);
    const link = turns ? turned(piece) : piece;
    const isLeftOut =
      isStray(piece, apartM) ||
      [piece.head, piece.tail].some(end => branchesOff(chain, end, apartM));
    if (!isLeftOut) chain[isAfter ? 'push' : 'unshift'](link);
    await pace();
  }
  return oriented(chain);
};

/**
 * Puts a line's pieces in walking order and direction, and leaves out strays.
 * A recording's times give the order; other files often store pieces anyhow.
 */
export const chainPaths = async <Point extends LatLon & {time?: number}>(
  paths: Point[][],
): Promise<Point[][]> => {
  if (paths.length < 2) return paths;
  const pace = createPacer();
  const pieces: Piece<Point>[] = [];
  for (const path of paths) {
    pieces.push(pieceOf(path, pieces.length));
    await pace();
  }
  const gapBefore = (at: number) =>
    pieces[at - 1] && pieces[at]
      ? gapM(pieces[at - 1].tail, pieces[at].head)
      : Infinity;
  if (pieces.every((_, at) => at === 0 || gapBefore(at) <= MEETING_M)) {
    return paths;
  }

  const isRecording = paths.every(
    (path, at) =>
      at === 0 || (path[0].time ?? NaN) > (paths[at - 1].at(-1)?.time ?? NaN),
  );
  const wasWalkedTo = (at: number) => {
    const [from, to] = [paths[at - 1]?.at(-1), paths[at]?.[0]];
    const gapS = ((to?.time ?? NaN) - (from?.time ?? NaN)) / 1000;
    return gapS <= LONGEST_WALK_S && gapBefore(at) <= WALK_M_PER_S * gapS;
  };
  const inFileOrder = pieces.filter(
    (piece, at) =>
      !isStray(piece, Math.min(gapBefore(at), gapBefore(at + 1))) ||
      (isRecording && (wasWalkedTo(at) || wasWalkedTo(at + 1))),
  );
  let chain = inFileOrder;
  if (!isRecording || chain.length === 0) {
    chain = await byEnds(pieces);
    // A round trip with a gap chains as well from the gap as from its start.
    const isRoundTrip =
      inFileOrder.length > 1 &&
      gapM(inFileOrder[0].head, inFileOrder.at(-1)!.tail) <= MEETING_M &&
      ringGapsM(inFileOrder) <= ringGapsM(chain) + MEETING_M;
    if (isRoundTrip) chain = inFileOrder;
  }
  return chain.map(({points, isBackward}) =>
    isBackward ? [...points].reverse() : points,
  );
};
