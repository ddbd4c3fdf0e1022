import {createPacer, type Job} from '@/model/async/pacer';
import {partOf} from '@/model/async/partOf';
import {UserError} from '@/model/errors/UserError';
import type {LatLon} from '@/model/geo/types';
import type {BuildingBasis} from '@/model/landmarks/buildings';
import {createBasisLog} from '@/model/sight/basis';
import {crossedBuildings, type Crossing} from '@/model/sight/crossedBuildings';
import {sampleLeg} from '@/model/sight/sampleLeg';
import {transectThrough, type Transect} from '@/model/sight/transect';
import type {Basis, SightPorts} from '@/model/sight/types';

const LONGEST_M = 1_000_000;
/** A roof over the line's end may stop this short of it. */
const ROUNDING_M = 1e-6;

export type Roof = {fromM: number; toM: number; topM: number};

export type Profile = {
  transect: Transect;
  /** The distance of each sample from the start. */
  alongM: number[];
  /** NaN where the height is unknown. */
  groundM: number[];
  /** In order of their first walls. They may overlap. */
  roofs: Roof[];
  basis: Basis;
  /** The spacing of the coarsest heights that stood in for finer ones, or 0. */
  standInSpacingM: number;
  buildings: BuildingBasis;
};

/** The first sample at or after this distance, or else the last. */
export const sampleAt = (alongM: readonly number[], distanceM: number) => {
  let low = 0;
  let high = alongM.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (alongM[middle] < distanceM) low = middle + 1;
    else high = middle;
  }
  return low;
};

/** Runs straight from one sample to the next, as the chart draws it. */
export const groundAlong = (
  alongM: number[],
  groundM: number[],
  atM: number,
) => {
  const after = sampleAt(alongM, atM);
  if (after === 0 || atM >= alongM[after]) return groundM[after];
  const share = (alongM[after] - atM) / (alongM[after] - alongM[after - 1]);
  return groundM[after] + (groundM[after - 1] - groundM[after]) * share;
};

/** A roof is level, so it stands on the ground under the middle of the crossing. */
const roofsOn = (alongM: number[], groundM: number[], crossings: Crossing[]) =>
  crossings
    .map(({fromM, toM, heightM}) => ({
      fromM,
      toM,
      topM: groundAlong(alongM, groundM, (fromM + toM) / 2) + heightM,
    }))
    .filter(({topM}) => !Number.isNaN(topM));

/** The ground and buildings along great circles through the places. */
export const traceProfile = async (
  {elevation, tiles}: SightPorts,
  path: readonly LatLon[],
  job: Job = {},
): Promise<Profile> => {
  const transect = transectThrough(path);
  if (transect.legs.length === 0)
    throw new UserError('tools.errors.same_place');
  if (transect.lengthM > LONGEST_M)
    throw new UserError('tools.errors.too_long');

  const pace = createPacer({signal: job.signal});
  const log = createBasisLog();
  const alongM: number[] = [];
  const groundM: number[] = [];
  let standInSpacingM = 0;
  const shareAt = (atM: number) => (0.6 * atM) / transect.lengthM;
  for (const leg of transect.legs) {
    const {startM, lengthM} = leg;
    const part = partOf(job, shareAt(startM), shareAt(startM + lengthM));
    const read = await sampleLeg(elevation, leg, part);
    await pace();
    read.samples.forEach(({eleM, mesh, spacingM, isStandIn}, at) => {
      log.add(mesh, Math.max(spacingM, read.stepM));
      if (isStandIn) standInSpacingM = Math.max(standInSpacingM, spacingM);
      // The leg before has read the turn.
      if (at === 0 && startM > 0) return;
      alongM.push(read.alongM[at]);
      groundM.push(eleM);
    });
  }
  const {crossings, basis} = await crossedBuildings(
    tiles,
    transect,
    partOf(job, 0.6, 1),
  );
  return {
    transect,
    alongM,
    groundM,
    roofs: roofsOn(alongM, groundM, crossings),
    basis: log.basis(),
    standInSpacingM,
    buildings: basis,
  };
};

/** The highest ground or roof; NaN when none is known. */
export const highestOf = ({alongM, groundM, roofs}: Profile) => {
  let highest = {alongM: 0, eleM: NaN};
  const consider = (atM: number, eleM: number) => {
    if (eleM > highest.eleM || Number.isNaN(highest.eleM)) {
      highest = {alongM: atM, eleM};
    }
  };
  groundM.forEach((eleM, at) => consider(alongM[at], eleM));
  roofs.forEach(roof => consider((roof.fromM + roof.toM) / 2, roof.topM));
  return highest;
};

/** The ground, and any roof, at a distance; by default at the highest place. */
export const readProfileAt = (
  profile: Profile,
  alongM = highestOf(profile).alongM,
) => {
  const tops = profile.roofs
    .filter(({fromM, toM}) => fromM <= alongM && alongM <= toM + ROUNDING_M)
    .map(({topM}) => topM);
  return {
    alongM,
    groundM: groundAlong(profile.alongM, profile.groundM, alongM),
    roofM: tops.length > 0 ? Math.max(...tops) : undefined,
  };
};
