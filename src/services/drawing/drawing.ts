import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';

import {Skia} from '@shopify/react-native-skia';

import {stepsOf, type Step} from '@/model/pictures/steps';
import type {Drawing, FileFormat} from '@/model/pictures/types';
import {createRenderer, type Renderer} from '@/services/drawing/createRenderer';

// A worklet's closure is a copy, so what must last lives on the runtime's global.
const renderer = () => {
  'worklet';
  const scope = globalThis as {pictureRenderer?: Renderer};
  scope.pictureRenderer = scope.pictureRenderer ?? createRenderer(Skia);
  return scope.pictureRenderer;
};

const drawPixels = (steps: Step[]) => {
  'worklet';
  return renderer().toPixels(steps);
};

const drawFile = (steps: Step[], format: FileFormat) => {
  'worklet';
  return renderer().toFile(steps, format);
};

let started: WorkletRuntime | undefined;
const runtime = () => (started ??= createWorkletRuntime({name: 'drawing'}));

/** Decodes, draws and encodes on a thread of its own. */
export const drawing: Drawing = {
  toPixels: picture =>
    runOnRuntimeAsync(runtime(), drawPixels, stepsOf(picture)),
  toFile: (picture, format) =>
    runOnRuntimeAsync(runtime(), drawFile, stepsOf(picture), format),
};
