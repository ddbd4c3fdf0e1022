import {useCallback, useMemo} from 'react';

import {useHeightWork} from '@/hooks/useHeightWork';
import {usePaletteRefit} from '@/hooks/usePaletteRefit';
import {useAppSelector} from '@/hooks/useStore';
import {useUnits} from '@/hooks/useUnits';
import {throwIfCancelled} from '@/model/async/cancellation';
import type {Job} from '@/model/async/pacer';
import {contourLabelScene} from '@/model/contours/contourScene';
import {rasterScene} from '@/model/scene/rasterScene';
import {composeScene} from '@/model/scene/style';
import {EMPTY_SCENE, type Scene, type Viewport} from '@/model/scene/types';
import {contours, meshPainter} from '@/runtime/terrainOverlays';
import {terrainIdle} from '@/runtime/terrainPainter';
import {
  selectAreContoursInTerrain,
  selectContourZoom,
  selectShowsMeshes,
} from '@/store/terrainSlice';

const MESH_OPACITY = 0.35;
/** Labels decode heights, so the ground goes first. A followed walker moves the view each second. */
const LABEL_PATIENCE_MS = 800;

/** Contours and mesh coverage, and a palette that follows the view. */
export const useTerrainOverlays = (viewport: Viewport | null): Scene => {
  usePaletteRefit(viewport);
  const units = useUnits();
  const fromZoom = useAppSelector(selectContourZoom);
  const areInTerrain = useAppSelector(selectAreContoursInTerrain);
  const showsMeshes = useAppSelector(selectShowsMeshes);
  const showsContours = Number.isFinite(fromZoom);
  const labelled = showsContours ? viewport : null;
  const {value: labels} = useHeightWork(
    useCallback(
      async (job: Job) => {
        if (!labelled) return null;
        await terrainIdle.turn(LABEL_PATIENCE_MS);
        throwIfCancelled(job.signal);
        return contours.labelsIn(labelled, job, fromZoom);
      },
      [labelled, fromZoom],
    ),
  );
  const lines = useMemo(
    () =>
      showsContours && !areInTerrain
        ? rasterScene({
            ...contours.painter,
            id: `contours-${fromZoom}`,
            minZoom: fromZoom,
          })
        : EMPTY_SCENE,
    [showsContours, areInTerrain, fromZoom],
  );
  return useMemo(
    () =>
      composeScene([
        showsMeshes ? rasterScene(meshPainter, MESH_OPACITY) : EMPTY_SCENE,
        lines,
        showsContours ? contourLabelScene(labels ?? [], units) : EMPTY_SCENE,
      ]),
    [showsMeshes, showsContours, lines, labels, units],
  );
};
