import {channelsOf} from '@/model/pictures/skslColour';
import type {Pixels} from '@/model/pictures/types';
import {MAX_PALETTE_STOPS} from '@/model/relief/ramps';
import {lightTurnDegFor} from '@/model/relief/recipes';
import {DEFAULT_LOOK, type TerrainLook} from '@/model/relief/types';
import {WATER} from '@/model/relief/water';
import {createCpuDrawing} from '@scripts/lib/cpuDrawing';
import {drawSurvey, type Survey} from '@scripts/lib/drawSurvey';
import {coastAt, surveyOf} from '@testing/madeUpGround';

const draw = async (
  survey: Survey,
  look: Partial<TerrainLook> = {},
  tileCells?: number,
) =>
  drawSurvey(
    await createCpuDrawing(),
    survey,
    {...DEFAULT_LOOK, ...look},
    tileCells,
  );

const rgbAt = ({rgba, width}: Pixels, x: number, y: number) => [
  ...rgba.subarray((y * width + x) * 4, (y * width + x) * 4 + 3),
];
const greyAt = (pixels: Pixels, x: number, y: number) => {
  const [red, green, blue] = rgbAt(pixels, x, y);
  return 0.3 * red + 0.59 * green + 0.11 * blue;
};
const rgbOf = (hex: string) =>
  channelsOf(hex).map(share => Math.round(share * 255));

/** Cells from a line through (16, 16). */
const across = (x: number, y: number, degrees: number) =>
  (x - 16) * Math.cos((degrees * Math.PI) / 180) +
  (y - 16) * Math.sin((degrees * Math.PI) / 180);
const ditchM = (cells: number) => -0.3 * Math.exp(-((cells / 1.5) ** 2));

test('a drawing made in tiles equals one made whole', async () => {
  const coast = surveyOf(96, 5, coastAt);
  const [whole, tiled] = [await draw(coast), await draw(coast, {}, 48)];
  expect(Buffer.compare(tiled.rgba, whole.rgba)).toBe(0);
  expect(new Set(whole.rgba).size).toBeGreaterThan(150);
});

test.each([0, 45, 90, 135])(
  'a 30 cm ditch in a field shows at %d°',
  async degrees => {
    const field = await draw(
      surveyOf(32, 1, (x, y) => 50 + ditchM(across(x, y, degrees))),
    );
    expect(greyAt(field, 16, 16)).toBeLessThan(greyAt(field, 2, 10) - 55);
  },
);

test.each([45, 135, 225, 315])(
  'a path 1.5 m wide shows on a 35° slope that rises towards %d°',
  async degrees => {
    const hillside = await draw(
      surveyOf(32, 1, (x, y) => {
        const up = across(x, y, degrees);
        return 900 + 0.7 * up * (1 - Math.exp(-((up / 1.1) ** 2)));
      }),
    );
    const row = [12, 13, 14, 15, 16, 17, 18, 19, 20].map(x =>
      greyAt(hillside, x, 16),
    );
    expect(Math.max(...row) - Math.min(...row)).toBeGreaterThan(38);
  },
);

test('a gully shows on a sunlit face nearly as well as on a shaded one', async () => {
  const contrastOn = async (rise: number) => {
    const face = await draw(
      surveyOf(
        32,
        10,
        (x, y) => 900 + rise * across(x, y, 45) + 7 * ditchM(across(x, y, 135)),
      ),
    );
    return greyAt(face, 24, 8) - greyAt(face, 16, 16);
  };
  const [sunlit, shaded] = [await contrastOn(7), await contrastOn(-7)];
  expect(shaded).toBeGreaterThan(10);
  expect(sunlit).toBeGreaterThan(0.8 * shaded);
});

test('the detail slider sets how strongly a ditch shows', async () => {
  const field = surveyOf(32, 1, x => 50 + ditchM(x - 16) / 2);
  const greys: number[] = [];
  for (const detail of [0, 0.5, 1])
    greys.push(greyAt(await draw(field, {detail}), 16, 16));
  expect(greys[1]).toBeLessThan(greys[0] - 15);
  expect(greys[2]).toBeLessThan(greys[1] - 15);
});

test.each([45, 135])(
  'a valley is darker than a ridge, both at %d°',
  async degrees => {
    const fold = (sign: number) =>
      draw(
        surveyOf(
          32,
          10,
          (x, y) => 800 + sign * 5 * Math.abs(across(x, y, degrees)),
        ),
      );
    expect(greyAt(await fold(1), 16, 16)).toBeLessThan(
      greyAt(await fold(-1), 16, 16) - 30,
    );
  },
);

test.each([0, 40, 50, 135, 180, -100, 350])(
  'with the map turned to %d°, light comes from the upper left of the screen',
  async bearingDeg => {
    const hill = await draw(
      surveyOf(32, 10, (x, y) => 900 - 6 * Math.hypot(x - 16, y - 16)),
      {lightTurnDeg: lightTurnDegFor(bearingDeg)},
    );
    const side = (screenDeg: number) => {
      const angle = ((bearingDeg + screenDeg) * Math.PI) / 180;
      const [x, y] = [10 * Math.sin(angle), -10 * Math.cos(angle)];
      return greyAt(hill, 16 + Math.round(x), 16 + Math.round(y));
    };
    expect(side(315)).toBeGreaterThan(side(135) + 40);
  },
);

test('the light stays put while a map turns with a zigzag path', () => {
  let turnDeg = 0;
  const turns = [100, 200, 70, 210, 60, 300].map(
    bearingDeg => (turnDeg = lightTurnDegFor(bearingDeg, turnDeg)),
  );
  expect(turns).toEqual([90, 180, 180, 180, 180, 270]);
});

test('a cliff that faces away from the light is not black', async () => {
  const cliff = await draw(surveyOf(16, 10, (x, y) => 2000 - 30 * (x + y)));
  expect(greyAt(cliff, 8, 8)).toBeGreaterThan(90);
});

test('no height is water, and ground below sea level is not', async () => {
  const shore = await draw(surveyOf(48, 10, x => (x < 24 ? NaN : -2)));
  expect(rgbAt(shore, 2, 24)).toEqual(rgbOf(WATER.open));
  const [, green, blue] = rgbAt(shore, 26, 24);
  expect(green).toBeGreaterThan(blue + 20);
});

describe('a palette', () => {
  const paletteOf = (isBanded: boolean, stops: [number, string][]) => ({
    palette: {
      id: '',
      name: '',
      isBanded,
      stops: stops.map(([eleM, color]) => ({eleM, color})),
    },
  });
  const colourOfLevel = async (metres: number, look: Partial<TerrainLook>) =>
    rgbAt(
      await draw(
        surveyOf(4, 5, () => metres),
        look,
      ),
      2,
      2,
    );

  test.each([
    [-3.21, true],
    [-0.01, false],
    [3775.99, true],
    [3775.99, false],
  ])('tells centimetres apart at %d m, banded: %s', async (baseM, isBanded) => {
    const colours = ['#c02010', '#20c040', '#1030d0'];
    const look = paletteOf(
      isBanded,
      colours.map((hex, cm) => [baseM + cm / 100, hex]),
    );
    for (const [cm, hex] of colours.entries()) {
      expect(await colourOfLevel(baseM + cm / 100, look)).toEqual(rgbOf(hex));
    }
  });

  test('blends between stops, or holds the lower colour in a band', async () => {
    const stops: [number, string][] = [
      [10, '#000000'],
      [20, '#c8c8c8'],
    ];
    expect(await colourOfLevel(12.5, paletteOf(false, stops))).toEqual([
      50, 50, 50,
    ]);
    expect(await colourOfLevel(19.99, paletteOf(true, stops))).toEqual([
      0, 0, 0,
    ]);
  });

  test('may have as many stops as the editor allows', async () => {
    const look = paletteOf(
      true,
      Array.from({length: MAX_PALETTE_STOPS}, (_, at) => [
        at,
        `#${100000 + at}`,
      ]),
    );
    expect(await colourOfLevel(62.5, look)).toEqual(rgbOf('#100062'));
  });
});
