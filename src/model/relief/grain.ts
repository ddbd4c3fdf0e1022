import type {Picture, ShadedPicture} from '@/model/pictures/types';
import {BLOCK_CELLS, HEIGHTS_SKSL, SLOPES_SKSL} from '@/model/relief/ground';
import {STEPS_PER_CM} from '@/model/relief/landform';
import {
  codesOf,
  exactly,
  pass,
  smoothly,
  squareOf,
  sumOf,
  turnsOf,
  type Offset,
} from '@/model/relief/sksl';

/** Roughness is stored as a logarithm, over this many doublings below 2. */
const ROUGHNESS_SKSL = `
const float ROUGHNESS_OCTAVES = 10.0;
float packRoughness(float roughness) { return 1.0 + log2(roughness / 2.0) / ROUGHNESS_OCTAVES; }
float unpackRoughness(float stored) { return 2.0 * exp2(ROUGHNESS_OCTAVES * (stored - 1.0)); }`;

const PAIR_ROWS = [0, 1, 2, 3]
  .map(y => {
    const row = [0, 1, 2, 3].map((x): Offset => [x, y]);
    return `float4 row${y} = ${codesOf(row)};`;
  })
  .join('\n');

/**
 * Curvature at the four pairs of a block. Along a ditch, bank or step it keeps
 * one direction, whatever its sign; in noise the directions cancel. Directions
 * are vectors at twice their angle, so that opposite ones agree.
 */
const BLOCK_SKSL = `${HEIGHTS_SKSL}${SLOPES_SKSL}${ROUGHNESS_SKSL}
// Heights in whole centimetres are never smoother than this.
const float LEAST_ROUGHNESS = 0.004;

half4 main(float2 block) {
  float2 at = 2.0 * floor(block) - 0.5;
  ${PAIR_ROWS}
  float4 land = landIn(row0) * landIn(row1) * landIn(row2) * landIn(row3);
  float scale = land.x * land.y * land.z * land.w * gradeAt(block.y * ${BLOCK_CELLS}) / ${4 * STEPS_PER_CM};
  row0 = cmOf(row0); row1 = cmOf(row1); row2 = cmOf(row2); row3 = cmOf(row3);

  float4 north = row0 - row1, middle = row1 - row2, south = row2 - row3;
  float4 upper = row0 + row1 + row2, lower = row1 + row2 + row3;
  float4 upperBend = north - middle, lowerBend = middle - south;
  float4 eastBend = float4(upper.xy + upper.zw - 2.0 * upper.yz, lower.xy + lower.zw - 2.0 * lower.yz) / 3.0;
  float4 southBend = float4(upperBend.xy + upperBend.yz + upperBend.zw, lowerBend.xy + lowerBend.yz + lowerBend.zw) / 3.0;
  float4 upperFall = north + middle, lowerFall = middle + south;
  float4 twist = float4(upperFall.xy - upperFall.zw, lowerFall.xy - lowerFall.zw) * 0.6 * scale;

  float4 bend = (eastBend + southBend) * scale, stretch = (eastBend - southBend) * scale;
  float energy = (dot(bend, bend) + dot(stretch, stretch) + dot(twist, twist)) / 2.0 +
    4.0 * LEAST_ROUGHNESS * LEAST_ROUGHNESS;
  float2 line = float2(dot(bend, stretch), dot(bend, twist)) / energy;
  return half4(packSigned(float3(line, 0)).xy, packRoughness(sqrt(energy / 4.0)), 1);
}`;

const NEAR = squareOf(1);
const FAR = [turnsOf(2, 1), turnsOf(1, 3), turnsOf(4, 1), turnsOf(3, 4)].flat();

const GRAIN_SKSL = `
uniform shader blocks;
${SLOPES_SKSL}${ROUGHNESS_SKSL}
// A line counts by half at this many times the energy of the roughness around it...
const float HALF_LINE = 0.25;
// ...taken to be this much more than is measured.
const float LINE_NOISE = 0.05;

float3 weighed(float3 block) {
  float roughness = unpackRoughness(block.b);
  return float3(unpackSigned(block).xy * roughness * roughness, block.b);
}

half4 main(float2 at) {
  float3 near = ${sumOf(NEAR, ([x, y]) => `float3(float2(${(x && y ? 0.75 : x || y ? 1 : 2) / 9}), 1) * weighed(blocks.eval(at + float2(${x}, ${y})).rgb)`)};
  float far = ${sumOf(FAR, ([x, y]) => `blocks.eval(at + float2(${x}, ${y})).b`)};
  // A geometric mean, which one ditch hardly moves.
  float roughness = (near.z / 3.0 + far) / ${NEAR.length / 3 + FAR.length};
  float noise = unpackRoughness(roughness) + LINE_NOISE;
  float2 line = near.xy / (HALF_LINE * noise * noise);
  line *= inversesqrt(1.0 + dot(line, line));
  return half4(packSigned(float3(line, 0)).xy, roughness, 1);
}`;

/** Reads the picture that `grainPicture` gives. */
export const GRAIN_READER_SKSL = `${ROUGHNESS_SKSL}
struct Grain { float line; float roughness; };
Grain grainOf(float3 pixel) {
  float2 line = unpackSigned(pixel).xy;
  return Grain(dot(line, line), unpackRoughness(pixel.b));
}`;

const CALM_SKSL = `${HEIGHTS_SKSL}${SLOPES_SKSL}${GRAIN_READER_SKSL}
uniform shader grain;
uniform float closeness;
half4 main(float2 at) {
  float here = unpackCm(heights.eval(at));
  float4 rises = risesOf(${codesOf(turnsOf(1, 0))}, here) + risesOf(${codesOf(turnsOf(1, 1))}, here);
  float share = closeness * (1.0 - grainOf(grain.eval(at / ${BLOCK_CELLS}).rgb).line);
  return packCm(here == NO_DATA ? here : here + floor(share * dot(rises, float4(0.125)) + 0.5));
}`;

/** Smooths a laser survey's heights, except where a line runs through them. */
export const calmed = (
  heights: Picture & {width: number; height: number},
  grain: Picture,
  uniforms: ShadedPicture['uniforms'],
) => pass(CALM_SKSL, heights, uniforms, exactly(heights), smoothly(grain));

/** For each block: how rough the ground around it is, and how surely a line crosses it. */
export const grainPicture = (
  pairs: ShadedPicture,
  uniforms: ShadedPicture['uniforms'],
) => {
  const size = {width: pairs.width / 2, height: pairs.height / 2};
  const blocks = pass(BLOCK_SKSL, size, uniforms, exactly(pairs));
  return pass(GRAIN_SKSL, size, uniforms, exactly(blocks));
};
