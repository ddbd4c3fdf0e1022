import {GRAIN_READER_SKSL} from '@/model/relief/grain';
import {BLOCK_CELLS} from '@/model/relief/ground';
import {codesOf, momentsOf, turnsOf} from '@/model/relief/sksl';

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
uniform float detail;
// 1 in the cells of a laser survey, and 0 in a wide mesh.
uniform float closeness;

// Curvature is the ring's rise, less this much of the nearest cells'.
const float CORE_SHARE = 1.1;
// The ring's share in the slope around a cell, and in the cell's own.
const float NEAR_SHARE = 0.036;
const float RING_SHARE = 0.05;

// Added to the measured roughness, since no survey is perfect.
const float LEAST_NOISE = 0.058;
// A feature is drawn by half at this many times the noise, in close cells and wide...
const float HALF_CLEAR = 2.2;
const float WIDE_HALF_CLEAR = 3.1;
// ...where a step's slope and a bump count this much beside a hollow...
const float STEP_WEIGHT = 2.1;
const float BUMP_WEIGHT = 0.2;
// ...and lying on a line adds this much to the odds.
const float LINE_ODDS = 11.0;
// What is still drawn of the rest.
const float LEAST_CLEAR = 0.03;
// The noise that halves the fine relief.
const float HALF_GAIN_NOISE = 0.011;
const float WIDE_GAIN = 3.0;
// What ground gentler than this slope adds to the gain.
const float GENTLE = 0.062;
const float GENTLE_GAIN = 0.29;

// Darkness for each unit of curvature, of added steepness, and of any edge.
const float HOLLOW_TONE = 12.0;
const float STEEPER_TONE = 29.0;
const float EDGE_TONE = 70.0;
// Edges are outlined, and ditches darkened this much more, on ground gentler than this.
const float DITCH_TONE = 60.0;
const float OUTLINE_SLOPE = 0.074;
// What is this much steeper than its surroundings needs half the help.
const float BULKY_SLOPE = 0.11;
// A large gully is still drawn as a line, from its sharpest curvature...
const float CREASE_CORE = 3.9;
const float CREASE = 1.5;
const float WIDE_CREASE = 1.5;
// ...by half at this many times the noise, and a crest this much as strongly.
const float CREASE_NOISE = 1.5;
const float CREST_SHARE = 0.2;

struct Cell {
  float cm;
  // The rises east, south, west and north, in centimetres.
  float4 sides;
  float2 slope;
  // From -1 in a dark hollow to 1 on a pale bank or tread.
  float fine;
  float2 broadSlope;
  float valley;
};

Cell cellAt(float2 at) {
  float2 block = at / ${BLOCK_CELLS};
  float3 broad = unpackSigned(landform.eval(block).rgb);
  float2 broadSlope = unpackSlope(broad.xy);
  Grain ground = grainOf(grain.eval(block).rgb);
  float noise = ground.roughness + LEAST_NOISE;

  float here = unpackCm(heights.eval(at));
  float land = step(NO_DATA + 1.0, here);
  float perCm = gradeAt(at.y) * land;
  float4 sides = risesOf(${codesOf(SIDES)}, here);
  float4 first = risesOf(${codesOf(RING[0])}, here);
  float4 second = risesOf(${codesOf(RING[1])}, here);
  float coreRise = dot(sides, float4(0.25)) * perCm;
  float ringRise = dot(first + second, float4(0.125)) * perCm;
  float2 ringSlope = (${momentsOf('first', RING[0])} + ${momentsOf('second', RING[1])}) * (perCm / 40.0);
  float2 slope = mix((sides.xy - sides.zw) * (perCm / 2.0), ringSlope, RING_SHARE);
  float2 around = mix(broadSlope * land, ringSlope, NEAR_SHARE);

  // Ditches, banks and pits are curvature.
  float bend = ringRise - CORE_SHARE * coreRise;
  // Kerbs, scarps and the treads of paths are slope that the surroundings lack.
  float2 extra = slope - around;
  float extraSquared = dot(extra, extra);

  float hollow = max(bend, -BUMP_WEIGHT * bend);
  float halfClear = noise * mix(WIDE_HALF_CLEAR, HALF_CLEAR, closeness);
  float odds = (hollow * hollow + STEP_WEIGHT * STEP_WEIGHT * extraSquared) *
    (1.0 + LINE_ODDS * closeness * ground.line) / (halfClear * halfClear);
  odds *= sqrt(odds);

  float hillside = dot(around, around);
  float dark = HOLLOW_TONE * bend + STEEPER_TONE * (length(slope) - sqrt(hillside)) +
    (EDGE_TONE * sqrt(extraSquared) + DITCH_TONE * bend) / (1.0 + hillside / (OUTLINE_SLOPE * OUTLINE_SLOPE));
  // What is large enough to cast its own shade needs no help.
  float2 fold = slope - broadSlope;
  float bulk = (dot(fold, fold) + ringRise * ringRise) / (BULKY_SLOPE * BULKY_SLOPE);
  float gain = detail * mix(WIDE_GAIN, 1.0, closeness) * (1.0 + GENTLE_GAIN / (1.0 + hillside / (GENTLE * GENTLE)));
  float help = gain * (odds + LEAST_CLEAR) /
    ((odds + 1.0) * (1.0 + noise / HALF_GAIN_NOISE) * (1.0 + bulk));
  float crease = ringRise + CREASE_CORE * coreRise;
  crease *= crease * mix(WIDE_CREASE, CREASE, closeness) / (abs(crease) + CREASE_NOISE * noise) * (crease > 0.0 ? 1.0 : -CREST_SHARE);
  return Cell(here * land, sides * land, slope, -limited(help * dark + detail * crease), broadSlope, broad.z);
}`;
