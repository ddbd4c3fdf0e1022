import {useMemo} from 'react';

import {useLayers} from '@/hooks/useLayers';
import {useAppSelector} from '@/hooks/useStore';
import {useTerrainLook} from '@/hooks/useTerrainLook';
import {creditsFor} from '@/model/layers/credits';
import {layerPainter} from '@/model/layers/layerPainter';
import {resolveStack, stackScene} from '@/model/layers/stack';
import type {Credit} from '@/model/layers/types';
import type {Scene, Viewport} from '@/model/scene/types';
import {terrainPainter} from '@/runtime/terrainPainter';
import {tileSource} from '@/runtime/tiles';

export type {Credit};

/** The base and overlays, and the credits that this view owes. */
export const useLayerStack = (
  viewport: Viewport | null,
  is3d = false,
): {scene: Scene; credits: Credit[]} => {
  const layers = useLayers();
  const look = useTerrainLook();
  const baseId = useAppSelector(state => state.layers.baseId);
  const terrainMapId = useAppSelector(state => state.layers.terrainMapId);
  const overlays = useAppSelector(state => state.layers.overlays);

  const stack = useMemo(
    () => resolveStack({baseId, terrainMapId, overlays}, layers, is3d),
    [baseId, terrainMapId, overlays, layers, is3d],
  );
  const {base, terrainMap} = stack;
  const basePainter = useMemo(
    () =>
      base
        ? layerPainter(tileSource, base, 'base')
        : terrainPainter(
            look,
            terrainMap
              ? layerPainter(tileSource, terrainMap, 'inTerrain')
              : null,
          ),
    [base, terrainMap, look],
  );
  const scene = useMemo(
    () => stackScene(tileSource, basePainter, stack.overlays),
    [basePainter, stack],
  );
  const credits = useMemo(
    () =>
      viewport ? creditsFor(viewport.bounds, stack.maps, !base || is3d) : [],
    [viewport, stack, base, is3d],
  );
  return {scene, credits};
};
