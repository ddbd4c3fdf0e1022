import {contourIntervalM, INDEX_EVERY} from '@/model/contours/levels';
import {skslRgb} from '@/model/pictures/skslColour';

export const CONTOUR_COLOR = '#7c5226';

/** The uniforms of `CONTOUR_INK_SKSL`. */
export const contourUniforms = (tileZoom: number, pxPerPoint: number) => ({
  intervalCm: contourIntervalM(tileZoom) * 100,
  pxPerPoint,
});

/**
 * `contourInk` gives how much of a pixel the lines cover, from its height and
 * the slope and curvature there, in centimetres and pixels. `range` holds the
 * lowest and highest cell nearby.
 */
export const CONTOUR_INK_SKSL = `
uniform float pxPerPoint;
uniform float intervalCm;
const float3 CONTOUR_RGB = ${skslRgb(CONTOUR_COLOR)};
const float INDEX_EVERY = ${INDEX_EVERY}.0;
const float PLAIN_POINTS = 0.55;
const float INDEX_POINTS = 0.95;
const float PLAIN_OPACITY = 0.5;
const float INDEX_OPACITY = 0.7;
// Lines fade out between these gaps, as a printed map drops them on a cliff.
const float2 CROWDED_POINTS = float2(1.6, 4.2);

float contourInk(float cm, float2 slope, float2 bend, float2 range) {
  // Ground exactly at a level counts as above it, so a flat has one outline.
  cm += 0.5;
  float count = floor(cm / intervalCm + 0.5);
  float level = count * intervalCm;
  // A level that the cells come near but never cross has no line, and 0 m would fray the shore.
  if (count == 0.0 || level <= range.x || level > range.y) return 0.0;
  float isIndex = step(mod(count + 0.5, INDEX_EVERY), 1.0);

  // The slope on the level's side: across a crest, the mean slope is nothing.
  float2 toward = max(abs(slope) + sign(level - cm) * bend / 2.0, 0.0);
  float pxPerCm = inversesqrt(dot(toward, toward) + 1e-6);
  float widthPx = mix(PLAIN_POINTS, INDEX_POINTS, isIndex) * pxPerPoint;
  float cover = min(widthPx, saturate(0.5 + 0.5 * widthPx - abs(cm - level) * pxPerCm));
  float room = smoothstep(CROWDED_POINTS.x, CROWDED_POINTS.y, intervalCm * pxPerCm / pxPerPoint);
  return cover * mix(PLAIN_OPACITY * room, INDEX_OPACITY, isIndex);
}`;
