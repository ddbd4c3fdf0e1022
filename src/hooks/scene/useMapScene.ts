import {useMemo} from 'react';

import {useBuildings} from '@/hooks/scene/useBuildings';
import {useGrid} from '@/hooks/scene/useGrid';
import {useLayerStack} from '@/hooks/scene/useLayerStack';
import {useRecordFeatures} from '@/hooks/scene/useRecordFeatures';
import {useStoredAreas} from '@/hooks/scene/useStoredAreas';
import {useTerrainOverlays} from '@/hooks/scene/useTerrainOverlays';
import {useTripLines} from '@/hooks/scene/useTripLines';
import {composeScene} from '@/model/scene/style';
import type {Viewport} from '@/model/scene/types';

type Options = {
  is3d?: boolean;
  hiddenItemId?: string;
  hasPlainGround?: boolean;
};

/** Everything that the app's state puts on a map, bar the position. */
export const useMapScene = (
  viewport: Viewport | null,
  {is3d = false, hiddenItemId, hasPlainGround}: Options = {},
) => {
  const {
    scene: layers,
    trails,
    credits,
  } = useLayerStack(viewport, is3d, hasPlainGround);
  const overlays = useTerrainOverlays(viewport);
  const areas = useStoredAreas(viewport);
  const grid = useGrid(viewport);
  const {scene: buildings, isLoading: isLoadingBuildings} = useBuildings(
    is3d ? viewport : null,
  );
  const items = useRecordFeatures(viewport, hiddenItemId);
  const trip = useTripLines();
  const scene = useMemo(
    () =>
      composeScene([
        layers,
        overlays,
        trails,
        areas,
        grid,
        buildings,
        items,
        trip,
      ]),
    [layers, overlays, trails, areas, grid, buildings, items, trip],
  );
  return {scene, credits, isLoadingBuildings};
};
