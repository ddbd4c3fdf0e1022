import fc from 'fast-check';

import {contains} from '@/model/geo/bounds';
import {placeLinks} from '@/model/geo/placeLinks';
import {cameraFraming, safeMove, viewportOf} from '@/model/scene/camera';
import {groundPainter} from '@/model/scene/groundScene';
import {cameraOfLink} from '@/model/scene/mapLink';
import {scaleLength} from '@/model/scene/scaleBar';
import {createCpuDrawing} from '@scripts/lib/cpuDrawing';

test('a framed box is wholly in view', () => {
  const size = {width: 360, height: 500};
  fc.assert(
    fc.property(
      fc.integer({min: -70, max: 70}),
      fc.integer({min: -179, max: 179}),
      fc.nat(500),
      fc.nat(500),
      (south, west, high, wide) => {
        const box = {
          south,
          west,
          north: south + high / 100,
          east: west + wide / 100,
        };
        const {bounds} = viewportOf(cameraFraming(box, size), size);
        expect(contains(bounds, {lat: box.south, lon: box.west})).toBe(true);
        expect(contains(bounds, {lat: box.north, lon: box.east})).toBe(true);
      },
    ),
  );
});

test('nothing that is not finite reaches the camera', () => {
  expect(safeMove({lat: NaN, lon: 1, zoom: Infinity, bearing: 5})).toEqual({
    bearing: 5,
  });
});

test('a link needs a real place, and its zoom is kept in range', () => {
  expect(cameraOfLink({lat: '35.5', lon: '-70', zoom: '99'})).toMatchObject({
    lat: 35.5,
    lon: -70,
    zoom: 20,
  });
  for (const lat of ['', 'north', '91', undefined]) {
    expect(cameraOfLink({lat, lon: '1'})).toBeNull();
  }
});

test('the scale bar is a round length in either units', () => {
  expect(scaleLength(740, 'metric')).toEqual({metres: 500, label: '500 m'});
  expect(scaleLength(740, 'imperial').label).toBe('2000 ft');
  expect(scaleLength(4000, 'imperial').label).toBe('2 mi');
});

test('3D heights are Terrain-RGB, with the sea at 0 m', async () => {
  const rgba = new Uint8Array(
    [377_612, -432, -(2 ** 23)].flatMap(cm => [cm >> 16, cm >> 8, cm, 255]),
  );
  const packed = {kind: 'pixels', width: 3, height: 1, rgba};
  const painter = groundPainter({grid: async () => ({packed})} as any);
  const {picture} = await painter.paint({z: 1, x: 0, y: 0}, {scale: 1});
  const drawn = await (await createCpuDrawing()).toPixels(picture!);
  const tenths = (i: number) =>
    Buffer.from(drawn.rgba).readUIntBE(4 * i, 3) - 100_000;
  expect([0, 1, 2].map(tenths)).toEqual([37_761, -43, 0]);
});

test('the centre goes to NaviCon first, and its name stays text', () => {
  const target = {platform: 'android', naviconAppId: 'id'};
  expect(placeLinks({lat: 35.5, lon: 139}, 'A&B (x)', target)).toEqual([
    'navicon://setPOI?ver=1.4&ll=35.500000,139.000000&appName=id&title=A%26B%20%28x%29',
    'geo:35.500000,139.000000?q=35.500000,139.000000(A%26B%20%28x%29)',
  ]);
});
