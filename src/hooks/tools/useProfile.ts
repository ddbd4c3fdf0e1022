import {useMemo} from 'react';

import {useToolWork} from '@/hooks/tools/useToolWork';
import type {Job} from '@/model/async/pacer';
import type {LatLon} from '@/model/geo/types';
import {traceProfile} from '@/model/sight/profile';
import {sightPorts} from '@/runtime/sight';

/** The profile through the places, once there are two. */
export const useProfile = (path: readonly LatLon[]) =>
  useToolWork(
    useMemo(
      () =>
        path.length < 2
          ? null
          : (job: Job) => traceProfile(sightPorts, path, job),
      [path],
    ),
  );
