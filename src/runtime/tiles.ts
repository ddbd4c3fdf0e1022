// SEAM(tiles)
import type {TileSource} from '@/model/tiles/types';

export const tileSource: TileSource = {
  get: async () => ({status: 'unreachable'}),
  discard: async () => {},
};
/** Called when tiles that were unreachable may now be had; returns the way to stop. */
export const onTilesMayHaveArrived =
  (_listener: () => void): (() => void) =>
  () => {};
