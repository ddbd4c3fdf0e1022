import {Mesh, type HeightGrid} from '@/model/elevation/types';
import type {Pixels} from '@/model/pictures/types';

// A "word" is one RGBA pixel of GSI's encoding, read as a little-endian Int32.

export const wordOf = (centimetres: number) =>
  0xff000000 |
  ((centimetres & 0xff) << 16) |
  (centimetres & 0xff00) |
  ((centimetres >> 16) & 0xff);

export const centimetresOf = (word: number) =>
  ((word << 24) >> 8) | (word & 0xff00) | ((word >> 16) & 0xff);

export const NO_DATA = wordOf(2 ** 23);

export const wordsOf = ({rgba}: Pixels) => {
  const aligned = rgba.byteOffset % 4 === 0 ? rgba : new Uint8Array(rgba);
  return new Int32Array(aligned.buffer, aligned.byteOffset, rgba.length / 4);
};

export const pixelsOf = (words: Int32Array, width: number): Pixels => ({
  kind: 'pixels',
  width,
  height: words.length / width,
  rgba: new Uint8Array(words.buffer, words.byteOffset, words.byteLength),
});

/** Metres; sea is 0 and unknown cells are NaN. */
export const unpackHeights = ({packed, meshes}: HeightGrid): Float32Array => {
  const words = wordsOf(packed);
  const heights = new Float32Array(words.length);
  for (let i = 0; i < words.length; i++) {
    if (words[i] !== NO_DATA) heights[i] = centimetresOf(words[i]) / 100;
    else if (meshes[i] === Mesh.unknown) heights[i] = NaN;
  }
  return heights;
};

/** The same encoding for shaders. Heights are in centimetres. */
export const PACKING_SKSL = `
const float NO_DATA = -8388608.0;

float unpackCm(float4 pixel) {
  float3 bytes = floor(pixel.rgb * 255.0 + 0.5);
  float high = bytes.r - 256.0 * step(128.0, bytes.r);
  return high * 65536.0 + bytes.g * 256.0 + bytes.b;
}

float4 packCm(float cm) {
  float high = floor(cm / 65536.0);
  float rest = cm - high * 65536.0;
  float middle = floor(rest / 256.0);
  return float4(mod(high, 256.0), middle, rest - middle * 256.0, 255.0) / 255.0;
}
`;
