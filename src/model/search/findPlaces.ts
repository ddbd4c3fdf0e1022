import {distanceM} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {termOf} from '@/model/search/entries';
import {
  inHepburn,
  isJapanese,
  keyOf,
  withoutMountainWords,
  wordsOf,
} from '@/model/search/fold';
import type {
  NameIndex,
  NameLookup,
  ScoredPlace,
} from '@/model/search/NameIndex';
import {scopeListsAround} from '@/model/search/scopes';
import type {FeatureKind, Place} from '@/model/search/types';

/** The name exactly as typed beats one that only folds to the same key. */
const VERBATIM_FACTOR = {local: 64, translated: 16};
const FEW = 5;

/** Namesakes of one kind this close are one feature, met in two tiles. */
const SAME_FEATURE_M: Partial<Record<FeatureKind, number>> = {
  river: 30_000,
  park: 30_000,
  path: 8_000,
  road: 3_000,
  ridge: 3_000,
  lake: 3_000,
  cableway: 3_000,
};
const SAME_POINT_M = 400;

type Reading = Pick<NameLookup, 'key' | 'prefix' | 'parts'> & {
  unless: number;
  /** Scales the scores of what it finds. */
  factor: number;
  /** Holds for Japanese names alone. */
  isRomaji?: boolean;
};

const phrase = (words: string[]) => {
  const key = keyOf(words);
  return {key, prefix: termOf(key), parts: [key]};
};

/** The longest is likely the rarest, so it is the one to look up. */
const inAnyOrder = (typed: string) => {
  const parts = typed.split(/[\s,、・-]+/).map(part => keyOf(wordsOf(part)));
  const key = parts.reduce((a, b) => (b.length > a.length ? b : a));
  return {key, prefix: termOf(key), parts};
};

const inOtherRomaji = (words: string[]) => phrase(words.map(inHepburn));

/** Ever looser readings of what was typed, each tried while fewer than `unless` are found. */
const readingsOf = (typed: string): Reading[] => {
  const words = wordsOf(typed);
  const stem = withoutMountainWords(words);
  return [
    {...phrase(words), unless: 1, factor: 1},
    {...inOtherRomaji(words), unless: FEW, factor: 1, isRomaji: true},
    {...inAnyOrder(typed), unless: FEW, factor: 1 / 16},
    {...phrase(stem), unless: 1, factor: 1},
    {...inOtherRomaji(stem), unless: 1, factor: 1, isRomaji: true},
  ];
};

const ranked = (found: ScoredPlace[], typed: string) => {
  const wanted = typed.trim().toLowerCase();
  const isWanted = (name: string) =>
    name.length === wanted.length && name.toLowerCase() === wanted;
  for (const each of found) {
    const {name, names} = each.place;
    if (isWanted(name)) each.score *= VERBATIM_FACTOR.local;
    else if (isWanted(names.en) || isWanted(names.ja)) {
      each.score *= VERBATIM_FACTOR.translated;
    }
  }
  return found.sort((a, b) => b.score - a.score);
};

const withoutRepeats = (found: ScoredPlace[]) => {
  const places: Place[] = [];
  const byName = new Map<string, Place[]>();
  for (const {place} of found) {
    const namesakes = byName.get(place.name) ?? [];
    const withinM = SAME_FEATURE_M[place.kind] ?? SAME_POINT_M;
    const isRepeat = namesakes.some(
      other => other.kind === place.kind && distanceM(other, place) < withinM,
    );
    if (isRepeat) continue;
    namesakes.push(place);
    byName.set(place.name, namesakes);
    places.push(place);
  }
  return places;
};

/** The places that a text names: the best fitting, nearest and most prominent first. */
export const findPlaces = async (
  index: NameIndex,
  typed: string,
  near?: LatLon,
): Promise<Place[]> => {
  const scopeLists = scopeListsAround(near);
  const tried = new Set(['']);
  const found: ScoredPlace[] = [];
  for (const {unless, factor, isRomaji, ...reading} of readingsOf(typed)) {
    const parts = reading.parts.join(' ');
    if (found.length >= unless || !reading.key || tried.has(parts)) continue;
    tried.add(parts);
    for (const each of await index.lookUp({...reading, scopeLists, near})) {
      if (isRomaji && !isJapanese(each.place.name)) continue;
      each.score *= factor;
      found.push(each);
    }
  }
  return withoutRepeats(ranked(found, typed));
};
