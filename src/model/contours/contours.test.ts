import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';

import type {FeatureCollection, LineString} from 'geojson';

import {createContours} from '@/model/contours/createContours';
import {contourIntervalM} from '@/model/contours/levels';
import {unpackHeights} from '@/model/elevation/heightGrid';
import {growWindow, windowOfTile} from '@/model/elevation/windows';
import {centreOf} from '@/model/geo/bounds';
import {tileAt, tileBounds} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {TilePainter} from '@/model/pictures/types';
import {viewportOf} from '@/model/scene/camera';
import {createCpuDrawing} from '@scripts/lib/cpuDrawing';
import {densify, type Spot} from '@scripts/sample/field';
import {createMadeUpHeights} from '@testing/madeUpHeights';
import {createMirrorElevation} from '@testing/mirrorElevation';
import {describeShared} from '@testing/sharedData';

const TILE = {z: 15, x: 28992, y: 12928};
const PLAIN_INK = 44;
const AROUND = [-1, 0, 1].flatMap(dy => [-1, 0, 1].map(dx => [dx, dy]));

const inkOf = async (painter: TilePainter, tile: TileId) => {
  const {picture} = await painter.paint(tile, {scale: 1});
  const {rgba} = await (await createCpuDrawing()).toPixels(picture!);
  return (x: number, y: number) => rgba[(y * 256 + x) * 4 + 3] ?? 0;
};

/** A cone that stands on the east edge of the tile. */
const cone = (x: number, y: number) =>
  3776 - 0.5 * Math.hypot(x - (TILE.x + 1) * 256, y - (TILE.y + 0.5) * 256);

test('the interval follows the zoom', () => {
  expect([12, 14, 15, 16, 17, 19].map(contourIntervalM)).toEqual([
    50, 50, 20, 10, 5, 5,
  ]);
});

test('lines meet across tiles whose data differ in zoom', async () => {
  const {elevation} = await createMadeUpHeights({
    dem5a_png: {ground: cone, has: ({z, x}) => z === 15 && x <= TILE.x},
    dem_png: {ground: (x, y) => cone(x, y) + 6},
  });
  const {painter} = createContours(elevation);
  const west = await inkOf(painter, TILE);
  const east = await inkOf(painter, {...TILE, x: TILE.x + 1});
  const rows = Array.from({length: 256}, (_, y) => y);
  const crossings = rows.filter(y => west(255, y) > PLAIN_INK / 2);
  expect(crossings.length).toBeGreaterThanOrEqual(6);
  expect(
    crossings.filter(
      y => east(0, y - 1) + east(0, y) + east(0, y + 1) < PLAIN_INK,
    ),
  ).toEqual([]);
});

test('labels lie along the index line that they name', async () => {
  const {elevation} = await createMadeUpHeights({dem5a_png: {ground: cone}});
  const camera = {
    ...centreOf(tileBounds(TILE)),
    zoom: 14,
    bearing: 0,
    pitch: 0,
  };
  const view = viewportOf(camera, {width: 200, height: 200});
  const labels = await createContours(elevation).labelsIn(view);
  expect(labels.length).toBeGreaterThan(1);
  for (const {eleM, baseline} of labels) {
    const [from, to] = baseline.map(([lon, lat]) => ({lat, lon}));
    const middle = {lat: (from.lat + to.lat) / 2, lon: (from.lon + to.lon) / 2};
    const [start, centre, end] = await elevation.sample([from, middle, to]);
    expect(eleM % 100).toBe(0);
    expect(Math.abs(centre.eleM - eleM)).toBeLessThan(0.25);
    expect(Math.abs(start.eleM - end.eleM)).toBeLessThan(1);
  }
});

test('a flat at exactly a level stays clear, and an overview gets no lines', async () => {
  const {elevation, world} = await createMadeUpHeights({
    dem_png: {ground: () => 50},
  });
  const {painter} = createContours(elevation);
  world.canReach = name => +name.split('/')[1] <= 10;
  expect(
    (await painter.paint({z: 13, x: 7249, y: 3233}, {scale: 1})).picture,
  ).toBeNull();
  world.canReach = () => true;
  expect((await inkOf(painter, {z: 13, x: 7249, y: 3233}))(99, 99)).toBe(0);
});

describeShared('gdal_contour')('beside gdal_contour', () => {
  const gdalPoints = (
    heights: Float32Array,
    side: number,
    intervalM: number,
  ) => {
    const cwd = mkdtempSync(`${tmpdir()}/contours-`);
    writeFileSync(`${cwd}/in.bil`, heights);
    writeFileSync(
      `${cwd}/in.hdr`,
      `NROWS ${side}\nNCOLS ${side}\nNBITS 32\nPIXELTYPE FLOAT\nBYTEORDER I\nULXMAP 0\nULYMAP 0\nXDIM 1\nYDIM 1\n`,
    );
    execFileSync(
      'gdal_contour',
      ['-q', '-i', `${intervalM}`, 'in.bil', 'out.geojson'],
      {cwd},
    );
    const {features}: FeatureCollection<LineString> = JSON.parse(
      readFileSync(`${cwd}/out.geojson`, 'utf8'),
    );
    rmSync(cwd, {recursive: true});
    return features.flatMap(({geometry}) =>
      densify(geometry.coordinates as Spot[], 0.3),
    );
  };

  it.each([
    ['Takao', {lat: 35.6252, lon: 139.2436}, 14],
    ['the Tokyo terraces', {lat: 35.68, lon: 139.74}, 17],
    ['the Tokachi terraces', {lat: 42.89, lon: 143.02}, 16],
  ])('agrees to a pixel on %s', async (_, place, z) => {
    const elevation = await createMirrorElevation();
    const tile = tileAt(place, z);
    const ink = await inkOf(createContours(elevation).painter, tile);
    const grid = await elevation.grid(growWindow(windowOfTile(tile), 2));
    const points = gdalPoints(
      unpackHeights(grid),
      260,
      contourIntervalM(z),
    ).map(([x, y]) => [x - 2, -y - 2]);
    const isNear = new Set<number>();
    const inside = points.filter(xy => xy.every(v => v >= 1 && v <= 254));
    const cellsNear = ([x, y]: number[]) =>
      AROUND.map(([dx, dy]) => [Math.round(x) + dx, Math.round(y) + dy]).filter(
        ([column, row]) => Math.hypot(column - x, row - y) <= 1,
      );
    points.flatMap(cellsNear).forEach(([x, y]) => isNear.add(y * 1000 + x));
    const missed = inside.filter(point =>
      cellsNear(point).every(([x, y]) => ink(x, y) < 16),
    );
    const inked = Array.from({length: 256 * 256}, (_, i) => [
      i & 255,
      i >> 8,
    ]).filter(([x, y]) => ink(x, y) > PLAIN_INK);
    const stray = inked.filter(([x, y]) => !isNear.has(y * 1000 + x));
    expect(inside.length).toBeGreaterThan(500);
    expect(missed).toEqual([]);
    expect(stray).toEqual([]);
  });
});
