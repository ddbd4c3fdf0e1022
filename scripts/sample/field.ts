/** Metres east and south of the middle of the sample's block. */
export type Spot = [x: number, y: number];

/** A square of heights in metres. The sea is at or below 0. */
export type Field = {size: number; cellM: number; h: Float32Array};

export const clamp = (value: number, low = 0, high = 1) =>
  Math.min(high, Math.max(low, value));

export const mix = (from: number, to: number, share: number) =>
  from + (to - from) * share;

export const smoothstep = (from: number, to: number, value: number) => {
  const t = clamp((value - from) / (to - from));
  return t * t * (3 - 2 * t);
};

export const gap = (a: Spot, b: Spot) => Math.hypot(a[0] - b[0], a[1] - b[1]);

export const spotOf = ({size, cellM}: Field, i: number): Spot => [
  ((i % size) + 0.5 - size / 2) * cellM,
  (Math.floor(i / size) + 0.5 - size / 2) * cellM,
];

export const cellAt = ({size, cellM}: Field, [x, y]: Spot) =>
  Math.floor(y / cellM + size / 2) * size + Math.floor(x / cellM + size / 2);

export const createField = (
  size: number,
  sideM: number,
  valueAt: (spot: Spot) => number,
): Field => {
  const field = {size, cellM: sideM / size, h: new Float32Array(size * size)};
  field.h = field.h.map((_, i) => valueAt(spotOf(field, i)));
  return field;
};

export const heightAt = ({size, cellM, h}: Field, spot: Spot) => {
  const x = clamp(spot[0] / cellM + size / 2 - 0.5, 0, size - 1.001);
  const y = clamp(spot[1] / cellM + size / 2 - 0.5, 0, size - 1.001);
  const i = Math.floor(y) * size + Math.floor(x);
  const north = mix(h[i], h[i + 1], x % 1);
  return mix(north, mix(h[i + size], h[i + size + 1], x % 1), y % 1);
};

export const resample = (field: Field, size: number) =>
  createField(size, field.size * field.cellM, spot => heightAt(field, spot));

/** A 3×3 binomial filter, repeated. */
export const blur = (field: Field, passes: number): Field => {
  let {h} = field;
  for (let pass = 0; pass < passes; pass++) {
    for (const step of [1, field.size]) {
      const from = h;
      h = from.slice();
      for (let i = step; i < h.length - step; i++) {
        h[i] = (from[i - step] + 2 * from[i] + from[i + step]) / 4;
      }
    }
  }
  return {...field, h};
};

/** Visits the cells of the square that reaches `radiusM` from `centre`. */
export const forCellsNear = (
  field: Field,
  [x, y]: Spot,
  radiusM: number,
  visit: (i: number, spot: Spot) => void,
) => {
  const first = cellAt(field, [x - radiusM, y - radiusM]);
  const span = Math.ceil((2 * radiusM) / field.cellM) + 1;
  for (let row = 0; row < span; row++) {
    for (let column = 0; column < span; column++) {
      const i = first + row * field.size + column;
      visit(i, spotOf(field, i));
    }
  }
};

export const highestNear = (field: Field, centre: Spot, radiusM: number) => {
  let top = cellAt(field, centre);
  forCellsNear(field, centre, radiusM, (i, spot) => {
    if (gap(spot, centre) <= radiusM && field.h[i] > field.h[top]) top = i;
  });
  return spotOf(field, top);
};

/** Spots along a line, no more than `stepM` apart. */
export const densify = (line: Spot[], stepM: number): Spot[] => [
  line[0],
  ...line.slice(1).flatMap((to, n) => {
    const from = line[n];
    const steps = Math.ceil(gap(from, to) / stepM);
    return Array.from({length: steps}, (_, step): Spot => {
      const share = (step + 1) / steps;
      return [mix(from[0], to[0], share), mix(from[1], to[1], share)];
    });
  }),
];

/** A moving mean that keeps both ends. */
export const smoothSeries = (values: number[], reach: number) =>
  values.map((_, n) => {
    const own = Math.min(reach, n, values.length - 1 - n);
    const near = values.slice(n - own, n + own + 1);
    return near.reduce((sum, value) => sum + value) / near.length;
  });

/** Gives each cell within `reachM` of a dense line the height that `shape` returns. */
export const reshapeAlong = (
  field: Field,
  line: Spot[],
  reachM: number,
  shape: (height: number, distanceM: number, index: number) => number,
) => {
  const nearest = new Map<number, {distanceM: number; index: number}>();
  line.forEach((point, index) =>
    forCellsNear(field, point, reachM, (i, spot) => {
      const distanceM = gap(point, spot);
      if (distanceM < (nearest.get(i)?.distanceM ?? reachM)) {
        nearest.set(i, {distanceM, index});
      }
    }),
  );
  for (const [i, {distanceM, index}] of nearest) {
    if (field.h[i] > 0) field.h[i] = shape(field.h[i], distanceM, index);
  }
};
