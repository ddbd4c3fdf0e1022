import {PACKING_SKSL} from '@/model/elevation/heightGrid';
import type {Pixels} from '@/model/pictures/types';

/** Cells to a side of one block, the unit of the broad passes. */
export const BLOCK_CELLS = 4;
/** How far the broad passes look each way. */
export const REACH_BLOCKS = 12;
/** What a picture needs around it; nothing further off changes a pixel. */
export const MARGIN_CELLS = (REACH_BLOCKS + 1) * BLOCK_CELLS;

/**
 * Heights in whole blocks, margin included. Pictures of neighbouring ground
 * join exactly when their blocks lie on one grid.
 */
export type Ground = {
  packed: Pixels;
  /** A cell's width where the projection is true. */
  cellM: number;
  /** Mercator's northing of the top edge and its fall a row; 0 for a flat grid. */
  northingRad: number;
  rowRad: number;
};

export const groundUniforms = ({cellM, northingRad, rowRad}: Ground) => ({
  grid: [cellM, northingRad, rowRad],
});

/** Shared by the passes that read heights. Points are in cells of the ground. */
export const GROUND_SKSL = `
uniform shader heights;
uniform float3 grid;
${PACKING_SKSL}
float cellCm(float row) {
  float stretch = exp(grid.y - row * grid.z);
  return 200.0 * grid.x / (stretch + 1.0 / stretch);
}

struct Scale {
  // Rise in cells for each centimetre, exaggerated where wide cells flatten slopes.
  float grade;
  // From 0 at cells of 10 m to 1 at 160 m.
  float overview;
  // Below 1 where cells are finer than a laser survey, whose noise they enlarge.
  float trust;
  // Near 1 where cells are fine enough to hold a path, and near 0 by 5 m.
  float closeness;
};

Scale scaleAt(float row) {
  float cell = cellCm(row);
  float octaves = max(0.0, log2(cell / 1000.0));
  float fineness = min(1.0, cell / 80.0);
  float coarseness = cell * cell / (260.0 * 260.0);
  return Scale(exp2(0.3 * octaves) / cell, min(1.0, octaves / 4.0), fineness * sqrt(fineness),
    1.0 / (1.0 + coarseness * coarseness));
}

// Heights are read as unsigned codes and given their sign four at a time.
float codeOf(float4 pixel) {
  return dot(floor(pixel.rgb * 255.0 + 0.5), float3(65536, 256, 1));
}
float codeAt(float2 at) { return codeOf(heights.eval(at)); }
float4 landIn(float4 codes) { return step(0.5, abs(codes + NO_DATA)); }
float4 cmOf(float4 codes) { return codes + 2.0 * NO_DATA * step(-NO_DATA, codes); }

// Like x near 0, and never past 1 or -1.
float limited(float x) { return x * inversesqrt(1.0 + x * x); }
`;

/** The whole numbers from -reach to reach. */
export const offsetsWithin = (reach: number) =>
  Array.from({length: 2 * reach + 1}, (_, at) => at - reach);

/** Loops are written out, since a software GPU runs them far slower. */
export const sumOf = <T>(items: T[], term: (item: T) => string) =>
  `(${items.map(term).join(' + ')})`;

export const inFours = <T>(items: T[]) =>
  Array.from({length: items.length / 4}, (_, at) =>
    items.slice(4 * at, 4 * at + 4),
  );

export const vectorOf = <T>(items: T[], part: (item: T) => string | number) =>
  `float4(${items.map(part).join(', ')})`;
