import type {Direction} from '@/model/panorama/view';

export const FLAG_HEIGHT = 20;
const GAP = 3;
const SHORTEST_POLE = 20;
const TIERS = 6;
/** The names that are tried, which bounds the time that a layout takes. */
const MOST_TRIED = 400;
const COLUMN = 64;

/** A name on a pole. Offsets are in points from the place that it names. */
export type Flag<T> = {item: T; left: number; top: number; width: number};

type Box = {left: number; right: number; top: number; bottom: number};
type Placed = {cloth: Box; pole: Box};

const touch = (a: Box, b: Box) =>
  a.left < b.right + GAP &&
  b.left < a.right + GAP &&
  a.top < b.bottom + GAP &&
  b.top < a.bottom + GAP;

const shifted = (box: Box, by: number): Box => ({
  ...box,
  left: box.left + by,
  right: box.right + by,
});

/** Errs on the wide side for 12-point text; ideographs are square. */
export const flagWidth = (name: string) =>
  [...name].reduce(
    (width, letter) =>
      width + (letter > '\u2e7f' ? 12.5 : /[A-Zmw]/.test(letter) ? 10 : 6.5),
    12,
  );

/**
 * Gives each name, in order, the lowest place where it covers no other name or
 * pole, and drops those that find none. The whole circle is laid out at once,
 * so names hold still while the view turns.
 */
export const layOutFlags = <T extends Direction>(
  items: readonly T[],
  pointsPerDeg: number,
  widthOf: (item: T) => number,
): Flag<T>[] => {
  const circle = 360 * pointsPerDeg;
  const columns = new Map<number, Placed[]>();
  const columnsOf = ({left, right}: Box) => {
    const first = Math.floor((left - GAP) / COLUMN);
    const length = Math.floor((right + GAP) / COLUMN) - first + 1;
    return Array.from({length}, (_, at) => first + at);
  };
  const keep = ({cloth, pole}: Placed) => {
    for (const turn of [-circle, 0, circle]) {
      const copy = {cloth: shifted(cloth, turn), pole: shifted(pole, turn)};
      for (const column of columnsOf(copy.cloth)) {
        columns.set(column, [...(columns.get(column) ?? []), copy]);
      }
    }
  };

  const flags: Flag<T>[] = [];
  for (const item of items.slice(0, MOST_TRIED)) {
    const x = item.bearing * pointsPerDeg;
    const y = -item.angleDeg * pointsPerDeg;
    const width = widthOf(item);
    const span = {left: x - width, right: x + width, top: y, bottom: y};
    const near = columnsOf(span).flatMap(column => columns.get(column) ?? []);
    for (let attempt = 0; attempt < TIERS * 2; attempt++) {
      const bottom =
        y - SHORTEST_POLE - (attempt >> 1) * (FLAG_HEIGHT + GAP + 1);
      const left = attempt % 2 === 0 ? x : x - width;
      const top = bottom - FLAG_HEIGHT;
      const cloth = {left, right: left + width, top, bottom};
      const pole = {left: x, right: x, top, bottom: y};
      if (near.some(other => touch(pole, other.cloth))) break;
      const isTaken = near.some(
        other => touch(cloth, other.cloth) || touch(cloth, other.pole),
      );
      if (isTaken) continue;
      keep({cloth, pole});
      flags.push({item, left: left - x, top: top - y, width});
      break;
    }
  }
  return flags;
};
