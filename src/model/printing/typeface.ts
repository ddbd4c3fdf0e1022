import {PDFHexString, PDFString, type PDFContext} from 'pdf-lib/cjs/index.js';

import {readTrueType} from '@/model/printing/trueType';

/** PDF marks a subset by six capitals and a plus. */
const NAME = 'MAPTXT+BIZUDPGothic-Regular';
const UNITS_PER_EM = 1000;
const SYMBOLIC = 4;
const MOST_PAIRS_IN_A_BLOCK = 100;
/** Joiners and variation selectors, which have no shape of their own. */
const INVISIBLE = /[\u200b-\u200f\u2060\ufe00-\ufe0f\u{e0100}-\u{e01ef}]/gu;

const hexOf = (code: number) => code.toString(16).padStart(4, '0');

/** Lets a viewer search and copy the text. */
const unicodeMap = (letters: string[]) => {
  const pairs = letters.map((letter, at) => {
    const units = letter.split('').map(unit => hexOf(unit.charCodeAt(0)));
    return `<${hexOf(at + 1)}><${units.join('')}>`;
  });
  const blocks: string[] = [];
  while (pairs.length > 0) {
    const block = pairs.splice(0, MOST_PAIRS_IN_A_BLOCK);
    blocks.push(`${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`);
  }
  return `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <0000><ffff> endcodespacerange
${blocks.join('\n')}
endcmap CMapName currentdict /CMap defineresource pop end end`;
};

/** A PDF font that holds only the characters that are set in it. */
export const createTypeface = (context: PDFContext, file: Uint8Array) => {
  const font = readTrueType(file);
  const ref = context.nextRef();
  /** Numbered from 1, in order of first use. */
  const codes = new Map<string, number>();
  const lettersOf = (text: string) => Array.from(text.replace(INVISIBLE, ''));
  const glyphOf = (letter: string) => font.glyphOf(letter.codePointAt(0)!);
  const scaled = (ems: number) => Math.round(ems * UNITS_PER_EM);

  return {
    ref,

    widthOf: (text: string, size: number) =>
      lettersOf(text).reduce(
        (sum, letter) => sum + size * font.widthOf(glyphOf(letter)),
        0,
      ),

    encode: (text: string) => {
      const hex = lettersOf(text).map(letter => {
        if (!codes.has(letter)) codes.set(letter, codes.size + 1);
        return hexOf(codes.get(letter)!);
      });
      return PDFHexString.of(hex.join(''));
    },

    /** The characters so far that have come out as boxes. */
    lacking: () => [...codes.keys()].filter(letter => glyphOf(letter) === 0),

    /** Call once all the text is set. Compressing it would hold the thread. */
    embed: async (pace: () => Promise<void>) => {
      const letters = [...codes.keys()];
      const glyphs = [0, ...letters.map(glyphOf)];
      const program = font.subset(glyphs);
      await pace();
      const descriptor = context.obj({
        Type: 'FontDescriptor',
        FontName: NAME,
        Flags: SYMBOLIC,
        FontBBox: font.box.map(scaled),
        ItalicAngle: 0,
        Ascent: scaled(font.ascent),
        Descent: scaled(font.descent),
        CapHeight: scaled(font.ascent),
        StemV: 0,
        FontFile2: context.register(
          context.stream(program, {Length1: program.length}),
        ),
      });
      const glyphFont = context.obj({
        Type: 'Font',
        Subtype: 'CIDFontType2',
        BaseFont: NAME,
        CIDToGIDMap: 'Identity',
        CIDSystemInfo: {
          Registry: PDFString.of('Adobe'),
          Ordering: PDFString.of('Identity'),
          Supplement: 0,
        },
        FontDescriptor: context.register(descriptor),
        W: [0, glyphs.map(glyph => scaled(font.widthOf(glyph)))],
      });
      await pace();
      const whole = context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: NAME,
        Encoding: 'Identity-H',
        DescendantFonts: [context.register(glyphFont)],
        ToUnicode: context.register(context.stream(unicodeMap(letters))),
      });
      context.assign(ref, whole);
    },
  };
};

export type Typeface = ReturnType<typeof createTypeface>;
