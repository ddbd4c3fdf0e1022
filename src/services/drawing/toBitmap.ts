// SEAM(relief)
import type {Picture} from '@/model/pictures/types';

/** Browser only. */
export const toBitmap = (_: Picture): Promise<ImageBitmap> =>
  Promise.reject(new Error('not built'));
