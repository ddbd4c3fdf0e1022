import type {Pixels, ShadedPicture} from '@/model/pictures/types';
import {
  BLOCK_CELLS,
  HEIGHTS_SKSL,
  MARGIN_CELLS,
  PATCH_CELLS,
  SLOPES_SKSL,
  type Ground,
  type ReliefView,
} from '@/model/relief/ground';
import {
  codesOf,
  exactly,
  momentsOf,
  pass,
  sumOf,
  turnsOf,
} from '@/model/relief/sksl';

/** Averaged heights are in quarter centimetres, so that plains show no steps. */
export const STEPS_PER_CM = 4;

const RESAMPLE_SKSL = `${HEIGHTS_SKSL}
uniform float3 place;
uniform float gain;
half4 main(float2 p) {
  float2 at = place.xy + p * place.z;
  float4 codes = codesAround(at);
  float4 shares = sharesAround(at) * landIn(codes);
  float land = dot(shares, float4(1));
  return packCm(land > 0.0 ? floor(gain * dot(shares, cmOf(codes)) / land + 0.49) : NO_DATA);
}`;

/** The mean of each 2×2 heights, times `gain`. */
const halved = (heights: Pixels | ShadedPicture, gain = 1) =>
  pass(
    RESAMPLE_SKSL,
    {width: heights.width / 2, height: heights.height / 2},
    {place: [0, 0, 2], gain},
    exactly(heights),
  );

/** The ground's heights by pairs of cells, and by blocks. */
export const meanHeights = ({packed}: Ground) => {
  const pairs = halved(packed, STEPS_PER_CM);
  return {pairs, blocks: halved(pairs)};
};

export const patchesOf = (blocks: ShadedPicture) => halved(halved(blocks));

/** Heights by blocks of an enlarged view's pixels, with a margin of pixels. */
export const enlargedBlocks = ({packed}: Ground, view: ReliefView) => {
  const margin = MARGIN_CELLS * view.cellsPerPx;
  const blocksIn = (px: number) => (px + 2 * MARGIN_CELLS) / BLOCK_CELLS;
  return pass(
    RESAMPLE_SKSL,
    {width: blocksIn(view.widthPx), height: blocksIn(view.heightPx)},
    {
      place: [
        view.left - margin,
        view.top - margin,
        BLOCK_CELLS * view.cellsPerPx,
      ],
      gain: STEPS_PER_CM,
    },
    exactly(packed),
  );
};

/** A bell over 5×5 patches: a ring's first offset, and its weight. */
const BELL = [
  [1, 0, 0.8],
  [1, 1, 0.64],
  [2, 0, 0.4],
  [2, 1, 0.32],
  [1, 2, 0.32],
  [2, 2, 0.16],
];

const SURROUNDINGS_SKSL = `${HEIGHTS_SKSL}
float2 sums(float4 codes) {
  float4 land = landIn(codes);
  return float2(dot(cmOf(codes), land), dot(land, land));
}
half4 main(float2 at) {
  float2 sum = sums(float4(codeAt(at))) / 4.0 +
    ${sumOf(BELL, ([x, y, weight]) => `${weight} * sums(${codesOf(turnsOf(x, y))})`)};
  return packCm(floor(sum.x / max(sum.y, 0.01) + 0.5));
}`;

const [SIDES, CORNERS] = [turnsOf(1, 0), turnsOf(1, 1)];

const LANDFORM_SKSL = `${HEIGHTS_SKSL}
uniform shader surroundings;
${SLOPES_SKSL}
// The ground's row at the top of the blocks, and its cells to a block.
uniform float2 rows;
// A hollow's depth is weighed as a slope over this many blocks...
const float VALLEY_BLOCKS = 2.6;
// ...against the slope of its sides, or this much on level ground.
uniform float gentleSlope;
// Ground steeper than this shows its form by light, and needs only a share of
// this cue. Close up it gets none, since pale ridges would blur its crests.
const float HILLY_SLOPE = 0.025;
const float HILL_SHARE = 0.45;
uniform float nearness;

half4 main(float2 at) {
  float here = unpackCm(heights.eval(at));
  if (here == NO_DATA) return half4(packSigned(float3(0)), 1);
  float4 sides = risesOf(${codesOf(SIDES)}, here);
  float4 corners = risesOf(${codesOf(CORNERS)}, here);
  float perBlock = gradeAt(rows.x + at.y * rows.y) / (${STEPS_PER_CM} * rows.y);
  float2 slope = (${momentsOf('sides', SIDES)} / 4.0 + ${momentsOf('corners', CORNERS)} / 8.0) * perBlock;

  float2 patchAt = at * ${BLOCK_CELLS / PATCH_CELLS};
  float2 corner = floor(patchAt - 0.5) + 0.5;
  float4 around = float4(
    codeOf(surroundings.eval(corner)), codeOf(surroundings.eval(corner + float2(1, 0))),
    codeOf(surroundings.eval(corner + float2(0, 1))), codeOf(surroundings.eval(corner + 1.0)));
  float depth = dot(sharesAround(patchAt), cmOf(around) - here) - dot(2.0 * sides + corners, float4(1.0 / 16.0));
  float steepness = sqrt(dot(sides, sides) / 2.0 + dot(corners, corners) / 4.0) * 0.7 * perBlock;
  float hollow = depth * perBlock / VALLEY_BLOCKS;
  float levelness = 1.0 / (1.0 + (abs(hollow) + steepness) / HILLY_SLOPE);
  float share = mix(HILL_SHARE * saturate(1.0 - 2.0 * nearness), 1.0, levelness);
  float valley = share * limited(hollow / (steepness + gentleSlope));
  return half4(packSigned(float3(packSlope(slope), valley)), 1);
}`;

/**
 * For each block: the slope around it, and how far it lies in a valley (up to
 * 1) or on a ridge (down to -1). `uniforms.rows` places the blocks.
 */
export const landformPicture = (
  blocks: ShadedPicture,
  uniforms: ShadedPicture['uniforms'],
) => {
  const patches = patchesOf(blocks);
  const surroundings = pass(SURROUNDINGS_SKSL, patches, {}, exactly(patches));
  return pass(
    LANDFORM_SKSL,
    blocks,
    uniforms,
    exactly(blocks),
    exactly(surroundings),
  );
};

/** The same picture, where only its slopes will be read. */
export const slopesAround = (
  blocks: ShadedPicture,
  uniforms: ShadedPicture['uniforms'],
) => pass(LANDFORM_SKSL, blocks, uniforms, exactly(blocks), exactly(blocks));
