import {unpackHeights} from '@/model/elevation/heightGrid';
import {storeHeights, storeTileHeights} from '@/model/elevation/needs';
import {Mesh} from '@/model/elevation/types';
import {
  growWindow,
  windowAtZoom,
  windowOfTile,
} from '@/model/elevation/windows';
import {tileKey} from '@/model/geo/mercator';
import type {TileNeed} from '@/model/tiles/types';
import {level, placeAt, windowAt, X, Y} from '@testing/heightsCorner';
import {createMadeUpHeights} from '@testing/madeUpHeights';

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
    const {zoom, isStandIn} = await elevation.dataZoom(tile);
    const grid = await elevation.grid(windowAt(zoom, 1024, 1024));
    expect(
      isStandIn && grid.state === 'complete' ? 'standIn' : grid.state,
    ).toBe(state);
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

  it('asks again for a tile that an outage made absent', async () => {
    let isBack = false;
    const {elevation} = await createMadeUpHeights({
      dem5a_png: {...level(5), has: () => isBack},
      dem_png: level(10),
    });
    const read = async () => (await elevation.sample([placeAt(99, 99)]))[0];
    expect(await read()).toMatchObject({eleM: 10});
    isBack = true;
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61_000);
    expect(await read().finally(() => clock.mockRestore())).toMatchObject({
      eleM: 5,
    });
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
