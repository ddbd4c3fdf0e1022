import {CONTOUR_INK_SKSL, contourUniforms} from '@/model/contours/contourInk';
import {PACKING_SKSL} from '@/model/elevation/heightGrid';
import type {HeightGrid} from '@/model/elevation/types';
import {TILE_CELLS} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {Picture} from '@/model/pictures/types';

const CONTOUR_SKSL = `
uniform shader heights;
uniform float2 origin;
uniform float cellsPerPx;
${PACKING_SKSL}
${CONTOUR_INK_SKSL}

float4 row(float2 at) {
  return float4(
    unpackCm(heights.eval(at - float2(1.0, 0.0))),
    unpackCm(heights.eval(at)),
    unpackCm(heights.eval(at + float2(1.0, 0.0))),
    unpackCm(heights.eval(at + float2(2.0, 0.0))));
}

// Catmull-Rom weights, their rates of change, and the cells' second differences.
float4 weights(float t) {
  return float4(0.0, 1.0, 0.0, 0.0) + t * (float4(-0.5, 0.0, 0.5, 0.0)
    + t * (float4(1.0, -2.5, 2.0, -0.5) + t * float4(-0.5, 1.5, -1.5, 0.5)));
}
float4 rates(float t) {
  return float4(-0.5, 0.0, 0.5, 0.0)
    + t * (float4(2.0, -5.0, 4.0, -1.0) + t * float4(-1.5, 4.5, -4.5, 1.5));
}
float4 bends(float t) {
  return mix(float4(1.0, -2.0, 1.0, 0.0), float4(0.0, 1.0, -2.0, 1.0), t);
}

float least(float4x4 cells) {
  float4 low = min(min(cells[0], cells[1]), min(cells[2], cells[3]));
  return min(min(low.x, low.y), min(low.z, low.w));
}

half4 main(float2 xy) {
  float2 place = origin + xy * cellsPerPx - 0.5;
  float2 t = fract(place);
  float2 at = floor(place) + 0.5;
  float2 down = float2(0.0, 1.0);
  float4x4 cells = float4x4(
    row(at - down), row(at), row(at + down), row(at + 2.0 * down));
  float2 range = float2(least(cells), -least(cells * -1.0));
  if (range.x == NO_DATA) return half4(0.0);

  // Small numbers keep a float exact on a summit.
  float indexCm = intervalCm * INDEX_EVERY;
  float baseCm = indexCm * floor(cells[1].y / indexCm);
  cells -= baseCm;
  float4 across = cells * weights(t.y);
  float cm = dot(weights(t.x), across);
  float2 slope = cellsPerPx * float2(
    dot(rates(t.x), across), dot(weights(t.x), cells * rates(t.y)));
  float2 bend = cellsPerPx * cellsPerPx * float2(
    dot(bends(t.x), across), dot(weights(t.x), cells * bends(t.y)));
  return half4(CONTOUR_RGB, 1) * contourInk(baseCm + cm, slope, bend, range);
}`;

/** `grid` holds the tile with two cells to spare, at its zoom or a coarser one. */
export const contourPicture = (
  grid: HeightGrid,
  tile: TileId,
  scale: number,
): Picture => {
  const {z, left, top} = grid.window;
  const cells = TILE_CELLS * 2 ** (z - tile.z);
  const side = TILE_CELLS * scale;
  return {
    kind: 'shaded',
    width: side,
    height: side,
    sksl: CONTOUR_SKSL,
    uniforms: {
      origin: [tile.x * cells - left, tile.y * cells - top],
      cellsPerPx: cells / side,
      ...contourUniforms(tile.z, scale),
    },
    inputs: [{picture: grid.packed, filter: 'nearest'}],
  };
};
