import QuickLRU from 'quick-lru';

import {CONTOUR_INK_SKSL} from '@/model/contours/contourInk';
import {CELL_SKSL} from '@/model/relief/fineRelief';
import {
  BLOCK_CELLS,
  HEIGHTS_SKSL,
  MARGIN_CELLS,
  PATCH_CELLS,
  SLOPES_SKSL,
} from '@/model/relief/ground';
import {LIGHTING_SKSL, tintShader} from '@/model/relief/lighting';
import type {Ramp} from '@/model/relief/ramps';

const COMMON_SKSL = `${HEIGHTS_SKSL}${SLOPES_SKSL}
uniform float2 light;
// Where the picture lies in the heights: left, top and step.
uniform float3 place;`;

/**
 * Each cell's slope and fine relief, ready to be enlarged. A close view may
 * show a single face of a mountain, so spurs and gullies are made to stand out
 * from that face's own slope.
 */
export const CELLS_SKSL = `${COMMON_SKSL}${CELL_SKSL}
uniform shader faces;
uniform float spurGain;
half4 main(float2 p) {
  float2 at = place.xy + p;
  Cell cell = cellAt(at);
  float2 face = unpackSlope(unpackSigned(faces.eval(at / ${PATCH_CELLS}).rgb).xy).xy;
  float2 slope = cell.slope.xy + spurGain * (mix(cell.broadSlope.xy, cell.slope.xy, 0.4) - face);
  return half4(packSigned(float3(packSlope(slope), cell.fine)), 1);
}`;

/** What is known of the ground at a pixel, wherever it came from. */
const SPOT_SKSL = `
struct Spot {
  float cm; float3 slope; float fine; float3 broadSlope; float valley;
  // For contours: the rise a pixel, its change, and the lowest and highest cell.
  float2 rise; float2 bend; float2 range;
};
float least(float4 four) { return min(min(four.x, four.y), min(four.z, four.w)); }`;

const CELL_BY_CELL_SKSL = `${CELL_SKSL}
Spot spotAt(float2 p) {
  Cell cell = cellAt(place.xy + p);
  float4 sides = cell.sides;
  float2 range = cell.cm + float2(min(least(sides), 0.0), -min(least(-sides), 0.0));
  return Spot(cell.cm, cell.slope, cell.fine, cell.broadSlope, cell.valley,
    (sides.xy - sides.zw) / 2.0, sides.xy + sides.zw, range);
}`;

const ENLARGED_SKSL = `
uniform shader landform;
uniform shader cells;
uniform float3 cellsPlace;
uniform float cmPerStep;

Spot spotAt(float2 p) {
  float3 cell = unpackSigned(cells.eval(cellsPlace.xy + p * cellsPlace.z).rgb);
  float3 broad = unpackSigned(landform.eval((p + ${MARGIN_CELLS}) / ${BLOCK_CELLS}).rgb);

  float2 at = place.xy + p * place.z;
  float4 codes = codesAround(at);
  float4 steps = cmOf(codes);
  // Water, whose code is the lowest, is taken as level with the highest land.
  float top = -least(-steps);
  float4 falls = risesOf(codes, top) * cmPerStep;
  float2 t = fract(at - 0.5);
  float2 rows = mix(falls.xz, falls.yw, t.x), columns = mix(falls.xy, falls.zw, t.y);
  float2 rise = float2(columns.y - columns.x, rows.y - rows.x) * place.z;
  float cm = top * cmPerStep + mix(rows.x, rows.y, t.y);
  // A line's edge may lie in the next four cells, so the range is widened.
  float reach = dot(abs(rise), float2(1.5));
  return Spot(cm, unpackSlope(cell.xy), cell.z, unpackSlope(broad.xy), broad.z,
    rise, float2(0), cm + float2(-reach, reach));
}`;

/** What a palette or the slope classes are read from. */
const VALUES_SKSL = `
uniform shader values;
uniform float3 valuesPlace;
uniform float valueUnit;
float valueAt(float2 p) {
  float2 at = valuesPlace.xy + p * valuesPlace.z, corner = floor(at - 0.5) + 0.5;
  float4 codes = float4(
    codeOf(values.eval(corner)), codeOf(values.eval(corner + float2(1, 0))),
    codeOf(values.eval(corner + float2(0, 1))), codeOf(values.eval(corner + 1.0)));
  float top = -least(-cmOf(codes));
  return valueUnit * (top + dot(sharesAround(at), risesOf(codes, top)));
}`;

export type LandOptions = {
  ramp: Ramp;
  isRampEditable: boolean;
  isEnlarged: boolean;
  hasContours: boolean;
};

const writeShader = (options: LandOptions) => {
  const {ramp, isEnlarged, hasContours} = options;
  const tint = tintShader(ramp, options.isRampEditable);
  const hasValues = ramp.quantity === 'slope' || options.isRampEditable;
  const sksl = `${COMMON_SKSL}${SPOT_SKSL}
${isEnlarged ? ENLARGED_SKSL : CELL_BY_CELL_SKSL}
${hasValues ? VALUES_SKSL : ''}
${hasContours ? CONTOUR_INK_SKSL : ''}
${tint.sksl}${LIGHTING_SKSL}
half4 main(float2 p) {
  Spot spot = spotAt(p);
  float3 tint = tintOf(${hasValues ? 'valueAt(p)' : 'spot.cm'});
  float3 colour = lit(tint, spot.slope, spot.fine, spot.broadSlope, spot.valley);
  ${hasContours ? 'colour = mix(colour, CONTOUR_RGB, contourInk(spot.cm, spot.rise, spot.bend, spot.range));' : ''}
  return half4(saturate(colour), 1);
}`;
  return {sksl, uniforms: tint.uniforms};
};

const written = new QuickLRU<string, ReturnType<typeof writeShader>>({
  maxSize: 16,
});

/** The pass that lights and colours each pixel of land. */
export const landShader = (options: LandOptions) => {
  const key = JSON.stringify(options);
  const shader = written.get(key) ?? writeShader(options);
  written.set(key, shader);
  return shader;
};
