import {useCallback, useEffect, useState} from 'react';

import {useAsync} from '@/hooks/useAsync';
import type {Job} from '@/model/async/pacer';
import {onTilesMayHaveArrived} from '@/runtime/tiles';

/**
 * Runs memoised `work`, and again whenever better heights may have arrived.
 * `isStale` marks the value of an earlier `work`, shown until the next is done.
 */
export const useHeightWork = <Value>(work: (job: Job) => Promise<Value>) => {
  const [arrivals, setArrivals] = useState(0);
  const {value, isLoading} = useAsync(
    useCallback(
      async ({signal}: Job) => ({work, arrivals, result: await work({signal})}),
      [work, arrivals],
    ),
  );
  // Work under way is left to finish, or a slow link would restart it for ever.
  useEffect(
    () =>
      isLoading
        ? undefined
        : onTilesMayHaveArrived(() => setArrivals(n => n + 1)),
    [isLoading],
  );
  return {value: value?.result, isStale: value?.work !== work};
};
