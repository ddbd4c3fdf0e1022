import fc from 'fast-check';

import {plotRuns, rangeOf, tickLabel, ticksOf} from '@/model/charts/plot';

test('a thinned line keeps its summit and at most two points a pixel', () => {
  fc.assert(
    fc.property(fc.array(fc.integer(), {minLength: 1, size: 'large'}), ys => {
      const xs = ys.map((_, i) => (10 * i) / ys.length);
      const [run] = plotRuns({xs, ys}, Number, Number);
      expect(run.length).toBeLessThanOrEqual(20);
      expect(Math.max(...run.map(([, y]) => y))).toBe(Math.max(...ys));
    }),
  );
});

test('an unknown value breaks the line', () => {
  expect(
    plotRuns({xs: [0, 1, 2, 3], ys: [5, NaN, NaN, 6]}, Number, Number),
  ).toEqual([[[0, 5]], [[3, 6]]]);
});

test('flat ground still gets an axis with round ticks', () => {
  expect(ticksOf(rangeOf([[101, 101]], 20), 2)).toEqual([100, 110]);
});

test('a tick drops the zeros that end its decimals', () => {
  expect(
    ['2.00 km', '1.50 km', '1.05 km', '1,000 m', '0:10:00'].map(tickLabel),
  ).toEqual(['2 km', '1.5 km', '1.05 km', '1,000 m', '0:10:00']);
});
