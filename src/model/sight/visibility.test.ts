import fc from 'fast-check';

import {centreOf} from '@/model/geo/bounds';
import {
  mercatorX,
  mercatorY,
  TILE_CELLS,
  tileAt,
  tileBounds,
  tileKey,
} from '@/model/geo/mercator';
import {travel} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {channelsOf} from '@/model/pictures/skslColour';
import type {Pixels} from '@/model/pictures/types';
import {judgeSight} from '@/model/sight/lineOfSight';
import {traceProfile} from '@/model/sight/profile';
import {mapVisibility, type Visibility} from '@/model/sight/visibility';
import {
  VISIBILITY_COLOURS,
  visibilityPainter,
} from '@/model/sight/visibilityPainter';
import {createCpuDrawing} from '@scripts/lib/cpuDrawing';
import {madeGround, tilesThatAre} from '@testing/madeGround';
import {
  exactViewshed,
  gdalViewshed,
  mirrorLandmarks,
  mirrorSight,
} from '@testing/mirrorSight';
import {describeShared} from '@testing/sharedData';

const PAINTED_ZOOM = 13;

/** A pixel is 15 m wide, and answers for its centre. */
const pixelCentreAt = (place: LatLon) =>
  centreOf(tileBounds(tileAt(place, PAINTED_ZOOM + Math.log2(TILE_CELLS))));

/** What the painted map shows at places, by the nearest of its colours. */
const paintedAt = async (map: Visibility, places: LatLon[], z: number) => {
  const drawing = await createCpuDrawing();
  const painter = visibilityPainter(map);
  const tiles = new Map<string, Pixels>();
  const shown: string[] = [];
  for (const place of places) {
    const tile = tileAt(place, z);
    if (!tiles.has(tileKey(tile))) {
      const {picture} = await painter.paint(tile, {scale: 1});
      tiles.set(tileKey(tile), await drawing.toPixels(picture!));
    }
    const [x, y] = [mercatorX(place.lon), mercatorY(place.lat)].map(
      share => Math.floor(share * 2 ** z * TILE_CELLS) % TILE_CELLS,
    );
    const pixel = tiles
      .get(tileKey(tile))!
      .rgba.subarray((y * TILE_CELLS + x) * 4);
    const offOf = (hex: string) =>
      Math.hypot(
        ...channelsOf(hex).map((level, at) => level * 255 - pixel[at]),
      );
    const colours = Object.entries({...VISIBILITY_COLOURS, none: '#00000000'});
    shown.push(colours.sort((a, b) => offOf(a[1]) - offOf(b[1]))[0][0]);
  }
  return shown;
};

test('the map ends at the sea’s horizon, and is unknown behind ground that is not stored', async () => {
  const centre = {lat: -17, lon: 179.99};
  const ports = madeGround(lat => (lat > -16.9 ? NaN : 0));
  // From 10 m up, the horizon is 12.1 km away.
  const map = await mapVisibility(ports, centre, {
    radiusM: 20_000,
    fromM: 10,
    toM: 0,
  });
  const places = [
    [90, 11_500],
    [90, 12_800],
    [90, 20_500],
    [10, 15_000],
  ].map(([bearing, awayM]) => travel(centre, bearing, awayM));
  expect(await paintedAt(map, places, 10)).toEqual([
    'visible',
    'hidden',
    'none',
    'unknown',
  ]);
  expect(map.basis.hasGaps).toBe(true);
});

test('there is no map from a spot whose height is not stored', async () => {
  const reach = {radiusM: 1000, fromM: 2, toM: 2};
  await expect(
    mapVisibility(
      madeGround(() => NaN),
      {lat: 35, lon: 139},
      reach,
    ),
  ).rejects.toThrow('elevation_offline');
});

describeShared()('where a verdict would mislead', () => {
  const ends = {fromM: 2, toM: 2};

  test('Fuji’s summit, which the line from Takao just reaches, is too close to call', async () => {
    const ports = {...(await mirrorSight()), tiles: tilesThatAre('absent')};
    const takao = {lat: 35.6252, lon: 139.2436};
    const summit = {lat: 35.3606, lon: 138.7274};
    const line = await traceProfile(ports, [takao, summit]);
    expect(judgeSight(line, ends).verdict).toBe('visible');
    const map = await mapVisibility(ports, takao, {...ends, radiusM: 58_000});
    const flanks = [58, 238].map(bearing => travel(summit, bearing, 1800));
    expect(await paintedAt(map, [summit, ...flanks], PAINTED_ZOOM)).toEqual([
      'borderline',
      'visible',
      'hidden',
    ]);
  }, 120_000);

  test('a spot inside a tower says how far it is under the roof', async () => {
    const city = madeGround(() => 4, mirrorLandmarks);
    const tower = {lat: 35.68127, lon: 139.76393};
    const underRoofM = async (spot: LatLon, fromM: number) =>
      (await mapVisibility(city, spot, {fromM, toM: 2, radiusM: 300}))
        .underRoofM;
    expect(await underRoofM(tower, 2)).toBeCloseTo(182, -1);
    expect(await underRoofM(tower, 200)).toBeUndefined();
    const square = {lat: 35.6814, lon: 139.7652};
    expect(await underRoofM(square, 2)).toBeUndefined();
  }, 60_000);
});

describeShared('gdal_viewshed', 'gdalwarp')('on real ground', () => {
  test.each([
    ['Takao', {lat: 35.6252, lon: 139.2436}],
    ['Kitadake', {lat: 35.674, lon: 138.239}],
    ['a slope of Kitadake', {lat: 35.6706, lon: 138.2386}],
  ])(
    'lines and the map from %s match an exact ray at 99 in 100 targets, and more often than GDAL',
    async (_, centre) => {
      const ports = {...(await mirrorSight()), tiles: tilesThatAre('absent')};
      const reach = {radiusM: 1800, fromM: 2, toM: 2, z: 14};
      const gdal = await gdalViewshed(ports, centre, reach);
      const sees = await exactViewshed(ports, centre, reach);
      const share = fc.noBias(fc.integer({min: 1, max: 1e6}).map(n => n / 1e6));
      const targets = fc
        .sample(fc.tuple(share, share), {seed: 7, numRuns: 1000})
        .map(([turn, area]) =>
          travel(centre, turn * 360, Math.sqrt(area) * (reach.radiusM - 20)),
        )
        .map(pixelCentreAt);

      const lines: string[] = [];
      for (const target of targets) {
        lines.push(
          judgeSight(await traceProfile(ports, [centre, target]), reach)
            .verdict,
        );
      }
      const painted = await paintedAt(
        await mapVisibility(ports, centre, reach),
        targets,
        PAINTED_ZOOM,
      );
      const exact = targets.map(sees);
      const agreeing = (verdicts: boolean[]) =>
        verdicts.filter((isSeen, at) => isSeen === exact[at]).length;
      const ours = [lines, painted].map(verdicts =>
        agreeing(verdicts.map(verdict => verdict === 'visible')),
      );
      const peer = agreeing(targets.map(gdal.sees));
      expect(exact.filter(Boolean).length).toBeGreaterThan(100);
      expect(Math.min(...ours)).toBeGreaterThanOrEqual(990);
      expect(Math.min(...ours)).toBeGreaterThan(peer);
      // An independent program confirms that the exact ray is itself sound.
      expect(peer).toBeGreaterThan(850);
    },
    120_000,
  );
});
