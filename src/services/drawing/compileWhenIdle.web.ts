import type {IdleQueue} from '@/model/async/idleQueue';
import {stepsOf, type Step} from '@/model/pictures/steps';
import type {Picture} from '@/model/pictures/types';
import {onLiveGpu} from '@/services/drawing/webGpu';

let hasStarted = false;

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

/**
 * A shader's first use stalls the page. This compiles those of `pictures` in
 * pauses, one at a time and once a launch, so that no zoom has to.
 */
export const compileWhenIdle = (idle: IdleQueue, pictures: () => Picture[]) => {
  if (hasStarted) return;
  hasStarted = true;
  void idle.turn().then(() => {
    for (const steps of firstUses(pictures())) {
      idle
        .turn()
        .then(() => onLiveGpu(gpu => gpu.toPixels(steps)))
        // The shader is then compiled when it is needed.
        .catch(() => {});
    }
  });
};
