export type Range = {min: number; max: number};

/** `xs` ascend. A NaN in `ys` breaks the line. */
export type Samples = {xs: ArrayLike<number>; ys: ArrayLike<number>};

export const rangeOf = (lists: ArrayLike<number>[], leastSpan = 0): Range => {
  let min = Infinity;
  let max = -Infinity;
  for (const list of lists) {
    for (let i = 0; i < list.length; i++) {
      if (list[i] < min) min = list[i];
      if (list[i] > max) max = list[i];
    }
  }
  if (min > max) return {min: 0, max: leastSpan || 1};
  const span = Math.max(max - min, leastSpan) || 1;
  const lowest = (min + max - span) / 2;
  const from = min >= 0 ? Math.max(0, lowest) : lowest;
  return {min: from, max: from + span};
};

/** The largest of 1, 2 or 5 times a power of ten that is at most `limit`. */
export const roundDown = (limit: number) => {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find(step => step * power <= limit) ?? 1);
};

/** Round multiples of `unit` within the range, at least `least` of them. */
export const ticksOf = ({min, max}: Range, least: number, unit = 1) => {
  const step = roundDown((max - min) / unit / least) * unit;
  const first = Math.ceil(min / step);
  const count = Math.floor(max / step) - first + 1;
  return Array.from({length: count}, (_, i) => (first + i) * step);
};

/** Ticks are round, so "2.00 km" is "2 km". */
export const tickLabel = (text: string) =>
  text.replace(/\.0+\b|(\.\d*[1-9])0+\b/, '$1');

/**
 * Unbroken runs of [x, y] in pixels. Each pixel column keeps its lowest and
 * highest sample, so a long track is quick to draw and loses no summit.
 */
export const plotRuns = (
  {xs, ys}: Samples,
  toX: (x: number) => number,
  toY: (y: number) => number,
) => {
  const runs: [number, number][][] = [];
  let run: [number, number][] = [];
  for (let i = 0; i < xs.length;) {
    if (Number.isNaN(ys[i])) {
      if (run.length > 0) run = [];
      i++;
      continue;
    }
    if (run.length === 0) runs.push(run);
    const column = Math.floor(toX(xs[i]));
    let low = i;
    let high = i;
    for (i++; i < xs.length && toX(xs[i]) < column + 1; i++) {
      if (Number.isNaN(ys[i])) break;
      if (ys[i] < ys[low]) low = i;
      if (ys[i] > ys[high]) high = i;
    }
    for (const kept of new Set([Math.min(low, high), Math.max(low, high)])) {
      run.push([toX(xs[kept]), toY(ys[kept])]);
    }
  }
  return runs;
};
