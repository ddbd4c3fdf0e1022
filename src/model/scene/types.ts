import type {
  CircleLayerSpecification,
  FillExtrusionLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  RasterLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type {FeatureCollection} from 'geojson';

import type {Bounds, LatLon, TileId} from '@/model/geo/types';
import type {TilePainter} from '@/model/pictures/types';

/** `data` is sent to the engine again only when its identity changes. */
export type FeatureSource = {type: 'geojson'; data: FeatureCollection};

/** A `raster-dem` painter gives Terrain-RGB. */
export type PaintedSource = {
  type: 'raster' | 'raster-dem';
  painter: TilePainter;
  /** The provider forbids prefetch, so phones stage no margin. */
  isViewOnly?: boolean;
};

/** Mapbox Vector Tiles, which the engine draws. One `id` always gives the same tiles. */
export type VectorSource = {
  type: 'vector';
  id: string;
  minZoom: number;
  maxZoom: number;
  /** An incomplete tile is read again when more may be had, unless `isPatient` waits. */
  read(
    tile: TileId,
    options?: {signal?: AbortSignal; isPatient?: boolean},
  ): Promise<{bytes: Uint8Array; isComplete: boolean}>;
};

export type TiledSource = PaintedSource | VectorSource;

export type SceneSource = FeatureSource | TiledSource;

export type SceneLayer =
  | CircleLayerSpecification
  | FillExtrusionLayerSpecification
  | FillLayerSpecification
  | LineLayerSpecification
  | RasterLayerSpecification
  | SymbolLayerSpecification;

/** What a map shows, or one feature's share of it. Layers run bottom first. */
export type Scene = {
  sources: Record<string, SceneSource>;
  layers: SceneLayer[];
  terrain?: {source: string; exaggeration: number};
  /** Owed for data beyond the layer stack's. */
  credits?: string[];
};

/** `zoom` is the engines': at zoom z the map shows painted tiles of z + 1. */
export type Camera = LatLon & {zoom: number; bearing: number; pitch: number};

/** A camera at rest, with its view's size in screen points. */
export type Viewport = Camera & {bounds: Bounds; width: number; height: number};

export const EMPTY_SCENE: Scene = {sources: {}, layers: []};

/** The `text-font` of every label. It names a folder on phones, so has no space. */
export const LABEL_FONT = ['NotoSans'];
