import type {Pace} from '@/model/formats/types';

/** A pacer for one of `count` equal stages of the work. */
export const stageOf =
  (pace: Pace, index: number, count: number): Pace =>
  share =>
    pace(share === undefined ? undefined : (index + share) / count);
