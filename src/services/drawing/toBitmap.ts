import type {SkImage} from '@shopify/react-native-skia';
import {buf as crc32} from 'crc-32';

import {stepsOf} from '@/model/pictures/steps';
import type {Picture} from '@/model/pictures/types';
import {checkedFile} from '@/services/drawing/checkedFile';
import {onLiveGpu, type Gpu} from '@/services/drawing/webGpu';

const AS_IT_IS = {colorSpaceConversion: 'none'} as const;

type Shown = {gpu: Gpu; image: SkImage};
const takers = new WeakMap<Picture, (shown: Shown) => void>();

/** The image that `toBitmap` next draws of a shaded picture. The caller disposes of it. */
export const onceShown = (picture: Picture) =>
  new Promise<Shown>(take => takers.set(picture, take));

/** Browser only. What the GPU draws stays there, so the page never waits for it. */
export const toBitmap = async (picture: Picture): Promise<ImageBitmap> => {
  if (picture.kind === 'shaded') {
    const take = takers.get(picture);
    takers.delete(picture);
    return onLiveGpu(gpu =>
      gpu.draw(stepsOf(picture), image => {
        const bitmap = gpu.bitmapOf(image);
        take?.({gpu, image: gpu.retain(image)});
        return bitmap;
      }),
    );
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
