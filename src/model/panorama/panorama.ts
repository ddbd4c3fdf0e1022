import type {Job} from '@/model/async/pacer';
import {partOf} from '@/model/async/partOf';
import {distanceM} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {loadPeaks, type Peak} from '@/model/landmarks/peaks';
import {settleCloseCalls} from '@/model/panorama/closeCalls';
import {
  PANORAMA_REACH,
  sweepHorizon,
  type Horizon,
} from '@/model/panorama/horizon';
import {
  sightLandmarks,
  UNDERFOOT_M,
  type Landmark,
  type Sighting,
} from '@/model/panorama/sightings';
import {SAMPLE_PEAKS} from '@/model/sample/island';
import {loadSurroundings} from '@/model/sight/surroundings';
import type {Basis, SightPorts} from '@/model/sight/types';

export type Panorama = {
  centre: LatLon;
  /** Above sea level. */
  eyeM: number;
  /** The length of the first ring's steps. */
  cellM: number;
  horizon: Horizon;
  sightings: Sighting[];
  /** The peak or point that the observer stands on. */
  underfoot?: Landmark;
  basis: Basis;
  /** Some peak names are not stored and could not be fetched. */
  lacksNames: boolean;
};

export type Viewpoint = {
  centre: LatLon;
  /** Above the ground. */
  heightM: number;
  /** The user's own. */
  points: Peak[];
};

export const buildPanorama = async (
  ports: SightPorts,
  {centre, heightM, points}: Viewpoint,
  job: Job = {},
): Promise<Panorama> => {
  const [around, named] = await Promise.all([
    loadSurroundings(ports, centre, PANORAMA_REACH, partOf(job, 0, 0.6)),
    loadPeaks(ports.tiles, centre, job.signal),
  ]);
  const eyeM = around.groundM + heightM;
  const horizon = await sweepHorizon(around, eyeM, partOf(job, 0.6, 0.95));
  const as = (kind: Landmark['kind']) => (peak: Peak) => ({...peak, kind});
  const landmarks = [
    ...[...named.peaks, ...SAMPLE_PEAKS].map(as('peak')),
    ...points.map(as('point')),
  ];
  const likely = await sightLandmarks(
    around,
    horizon,
    eyeM,
    landmarks,
    partOf(job, 0.95, 1),
  );
  const sightings = await settleCloseCalls(
    ports.elevation,
    around,
    eyeM,
    likely,
    job,
  );
  return {
    centre,
    eyeM,
    cellM: around.rings[0].ring.cellM,
    horizon,
    sightings,
    underfoot: landmarks.find(
      landmark =>
        Math.abs(landmark.lat - centre.lat) < 0.01 &&
        distanceM(centre, landmark) < UNDERFOOT_M,
    ),
    basis: around.basis,
    lacksNames: named.hasGaps,
  };
};
