import {contourIntervalM} from '@/model/contours/levels';
import {tileAt} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {Pixels, TilePainter} from '@/model/pictures/types';
import {createTerrainPainter} from '@/model/relief/createTerrainPainter';
import {DEFAULT_LOOK, TERRAIN_STYLES} from '@/model/relief/types';
import {createCpuDrawing} from '@scripts/lib/cpuDrawing';
import {drawSurvey} from '@scripts/lib/drawSurvey';
import {surveyOf} from '@testing/madeUpGround';
import {createMadeUpHeights} from '@testing/madeUpHeights';

const JAPAN = {lat: 35.6, lon: 139.2};

const linear = (level: number) => ((level / 255 + 0.055) / 1.055) ** 2.4;
/** WCAG's relative luminance of each pixel. */
const luminancesOf = ({rgba}: Pixels) =>
  Array.from(
    {length: rgba.length / 4},
    (_, at) =>
      0.2126 * linear(rgba[4 * at]) +
      0.7152 * linear(rgba[4 * at + 1]) +
      0.0722 * linear(rgba[4 * at + 2]),
  );
const lightnessesOf = (pixels: Pixels) =>
  luminancesOf(pixels).map(luminance => 116 * Math.cbrt(luminance) - 16);
const meanOf = (values: number[]) =>
  values.reduce((sum, value) => sum + value) / values.length;

const drawn = async (painter: TilePainter, tile: TileId) => {
  const {picture} = await painter.paint(tile, {scale: 1});
  return (await createCpuDrawing()).toPixels(picture!);
};

/** Hills with gullies, by cells of zoom 15. */
const hills = (x: number, y: number) =>
  700 +
  110 * Math.sin(x / 61 + Math.sin(y / 90)) * Math.cos(y / 47) +
  14 * Math.abs(Math.sin(x / 17 + y / 41));

test.each([...TERRAIN_STYLES, 'hillshade' as const])(
  'a dark line keeps a contrast of 3:1 on any slope in the style %s',
  async style => {
    const inkLuminance = linear(0x3f);
    for (const [cellM, baseM] of [
      [1, -4],
      [10, 1900],
      [200, 2600],
    ]) {
      // A pit with cliffs on every side, cut by ditches.
      const pit = surveyOf(48, cellM, (x, y) => {
        const cells = Math.hypot(x - 24, y - 24);
        return baseM + cellM * (cells ** 2 / 20 - (x % 12 < 2 ? 0.5 : 0));
      });
      const look = {...DEFAULT_LOOK, style, detail: 1};
      const picture = await drawSurvey(await createCpuDrawing(), pit, look);
      const darkest = Math.min(...luminancesOf(picture));
      expect((darkest + 0.05) / (inkLuminance + 0.05)).toBeGreaterThanOrEqual(
        3,
      );
      expect(darkest).toBeLessThan(0.4);
    }
  },
);

test.each([
  [14, 12],
  [16, 13],
])(
  'at zoom %d, a tile with data of zoom %d meets a finer one in the same tone',
  async (z, coarseZoom) => {
    const upper = tileAt(JAPAN, 12);
    const edge = upper.y + 1;
    const {elevation} = await createMadeUpHeights({
      dem_png: {
        ground: hills,
        has: tile => tile.z <= coarseZoom || tile.y < edge << (tile.z - 12),
      },
    });
    const painter = createTerrainPainter(elevation, DEFAULT_LOOK, null);
    const below = {z, x: upper.x << (z - 12), y: edge << (z - 12)};
    const fine = lightnessesOf(
      await drawn(painter, {...below, y: below.y - 1}),
    );
    const coarse = lightnessesOf(await drawn(painter, below));
    const steps = fine.slice(-256).map((tone, x) => tone - coarse[x]);
    expect(Math.max(...coarse) - Math.min(...coarse)).toBeGreaterThan(20);
    expect(Math.abs(meanOf(steps))).toBeLessThan(1.5);
    expect(meanOf(steps.map(Math.abs))).toBeLessThan(3.5);
  },
);

describe('eight times past the data', () => {
  const tile = tileAt(JAPAN, 17);
  /** A crest that runs north through the tile, 100 pixels from its edge. */
  const ridge = (x: number) =>
    603 - 2.4 * Math.abs(x - (tile.x * 256 + 100) / 4);
  const rowOf = async (contoursFromZoom?: number) => {
    const {elevation} = await createMadeUpHeights({dem_png: {ground: ridge}});
    const look = {...DEFAULT_LOOK, contoursFromZoom};
    const painter = createTerrainPainter(elevation, look, null);
    return lightnessesOf(await drawn(painter, tile)).slice(0, 256);
  };

  test('light turns to shadow at the crest, within a cell', async () => {
    const row = await rowOf();
    expect(row[94] - row[106]).toBeGreaterThan(0.6 * (row[60] - row[140]));
    expect(row[60] - row[140]).toBeGreaterThan(15);
  });

  test('contours lie at their levels', async () => {
    const [plain, lined] = [await rowOf(), await rowOf(17)];
    const interval = contourIntervalM(tile.z);
    const metresOff = plain.flatMap((tone, x) => {
      const eleM = ridge((tile.x * 256 + x + 0.5) / 4);
      const level = interval * Math.round(eleM / interval);
      return tone - lined[x] > 2 ? [Math.abs(eleM - level)] : [];
    });
    expect(metresOff.length).toBeGreaterThan(25);
    expect(Math.max(...metresOff)).toBeLessThan(0.7);
    expect(await rowOf(18)).toEqual(plain);
  });
});

test('in an overview, a high range has other colours than its foothills', async () => {
  const colourAt = async (metres: number) => {
    const level = surveyOf(4, 120, () => metres);
    return (await drawSurvey(await createCpuDrawing(), level)).rgba.slice(0, 3);
  };
  const foothills = await colourAt(600);
  for (const metres of [1800, 2400, 3100]) {
    const gaps = [...(await colourAt(metres))].map((level, at) =>
      Math.abs(level - foothills[at]),
    );
    expect(Math.max(...gaps)).toBeGreaterThan(25);
  }
});
