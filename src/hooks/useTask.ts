import {useCallback, useEffect, useRef, useState} from 'react';

import {isCancellation} from '@/model/async/cancellation';
import type {Job} from '@/model/async/pacer';

type TaskState<Result> =
  | {status: 'idle'}
  | {status: 'running'; progress: number}
  | {status: 'done'; result: Result}
  | {status: 'failed'; error: unknown};

const IDLE = {status: 'idle'} as const;

/** Long work that the user starts. Unmounting cancels it. */
export const useTask = <Result>() => {
  const [state, setState] = useState<TaskState<Result>>(IDLE);
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  const start = useCallback(async (work: (job: Job) => Promise<Result>) => {
    if (running.current) return;
    running.current = new AbortController();
    let shown = -1;
    const onProgress = (progress: number) => {
      // Each step renders, which takes time from the work.
      if (progress - shown < 0.01) return;
      shown = progress;
      setState({status: 'running', progress});
    };
    onProgress(0);
    try {
      const result = await work({signal: running.current.signal, onProgress});
      setState({status: 'done', result});
    } catch (error) {
      setState(isCancellation(error) ? IDLE : {status: 'failed', error});
    }
    running.current = undefined;
  }, []);

  /** Cancels work, which may yet finish, or forgets its outcome. */
  const dismiss = () =>
    running.current ? running.current.abort() : setState(IDLE);

  return {...state, start, dismiss};
};
