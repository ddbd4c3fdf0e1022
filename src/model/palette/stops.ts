import {centimetresOf, wordsOf} from '@/model/elevation/heightGrid';
import {Mesh, type ElevationService} from '@/model/elevation/types';
import {windowAround} from '@/model/elevation/windows';
import {colorAlong} from '@/model/palette/colors';
import type {Palette, PaletteStop} from '@/model/relief/types';
import {tileZoomOf} from '@/model/scene/rasterScene';
import type {Viewport} from '@/model/scene/types';
import type {TileRequest} from '@/model/tiles/types';

/** Blue to red, and in order of height even without red and green. */
export const SPECTRUM = [
  '#5b8fd1',
  '#74c4d4',
  '#a8dcb4',
  '#f3f0a8',
  '#f8c977',
  '#ef9560',
  '#cf5f5a',
];

/** Too few to show at the ends of a ramp: a pit or a mast. */
const OUTLIER_SHARE = 0.005;
/** Rounder heights may cost this much of the colours' spread. */
const LOOSEST_FIT = 1.15;
/** Each refit redraws the map, so a view's range may drift by this share first. */
const REFIT_DRIFT = 0.12;
const MOST_CELLS_READ = 10_000;
const FINEST_ZOOM = 18;

export type HeightRange = {lowM: number; highM: number};
export type View = Omit<Viewport, 'bounds' | 'bearing' | 'pitch'>;

/** `count` stops that take their colours from along `colors`. */
export const evenStops = (
  colors: string[],
  fromM: number,
  stepM: number,
  count: number,
): PaletteStop[] =>
  Array.from({length: count}, (_, n) => ({
    eleM: (Math.round(fromM * 100) + n * Math.round(stepM * 100)) / 100,
    color: colorAlong(colors, n / (count - 1)),
  }));

/** Spreads colours over a range in round steps of at least a centimetre. */
export const fitStops = (
  colors: string[],
  {lowM, highM}: HeightRange,
  isBanded: boolean,
) => {
  // The last band needs room above its stop.
  const steps = colors.length - (isBanded ? 0 : 1);
  const [lowCm, highCm] = [lowM, highM].map(eleM => Math.round(eleM * 100));
  const digits = Math.floor(Math.log10((highCm - lowCm) / steps));
  const roundedTo = (power: number) => {
    const unitCm = 10 ** Math.max(0, power);
    const fromCm = Math.floor(lowCm / unitCm) * unitCm;
    const units = Math.max(1, Math.ceil((highCm - fromCm) / steps / unitCm));
    return {fromCm, stepCm: units * unitCm};
  };
  const round = roundedTo(digits);
  const isSnug = round.stepCm * steps <= LOOSEST_FIT * (highCm - lowCm);
  const {fromCm, stepCm} = isSnug ? round : roundedTo(digits - 1);
  return evenStops(colors, fromCm / 100, stepCm / 100, colors.length);
};

export const fitPalette = (palette: Palette, range: HeightRange): Palette => ({
  ...palette,
  stops: fitStops(
    palette.stops.map(({color}) => color),
    range,
    palette.isBanded,
  ),
});

export const hasDrifted = (fitted: HeightRange, seen: HeightRange) =>
  Math.max(
    Math.abs(seen.lowM - fitted.lowM),
    Math.abs(seen.highM - fitted.highM),
  ) >
  REFIT_DRIFT * (seen.highM - seen.lowM);

/** The heights of the land in a view; null where none is stored or all is sea. */
export const heightRangeIn = async (
  elevation: ElevationService,
  view: View,
  request?: TileRequest,
): Promise<HeightRange | null> => {
  // The zoom whose tiles the map has just drawn, and so has at hand.
  const z = Math.max(1, Math.min(FINEST_ZOOM, tileZoomOf(view.zoom)));
  const scale = 2 ** (z - view.zoom - 1);
  const grid = await elevation.grid(
    windowAround(view, z, view.width * scale, view.height * scale),
    request,
  );
  const words = wordsOf(grid.packed);
  const stride = Math.ceil(words.length / MOST_CELLS_READ);
  const land: number[] = [];
  for (let i = 0; i < words.length; i += stride) {
    if (grid.meshes[i] > Mesh.sea) land.push(centimetresOf(words[i]) / 100);
  }
  if (land.length === 0) return null;
  const sorted = Float32Array.from(land).sort();
  const skipped = Math.floor(sorted.length * OUTLIER_SHARE);
  return {lowM: sorted[skipped], highM: sorted[sorted.length - 1 - skipped]};
};

/** One more stop above the last, as far on as the last was from its neighbour. */
export const nextStop = (stops: PaletteStop[]): PaletteStop => {
  const [top = 0, below = top] = stops.map(({eleM}) => eleM).reverse();
  return {
    eleM: Math.round((top + (top - below || 1)) * 100) / 100,
    color: SPECTRUM[stops.length % SPECTRUM.length],
  };
};
