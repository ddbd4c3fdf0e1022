import fc from 'fast-check';

import {boundsOf, contains} from '@/model/geo/bounds';
import {tileAt, tileBounds, tileKey, tilesIn} from '@/model/geo/mercator';
import {bearingDeg, distanceM, travel, wrapDegrees} from '@/model/geo/sphere';

const between = (min: number, max: number) =>
  fc.integer({min: min * 1e4, max: max * 1e4}).map(n => n / 1e4 + 1e-7);
const place = fc.record({lat: between(-80, 80), lon: between(-180, 179)});

test('travelling keeps the distance and bearing asked for', () => {
  fc.assert(
    fc.property(place, between(0, 360), between(10, 1e5), (from, way, far) => {
      const to = travel(from, way, far);
      expect(distanceM(from, to)).toBeCloseTo(far, 2);
      expect(wrapDegrees(bearingDeg(from, to) - way)).toBeCloseTo(0, 3);
    }),
  );
});

test('a place lies in its own tile', () => {
  fc.assert(
    fc.property(place, fc.nat(19), (at, z) =>
      contains(tileBounds(tileAt(at, z)), at),
    ),
  );
});

test('a path over the antimeridian gets a narrow box with tiles on both sides', () => {
  const box = boundsOf([
    {lat: 1, lon: -179},
    {lat: 2, lon: 179},
  ]);
  expect(box).toEqual({west: 179, east: 181, south: 1, north: 2});
  expect(tilesIn(box, 2).map(tileKey)).toEqual(['2/3/1', '2/0/1']);
});
