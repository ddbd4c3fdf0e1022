import {contourIntervalM, INDEX_EVERY} from '@/model/contours/levels';
import {PACKING_SKSL} from '@/model/elevation/heightGrid';
import type {HeightGrid} from '@/model/elevation/types';
import {TILE_CELLS} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import {skslColour} from '@/model/pictures/skslColour';
import type {Picture} from '@/model/pictures/types';

const CONTOUR_COLOR = '#7a4a1c';

// A pixel is as far from a line as its height is from the level, over the slope.
const CONTOUR_SKSL = `
uniform shader heights;
uniform float2 origin;
uniform float cellsPerPx;
uniform float pxPerPoint;
uniform float intervalCm;
${PACKING_SKSL}
const float INDEX_EVERY = ${INDEX_EVERY}.0;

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

// A level that the cells come near but never cross has no line.
float line(float cm, float2 slope, float2 bend, float2 range, float everyCm, float points) {
  float level = everyCm * floor(cm / everyCm + 0.5);
  if (level <= range.x || level > range.y) return 0.0;
  // The slope on the level's side: across a crest, the mean slope is nothing.
  float2 toward = max(abs(slope) + sign(level - cm) * bend / 2.0, 0.0);
  float cmPerPx = max(length(toward), 0.001);
  return saturate(0.5 + 0.5 * points * pxPerPoint - abs(cm - level) / cmPerPx);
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
  range -= baseCm;
  float4 across = cells * weights(t.y);
  // Ground exactly at a level counts as above it, so a flat has one outline.
  float cm = dot(weights(t.x), across) + 0.5;
  float2 slope = cellsPerPx * float2(
    dot(rates(t.x), across), dot(weights(t.x), cells * rates(t.y)));
  float2 bend = cellsPerPx * cellsPerPx * float2(
    dot(bends(t.x), across), dot(weights(t.x), cells * bends(t.y)));

  // Lines thin out where they would merge, as on a printed map.
  float gapPoints = intervalCm / (max(length(slope), 0.001) * pxPerPoint);
  float plain = line(cm, slope, bend, range, intervalCm, 0.7)
    * (0.3 * smoothstep(1.0, 1.5, gapPoints) + 0.7 * smoothstep(1.5, 3.0, gapPoints));
  float index = line(cm, slope, bend, range, indexCm, 1.3);
  return ${skslColour(CONTOUR_COLOR)} * half(max(0.62 * plain, 0.82 * index));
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
      pxPerPoint: scale,
      intervalCm: contourIntervalM(tile.z) * 100,
    },
    inputs: [{picture: grid.packed, filter: 'nearest'}],
  };
};
