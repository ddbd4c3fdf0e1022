import {useCallback} from 'react';

import {useToolWork} from '@/hooks/tools/useToolWork';
import type {Job} from '@/model/async/pacer';
import {buildPanorama, type Viewpoint} from '@/model/panorama/panorama';
import {pointsAround} from '@/model/panorama/points';
import {records} from '@/runtime/records';
import {sightPorts} from '@/runtime/sight';

export type Spot = Omit<Viewpoint, 'points'>;

export const usePanorama = (spot: Spot) =>
  useToolWork(
    useCallback(
      async (job: Job) => {
        const points = await pointsAround(records, spot.centre, job.signal);
        return buildPanorama(sightPorts, {...spot, points}, job);
      },
      [spot],
    ),
  );
