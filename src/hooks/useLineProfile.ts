import {useCallback} from 'react';

import {useAsync} from '@/hooks/useAsync';
import {useAppSelector} from '@/hooks/useStore';
import type {Job} from '@/model/async/pacer';
import {
  measureLine,
  pointsToMeasure,
  withTerrainHeights,
} from '@/model/recording/lineProfile';
import type {Route, Track} from '@/model/records/types';
import {elevation} from '@/runtime/elevation';

/** The line's own figures come first; heights from the terrain may need the network. */
export const useLineProfile = (line: Track | Route | undefined) => {
  const isOnline = useAppSelector(state => state.status.isOnline);
  const own = useAsync(
    useCallback(
      async (job: Job) => line && measureLine(pointsToMeasure(line), job),
      [line],
    ),
  );
  const full = useAsync(
    useCallback(
      async (job: Job) =>
        own.value && withTerrainHeights(own.value, elevation, job),
      // eslint-disable-next-line react-hooks/exhaustive-deps -- missing heights may be there once online
      [own.value, isOnline],
    ),
  );
  return {
    profile: (full.isLoading ? undefined : full.value) ?? own.value,
    isLoading: own.isLoading || full.isLoading,
    error: own.error ?? full.error,
  };
};
