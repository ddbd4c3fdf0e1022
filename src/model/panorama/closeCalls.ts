import {createPacer, type Job} from '@/model/async/pacer';
import type {ElevationService} from '@/model/elevation/types';
import {RADIANS, travel} from '@/model/geo/sphere';
import type {Sighting} from '@/model/panorama/sightings';
import {riseTo} from '@/model/sight/curvature';
import {sampleAt} from '@/model/sight/profile';
import {readRay, type Surroundings} from '@/model/sight/surroundings';

/** Averaging lowers a ridge with 45° sides by up to this share of a cell. */
const MOST_LOWERED = 0.5;
/** A summit's place is rounded, so its own top may stand this many steps before it. */
const OWN_STEPS = 4;
const ZOOMS_FINER = 2;
/** Either side of the ridge, a fine cell apart. */
const SAMPLES = 6;
/** Bounds the extra tiles that one panorama reads. */
const MOST_CHECKED = 24;

/** Where the line to a peak comes nearest the ground, if the rings leave doubt. */
const closeCallOf = (around: Surroundings, eyeM: number, peak: Sighting) => {
  const {awayM, rings} = around;
  const heights = new Float32Array(awayM.length);
  readRay(around, peak.bearing, heights);
  const rise = Math.tan(peak.angleDeg * RADIANS);
  const end = sampleAt(awayM, peak.awayM) - OWN_STEPS;
  let [least, atM] = [MOST_LOWERED, 0];
  for (let step = rings[0].ring.steps; step < end; step++) {
    const clearM =
      (rise - riseTo(eyeM, heights[step], awayM[step])) * awayM[step];
    const cells = clearM / (awayM[step] - awayM[step - 1]);
    if (cells < least) [least, atM] = [cells, awayM[step]];
  }
  const {ring} = rings.findLast(({ring: {innerM}}) => innerM <= atM)!;
  return atM > 0 ? {peak, rise, atM, ring, least} : undefined;
};

/**
 * Drops the peaks that only a coarse cell let through, by reading the ridge in
 * front of each more finely. Where no finer heights are stored, the name stays.
 */
export const settleCloseCalls = async (
  elevation: ElevationService,
  around: Surroundings,
  eyeM: number,
  sightings: Sighting[],
  {signal}: Job = {},
) => {
  const pace = createPacer({signal});
  const calls = [];
  for (const sighting of sightings.filter(({kind}) => kind === 'peak')) {
    const call = closeCallOf(around, eyeM, sighting);
    if (call) calls.push(call);
    await pace();
  }
  calls.sort((a, b) => a.least - b.least);
  const hidden = await Promise.all(
    calls.slice(0, MOST_CHECKED).map(async ({peak, rise, atM, ring}) => {
      const marks = Array.from(
        {length: 2 * SAMPLES + 1},
        (_, n) => atM + ((n - SAMPLES) * ring.cellM) / 2 ** ZOOMS_FINER,
      );
      const ground = await elevation.sample(
        marks.map(awayM => travel(around.centre, peak.bearing, awayM)),
        {signal, maxZoom: ring.z + ZOOMS_FINER},
      );
      return (
        ground.some(({eleM}, n) => riseTo(eyeM, eleM, marks[n]) > rise) && peak
      );
    }),
  );
  return sightings.filter(sighting => !hidden.includes(sighting));
};
