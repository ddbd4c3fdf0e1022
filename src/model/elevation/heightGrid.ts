// SEAM(heights)
import type {HeightGrid} from '@/model/elevation/types';

/** Metres; sea is 0 and unknown cells are NaN. */
export const unpackHeights = (_: HeightGrid): Float32Array =>
  new Float32Array();
