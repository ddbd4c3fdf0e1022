import type {Job} from '@/model/async/pacer';

/** A job for one stage of another, whose progress runs between two shares. */
export const partOf = (job: Job, from: number, to: number): Job => ({
  signal: job.signal,
  onProgress: share => job.onProgress?.(from + (to - from) * share),
});
