import type {Bounds, TileId} from '@/model/geo/types';

/** One address that serves tiles: a map, heights, peaks or buildings. */
export type TileSet = {
  id: string;
  /** With `{z}`, `{x}` and `{y}`. Unused by sets that are held on the device. */
  tileUrlTemplate: string;
  kind: 'raster' | 'dem' | 'vector';
  minZoom: number;
  maxZoom: number;
  bounds?: Bounds;
  /** The address counts rows from the south. */
  isTms?: boolean;
  /** A TileJSON document that holds the current template. */
  tileJsonUrl?: string;
  /** What the provider's terms allow. */
  keeping: 'download' | 'cache' | 'view';
  attribution: string;
};

export type TileResult =
  | {status: 'found'; bytes: Uint8Array}
  /** The service has answered that it has nothing here. */
  | {status: 'absent'}
  /** Not stored, and the service could not be asked. */
  | {status: 'unreachable'};

export type TileRequest = {
  signal?: AbortSignal;
  /** Never waits on the network. */
  storedOnly?: boolean;
};

/** Reads the download store, then the cache, then the network. */
export interface TileSource {
  get(set: TileSet, tile: TileId, request?: TileRequest): Promise<TileResult>;
  /** For stored bytes that would not decode: the next `get` fetches again. */
  discard(set: TileSet, tile: TileId): Promise<void>;
}

/** Tiles that a download must hold. */
export type TileNeed = {set: TileSet; tile: TileId};
