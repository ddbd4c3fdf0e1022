import {cellSizeM, latOfMercator, tileAt} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import {channelsOf} from '@/model/pictures/skslColour';
import {stepsOf} from '@/model/pictures/steps';
import type {PaintedTile, Picture, TilePainter} from '@/model/pictures/types';
import {createTerrainPainter} from '@/model/relief/createTerrainPainter';
import {rampOf} from '@/model/relief/ramps';
import {DEFAULT_LOOK, type TerrainLook} from '@/model/relief/types';
import {WATER} from '@/model/relief/water';
import {createCpuDrawing} from '@scripts/lib/cpuDrawing';
import {createMadeUpHeights} from '@testing/madeUpHeights';

const JAPAN = {lat: 35.6, lon: 139.2};
const ONE = {scale: 1} as const;

/** Rolling ground, by cells of zoom 15. */
const hills = (x: number, y: number) =>
  500 + 45 * Math.sin(x / 23) * Math.cos(y / 31 + x / 57);

const painterOver = async (
  surveys: Parameters<typeof createMadeUpHeights>[0],
  map: TilePainter | null = null,
  look: TerrainLook = DEFAULT_LOOK,
) => {
  const {elevation, world} = await createMadeUpHeights(surveys);
  return {...createTerrainPainter(elevation, look, map), world};
};

/** Reads pixels by row and column. */
const drawn = async ({picture}: PaintedTile) => {
  const {rgba, width} = await (await createCpuDrawing()).toPixels(picture!);
  return (x: number, y: number) => [
    ...rgba.subarray((y * width + x) * 4, (y * width + x) * 4 + 3),
  ];
};
const gap = (a: number[], b: number[]) =>
  Math.max(...a.map((level, at) => Math.abs(level - b[at])));
const heightsOf = ({picture}: PaintedTile) => stepsOf(picture!)[0];

const mapOf = (
  picture: Picture | null,
  state: PaintedTile['state'],
  asked: TileId[] = [],
): TilePainter => ({
  id: 'map',
  minZoom: 5,
  maxZoom: 17,
  isOpaque: true,
  paint: async tile => {
    asked.push(tile);
    return {picture, state};
  },
});

/** White, with a black south-east quarter. */
const INKED: Picture = {
  kind: 'shaded',
  width: 512,
  height: 512,
  sksl: 'half4 main(float2 p) { return half4(half3(step(min(p.x, p.y), 256)), 1); }',
  uniforms: {},
  inputs: [],
};

test('past the data, tiles meet with no seam and show no blocks', async () => {
  const painter = await painterOver({dem_png: {ground: hills}});
  const tile = tileAt(JAPAN, 17);
  const upper = await drawn(await painter.paint(tile, ONE));
  const lower = await drawn(await painter.paint({...tile, y: tile.y + 1}, ONE));
  const at = (x: number, y: number) =>
    y < 256 ? upper(x, y) : lower(x, y - 256);
  const columns = Array.from({length: 256}, (_, x) => x);
  const stepsBelow = (y: number) =>
    columns.map(x => gap(at(x, y), at(x, y + 1)));
  const [above, seam, below] = [254, 255, 256].map(stepsBelow);
  expect(
    seam.filter((step, x) => step > Math.max(above[x], below[x]) + 2),
  ).toEqual([]);

  // A cell is eight pixels wide, and no row of it may take more than its share.
  const byRow = new Array(8).fill(0);
  for (let y = 0; y < 504; y++)
    byRow[y % 8] += stepsBelow(y).reduce((a, b) => a + b);
  expect(Math.min(...byRow)).toBeGreaterThan(2000);
  expect(Math.max(...byRow)).toBeLessThan(1.2 * Math.min(...byRow));
});

test('a dense screen gets the heights of the next zoom', async () => {
  const painter = await painterOver({dem_png: {ground: hills}});
  const painted = await painter.paint(tileAt(JAPAN, 13), {scale: 2});
  expect(painted.picture).toMatchObject({width: 512});
  expect(heightsOf(painted)).toMatchObject({width: 608});
});

test.each([
  [0.5, 29, 0],
  [0.5, 31, 1],
  [-44, 36, 2],
  [69, 39, 2],
  [69, 41, 3],
])(
  'at latitude %d a slope of %d° is in class %d',
  async (lat, degrees, index) => {
    const tile = tileAt({lat, lon: 20}, 20);
    const [x0, y0] = [tile.x * 8, tile.y * 8];
    const riseM =
      cellSizeM(latOfMercator(tile.y / 2 ** 20), 15) *
      Math.tan((degrees * Math.PI) / 180);
    const look = {...DEFAULT_LOOK, style: 'slope'} as const;
    // It faces north-east, across the light.
    const ground = (x: number, y: number) =>
      9000 + (riseM * (y - y0 - (x - x0))) / Math.SQRT2;
    const painter = await painterOver(
      {mapterhorn: {ground, has: ({z}) => z <= 14}},
      null,
      look,
    );
    const colour = (await drawn(await painter.paint(tile, ONE)))(128, 128);
    const gaps = rampOf(look).stops.map(({color}) =>
      gap(
        colour,
        channelsOf(color).map(share => share * 235),
      ),
    );
    expect(gaps.indexOf(Math.min(...gaps))).toBe(index);
  },
);

test('sea is water, and ground that could not be fetched is missing', async () => {
  const tile = tileAt(JAPAN, 14);
  const sea = await (await painterOver({})).paint(tile, ONE);
  expect(sea.state).toBe('complete');
  expect(
    gap(
      (await drawn(sea))(9, 9),
      channelsOf(WATER.open).map(share => share * 255),
    ),
  ).toBeLessThan(1);

  const offline = await painterOver({dem_png: {ground: hills}});
  offline.world.canReach = () => false;
  expect(await offline.paint(tile, ONE)).toEqual({
    picture: null,
    state: 'missing',
  });
});

test('a stand-in is shaded at its own zoom and painted again later', async () => {
  const painter = await painterOver({dem_png: {ground: hills}});
  painter.world.canReach = name => !name.includes('/14/');
  const painted = await painter.paint(tileAt(JAPAN, 14), ONE);
  expect(painted.state).toBe('standIn');
  expect(heightsOf(painted)).toMatchObject({width: 224});
});

describe('with a map', () => {
  const parent = tileAt(JAPAN, 17);

  test('its ink stays black, and its paper shows the relief', async () => {
    const painter = await painterOver(
      {dem_png: {ground: hills}},
      mapOf(INKED, 'complete'),
    );
    const at = await drawn(await painter.paint(parent, ONE));
    expect(at(128, 200)).toEqual([0, 0, 0]);
    expect(Math.min(...at(127, 200))).toBeGreaterThan(130);
    const paper = [10, 60, 120, 240].map(x => at(x, x / 2));
    expect(Math.max(...paper.map(rgb => gap(rgb, paper[0])))).toBeGreaterThan(
      10,
    );
  });

  test('past its last zoom the right part of it is enlarged', async () => {
    const asked: TileId[] = [];
    const painter = await painterOver({}, mapOf(INKED, 'complete', asked));
    const centreOf = async (east: number) => {
      const tile = {z: 18, x: 2 * parent.x + east, y: 2 * parent.y + 1};
      return (await drawn(await painter.paint(tile, ONE)))(100, 100);
    };
    expect(await centreOf(1)).toEqual([0, 0, 0]);
    expect(await centreOf(0)).not.toEqual([0, 0, 0]);
    expect(asked).toEqual([parent, parent]);
  });

  test('either of the two is drawn without the other, and not hatched', async () => {
    const noMap = await painterOver(
      {dem_png: {ground: hills}},
      mapOf(null, 'missing'),
    );
    const noHeights = await painterOver({}, mapOf(INKED, 'complete'));
    noHeights.world.canReach = () => false;
    for (const painter of [noMap, noHeights]) {
      expect(await painter.paint(parent, ONE)).toMatchObject({
        picture: {width: 256},
        state: 'standIn',
      });
    }
  });
});
