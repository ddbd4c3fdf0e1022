import type {Pixels, ShadedPicture} from '@/model/pictures/types';
import {
  broadPictures,
  CHARACTER_READER_SKSL,
  LANDFORM_SCALE,
} from '@/model/relief/broadPasses';
import {
  BLOCK_CELLS,
  GROUND_SKSL,
  groundUniforms,
  inFours,
  MARGIN_CELLS,
  REACH_BLOCKS,
  sumOf,
  vectorOf,
  type Ground,
} from '@/model/relief/ground';
import type {Recipe} from '@/model/relief/recipes';

/** Where the fine pictures start in the ground: a cubic reads two cells out. */
export const FINE_INSET_CELLS = MARGIN_CELLS - 2;

/** The stored tone of level ground. Shadow has more of the range than light. */
export const LEVEL_TONE = 191 / 255;

/** What `shadePicture` gives far from land. */
export const OPEN_WATER: Pixels = {
  kind: 'pixels',
  width: 1,
  height: 1,
  rgba: Uint8Array.of(LEVEL_TONE * 255, 128, 0, 255),
};

/** The four cells that quarter turns make of one. */
const turns = (x: number, y: number) => [
  [x, y],
  [-y, x],
  [-x, -y],
  [y, -x],
];

const RINGS = {
  sides: turns(1, 0),
  corners: turns(1, 1),
  middle: [...turns(2, 1), ...turns(1, 2)],
  outer: [...turns(4, 2), ...turns(2, 4)],
};

const codesOf = (cells: number[][]) =>
  vectorOf(cells, ([x, y]) => `codeAt(at + float2(${x}, ${y}))`);

/** The plane through a ring: slopes east and south, rise, and share of land. */
const ringFit = (ring: number[][]) => {
  const spread = ring.reduce((sum, [x]) => sum + x * x, 0);
  const sums = sumOf(
    inFours(ring),
    cells =>
      `sums(${codesOf(cells)}, here, ${vectorOf(cells, ([x]) => x)}, ${vectorOf(cells, ([, y]) => y)})`,
  );
  return `${sums} / float4(${spread}, ${spread}, ${ring.length}, ${ring.length})`;
};

const RINGS_SKSL = `
// Water counts as level with the cell, so that a shore is no cliff.
float4 sums(float4 codes, float here, float4 east, float4 south) {
  float4 land = landIn(codes);
  float4 rises = (cmOf(codes) - here) * land;
  return float4(dot(rises, east), dot(rises, south), dot(rises, float4(1)), dot(land, float4(1)));
}`;

const SHADE_SKSL = `${GROUND_SKSL}
${CHARACTER_READER_SKSL}
uniform shader landform;
uniform float2 light;
uniform float3 shade;
uniform float detail;
uniform float fineWarmth;
uniform float flatBoost;
${RINGS_SKSL}

// How much of a signal stands clear of the noise, given both squared.
float clearance(float signal, float noise) {
  float odds = signal / noise;
  odds *= sqrt(odds * sqrt(odds));
  return mix(0.045, 1.0, odds / (1.0 + odds));
}

half4 main(float2 p) {
  float2 at = p + ${FINE_INSET_CELLS};
  float2 block = at / ${BLOCK_CELLS} - ${REACH_BLOCKS};
  Character ground = characterAt(block);
  float3 broad = landform.eval(block).rgb;
  broad.xy = (broad.xy - 128.0 / 255.0) / ${LANDFORM_SCALE};

  Scale scale = scaleAt(at.y);
  float here = unpackCm(heights.eval(at));
  float land = step(NO_DATA + 1.0, here);
  float4 grade = float4(float3(scale.grade * land), 1);
  float4 inner = mix(${ringFit(RINGS.sides)}, ${ringFit(RINGS.corners)}, 1.0 / 3.0) * grade;
  float4 middle = ${ringFit(RINGS.middle)} * grade;
  float4 outer = ${ringFit(RINGS.outer)} * grade;
  float boost = pow(0.4 / ground.steepness, 0.5 * flatBoost);

  // Ditches and banks: curvature, less part of the finest and the broadest.
  float bend = (middle.z - 0.75 * inner.z - 0.11 * outer.z) * scale.trust;
  // Kerbs and scarps: the slope that the surroundings do not have.
  float2 slope = mix(inner.xy, middle.xy, 0.5);
  float2 extra = (slope - outer.xy) * scale.trust;
  float size = length(extra) + 1e-5;
  // Each vouches for the other, so a line survives where a speck does not.
  float2 signals = mix(float2(bend, size) * float2(bend, size), float2(size, bend) * float2(size, bend), 0.4);
  float noise = ground.noise * ground.noise;
  // What is large enough to cast its own shade needs no help.
  float bulk = dot(outer.xy, outer.xy) + size * size + 0.25 * outer.z * outer.z;
  float help = ground.calm / (1.0 + bulk / 0.05);
  float hollow = limited(mix(13.0, 9.5, ground.calm) * bend * clearance(signals.x, noise));
  // On rough ground, ridges lit as strongly as gullies are darkened would mottle it.
  hollow = max(hollow, hollow * mix(0.6, 1.0, ground.calm));
  float edge = limited(12.0 * size * clearance(signals.y, noise));
  float edgeTone = (0.76 * (length(outer.xy) - length(slope)) * scale.trust + 0.4 * dot(extra, light)) / size - 1.14;
  float fine = help * edge * edgeTone - hollow * mix(0.26, 3.0, help * help * help);
  // Paths on a hillside: a tread lighter than the slope, between darker banks.
  float hillside = dot(outer.xy, outer.xy);
  float steeper = dot(extra, outer.xy) * inversesqrt(hillside + 1e-4) / size;
  fine -= scale.closeness * hillside / (hillside + 0.04) * (0.33 * edge * steeper + 0.3 * hollow);

  // Creases stay sharp, and overviews are smoothed as a cartographer would.
  slope = mix(slope, inner.xy, 0.5 - 0.5 * ground.calm);
  float sharpness = max(clearance(size * size, noise), 0.8 - ground.calm);
  slope = mix(outer.xy, slope, sharpness * (1.0 - 0.3 * scale.overview)) * boost;
  float upright = inversesqrt(1.0 + dot(slope, slope));
  float lit = dot(slope, light) * upright;
  float steep = sqrt(dot(slope, slope) + 0.01) * upright - 0.1;
  float gully = limited((outer.z - 0.5 * inner.z - 0.3 * middle.z) * boost * boost);

  float tone = (broad.x + dot(shade, float3(lit, -steep, -gully))) * (1.0 + 0.45 * scale.overview);
  fine = detail * 1.8 * limited(fine / 1.8) * mix(1.0, 0.35, sqrt(scale.overview));
  // Light is compressed before the fine relief is added, which would otherwise
  // burn out on a sunlit face and drown in a shadow.
  tone = tone / (1.0 + 5.0 * max(tone, 0.0)) + fine * (1.0 + 0.3 * max(-tone, 0.0));
  float warmth = land * (broad.y - fineWarmth * hollow * help);

  float stored = tone < 0.0
    ? ${LEVEL_TONE} * exp(1.1 * tone)
    : 1.0 - (1.0 - ${LEVEL_TONE}) * exp(-3.8 * tone);
  // Water pales towards the shore.
  stored = mix(${LEVEL_TONE} + 0.2 * broad.z, stored, land);
  // Smoothed, but every cell stays on its own side of the shore.
  float ashore = 0.2 * land + 0.5 * inner.w + 0.3 * middle.w;
  ashore = clamp(ashore, 0.55 * land, 0.45 + 0.55 * land);
  // These shares often fall midway between two levels, which GPUs round either way.
  ashore += 1.0 / 32.0 / 255.0;
  return half4(stored, warmth / 6.0 + 128.0 / 255.0, ashore, 1);
}`;

/**
 * Slope by Horn's method, packed like a height in hundredths of a degree. Cells
 * over 10 m wide average steep faces away, so theirs errs on the steep side.
 */
const SLOPE_SKSL = `${GROUND_SKSL}
${RINGS_SKSL}
half4 main(float2 p) {
  float2 at = p + ${FINE_INSET_CELLS};
  float here = unpackCm(heights.eval(at));
  float4 sides = ${codesOf(RINGS.sides)};
  float4 fit = ${ringFit(RINGS.sides)} + ${ringFit(RINGS.corners)};
  float4 steps = abs(cmOf(sides) - here) * landIn(sides);
  float steepest = length(max(steps.xy, steps.zw));

  float cell = cellCm(at.y);
  float octaves = max(0.0, log2(cell / 1000.0));
  float rise = mix(length(fit.xy) / 2.0, steepest, min(1.0, 1.5 * octaves));
  float grade = step(NO_DATA + 1.0, here) * rise / cell * exp2(octaves * min(0.55, 0.05 + 0.11 * octaves));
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
