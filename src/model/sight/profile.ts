import {createPacer, type Job} from '@/model/async/pacer';
import {partOf} from '@/model/async/partOf';
import {UserError} from '@/model/errors/UserError';
import {cellSizeM} from '@/model/geo/mercator';
import type {LatLon} from '@/model/geo/types';
import type {BuildingBasis} from '@/model/landmarks/buildings';
import {createBasisLog} from '@/model/sight/basis';
import {crossedBuildings, type Crossing} from '@/model/sight/crossedBuildings';
import {
  marksAlong,
  placeAlong,
  transectThrough,
  type Transect,
} from '@/model/sight/transect';
import type {Basis, SightPorts} from '@/model/sight/types';

/** Bounds the tiles that a long line reads: 16 km of 1 m data, 130 km of 10 m. */
const MOST_STEPS = 16_384;
const FEWEST_STEPS = 64;
/** The stretch over which the mesh is looked up once: about a tile of 1 m data. */
const PROBE_M = 250;
const MOST_PROBES = 256;
const END_STEPS = 4;
const END_PARTS = 5;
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

/** A hump between an eye and the next sample can hide a whole valley. */
const withFinerEnds = (marks: number[]) => {
  const split = (part: number[]) =>
    part
      .slice(1)
      .flatMap((toM, at) =>
        Array.from(
          {length: END_PARTS},
          (_, n) => part[at] + ((toM - part[at]) * n) / END_PARTS,
        ),
      );
  return split(marks.slice(0, END_STEPS + 1)).concat(
    marks.slice(END_STEPS, -END_STEPS - 1),
    split(marks.slice(-END_STEPS - 1)),
    marks.slice(-1),
  );
};

/** A roof is level, so it stands on the ground under the middle of the crossing. */
const roofsOn = (alongM: number[], groundM: number[], crossings: Crossing[]) =>
  crossings
    .map(({fromM, toM, heightM}) => ({
      fromM,
      toM,
      topM: groundM[sampleAt(alongM, (fromM + toM) / 2)] + heightM,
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
  const pace = createPacer(job);
  const leastStepM = transect.lengthM / MOST_STEPS;

  const read = async (marks: number[], cellM: number, part: Job) => {
    const maxZoom = Math.ceil(Math.log2(cellSizeM(path[0].lat, 0) / cellM));
    const places: LatLon[] = [];
    for (const alongM of marks) {
      if (places.length % 256 === 0) await pace();
      places.push(placeAlong(transect, alongM));
    }
    return elevation.sample(places, {...part, maxZoom});
  };

  const probes = await read(
    marksAlong(transect, Math.max(PROBE_M, transect.lengthM / MOST_PROBES)),
    leastStepM,
    partOf(job, 0, 0.4),
  );
  const meshM = Math.min(
    transect.lengthM / FEWEST_STEPS,
    ...probes.map(({spacingM}) => spacingM).filter(spacingM => spacingM > 0),
  );
  const stepM = Math.max(leastStepM, meshM);
  const alongM = withFinerEnds(marksAlong(transect, stepM));
  const samples = await read(alongM, stepM, partOf(job, 0.4, 0.8));

  const log = createBasisLog();
  const groundM = samples.map(({eleM, mesh, spacingM}) => {
    log.add(mesh, Math.max(spacingM, stepM));
    return eleM;
  });
  const {crossings, basis} = await crossedBuildings(
    tiles,
    transect,
    partOf(job, 0.8, 1),
  );
  return {
    transect,
    alongM,
    groundM,
    roofs: roofsOn(alongM, groundM, crossings),
    basis: log.basis(),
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
    groundM: profile.groundM[sampleAt(profile.alongM, alongM)],
    roofM: tops.length > 0 ? Math.max(...tops) : undefined,
  };
};
