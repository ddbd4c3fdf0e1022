import {toRomaji} from 'wanakana';

// Ranges, since the Hermes of the benchmarks has no Unicode property escapes.
const KANJI = '\u3005\u3400-\u9fff\uf900-\ufaff';
const ASTRAL = '[\ud800-\udbff][\udc00-\udfff]';
const OTHER_LETTERS = '\u0100-\u1fff\u2c00-\u2dff\ua000-\ud7ff';
const WORD = new RegExp(
  `[a-z]+|\\d+|[${KANJI}]|${ASTRAL}|[${OTHER_LETTERS}]+`,
  'g',
);
const KANA_RUN = /[ぁ-ゖ]+|[ァ-ヺ]+/g;
const IS_JAPANESE = new RegExp(`[ぁ-ヺ${KANJI}]`);
const IS_ASCII = /^[ -~]*$/;

/** Particles inside names are written in several ways: 駒ヶ岳, 駒ケ岳, 駒が岳. */
const PARTICLES: Record<string, string> = {ケ: 'が', ッ: 'つ', 之: 'の'};
const PARTICLE = new RegExp(`([${KANJI}])([ケッ之])(?=[${KANJI}])`, 'g');

/** Old and variant kanji that survive in place names, and letters with no plain base. */
// prettier-ignore
const PLAIN_FORMS: Record<string, string> = {
  嶽: '岳', 峯: '峰', 澤: '沢', 龍: '竜', 瀧: '滝', 﨑: '崎', 嵜: '崎',
  髙: '高', 嶋: '島', 檜: '桧', 邊: '辺', 邉: '辺', 濱: '浜', 國: '国',
  劔: '剣', 剱: '剣', 劍: '剣', 籠: '篭', 藏: '蔵', 寶: '宝', 櫻: '桜',
  ヶ: 'が', ヵ: 'が', ー: '',
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i',
  ς: 'σ',
};
const HAS_PLAIN_FORM = new RegExp(
  `[${Object.keys(PLAIN_FORMS).join('')}]`,
  'g',
);

/** Accents, apostrophes, and the `^` that marks a long vowel in some tiles. */
const MARKS = /[\u0300-\u036f'’ʻʼ`^]/g;

const SAME_WORDS = new Map([
  ['mt', 'mount'],
  ['sankt', 'st'],
  ['saint', 'st'],
]);

export const isJapanese = (text: string) => IS_JAPANESE.test(text);

const plainLetters = (text: string) =>
  IS_ASCII.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKC')
        .toLowerCase()
        .replace(PARTICLE, (_, kanji, particle) => kanji + PARTICLES[particle])
        .replace(HAS_PLAIN_FORM, letter => PLAIN_FORMS[letter])
        .replace(KANA_RUN, kana => ` ${toRomaji(kana)} `)
        .normalize('NFD');

/**
 * A name's words, without case, width or accents, and with kana as romaji.
 * Each kanji is a word, since Japanese has no spaces.
 */
export const wordsOf = (text: string): string[] =>
  (plainLetters(text).replace(MARKS, '').match(WORD) ?? []).map(
    word => SAME_WORDS.get(word) ?? word,
  );

/** ü is also typed ue, and ō is o, oo or ou. */
const LENGTHENED_VOWEL = /o[oue]+|u[ue]+|a[ae]+|ii+/g;
const firstLetter = (text: string) => text[0];

/** Equal for two spellings of one name, wherever they put spaces. */
export const keyOf = (words: string[]) =>
  words.join('').replace(LENGTHENED_VOWEL, firstLetter);

const TO_HEPBURN: [RegExp, string][] = [
  [/m(?=[bmp])/g, 'n'],
  [/oh(?![aeiouy])/g, 'o'],
  [/s(?:y|(?=i))/g, 'sh'],
  [/t(?:y|(?=i))/g, 'ch'],
  [/[zj]y|z(?=i)/g, 'j'],
  [/tu/g, 'tsu'],
  [/(^|[^sc])hu/g, '$1fu'],
];

/** Other romaji, such as Jimba, Ohyama and Huzi, as kana are spelt here. */
export const inHepburn = (word: string) =>
  TO_HEPBURN.reduce((spelt, [from, to]) => spelt.replace(from, to), word);

/** Words that say what a mountain is, which each language adds in its own way. */
const MOUNTAIN_WORDS =
  /^mount |(?: ?(?:san|zan|yama|dake|take)| (?:山|岳|山 頂|mountain|peak|summit|gipfel))$/g;

/** Takao for Mount Takao and Takaosan, and 高尾 for 高尾山. */
export const withoutMountainWords = (words: string[]) =>
  words.join(' ').replace(MOUNTAIN_WORDS, '').split(' ').filter(Boolean);

/** German writes a name and its kind as one word, and people search for either. */
const COMPOUND_ENDING =
  /^(.{3,})(hutte|haus|alm|alpe|spitze?|kopf|kogel|horn|berg|joch|scharte|sattel|see|bach|klamm|tal|steig|weg|bahn)$/;

/** The keys from each word to the end of the name. */
export const tailKeysOf = (words: string[]) => {
  const keys: string[] = [];
  for (let at = 0; at < words.length; at++) {
    keys.push(keyOf(words.slice(at)));
    const ending = COMPOUND_ENDING.exec(words[at])?.[2];
    if (ending) keys.push(keyOf([ending, ...words.slice(at + 1)]));
  }
  return keys;
};
