import {readFileSync} from 'node:fs';

import {CATALOGUE, catalogueLayer} from '@/model/layers/catalogue';
import {creditsFor} from '@/model/layers/credits';
import {layerPainter, type LayerRole} from '@/model/layers/layerPainter';
import {searchLayers} from '@/model/layers/search';
import {resolveStack} from '@/model/layers/stack';
import {LAYER_CATEGORIES} from '@/model/layers/types';
import {mayHold} from '@/model/tiles/address';
import {pictureWidth} from '@/model/tiles/contents';
import type {TileResult, TileSource} from '@/model/tiles/types';
import {createCpuDrawing} from '@scripts/lib/cpuDrawing';
import {describeShared, sharedPath} from '@testing/sharedData';
import {aSet, pngOf} from '@testing/tileRig';

const layer = (id: string) => catalogueLayer(id)!;

describe('the catalogue', () => {
  test('has over 100 layers, of every kind, each fit to request', () => {
    expect(CATALOGUE.length).toBeGreaterThan(100);
    expect(new Set(CATALOGUE.map(({category}) => category))).toEqual(
      new Set(LAYER_CATEGORIES.filter(category => category !== 'custom')),
    );
    for (const each of CATALOGUE) {
      expect(each.tileUrlTemplate).toMatch(/^https:(?=.*{z})(?=.*{x}).*{y}/);
      expect(each.attribution).not.toBe('');
      expect(!each.probe || mayHold(each, each.probe)).toBe(true);
    }
  });

  test('is searched by every word, in either language and any width', () => {
    const find = (query: string) =>
      searchLayers([...CATALOGUE], query, name => name).map(({id}) => id);
    expect(find('FUJI volcanic')).toEqual(['gsi-vlcd-fuji']);
    expect(find('空中写真　１９６１')).toEqual(['gsi-ort-old10']);
  });

  test('a view credits only the sources that cover it, each once', () => {
    const maps = ['gsi-std', 'gsi-pale', 'osm'].map(layer);
    const texts = (lon: number, lat: number) =>
      creditsFor(
        {west: lon, east: lon + 0.1, south: lat, north: lat + 0.1},
        maps,
        true,
      ).map(({text}) => text);
    const world = ['© Mapterhorn', '© OpenStreetMap contributors'];
    expect(texts(139, 35)).toEqual(['地理院タイルを加工して作成', ...world]);
    expect(texts(11, 47)).toEqual(world);
  });

  test('the terrain stands in for a base that 3D cannot show', () => {
    const layers = new Map(CATALOGUE.map(each => [each.id, each]));
    const choice = {
      baseId: 'gsi-anaglyphmap-gray',
      terrainMapId: null,
      overlays: [],
    };
    expect(resolveStack(choice, layers).base?.id).toBe(choice.baseId);
    expect(resolveStack(choice, layers, true).base).toBeUndefined();
  });
});

describeShared()('against the published definitions', () => {
  test('every layer keeps its address, zooms, terms and legend', () => {
    const path = sharedPath('layers/layers.json');
    for (const known of JSON.parse(readFileSync(path, 'utf8'))) {
      const ours = layer(known.id);
      expect(ours).toMatchObject({
        tileUrlTemplate: known.url,
        minZoom: known.minZoom,
        maxZoom: known.maxNativeZoom,
        legendUrl: known.legendUrl ?? undefined,
      });
      expect(ours.restriction ?? 'allowed').toBe(known.bulkDownload);
      expect(ours.keeping === 'view').toBe(known.scheme === 'tms');
      expect(!!ours.isTms).toBe(known.scheme === 'tms');
    }
  });

  test.each([
    ['cyberjapandata.gsi.go.jp/xyz/std/14/14622/6017.png', 256],
    ['cyberjapandata.gsi.go.jp/xyz/seamlessphoto/14/14622/6017.jpg', 256],
    ['tiles.mapterhorn.com/5/17/11.webp', 512],
  ])('%s is accepted whole and refused when cut', (path, width) => {
    const bytes = readFileSync(sharedPath('mirror', path));
    expect(pictureWidth(bytes)).toBe(width);
    for (const kept of [0, 3, 20, bytes.length >> 1, bytes.length - 1]) {
      expect(pictureWidth(bytes.subarray(0, kept))).toBeUndefined();
    }
  });
});

describe('a painter', () => {
  const FOUND: TileResult = {status: 'found', bytes: pngOf('')};
  const ABSENT: TileResult = {status: 'absent'};

  /** Only zoom `storedZoom` of a map that ends at zoom 15 is to be had. */
  const paint = (
    role: LayerRole,
    z: number,
    storedZoom: number,
    stored: TileResult,
  ) => {
    const source: TileSource = {
      get: async (_, tile) =>
        tile.z === storedZoom ? stored : {status: 'unreachable'},
      discard: async () => {},
    };
    return layerPainter(source, aSet(), role).paint(
      {z, x: 5, y: 4},
      {scale: 1},
    );
  };

  test.each([
    ['base', 14, 14, FOUND, 'complete', true],
    ['base', 14, 12, FOUND, 'standIn', true],
    ['base', 14, 11, FOUND, 'missing', true],
    ['base', 20, 15, FOUND, 'complete', true],
    ['base', 20, 13, FOUND, 'standIn', true],
    ['base', 14, 14, ABSENT, 'missing', false],
    ['overlay', 14, 14, ABSENT, 'complete', false],
    ['overlay', 14, 12, ABSENT, 'standIn', false],
    ['overlay', 14, 11, FOUND, 'missing', false],
    ['inTerrain', 14, 11, FOUND, 'standIn', false],
    ['inTerrain', 14, 14, ABSENT, 'complete', false],
  ] as const)(
    '%s at zoom %i, with zoom %i stored (%#)',
    async (role, z, storedZoom, stored, state, isDrawn) => {
      const painted = await paint(role, z, storedZoom, stored);
      expect([painted.state, !!painted.picture]).toEqual([state, isDrawn]);
    },
  );

  test('enlarges the right quarter of a parent', async () => {
    const drawing = await createCpuDrawing();
    const rgba = new Uint8Array(8 * 8 * 4).map(
      (_, at) =>
        [(at >> 2) % 8 < 4 ? 0 : 200, at >> 5 < 4 ? 0 : 200, 0, 255][at % 4],
    );
    const bytes = await drawing.toFile(
      {kind: 'pixels', width: 8, height: 8, rgba},
      'png',
    );
    const {picture} = await paint('base', 14, 13, {status: 'found', bytes});
    const centre = (4 * 8 + 4) * 4;
    const drawn = await drawing.toPixels(picture!);
    expect([...drawn.rgba.slice(centre, centre + 4)]).toEqual([200, 0, 0, 255]);
  });
});
