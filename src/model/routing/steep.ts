import type {LatLon} from '@/model/geo/types';
import type {LineProfile} from '@/model/recording/lineProfile';

/** About 24°, at which a path has steps or needs hands. */
const STEEP_GRADIENT = 0.45;
/** A shorter rise is within the heights' error. */
const LEAST_RUN_M = 30;

/** The very steep stretches of a line. The tiles hold no grades, so these are all that warns of a scramble. */
export const steepStretches = ({samples, heights}: LineProfile) => {
  const stretches: LatLon[][] = [];
  if (heights === 'missing') return stretches;
  let marked = -1;
  let ahead = 0;
  samples.forEach((from, at) => {
    while (samples[ahead]?.alongM < from.alongM + LEAST_RUN_M) ahead++;
    if (ahead === samples.length) return;
    const to = samples[ahead];
    const gradient = Math.abs(to.eleM - from.eleM) / (to.alongM - from.alongM);
    if (!(gradient >= STEEP_GRADIENT)) return;
    if (at > marked) stretches.push([from]);
    stretches[stretches.length - 1].push(
      ...samples.slice(Math.max(at, marked) + 1, ahead + 1),
    );
    marked = ahead;
  });
  return stretches;
};
