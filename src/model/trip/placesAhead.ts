import {hikingTimeMs} from '@/model/guidance/forecast';
import type {Plan} from '@/model/guidance/plan';
import type {Progress} from '@/model/guidance/types';
import {firstBeyond} from '@/model/recording/firstBeyond';
import {sampleAt, type LineProfile} from '@/model/recording/lineProfile';

/** Between two distances along a plan; unknown where its heights are. */
export const climbBetween = (
  profile: LineProfile | undefined,
  fromM: number,
  toM: number,
) => {
  if (!profile || profile.heights === 'missing') return undefined;
  const [from, to] = [fromM, toM].map(alongM =>
    sampleAt(profile.samples, 'alongM', alongM),
  );
  return {
    ascentM: Math.max(to.ascentM - from.ascentM, 0),
    descentM: Math.max(to.descentM - from.descentM, 0),
  };
};

/** The next named places, with the distance and the hiking time to each. */
export const placesAhead = (
  {waypoints, course}: Plan,
  profile: LineProfile | undefined,
  {alongM, remainingM}: Pick<Progress, 'alongM' | 'remainingM'>,
  most: number,
) => {
  const first = firstBeyond(waypoints, 'alongM', alongM + 1);
  const toPlanM = Math.max(remainingM - (course.lengthM - alongM), 0);
  return waypoints.slice(first, first + most).map(place => {
    const distanceM = toPlanM + place.alongM - alongM;
    const climb = climbBetween(profile, alongM, place.alongM);
    return {...place, distanceM, timeMs: hikingTimeMs(distanceM, climb)};
  });
};
