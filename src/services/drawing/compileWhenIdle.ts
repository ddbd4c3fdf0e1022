import type {Picture} from '@/model/pictures/types';

/** Phones compile on the drawing thread, where it holds up nothing else. */
export const compileWhenIdle: <Result>(
  work: Promise<Result>,
  pictures: () => Picture[],
) => Promise<Result> = work => work;
