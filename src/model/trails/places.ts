import type {PlaceIcon} from '@/model/trails/icons';

export type NameLanguage = 'en' | 'ja';

/** A vector tile feature's properties, in the OpenMapTiles schema. */
export type Tags = Record<string, unknown>;

export type PlaceKind =
  | PlaceIcon
  | 'city'
  | 'town'
  | 'village'
  | 'locality'
  | 'island'
  | 'lake'
  | 'river'
  | 'ridge'
  | 'path';

export type PlaceRule = {
  kind: PlaceKind;
  /** The tile's layer. */
  layer: string;
  /** Each of these tags has one of its values. */
  tags: Record<string, string[]>;
  /** The name, in lower case, also ends with one of these. */
  nameEndings?: string[];
  /** Or begins with one of these. */
  nameBeginnings?: string[];
};

const inLayer =
  (layer: string, tag: string) =>
  (kind: PlaceKind, ...values: string[]): PlaceRule => ({
    kind,
    layer,
    tags: {[tag]: values},
  });
const landform = inLayer('mountain_peak', 'class');
const settlement = inLayer('place', 'class');
const poi = inLayer('poi', 'subclass');
const poiOfClass = inLayer('poi', 'class');

const worship = (kind: PlaceKind, ...religions: string[]): PlaceRule => ({
  kind,
  layer: 'poi',
  tags: {class: ['place_of_worship'], subclass: religions},
});

/** The first rule that fits says what a feature is. */
export const PLACE_RULES: readonly PlaceRule[] = [
  landform('peak', 'peak', 'volcano'),
  landform('saddle', 'saddle'),
  landform('ridge', 'ridge', 'arete', 'cliff'),
  poi('hut', 'alpine_hut', 'wilderness_hut'),
  // A hut that serves meals reaches the tiles as a restaurant.
  {
    ...poi('hut', 'restaurant', 'cafe', 'hostel', 'guest_house', 'chalet'),
    nameEndings: ['hütte', 'alm', 'alpe', '小屋', '山荘', 'ヒュッテ'],
    nameBeginnings: ['rifugio ', 'refuge ', 'refugio ', 'cabane ', 'capanna '],
  },
  poi('food', 'restaurant', 'cafe', 'biergarten'),
  poi('shelter', 'shelter'),
  poi('water', 'drinking_water', 'spring'),
  poiOfClass('camp', 'campsite'),
  poi('viewpoint', 'viewpoint'),
  poi('toilets', 'toilets'),
  poiOfClass('lift', 'aerialway'),
  poi('station', 'station', 'halt'),
  poi('bus', 'bus_stop', 'bus_station', 'tram_stop'),
  poi('parking', 'parking'),
  poiOfClass('castle', 'castle'),
  worship('church', 'christian'),
  worship('shrine', 'shinto'),
  worship('temple', 'buddhist'),
  poi('guidepost', 'guidepost'),
  settlement('city', 'city'),
  settlement('town', 'town'),
  settlement('village', 'village'),
  settlement('island', 'island'),
  settlement(
    'locality',
    'suburb',
    'quarter',
    'hamlet',
    'neighbourhood',
    'isolated_dwelling',
  ),
  {kind: 'lake', layer: 'water_name', tags: {}},
  {kind: 'river', layer: 'waterway', tags: {}},
  {
    kind: 'path',
    layer: 'transportation_name',
    tags: {class: ['path', 'track']},
  },
];

const fitsName = ({nameEndings, nameBeginnings}: PlaceRule, tags: Tags) => {
  if (!nameEndings && !nameBeginnings) return true;
  const name = String(tags.name ?? '').toLowerCase();
  return (
    !!nameEndings?.some(ending => name.endsWith(ending)) ||
    !!nameBeginnings?.some(beginning => name.startsWith(beginning))
  );
};

/** What a feature of a tile's layer is, if a walker would care. */
export const placeKindOf = (layer: string, tags: Tags) =>
  PLACE_RULES.find(
    rule =>
      rule.layer === layer &&
      Object.keys(rule.tags).every(tag =>
        rule.tags[tag].includes(tags[tag] as string),
      ) &&
      fitsName(rule, tags),
  )?.kind;

/**
 * The tags that name a feature, best first. `name:latin` is left out, since it
 * reads Japanese names as Chinese.
 */
export const NAME_TAGS: Record<NameLanguage, string[]> = {
  en: ['name:en', 'name:ja-Latn', 'name:ja_rm', 'name'],
  ja: ['name:ja', 'name'],
};

export const placeNameOf = (tags: Tags, language: NameLanguage) => {
  const tag = NAME_TAGS[language].find(each => tags[each]);
  return tag && String(tags[tag]);
};
