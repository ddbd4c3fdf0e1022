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

// Wide cells average slopes away, so overviews are exaggerated to make up.
float gradePerCm(float row) {
  float cell = cellCm(row);
  return pow(max(1.0, cell / 1000.0), 0.3) / cell;
}

float cmAt(float2 at) { return unpackCm(heights.eval(at)); }
float isLand(float cm) { return step(NO_DATA + 1.0, cm); }

// Like x near 0, and never past 1 or -1.
float limited(float x) { return x * inversesqrt(1.0 + x * x); }
`;

/** The whole numbers from -reach to reach. */
export const offsetsWithin = (reach: number) =>
  Array.from({length: 2 * reach + 1}, (_, at) => at - reach);

/** Loops are written out, since a software GPU runs them far slower. */
export const sumOf = <T>(items: T[], term: (item: T) => string) =>
  `(${items.map(term).join(' + ')})`;
