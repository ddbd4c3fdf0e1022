import fc from 'fast-check';

import {createPacer} from '@/model/async/pacer';
import {
  blocksAlong,
  blocksIn,
  boundsOfBlocks,
  CORRIDOR_M,
  countBlocks,
  rangeAround,
  rangeBetween,
} from '@/model/downloads/blocks';
import {LEAST_DETAIL} from '@/model/downloads/contents';
import {estimate, MAX_BLOCKS} from '@/model/downloads/estimate';
import {defaultLayerIds} from '@/model/downloads/plan';
import {centreOf} from '@/model/geo/bounds';
import {tileAt} from '@/model/geo/mercator';
import {distanceM, travel} from '@/model/geo/sphere';

const between = (min: number, max: number) =>
  fc.double({min, max, noNaN: true});
const place = fc.record({
  lat: between(-70, 70),
  lon: fc.oneof(between(-179.9, 179.9), between(179.95, 179.999)),
});
const bearing = between(0, 360);

test('a rectangle holds both corners, the short way round', () =>
  fc.assert(
    fc.property(place, bearing, between(0, 20e3), (corner, course, metres) => {
      const opposite = travel(corner, course, metres);
      const range = rangeBetween(corner, opposite);
      const blocks = blocksIn(range);
      expect(blocks).toHaveLength(countBlocks(range));
      expect(blocks.length).toBeLessThan(200);
      expect(blocks).toContainEqual(tileAt(opposite, 13));
      expect(blocks).toContainEqual(tileAt(corner, 13));
      const middle = centreOf(boundsOfBlocks(blocks));
      expect(distanceM(middle, corner)).toBeLessThan(20e3);
      expect(countBlocks(rangeAround(corner))).toBe(4);
    }),
  ));

test('the blocks along a leg hold its whole corridor', () =>
  fc.assert(
    fc.asyncProperty(
      place,
      bearing,
      bearing,
      between(0, 1),
      async (start, course, aside, share) => {
        const line = [start, travel(start, course, 12e3)];
        const blocks = await blocksAlong([line], 500, createPacer());
        const onLeg = travel(start, course, 12e3 * share);
        const astray = travel(onLeg, aside, CORRIDOR_M * 0.97);
        expect(blocks).toContainEqual(tileAt(astray, 13));
        expect(blocks.length).toBeLessThan(40);
      },
    ),
  ));

test('a route twice round the world is cut short and refused', async () => {
  const line = [-170, -20, 130, -80, 70, -140].map((lon, at) => ({
    lat: 5 * at,
    lon,
  }));
  const blocks = await blocksAlong([line], MAX_BLOCKS, createPacer());
  expect(blocks.length).toBeLessThan(MAX_BLOCKS + 10);
  expect(estimate({...LEAST_DETAIL, blocks, layerIds: []}).isOverLimit).toBe(
    true,
  );
});

test.each([
  ['Takao', 35.63, 139.24, true],
  ['Tsushima', 34.4, 129.3, true],
  ['Rishiri', 45.18, 141.24, true],
  ['Yonaguni', 24.45, 123, true],
  ['Goto', 32.65, 128.7, true],
  ['Seoraksan', 38.12, 128.47, false],
  ['Hallasan', 33.36, 126.53, false],
  ['Innsbruck', 47.27, 11.39, false],
])(
  'the standard map is in the default download at %s: %s, %s, %s',
  (_, lat, lon, isIn) => {
    const blocks = [tileAt({lat, lon}, 13)];
    expect(defaultLayerIds([], {blocks})).toEqual(isIn ? ['gsi-std'] : []);
  },
);
