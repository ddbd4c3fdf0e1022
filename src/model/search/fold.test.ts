import fc from 'fast-check';
import {toKatakana} from 'wanakana';

import {keyOf, tailKeysOf, wordsOf} from '@/model/search/fold';

const fold = (text: string) => keyOf(wordsOf(text));

test.each([
  ['Pfeishütte', 'PFEISHUETTE', 'pfeis-hutte', 'Ｐｆｅｉｓｈü ｔｔｅ'],
  [
    'Großer Löffler',
    'grosser loeffler',
    'GROẞER LOFFLER',
    'Großer Lo\u0308ffler',
  ],
  ['たかおさん', 'タカオサン', 'ﾀｶｵｻﾝ', 'Takao-san'],
  ['はちおうじ', 'Hachiōji', 'hachiouji', 'Hachiooji', 'hachioji'],
  ['ケーブルカー', 'けーぶるかー', 'ｹｰﾌﾞﾙｶｰ', 'ke^buruka^'],
  ['駒ヶ岳', '駒ケ岳', '駒が嶽'],
  ['江の島', '江ノ島', '江之嶋'],
  ['６号路', '6号路'],
  ['St. Anton', 'Sankt Anton'],
  ['Galdhøpiggen', 'galdhopiggen'],
  ['Tre Cime d’Ampezzo', "tre cime d'ampezzo"],
  ['Όλυμπος', 'ΟΛΥΜΠΟΣ'],
])('%s has one key in each spelling', (...spellings) => {
  expect(fold(spellings[0])).not.toBe('');
  expect(new Set(spellings.map(fold)).size).toBe(1);
});

test('names that differ keep apart', () => {
  const names = [
    'かわ',
    'がわ',
    '高尾',
    '高雄',
    'Эльбрус',
    'Казбек',
    '한라산',
    '𠮷',
  ];
  expect(new Set([...names.map(fold), '']).size).toBe(names.length + 1);
});

test('hiragana and katakana fold alike', () => {
  const unit = fc.constantFrom(
    ...'あいうえおかきがぎしじちつっふやゃゅょわんー',
  );
  fc.assert(
    fc.property(fc.string({unit}), kana => {
      expect(fold(toKatakana(kana))).toBe(fold(kana));
    }),
  );
});

test('each word begins a term, whatever stands before it', () => {
  const word = fc.string({unit: 'grapheme', maxLength: 8});
  fc.assert(
    fc.property(word, word, (first, last) => {
      fc.pre(fold(`- ${last}`) !== '');
      const terms = tailKeysOf(wordsOf(`${first} - ${last}`));
      expect(terms).toContain(fold(`- ${last}`));
    }),
  );
});
