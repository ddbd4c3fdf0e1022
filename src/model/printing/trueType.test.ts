import {readFileSync} from 'node:fs';

import fontkit from '@pdf-lib/fontkit';

import {readTrueType} from '@/model/printing/trueType';

const FILE = readFileSync(
  require.resolve('@expo-google-fonts/biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf'),
);
const font = readTrueType(FILE);
const peer = fontkit.create(FILE);

it('finds the glyph that fontkit finds, for every character', () => {
  const wrong = [...peer.characterSet, 0, 0xac00, 0x20bb7, 0x10ffff].filter(
    code => font.glyphOf(code) !== peer.glyphForCodePoint(code).id,
  );
  expect(peer.characterSet.length).toBeGreaterThan(10_000);
  expect(wrong).toEqual([]);
});

it('keeps the outline and width of every glyph in a subset', () => {
  // Renumbering them all would break a glyph that is made of others.
  const glyphs = Array.from({length: peer.numGlyphs}, (_, at) => at).reverse();
  const subset = fontkit.create(font.subset(glyphs));
  const wrong = glyphs.filter((glyph, at) => {
    const [before, after] = [peer.getGlyph(glyph), subset.getGlyph(at)];
    return (
      `${after.path.commands.map(step => step.args)}` !==
        `${before.path.commands.map(step => step.args)}` ||
      after.advanceWidth !== before.advanceWidth ||
      font.widthOf(glyph) * peer.unitsPerEm !== before.advanceWidth
    );
  });
  expect(wrong).toEqual([]);
});
