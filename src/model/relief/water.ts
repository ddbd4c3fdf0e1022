import {skslRgb} from '@/model/pictures/skslColour';
import type {Picture} from '@/model/pictures/types';
import {enlargeSmoothly} from '@/model/relief/enlarging';
import {
  HEIGHTS_SKSL,
  type Ground,
  type ReliefView,
} from '@/model/relief/ground';
import {
  codesOf,
  exactly,
  pass,
  smoothly,
  sumOf,
  turnsOf,
} from '@/model/relief/sksl';

export const WATER = {open: '#a4cbe6', shore: '#c4e2f2', coast: '#6d9dbf'};
const UNKNOWN = {open: '#e6e6e8', shore: '#e6e6e8', coast: '#e6e6e8'};

const shareIn = (...rings: [number, number][]) =>
  sumOf(
    rings,
    ([x, y]) =>
      `dot(landIn(${codesOf(turnsOf(x, y))}), float4(${0.25 / rings.length}))`,
  );

/** The share of land at each cell, and in the shallows around it. */
const SHORE_SKSL = `${HEIGHTS_SKSL}
half4 main(float2 at) {
  float land = landIn(float4(codeAt(at))).x;
  float near = ${shareIn([1, 0], [1, 1])}, middle = ${shareIn([2, 1], [1, 2])};
  // Smoothed, but every cell stays on its own side of the shore.
  float ashore = clamp(0.2 * land + 0.5 * near + 0.3 * middle, 0.55 * land, 0.45 + 0.55 * land);
  float shallows = 0.3 * middle + 0.7 * ${shareIn([4, 1], [2, 5])};
  // These shares often fall midway between two levels, which GPUs round either way.
  return half4(float2(ashore, shallows) + 1.0 / 32.0 / 255.0, 0, 1);
}`;

const waterSksl = ({open, shore, coast}: typeof WATER) => `
uniform shader land;
uniform shader shores;
uniform float3 place;
uniform float cellsPerPx;
half4 main(float2 p) {
  float2 share = shores.eval(place.xy + p * place.z).rg;
  // The shore is where land passes one half, and is as sharp at any zoom.
  float inland = (share.x - 0.5) / (0.45 * cellsPerPx);
  float3 water = mix(${skslRgb(open)}, ${skslRgb(shore)}, saturate(2.0 * share.y));
  water = mix(water, ${skslRgb(coast)}, 0.9 * smoothstep(-1.8, -0.5, inland) * smoothstep(0.05, 0.3, share.x));
  return half4(mix(water, land.eval(p).rgb, smoothstep(-0.5, 0.5, inland)), 1);
}`;

const [WATER_SKSL, UNKNOWN_SKSL] = [WATER, UNKNOWN].map(waterSksl);

const NO_LAND: Picture = {
  kind: 'pixels',
  width: 1,
  height: 1,
  rgba: Uint8Array.of(0, 0, 0, 255),
};

/** Floods the cells that have no height: blue if they are sea, or else grey. */
export const withWater = (
  land: Picture | null,
  {packed}: Ground,
  view: ReliefView,
  isSeaKnown: boolean,
) => {
  const {picture, place} = enlargeSmoothly(
    land ? pass(SHORE_SKSL, packed, {}, exactly(packed)) : NO_LAND,
    view,
  );
  return pass(
    isSeaKnown ? WATER_SKSL : UNKNOWN_SKSL,
    {width: view.widthPx, height: view.heightPx},
    {place, cellsPerPx: view.cellsPerPx},
    exactly(land ?? NO_LAND),
    smoothly(picture),
  );
};
