import type {IdleQueue} from '@/model/async/idleQueue';
import type {Picture} from '@/model/pictures/types';
import {onceShown} from '@/services/drawing/toBitmap';

/** Bounds the GPU memory that is held while the map never rests. */
const PATIENCE_MS = 5_000;

/**
 * Encodes what `toBitmap` drew, in a pause, since reading it back holds the
 * page until the GPU is done. Never settles for a picture that is not shown.
 */
export const jpegOnceShown = async (picture: Picture, idle: IdleQueue) => {
  const {gpu, image} = await onceShown(picture);
  try {
    await idle.turn(PATIENCE_MS);
    const jpeg = gpu.fileOf(image, 'jpeg');
    // A lost context reads back stale memory, which must not be kept.
    if (gpu.isLost()) throw new Error('Cannot draw: the GPU was lost');
    return jpeg;
  } finally {
    image.dispose();
  }
};
