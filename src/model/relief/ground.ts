import {PACKING_SKSL} from '@/model/elevation/heightGrid';
import type {Pixels} from '@/model/pictures/types';

/** Cells to a side of one block, the unit in which surroundings are described. */
export const BLOCK_CELLS = 4;
/** The widest unit. Pictures join exactly when they lie on one grid of these. */
export const PATCH_CELLS = 16;
/** What a picture needs around it; nothing further off changes a pixel. */
export const MARGIN_CELLS = 3 * PATCH_CELLS;

/** Heights in whole patches, margin included. */
export type Ground = {
  packed: Pixels;
  /** A cell's width where the projection is true. */
  cellM: number;
  /** Mercator's northing of the top edge and its fall a row; 0 for a flat grid. */
  northingRad: number;
  rowRad: number;
};

/** The part of the ground to draw, in its cells; it keeps out of the margin. */
export type ReliefView = {
  left: number;
  top: number;
  /** 1, or less by a power of two where the ground is enlarged. */
  cellsPerPx: number;
  widthPx: number;
  heightPx: number;
};

/** Pixels wider than this flatten slopes, so shading exaggerates heights. */
const TRUE_SLOPE_M = 10;
const EXAGGERATION_POWER = 0.3;
/** The doublings from there to a full overview. */
const OVERVIEW_OCTAVES = 4;
/** Pixels this wide are half way to a walker's close view. */
const NEAR_PIXEL_M = 4;

export const cellMAt = ({cellM, northingRad, rowRad}: Ground, row: number) =>
  cellM / Math.cosh(northingRad - row * rowRad);

/**
 * What shading takes from the map's scale. It follows the size of a pixel and
 * never of a cell, so that tiles whose data differ in depth agree in tone.
 */
export const scaleUniforms = (ground: Ground, view: ReliefView) => {
  const rows = view.heightPx * view.cellsPerPx;
  const octavesAt = (row: number) =>
    Math.max(
      0,
      Math.log2((cellMAt(ground, row) * view.cellsPerPx) / TRUE_SLOPE_M),
    );
  const gradeAt = (row: number) =>
    2 ** (EXAGGERATION_POWER * octavesAt(row)) / (100 * cellMAt(ground, row));
  const perRow = (gradeAt(view.top + rows) - gradeAt(view.top)) / rows;
  const pixelM = cellMAt(ground, view.top) * view.cellsPerPx;
  return {
    nearness: 1 / (1 + (pixelM / NEAR_PIXEL_M) ** 2),
    grade: [gradeAt(view.top) - view.top * perRow, perRow],
    overview: Math.min(1, octavesAt(view.top + rows / 2) / OVERVIEW_OCTAVES),
  };
};

/** Shared by the passes that read packed heights. */
export const HEIGHTS_SKSL = `
uniform shader heights;
${PACKING_SKSL}
// Heights are read as unsigned codes and given their sign four at a time.
float codeOf(float4 pixel) {
  return dot(floor(pixel.rgb * 255.0 + 0.5), float3(65536, 256, 1));
}
float codeAt(float2 at) { return codeOf(heights.eval(at)); }
float4 landIn(float4 codes) { return step(0.5, abs(codes + NO_DATA)); }
float4 cmOf(float4 codes) { return codes + 2.0 * NO_DATA * step(-NO_DATA, codes); }

// Water counts as level with the cell, so that a shore is no cliff.
float4 risesOf(float4 codes, float here) { return (cmOf(codes) - here) * landIn(codes); }

// The four cells around a point, north-west first, and the share of each in it.
float4 codesAround(float2 at) {
  float2 cell = floor(at - 0.5) + 0.5;
  return float4(codeAt(cell), codeAt(cell + float2(1, 0)), codeAt(cell + float2(0, 1)), codeAt(cell + 1.0));
}
float4 sharesAround(float2 at) {
  float2 t = fract(at - 0.5);
  return float4(1.0 - t.x, t.x, 1.0 - t.x, t.x) * float4(1.0 - t.y, 1.0 - t.y, t.y, t.y);
}
`;

/** Shared by the passes that work with slopes. */
export const SLOPES_SKSL = `
// The slope that a rise of 1 cm a cell is drawn as: at row 0, and its change a row.
uniform float2 grade;
float gradeAt(float row) { return grade.x + grade.y * row; }

// Like x near 0, and never past 1 or -1.
float limited(float x) { return x * inversesqrt(1.0 + x * x); }

// Signed values keep 0 exact in a byte. Gentle slopes get the finest steps.
const float MIDDLE_SLOPE = 0.4;
float3 packSigned(float3 values) { return (values * 127.0 + 128.0) / 255.0; }
float3 unpackSigned(float3 pixel) { return (pixel * 255.0 - 128.0) / 127.0; }
float2 packSlope(float2 slope) { return slope / (length(slope) + MIDDLE_SLOPE); }
// Gives the slope east and south, and its size.
float3 unpackSlope(float2 stored) {
  float size = length(stored);
  return float3(stored, size) * (MIDDLE_SLOPE / max(1.0 - size, 0.02));
}
`;
