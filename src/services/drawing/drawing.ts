import {AppState, Platform} from 'react-native';
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';

import {Skia} from '@shopify/react-native-skia';

import {stepsOf, type Step} from '@/model/pictures/steps';
import type {Drawing, FileFormat} from '@/model/pictures/types';
import {createRenderer, type Renderer} from '@/services/drawing/createRenderer';

type Processor = 'gpu' | 'cpu';

// A worklet's closure is a copy, so what must last lives on the runtime's global.
const rendererOn = (processor: Processor) => {
  'worklet';
  const scope = globalThis as {renderers?: {[on in Processor]?: Renderer}};
  const renderers = scope.renderers ?? {};
  scope.renderers = renderers;
  const renderer =
    renderers[processor] ??
    createRenderer(
      Skia,
      processor === 'cpu' ? side => Skia.Surface.Make(side, side) : undefined,
    );
  renderers[processor] = renderer;
  return renderer;
};

const drawPixels = (processor: Processor, steps: Step[]) => {
  'worklet';
  return rendererOn(processor).toPixels(steps);
};

const drawFile = (processor: Processor, steps: Step[], format: FileFormat) => {
  'worklet';
  return rendererOn(processor).toFile(steps, format);
};

// iOS drops a background app's GPU work, and what is read back would pass for
// heights. It turns inactive first, which lets work under way finish.
const processorNow = (): Processor =>
  Platform.OS === 'ios' && AppState.currentState !== 'active' ? 'cpu' : 'gpu';

let started: WorkletRuntime | undefined;
const runtime = () => (started ??= createWorkletRuntime({name: 'drawing'}));

/** Decodes, draws and encodes on a thread of its own. */
export const drawing: Drawing = {
  toPixels: picture =>
    runOnRuntimeAsync(runtime(), drawPixels, processorNow(), stepsOf(picture)),
  toFile: (picture, format) =>
    runOnRuntimeAsync(
      runtime(),
      drawFile,
      processorNow(),
      stepsOf(picture),
      format,
    ),
};
