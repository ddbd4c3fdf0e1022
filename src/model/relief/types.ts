export type PaletteStop = {eleM: number; color: string};

export type Palette = {
  id: string;
  name: string;
  /** Ascending, at whole centimetres, with `#rrggbb` colours. */
  stops: PaletteStop[];
  isBanded: boolean;
};

export const TERRAIN_STYLES = [
  'standard',
  'plains',
  'mountains',
  'grey',
  'slope',
] as const;
export type TerrainStyle = (typeof TERRAIN_STYLES)[number];

export type TerrainLook = {
  /** `hillshade` is what stays once the terrain map is locked. */
  style: TerrainStyle | 'hillshade';
  /** From 0 to 1; the default is 0.5. */
  detail: number;
  /** Replaces the style's height tint. */
  palette: Palette | null;
  /** How far the light is turned clockwise from the north-west. */
  lightTurnDeg?: number;
  /** The first tile zoom that has contours drawn into it; none if left out. */
  contoursFromZoom?: number;
};

export const DEFAULT_LOOK: TerrainLook = {
  style: 'standard',
  detail: 0.5,
  palette: null,
};
