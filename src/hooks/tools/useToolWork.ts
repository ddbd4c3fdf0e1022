import {useCallback, useEffect, useState} from 'react';

import {useAsync} from '@/hooks/useAsync';
import type {Job} from '@/model/async/pacer';
import type {BuildingBasis} from '@/model/landmarks/buildings';
import type {Basis} from '@/model/sight/types';
import {watchState} from '@/store';

export type ToolWork<Value> = {
  /** Never that of an earlier question. */
  value?: Value;
  error?: unknown;
  isLoading: boolean;
  isCancelled: boolean;
  progress: number;
  cancel: () => void;
  retry: () => void;
};

type Grounded = {
  basis: Basis;
  standInSpacingM?: number;
  buildings?: BuildingBasis;
};

/**
 * Runs memoised `work`, unless it is null. A result that lacked data is
 * worked out again when the network returns, and no oftener: on a weak signal
 * it would vanish again and again.
 */
export const useToolWork = <Value extends Grounded>(
  work: ((job: Job) => Promise<Value>) | null,
): ToolWork<Value> => {
  const [attempt, setAttempt] = useState(0);
  const [cancelled, setCancelled] = useState<{work?: unknown}>({});
  const isCancelled = cancelled.work === work;
  const run = isCancelled ? null : work;
  const {value, error, isLoading, progress} = useAsync(
    useCallback(
      async (job: Job) => ({attempt, result: await run?.(job)}),
      [run, attempt],
    ),
  );
  const result = isLoading ? undefined : value?.result;
  const retry = useCallback(() => {
    setCancelled({});
    setAttempt(count => count + 1);
  }, []);

  const isLacking =
    !!error ||
    !!result?.basis.hasGaps ||
    !!result?.standInSpacingM ||
    !!result?.buildings?.hasGaps;
  useEffect(() => {
    if (!isLacking) return;
    return watchState(
      ({status}) => status.isOnline,
      isOnline => isOnline && retry(),
    );
  }, [isLacking, retry]);

  return {
    value: result,
    error,
    isLoading: isLoading && !!run,
    isCancelled,
    progress,
    cancel: () => setCancelled({work}),
    retry,
  };
};
