import {buf as crc32} from 'crc-32';

import {stepsOf} from '@/model/pictures/steps';
import type {Picture} from '@/model/pictures/types';
import {checkedFile} from '@/services/drawing/checkedFile';
import {onLiveGpu} from '@/services/drawing/webGpu';

const AS_IT_IS = {colorSpaceConversion: 'none'} as const;

/** Browser only. What the GPU draws stays there, so the page never waits for it. */
export const toBitmap = async (picture: Picture): Promise<ImageBitmap> => {
  if (picture.kind === 'shaded') {
    return onLiveGpu(gpu => gpu.draw(stepsOf(picture), gpu.bitmapOf));
  }
  if (picture.kind === 'encoded') {
    // The browser decodes on another thread, but it too draws a damaged file.
    const bytes = checkedFile(picture.bytes, crc32);
    if (!bytes) throw new Error('Cannot draw: the file is damaged');
    return createImageBitmap(
      new Blob([bytes as Uint8Array<ArrayBuffer>]),
      AS_IT_IS,
    );
  }
  const {width, height, rgba} = picture;
  const clamped = new Uint8ClampedArray(
    rgba.buffer as ArrayBuffer,
    rgba.byteOffset,
    rgba.length,
  );
  return createImageBitmap(new ImageData(clamped, width, height), AS_IT_IS);
};
