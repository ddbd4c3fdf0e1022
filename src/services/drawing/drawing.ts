// SEAM(relief)
import type {Drawing} from '@/model/pictures/types';

export const drawing: Drawing = {
  toPixels: () => Promise.reject(new Error('not built')),
  toFile: () => Promise.reject(new Error('not built')),
};
