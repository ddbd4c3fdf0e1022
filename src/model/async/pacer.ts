import {throwIfCancelled} from '@/model/async/cancellation';

const SLICE_MS = 16;

export type Job = {
  signal?: AbortSignal;
  /** Takes the share done, from 0 to 1. */
  onProgress?: (share: number) => void;
};

/**
 * Await the result between small steps of long work: it hands the thread back
 * once a frame, reports progress, and throws once the job is cancelled.
 */
export const createPacer = ({signal, onProgress}: Job = {}) => {
  let sliceStart = Date.now();
  return async (share?: number) => {
    if (Date.now() - sliceStart >= SLICE_MS) {
      if (share !== undefined) onProgress?.(share);
      await new Promise(resume => setTimeout(resume, 0));
      sliceStart = Date.now();
    }
    throwIfCancelled(signal);
  };
};
