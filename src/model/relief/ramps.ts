import type {TerrainLook} from '@/model/relief/types';

/** Each stop is two vectors of uniforms, and old phones have room for 224. */
export const MAX_PALETTE_STOPS = 64;

/** What the colours of a look mean, for its shader and its legend. */
export type Ramp = {
  /** Values are metres or degrees. */
  quantity: 'height' | 'slope';
  /** Ascending. The first colour also serves below its value. */
  stops: {value: number; color: string}[];
  /** A stop's colour holds up to the next stop. */
  isBanded: boolean;
};

const stopsOf = (...pairs: [number, string][]) =>
  pairs.map(([value, color]) => ({value, color}));

const tint = (...pairs: [number, string][]): Ramp => ({
  quantity: 'height',
  stops: stopsOf(...pairs),
  isBanded: false,
});

const GREY = tint([0, '#e0e0e0']);

const RAMPS: Record<TerrainLook['style'], Ramp> = {
  standard: tint(
    [-5, '#a4caa8'],
    [3, '#b4d6ac'],
    [15, '#c8dfb4'],
    [45, '#d9e6c0'],
    [250, '#dde8c4'],
    [700, '#e8eac4'],
    [1200, '#ebe6bd'],
    [1700, '#e9dfb7'],
    [2200, '#e1d8ba'],
    [2700, '#e1e0cc'],
    [3200, '#eef1e6'],
  ),
  plains: tint(
    [-3, '#7fb0a8'],
    [1, '#96c6a8'],
    [5, '#b4d8a6'],
    [12, '#d6e6a8'],
    [22, '#f0e8b0'],
    [40, '#f2d6a4'],
    [80, '#e8c4a0'],
    [200, '#dcc0b0'],
    [600, '#e0d6d0'],
  ),
  mountains: tint(
    [0, '#b2d0ac'],
    [600, '#c6dab0'],
    [1200, '#e0e2b6'],
    [1800, '#ead8b0'],
    [2400, '#dec6b0'],
    [3000, '#dcd6d6'],
    [3800, '#f2f4f8'],
  ),
  grey: GREY,
  hillshade: GREY,
  // Each class is darker than the last, so they differ without their hues.
  slope: {
    quantity: 'slope',
    stops: stopsOf(
      [0, '#eef0f2'],
      [30, '#f8e25c'],
      [35, '#f8a850'],
      [40, '#c88cdc'],
    ),
    isBanded: true,
  },
};

/** A palette replaces any height tint, but never the slope classes. */
export const rampOf = ({style, palette}: TerrainLook): Ramp =>
  palette && palette.stops.length > 0 && style !== 'slope'
    ? {
        quantity: 'height',
        stops: palette.stops.map(({eleM, color}) => ({value: eleM, color})),
        isBanded: palette.isBanded,
      }
    : RAMPS[style];
