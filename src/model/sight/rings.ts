import {cellSizeM} from '@/model/geo/mercator';
import type {LatLon} from '@/model/geo/types';

/** The ground at the observer's feet is read in cells of this to twice this. */
const FINEST_CELL_M = 5;

/**
 * The ground around a spot is read in rings, each twice as wide and one zoom
 * coarser than the last, so that every cell looks about the same size.
 */
export type Ring = {
  z: number;
  cellM: number;
  /** A ray takes a step a cell, the first one cell beyond `innerM`. */
  innerM: number;
  steps: number;
};

export type Reach = {
  radiusM: number;
  /** A ring's outer radius in its own cells. */
  ringCells: number;
};

export const ringsAround = (
  {lat}: LatLon,
  {radiusM, ringCells}: Reach,
): Ring[] => {
  const rings: Ring[] = [];
  let z = Math.floor(Math.log2(cellSizeM(lat, 0) / FINEST_CELL_M));
  for (let innerM = 0; innerM < radiusM; z--) {
    const cellM = cellSizeM(lat, z);
    const whole = innerM === 0 ? ringCells : ringCells / 2;
    const steps = Math.min(whole, Math.ceil((radiusM - innerM) / cellM));
    rings.push({z, cellM, innerM, steps});
    innerM += whole * cellM;
  }
  return rings;
};

/** Takes in the cells that a ring's last step interpolates between. */
export const readRadiusM = ({innerM, steps, cellM}: Ring) =>
  innerM + (steps + 2) * cellM;

/** The distance of every step of a ray. */
export const stepDistances = (rings: Ring[]): number[] =>
  rings.flatMap(({innerM, steps, cellM}) =>
    Array.from({length: steps}, (_, step) => innerM + (step + 1) * cellM),
  );
