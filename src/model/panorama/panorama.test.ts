import fc from 'fast-check';

import {
  METRES_PER_DEGREE,
  RADIANS,
  travel,
  wrapDegrees,
} from '@/model/geo/sphere';
import {cameraDirection, steady} from '@/model/panorama/attitude';
import {FLAG_HEIGHT, layOutFlags} from '@/model/panorama/flags';
import {crestDeg} from '@/model/panorama/horizon';
import {buildPanorama, type Panorama} from '@/model/panorama/panorama';
import {pointsAround} from '@/model/panorama/points';
import {directionOf, moonAt} from '@/model/panorama/sky';
import {SAMPLE_PEAKS} from '@/model/sample/island';
import {aFolder, aPoint, openMemoryRecords} from '@testing/items';
import {madeGround} from '@testing/madeGround';

const TAKAO = {lat: 35.6252, lon: 139.2436};

test('a ridge hides what is low behind it, and nothing is placed behind unknown ground', async () => {
  const centre = {lat: 0, lon: 20};
  // Walls run east and west: 200 m at 5 km, 5,000 m at 60 km.
  const ports = madeGround(lat => {
    const northM = lat * METRES_PER_DEGREE;
    if (northM < -100_000) return NaN;
    if (Math.abs(northM - 5250) < 250) return 200;
    return Math.abs(northM - 62_000) < 2000 ? 5000 : 1;
  });
  const point = (name: string, bearing: number, awayM: number) => ({
    ...travel(centre, bearing, awayM),
    name: {en: name, ja: name},
  });
  const {sightings, horizon, basis, underfoot} = await buildPanorama(ports, {
    centre,
    heightM: 2,
    points: [
      point('valley', 0, 20_000),
      point('summit', 0, 60_600),
      point('beyond the gap', 180, 150_000),
      point('too far', 90, 230_000),
      point('here', 0, 20),
    ],
  });
  expect(sightings).toMatchObject([
    {name: {en: 'summit'}, isHidden: false, angleDeg: expect.closeTo(4.48, 1)},
    {name: {en: 'valley'}, isHidden: true},
  ]);
  expect(underfoot?.name.en).toBe('here');
  expect(crestDeg(horizon, 0)).toBeCloseTo(4.51, 1);
  expect(crestDeg(horizon, 90)).toBeCloseTo(-0.042, 2);
  expect(basis.hasGaps).toBe(true);
});

test('near ridges come first, and a crowd of points leaves the peaks their room', async () => {
  const centre = travel(SAMPLE_PEAKS[0], 180, 9000);
  const ports = madeGround(lat => 1 + Math.max(0, lat - centre.lat) ** 2 * 1e5);
  const points = Array.from({length: 50}, (_, at) => ({
    ...travel(centre, 0, 3000 + at * 10),
    name: {en: `${at}`, ja: `${at}`},
  }));
  const drafts: Panorama[] = [];
  const whole = await buildPanorama(
    ports,
    {centre, heightM: 2, points},
    {},
    draft => drafts.push(draft),
  );
  expect(drafts).toHaveLength(3);
  for (const {horizon} of drafts) {
    expect(crestDeg(horizon, 10)).toBe(
      crestDeg(whole.horizon, 10, horizon.table.width - 1),
    );
  }
  expect(crestDeg(drafts[0].horizon, 0)).toBeLessThan(
    crestDeg(whole.horizon, 0),
  );
  expect(whole.sightings.findIndex(({kind}) => kind === 'peak')).toBe(8);
  expect(whole.sightings.filter(({kind}) => kind === 'point')).toHaveLength(50);
});

test('the user’s shown points within reach serve as peaks', async () => {
  const records = await openMemoryRecords();
  await records.apply({
    items: [
      aPoint('a', {name: 'Hut', lat: 35.7, lon: 139.2, ele: 800}),
      aPoint('b', {
        name: 'Switched off',
        lat: 35.7,
        lon: 139.2,
        isVisible: false,
      }),
      aFolder('old', {isVisible: false}),
      aFolder('inner', {folderId: 'old'}),
      aPoint('d', {name: 'Put away', folderId: 'inner', lat: 35.7, lon: 139.2}),
      aPoint('c', {name: 'Home', lat: 43, lon: 141}),
    ],
  });
  expect(await pointsAround(records, TAKAO)).toEqual([
    {lat: 35.7, lon: 139.2, eleM: 800, name: {en: 'Hut', ja: 'Hut'}},
  ]);
});

test('on 22 December at 16:10 the sun stands over Fuji, seen from Takao', () => {
  const time = new Date('2026-12-22T16:10+09:00');
  expect(directionOf('sun', TAKAO, time)).toEqual({
    bearing: expect.closeTo(237.9, 0.8),
    angleDeg: expect.closeTo(3.5, 1),
  });
});

test('the moon is new over a solar eclipse and full at a lunar one', () => {
  const dallas = {lat: 32.78, lon: -96.8};
  const totality = new Date('2024-04-08T18:42:40Z');
  const sun = directionOf('sun', dallas, totality);
  expect(directionOf('moon', dallas, totality)).toEqual({
    bearing: expect.closeTo(sun.bearing, 1),
    angleDeg: expect.closeTo(sun.angleDeg, 1),
  });
  expect(moonAt(totality).phase).toBe('new');
  expect(moonAt(new Date('2025-09-07T18:12Z'))).toEqual({
    phase: 'full',
    litShare: expect.closeTo(1, 3),
  });
});

test('no two names overlap, across north either, and the weightiest stays', () => {
  const item = fc.record({
    bearing: fc.integer({min: -200, max: 200}).map(n => (n / 10 + 360) % 360),
    angleDeg: fc.integer({min: -5, max: 10}),
    width: fc.integer({min: 30, max: 190}),
  });
  fc.assert(
    fc.property(
      fc.array(item, {minLength: 1, maxLength: 60, size: 'max'}),
      items => {
        const flags = layOutFlags(items, 8, ({width}) => width);
        expect(flags[0].item).toBe(items[0]);
        const boxes = flags.map(({item, left, top, width}) => ({
          x: wrapDegrees(item.bearing) * 8 + left,
          y: top - item.angleDeg * 8,
          width,
        }));
        const clashes = boxes.filter(a =>
          boxes.some(
            b =>
              a !== b &&
              a.x < b.x + b.width &&
              b.x < a.x + a.width &&
              Math.abs(a.y - b.y) < FLAG_HEIGHT,
          ),
        );
        expect(clashes).toEqual([]);
      },
    ),
  );
});

test.each([
  ['upright, facing north', [0, 90, 0], 0, 0],
  ['upright, facing west and tilted up', [90, 110, 0], 270, 20],
  ['the same, in the angles that phones report', [-90, 70, 180], 270, 20],
  ['on its left side, facing east', [0, 0, -90], 90, 0],
])(
  'the camera’s direction with the phone %s',
  (_, degrees, bearing, angleDeg) => {
    const [alpha, beta, gamma] = degrees.map(angle => angle * RADIANS);
    const direction = cameraDirection({alpha, beta, gamma});
    expect(wrapDegrees(direction.bearing - bearing)).toBeCloseTo(0);
    expect(direction.angleDeg).toBeCloseTo(angleDeg);
  },
);

test('steadying goes the short way past north', () => {
  const {bearing} = steady(
    {bearing: 359, angleDeg: 0},
    {bearing: 1, angleDeg: 0},
  );
  expect(Math.abs(wrapDegrees(bearing))).toBeLessThan(1);
});
