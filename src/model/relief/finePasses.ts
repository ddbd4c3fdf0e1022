import type {ShadedPicture} from '@/model/pictures/types';
import {broadPictures, CHARACTER_READER_SKSL} from '@/model/relief/broadPasses';
import {
  BLOCK_CELLS,
  GROUND_SKSL,
  groundUniforms,
  MARGIN_CELLS,
  REACH_BLOCKS,
  sumOf,
  type Ground,
} from '@/model/relief/ground';
import type {Recipe} from '@/model/relief/recipes';

/** Where the fine pictures start in the ground: a cubic reads two cells out. */
export const FINE_INSET_CELLS = MARGIN_CELLS - 2;

/** The stored tone of level ground. Shadow has more of the range than light. */
export const LEVEL_TONE = 191 / 255;

/** Each ring lists one of every two opposite cells. */
const RINGS = {
  sides: [
    [1, 0],
    [0, 1],
  ],
  corners: [
    [1, 1],
    [-1, 1],
  ],
  middle: [
    [2, 0],
    [0, 2],
    [2, 1],
    [1, 2],
    [-2, 1],
    [-1, 2],
  ],
  outer: [
    [4, 2],
    [2, 4],
    [-4, 2],
    [-2, 4],
  ],
};

/** The plane that fits a ring: its east and south slopes, and its height. */
const ringFit = (offsets: number[][]) => {
  const spread = offsets.reduce((sum, [x]) => sum + 2 * x * x, 0);
  const sum = sumOf(
    offsets,
    ([x, y]) => `opposites(at, float2(${x}, ${y}), here)`,
  );
  return `${sum} / float3(${spread}, ${spread}, ${2 * offsets.length})`;
};

const RINGS_SKSL = `
// Water counts as level with the cell, so that a shore is no cliff.
float3 opposites(float2 at, float2 offset, float here) {
  float2 cm = float2(cmAt(at + offset), cmAt(at - offset));
  float2 rise = (cm - here) * step(NO_DATA + 1.0, cm);
  return float3(offset * (rise.x - rise.y), rise.x + rise.y);
}`;

const SHADE_SKSL = `${GROUND_SKSL}
${CHARACTER_READER_SKSL}
uniform shader landform;
uniform float3 shade;
uniform float detail;
uniform float fineWarmth;
uniform float flatBoost;
${RINGS_SKSL}

// How much of a value stands clear of the noise.
float clearance(float value, float noise) {
  return mix(0.03, 1.0, value * value / (value * value + noise * noise));
}

half4 main(float2 p) {
  float2 at = p + ${FINE_INSET_CELLS};
  float2 block = at / ${BLOCK_CELLS} - ${REACH_BLOCKS};
  Character ground = characterAt(block);
  float3 broad = landform.eval(block).rgb;
  broad.xy = broad.xy * 2.0 - 256.0 / 255.0;

  float here = cmAt(at);
  float land = isLand(here);
  float grade = gradePerCm(at.y) * land;
  float3 sides = ${ringFit(RINGS.sides)} * grade;
  float3 corners = ${ringFit(RINGS.corners)} * grade;
  float3 middle = ${ringFit(RINGS.middle)} * grade;
  float3 outer = ${ringFit(RINGS.outer)} * grade;

  // Ditches and banks: curvature, less part of the finest and the broadest.
  float noise = 2.0 * (ground.noise + 0.008);
  float bend = middle.z - 0.7 * (2.0 * sides.z + corners.z) / 3.0 - 0.093 * outer.z;
  float hollow = limited(10.0 * bend * clearance(bend, noise));

  // Kerbs and scarps: the slope that the surroundings do not have.
  float2 slope = 0.25 * (sides.xy + corners.xy) + 0.5 * middle.xy;
  float2 extra = slope - outer.xy;
  float size = length(extra);
  float edge = limited(10.0 * size * clearance(size, noise));
  float edgeLit = (extra.x + extra.y) * 0.707 / (size + 1e-4);

  slope = outer.xy + extra * clearance(size, 4.0 * ground.noise);
  slope *= pow(0.4 / ground.steepness, 0.25 * flatBoost);
  float upright = inversesqrt(1.0 + dot(slope, slope));
  float lit = (slope.x + slope.y) * 0.707 * upright;
  float steep = sqrt(dot(slope, slope) + 0.01) * upright - 0.1;

  float calm = ground.calm;
  float tone = broad.x + dot(shade, float3(lit, -steep, -limited(0.8 * outer.z))) -
    detail * (1.7 * hollow * mix(0.3, 1.0, calm) * mix(0.5, 1.0, calm) +
      calm * edge * (1.1 - 0.3 * edgeLit));
  float warmth = broad.y - fineWarmth * hollow * calm;

  float stored = tone < 0.0
    ? ${LEVEL_TONE} * exp(1.15 * tone)
    : 1.0 - (1.0 - ${LEVEL_TONE}) * exp(-1.3 * tone);
  // Land keeps the top half of the last channel; water, its nearness to land.
  return half4(stored, warmth / 6.0 + 128.0 / 255.0, max(land, 0.25 * broad.z), 1);
}`;

/** True slope by Horn's method, packed like a height in hundredths of a degree. */
const SLOPE_SKSL = `${GROUND_SKSL}
${RINGS_SKSL}
half4 main(float2 p) {
  float2 at = p + ${FINE_INSET_CELLS};
  float here = cmAt(at);
  float3 fit = ${ringFit(RINGS.sides)} + ${ringFit(RINGS.corners)};
  float grade = isLand(here) * length(fit.xy) / 2.0 / cellCm(at.y);
  return packCm(floor(100.0 * degrees(atan(grade)) + 0.5));
}`;

const finePass = (ground: Ground, sksl: string): ShadedPicture => ({
  kind: 'shaded',
  width: ground.packed.width - 2 * FINE_INSET_CELLS,
  height: ground.packed.height - 2 * FINE_INSET_CELLS,
  sksl,
  uniforms: groundUniforms(ground),
  inputs: [{picture: ground.packed, filter: 'nearest'}],
});

export const slopePicture = (ground: Ground) => finePass(ground, SLOPE_SKSL);

/** Each cell's tone, warmth and land, ready to be enlarged and coloured. */
export const shadePicture = (ground: Ground, recipe: Recipe): ShadedPicture => {
  const pass = finePass(ground, SHADE_SKSL);
  const {character, landform} = broadPictures(ground, recipe);
  return {
    ...pass,
    uniforms: {...pass.uniforms, ...recipe},
    inputs: [
      ...pass.inputs,
      {picture: character, filter: 'linear'},
      {picture: landform, filter: 'linear'},
    ],
  };
};
