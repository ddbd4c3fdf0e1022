import {useMemo, useSyncExternalStore} from 'react';

import {withFallback} from '@/model/downloads/fallback';
import type {resolveStack} from '@/model/layers/stack';
import type {TerrainLook} from '@/model/relief/types';
import type {Camera, Scene} from '@/model/scene/types';
import {basePainter} from '@/runtime/basePainter';
import {fallbackPorts, leftOutLog} from '@/runtime/fallback';

type Stack = ReturnType<typeof resolveStack>;

/** The chosen maps that this view goes without, since they are not stored. */
export const useLeftOutLayers = (stack: Stack, camera: Camera | null) => {
  const ids = useSyncExternalStore(leftOutLog.listen, () =>
    stack.maps
      .filter(layer => camera && leftOutLog.isLeftOut(layer, camera))
      .map(({id}) => id)
      .join(' '),
  );
  const layers = stack.maps.filter(({id}) => ids.split(' ').includes(id));
  const main = stack.base ?? stack.terrainMap;
  return {layers, hasFallenBack: !!main && layers.includes(main)};
};

/** The stack's scene, in which no map that a download lacks can hatch it. */
export const useFallback = (
  scene: Scene,
  {base, overlays}: Stack,
  look: TerrainLook,
) => {
  const terrain = useMemo(() => basePainter({}, look), [look]);
  return useMemo((): Scene => {
    const guarded = [
      {id: 'base', layer: base, substitute: terrain},
      ...overlays.map(({layer}) => ({
        id: `overlay-${layer.id}`,
        layer,
        substitute: undefined,
      })),
    ];
    const sources = {...scene.sources};
    for (const {id, layer, substitute} of guarded) {
      const source = sources[id];
      if (!layer || source.type !== 'raster') continue;
      const painter = withFallback(
        fallbackPorts,
        layer,
        source.painter,
        substitute,
      );
      sources[id] = {...source, painter};
    }
    return {...scene, sources};
  }, [scene, base, overlays, terrain]);
};
