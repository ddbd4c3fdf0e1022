import type {Skia} from '@shopify/react-native-skia';

import {stepsOf} from '@/model/pictures/steps';
import type {Drawing} from '@/model/pictures/types';
import {createRenderer} from '@/services/drawing/createRenderer';

/** Draws on the calling thread. */
export const drawingHere = (skia: typeof Skia): Drawing => {
  const renderer = createRenderer(skia);
  return {
    toPixels: async picture => renderer.toPixels(stepsOf(picture)),
    toFile: async (picture, format) =>
      renderer.toFile(stepsOf(picture), format),
  };
};
