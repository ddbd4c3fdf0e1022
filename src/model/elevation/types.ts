import type {Job} from '@/model/async/pacer';
import type {LatLon, TileId} from '@/model/geo/types';
import type {Pixels} from '@/model/pictures/types';
import type {TileNeed, TileRequest} from '@/model/tiles/types';

/** Cells of zoom `z`, 256 to a tile, counted from the world's north-west. */
export type CellWindow = {
  z: number;
  left: number;
  top: number;
  width: number;
  height: number;
};

/** Where a height came from, finest first after the two that are no survey. */
export const Mesh = {
  /** Not stored, and could not be fetched. */
  unknown: 0,
  /** Every source has answered and none has ground: 0 m. */
  sea: 1,
  m1: 2,
  m5: 3,
  m10: 4,
  world: 5,
  generated: 6,
} as const;
export type MeshCode = (typeof Mesh)[keyof typeof Mesh];

export type HeightGrid = {
  window: CellWindow;
  /**
   * Heights at cell centres, opaque, in GSI's encoding: centimetres as a signed
   * 24-bit RGB number. Sea and unknown cells hold GSI's no-data, (128, 0, 0).
   */
  packed: Pixels;
  /** One `MeshCode` a cell. */
  meshes: Uint8Array;
  /** Whether any cell is sea or unknown. */
  hasHoles: boolean;
  /** The zoom of the finest data here; cells of a finer zoom are interpolated. */
  dataZoom: number;
  /**
   * `standIn`: a source could not be asked and one at most two zooms coarser
   * stands in. `missing`: some cells are unknown, or coarser than that.
   */
  state: 'complete' | 'standIn' | 'missing';
};

export type HeightSample = {
  /** Above sea level; NaN where the mesh is unknown. */
  eleM: number;
  mesh: MeshCode;
  /** The spacing of the data that gave this height. */
  spacingM: number;
  /** Finer heights could not be asked for, and these stand in. */
  isStandIn?: boolean;
};

/** A file that heights rest on. Its size is 0 if there is none, and null if that is unknown. */
export type UsedFile = TileNeed & {size: number | null};

export type HeightRequest = TileRequest & {onFile?: (file: UsedFile) => void};

/** The one source of heights for every feature. */
export interface ElevationService {
  /** Merged heights. The window may span tiles and the antimeridian. */
  grid(window: CellWindow, request?: HeightRequest): Promise<HeightGrid>;
  /**
   * The zoom to read a tile at: its finest with real data, at most its own.
   * `isStandIn`: a finer one could not be asked. Where that may leave the heights
   * missing, it counts as the finest, so that its grid says so.
   */
  dataZoom(
    tile: TileId,
    request?: HeightRequest,
  ): Promise<{zoom: number; isStandIn: boolean}>;
  /** From the finest mesh, or from none finer than `maxZoom`. */
  sample(
    places: readonly LatLon[],
    options?: Job & TileRequest & {maxZoom?: number},
  ): Promise<HeightSample[]>;
}
