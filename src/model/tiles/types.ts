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
  /** Coarser zooms cover the world, whatever `bounds` says. */
  boundedFromZoom?: number;
  /** The address counts rows from the south. */
  isTms?: boolean;
  /** A TileJSON document that holds the current template. */
  tileJsonUrl?: string;
  /** What the provider's terms allow. */
  keeping: 'download' | 'cache' | 'view';
  attribution: string;
  /** A tile known to exist. */
  probe?: TileId;
};

export type TileResult =
  | {status: 'found'; bytes: Uint8Array}
  /**
   * The service has answered that it has nothing here. A provisional answer may
   * be an outage, so what is drawn from it should be drawn again later.
   */
  | {status: 'absent'; isProvisional?: true}
  /** Not stored, and the service could not be asked. */
  | {status: 'unreachable'};

/** `doubted` is a 404 that an outage could explain. */
export type KeptStatus = TileResult['status'] | 'doubted';

export type TileRequest = {
  signal?: AbortSignal;
  /** Never waits on the network. */
  storedOnly?: boolean;
  /** Answers `unreachable` after this long, and lets the tile arrive later. */
  patienceMs?: number;
};

/**
 * Reads the download store, then the cache, then the network. A tile outside
 * its set's zooms or bounds is absent. Rejects only when cancelled.
 */
export interface TileSource {
  get(set: TileSet, tile: TileId, request?: TileRequest): Promise<TileResult>;
  /** For stored bytes that would not decode: the next `get` fetches again. */
  discard(set: TileSet, tile: TileId): Promise<void>;
}

/** Tiles that a download must hold. */
export type TileNeed = {set: TileSet; tile: TileId};

/** Stores a tile, or only looks for it, and says what the service holds. */
export type NeedHandler = (need: TileNeed) => Promise<TileResult['status']>;

export type HttpRequest = {
  signal: AbortSignal;
  /** Of the copy that is already stored. */
  etag?: string | null;
  /** Neither read from the system's HTTP cache nor left in it. */
  isUncached?: boolean;
};

export type HttpGet = (url: string, request: HttpRequest) => Promise<Response>;
