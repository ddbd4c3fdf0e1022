import type {TileSet} from '@/model/tiles/types';

export const LAYER_CATEGORIES = [
  'custom',
  'base',
  'relief',
  'photo',
  'photo_period',
  'old_map',
  'hazard',
  'volcanic',
  'geology',
  'fault',
  'flood_terrain',
  'vegetation',
  'land_use',
  'lake_depth',
  'population',
  'open_map',
  'abroad',
] as const;
export type LayerCategory = (typeof LAYER_CATEGORIES)[number];

export type Credit = {text: string; url?: string};

export type MapLayer = TileSet & {
  name: {en: string; ja: string};
  category: LayerCategory;
  requiresUnlock: boolean;
  supports3d: boolean;
  /** Sparse or see-through, so meant to lie over another map. */
  isOverlay: boolean;
  /** Shows footpaths at walking scale. */
  hasTrails?: boolean;
  hasContours?: boolean;
  /** Why `keeping` is not `download`. */
  restriction?: 'forbidden' | 'unknown';
  credits: Credit[];
  legendUrl?: string;
};

export type Overlay = {
  id: string;
  /** From 0 to 100. */
  opacity: number;
};

/** The user's choice of layers. */
export type LayerStack = {
  baseId: string;
  /** The map that is drawn into the terrain, while that is the base. */
  terrainMapId: string | null;
  /** Bottom first. */
  overlays: Overlay[];
};
