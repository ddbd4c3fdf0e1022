import {createPacer, type Job} from '@/model/async/pacer';
import {partOf} from '@/model/async/partOf';
import {pixelsOf} from '@/model/elevation/heightGrid';
import type {LatLon} from '@/model/geo/types';
import type {BuildingBasis} from '@/model/landmarks/buildings';
import type {Pixels} from '@/model/pictures/types';
import {riseTo} from '@/model/sight/curvature';
import type {EndHeights} from '@/model/sight/lineOfSight';
import {raiseBuildings} from '@/model/sight/raiseBuildings';
import {loadSurroundings, readRay} from '@/model/sight/surroundings';
import type {Basis, SightPorts} from '@/model/sight/types';

export const VISIBILITY_RAYS = 2048;
export const VISIBILITY_RING_CELLS = 512;
/** Two bits each, in a pixel's red, green and blue. */
export const VERDICTS_PER_PIXEL = 12;

const VISIBLE = 1;
const UNKNOWN = 2;
const OPAQUE = 0xff000000;

export type Visibility = {
  centre: LatLon;
  radiusM: number;
  /** The length of the first ring's steps. */
  cellM: number;
  /** A row a ray, clockwise from north: 0 hidden, 1 visible, 2 unknown. */
  verdicts: Pixels;
  basis: Basis;
  buildings: BuildingBasis;
};

const judgeRay = (
  heights: Float32Array,
  awayM: number[],
  eyeM: number,
  targetM: number,
  row: Int32Array,
) => {
  let steepest = -Infinity;
  let unblocked = VISIBLE;
  const count = heights.length;
  for (let step = 0, pixel = 0; step < count; pixel++) {
    let word = OPAQUE;
    for (let bit = 0; bit < 24 && step < count; bit += 2, step++) {
      const distanceM = awayM[step];
      const rise = riseTo(eyeM, heights[step], distanceM);
      if (rise !== rise) unblocked = UNKNOWN;
      if (!(rise + targetM / distanceM < steepest)) word |= unblocked << bit;
      if (rise > steepest) steepest = rise;
    }
    row[pixel] = word;
  }
};

/**
 * Judges a line of sight to every step of every ray. `toM` is measured from the
 * roof where there is a building.
 */
export const mapVisibility = async (
  ports: SightPorts,
  centre: LatLon,
  {radiusM, fromM, toM}: EndHeights & {radiusM: number},
  job: Job = {},
): Promise<Visibility> => {
  const around = await loadSurroundings(
    ports,
    centre,
    {radiusM, ringCells: VISIBILITY_RING_CELLS},
    partOf(job, 0, 0.5),
  );
  const {rings, awayM, groundM, basis} = around;
  const buildings = await raiseBuildings(
    ports.tiles,
    centre,
    rings[0],
    partOf(job, 0.5, 0.7),
  );

  const pace = createPacer(partOf(job, 0.7, 1));
  const width = Math.ceil(awayM.length / VERDICTS_PER_PIXEL);
  const words = new Int32Array(width * VISIBILITY_RAYS);
  const heights = new Float32Array(awayM.length);
  for (let ray = 0; ray < VISIBILITY_RAYS; ray++) {
    readRay(around, (ray * 360) / VISIBILITY_RAYS, heights);
    judgeRay(heights, awayM, groundM + fromM, toM, words.subarray(ray * width));
    await pace(ray / VISIBILITY_RAYS);
  }
  return {
    centre,
    radiusM,
    cellM: rings[0].ring.cellM,
    verdicts: pixelsOf(words, width),
    basis,
    buildings,
  };
};
