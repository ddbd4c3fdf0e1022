import {createPacer, type Job} from '@/model/async/pacer';
import {bearingDeg, distanceM, RADIANS} from '@/model/geo/sphere';
import type {Peak} from '@/model/landmarks/peaks';
import {crestDeg, raysAt, type Horizon} from '@/model/panorama/horizon';
import {riseTo} from '@/model/sight/curvature';
import {sampleAt} from '@/model/sight/profile';
import {groundAt, type Surroundings} from '@/model/sight/surroundings';

/** Nearer than this, the observer stands on it. */
export const UNDERFOOT_M = 100;
/** The cells that a summit is averaged into do not hide it. */
const OWN_STEPS = 2;
/** A stated height is believed up to this far above the cell that holds it. */
const MOST_LIFT = {fixedM: 30, perCell: 0.5};
/** Only the nearest few of the user's points may take a peak's room. */
const POINTS_BEFORE_PEAKS = 8;
const SKYLINE_DEG = 0.05;

export type Landmark = Peak & {kind: 'peak' | 'point'};

export type Sighting = Landmark & {
  eleM: number;
  awayM: number;
  bearing: number;
  /** Above the level. */
  angleDeg: number;
  /** Only the user's points are kept when hidden. */
  isHidden: boolean;
  /** Decides which name stays where there is no room for two. */
  weight: number;
};

const sight = (
  around: Surroundings,
  horizon: Horizon,
  eyeM: number,
  landmark: Landmark,
): Sighting | undefined => {
  const awayM = distanceM(around.centre, landmark);
  const step = sampleAt(around.awayM, awayM);
  if (awayM < UNDERFOOT_M || awayM > around.awayM[step]) return undefined;
  const bearing = bearingDeg(around.centre, landmark);
  const {before, after} = raysAt(bearing);
  const {knownSteps} = horizon;
  if (step >= Math.min(knownSteps[before], knownSteps[after])) return undefined;
  const groundM = groundAt(around.rings, landmark, awayM);
  if (Number.isNaN(groundM)) return undefined;

  const angleOf = (eleM: number) =>
    Math.atan(riseTo(eyeM, eleM, awayM)) / RADIANS;
  const cellM = around.awayM[step] - around.awayM[step - 1];
  const eleM = landmark.eleM ?? groundM;
  const liftM = Math.min(
    Math.max(0, eleM - groundM),
    MOST_LIFT.fixedM + MOST_LIFT.perCell * cellM,
  );
  // The ridges in front are averaged down too, so the summit gets half its lift.
  const isHidden =
    angleOf(groundM + liftM / 2) <
    crestDeg(horizon, bearing, step - 1 - OWN_STEPS);
  if (isHidden && landmark.kind === 'peak') return undefined;

  const angleDeg = angleOf(groundM + liftM);
  const isOnSkyline = angleDeg > crestDeg(horizon, bearing) - SKYLINE_DEG;
  const stature = (groundM + liftM) * (isOnSkyline ? 1.5 : 1);
  const weight =
    landmark.kind === 'peak'
      ? stature / awayM ** 0.25
      : (isHidden ? -1 : 1) * 1e6 - awayM;
  return {...landmark, eleM, awayM, bearing, angleDeg, isHidden, weight};
};

/** The landmarks in view, weightiest first. */
export const sightLandmarks = async (
  around: Surroundings,
  horizon: Horizon,
  eyeM: number,
  landmarks: Landmark[],
  job: Job = {},
): Promise<Sighting[]> => {
  const pace = createPacer(job);
  const sightings: Sighting[] = [];
  for (const [at, landmark] of landmarks.entries()) {
    if (at % 64 === 0) await pace(at / landmarks.length);
    const sighting = sight(around, horizon, eyeM, landmark);
    if (sighting) sightings.push(sighting);
  }
  sightings.sort((a, b) => b.weight - a.weight);
  const spare = new Set(
    sightings.filter(({kind}) => kind === 'point').slice(POINTS_BEFORE_PEAKS),
  );
  return [...sightings.filter(one => !spare.has(one)), ...spare];
};
