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

/**
 * iOS drops a background app's GPU work without a word, and what is read back
 * would pass for heights. Work that the app did not stay active for, from the
 * queue to the answer, is therefore done again on the CPU.
 */
const onSafeProcessor = async <Drawn>(
  draw: (on: Processor) => Promise<Drawn>,
) => {
  if (Platform.OS !== 'ios') return draw('gpu');
  if (AppState.currentState !== 'active') return draw('cpu');
  let hasLeft = false;
  const watch = AppState.addEventListener('change', () => (hasLeft = true));
  try {
    const drawn = await draw('gpu');
    if (!hasLeft) return drawn;
  } catch (error) {
    if (!hasLeft) throw error;
  } finally {
    watch.remove();
  }
  return draw('cpu');
};

let started: WorkletRuntime | undefined;
const runtime = () => (started ??= createWorkletRuntime({name: 'drawing'}));

/** Decodes, draws and encodes on a thread of its own. */
export const drawing: Drawing = {
  toPixels: picture =>
    onSafeProcessor(on =>
      runOnRuntimeAsync(runtime(), drawPixels, on, stepsOf(picture)),
    ),
  toFile: (picture, format) =>
    onSafeProcessor(on =>
      runOnRuntimeAsync(runtime(), drawFile, on, stepsOf(picture), format),
    ),
};
