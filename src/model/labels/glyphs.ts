import {PbfReader, PbfWriter} from 'pbf';

import {LABEL_FONT} from '@/model/scene/types';

/** The engine asks for glyphs in files of this many code points. */
export const RANGE_SIZE = 256;
/** Glyphs are drawn this many pixels to the em. */
export const EM = 24;
/** How far below the line's top Noto's glyphs put their baseline, in pixels. */
export const BASELINE = 26;
const BORDER = 3;

// Field numbers of Mapbox's glyph format.
const FILE_STACK = 1;
const STACK = {name: 1, range: 2, glyph: 3};
const GLYPH = {
  id: 1,
  bitmap: 2,
  width: 3,
  height: 4,
  left: 5,
  top: 6,
  advance: 7,
};

export type Glyph = {
  id: number;
  bitmap?: Uint8Array;
  width: number;
  height: number;
  left: number;
  top: number;
  advance: number;
};

export const rangeName = (first: number) =>
  `${first}-${first + RANGE_SIZE - 1}`;

/** Ideographs and Hangul syllables, which come from the phone's own fonts. */
export const isDrawnByEngine = (id: number) =>
  (id >= 0x4e00 && id <= 0x9fff) || (id >= 0xac00 && id <= 0xd7af);

/** Controls, joiners, variation selectors, and the second half of an emoji. */
const SHAPELESS =
  /[\0-\x1f\x7f-\x9f\xad\u200b-\u200f\u2028-\u202e\u2060-\u206f\udc00-\udfff\ufe00-\ufe0f\ufeff]/;

/** A glyph's bitmap, from the distance outside its shape, with y running down. */
export const fieldOf = (
  width: number,
  height: number,
  distanceOutside: (x: number, y: number) => number,
) => {
  const across = width + 2 * BORDER;
  return Uint8Array.from({length: across * (height + 2 * BORDER)}, (_, at) => {
    const x = (at % across) + 0.5 - BORDER;
    const y = Math.floor(at / across) + 0.5 - BORDER;
    // The engine puts the edge at 3/4, and takes 1/8 for a pixel.
    return 255 * Math.max(0, Math.min(1, 0.75 - distanceOutside(x, y) / 8));
  });
};

const boxGlyph = () => {
  const [width, height, rim] = [10, 14, 0.75];
  const bitmap = fieldOf(width, height, (x, y) => {
    const outside = Math.max(
      rim - x,
      x + rim - width,
      rim - y,
      y + rim - height,
    );
    return Math.abs(outside) - rim;
  });
  return {bitmap, width, height, left: 2, top: height - BASELINE, advance: 14};
};

const writeGlyph = (glyph: Glyph, writer: PbfWriter) => {
  writer.writeVarintField(GLYPH.id, glyph.id);
  if (glyph.bitmap) writer.writeBytesField(GLYPH.bitmap, glyph.bitmap);
  writer.writeVarintField(GLYPH.width, glyph.width);
  writer.writeVarintField(GLYPH.height, glyph.height);
  writer.writeSVarintField(GLYPH.left, glyph.left);
  writer.writeSVarintField(GLYPH.top, glyph.top);
  writer.writeVarintField(GLYPH.advance, glyph.advance);
};

/** One range's file. A glyph may be given as `glyphsIn` gives it. */
export const encodeGlyphs = (first: number, glyphs: (Glyph | Uint8Array)[]) => {
  const writer = new PbfWriter();
  writer.writeMessage(
    FILE_STACK,
    () => {
      writer.writeStringField(STACK.name, LABEL_FONT[0]);
      writer.writeStringField(STACK.range, rangeName(first));
      for (const glyph of glyphs) {
        if ('id' in glyph) writer.writeMessage(STACK.glyph, writeGlyph, glyph);
        else writer.writeBytesField(STACK.glyph, glyph);
      }
    },
    undefined,
  );
  return writer.finish();
};

const idOf = (glyph: Uint8Array) => {
  const reader = new PbfReader(glyph);
  for (let field; (field = reader.nextField());) {
    if (field === GLYPH.id) return reader.readVarint();
  }
  return 0;
};

/** A file's glyphs, still encoded, by code point. */
export const glyphsIn = (file: Uint8Array = new Uint8Array()) =>
  new PbfReader(file).readFields((field, glyphs, reader) => {
    if (field !== FILE_STACK) return;
    reader.readMessage(part => {
      if (part !== STACK.glyph) return;
      const glyph = reader.readBytes();
      glyphs.set(idOf(glyph), glyph);
    }, undefined);
  }, new Map<number, Uint8Array>());

/**
 * A range with the glyphs of these files, and a box for every other character.
 * The engine would leave that character out, and the name would read as another.
 */
export const wholeRange = (
  first: number,
  files: (Uint8Array | undefined)[],
) => {
  const held = new Map(files.flatMap(file => [...glyphsIn(file)]));
  const box = boxGlyph();
  const glyphs: (Glyph | Uint8Array)[] = [];
  for (let id = first; id < first + RANGE_SIZE; id++) {
    if (isDrawnByEngine(id) || SHAPELESS.test(String.fromCharCode(id)))
      continue;
    glyphs.push(held.get(id) ?? {...box, id});
  }
  return encodeGlyphs(first, glyphs);
};
