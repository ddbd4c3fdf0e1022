import {gunzipSync} from 'fflate';

import type {TileSet} from '@/model/tiles/types';

const PNG = 0x89504e47;
const PNG_END = 0x49454e44;
const JPEG = 0xffd8;
const JPEG_END = 0xffd9;
const JPEG_FRAMES = [0xffc0, 0xffc1, 0xffc2];
/** Some servers pad a JPEG after its end marker. */
const JPEG_PADDING_BYTES = 64;
const RIFF = 0x52494646;
const WEBP_LOSSY = 0x56503820;
const WEBP_LOSSLESS = 0x5650384c;
const WEBP_EXTENDED = 0x56503858;
const GZIP = 0x1f8b;
const VECTOR_LAYER_TAG = 0x1a;

const pngWidth = (file: DataView) => {
  let at = 8;
  while (file.getUint32(at + 4) !== PNG_END) at += file.getUint32(at) + 12;
  return at + 12 <= file.byteLength ? file.getUint32(16) : undefined;
};

const jpegWidth = (file: DataView) => {
  let end = file.byteLength - 2;
  while (file.getUint16(end) !== JPEG_END) {
    if (--end < file.byteLength - JPEG_PADDING_BYTES) return undefined;
  }
  let at = 2;
  while (!JPEG_FRAMES.includes(file.getUint16(at))) {
    at += file.getUint16(at + 2) + 2;
  }
  return file.getUint16(at + 7);
};

const webpWidth = (file: DataView) => {
  if (file.getUint32(4, true) + 8 > file.byteLength) return undefined;
  switch (file.getUint32(12)) {
    case WEBP_LOSSY:
      return file.getUint16(26, true) & 0x3fff;
    case WEBP_LOSSLESS:
      return (file.getUint16(21, true) & 0x3fff) + 1;
    case WEBP_EXTENDED:
      return (file.getUint32(24, true) & 0xffffff) + 1;
  }
};

const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** In pixels; undefined unless the bytes are a whole PNG, JPEG or WebP file. */
export const pictureWidth = (bytes: Uint8Array): number | undefined => {
  const file = viewOf(bytes);
  try {
    if (file.getUint32(0) === PNG) return pngWidth(file);
    if (file.getUint16(0) === JPEG) return jpegWidth(file);
    if (file.getUint32(0) === RIFF) return webpWidth(file);
  } catch {
    // A read past the end: the file is cut short.
  }
  return undefined;
};

const isWholeVectorTile = (bytes: Uint8Array) => {
  let at = 0;
  while (bytes[at] === VECTOR_LAYER_TAG) {
    let length = 0;
    let scale = 1;
    do {
      length += (bytes[++at] & 0x7f) * scale;
      scale *= 128;
    } while (bytes[at] >= 0x80);
    at += length + 1;
  }
  return at === bytes.length;
};

const unzipped = (bytes: Uint8Array) => {
  try {
    return ((bytes[0] << 8) | bytes[1]) === GZIP ? gunzipSync(bytes) : bytes;
  } catch {
    return undefined;
  }
};

/** The tile in a reply's body; undefined for a login page or a cut-off file. */
export const wholeTile = (kind: TileSet['kind'], body: Uint8Array) => {
  if (kind !== 'vector') return pictureWidth(body) ? body : undefined;
  const bytes = unzipped(body);
  return bytes && isWholeVectorTile(bytes) ? bytes : undefined;
};

/** Whether a stored file is a whole tile, of any kind. */
export const isTileFile = (bytes: Uint8Array) =>
  bytes.length > 0 && (!!pictureWidth(bytes) || isWholeVectorTile(bytes));
