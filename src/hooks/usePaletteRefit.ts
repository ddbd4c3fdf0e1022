import {useCallback, useEffect} from 'react';

import {useHeightWork} from '@/hooks/useHeightWork';
import {useAppDispatch, useAppSelector} from '@/hooks/useStore';
import type {Job} from '@/model/async/pacer';
import {heightRangeIn} from '@/model/palette/stops';
import type {Viewport} from '@/model/scene/types';
import {elevation} from '@/runtime/elevation';
import {seeHeights, selectRefitsPalette} from '@/store/terrainSlice';

/** Tells the store the heights in view, while the palette is set to follow them. */
export const usePaletteRefit = (viewport: Viewport | null) => {
  const dispatch = useAppDispatch();
  const view = useAppSelector(selectRefitsPalette) ? viewport : null;
  const {value: range} = useHeightWork(
    useCallback(
      async (job: Job) => view && heightRangeIn(elevation, view, job),
      [view],
    ),
  );
  useEffect(() => {
    if (range) dispatch(seeHeights(range));
  }, [range, dispatch]);
};
