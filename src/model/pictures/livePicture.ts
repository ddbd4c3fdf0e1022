import type {Pixels, ShadedPicture} from '@/model/pictures/types';

/** One pass over one table of values, which a screen can redraw every frame. */
export type LivePicture = ShadedPicture & {
  inputs: [{picture: Pixels; filter: 'nearest'}];
};
