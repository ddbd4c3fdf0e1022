// fontkit does this job, but holds Hermes for over 100 ms to load, and as long
// again to subset a sheet's names. This reads only what the bundled font uses:
// a 32-bit character map, long offsets, and glyphs with no components.

import {joinBytes} from '@/model/formats/output';

/** Where fields lie in their tables, in bytes. */
const HEAD = {checksum: 8, unitsPerEm: 18, box: 36};
const HHEA = {ascent: 4, descent: 6, metricCount: 34};
const MAXP_GLYPH_COUNT = 4;
const CMAP_32_BIT = 12;
const HEADER_BYTES = 12;
const RECORD_BYTES = 16;

const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const tablesOf = (file: Uint8Array) => {
  const view = viewOf(file);
  const tables: Record<string, Uint8Array> = {};
  for (let index = 0; index < view.getUint16(4); index++) {
    const at = HEADER_BYTES + index * RECORD_BYTES;
    const start = view.getUint32(at + 8);
    tables[String.fromCharCode(...file.subarray(at, at + 4))] = file.subarray(
      start,
      start + view.getUint32(at + 12),
    );
  }
  return tables;
};

/** Rows of a first character, a last one and the first one's glyph, in order. */
const characterGroups = (cmap: DataView) => {
  for (let index = 0; index < cmap.getUint16(2); index++) {
    const start = cmap.getUint32(8 + index * 8);
    if (cmap.getUint16(start) === CMAP_32_BIT) {
      return {start: start + 16, count: cmap.getUint32(start + 12)};
    }
  }
  throw new Error('The font has no 32-bit character map');
};

const padded = (bytes: Uint8Array) =>
  joinBytes([bytes, new Uint8Array(-bytes.length & 3)]);

const withField = (table: Uint8Array, at: number, value: number) => {
  const copy = new Uint8Array(table);
  viewOf(copy).setUint16(at, value);
  return copy;
};

const checksumOf = (bytes: Uint8Array) => {
  const view = viewOf(bytes);
  let sum = 0;
  for (let at = 0; at < bytes.length; at += 4) sum += view.getUint32(at);
  return sum >>> 0;
};

const fileOf = (tables: Record<string, Uint8Array>) => {
  const tags = Object.keys(tables).sort();
  const directory = new Uint8Array(HEADER_BYTES + tags.length * RECORD_BYTES);
  const view = viewOf(directory);
  const power = Math.floor(Math.log2(tags.length));
  const range = RECORD_BYTES << power;
  [1, 0, tags.length, range, power, tags.length * RECORD_BYTES - range].forEach(
    (value, index) => view.setUint16(2 * index, value),
  );
  let offset = directory.length;
  const bodies = tags.map((tag, index) => {
    const at = HEADER_BYTES + index * RECORD_BYTES;
    const body = padded(tables[tag]);
    directory.set(
      Array.from(tag, letter => letter.charCodeAt(0)),
      at,
    );
    view.setUint32(at + 4, checksumOf(body));
    view.setUint32(at + 8, offset);
    view.setUint32(at + 12, tables[tag].length);
    offset += body.length;
    return body;
  });
  return joinBytes([directory, ...bodies]);
};

/** Lengths are in ems. Glyph 0 is the box for a character that the font lacks. */
export const readTrueType = (file: Uint8Array) => {
  const tables = tablesOf(file);
  const [cmap, head, hhea, hmtx, loca] = [
    'cmap',
    'head',
    'hhea',
    'hmtx',
    'loca',
  ].map(tag => viewOf(tables[tag]));
  const groups = characterGroups(cmap);
  const unitsPerEm = head.getUint16(HEAD.unitsPerEm);
  // Glyphs after the last full row share its advance, and list only a bearing.
  const lastRow = hhea.getUint16(HHEA.metricCount) - 1;
  const advanceOf = (glyph: number) =>
    hmtx.getUint16(4 * Math.min(glyph, lastRow));
  const bearingOf = (glyph: number) =>
    hmtx.getInt16(2 * (glyph + Math.min(glyph, lastRow) + 1));

  return {
    ascent: hhea.getInt16(HHEA.ascent) / unitsPerEm,
    descent: hhea.getInt16(HHEA.descent) / unitsPerEm,
    box: [0, 2, 4, 6].map(at => head.getInt16(HEAD.box + at) / unitsPerEm),
    widthOf: (glyph: number) => advanceOf(glyph) / unitsPerEm,

    glyphOf: (codePoint: number) => {
      for (let low = 0, high = groups.count - 1; low <= high;) {
        const middle = (low + high) >> 1;
        const at = groups.start + middle * 12;
        const first = cmap.getUint32(at);
        if (codePoint < first) high = middle - 1;
        else if (codePoint > cmap.getUint32(at + 4)) low = middle + 1;
        else return cmap.getUint32(at + 8) + codePoint - first;
      }
      return 0;
    },

    /** A font file of these glyphs alone, numbered in this order. */
    subset: (glyphs: number[]) => {
      const metrics = new Uint8Array(4 * glyphs.length);
      const offsets = new Uint8Array(4 * (glyphs.length + 1));
      const [metricView, offsetView] = [metrics, offsets].map(viewOf);
      let length = 0;
      const outlines = glyphs.map((glyph, index) => {
        const outline = tables.glyf.subarray(
          loca.getUint32(4 * glyph),
          loca.getUint32(4 * glyph + 4),
        );
        metricView.setUint16(4 * index, advanceOf(glyph));
        metricView.setInt16(4 * index + 2, bearingOf(glyph));
        offsetView.setUint32(4 * index + 4, (length += outline.length));
        return outline;
      });
      return fileOf({
        head: new Uint8Array(tables.head).fill(
          0,
          HEAD.checksum,
          HEAD.checksum + 4,
        ),
        hhea: withField(tables.hhea, HHEA.metricCount, glyphs.length),
        maxp: withField(tables.maxp, MAXP_GLYPH_COUNT, glyphs.length),
        hmtx: metrics,
        loca: offsets,
        glyf: joinBytes(outlines),
        // The glyphs' hints call on these.
        'cvt ': tables['cvt '],
        fpgm: tables.fpgm,
        prep: tables.prep,
      });
    },
  };
};
