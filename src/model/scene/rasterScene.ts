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
