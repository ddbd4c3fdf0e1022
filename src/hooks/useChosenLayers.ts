import {useMemo} from 'react';

import {useLayers} from '@/hooks/useLayers';
import {useAppSelector} from '@/hooks/useStore';
import type {LatLon} from '@/model/geo/types';
import {resolveStack, terrainMapAt} from '@/model/layers/stack';

/** The layers that the user has chosen, or that the map shows at a place. */
export const useChosenLayers = (is3d = false, place?: LatLon | null) => {
  const layers = useLayers();
  const baseId = useAppSelector(state => state.layers.baseId);
  const terrainMapId = useAppSelector(({layers: {terrainMapId: id}}) =>
    place ? terrainMapAt(id, place) : id,
  );
  const overlays = useAppSelector(state => state.layers.overlays);
  return useMemo(
    () => resolveStack({baseId, terrainMapId, overlays}, layers, is3d),
    [baseId, terrainMapId, overlays, layers, is3d],
  );
};
