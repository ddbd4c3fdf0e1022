import type {Bounds, TileId} from '@/model/geo/types';

/** Unpremultiplied RGBA, row by row from the top. */
export type Pixels = {
  kind: 'pixels';
  width: number;
  height: number;
  rgba: Uint8Array;
};

/** A PNG, JPEG or WebP file. */
export type EncodedPicture = {kind: 'encoded'; bytes: Uint8Array};

export type ShaderInput = {
  picture: Picture;
  filter: 'nearest' | 'linear';
  /** Read from 0 to 1 instead of by pixel, for a file of unknown size. */
  isUnitSquare?: boolean;
};

/**
 * One SkSL pass. Inputs are its `uniform shader`s in order, edges clamped; it
 * reads and returns premultiplied colour. Each distinct `sksl` is compiled once
 * and kept, so values that vary belong in `uniforms`.
 */
export type ShadedPicture = {
  kind: 'shaded';
  width: number;
  height: number;
  sksl: string;
  uniforms: Record<string, number | number[]>;
  inputs: ShaderInput[];
};

/** Plain data that says how to draw, so that any thread can draw it. */
export type Picture = Pixels | EncodedPicture | ShadedPicture;

export type FileFormat = 'png' | 'jpeg';

export interface Drawing {
  /** Rejects a file that is damaged or is no picture. */
  toPixels(picture: Picture): Promise<Pixels>;
  toFile(picture: Picture, format: FileFormat): Promise<Uint8Array>;
}

export type PaintedTile = {
  /** Null is transparent. A picture is square and covers the tile exactly. */
  picture: Picture | null;
  /**
   * `standIn` and `missing` tiles are painted again when tiles may have
   * arrived, and the map hatches `missing` ones.
   */
  state: 'complete' | 'standIn' | 'missing';
  /** Drawn from a 404 that may be an outage, so it is painted again too. */
  isProvisional?: boolean;
};

export type PaintOptions = {
  /** 1 asks for 256 pixels a side and 2 for 512. A painter may ignore it. */
  scale: 1 | 2;
  signal?: AbortSignal;
};

/** Draws one layer of the map, a tile of 256 screen points at a time. */
export type TilePainter = {
  /** Changes whenever the picture would. */
  id: string;
  minZoom: number;
  /** The map enlarges this zoom beyond it. */
  maxZoom: number;
  bounds?: Bounds;
  /** No pixel of a non-null picture is transparent, so JPEG will do. */
  isOpaque: boolean;
  paint(tile: TileId, options: PaintOptions): Promise<PaintedTile>;
};
