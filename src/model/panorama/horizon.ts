import {createPacer, type Job} from '@/model/async/pacer';
import {pixelsOf} from '@/model/elevation/heightGrid';
import {RADIANS} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import type {Pixels} from '@/model/pictures/types';
import {DROP_PER_M2} from '@/model/sight/curvature';
import type {RingHeights} from '@/model/sight/ringHeights';
import {ringsAround, stepDistances} from '@/model/sight/rings';
import {readRingRay} from '@/model/sight/surroundings';

export const PANORAMA_REACH = {radiusM: 200_000, ringCells: 256};
export const PANORAMA_RAYS = 1800;
/** Sixteen bits span the 180° from nadir to zenith. */
export const CODES_PER_DEGREE = 364;

const OPAQUE = 0xff000000;
const RAYS_A_PACE = 16;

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

/**
 * Carries one ray on through a ring, and gives the number of known steps there.
 * `crest` holds the steepest rise that the ray has met, and its code.
 */
const sweepRay = (
  heights: Float32Array,
  beside: Float32Array,
  awayM: number[],
  eyeM: number,
  crest: {rise: number; code: number},
  row: Int32Array,
) => {
  const count = heights.length;
  const tiltScale = (100 * PANORAMA_RAYS) / (2 * Math.PI);
  const codesPerRadian = CODES_PER_DEGREE / RADIANS;
  const levelCode = 90 * CODES_PER_DEGREE + 0.5;
  const [dropPerM2, opaque, atan] = [DROP_PER_M2, OPAQUE, Math.atan];
  let {rise: steepest, code} = crest;
  let step = 0;
  for (; step < count; step++) {
    const eleM = heights[step];
    if (eleM !== eleM) break;
    const distanceM = awayM[step];
    // `riseTo`, written out: on Hermes a call costs as much as the rest of the loop.
    const rise = (eleM - eyeM) / distanceM - distanceM * dropPerM2;
    if (rise > steepest) {
      steepest = rise;
      code = (atan(rise) * codesPerRadian + levelCode) | 0;
    }
    const tilt = 128 + ((((eleM - beside[step]) * tiltScale) / distanceM) | 0);
    const blue = eleM === 0 ? 0 : tilt < 1 ? 1 : tilt > 255 ? 255 : tilt;
    row[step] = opaque | (blue << 16) | code;
  }
  crest.rise = steepest;
  crest.code = code;
  return step;
};

/** Works out the horizon a ring at a time, so that near ground can be shown first. */
export const createHorizonSweep = (centre: LatLon) => {
  const width = stepDistances(ringsAround(centre, PANORAMA_REACH)).length;
  const words = new Int32Array(width * PANORAMA_RAYS);
  const knownSteps = new Uint16Array(PANORAMA_RAYS);
  const crests = Array.from({length: PANORAMA_RAYS}, () => ({
    rise: -Infinity,
    code: 0,
  }));
  let sweptSteps = 0;

  const addRing = async (ring: RingHeights, eyeM: number, job: Job) => {
    const pace = createPacer(job);
    const awayM = stepDistances([ring.ring]);
    const steps = awayM.length;
    let heights = new Float32Array(steps);
    let beside = new Float32Array(steps);
    readRingRay(centre, ring, -360 / PANORAMA_RAYS, beside);
    for (let ray = 0; ray < PANORAMA_RAYS; ray++) {
      readRingRay(centre, ring, (ray * 360) / PANORAMA_RAYS, heights);
      const first = ray * width + sweptSteps;
      const row = words.subarray(first, first + steps);
      const known =
        knownSteps[ray] < sweptSteps
          ? 0
          : sweepRay(heights, beside, awayM, eyeM, crests[ray], row);
      knownSteps[ray] += known;
      // Nothing is drawn behind unknown ground, which might hide it.
      row.fill(OPAQUE | (128 << 16) | crests[ray].code, known);
      [heights, beside] = [beside, heights];
      if (ray % RAYS_A_PACE === 0) await pace();
    }
    sweptSteps += steps;
  };

  /** As far as the rings added so far reach. */
  const horizon = (): Horizon => {
    if (sweptSteps === width)
      return {table: pixelsOf(words, width), knownSteps};
    const part = new Int32Array(sweptSteps * PANORAMA_RAYS);
    for (let ray = 0; ray < PANORAMA_RAYS; ray++) {
      part.set(
        words.subarray(ray * width, ray * width + sweptSteps),
        ray * sweptSteps,
      );
    }
    return {table: pixelsOf(part, sweptSteps), knownSteps: knownSteps.slice()};
  };

  return {addRing, horizon};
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
