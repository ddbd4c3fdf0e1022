import {useCallback, useMemo} from 'react';

import {useHeightWork} from '@/hooks/useHeightWork';
import {useAppSelector} from '@/hooks/useStore';
import {useUnits} from '@/hooks/useUnits';
import type {Job} from '@/model/async/pacer';
import {contourLabelScene} from '@/model/contours/contourScene';
import {rasterScene} from '@/model/scene/rasterScene';
import {composeScene} from '@/model/scene/style';
import {EMPTY_SCENE, type Scene, type Viewport} from '@/model/scene/types';
import {contours, meshPainter} from '@/runtime/terrainOverlays';
import {selectShowsMeshes} from '@/store/terrainSlice';

const MESH_OPACITY = 0.35;

/** Contours and mesh coverage. */
export const useTerrainOverlays = (viewport: Viewport | null): Scene => {
  const units = useUnits();
  const showsContours = useAppSelector(state => state.terrain.showsContours);
  const showsMeshes = useAppSelector(selectShowsMeshes);
  const labelled = showsContours ? viewport : null;
  const {value: labels} = useHeightWork(
    useCallback(
      async (job: Job) => labelled && contours.labelsIn(labelled, job),
      [labelled],
    ),
  );
  return useMemo(
    () =>
      composeScene([
        showsMeshes ? rasterScene(meshPainter, MESH_OPACITY) : EMPTY_SCENE,
        showsContours ? rasterScene(contours.painter) : EMPTY_SCENE,
        showsContours ? contourLabelScene(labels ?? [], units) : EMPTY_SCENE,
      ]),
    [showsMeshes, showsContours, labels, units],
  );
};
