import {stepsOf} from '@/model/pictures/steps';
import type {Picture} from '@/model/pictures/types';
import {onLiveGpu} from '@/services/drawing/webGpu';

const IDLE_AFTER_MS = 300;

let timer: ReturnType<typeof setTimeout> | undefined;
let isDone = false;

// A pass at a time, so that the page can answer a touch between two.
const compile = async (pictures: Picture[]) => {
  for (const steps of pictures.map(stepsOf)) {
    for (let count = 1; count <= steps.length; count++) {
      await onLiveGpu(gpu => gpu.toPixels(steps.slice(0, count)));
      await new Promise(resolve => setTimeout(resolve));
    }
  }
};

/**
 * A shader's first use stalls the page. Once calls pause, this draws the last
 * call's pictures, so that the stalls do not fall in the middle of a zoom.
 */
export const compileWhenIdle = (pictures: () => Picture[]) => {
  clearTimeout(timer);
  if (isDone) return;
  timer = setTimeout(() => {
    isDone = true;
    // A lost GPU compiles them when they are needed.
    compile(pictures()).catch(() => {});
  }, IDLE_AFTER_MS);
};
