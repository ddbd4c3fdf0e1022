import {createPacer, type Job} from '@/model/async/pacer';
import {partOf} from '@/model/async/partOf';
import {pixelsOf} from '@/model/elevation/heightGrid';
import type {LatLon} from '@/model/geo/types';
import type {BuildingBasis} from '@/model/landmarks/buildings';
import type {Pixels} from '@/model/pictures/types';
import {judgeRay, VERDICTS_PER_PIXEL} from '@/model/sight/judgeRay';
import type {EndHeights} from '@/model/sight/lineOfSight';
import {raiseBuildings} from '@/model/sight/raiseBuildings';
import {loadSurroundings, readRay} from '@/model/sight/surroundings';
import type {Basis, SightPorts} from '@/model/sight/types';

export const VISIBILITY_RAYS = 2048;
export const VISIBILITY_RING_CELLS = 512;

export type Visibility = {
  centre: LatLon;
  radiusM: number;
  /** The length of the first ring's steps. */
  cellM: number;
  /** A row a ray, clockwise from north: 0 hidden, 1 visible, 2 unknown, 3 borderline. */
  verdicts: Pixels;
  /** Set where the eye is inside a building: how far it is under the roof. */
  underRoofM?: number;
  basis: Basis;
  buildings: BuildingBasis;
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
  const {buildings, roofOverCentreM} = await raiseBuildings(
    ports.tiles,
    centre,
    rings[0],
    partOf(job, 0.5, 0.7),
  );

  const pace = createPacer(partOf(job, 0.7, 1));
  const width = Math.ceil(awayM.length / VERDICTS_PER_PIXEL);
  const words = new Int32Array(width * VISIBILITY_RAYS);
  const heights = new Float32Array(awayM.length);
  const steps = {awayM, fineSteps: rings[0].ring.steps};
  for (let ray = 0; ray < VISIBILITY_RAYS; ray++) {
    readRay(around, (ray * 360) / VISIBILITY_RAYS, heights);
    judgeRay(heights, steps, groundM + fromM, toM, words.subarray(ray * width));
    await pace(ray / VISIBILITY_RAYS);
  }
  return {
    centre,
    radiusM,
    cellM: rings[0].ring.cellM,
    verdicts: pixelsOf(words, width),
    underRoofM: roofOverCentreM > fromM ? roofOverCentreM - fromM : undefined,
    basis,
    buildings,
  };
};
