import fc from 'fast-check';

import {
  evenStops,
  fitStops,
  heightRangeIn,
  nextStop,
  SPECTRUM,
} from '@/model/palette/stops';
import {createMadeUpHeights} from '@testing/madeUpHeights';

test('a fit covers its range in distinct whole centimetres', () =>
  fc.assert(
    fc.property(
      fc.integer({min: -40_000, max: 500_000}),
      fc.nat(300_000),
      (lowCm, spanCm) => {
        const range = {lowM: lowCm / 100, highM: (lowCm + spanCm) / 100};
        const stops = fitStops(SPECTRUM, range, false);
        const cms = stops.map(({eleM}) => Math.round(eleM * 100));
        expect(stops.map(({eleM}) => eleM)).toEqual(cms.map(cm => cm / 100));
        expect(stops.map(({color}) => color)).toEqual(SPECTRUM);
        expect(new Set(cms).size).toBe(SPECTRUM.length);
        expect(cms[0]).toBeLessThanOrEqual(lowCm);
        expect(cms[6]).toBeGreaterThanOrEqual(lowCm + spanCm);
        expect(cms[6] - cms[0]).toBeLessThanOrEqual(1.15 * spanCm + 6);
      },
    ),
  ));

test('a fit takes whole metres where they waste little', () => {
  const stops = fitStops(SPECTRUM, {lowM: 2.4, highM: 31.2}, false);
  expect(stops.map(({eleM}) => eleM)).toEqual([2, 7, 12, 17, 22, 27, 32]);
});

test('centimetre steps stay exact on a summit', () => {
  const stops = evenStops(['#000000', '#ff8040'], 3775.99, 0.01, 3);
  expect(stops).toEqual([
    {eleM: 3775.99, color: '#000000'},
    {eleM: 3776, color: '#804020'},
    {eleM: 3776.01, color: '#ff8040'},
  ]);
  expect(nextStop(stops).eleM).toBe(3776.02);
});

test('the range of a view leaves out the sea', async () => {
  const view = {lat: 35, lon: 139, zoom: 12, width: 60, height: 60};
  const coast = ((139 + 180) / 360) * 2 ** 23;
  const {elevation} = await createMadeUpHeights({
    dem_png: {ground: x => (x < coast ? null : 40 + (x - coast) / 4)},
  });
  const range = await heightRangeIn(elevation, view);
  expect(range?.lowM).toBeCloseTo(40.5, -0.5);
  expect(range?.highM).toBeCloseTo(69.5, -0.5);
  expect(await heightRangeIn(elevation, {...view, lon: 138.9})).toBeNull();
});
