// SEAM(relief)
import type {TilePainter} from '@/model/pictures/types';
import type {TerrainLook} from '@/model/relief/types';

/** `map` is multiplied over the relief; where it has no tile the terrain draws alone. */
export const terrainPainter = (
  _look: TerrainLook,
  _map: TilePainter | null,
): TilePainter => ({
  id: 'terrain',
  minZoom: 0,
  maxZoom: 20,
  isOpaque: true,
  paint: async () => ({picture: null, state: 'missing'}),
});
