import {
  Body,
  Equator,
  Horizon,
  Illumination,
  MoonPhase,
  Observer,
} from 'astronomy-engine';
import {addMinutes} from 'date-fns/addMinutes';
import {startOfDay} from 'date-fns/startOfDay';

import {createPacer, type Job} from '@/model/async/pacer';
import type {LatLon} from '@/model/geo/types';
import type {Direction} from '@/model/panorama/view';

const PATH_STEP_MINUTES = 20;
const BODIES = {sun: Body.Sun, moon: Body.Moon};

const MOON_PHASES = [
  'new',
  'waxing_crescent',
  'first_quarter',
  'waxing_gibbous',
  'full',
  'waning_gibbous',
  'last_quarter',
  'waning_crescent',
] as const;

export type SkyBody = keyof typeof BODIES;
export type PathStep = Direction & {time: Date};

/** Where it is seen, with parallax and refraction. */
export const directionOf = (
  body: SkyBody,
  {lat, lon}: LatLon,
  time: Date,
): Direction => {
  const observer = new Observer(lat, lon, 0);
  const {ra, dec} = Equator(BODIES[body], time, observer, true, true);
  const {azimuth, altitude} = Horizon(time, observer, ra, dec, 'normal');
  return {bearing: azimuth, angleDeg: altitude};
};

export const moonAt = (time: Date) => ({
  litShare: Illumination(Body.Moon, time).phase_fraction,
  phase: MOON_PHASES[Math.round(MoonPhase(time) / 45) % MOON_PHASES.length],
});

/** From midnight to midnight of the device's own day. */
export const pathOf = async (
  body: SkyBody,
  place: LatLon,
  day: Date,
  job: Job = {},
): Promise<PathStep[]> => {
  const pace = createPacer(job);
  const path: PathStep[] = [];
  for (let minute = 0; minute <= 24 * 60; minute += PATH_STEP_MINUTES) {
    const time = addMinutes(startOfDay(day), minute);
    path.push({...directionOf(body, place, time), time});
    await pace();
  }
  return path;
};
