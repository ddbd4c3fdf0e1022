import type {ElevationService, HeightGrid} from '@/model/elevation/types';
import {windowOfTile} from '@/model/elevation/windows';
import type {Picture, TilePainter} from '@/model/pictures/types';

/** The finest survey's zoom; the map enlarges it beyond. */
const LAST_ZOOM = 17;

/** An overlay drawn from each tile's heights. It leaves unknown ground to the hatch. */
export const heightPainter = (
  elevation: ElevationService,
  {id, minZoom}: {id: string; minZoom: number},
  pictureOf: (grid: HeightGrid) => Picture,
): TilePainter => ({
  id,
  minZoom,
  maxZoom: LAST_ZOOM,
  isOpaque: false,
  paint: async (tile, {signal}) => {
    const grid = await elevation.grid(windowOfTile(tile), {signal});
    // A stand-in may not be coarser than the overlay's own first zoom.
    const isCoarse = grid.state === 'standIn' && grid.dataZoom < minZoom;
    const state = isCoarse ? 'missing' : grid.state;
    return {picture: state === 'missing' ? null : pictureOf(grid), state};
  },
});
