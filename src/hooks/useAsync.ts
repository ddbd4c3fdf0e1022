import {useEffect, useState} from 'react';

import type {Job} from '@/model/async/pacer';
import {faultLog} from '@/runtime/faultLog';

export type Async<Value> = {
  /** The latest result, which stays while the next one loads. */
  value?: Value;
  error?: unknown;
  isLoading: boolean;
  progress: number;
};

type Work<Value> = (job: Required<Job>) => Promise<Value>;

/**
 * Runs `work` whenever its identity changes (so wrap it in `useCallback`),
 * and cancels the run before.
 */
export const useAsync = <Value>(work: Work<Value>): Async<Value> => {
  const [done, setDone] = useState<{
    work?: Work<Value>;
    value?: Value;
    error?: unknown;
  }>({});
  const [step, setStep] = useState({work, share: 0});

  useEffect(() => {
    const run = new AbortController();
    const isCurrent = () => !run.signal.aborted;
    work({
      signal: run.signal,
      onProgress: share => isCurrent() && setStep({work, share}),
    }).then(
      value => isCurrent() && setDone({work, value}),
      error => {
        if (!isCurrent()) return;
        faultLog.addError(error);
        setDone({work, error});
      },
    );
    return () => run.abort();
  }, [work]);

  const isLoading = done.work !== work;
  return {
    value: done.value,
    error: isLoading ? undefined : done.error,
    isLoading,
    progress: step.work === work ? step.share : 0,
  };
};
