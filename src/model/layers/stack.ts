import {layerPainter} from '@/model/layers/layerPainter';
import type {LayerStack, MapLayer} from '@/model/layers/types';
import type {TilePainter} from '@/model/pictures/types';
import type {Scene} from '@/model/scene/types';
import type {TileSource} from '@/model/tiles/types';

type ShownOverlay = {layer: MapLayer; opacity: number};

/** The layers that a choice shows. With no `base`, the terrain is the base. */
export const resolveStack = (
  choice: LayerStack,
  layers: ReadonlyMap<string, MapLayer>,
  is3d = false,
) => {
  const find = (id: string | null) => {
    const layer = layers.get(id ?? '');
    return is3d && !layer?.supports3d ? undefined : layer;
  };
  const base = find(choice.baseId);
  const terrainMap = base ? undefined : find(choice.terrainMapId);
  const overlays = choice.overlays.flatMap(({id, opacity}): ShownOverlay[] => {
    const layer = find(id);
    return layer && opacity > 0 ? [{layer, opacity}] : [];
  });
  const maps = [base, terrainMap, ...overlays.map(({layer}) => layer)];
  return {base, terrainMap, overlays, maps: maps.filter(map => !!map)};
};

export const stackScene = (
  source: TileSource,
  basePainter: TilePainter,
  {base, terrainMap, overlays}: ReturnType<typeof resolveStack>,
): Scene => {
  const painted = [
    {id: 'base', layer: base ?? terrainMap, painter: basePainter, opacity: 100},
    ...overlays.map(({layer, opacity}) => ({
      id: `overlay-${layer.id}`,
      layer,
      painter: layerPainter(source, layer, 'overlay'),
      opacity,
    })),
  ];
  return {
    sources: Object.fromEntries(
      painted.map(({id, layer, painter}) => [
        id,
        {
          type: 'raster',
          painter,
          isViewOnly: layer?.restriction === 'forbidden',
        },
      ]),
    ),
    layers: painted.map(({id, opacity}) => ({
      id,
      type: 'raster',
      source: id,
      paint: {'raster-opacity': opacity / 100},
    })),
  };
};
