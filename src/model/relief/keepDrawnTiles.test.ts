import {createElevationService} from '@/model/elevation/createElevationService';
import {pixelsOf, wordOf} from '@/model/elevation/heightGrid';
import {tileAt} from '@/model/geo/mercator';
import type {Drawing} from '@/model/pictures/types';
import {createTerrainPainter} from '@/model/relief/createTerrainPainter';
import {keepDrawnTiles} from '@/model/relief/keepDrawnTiles';
import {DEFAULT_LOOK, type TerrainLook} from '@/model/relief/types';
import {createDrawnTileStore} from '@/persistence/drawnTiles/createDrawnTileStore';
import {
  createTileRig,
  fileStoreOn,
  pngOf,
  serveJapan,
  settle,
  sha256,
} from '@testing/tileRig';

const TILE = tileAt({lat: 35.6, lon: 139.2}, 14);
const HEIGHTS_KEY = `dem_png/14/${TILE.x}/${TILE.y}`;
const LEVEL = pixelsOf(new Int32Array(256 * 256).fill(wordOf(500)), 256);
const JPEG_BYTES = 10_000;

/** The real tile store and painter. `launch` loses all that is not on the disk. */
const createDevice = (capBytes?: number) => {
  const rig = createTileRig();
  rig.net.serve = serveJapan;
  const disk = {files: new Map<string, Uint8Array>(), freeBytes: 1e10};
  const values = new Map<string, string>();
  const counts = {drawn: 0, decoded: 0};
  const drawing: Drawing = {
    toPixels: async () => (counts.decoded++, LEVEL),
    toFile: async () => new Uint8Array(JPEG_BYTES).fill(++counts.drawn),
  };
  const remove = async (folder: string) => {
    for (const path of disk.files.keys()) {
      if (path.startsWith(`${folder}/`)) disk.files.delete(path);
    }
  };

  const launch = (
    look: Partial<TerrainLook> = {},
    jpegOnceShown?: () => Promise<Uint8Array>,
  ) => {
    const {tiles, store: heights} = rig.restart();
    const store = createDrawnTileStore(
      {
        files: {...fileStoreOn(disk, () => {}), remove},
        keyValue: {
          get: key => values.get(key),
          set: (key, value) => void values.set(key, value),
        },
        sha256,
      },
      capBytes,
    );
    const painter = createTerrainPainter(
      createElevationService({tileSource: tiles, drawing}),
      {...DEFAULT_LOOK, ...look},
      null,
      keepDrawnTiles({
        store,
        heights,
        drawing,
        jpegOnceShown,
        isOnline: () => rig.net.isOnline,
        renew: () => {},
      }),
    );
    const paint = async (tile = TILE) => {
      const painted = await painter.paint(tile, {scale: 1});
      for (let turn = 0; turn < 4; turn++) await settle();
      return painted;
    };
    return {paint, heights};
  };
  return {launch, counts, disk, net: rig.net};
};

test('a later launch shows a drawn tile without reading its heights', async () => {
  const {launch, counts} = createDevice();
  const first = await launch().paint();
  const before = {...counts};
  expect(await launch().paint()).toEqual(first);
  expect(counts).toEqual(before);
});

test.each([
  {style: 'grey'},
  {detail: 0.6},
  {lightTurnDeg: 90},
  {contoursFromZoom: 14},
] as const)('it is drawn again for %j', async look => {
  const {launch, counts} = createDevice();
  await launch().paint();
  await launch(look).paint();
  expect(counts.drawn).toBe(2);
});

test.each([
  ['a file of the same size replaces its own', HEIGHTS_KEY],
  ['its margin changes', `dem_png/14/${TILE.x + 1}/${TILE.y}`],
  ['a finer survey appears', `dem5a_png/14/${TILE.x}/${TILE.y}`],
])('it is drawn again when %s', async (_, key) => {
  const {launch, counts} = createDevice();
  const {paint, heights} = launch();
  await paint();
  const size = (await heights.stamp(key))!.size || 200;
  const bytes = pngOf('x'.repeat(size - pngOf('').length));
  expect(bytes).toHaveLength(size);
  await heights.write(key, {bytes, etag: null, expiresAt: Date.now() + 1e9});
  await launch().paint();
  expect(counts.drawn).toBe(2);
});

test('once its heights are deleted, the ground is missing offline', async () => {
  const {launch, net} = createDevice();
  const {paint, heights} = launch();
  await paint();
  await heights.indexFiles();
  await heights.clearCache();
  net.isOnline = false;
  expect(await launch().paint()).toMatchObject({state: 'missing'});
});

test('a stand-in is drawn once, until better heights come', async () => {
  const {launch, counts, net} = createDevice();
  await launch().paint();
  const close = {z: 16, x: 4 * TILE.x + 1, y: 4 * TILE.y + 1};
  net.isOnline = false;
  const {paint} = launch();
  for (let retry = 0; retry < 3; retry++) {
    expect(await paint(close)).toMatchObject({state: 'standIn'});
  }
  expect(counts.drawn).toBe(2);
  net.isOnline = true;
  expect(await paint(close)).toMatchObject({state: 'complete'});
});

test('a damaged tile is drawn again', async () => {
  const {launch, counts, disk} = createDevice();
  await launch().paint();
  for (const at of [3, -100]) {
    for (const file of disk.files.values()) file.fill(0, at, at + 4);
    await launch().paint();
  }
  expect(counts.drawn).toBe(3);
});

test('the store stays within its cap, and keeps what is in use', async () => {
  const capBytes = 8 * JPEG_BYTES;
  const {launch, counts, disk} = createDevice(capBytes);
  for (let step = 1; step <= 10; step++) {
    const {paint} = launch();
    await paint();
    await paint({...TILE, x: TILE.x + step});
    const sizes = [...disk.files.values()].map(file => file.length);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(capBytes);
  }
  expect(counts.drawn).toBe(11);
});

test('nothing is kept on a disk that is nearly full', async () => {
  const {launch, disk} = createDevice();
  disk.freeBytes = 1e8;
  expect((await launch().paint()).picture).not.toBeNull();
  expect(disk.files.size).toBe(0);
});

test('a tile is shown before its file is made, and is kept afterwards', async () => {
  const {launch, counts} = createDevice();
  const jpeg = new Uint8Array(JPEG_BYTES).fill(7);
  let finish!: (jpeg: Uint8Array) => void;
  const {paint} = launch({}, () => new Promise(made => (finish = made)));

  expect((await paint()).picture?.kind).toBe('shaded');
  finish(jpeg);
  for (let turn = 0; turn < 4; turn++) await settle();

  expect((await launch().paint()).picture).toEqual({
    kind: 'encoded',
    bytes: jpeg,
  });
  expect(counts.drawn).toBe(0);
});
