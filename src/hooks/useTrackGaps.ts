import {useCallback} from 'react';

import {useAsync} from '@/hooks/useAsync';
import type {Job} from '@/model/async/pacer';
import type {Route, Track} from '@/model/records/types';
import {findTrackGaps} from '@/model/trip/gaps';

/** A route was not walked, so it has none. */
export const useTrackGaps = (line: Track | Route) =>
  useAsync(
    useCallback(
      ({signal}: Job) =>
        findTrackGaps(line.kind === 'track' ? line.points : [], {signal}),
      [line],
    ),
  ).value;
