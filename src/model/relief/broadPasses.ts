import type {Picture, ShadedPicture} from '@/model/pictures/types';
import {
  BLOCK_CELLS,
  GROUND_SKSL,
  groundUniforms,
  inFours,
  offsetsWithin,
  REACH_BLOCKS,
  sumOf,
  vectorOf,
  type Ground,
} from '@/model/relief/ground';
import type {Recipe} from '@/model/relief/recipes';

const LANDFORM_SIGMA_BLOCKS = 7;
const TEXTURE_SIGMA_BLOCKS = 2.5;

/** A Gaussian's share at one offset. */
const weightAt = (offset: number, sigma: number) => {
  const bell = (at: number) => Math.exp(-0.5 * (at / sigma) ** 2);
  const all = offsetsWithin(REACH_BLOCKS).map(bell);
  return bell(offset) / all.reduce((sum, weight) => sum + weight);
};

/** How far the blur along an axis lies above the block at `p`, which is `here`. */
const blurredRise = (input: string, axis: string) =>
  sumOf(inFours(offsetsWithin(REACH_BLOCKS).filter(Boolean)), offsets => {
    const weights = vectorOf(offsets, at =>
      weightAt(at, LANDFORM_SIGMA_BLOCKS),
    );
    const codes = vectorOf(
      offsets,
      at => `codeOf(${input}.eval(p + ${at} * ${axis}))`,
    );
    return `dot(${weights}, cmOf(${codes}) - here)`;
  });

/** One filtered read between two blocks stands for both. */
const blurredTexture = (axis: string) =>
  sumOf(offsetsWithin(REACH_BLOCKS / 2), pair => {
    const blocks = pair === 0 ? [0] : [2 * pair, 2 * pair - Math.sign(pair)];
    const [fine, broad] = [TEXTURE_SIGMA_BLOCKS, LANDFORM_SIGMA_BLOCKS].map(
      sigma => blocks.reduce((sum, at) => sum + weightAt(at, sigma), 0),
    );
    const between = 2 * pair - Math.sign(pair) / 2;
    return `float3(${fine}, ${fine}, ${broad}) * blocks.eval(p + ${between} * ${axis}).rgb`;
  });

const EAST = 'float2(1, 0)';
const SOUTH = 'float2(0, 1)';

const BLOCK_ROWS = [0, 1, 2, 3]
  .map(y => {
    const codes = vectorOf(
      [0, 1, 2, 3],
      x => `codeAt(corner + float2(${x}, ${y}))`,
    );
    return `float4 row${y} = ${codes}; row${y} = cmOf(row${y}) * landIn(row${y});`;
  })
  .join('\n');

const readBlock = `float2 corner = floor(p) * ${BLOCK_CELLS} + 0.5; ${BLOCK_ROWS}`;

/** Block heights are in quarter centimetres, so that plains show no steps. */
const BLOCK_HEIGHTS_SKSL = `${GROUND_SKSL}
half4 main(float2 p) {
  ${readBlock}
  return packCm(floor(dot(row0 + row1 + row2 + row3, float4(0.25)) + 0.5));
}`;

/**
 * Roughness, survey noise and steepness. The first two are logarithms, so that
 * a blur gives their geometric mean, which one ditch hardly moves.
 */
const BLOCK_TEXTURE_SKSL = `${GROUND_SKSL}
half4 main(float2 p) {
  ${readBlock}
  float grade = scaleAt(p.y * ${BLOCK_CELLS}).grade;
  float4 inner = float4(row1.yz, row2.yz);
  float4 west = float4(row1.xy, row2.xy), east = float4(row1.zw, row2.zw);
  float4 north = float4(row0.yz, row1.yz), south = float4(row2.yz, row3.yz);
  float4 sides = (west + east + north + south) / 4.0 - inner;
  float4 corners = (float4(row0.xy, row1.xy) + float4(row0.zw, row1.zw) +
    float4(row2.xy, row3.xy) + float4(row2.zw, row3.zw)) / 4.0 - inner;

  float roughness = dot(abs(sides + corners), float4(grade / 8.0));
  float noise = dot(abs(corners - 2.0 * sides), float4(grade / 4.0));
  float slope = length(float2(dot(east - west, float4(1)), dot(south - north, float4(1)))) * grade / 8.0;
  return half4(
    1.0 + log(float2(roughness + 0.003, noise + 0.001)) / 7.0,
    sqrt(slope) / 1.5, 1);
}`;

const HEIGHTS_ACROSS_SKSL = `${GROUND_SKSL}
half4 main(float2 p) {
  p.x += ${REACH_BLOCKS};
  float here = unpackCm(heights.eval(p));
  return packCm(here + floor(${blurredRise('heights', EAST)} + 0.5));
}`;

const TEXTURE_ACROSS_SKSL = `
uniform shader blocks;
half4 main(float2 p) {
  p.x += ${REACH_BLOCKS};
  return half4(${blurredTexture(EAST)}, 1);
}`;

const CHARACTER_SKSL = `
uniform shader blocks;
half4 main(float2 p) {
  p.y += ${REACH_BLOCKS};
  float3 mean = ${blurredTexture(SOUTH)};
  float roughness = exp(7.0 * mean.r - 7.0);
  float noise = 1.55 * (exp(7.0 * mean.g - 7.0) + 0.35 * roughness + 0.014);
  float steepness = 2.25 * mean.b * mean.b;
  float rough = roughness / 0.042, steep = steepness / 0.14;
  float calm = 1.0 / ((1.0 + rough * rough * rough) * (1.0 + steep * steep));
  return half4(calm, 1.0 + log(noise) / 4.0, 1.0 + log(steepness + 0.01) / 4.7, 1);
}`;

/** Reads the `character` picture. */
export const CHARACTER_READER_SKSL = `
uniform shader character;
struct Character { float calm; float noise; float steepness; };

Character characterAt(float2 block) {
  float3 stored = character.eval(block).rgb;
  return Character(stored.r, exp(4.0 * stored.g - 4.0), exp(4.7 * stored.b - 4.7));
}`;

const SMOOTH = [1, 4, 6, 4, 1].map(weight => weight / 16);
const DERIVATIVE = [-1, -2, 0, 2, 1].map(weight => weight / 8);
const NEAR_BLOCKS = offsetsWithin(2)
  .flatMap(y => offsetsWithin(2).map(x => [x, y]))
  .filter(([x, y]) => x !== 0 || y !== 0);

/** East and south slopes, mean rise and share of land, over 5×5 blocks. */
const NEAR_FIT = sumOf(inFours(NEAR_BLOCKS), blocks => {
  const kernel = (across: number[], down: number[]) =>
    vectorOf(blocks, ([x, y]) => across[x + 2] * down[y + 2]);
  const codes = vectorOf(blocks, ([x, y]) => `codeAt(at + float2(${x}, ${y}))`);
  return `fit(cmOf(${codes}), here, ${kernel(DERIVATIVE, SMOOTH)}, ${kernel(SMOOTH, DERIVATIVE)}, ${kernel(SMOOTH, SMOOTH)})`;
});

/** How tone and warmth are stored: as finely as their ranges allow. */
export const LANDFORM_SCALE = 'float2(1.0, 0.6)';

const LANDFORM_SKSL = `${GROUND_SKSL}
uniform shader across;
${CHARACTER_READER_SKSL}
uniform float2 light;
uniform float3 broadShade;
uniform float broadWarmth;
uniform float flatBoost;

float4 fit(float4 blocks, float here, float4 east, float4 south, float4 mean) {
  float4 rises = blocks - here;
  return float4(dot(rises, east), dot(rises, south), dot(rises, mean), dot(step(0.5, abs(blocks)), mean));
}

half4 main(float2 block) {
  float2 at = block + ${REACH_BLOCKS};
  float here = unpackCm(heights.eval(at));
  float4 local = ${NEAR_FIT};
  float2 p = float2(block.x, at.y);
  float around = ${blurredRise('across', SOUTH)} +
    ${weightAt(0, LANDFORM_SIGMA_BLOCKS)} * (unpackCm(across.eval(p)) - here);

  float steepness = characterAt(block).steepness;
  Scale scale = scaleAt(at.y * ${BLOCK_CELLS});
  float grade = scale.grade / 4.0 * pow(0.4 / steepness, 0.9 * flatBoost);
  float2 slope = local.xy * grade / ${BLOCK_CELLS};
  slope *= inversesqrt(1.0 + dot(slope, slope));
  float lit = dot(slope, light);
  float valley = limited((around - local.z) * grade * 0.35);
  float hilly = steepness / (steepness + 0.15);

  float tone = dot(broadShade, float3(lit, -length(slope), -valley)) * (0.5 + 0.7 * hilly);
  // Light has little range above a pale tint, so hills start from a lower tone.
  tone -= 0.15 * broadShade.x * hilly * (1.0 - scale.overview);
  float warmth = broadWarmth * (0.4 * lit * hilly - valley) * (1.0 - 0.6 * scale.overview);
  return half4(float2(tone, warmth) * ${LANDFORM_SCALE} + 128.0 / 255.0, local.w, 1);
}`;

/**
 * What the surroundings of each block say, without the outer `REACH_BLOCKS`.
 * `character`: how calm, noisy and steep they are. `landform`: the tone and
 * warmth of whole hills and valleys, and the share of land.
 */
export const broadPictures = (ground: Ground, recipe: Recipe) => {
  const columns = ground.packed.width / BLOCK_CELLS;
  const rows = ground.packed.height / BLOCK_CELLS;
  const trim = 2 * REACH_BLOCKS;
  const pass = (
    sksl: string,
    [width, height]: number[],
    filter: 'nearest' | 'linear',
    ...inputs: Picture[]
  ): ShadedPicture => ({
    kind: 'shaded',
    width,
    height,
    sksl,
    uniforms: {...groundUniforms(ground), ...recipe},
    inputs: inputs.map(picture => ({picture, filter})),
  });
  const whole = [columns, rows];
  const narrow = [columns - trim, rows];
  const inner = [columns - trim, rows - trim];

  const heights = pass(BLOCK_HEIGHTS_SKSL, whole, 'nearest', ground.packed);
  const across = pass(HEIGHTS_ACROSS_SKSL, narrow, 'nearest', heights);
  const texture = pass(BLOCK_TEXTURE_SKSL, whole, 'nearest', ground.packed);
  const textureAcross = pass(TEXTURE_ACROSS_SKSL, narrow, 'linear', texture);
  const character = pass(CHARACTER_SKSL, inner, 'linear', textureAcross);
  const landform = pass(
    LANDFORM_SKSL,
    inner,
    'nearest',
    heights,
    across,
    character,
  );
  return {character, landform};
};
