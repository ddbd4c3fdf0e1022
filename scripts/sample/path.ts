import TinyQueue from 'tinyqueue';

import {
  cellAt,
  densify,
  heightAt,
  mix,
  reshapeAlong,
  smoothSeries,
  smoothstep,
  spotOf,
  type Field,
  type Spot,
} from '@scripts/sample/field';

const EASY_GRADE = 0.2;
const SPAN = [-2, -1, 0, 1, 2];
const MOVES = SPAN.flatMap(dx => SPAN.map(dy => [dx, dy])).filter(
  ([dx, dy]) => dx % 2 !== 0 || dy % 2 !== 0,
);

/** The way that a walker would wear: short, never steep, and off sheer faces. */
export const findWay = (field: Field, from: Spot, to: Spot): Spot[] => {
  const {size, cellM, h} = field;
  const [start, goal] = [cellAt(field, from), cellAt(field, to)];
  const costs = new Float64Array(h.length).fill(Infinity);
  const previous = new Int32Array(h.length);
  const queue = new TinyQueue([{i: start, cost: 0}], (a, b) => a.cost - b.cost);
  costs[start] = 0;
  for (let at = queue.pop(); at && at.i !== goal; at = queue.pop()) {
    const {i, cost} = at;
    if (cost > costs[i]) continue;
    const face = Math.hypot(h[i + 1] - h[i - 1], h[i + size] - h[i - size]);
    for (const [dx, dy] of MOVES) {
      const next = i + dy * size + dx;
      const runM = Math.hypot(dx, dy) * cellM;
      const effort = ((h[next] - h[i]) / runM / EASY_GRADE) ** 2;
      const total = cost + runM * (1 + effort + (face / cellM) ** 2);
      if (h[next] <= 0 || total >= costs[next]) continue;
      costs[next] = total;
      previous[next] = i;
      queue.push({i: next, cost: total});
    }
  }
  const cells = [goal];
  while (cells[0] !== start) cells.unshift(previous[cells[0]]);
  return cells.map(i => spotOf(field, i));
};

/** Rounds the corners, and gives a spot at least every half metre. */
export const roundOff = (line: Spot[], reachM: number): Spot[] => {
  const dense = densify(line, 0.5);
  const [xs, ys] = [0, 1].map(axis =>
    smoothSeries(
      dense.map(spot => spot[axis]),
      2 * reachM,
    ),
  );
  return xs.map((x, n) => [x, ys[n]]);
};

/** Cuts a level tread into the slope, sunk by long wear. */
export const cutTread = (field: Field, way: Spot[]) => {
  const levels = smoothSeries(
    way.map(spot => heightAt(field, spot)),
    14,
  );
  reshapeAlong(field, way, 5, (height, distanceM, index) =>
    mix(height, levels[index] - 0.7, smoothstep(4.4, 1.6, distanceM)),
  );
};
