import {str as crc32} from 'crc-32';

import {
  inHepburn,
  isJapanese,
  keyOf,
  tailKeysOf,
  withoutMountainWords,
  wordsOf,
} from '@/model/search/fold';
import type {NameEntry} from '@/model/search/NameIndex';
import {
  cellOf,
  LANDMARK_TIER,
  LOCAL_TIER,
  scopesOf,
} from '@/model/search/scopes';
import type {TilePlace} from '@/model/search/tilePlaces';
import type {FeatureKind} from '@/model/search/types';

/** Twice the prominence ranks the same from twice as far. The rest have 1. */
const PROMINENCE: Partial<Record<FeatureKind, number>> = {
  city: 16,
  town: 10,
  peak: 6,
  village: 6,
  hut: 6,
  island: 5,
  station: 5,
  saddle: 4,
  lake: 4,
  lift: 4,
  camp: 4,
  locality: 4,
  castle: 4,
  park: 3,
  river: 3,
  ridge: 3,
  cableway: 3,
  path: 2.5,
  viewpoint: 2.5,
  shelter: 2.5,
  water: 2,
  shrine: 2,
  temple: 2,
  church: 1.5,
  bus: 1.5,
  food: 1.2,
  guidepost: 0.8,
};
const LANDMARK_PROMINENCE = 4;
/** A summit gains one for each of these. */
const METRES_PER_PROMINENCE = 500;

const NAME_TAGS = [
  'name',
  'name:en',
  'name:ja',
  'name:de',
  'name:ja-Hira',
  'name:ja_kana',
  'name:ja-Latn',
  'name:ja_rm',
  'name:latin',
];
/** `Hohe Wand / Hochwand` and `富士山<剣ヶ峯>` each hold two names. */
const BETWEEN_NAMES = /[/;()<>（）＜＞]/;
/** The tiles name a station without the word, and people type it. */
const STATION_WORDS = {kanji: [['駅']], letters: [['eki'], ['station']]};

/** A longer search is found by this much, and checked against the whole key. */
const TERM_LENGTH = 16;
/** OpenStreetMap's own limit is 255, and signboards' whole texts come near it. */
const NAME_LENGTH = 100;

export const termOf = (key: string) =>
  key.length > TERM_LENGTH
    ? key.slice(0, TERM_LENGTH).replace(/[\ud800-\udbff]$/, '')
    : key;

const namesOf = ({kind, tags}: TilePlace) => {
  const names = new Set<string>();
  for (const tag of NAME_TAGS) {
    if (!tags[tag]) continue;
    const name = String(tags[tag]).slice(0, NAME_LENGTH);
    names.add(name);
    // Elsewhere a bracket more often holds a town or a branch.
    if (kind !== 'peak' && !name.includes('/')) continue;
    for (const part of name.split(BETWEEN_NAMES)) names.add(part);
  }
  return [...names];
};

const isInLetters = (words: string[]) => /^[a-z]/.test(words[0] ?? '');

/** The other ways in which people write a name of this kind. */
const variantsOf = (words: string[], {kind}: TilePlace) => {
  if (kind !== 'peak') return [];
  const stem = withoutMountainWords(words);
  if (keyOf(stem) === keyOf(words)) return [];
  return isInLetters(stem) ? [stem, ['mount', ...stem]] : [stem];
};

const stationNamesOf = (words: string[]) =>
  STATION_WORDS[isInLetters(words) ? 'letters' : 'kanji'].map(word => [
    ...words,
    ...word,
  ]);

const spellingsOf = (place: TilePlace) => {
  const written = namesOf(place).map(wordsOf);
  const spellings = isJapanese(place.name)
    ? [...written, ...written.filter(isInLetters).map(w => w.map(inHepburn))]
    : written;
  return [...spellings, ...spellings.flatMap(w => variantsOf(w, place))];
};

/** Namesakes within one cell of this zoom are taken for one feature. */
const sameFeatureZoom = ({isLine}: TilePlace, isLandmark: boolean) =>
  isLine ? 12 : isLandmark ? 15 : 16;

/** 20 bits of cell keep neighbours together on disk, and 32 tell them apart. */
const idOf = (place: TilePlace, isLandmark: boolean) => {
  const cell = cellOf(place, sameFeatureZoom(place, isLandmark));
  const hash = crc32(`${place.kind} ${cell} ${place.name}`) >>> 0;
  return (cellOf(place, 12) % 2 ** 20) * 2 ** 32 + hash;
};

export const entryOf = (place: TilePlace): NameEntry => {
  const {lat, lon, kind, name, names, eleM} = place;
  const prominence = PROMINENCE[kind] ?? 1;
  const isLandmark = prominence >= LANDMARK_PROMINENCE;
  const keys = new Set<string>();
  const terms = new Set<string>();
  for (const words of spellingsOf(place)) {
    const key = keyOf(words);
    if (!key || keys.has(key)) continue;
    keys.add(key);
    for (const tail of tailKeysOf(words)) terms.add(termOf(tail));
    if (kind !== 'station') continue;
    for (const longer of stationNamesOf(words).map(keyOf)) {
      keys.add(longer);
      terms.add(termOf(longer));
    }
  }
  const heightM = kind === 'peak' ? Math.max(0, eleM ?? 0) : 0;
  return {
    id: idOf(place, isLandmark),
    place: {lat, lon, kind, name, names, eleM},
    prominence: prominence + heightM / METRES_PER_PROMINENCE,
    keys: `|${[...keys].join('|')}|`,
    terms: [...terms],
    scopes: scopesOf(place, isLandmark ? LANDMARK_TIER : LOCAL_TIER),
  };
};
