import type {Bounds, TileId} from '@/model/geo/types';

export type CustomMap = {
  id: string;
  name: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
};

/** A PNG, JPEG or WebP file for a web tile. */
export type MapTile = TileId & {bytes: Uint8Array};

/** Hands over a file's tiles, and then says what map they make. */
export type MapReader = (
  keep: (tiles: MapTile[]) => Promise<void>,
) => Promise<Omit<CustomMap, 'id'>>;

/** An SQLite file that a user has brought, opened for reading. */
export type SqliteFile = {
  all<Row>(sql: string): Promise<Row[]>;
  /** Steps through one query, which a view or a table with no index needs. */
  each<Row>(sql: string, take: (row: Row) => Promise<void>): Promise<void>;
  close(): Promise<void>;
};

export const MAX_MAP_ZOOM = 22;
