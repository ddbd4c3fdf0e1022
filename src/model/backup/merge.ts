import isEqual from 'fast-deep-equal';

import {hollowOut, type ItemEntry} from '@/model/backup/entries';
import type {ItemEdit} from '@/model/records/RecordStore';
import type {Item, Track, TrackPoint} from '@/model/records/types';

/** Whose version stands: the device's, the backup's, or both, as two records. */
export type Side = 'ours' | 'theirs' | 'both';

/** With no base, there is no telling which side changed. */
export const sideThatChanged = <Whole>(
  ours: Whole,
  theirs: Whole,
  base: Whole | undefined,
  aspect: (whole: Whole) => unknown = whole => whole,
): Side => {
  const isSame = (a: Whole, b: Whole) => isEqual(aspect(a), aspect(b));
  if (isSame(ours, theirs) || (base && isSame(base, theirs))) return 'ours';
  return base && isSame(base, ours) ? 'theirs' : 'both';
};

const WORDS = ['name', 'note'] as const;
/** Not worth a second item: where both sides changed these, the device's stand. */
const FILING = ['folderId', 'sort', 'isVisible', 'style'] as const;

type Labels = Omit<ItemEdit, 'id'>;

export const labelsOf = (item: Item): Labels =>
  Object.fromEntries(
    [...WORDS, ...FILING].map(field => [field, (item as Track)[field]]),
  );

/** All but its labels, so that a field added to items needs no mention here. */
const contentOf = ({item, ...vertices}: ItemEntry) => {
  const content: Record<string, unknown> = {...item, ...vertices};
  for (const field of [...WORDS, ...FILING, 'createdAt', 'state']) {
    delete content[field];
  }
  return content;
};

/** Merges field by field, so that a rename here and a move there make one item. */
export const compareItems = (
  ours: ItemEntry,
  theirs: ItemEntry,
  base: ItemEntry | undefined,
) => {
  const sideOf = (field: keyof Labels) =>
    sideThatChanged(ours, theirs, base, ({item}) => (item as Track)[field]);
  const theirLabels = labelsOf(theirs.item);
  const taken: Labels = Object.fromEntries(
    [...WORDS, ...FILING]
      .filter(field => sideOf(field) === 'theirs')
      .map(field => [field, theirLabels[field]]),
  );
  return {
    taken,
    doWordsClash: WORDS.some(field => sideOf(field) === 'both'),
    content: sideThatChanged(ours, theirs, base, contentOf),
  };
};

const SLICE_VERTICES = 1000;

type Pace = () => Promise<void>;

/** Whether `whole` has all of `part`'s vertices, in order. */
const includes = async (whole: unknown[], part: unknown[], pace: Pace) => {
  let found = 0;
  for (let at = 0; at < whole.length && found < part.length; at++) {
    if (isEqual(whole[at], part[found])) found++;
    if (at % SLICE_VERTICES === 0) await pace();
  }
  return found === part.length;
};

/** A salvage starts a new segment after each stretch that it lost. */
const withoutSegments = (points: unknown[]) =>
  (points as TrackPoint[]).map(({lat, lon, ele, time}) => [
    lat,
    lon,
    ele,
    time,
  ]);

/** For content that both sides may have changed. Of two takes of one walk, the fuller stands. */
export const compareContent = async (
  ours: Item,
  theirs: Item,
  pace: Pace,
): Promise<Side> => {
  const [ourEntry, ourVertices] = hollowOut(ours);
  const [theirEntry, theirVertices] = hollowOut(theirs);
  if (ourVertices.length === theirVertices.length) {
    const isSame =
      isEqual(contentOf(ourEntry), contentOf(theirEntry)) &&
      (await includes(ourVertices, theirVertices, pace));
    return isSame ? 'ours' : 'both';
  }
  if (ours.kind !== 'track' || theirs.kind !== 'track') return 'both';
  const [a, b] = [ourVertices, theirVertices].map(withoutSegments);
  if (await includes(a, b, pace)) return 'ours';
  return (await includes(b, a, pace)) ? 'theirs' : 'both';
};
