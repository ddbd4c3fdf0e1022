import type {Job} from '@/model/async/pacer';
import {partOf} from '@/model/async/partOf';
import {distanceM} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {loadPeaks, type Peak} from '@/model/landmarks/peaks';
import {settleCloseCalls} from '@/model/panorama/closeCalls';
import {
  createHorizonSweep,
  PANORAMA_REACH,
  type Horizon,
} from '@/model/panorama/horizon';
import {
  sightLandmarks,
  UNDERFOOT_M,
  type Landmark,
  type Sighting,
} from '@/model/panorama/sightings';
import {SAMPLE_PEAKS} from '@/model/sample/island';
import {loadSurroundings, type Surroundings} from '@/model/sight/surroundings';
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

/** After so many rings the ridges are shown: to about 4, 16 and 64 km. */
const DRAFT_RINGS = [2, 4, 6];

/** `onDraft` gets the nearer ridges, with no names, while the further ones are read. */
export const buildPanorama = async (
  ports: SightPorts,
  {centre, heightM, points}: Viewpoint,
  job: Job = {},
  onDraft?: (draft: Panorama) => void,
): Promise<Panorama> => {
  const {signal} = job;
  const sweep = createHorizonSweep(centre);
  const ridgesOf = ({groundM, rings, basis}: Surroundings): Panorama => ({
    centre,
    eyeM: groundM + heightM,
    cellM: rings[0].ring.cellM,
    horizon: sweep.horizon(),
    sightings: [],
    basis,
    lacksNames: false,
  });
  // Names would slow the first draft down, so they are read beside the far rings.
  let startNames = () => {};
  const [around, named] = await Promise.all([
    loadSurroundings(
      ports,
      centre,
      PANORAMA_REACH,
      partOf(job, 0, 0.9),
      async soFar => {
        const {rings, groundM} = soFar;
        await sweep.addRing(rings.at(-1)!, groundM + heightM, {signal});
        if (DRAFT_RINGS.includes(rings.length)) onDraft?.(ridgesOf(soFar));
        if (rings.length === DRAFT_RINGS[0]) startNames();
      },
    ),
    new Promise<void>(resolve => (startNames = resolve)).then(() =>
      loadPeaks(ports.tiles, centre, signal),
    ),
  ]);
  const ridges = ridgesOf(around);
  const {eyeM, horizon} = ridges;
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
    partOf(job, 0.9, 1),
  );
  const sightings = await settleCloseCalls(
    ports.elevation,
    around,
    eyeM,
    likely,
    job,
  );
  return {
    ...ridges,
    sightings,
    underfoot: landmarks.find(
      landmark =>
        Math.abs(landmark.lat - centre.lat) < 0.01 &&
        distanceM(centre, landmark) < UNDERFOOT_M,
    ),
    lacksNames: named.hasGaps,
  };
};
