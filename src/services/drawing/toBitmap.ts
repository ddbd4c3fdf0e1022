import {stepsOf} from '@/model/pictures/steps';
import type {Picture} from '@/model/pictures/types';
import {drawing} from '@/services/drawing/drawing';
import {onLiveGpu} from '@/services/drawing/webGpu';

/** Browser only. What the GPU draws stays there, so the page never waits for it. */
export const toBitmap = async (picture: Picture): Promise<ImageBitmap> => {
  if (picture.kind === 'shaded') {
    return onLiveGpu(gpu => gpu.draw(stepsOf(picture), gpu.bitmapOf));
  }
  const {width, height, rgba} =
    picture.kind === 'pixels' ? picture : await drawing.toPixels(picture);
  const clamped = new Uint8ClampedArray(
    rgba.buffer as ArrayBuffer,
    rgba.byteOffset,
    rgba.length,
  );
  return createImageBitmap(new ImageData(clamped, width, height), {
    colorSpaceConversion: 'none',
  });
};
