import {EARTH_RADIUS_M} from '@/model/geo/sphere';

/** Light bends down a little, as if the earth's radius were R / (1 - k). */
const REFRACTION = 0.13;

/** Ground `d` metres away lies this times d² under the eye's level plane. */
export const DROP_PER_M2 = (1 - REFRACTION) / (2 * EARTH_RADIUS_M);

/** How far the earth rises into a sight line, this far from its two ends. */
export const bulgeM = (fromStartM: number, toEndM: number) =>
  fromStartM * toEndM * DROP_PER_M2;

/**
 * The tangent of the angle at which the eye sees a height. Something nearer
 * with a greater rise hides it, which is the bulge rule rearranged.
 */
export const riseTo = (eyeM: number, eleM: number, awayM: number) =>
  (eleM - eyeM) / awayM - awayM * DROP_PER_M2;
