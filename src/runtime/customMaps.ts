// SEAM(formats)
import type {Bounds, TileId} from '@/model/geo/types';
import type {TileResult} from '@/model/tiles/types';

export type CustomMap = {
  id: string;
  name: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
};
export const customMaps = {
  list: async (): Promise<CustomMap[]> => [],
  tile: async (_id: string, _tile: TileId): Promise<TileResult> => ({
    status: 'absent',
  }),
  remove: async (_id: string): Promise<void> => {},
  onChange:
    (_listener: () => void): (() => void) =>
    () => {},
};
