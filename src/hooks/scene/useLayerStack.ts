import {useMemo} from 'react';

import {useFallback, useLeftOutLayers} from '@/hooks/scene/useFallback';
import {useTrails} from '@/hooks/scene/useTrails';
import {useChosenLayers} from '@/hooks/useChosenLayers';
import {useTerrainLook} from '@/hooks/useTerrainLook';
import {TRAIL_MAP} from '@/model/layers/catalogue';
import {creditsFor} from '@/model/layers/credits';
import {stackScene} from '@/model/layers/stack';
import type {Credit} from '@/model/layers/types';
import type {Scene, Viewport} from '@/model/scene/types';
import {basePainter} from '@/runtime/basePainter';
import {tileSource} from '@/runtime/tiles';

export type {Credit};

/** The base and overlays, the trail map above them, and the credits that this view owes. */
export const useLayerStack = (
  viewport: Viewport | null,
  is3d = false,
  hasPlainGround = false,
): {scene: Scene; trails: Scene; credits: Credit[]} => {
  const look = useTerrainLook(viewport?.bearing, hasPlainGround);
  const stack = useChosenLayers(is3d, viewport);
  const {base, terrainMap, maps} = stack;
  const painter = useMemo(
    () => basePainter({base, terrainMap}, look),
    [base, terrainMap, look],
  );
  const chosen = useMemo(
    () => stackScene(tileSource, painter, stack),
    [painter, stack],
  );
  const scene = useFallback(chosen, stack, look);
  const {hasFallenBack} = useLeftOutLayers(stack, viewport);
  const credits = useMemo(() => {
    if (!viewport) return [];
    return hasFallenBack
      ? creditsFor(viewport.bounds, [...new Set([...maps, TRAIL_MAP])], true)
      : creditsFor(viewport.bounds, maps, !base || is3d);
  }, [viewport, maps, base, is3d, hasFallenBack]);
  const trails = useTrails(hasFallenBack ? 100 : stack.trailOpacity, is3d);
  return {scene, trails, credits};
};
