import type {Picture} from '@/model/pictures/types';
import {drawing} from '@/services/drawing/drawing';

/** Browser only. */
export const toBitmap = async (picture: Picture): Promise<ImageBitmap> => {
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
