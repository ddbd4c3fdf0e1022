import {RADIANS} from '@/model/geo/sphere';
import type {TerrainLook} from '@/model/relief/types';

/** How much of each ingredient a style takes. */
type Mix = {
  /** Light, darkness of slopes and darkness of gullies, by cell. */
  shade: [light: number, slope: number, hollow: number];
  /** The same for whole hills and valleys. */
  broadShade: [light: number, slope: number, hollow: number];
  /** The strength of ditches, banks and edges. */
  detail: number;
  /** How far gentle ground is exaggerated towards the look of hills. */
  flatBoost: number;
  /** How far rises turn warm and hollows cool. */
  broadWarmth: number;
  fineWarmth: number;
};

/** The shaders' uniforms. */
export type Recipe = Mix & {
  /** The way that the light travels. */
  light: [east: number, south: number];
};

const STANDARD: Mix = {
  shade: [0.52, 0.29, 0.035],
  broadShade: [0.3, 0.12, 0.19],
  detail: 1,
  flatBoost: 1,
  broadWarmth: 0.85,
  fineWarmth: 1,
};

const COLOURLESS = {broadWarmth: 0, fineWarmth: 0};

const RECIPES: Record<TerrainLook['style'], Mix> = {
  standard: STANDARD,
  plains: {
    ...STANDARD,
    shade: [0.65, 0.5, 0.12],
    detail: 0.8,
    flatBoost: 1.2,
    broadWarmth: 0.4,
  },
  mountains: {
    ...STANDARD,
    shade: [0.72, 0.3, 0.07],
    broadShade: [0.3, 0.04, 0.18],
    detail: 0.8,
    flatBoost: 0.5,
    broadWarmth: 0.4,
  },
  grey: {...STANDARD, ...COLOURLESS},
  // Lightly shaded, so that a class keeps its colour on every aspect.
  slope: {
    ...COLOURLESS,
    shade: [0.3, 0.08, 0.04],
    broadShade: [0.1, 0, 0.1],
    detail: 0.6,
    flatBoost: 0.5,
  },
  hillshade: {
    ...COLOURLESS,
    shade: [0.8, 0.25, 0],
    broadShade: [0, 0, 0],
    detail: 0,
    flatBoost: 0,
  },
};

/**
 * Hills look hollow when lit from the foot of the screen, so the light follows
 * a turned map. It does so by quarters, since each move redraws every tile.
 */
export const lightTurnDegFor = (bearingDeg: number) =>
  90 * (Math.round(bearingDeg / 90) & 3);

export const recipeOf = ({
  style,
  detail,
  palette,
  lightTurnDeg = 0,
}: TerrainLook): Recipe => ({
  ...RECIPES[style],
  light: [
    Math.cos((45 + lightTurnDeg) * RADIANS),
    Math.sin((45 + lightTurnDeg) * RADIANS),
  ],
  // A palette's colours mean heights, so nothing may shift their hue.
  ...(palette && {...COLOURLESS, broadShade: [0, 0, 0]}),
  detail: RECIPES[style].detail * 2 * detail,
  fineWarmth: palette ? 0 : RECIPES[style].fineWarmth * Math.min(1, 2 * detail),
});
