import type {ElevationService, MeshCode} from '@/model/elevation/types';
import type {TileSource} from '@/model/tiles/types';

export type SightPorts = {elevation: ElevationService; tiles: TileSource};

/** What a result rests on. */
export type Basis = {
  /** The surveys that gave heights, finest first. */
  meshes: MeshCode[];
  /** The finest and the coarsest spacing at which heights were read. */
  spacingM: [number, number];
  /** Some of the ground is not stored and could not be fetched. */
  hasGaps: boolean;
};
