import type {Picture, ShadedPicture} from '@/model/pictures/types';
import {HEIGHTS_SKSL, type ReliefView} from '@/model/relief/ground';
import {codesOf, exactly, pass, sumOf, type Offset} from '@/model/relief/sksl';

/** Enlarged heights are in eighths of a centimetre, which keeps contours smooth on plains. */
const STEPS_PER_CM = 8;

const FOUR = [0, 1, 2, 3];

const SPLINE_SKSL = `
uniform shader cells;
uniform float3 place;
float4 weights(float t) {
  return float4x4(1, 4, 1, 0, -3, 0, 3, 0, 3, -6, 3, 0, -1, 3, -3, 1) * float4(1, t, t * t, t * t * t) / 6.0;
}
half4 main(float2 p) {
  float2 spot = place.xy + p * place.z - 0.5;
  float2 at = floor(spot) - 0.5;
  float4 across = weights(fract(spot.x)), down = weights(fract(spot.y));
  return half4(${sumOf(FOUR, y => `down[${y}] * ${sumOf(FOUR, x => `across[${x}] * cells.eval(at + float2(${x}, ${y})).rgb`)}`)}, 1);
}`;

const ROWS = FOUR.map(y => codesOf(FOUR.map((x): Offset => [x, y])));

const HEIGHTS_CUBIC_SKSL = `${HEIGHTS_SKSL}
uniform float3 place;
float4 weights(float t) {
  return float4x4(0, 2, 0, 0, -1, 0, 1, 0, 2, -5, 4, -1, -1, 3, -3, 1) * float4(1, t, t * t, t * t * t) / 2.0;
}
half4 main(float2 p) {
  float2 spot = place.xy + p * place.z - 0.5;
  float2 at = floor(spot) - 0.5;
  float4x4 codes = float4x4(${ROWS});
  // Water is taken as level with the land among the nearest four cells.
  float4 nearest = float4(codes[1].yz, codes[2].yz);
  float4 shares = (sharesAround(spot + 0.5) + 0.001) * landIn(nearest);
  float land = dot(shares, float4(1));
  if (land == 0.0) return packCm(NO_DATA);
  float base = floor(dot(shares, cmOf(nearest)) / land + 0.5);
  float4x4 rises = float4x4(${FOUR.map(y => `risesOf(codes[${y}], base)`)});
  float rise = dot(weights(fract(spot.x)), rises * weights(fract(spot.y)));
  return packCm(base * ${STEPS_PER_CM} + floor(rise * ${STEPS_PER_CM} + 0.5));
}`;

/** A picture, and where a view's pixels lie in it: left, top and step. */
export type Placed = {picture: Picture; place: number[]};

/**
 * A cubic at every pixel would cost sixteen reads, so it is worked out every
 * two or four pixels, and the last pass interpolates between those.
 */
const enlarged = (
  sksl: string,
  cells: Picture,
  view: ReliefView,
): Placed | undefined => {
  const {left, top, cellsPerPx} = view;
  if (cellsPerPx >= 1 / 2) return undefined;
  const pitchPx = cellsPerPx >= 1 / 4 ? 2 : 4;
  const step = pitchPx * cellsPerPx;
  const picture: ShadedPicture = pass(
    sksl,
    {width: view.widthPx / pitchPx + 2, height: view.heightPx / pitchPx + 2},
    {place: [left - step, top - step, step]},
    exactly(cells),
  );
  return {picture, place: [1, 1, 1 / pitchPx]};
};

const asItIs = (picture: Picture, view: ReliefView): Placed => ({
  picture,
  place: [view.left, view.top, view.cellsPerPx],
});

/** By a B-spline, which smooths the cells away and adds no ripples. */
export const enlargeSmoothly = (cells: Picture, view: ReliefView) =>
  enlarged(SPLINE_SKSL, cells, view) ?? asItIs(cells, view);

/** Packed values, by a Catmull-Rom spline, which passes through each. */
export const enlargeExactly = (packed: Picture, view: ReliefView) => {
  const placed = enlarged(HEIGHTS_CUBIC_SKSL, packed, view);
  return placed
    ? {...placed, unit: 1 / STEPS_PER_CM}
    : {...asItIs(packed, view), unit: 1};
};
