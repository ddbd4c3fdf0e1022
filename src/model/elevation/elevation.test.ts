import fc from 'fast-check';

import {
  centimetresOf,
  unpackHeights,
  wordOf,
} from '@/model/elevation/heightGrid';
import {storeHeights, storeTileHeights} from '@/model/elevation/needs';
import {readSpot} from '@/model/elevation/readSpot';
import {Mesh, type CellWindow} from '@/model/elevation/types';
import {
  copyArea,
  growWindow,
  windowAtZoom,
  windowOfTile,
} from '@/model/elevation/windows';
import {
  cellSizeM,
  latOfMercator,
  lonOfMercator,
  tileKey,
} from '@/model/geo/mercator';
import type {TileNeed} from '@/model/tiles/types';
import {createMadeUpHeights} from '@testing/madeUpHeights';

// A corner of tiles at every zoom from 10, in central Japan.
const [X, Y] = [28992 * 256, 12928 * 256];
const placeAt = (x: number, y: number) => ({
  lat: latOfMercator((Y + y) / 2 ** 23),
  lon: lonOfMercator((X + x) / 2 ** 23),
});
/** Its north-west corner is given in cells of zoom 15 from that corner. */
const windowAt = (z: number, x: number, y: number, side = 16): CellWindow => ({
  z,
  left: (X + x) * 2 ** (z - 15),
  top: (Y + y) * 2 ** (z - 15),
  width: side,
  height: side,
});
const level = (metres: number) => ({ground: () => metres});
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

describe('without a signal', () => {
  const upTo = (zoom: number) => (name: string) => +name.split('/')[1] <= zoom;

  it.each([
    [12, 12, 'complete'],
    [12, 14, 'standIn'],
    [12, 15, 'missing'],
    [14, 19, 'standIn'],
  ])('zoom %i stored and zoom %i shown is %s', async (stored, z, state) => {
    const {elevation, world} = await createMadeUpHeights({dem_png: level(10)});
    world.canReach = upTo(stored);
    const {left, top} = windowAt(z, 1024, 1024);
    const tile = {z, x: Math.floor(left / 256), y: Math.floor(top / 256)};
    const zoom = await elevation.dataZoom(tile);
    const grid = await elevation.grid(windowAt(zoom, 1024, 1024));
    expect(grid.state).toBe(state);
    expect(unpackHeights(grid)[0]).toBe(10);
  });

  it('tells sea from what could not be asked, and heals', async () => {
    const {elevation, world} = await createMadeUpHeights({});
    const read = async () => (await elevation.sample([placeAt(9, 9)]))[0];
    world.canReach = name => !name.startsWith('mapterhorn');
    expect(await read()).toMatchObject({eleM: NaN, mesh: Mesh.unknown});
    world.canReach = () => true;
    expect(await read()).toMatchObject({eleM: 0, mesh: Mesh.sea});
    world.canReach = () => false;
    expect(await read()).toMatchObject({eleM: 0, mesh: Mesh.sea});
  });

  it('never gives an overview as the height of a place', async () => {
    const {elevation, world} = await createMadeUpHeights({dem_png: level(10)});
    world.canReach = upTo(8);
    const places = [placeAt(9000, 9000)];
    expect(await elevation.sample(places)).toMatchObject([{eleM: NaN}]);
    expect(await elevation.sample(places, {maxZoom: 8})).toMatchObject([
      {eleM: 10},
    ]);
  });

  it('discards a damaged file, and keeps nothing made without it', async () => {
    const {elevation, world} = await createMadeUpHeights({
      dem5a_png: {...level(5), has: ({z}) => z === 15},
      dem_png: level(10),
    });
    const window = windowAt(15, 100, 100);
    world.isDamaged = name => name.startsWith('dem5a');
    expect((await elevation.grid(window)).state).toBe('standIn');
    expect(world.discarded).toEqual([`dem5a_png/15/${X / 256}/${Y / 256}`]);
    world.isDamaged = () => false;
    expect(unpackHeights(await elevation.grid(window))[0]).toBe(5);
  });

  it('keeps a file when the fault is in drawing', async () => {
    const {elevation, world} = await createMadeUpHeights({dem_png: level(10)});
    world.canDraw = false;
    await expect(elevation.grid(windowAt(14, 100, 100))).rejects.toThrow(
      'draw',
    );
    expect(world.discarded).toEqual([]);
  });

  it('lets one of two readers cancel', async () => {
    const {elevation} = await createMadeUpHeights({dem_png: level(10)});
    const first = new AbortController();
    const reads = [first.signal, undefined].map(signal =>
      elevation.grid(windowAt(15, 100, 100), {signal}),
    );
    first.abort();
    expect(await Promise.allSettled(reads)).toMatchObject([
      {reason: {name: 'AbortError'}},
      {value: {state: 'complete'}},
    ]);
  });
});

describe('a download', () => {
  const PAINTER_MARGIN = 88;
  const holed = (every: number) => ({
    ground: (x: number) => (Math.floor(x / every) % 3 === 0 ? null : 9),
  });
  const storeIn =
    (names: Set<string>, absentAbove = 99) =>
    async ({set, tile}: TileNeed) => {
      names.add(`${set.id}/${tileKey(tile)}`);
      return tile.z > absentAbove ? ('absent' as const) : ('found' as const);
    };

  it.each([
    ['Japan', {z: 13, x: X / 1024, y: Y / 1024}],
    ['the Alps', {z: 13, x: 4355, y: 2871}],
  ])(
    'holds all that is read at the edge of a block in %s',
    async (_, block) => {
      const {elevation, world} = await createMadeUpHeights({
        dem1a_png: holed(5),
        dem_png: holed(64),
        mapterhorn: {...level(3), has: ({z}) => z === 12 || z < 4},
      });
      const stored = new Set<string>();
      await storeHeights(block, storeIn(stored));
      world.canReach = name => stored.has(name);
      for (const z of [3, 9, 13, 14, 15, 17, 18]) {
        const all = growWindow(
          windowAtZoom(windowOfTile(block), Math.min(z, 17)),
          PAINTER_MARGIN,
        );
        const grid = await elevation.grid(
          windowAtZoom({...all, width: 2, height: 2}, z),
        );
        expect([z, grid.state]).toEqual([z, 'complete']);
      }
    },
  );

  it('of one tile goes to coarser zooms only where it is absent', async () => {
    const stored = new Set<string>();
    await storeTileHeights({z: 10, x: 544, y: 358}, storeIn(stored, 8));
    expect([...stored]).toEqual([
      'mapterhorn/9/272/179',
      'mapterhorn/8/136/89',
    ]);
  });
});
