import {useCallback, useState} from 'react';

import {useToolWork} from '@/hooks/tools/useToolWork';
import type {Job} from '@/model/async/pacer';
import {
  buildPanorama,
  type Panorama,
  type Viewpoint,
} from '@/model/panorama/panorama';
import {pointsAround} from '@/model/panorama/points';
import {records} from '@/runtime/records';
import {sightPorts} from '@/runtime/sight';

export type Spot = Omit<Viewpoint, 'points'>;

/** `draft` has the nearer ridges, until the whole panorama is there. */
export const usePanorama = (spot: Spot) => {
  const [drawn, setDrawn] = useState<{spot: Spot; draft: Panorama}>();
  const work = useToolWork(
    useCallback(
      async (job: Job) => {
        const points = await pointsAround(records, spot.centre, job.signal);
        const show = (draft: Panorama) => setDrawn({spot, draft});
        return buildPanorama(sightPorts, {...spot, points}, job, show);
      },
      [spot],
    ),
  );
  const draft =
    work.isLoading && drawn?.spot === spot ? drawn.draft : undefined;
  return {work, draft};
};
