import {countOf, draftOf, itemOf, type Draft} from '@/model/records/draft';
import {joinLines, splitLine, type Line} from '@/model/records/splitJoin';
import type {Item} from '@/model/records/types';
import {waypointsIn} from '@/model/records/waypoints';

export const isLine = (item: Item): item is Line =>
  item.kind === 'track' || item.kind === 'route';

const selectedIndex = ({paths, selected}: Draft) =>
  selected ? countOf(paths.slice(0, selected.path)) + selected.index : -1;

const bendsBefore = (draft: Draft) =>
  waypointsIn(draft)
    .slice(0, selectedIndex(draft) + 1)
    .reduce((count, {leg}) => count + (leg?.bends.length ?? 0), 0);

export const canSplit = (draft: Draft) =>
  isLine(draft.item) &&
  selectedIndex(draft) > 0 &&
  selectedIndex(draft) < countOf(draft.paths) - 1;

/** The draft goes on with the part before the selected vertex. */
export const splitDraft = (
  draft: Draft,
  second: Pick<Item, 'id' | 'name'>,
): Draft => {
  const line = itemOf(draft);
  if (!isLine(line) || !canSplit(draft)) return draft;
  const [head, tail] = splitLine(
    line,
    selectedIndex(draft) + bendsBefore(draft),
  );
  return {
    ...draftOf(head),
    splitOff: [{...tail, ...second}, ...draft.splitOff],
    joinedIds: draft.joinedIds,
  };
};

export const joinDraft = (draft: Draft, other: Item): Draft => {
  const line = itemOf(draft);
  if (!isLine(line) || !isLine(other) || other.kind !== line.kind) return draft;
  const splitOff = draft.splitOff.filter(({id}) => id !== other.id);
  const isSaved = splitOff.length === draft.splitOff.length;
  return {
    ...draftOf(joinLines(line, other)),
    splitOff,
    joinedIds: isSaved ? [...draft.joinedIds, other.id] : draft.joinedIds,
  };
};
