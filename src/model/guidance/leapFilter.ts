import {distanceM} from '@/model/geo/sphere';
import type {Fix} from '@/model/recording/types';

const LEAP_M = 200;
const LEAP_M_PER_S = 100;
/** A receiver is steady after this many steps running that are each this short. */
const STEADY_STEPS = 10;
const STEADY_STEP_M = 30;
const DOUBT_MS = 30_000;

/**
 * Tells whether to guide by a fix. A steady receiver that leaps is repeating an
 * old position, often the trailhead's, which would be taken for an arrival. Its
 * fixes are passed over until they come back, or have lasted.
 */
export const createLeapFilter = () => {
  let last: Fix | undefined;
  let steadySteps = 0;
  let leaptAt: number | undefined;
  return (fix: Fix) => {
    const stepM = distanceM(last ?? fix, fix);
    if (last && steadySteps >= STEADY_STEPS && stepM > LEAP_M) {
      if (stepM > (LEAP_M_PER_S * (fix.time - last.time)) / 1000) {
        leaptAt ??= fix.time;
      }
      if (Math.abs(fix.time - (leaptAt ?? NaN)) < DOUBT_MS) return false;
    }
    steadySteps = stepM <= STEADY_STEP_M ? steadySteps + 1 : 0;
    leaptAt = undefined;
    last = fix;
    return true;
  };
};
