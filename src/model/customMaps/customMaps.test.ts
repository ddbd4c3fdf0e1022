import {readFileSync} from 'node:fs';

import {strToU8} from 'fflate';
import initSqlJs from 'sql.js';

import {createPacer} from '@/model/async/pacer';
import {readKmz} from '@/model/customMaps/readKmz';
import {readMbtiles} from '@/model/customMaps/readMbtiles';
import {readOverlays} from '@/model/customMaps/readOverlays';
import type {MapReader} from '@/model/customMaps/types';
import {mercatorX, mercatorY, tileAt} from '@/model/geo/mercator';
import type {LatLon} from '@/model/geo/types';
import {unionOf} from '@/model/geo/union';
import type {Drawing} from '@/model/pictures/types';
import {
  createCustomMapStore,
  CUSTOM_MAP_MIGRATIONS,
} from '@/persistence/customMaps/createCustomMapStore';
import {describeFault} from '@/translations/describeFault';
import {createCpuDrawing} from '@scripts/lib/cpuDrawing';
import {quarteredKmz, quarteredPng, QUARTERS} from '@testing/customMaps';
import {fileOf} from '@testing/formats';
import {
  openMemoryConnection,
  openMemoryDatabase,
} from '@testing/memoryDatabase';
import {describeShared, sharedPath} from '@testing/sharedData';

let drawing: Drawing;
beforeAll(async () => (drawing = await createCpuDrawing()));
const database = openMemoryDatabase(CUSTOM_MAP_MIGRATIONS);
const maps = createCustomMapStore(database);

const overlaysOf = (bytes: Uint8Array) =>
  readOverlays(fileOf(bytes), createPacer());
const kmz =
  (bytes: Uint8Array): MapReader =>
  async keep =>
    readKmz('sheet.kmz', await overlaysOf(bytes), drawing, createPacer())(keep);
const mbtiles = (bytes: Uint8Array) =>
  readMbtiles(
    'sheet.mbtiles',
    async () => {
      const {all, close} = await openMemoryConnection(bytes);
      const each = async (sql: string, take: (row: any) => Promise<void>) => {
        for (const row of await all(sql)) await take(row);
      };
      return {all, each, close};
    },
    createPacer(),
  );

const mbtilesOf = async (tiles: [number, number, number, Uint8Array][]) => {
  const sqlite = new (await initSqlJs()).Database();
  sqlite.run(`CREATE TABLE held (zoom_level, tile_column, tile_row, tile_data);
    CREATE VIEW tiles AS SELECT * FROM held`);
  for (const tile of tiles)
    sqlite.run('INSERT INTO held VALUES (?,?,?,?)', tile);
  return mbtiles(sqlite.export());
};

const refusalOf = (read: MapReader) =>
  maps.add('map', read).then(() => 'accepted', describeFault);

const colourAt = async (place: LatLon, z: number) => {
  const found = await maps.tile('map', tileAt(place, z));
  if (found.status !== 'found') return [0, 0, 0, 0];
  const {width, rgba} = await drawing.toPixels({
    kind: 'encoded',
    bytes: found.bytes,
  });
  const [x, y] = [mercatorX(place.lon), mercatorY(place.lat)].map(share =>
    Math.floor(((share * 2 ** z) % 1) * width),
  );
  return [...rgba.subarray((y * width + x) * 4, (y * width + x + 1) * 4)];
};

afterEach(() => maps.remove('map'));

describe('KMZ', () => {
  it('puts each pixel on its latitude, over the antimeridian and at every zoom', async () => {
    const map = await maps.add(
      'map',
      kmz(quarteredKmz({west: 175, east: -175, south: 56, north: 66})),
    );
    expect(map.bounds).toEqual({west: 175, east: 185, south: 56, north: 66});
    // A picture stretched over web tiles would divide at 61.4°.
    expect(await colourAt({lat: 61.2, lon: 177}, map.maxZoom)).toEqual(
      QUARTERS.northWest,
    );
    expect(await colourAt({lat: 60.8, lon: -177}, map.maxZoom)).toEqual(
      QUARTERS.southEast,
    );
    expect(await colourAt({lat: 58, lon: 177}, 1)).toEqual(QUARTERS.southWest);
    expect((await colourAt({lat: 61, lon: 174.8}, map.maxZoom))[3]).toBe(0);
  });

  it('turns an overlay anticlockwise on the ground', async () => {
    const box = {west: 2, east: 18, south: 58, north: 62, rotation: 90};
    const {bounds, maxZoom} = await maps.add('map', kmz(quarteredKmz(box)));
    expect([bounds.west, bounds.north]).toEqual([
      expect.closeTo(6),
      expect.closeTo(64),
    ]);
    expect(await colourAt({lat: 63, lon: 8}, maxZoom)).toEqual(
      QUARTERS.northEast,
    );
  });

  it.each([
    ['https://example.invalid/a.png', 'is not inside the KMZ'],
    ['../files/my%20sheet.png', 'is not inside the KMZ'],
    ['doc.kml', 'is not PNG'],
  ])('refuses the link %s', async (href, message) => {
    const box = {west: 0, east: 1, south: 0, north: 1};
    expect(await refusalOf(kmz(quarteredKmz(box, href)))).toContain(message);
  });
});

describe('MBTiles', () => {
  const png = quarteredPng();

  it('counts rows from the south, with no metadata', async () => {
    const map = await maps.add(
      'map',
      await mbtilesOf([
        [0, 0, 0, png],
        [2, 3, 2, png],
      ]),
    );
    expect(map).toMatchObject({
      name: 'sheet',
      minZoom: 0,
      maxZoom: 2,
      bounds: {west: 90, east: 180, south: 0},
    });
    expect(await maps.tile('map', {z: 2, x: 3, y: 1})).toEqual({
      status: 'found',
      bytes: new Uint8Array(png),
    });
    expect(await maps.tile('map', {z: 2, x: 3, y: 2})).toEqual({
      status: 'absent',
    });
  });

  it('takes every tile of a plain table, a page at a time', async () => {
    const sqlite = new (await initSqlJs()).Database();
    sqlite.run(
      'CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)',
    );
    for (let x = 0; x < 120; x++)
      sqlite.run('INSERT INTO tiles VALUES (8, ?, 0, ?)', [x, png]);
    await maps.add('map', mbtiles(sqlite.export()));
    expect(await database.all('SELECT 1 FROM tiles')).toHaveLength(120);
  });

  it('keeps nothing of a file whose last tile is no picture', async () => {
    const tiles = Array.from(
      {length: 150},
      (_, x): [number, number, number, Uint8Array] => [
        8,
        x,
        0,
        x < 149 ? png : strToU8('vector'),
      ],
    );
    expect(await refusalOf(await mbtilesOf(tiles))).toContain(
      'Tile 8/149/255 is not',
    );
    expect(await maps.list()).toEqual([]);
    expect(await database.all('SELECT 1 FROM tiles')).toEqual([]);
  });
});

describeShared()('real maps', () => {
  const file = (name: string) => readFileSync(sharedPath('files', name));
  const expected = (name: string) =>
    JSON.parse(`${file('expected.json')}`)[name];
  const near = (box: Record<string, number>, digits: number) =>
    Object.fromEntries(
      Object.entries(box).map(([side, at]) => [
        side,
        expect.closeTo(at, digits),
      ]),
    );

  it.each(['maps/geography_jpg.mbtiles', 'maps/geography_png.mbtiles'])(
    '%s',
    async path => {
      const {name, minZoom, maxZoom, bounds, tiles} = expected(path);
      expect(await maps.add('map', mbtiles(file(path)))).toEqual({
        id: 'map',
        name,
        minZoom,
        maxZoom,
        bounds: near(bounds, 3),
      });
      expect(await database.all('SELECT 1 FROM tiles')).toHaveLength(tiles);
    },
  );

  // Drawing them takes the CPU too long, so the browser tests do that.
  it.each(['maps/etna_rotated.kmz', 'maps/orienteering_two_tiles.kmz'])(
    '%s',
    async path => {
      const {images, rotations, bounds} = expected(path);
      const overlays = await overlaysOf(file(path));
      expect(overlays.map(overlay => overlay.name)).toEqual(images);
      expect(overlays.map(overlay => overlay.rotation)).toEqual(rotations);
      expect(unionOf(overlays.map(overlay => overlay.box))).toEqual(
        near(bounds, 9),
      );
    },
  );
});
