import fc from 'fast-check';

import {
  centimetresOf,
  unpackHeights,
  wordOf,
} from '@/model/elevation/heightGrid';
import {readSpot} from '@/model/elevation/readSpot';
import {Mesh} from '@/model/elevation/types';
import {copyArea, windowOfTile} from '@/model/elevation/windows';
import {cellSizeM, tileKey} from '@/model/geo/mercator';
import {level, placeAt, windowAt, X, Y} from '@testing/heightsCorner';
import {createMadeUpHeights} from '@testing/madeUpHeights';

const greatestStep = (heights: Float32Array) =>
  Math.max(...heights.subarray(1).map((h, i) => Math.abs(h - heights[i])));

test('every height survives packing', () =>
  fc.assert(
    fc.property(
      fc.integer({min: -(2 ** 23) + 1, max: 2 ** 23 - 1}),
      cm => centimetresOf(wordOf(cm)) === cm,
    ),
  ));

describe('merging', () => {
  it('takes each place from the finest source that has it', async () => {
    const westOf = (edge: number, metres: number) => ({
      ground: (x: number) => (x < X + edge ? metres : null),
    });
    const {elevation} = await createMadeUpHeights({
      dem1a_png: westOf(100, -1.23),
      dem5a_png: westOf(300, 50),
      dem5c_png: westOf(500, 55),
      dem_png: westOf(700, 100),
      mapterhorn: westOf(1100, 300),
    });
    const samples = await elevation.sample(
      [50, 200, 400, 600, 900, 1500].map(x => placeAt(x, 100)),
    );
    expect(samples.map(({eleM, mesh}) => [eleM, mesh])).toEqual([
      [-1.23, Mesh.m1],
      [50, Mesh.m5],
      [55, Mesh.m5],
      [100, Mesh.m10],
      [300, Mesh.world],
      [0, Mesh.sea],
    ]);
  });

  it('asks for nothing more once a tile is complete, and for nothing twice', async () => {
    const {elevation, world} = await createMadeUpHeights({
      dem5a_png: level(5),
      dem_png: level(10),
    });
    const tile = {z: 15, x: X / 256, y: Y / 256};
    await elevation.grid(windowOfTile(tile));
    await elevation.grid(windowOfTile(tile));
    expect(world.asked.filter(name => !name.startsWith('dem1a'))).toEqual([
      `dem5a_png/${tileKey(tile)}`,
    ]);
    expect(new Set(world.asked).size).toBe(world.asked.length);
  });

  it('finds a tile whose parents are absent', async () => {
    const {elevation} = await createMadeUpHeights({
      dem1a_png: {...level(1), has: ({z}) => z === 17},
      dem_png: level(10),
    });
    await elevation.grid(windowAt(15, 100, 100));
    expect(await elevation.sample([placeAt(100, 100)])).toMatchObject([
      {eleM: 1},
    ]);
  });

  it('enlarges a curved surface with no blocks or creases', async () => {
    const bowl = (x: number, y: number) =>
      3700 + ((x - X) ** 2 + (y - Y) * (x - X)) / 50;
    const {elevation} = await createMadeUpHeights({
      dem_png: {ground: bowl, has: ({z}) => z <= 13},
    });
    const window = windowAt(17, -4, -4, 32);
    const grid = await elevation.grid(window);
    const errors = unpackHeights(grid).map((height, i) => {
      const x = (window.left + (i % 32) + 0.5) / 4;
      return Math.abs(height - bowl(x, (window.top + (i >> 5) + 0.5) / 4));
    });
    expect(grid).toMatchObject({dataZoom: 13, state: 'complete'});
    expect(Math.max(...errors)).toBeLessThan(0.02);
  });

  it('fills a river level with its banks, however far off the coarser mesh is', async () => {
    const {elevation} = await createMadeUpHeights({
      dem5a_png: {ground: x => (Math.abs(x - X) < 3 ? null : 200)},
      dem_png: level(235),
    });
    const heights = unpackHeights(await elevation.grid(windowAt(15, -8, 60)));
    expect(Math.min(...heights)).toBe(200);
    expect(Math.max(...heights)).toBeLessThan(201.5);
  });

  it('spreads a step between zooms of one mesh over many cells', async () => {
    const {elevation} = await createMadeUpHeights({
      dem_png: {
        ground: x => (x % 2 === 1 ? 20 : 30),
        has: ({z, x}) => z < 14 || x < X / 512,
      },
    });
    const heights = unpackHeights(
      await elevation.grid({...windowAt(14, -8, 200, 48), height: 1}),
    );
    expect([heights[3], heights[47]]).toEqual([20, 30]);
    expect(greatestStep(heights)).toBeLessThan(1);
  });

  it('leaves no crease along the edge of a survey that slopes otherwise', async () => {
    const {elevation} = await createMadeUpHeights({
      dem5a_png: {ground: x => (x < X + 100 ? 200 + (x - X - 100) : null)},
      dem_png: level(200),
    });
    const heights = unpackHeights(
      await elevation.grid({...windowAt(15, 90, 100, 48), height: 1}),
    );
    const slopes = heights.subarray(1).map((h, i) => h - heights[i]);
    expect([slopes[0], slopes[45]]).toEqual([1, 0]);
    expect(greatestStep(slopes)).toBeLessThan(0.45);
  });

  it('keeps the sea of a fine zoom out of reach of a coarse one', async () => {
    const {elevation} = await createMadeUpHeights({
      dem_png: {
        ground: x => (x % 2 === 1 ? null : 30),
        has: ({z, x}) => z < 14 || x < X / 512,
      },
    });
    const {meshes} = await elevation.grid({
      ...windowAt(14, -4, 200, 4),
      height: 1,
    });
    expect([...meshes]).toEqual([Mesh.sea, Mesh.sea, Mesh.m10, Mesh.m10]);
  });

  it('gives the same cells whatever window they are read in', async () => {
    const wave = (x: number, y: number) =>
      Math.sin((x - X) / 9) + Math.sin((y - Y) / 13) + (x - X) / 40;
    const {elevation} = await createMadeUpHeights({
      dem5a_png: {
        ground: (x, y) => (wave(x, y) > 0 ? null : 90 + ((9 * wave(y, x)) % 7)),
      },
      dem_png: {ground: (x, y) => (y > Y + 30 ? null : 120 + wave(x, y))},
    });
    const whole = await elevation.grid(windowAt(15, -48, -48, 96));
    const corner = fc.integer({min: -48, max: 40});
    await fc.assert(
      fc.asyncProperty(corner, corner, async (x, y) => {
        const part = windowAt(15, x, y, 8);
        const expected = new Int32Array(64);
        const words = new Int32Array(whole.packed.rgba.buffer);
        copyArea(part, words, whole.window, expected, part);
        const {packed} = await elevation.grid(part);
        expect(new Int32Array(packed.rgba.buffer)).toEqual(expected);
      }),
      {numRuns: 15},
    );
  });

  it('reads across the antimeridian and at zoom 0', async () => {
    const {elevation} = await createMadeUpHeights({
      mapterhorn: {ground: x => (x < 2 ** 22 ? 7 : 9)},
    });
    const grid = await elevation.grid({
      z: 0,
      left: 255,
      top: 9,
      width: 2,
      height: 1,
    });
    expect([...unpackHeights(grid)]).toEqual([9, 7]);
  });

  it('gives the slope of the ground', async () => {
    const place = placeAt(100, 100);
    const rise = cellSizeM(place.lat, 15) * Math.tan(Math.PI / 6);
    const {elevation} = await createMadeUpHeights({
      dem5a_png: {ground: (x, y) => (0.6 * (x - X) + 0.8 * (y - Y)) * rise},
    });
    expect((await readSpot(elevation, place)).slopeDeg).toBeCloseTo(30, 0);
  });
});
