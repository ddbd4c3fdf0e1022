import {useCallback} from 'react';

import {useHeightWork} from '@/hooks/useHeightWork';
import type {Job} from '@/model/async/pacer';
import type {Pin} from '@/model/pins/types';
import {elevation} from '@/runtime/elevation';

/** The ground's height under each pin, for those whose height is known. */
export const usePinHeights = (pins: readonly Pin[]) =>
  useHeightWork(
    useCallback(
      async (job: Job) => {
        const samples = await elevation.sample(pins, job);
        return new Map(
          pins.flatMap((pin, at) =>
            Number.isNaN(samples[at].eleM)
              ? []
              : [[pin, samples[at].eleM] as const],
          ),
        );
      },
      [pins],
    ),
  ).value;
