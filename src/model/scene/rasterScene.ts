import type {TilePainter} from '@/model/pictures/types';
import type {Scene} from '@/model/scene/types';

/** One painter as one layer. A painter whose id changes needs an `id` that stays. */
export const rasterScene = (
  painter: TilePainter,
  opacity = 1,
  id = painter.id,
): Scene => ({
  sources: {[id]: {type: 'raster', painter}},
  layers: [
    {id, type: 'raster', source: id, paint: {'raster-opacity': opacity}},
  ],
});

/** The zoom of the painted tiles that the engines show at a camera's zoom. */
export const tileZoomOf = (zoom: number) => Math.round(zoom + 1);
