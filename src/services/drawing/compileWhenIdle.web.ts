import {stepsOf, type Step} from '@/model/pictures/steps';
import type {Picture} from '@/model/pictures/types';
import {onLiveGpu} from '@/services/drawing/webGpu';

const IDLE_AFTER_MS = 400;

let timer: ReturnType<typeof setTimeout> | undefined;
let underWay = 0;
let waiting: Step[][] | undefined;

/** For each shader, the steps up to its first use. */
const firstUses = (pictures: Picture[]) => {
  const uses = new Map<string, Step[]>();
  for (const steps of pictures.map(stepsOf)) {
    steps.forEach((step, at) => {
      if (step.kind !== 'shaded' || uses.has(step.sksl)) return;
      uses.set(step.sksl, steps.slice(0, at + 1));
    });
  }
  return [...uses.values()];
};

const compileNext = (pictures: () => Picture[]) => {
  const steps = (waiting ??= firstUses(pictures())).shift();
  if (!steps) return;
  // After a failure, the shader is compiled when it is needed.
  onLiveGpu(gpu => gpu.toPixels(steps)).catch(() => {});
  timer = setTimeout(compileNext, 0, pictures);
};

/**
 * A shader's first use stalls the page. While no `work` is under way, this
 * compiles those of `pictures` one at a time, so that no zoom has to.
 */
export const compileWhenIdle = <Result>(
  work: Promise<Result>,
  pictures: () => Picture[],
) => {
  clearTimeout(timer);
  underWay++;
  return work.finally(() => {
    if (--underWay === 0)
      timer = setTimeout(compileNext, IDLE_AFTER_MS, pictures);
  });
};
