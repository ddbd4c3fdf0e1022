import {contains} from '@/model/geo/bounds';
import type {LatLon} from '@/model/geo/types';
import {catalogueLayer, TRAILS_ID} from '@/model/layers/catalogue';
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
  const combined = base ? undefined : find(choice.terrainMapId);
  const shown = choice.overlays.flatMap(({id, opacity}): ShownOverlay[] => {
    const layer = find(id);
    return layer && opacity > 0 ? [{layer, opacity}] : [];
  });
  const maps = new Set([base, combined, ...shown.map(({layer}) => layer)]);
  // The trail map is no picture: the engine draws it over all of them.
  const hasTrails = combined?.id === TRAILS_ID;
  const trailOverlay = shown.find(({layer}) => layer.id === TRAILS_ID);
  return {
    base,
    terrainMap: hasTrails ? undefined : combined,
    overlays: shown.filter(overlay => overlay !== trailOverlay),
    /** From 0, which hides the trail map, to 100. */
    trailOpacity: hasTrails ? 100 : (trailOverlay?.opacity ?? 0),
    maps: [...maps].filter(map => !!map),
  };
};

/** Where a chosen national map ends, the trail map takes over. */
export const terrainMapAt = (chosenId: string | null, place: LatLon) => {
  const {hasTrails, bounds} = catalogueLayer(chosenId ?? '') ?? {};
  return hasTrails && bounds && !contains(bounds, place) ? TRAILS_ID : chosenId;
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
