import fc from 'fast-check';
import {forward} from 'mgrs';

import {mercatorX, mercatorY} from '@/model/geo/mercator';
import {gridLines, gridNames} from '@/model/grid/gridLines';
import {gridScene} from '@/model/grid/gridScene';
import {footprintOf, FUJI, viewportOf} from '@/model/scene/camera';
import type {FeatureSource} from '@/model/scene/types';
import {offsetInView} from '@/model/scene/viewOffset';

const boxAt = (lat: number, lon: number, reach = 0.03) => ({
  west: lon - reach,
  east: lon + reach,
  south: lat - reach,
  north: lat + reach,
});

/** How far a place is from the labelled line, by the MGRS library's own reading. */
const metresOff = (place: number[], kind: string, label: string) => {
  const digits = forward(place as [number, number], 5).slice(-10);
  const read = Number(
    kind === 'easting' ? digits.slice(0, 5) : digits.slice(5),
  );
  return Math.abs(((read - Number(label) * 1000 + 150_000) % 100_000) - 50_000);
};

test('lines lie on their labels on both sides of any zone border', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -78, max: 82}),
      fc.integer({min: -29, max: 30}),
      (lat, zone) => {
        const lines = gridLines(boxAt(lat, 6 * zone), 1000).filter(
          ({kind}) => kind !== 'zone',
        );
        expect(lines.length).toBeGreaterThan(6);
        for (const {kind, label, path} of lines) {
          const middle = path[0].map(
            (value, axis) => (value + path[1][axis]) / 2,
          );
          expect(metresOff(middle, kind, label)).toBeLessThanOrEqual(2);
        }
      },
    ),
    {numRuns: 40},
  );
});

test('no line crosses a zone border, and each side reaches it', () => {
  const spans = gridLines(boxAt(35.5, 138), 1000)
    .filter(({kind}) => kind === 'northing')
    .map(({path}) => [path[0][0], path.at(-1)![0]]);
  expect(spans.filter(([west, east]) => west < 138 && east > 138)).toEqual([]);
  expect(spans.some(([west]) => west === 138)).toBe(true);
  expect(spans.some(([, east]) => east === 138)).toBe(true);
});

test("Bergen lies in Norway's widened zone", () => {
  expect(gridLines(boxAt(60.39, 5.32)).map(({label}) => label)).toEqual([
    '32V',
  ]);
});

test('each 100 km square in a box is named', () => {
  // Northing 3,900 km runs south of Fuji.
  const names = gridNames(boxAt(35.22, 138.73), true).map(({name}) => name);
  expect(names).toEqual(['54S TE', '54S TD']);
});

test.each([0, 40, 90, 200])('labels stay in a view turned to %i°', bearing => {
  const view = viewportOf(
    {...FUJI, zoom: 12, bearing},
    {width: 360, height: 520},
  );
  const corners = footprintOf(view);
  const isInView = ([lon, lat]: number[]) =>
    corners.every(([x, y], at) => {
      const [toX, toY] = corners[(at + 1) % 4];
      return (
        (toX - x) * (mercatorY(lat) - y) > (toY - y) * (mercatorX(lon) - x)
      );
    });
  const {data} = gridScene(view).sources.grid as FeatureSource;
  const labels = data.features.flatMap(({geometry, properties}) =>
    geometry.type === 'Point' && isInView(geometry.coordinates)
      ? properties!.label
      : [],
  );
  // The lines within 2 km of the summit, which is 54S TE 935 154.
  expect(labels).toEqual(
    expect.arrayContaining([
      '54S TE',
      '92',
      '93',
      '94',
      '95',
      '14',
      '15',
      '16',
      '17',
    ]),
  );
});

test('no northing stands in the row of eastings, nor an easting among the northings', () => {
  const thousandths = fc.integer({min: -20, max: 20});
  fc.assert(
    fc.property(
      thousandths,
      thousandths,
      fc.integer({min: -44, max: 44}),
      fc.integer({min: 400, max: 844}),
      (north, east, bearing, height) => {
        const place = {
          lat: 35.6252 + north / 1000,
          lon: 139.2486 + east / 1000,
        };
        const view = viewportOf(
          {...place, zoom: 13, bearing, pitch: 0},
          {width: 390, height},
        );
        const {data} = gridScene(view).sources.grid as FeatureSource;
        for (const {geometry, properties} of data.features) {
          if (geometry.type !== 'Point' || !/^\d+$/.test(properties!.label))
            continue;
          const [lon, lat] = geometry.coordinates;
          const {right, up} = offsetInView(view, {lat, lon});
          const isOn = (kind: string) =>
            metresOff([lon, lat], kind, properties!.label) <= 2;
          if (0.36 * height - Math.abs(up) < 20)
            expect(isOn('easting')).toBe(true);
          if (179 - Math.abs(right) < 20) expect(isOn('northing')).toBe(true);
        }
      },
    ),
  );
});
