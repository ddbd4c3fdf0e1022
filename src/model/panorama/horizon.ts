import {createPacer, type Job} from '@/model/async/pacer';
import {pixelsOf} from '@/model/elevation/heightGrid';
import {RADIANS} from '@/model/geo/sphere';
import type {Pixels} from '@/model/pictures/types';
import {riseTo} from '@/model/sight/curvature';
import {readRay, type Surroundings} from '@/model/sight/surroundings';

export const PANORAMA_REACH = {radiusM: 200_000, ringCells: 256};
export const PANORAMA_RAYS = 1800;
/** Sixteen bits span the 180° from nadir to zenith. */
export const CODES_PER_DEGREE = 364;

const OPAQUE = 0xff000000;

/** Everything that can be seen from one spot. */
export type Horizon = {
  /**
   * A row a ray, clockwise from north, and a column a step. Red and green hold
   * the highest angle that the ground has reached so far, low byte first. Blue
   * holds how the ground there tilts across the ray, or 0 for sea.
   */
  table: Pixels;
  /** For each ray, the steps before the first unknown ground. */
  knownSteps: Uint16Array;
};

/** Fills one row, and gives the number of known steps. */
const sweepRay = (
  heights: Float32Array,
  beside: Float32Array,
  awayM: number[],
  eyeM: number,
  row: Int32Array,
) => {
  const count = heights.length;
  const tiltScale = (100 * PANORAMA_RAYS) / (2 * Math.PI);
  let steepest = -Infinity;
  let code = 0;
  let step = 0;
  for (; step < count; step++) {
    const eleM = heights[step];
    if (eleM !== eleM) break;
    const distanceM = awayM[step];
    const rise = riseTo(eyeM, eleM, distanceM);
    if (rise > steepest) {
      steepest = rise;
      code = (Math.atan(rise) / RADIANS + 90) * CODES_PER_DEGREE + 0.5;
    }
    const tilt = 128 + ((((eleM - beside[step]) * tiltScale) / distanceM) | 0);
    const blue = eleM === 0 ? 0 : tilt < 1 ? 1 : tilt > 255 ? 255 : tilt;
    row[step] = OPAQUE | (blue << 16) | code;
  }
  // Nothing is drawn behind unknown ground, which might hide it.
  row.fill(OPAQUE | (128 << 16) | code, step, count);
  return step;
};

export const sweepHorizon = async (
  around: Surroundings,
  eyeM: number,
  job: Job = {},
): Promise<Horizon> => {
  const pace = createPacer(job);
  const {awayM} = around;
  const width = awayM.length;
  const words = new Int32Array(width * PANORAMA_RAYS);
  const knownSteps = new Uint16Array(PANORAMA_RAYS);
  let heights = new Float32Array(width);
  let beside = new Float32Array(width);
  readRay(around, -360 / PANORAMA_RAYS, beside);
  for (let ray = 0; ray < PANORAMA_RAYS; ray++) {
    readRay(around, (ray * 360) / PANORAMA_RAYS, heights);
    const row = words.subarray(ray * width);
    knownSteps[ray] = sweepRay(heights, beside, awayM, eyeM, row);
    [heights, beside] = [beside, heights];
    await pace(ray / PANORAMA_RAYS);
  }
  return {table: pixelsOf(words, width), knownSteps};
};

/** The two rays either side of a bearing, and its share of the way between. */
export const raysAt = (bearing: number) => {
  const ray = ((((bearing % 360) + 360) % 360) * PANORAMA_RAYS) / 360;
  const before = Math.floor(ray) % PANORAMA_RAYS;
  return {before, after: (before + 1) % PANORAMA_RAYS, share: ray % 1};
};

/** How high the ground up to a step reaches; with no step, the skyline. */
export const crestDeg = (
  {table}: Horizon,
  bearing: number,
  step = table.width - 1,
) => {
  const {before, after, share} = raysAt(bearing);
  const codeOf = (ray: number) => {
    const at = (ray * table.width + step) * 4;
    return table.rgba[at] + table.rgba[at + 1] * 256;
  };
  const code = codeOf(before) * (1 - share) + codeOf(after) * share;
  return code / CODES_PER_DEGREE - 90;
};
