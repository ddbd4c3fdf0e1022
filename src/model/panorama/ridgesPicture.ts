import {
  CODES_PER_DEGREE,
  PANORAMA_RAYS,
  PANORAMA_REACH,
} from '@/model/panorama/horizon';
import type {Light} from '@/model/panorama/light';
import type {Panorama} from '@/model/panorama/panorama';
import type {View} from '@/model/panorama/view';
import type {LivePicture} from '@/model/pictures/livePicture';
import {DROP_PER_M2} from '@/model/sight/curvature';

const HALF_RING = PANORAMA_REACH.ringCells / 2;

// A row of the table only rises, so each pixel finds the ground that it looks
// at by bisection. The sky is left clear.
const SKSL = `
uniform shader table;
uniform float2 size;
uniform float2 facing;
uniform float pointsPerDeg;
uniform float lastStep;
uniform float cellM;
uniform float eyeM;
uniform float3 haze;
uniform float3 far;
uniform float3 middle;
uniform float3 near;
uniform float3 sea;

// The highest angle so far, the tilt across the ray, and whether it is sea.
float3 cell(float ray, float step) {
  float3 bytes = floor(255.0 * float3(
    table.eval(float2(step, mod(ray, ${PANORAMA_RAYS}.0)) + 0.5).rgb) + 0.5);
  float isSea = bytes.b < 0.5 ? 1.0 : 0.0;
  return float3(
    (bytes.r + 256.0 * bytes.g) / ${CODES_PER_DEGREE}.0 - 90.0,
    (bytes.b - 128.0) / 100.0 * (1.0 - isSea),
    isSea);
}

float3 between(float ray, float step) {
  float before = floor(ray);
  return mix(cell(before, step), cell(before + 1.0, step), ray - before);
}

// How much of this pixel lies on the edge of a crest some steps nearer.
float crest(float ray, float step, float gap, float angle) {
  float nearer = between(ray, max(0.0, step - gap)).x;
  float nearest = between(ray, max(0.0, step - 2.0 * gap)).x;
  float isBehind = 1.0 - smoothstep(0.0, 0.02, nearer - nearest);
  return isBehind * max(0.0, 1.0 - abs(angle - nearer) * pointsPerDeg / 1.1);
}

half4 main(float2 p) {
  float2 look = facing + (p - size / 2.0) * float2(1, -1) / pointsPerDeg;
  float ray = look.x * ${PANORAMA_RAYS / 360}.0;
  float angle = look.y;
  float skyline = between(ray, lastStep).x;
  float under = (skyline - angle) * pointsPerDeg;
  float cover = clamp(under * 2.0 + 0.5, 0.0, 1.0);
  if (cover == 0.0) return half4(0);
  angle = min(angle, skyline - 0.001);

  float low = -1.0;
  float high = lastStep;
  for (int i = 0; i < 11; i++) {
    float step = ceil((low + high) / 2.0);
    if (between(ray, step).x < angle) low = step; else high = step;
  }
  float3 before = between(ray, max(0.0, high - 1.0));
  float3 after = between(ray, high);
  float share = clamp((angle - before.x) / max(0.001, after.x - before.x), 0.0, 1.0);
  float3 ground = mix(before, after, share);

  float steps = high + share;
  float ring = max(0.0, floor(steps / ${HALF_RING}.0) - 1.0);
  float awayKm = (steps - ring * ${HALF_RING}.0) * exp2(ring) * cellM / 1000.0;
  float depth = clamp(log(1.0 + awayKm / 1.2) / 5.0, 0.0, 1.0);
  float3 colour = depth < 0.45 ? mix(near, middle, depth / 0.45)
    : mix(middle, far, min(1.0, (depth - 0.45) / 0.35));
  colour = mix(colour, sea, ground.z);
  // High ground pales to rock.
  float eleM = eyeM + awayKm * (1000.0 * tan(radians(angle)) + awayKm * ${DROP_PER_M2 * 1e6});
  colour = mix(colour, mix(float3(colour.g), haze, 0.3), 0.7 * smoothstep(1700.0, 2700.0, eleM));

  float lit = ground.y / sqrt(0.25 + ground.y * ground.y);
  colour *= 1.0 + lit * mix(0.34, 0.13, depth);
  colour = mix(colour, haze, 0.62 * smoothstep(0.6, 1.05, depth));

  // Mist lies behind each ridge, and so lifts it from the next. The ground at
  // one's feet is lower than the table's first step.
  float behind = max(0.0, angle - between(ray, max(0.0, high - 24.0)).x);
  colour = mix(colour, haze, 0.34 * smoothstep(0.0, 0.4, depth)
    * exp(-behind / 0.7) * (1.0 - ground.z));

  float edge = max(crest(ray, high, 3.0, angle), crest(ray, high, 8.0, angle));
  edge = max(edge * (1.0 - ground.z), 1.0 - under / 1.1);
  colour *= 1.0 - 0.32 * edge;
  return half4(half3(colour * cover), cover);
}`;

export const ridgesPicture = (
  {horizon: {table}, cellM, eyeM}: Panorama,
  {width, height, bearing, angleDeg, pointsPerDeg}: View,
  {haze, far, middle, near, sea}: Light,
): LivePicture => ({
  kind: 'shaded',
  width,
  height,
  sksl: SKSL,
  uniforms: {
    size: [width, height],
    facing: [bearing, angleDeg],
    pointsPerDeg,
    lastStep: table.width - 1,
    cellM,
    eyeM,
    ...{haze, far, middle, near, sea},
  },
  inputs: [{picture: table, filter: 'nearest'}],
});
