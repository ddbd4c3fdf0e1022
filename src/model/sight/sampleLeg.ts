import {createPacer, type Job} from '@/model/async/pacer';
import {partOf} from '@/model/async/partOf';
import type {ElevationService} from '@/model/elevation/types';
import {cellSizeM} from '@/model/geo/mercator';
import type {LatLon} from '@/model/geo/types';
import {
  legAlone,
  marksAlong,
  placeAlong,
  type Leg,
} from '@/model/sight/transect';

/** Bounds the tiles that a long leg reads: 16 km of 1 m data, 130 km of 10 m. */
const MOST_STEPS = 16_384;
const FEWEST_STEPS = 64;
/** The stretch over which the mesh is looked up once: about a tile of 1 m data. */
const PROBE_M = 250;
const MOST_PROBES = 256;
const END_STEPS = 4;
const END_PARTS = 5;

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

/**
 * The ground along one leg, at the spacing of the finest mesh under it. No other
 * leg has a say in that, so a longer line never smooths away a hilltop.
 */
export const sampleLeg = async (
  elevation: ElevationService,
  leg: Leg,
  job: Job,
) => {
  const pace = createPacer({signal: job.signal});
  const transect = legAlone(leg);
  const leastStepM = leg.lengthM / MOST_STEPS;

  const read = async (marks: number[], cellM: number, part: Job) => {
    const maxZoom = Math.ceil(Math.log2(cellSizeM(leg.from.lat, 0) / cellM));
    const places: LatLon[] = [];
    for (const alongM of marks) {
      if (places.length % 256 === 0) await pace();
      places.push(placeAlong(transect, alongM));
    }
    return elevation.sample(places, {...part, maxZoom});
  };

  const probes = await read(
    marksAlong(transect, Math.max(PROBE_M, leg.lengthM / MOST_PROBES)),
    leastStepM,
    partOf(job, 0, 0.5),
  );
  const meshM = Math.min(
    leg.lengthM / FEWEST_STEPS,
    ...probes.map(({spacingM}) => spacingM).filter(spacingM => spacingM > 0),
  );
  const stepM = Math.max(leastStepM, meshM);
  const alongM = withFinerEnds(marksAlong(transect, stepM));
  const samples = await read(alongM, stepM, partOf(job, 0.5, 1));
  return {alongM, samples, stepM};
};
