// SEAM(tools)
import type {TileId} from '@/model/geo/types';
import type {TileNeed} from '@/model/tiles/types';

/** Stores the coarse heights and peak names of a panorama from a z13 block, and its buildings. */
export const storeSightData = async (
  _block: TileId,
  _store: (need: TileNeed) => Promise<'found' | 'absent' | 'unreachable'>,
): Promise<void> => {};
