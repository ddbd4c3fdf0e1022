import fc from 'fast-check';

import {distanceM, travel} from '@/model/geo/sphere';
import {findSummit} from '@/model/pins/findSummit';
import {cameraKeepingPins, isInView} from '@/model/pins/keepInView';
import {SNAP_REACH, snapPin, type Aim} from '@/model/pins/snap';
import {offsetInView, placeInView} from '@/model/scene/viewOffset';
import {aFolder, aPoint, openMemoryRecords} from '@testing/items';
import {madeGround} from '@testing/madeGround';
import {mirrorSight} from '@testing/mirrorSight';
import {describeShared} from '@testing/sharedData';

const HUT = {lat: 35.6252, lon: 139.2436};
const CAMERA = {...HUT, zoom: 13, bearing: 0, pitch: 0};

const aimAt = (right: number, up: number, more?: Partial<Aim>): Aim => ({
  place: placeInView(more?.camera ?? CAMERA, {right, up}),
  camera: CAMERA,
  reach: SNAP_REACH.tap,
  language: 'ja',
  ...more,
});

describe('a tap', () => {
  const portsWithHuts = async () => {
    const records = await openMemoryRecords();
    const east = placeInView(CAMERA, {right: 100, up: 0});
    await records.apply({
      items: [
        aFolder('old', {isVisible: false}),
        aPoint('hut', {name: 'Hut', ...HUT}),
        aPoint('gone', {name: 'Gone', folderId: 'old', ...east}),
      ],
    });
    return {...madeGround(() => 10), records};
  };

  test.each([0, 120])(
    'snaps to a saved point or its teardrop, in a view turned %i°',
    async bearing => {
      const ports = await portsWithHuts();
      const camera = {...CAMERA, bearing};
      for (const [right, up] of [
        [12, -12],
        [9, 26],
      ]) {
        expect(await snapPin(ports, aimAt(right, up, {camera}))).toEqual({
          ...HUT,
          name: 'Hut',
        });
      }
      const below = aimAt(9, -26, {camera});
      expect(await snapPin(ports, below)).toEqual(below.place);
    },
  );

  test('takes the position if that is nearer, and no point in a hidden folder', async () => {
    const ports = await portsWithHuts();
    const position = {...placeInView(CAMERA, {right: 15, up: 0}), name: 'Me'};
    expect(await snapPin(ports, aimAt(10, 0, {position}))).toBe(position);
    expect((await snapPin(ports, aimAt(5, 0, {position}))).name).toBe('Hut');
    expect((await snapPin(ports, aimAt(100, 0))).name).toBeUndefined();
  });

  test('does not wait for ever on a weak signal', async () => {
    const ports = await portsWithHuts();
    const tiles = {...ports.tiles, get: () => new Promise<never>(() => {})};
    const aim = aimAt(-60, 0);
    expect(await snapPin({...ports, tiles}, aim)).toEqual(aim.place);
  });
});

test('a mapped peak is moved to its top, but not up a neighbour’s slope', async () => {
  const {elevation} = madeGround(
    (lat, lon) => 600 - distanceM(HUT, {lat, lon}) / 2,
  );
  const summit = await findSummit(elevation, travel(HUT, 70, 22), 30);
  expect(distanceM(summit!, HUT)).toBeLessThan(1);
  expect(await findSummit(elevation, travel(HUT, 70, 90), 30)).toBeUndefined();
  expect(
    await findSummit(madeGround(() => NaN).elevation, HUT, 30),
  ).toBeUndefined();
});

test('a map that shrinks keeps the pins that it showed, and never zooms in', () => {
  const offset = fc.record({
    right: fc.integer({min: -900, max: 900}),
    up: fc.integer({min: -400, max: 400}),
  });
  fc.assert(
    fc.property(
      fc.array(offset),
      fc.integer({min: 0, max: 359}),
      (offsets, bearing) => {
        const before = {...CAMERA, bearing, width: 361, height: 501};
        const after = {...before, height: 260};
        const pins = offsets.map(one => placeInView(before, one));
        pins.forEach((pin, at) =>
          expect(offsetInView(before, pin).up).toBeCloseTo(offsets[at].up),
        );
        const view = {...after, ...cameraKeepingPins(pins, before, after)};
        for (const pin of pins.filter(one => isInView(before, one))) {
          expect(isInView(view, pin, 10)).toBe(true);
        }
        expect(view.zoom).toBeLessThanOrEqual(13);
        expect(view.zoom).toBeGreaterThan(11.6);
      },
    ),
  );
});

describeShared()('on real ground', () => {
  test('a tap near Takao lands on its summit', async () => {
    const ports = {
      ...(await mirrorSight()),
      records: await openMemoryRecords(),
    };
    const pin = await snapPin(ports, aimAt(8, -8));
    expect(pin.name).toBe('高尾山');
    const [{eleM}] = await ports.elevation.sample([pin]);
    expect(eleM).toBeGreaterThan(597.5);
  }, 30_000);
});
