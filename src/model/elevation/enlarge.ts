import {PACKING_SKSL, pixelsOf, wordsOf} from '@/model/elevation/heightGrid';
import type {Surface, SurfaceReader} from '@/model/elevation/surface';
import type {CellWindow} from '@/model/elevation/types';
import {growWindow, windowAtZoom} from '@/model/elevation/windows';
import type {Drawing, Picture, Pixels} from '@/model/pictures/types';

// Doubling by cubics, again and again, tends to a surface with continuous
// curvature (Dyn, Floater and Hormann, 2005). A B-spline rounds the coast.
const DOUBLE_SKSL = `
uniform shader coarse;
uniform float2 origin;
${PACKING_SKSL}
const float4 CUBIC = float4(-7.0, 105.0, 35.0, -5.0) / 128.0;
const float4 SPLINE = float4(27.0, 235.0, 121.0, 1.0) / 384.0;

float4 row(float2 at, float toward) {
  return float4(
    unpackCm(coarse.eval(at - float2(toward, 0.0))),
    unpackCm(coarse.eval(at)),
    unpackCm(coarse.eval(at + float2(toward, 0.0))),
    unpackCm(coarse.eval(at + float2(2.0 * toward, 0.0))));
}

half4 main(float2 xy) {
  float2 place = (floor(xy) + origin + 0.5) / 2.0;
  float2 at = floor(place) + 0.5;
  float2 toward = sign(place - at);
  float2 down = float2(0.0, toward.y);
  float4x4 cm = float4x4(
    row(at - down, toward.x), row(at, toward.x),
    row(at + down, toward.x), row(at + 2.0 * down, toward.x));
  float4x4 ground = float4x4(
    step(NO_DATA + 1.0, cm[0]), step(NO_DATA + 1.0, cm[1]),
    step(NO_DATA + 1.0, cm[2]), step(NO_DATA + 1.0, cm[3]));
  float share = dot(SPLINE, ground * SPLINE);
  if (share < 0.5) return half4(packCm(NO_DATA));
  // Cells without ground take the mean of those with it.
  float mean = floor(dot(SPLINE, matrixCompMult(cm, ground) * SPLINE) / share);
  float rise = dot(CUBIC, matrixCompMult(cm - mean, ground) * CUBIC);
  return half4(packCm(mean + floor(rise + 0.5)));
}`;

/** `origin` is where the picture starts, in half cells of `coarse`. */
export const doubledHeights = (
  coarse: Pixels,
  {width, height}: {width: number; height: number},
  origin: [left: number, top: number],
): Picture => ({
  kind: 'shaded',
  width,
  height,
  sksl: DOUBLE_SKSL,
  uniforms: {origin},
  inputs: [{picture: coarse, filter: 'nearest'}],
});

const doubleMeshes = (coarse: Surface, window: CellWindow) => {
  const {meshes} = coarse;
  if (typeof meshes === 'number') return meshes;
  const {width, height} = window;
  const doubled = new Uint8Array(width * height);
  const left = window.left - 2 * coarse.window.left;
  const top = window.top - 2 * coarse.window.top;
  for (let y = 0; y < height; y++) {
    const start = y * width;
    if (y > 0 && (top + y) % 2 === 1) {
      doubled.copyWithin(start, start - width, start);
      continue;
    }
    const row = ((top + y) >> 1) * coarse.window.width;
    for (let x = 0; x < width; x++) {
      doubled[start + x] = meshes[row + ((left + x) >> 1)];
    }
  }
  return doubled;
};

/** Reads one zoom coarser, and interpolates. */
export const enlarge = async (
  window: CellWindow,
  read: SurfaceReader,
  drawing: Drawing,
): Promise<Surface | null> => {
  const coarse = await read(growWindow(windowAtZoom(window, window.z - 1), 2));
  if (!coarse) return null;
  const {left, top, width} = coarse.window;
  const pixels = await drawing.toPixels(
    doubledHeights(pixelsOf(coarse.words, width), window, [
      window.left - 2 * left,
      window.top - 2 * top,
    ]),
  );
  const meshes = doubleMeshes(coarse, window);
  return {...coarse, window, words: wordsOf(pixels), meshes};
};
