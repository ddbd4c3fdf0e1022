import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

import fc from 'fast-check';
import {PNG} from 'pngjs';
import proj4 from 'proj4';

import {tileBounds} from '@/model/geo/mercator';
import type {PaintedTile, TilePainter} from '@/model/pictures/types';
import {printSheet} from '@/model/printing/printSheet';
import {MM, SCALES, sheetOf} from '@/model/printing/sheet';
import {featureOfOutline} from '@/model/records/recordFeatures';
import {recordLayers} from '@/model/records/recordLayers';
import {sceneOfFeatures} from '@/model/scene/featureScene';
import {rasterScene} from '@/model/scene/rasterScene';
import {composeScene} from '@/model/scene/style';
import {createCpuDrawing} from '@scripts/lib/cpuDrawing';
import {describeShared} from '@testing/sharedData';

const LETTERS = [...'0123456789abcdeöMN基準点東の鳥居尾根道'];
const FONT =
  '@expo-google-fonts/biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf';

it('holds the scale across and up the page, anywhere and on any paper', () => {
  const anyChoice = fc.record({
    scale: fc.constantFrom(...SCALES),
    paper: fc.constantFrom('A4' as const, 'A3' as const),
    isLandscape: fc.boolean(),
  });
  const anyLon = fc.oneof(
    fc.constant(179.999),
    fc.integer({min: -179, max: 179}),
  );
  fc.assert(
    fc.property(
      fc.integer({min: -75, max: 75}),
      anyLon,
      anyChoice,
      (lat, lon, choice) => {
        const sheet = sheetOf({lat, lon}, choice);
        const local = proj4(
          `+proj=aeqd +lat_0=${lat} +lon_0=${lon} +datum=WGS84`,
        );
        const reachM = choice.scale / 20;
        const at = (east: number, north: number) =>
          sheet.place(local.inverse([east * reachM, north * reachM]));
        expect((at(1, 0).x - at(-1, 0).x) / MM).toBeCloseTo(100, 1);
        expect((at(0, 1).y - at(0, -1).y) / MM).toBeCloseTo(100, 1);
        expect(512 / (sheet.tileSize.width / 72)).toBeGreaterThanOrEqual(280);
      },
    ),
  );
});

describeShared('pdftoppm', 'pdftotext')('a printed sheet', () => {
  // A tile corner, on a sheet cut down to the four tiles around it.
  const {west: lon, north: lat} = tileBounds({z: 13, x: 7264, y: 3228});
  const whole = sheetOf(
    {lat, lon},
    {scale: 25_000, paper: 'A4', isLandscape: false},
  );
  const bounds = {
    west: lon - 1e-3,
    east: lon + 1e-3,
    south: lat - 1e-3,
    north: lat + 1e-3,
  };
  const sheet = {...whole, viewport: {...whole.viewport, bounds}};

  const flat = (...rgb: number[]): PaintedTile => ({
    state: 'complete',
    picture: {
      kind: 'pixels',
      width: 1,
      height: 1,
      rgba: Uint8Array.of(...rgb, 255),
    },
  });
  const painterOf = (
    id: string,
    maxZoom: number,
    paint: (x: number, y: number) => PaintedTile,
  ): TilePainter => ({
    id,
    minZoom: 0,
    maxZoom,
    isOpaque: true,
    paint: async ({x, y}) => paint(x, y),
  });

  it('blends layers in place, marks a gap, and writes names as text', async () => {
    const base = painterOf('base', 13, (x, y) =>
      x === 7264 && y === 3228
        ? {state: 'missing', picture: null}
        : flat(x < 7264 ? 200 : 0, y < 3228 ? 200 : 0, 0),
    );
    const pin = featureOfOutline({
      id: 'pin',
      kind: 'point',
      name: '髙尾山\nタ\u3099ム (Höhe) \\ 𠮷서🏔\ufe0f',
      geometry: {type: 'MultiPoint', coordinates: [[lon, lat + 0.02]]},
    });
    const scene = composeScene([
      rasterScene(base),
      rasterScene(
        painterOf('tint', 20, () => flat(0, 0, 200)),
        0.5,
      ),
      sceneOfFeatures('own', [pin], recordLayers('own')),
    ]);
    const {bytes, coverage, lacking} = await printSheet(
      sheet,
      {
        title: '',
        scene,
        hasGrid: false,
        footerFor: warning => ({
          units: 'metric',
          notes: ['地理院タイル', LETTERS.join(' ')],
          warning,
        }),
      },
      {
        drawing: await createCpuDrawing(),
        font: readFileSync(require.resolve(FONT)),
      },
    );
    expect(coverage).toBe('missing');
    expect(lacking).toEqual(['𠮷', '서', '🏔']);

    const text = `${execFileSync('pdftotext', ['-', '-'], {input: bytes})}`;
    for (const words of ['髙尾山 ダム (Höhe) \\', '地理院タイル', 'missing'])
      expect(text).toContain(words);

    const {data, width, height} = PNG.sync.read(
      execFileSync('pdftoppm', ['-r', '72', '-png', '-'], {input: bytes}),
    );
    // A glyph can be in the text and still be blank on paper.
    const boxes = `${execFileSync('pdftotext', ['-bbox', '-', '-'], {input: bytes})}`;
    const isInked = (letter: string) => {
      const word = boxes
        .split('\n')
        .findLast(row => row.includes(`>${letter}<`))!;
      const [left, top, right, bottom] = word
        .match(/[\d.]+(?=")/g)!
        .map(Number)
        .map(Math.round);
      for (let y = top + 1; y < bottom - 1; y++) {
        const row = data.subarray(
          4 * (y * width + left),
          4 * (y * width + right),
        );
        if (row.some(level => level < 200)) return true;
      }
      return false;
    };
    expect(LETTERS.filter(letter => !isInked(letter))).toEqual([]);

    const centre = sheet.place([lon, lat]);
    const colourAt = (right: number, up: number) => {
      const at =
        4 *
        (Math.round(height - centre.y - up) * width +
          Math.round(centre.x + right));
      return [...data.subarray(at, at + 3)].map(
        level => Math.round(level / 20) * 20,
      );
    };
    expect(colourAt(-3, 3)).toEqual([100, 100, 100]);
    expect(colourAt(3, 3)).toEqual([0, 100, 100]);
    expect(colourAt(-3, -3)).toEqual([100, 0, 100]);
    const gap = Array.from(
      {length: 40},
      (_, right) => `${colourAt(right + 3, -9)}`,
    );
    expect(new Set(gap).size).toBeGreaterThan(1);
  });
});
