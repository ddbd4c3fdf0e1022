const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const PNG_COLOUR_CHUNKS = ['gAMA', 'cHRM', 'iCCP', 'sRGB', 'cICP'];
const WEBP_FLAGS_AT = 20;
const WEBP_HAS_PROFILE = 0x20;

type Crc = (bytes: Uint8Array) => number;

/** CRC-32, sixteen bits to a look-up: by bytes it costs Hermes 4 ms a tile. */
export const createCrc = (): Crc => {
  'worklet';
  const byByte = Int32Array.from({length: 256}, (_, byte) => {
    let crc = byte;
    for (let bit = 0; bit < 8; bit++) {
      crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
    }
    return crc;
  });
  const shifted = (crc: number) => byByte[crc & 255] ^ (crc >>> 8);
  const highs = new Int32Array(65536).map((_, at) => shifted(shifted(at)));
  const lows = highs.map(crc => highs[crc & 0xffff] ^ (crc >>> 16));

  return bytes => {
    const [high, low, count] = [highs, lows, bytes.length >> 2];
    const words = new Int32Array(new Uint8Array(bytes).buffer, 0, count);
    let crc = -1;
    for (let at = 0; at < count; at++) {
      crc ^= words[at];
      crc = low[crc & 0xffff] ^ high[crc >>> 16];
    }
    for (let at = count * 4; at < bytes.length; at++) {
      crc = shifted(crc ^ bytes[at]);
    }
    return ~crc;
  };
};

const textAt = (bytes: Uint8Array, at: number, length: number) => {
  'worklet';
  return String.fromCharCode(...bytes.subarray(at, at + length));
};

const checkedPng = (bytes: Uint8Array, view: DataView, crc: Crc) => {
  'worklet';
  const kept = new Uint8Array(bytes.length);
  let size = PNG_SIGNATURE.length;
  kept.set(bytes.subarray(0, size));
  for (let at = size; at + 12 <= bytes.length;) {
    const crcAt = at + 8 + view.getUint32(at);
    if (crcAt + 4 > bytes.length) return null;
    if (crc(bytes.subarray(at + 4, crcAt)) !== view.getInt32(crcAt))
      return null;

    const type = textAt(bytes, at + 4, 4);
    if (!PNG_COLOUR_CHUNKS.includes(type)) {
      kept.set(bytes.subarray(at, crcAt + 4), size);
      size += crcAt + 4 - at;
    }
    if (type === 'IEND') return kept.subarray(0, size);
    at = crcAt + 4;
  }
  return null;
};

const checkedWebp = (bytes: Uint8Array, view: DataView) => {
  'worklet';
  if (view.getUint32(4, true) + 8 > bytes.length) return null;
  if (textAt(bytes, 12, 4) !== 'VP8X') return bytes;
  const plain = new Uint8Array(bytes);
  plain[WEBP_FLAGS_AT] &= ~WEBP_HAS_PROFILE;
  return plain;
};

/** Looks back for the end marker, which padding or a trailer may follow. */
const checkedJpeg = (bytes: Uint8Array, view: DataView) => {
  'worklet';
  // Headers are skipped, since a thumbnail in one has an end marker too.
  let scanAt = 2;
  while (scanAt + 4 <= bytes.length && bytes[scanAt + 1] !== 0xda) {
    scanAt += bytes[scanAt + 1] === 0xff ? 1 : 2 + view.getUint16(scanAt + 2);
  }
  for (let at = bytes.length - 2; at > scanAt; at--) {
    if (bytes[at] === 0xff && bytes[at + 1] === 0xd9) return bytes;
  }
  return null;
};

/**
 * Skia draws what it can of a damaged file and converts colours by a file's
 * profile; either would turn an elevation tile into false heights. Gives the
 * file with no profile (JPEG keeps its own), or null for one that is damaged.
 */
export const checkedFile = (bytes: Uint8Array, crc: Crc): Uint8Array | null => {
  'worklet';
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (textAt(bytes, 0, 8) === PNG_SIGNATURE)
    return checkedPng(bytes, view, crc);
  if (textAt(bytes, 8, 4) === 'WEBP') return checkedWebp(bytes, view);
  if (textAt(bytes, 0, 2) === '\xff\xd8') return checkedJpeg(bytes, view);
  return bytes;
};
