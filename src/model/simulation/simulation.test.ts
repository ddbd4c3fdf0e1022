import {centreOf} from '@/model/geo/bounds';
import {tileAt, tileBounds} from '@/model/geo/mercator';
import {travel} from '@/model/geo/sphere';
import {channelsOf} from '@/model/pictures/skslColour';
import type {Picture, TilePainter} from '@/model/pictures/types';
import {viewportOf} from '@/model/scene/camera';
import {traceProfile} from '@/model/sight/profile';
import {
  DRONE_COLOURS,
  dronePainter,
  flightCeiling,
} from '@/model/simulation/drone';
import {
  previewWindow,
  SEA_COLOURS,
  seaLevelPainter,
  seaLevelPreview,
} from '@/model/simulation/seaLevel';
import {createCpuDrawing} from '@scripts/lib/cpuDrawing';
import {madeGround} from '@testing/madeGround';

const TILE = tileAt({lat: 35.3, lon: 139.5}, 14);
const BOX = tileBounds(TILE);
const CLEAR = '#00000000';

/** Four strips from west to east: sea, a polder, a shore and a hill. */
const strips = madeGround(
  (_, lon) =>
    [0, -3, 4.99, 120][
      Math.floor((4 * (lon - BOX.west)) / (BOX.east - BOX.west))
    ] ?? 0,
);

const coloursAt = async (picture: Picture, ...places: number[][]) => {
  const {rgba, width} = await (await createCpuDrawing()).toPixels(picture);
  return places.map(([x, y]) => [
    ...rgba.subarray((y * width + x) * 4).slice(0, 4),
  ]);
};
const stripColours = async (painter: TilePainter) => {
  const {picture} = await painter.paint(TILE, {scale: 1});
  return coloursAt(picture!, ...[32, 96, 160, 224].map(x => [x, 128]));
};
const near = (hex: string) =>
  channelsOf(hex).map(level => expect.closeTo(level * 255, -0.7));

test('ground under the level is shaded, to the centimetre', async () => {
  const [sea, polder, shore, hill] = await stripColours(
    seaLevelPainter(strips.elevation, 5),
  );
  expect([sea, shore, hill]).toEqual(
    [SEA_COLOURS.deep, SEA_COLOURS.shallow, CLEAR].map(near),
  );
  expect(polder[3]).toBeGreaterThan(shore[3]);
  expect(
    (await stripColours(seaLevelPainter(strips.elevation, 4.99)))[2],
  ).toEqual(near(CLEAR));
});

test('a lowered sea is of unknown depth, not dry', async () => {
  expect(await stripColours(seaLevelPainter(strips.elevation, -5))).toEqual(
    [SEA_COLOURS.noDepth, CLEAR, CLEAR, CLEAR].map(near),
  );
});

test('the preview turns with the map', async () => {
  // With east at the top, the hill is above the shore and the polder below it.
  const camera = {...centreOf(BOX), zoom: 12, bearing: 90, pitch: 0};
  const viewport = viewportOf(camera, {width: 60, height: 120});
  const grid = await strips.elevation.grid(previewWindow(viewport));
  const picture = seaLevelPreview(grid, viewport, 5);
  expect(await coloursAt(picture, [5, 26], [55, 30], [30, 110])).toEqual(
    [CLEAR, SEA_COLOURS.shallow, SEA_COLOURS.deep].map(near),
  );
});

test('the drone map shows the height needed over the take-off point', async () => {
  // From 28 m, keeping 30 m: 2, -1, 7 and 122 m.
  expect(await stripColours(dronePainter(strips.elevation, 28, 30))).toEqual(
    [1, 0, 1, 3].map(band => near(DRONE_COLOURS[band])),
  );
  // In feet: 7, -3, 23 and 400.3.
  const inFeet = dronePainter(strips.elevation, 28, 30, 'imperial');
  expect(await stripColours(inFeet)).toEqual(
    [1, 0, 1, 4].map(band => near(DRONE_COLOURS[band])),
  );
});

test('a flight clears the highest ground on its line', async () => {
  const start = centreOf(BOX);
  const path = [travel(start, 270, 200), travel(start, 90, 800)];
  expect(flightCeiling(await traceProfile(strips, path), 30)?.neededM).toBe(
    153,
  );
});

test('ground that is not stored gives no clearance', async () => {
  const start = centreOf(BOX);
  const gappy = madeGround((_, lon) => (lon > start.lon + 0.005 ? NaN : 10));
  const profile = await traceProfile(gappy, [start, travel(start, 90, 800)]);
  expect(flightCeiling(profile, 30)).toEqual({lacks: 'heights'});
  expect(
    await dronePainter(gappy.elevation, 10, 30).paint(TILE, {scale: 1}),
  ).toEqual({picture: null, state: 'missing'});
});
