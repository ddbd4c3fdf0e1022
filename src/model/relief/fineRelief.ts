import {GRAIN_READER_SKSL} from '@/model/relief/grain';
import {BLOCK_CELLS} from '@/model/relief/ground';
import {codesOf, turnsOf} from '@/model/relief/sksl';

const SIDES = turnsOf(1, 0);
const RING = [turnsOf(3, 1), turnsOf(1, 3)];

/**
 * One cell's slope and fine relief. Needs the heights' and slopes' functions,
 * and declares the inputs `landform` and `grain`.
 */
export const CELL_SKSL = `
uniform shader landform;
uniform shader grain;
${GRAIN_READER_SKSL}
// fineRecipes.ts explains these.
uniform float detail, leastNoise, halfClear, lineOdds, bulkySlope;
uniform float hollowTone, steeperTone, edgeTone, ditchTone, gullyTone, crestTone;

// A hollow is the ring's rise less this much of the nearest cells', and a gully adds this much.
const float CORE_SHARE = 0.65;
const float GULLY_CORE = 2.6;
// How much a step's slope counts beside curvature, as a sign of a feature.
const float STEP_WEIGHT = 3.0;
// What is still drawn of ground that does not stand clear of its noise.
const float LEAST_CLEAR = 0.03;
// Ground smoother than this adds so much to a feature's odds, and to its strength.
const float CLEAN_ROUGHNESS = 0.008;
const float CLEAN_ODDS = 6.0;
const float CLEAN_GAIN = 3.2;
// Ground gentler than this counts as level.
const float LEVEL_SLOPE = 0.06;
// A gully is drawn by half at this many times the noise.
const float GULLY_NOISE = 2.0;

// A slope's third part is its size.
struct Cell {
  float cm;
  // The rises east, south, west and north, in centimetres.
  float4 sides;
  float3 slope;
  // From -1 in a dark hollow to 1 on a pale bank or tread.
  float fine;
  float3 broadSlope;
  float valley;
};

float squared(float x) { return x * x; }

Cell cellAt(float2 at) {
  float2 block = at / ${BLOCK_CELLS};
  float3 broad = unpackSigned(landform.eval(block).rgb);
  float3 around = unpackSlope(broad.xy);
  Grain ground = grainOf(grain.eval(block).rgb);
  float noise = ground.roughness + leastNoise;
  float clean = 1.0 / (1.0 + squared(ground.roughness * (1.0 / CLEAN_ROUGHNESS)));

  float here = unpackCm(heights.eval(at));
  float land = step(NO_DATA + 1.0, here);
  float perCm = gradeAt(at.y) * land;
  float4 sides = risesOf(${codesOf(SIDES)}, here);
  float4 ringCodes = ${codesOf(RING[0])};
  float4 ring = risesOf(ringCodes, here) + risesOf(${codesOf(RING[1])}, here);
  float coreRise = dot(sides, float4(1)) * 0.25 * perCm;
  float ringRise = dot(ring, float4(1)) * 0.125 * perCm;
  float2 slope = (sides.xy - sides.zw) * (0.5 * perCm);
  float size = length(slope);

  // Ditches, banks and pits are curvature.
  float bend = ringRise - CORE_SHARE * coreRise;
  // Kerbs, scarps and the treads of paths are slope that the surroundings lack.
  float2 extra = slope - around.xy;
  float extraSquared = dot(extra, extra);
  float dark = hollowTone * bend + steeperTone * (size - around.z) +
    (edgeTone * sqrt(extraSquared) + ditchTone * bend) / (1.0 + squared(around.z * (1.0 / LEVEL_SLOPE)));

  float odds = (bend * bend + STEP_WEIGHT * STEP_WEIGHT * extraSquared) *
    (1.0 + lineOdds * ground.line + CLEAN_ODDS * clean) / squared(halfClear * noise);
  odds *= sqrt(odds);
  // What is large enough to cast its own shade needs no help.
  float bulkySquared = bulkySlope * bulkySlope;
  float help = (odds + LEAST_CLEAR) * (1.0 + CLEAN_GAIN * clean) * bulkySquared /
    ((odds + 1.0) * noise * (bulkySquared + extraSquared + ringRise * ringRise));

  float fold = ringRise + GULLY_CORE * coreRise;
  float gully = fold * fold * (fold > 0.0 ? gullyTone : -crestTone) / (abs(fold) + GULLY_NOISE * noise);
  // Beside level water, every shore would pass for a hollow.
  float inland = land * squared(dot(landIn(ringCodes), float4(0.25)));
  float fine = -limited(detail * inland * (help * dark + gully));
  return Cell(here * land, sides * land, float3(slope, size), fine, around, broad.z);
}`;
