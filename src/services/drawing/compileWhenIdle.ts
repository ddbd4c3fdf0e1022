import type {IdleQueue} from '@/model/async/idleQueue';
import type {Picture} from '@/model/pictures/types';

/** Phones compile on the drawing thread, where it holds up nothing else. */
export const compileWhenIdle: (
  idle: IdleQueue,
  pictures: () => Picture[],
) => void = () => {};
