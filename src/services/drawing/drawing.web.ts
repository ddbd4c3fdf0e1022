import {stepsOf} from '@/model/pictures/steps';
import type {Drawing} from '@/model/pictures/types';
import {onLiveGpu} from '@/services/drawing/webGpu';

export const drawing: Drawing = {
  toPixels: picture => onLiveGpu(gpu => gpu.toPixels(stepsOf(picture))),
  toFile: (picture, format) =>
    onLiveGpu(gpu => gpu.toFile(stepsOf(picture), format)),
};
