import {RADIANS} from '@/model/geo/sphere';
import type {TerrainLook} from '@/model/relief/types';

/**
 * No style's ground is darker, in WCAG's relative luminance, so ink up to 0.05
 * (#3f3f3f) keeps a contrast of 3:1 on any slope.
 */
export const MIN_LUMINANCE = 0.25;
/** The grey of that luminance, with a level to spare for rounding. */
const DARKEST_GREY = 1.055 * MIN_LUMINANCE ** (1 / 2.4) - 0.055 + 1 / 255;

type Rgb = [red: number, green: number, blue: number];

/** How much of each ingredient a style takes. */
type Mix = {
  /** Tone by the way a face turns, for any slope at all, and for steepness. */
  shade: [light: number, slope: number, steepness: number];
  /** The same for whole hills, and the darkness of valleys. */
  broadShade: [light: number, valley: number];
  /** The slope that gets half of the light and shadow. */
  evenSlope: number;
  /** The same for the sides of a valley. */
  gentleSlope: number;
  /** The strength of ditches, banks and edges. */
  detail: number;
  /** How far rises turn warm and hollows cool. */
  warmth: number;
  /** How far a full overview drives the height tints apart. */
  tintSpread: number;
  /** The deepest shadow is this colour plus this share of the tint. */
  shadow: [...Rgb, tintShare: number];
  /** Full light mixes in this much of this colour. */
  sunlight: [...Rgb, share: number];
};

/** The shaders' uniforms. */
export type Recipe = Mix & {
  /** The way that the light travels. */
  light: [east: number, south: number];
  darkest: number;
};

const STANDARD: Mix = {
  shade: [0.46, 0.08, 0.36],
  broadShade: [0.24, 0.28],
  evenSlope: 0.32,
  gentleSlope: 0.008,
  detail: 1,
  warmth: 1,
  tintSpread: 1.6,
  shadow: [0.2, 0.26, 0.32, 0.31],
  sunlight: [1, 0.99, 0.93, 1],
};

const COLOURLESS: Partial<Mix> = {
  warmth: 0,
  tintSpread: 0,
  shadow: [0, 0, 0, 0.6],
  // Light must leave the colours of a palette or a slope class to be read.
  sunlight: [1, 1, 1, 0.55],
};

const GREY: Mix = {...STANDARD, ...COLOURLESS, sunlight: [1, 1, 1, 0.9]};

const RECIPES: Record<TerrainLook['style'], Mix> = {
  standard: STANDARD,
  plains: {
    ...STANDARD,
    evenSlope: 0.1,
    gentleSlope: 0.005,
    tintSpread: 0,
    detail: 0.8,
    warmth: 0.5,
  },
  mountains: {
    ...STANDARD,
    shade: [0.68, 0.06, 0.34],
    evenSlope: 0.4,
    gentleSlope: 0.06,
    tintSpread: 0.6,
    detail: 0.8,
    warmth: 0.5,
  },
  grey: GREY,
  // Lightly shaded, so that a class keeps its colour on every aspect.
  slope: {
    ...STANDARD,
    ...COLOURLESS,
    shadow: [0.3, 0.3, 0.3, 0.44],
    shade: [0.42, 0.06, 0.1],
    broadShade: [0.08, 0.14],
    detail: 0.6,
  },
  hillshade: {
    ...GREY,
    shade: [0.75, 0.04, 0.3],
    broadShade: [0, 0],
    evenSlope: 0.4,
    detail: 0,
  },
};

/**
 * Hills look hollow when lit from the foot of the screen, so the light follows
 * a turned map. Each move redraws every tile, so it goes by quarters, and stays
 * where it is for as long as it comes from the top half of the screen.
 */
export const lightTurnDegFor = (bearingDeg: number, presentDeg?: number) =>
  presentDeg !== undefined &&
  Math.cos((presentDeg - 45 - bearingDeg) * RADIANS) > 0
    ? presentDeg
    : 90 * (Math.round(bearingDeg / 90) & 3);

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
  darkest: DARKEST_GREY,
  // A palette's colours mean heights, so nothing may shift them.
  ...(palette &&
    style !== 'slope' && {...COLOURLESS, broadShade: [0, 0], darkest: 0}),
  detail: RECIPES[style].detail * 2 * detail,
});
