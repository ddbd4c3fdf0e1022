import {useMemo} from 'react';

import {useLayers} from '@/hooks/useLayers';
import {useAppSelector} from '@/hooks/useStore';
import {resolveStack} from '@/model/layers/stack';

/** The layers that the map shows. */
export const useChosenLayers = (is3d = false) => {
  const layers = useLayers();
  const baseId = useAppSelector(state => state.layers.baseId);
  const terrainMapId = useAppSelector(state => state.layers.terrainMapId);
  const overlays = useAppSelector(state => state.layers.overlays);
  return useMemo(
    () => resolveStack({baseId, terrainMapId, overlays}, layers, is3d),
    [baseId, terrainMapId, overlays, layers, is3d],
  );
};
