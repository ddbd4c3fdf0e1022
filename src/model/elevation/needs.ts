// SEAM(heights)
import type {TileId} from '@/model/geo/types';
import type {TileNeed} from '@/model/tiles/types';

/** Stores what the terrain, contours and readout read for a z13 block at every zoom, margins included. `store` says what the service holds, so that fallbacks are fetched only where needed. */
export const storeHeights = async (
  _block: TileId,
  _store: (need: TileNeed) => Promise<'found' | 'absent' | 'unreachable'>,
): Promise<void> => {};
