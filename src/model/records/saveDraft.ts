import type {LatLon} from '@/model/geo/types';
import {
  itemOf,
  type Draft,
  type Drawable,
  type Vertex,
} from '@/model/records/draft';
import {
  groundHeightOf,
  isGroundHeight,
  type Ground,
} from '@/model/records/groundHeight';
import type {RecordChange} from '@/model/records/RecordStore';

/** Gives nothing for the places whose ground it cannot tell in time. */
export type LookUpGround = (
  places: LatLon[],
) => Promise<(Ground | undefined)[]>;

const verticesOf = (item: Drawable): Vertex[] => {
  if (item.kind === 'shape') return [];
  return item.kind === 'point' ? [item] : item.points;
};

/**
 * All of a draft as one change, with ground heights for what the user placed.
 * A point keeps a height of its own, which may have been surveyed.
 */
export const changeOfDraft = async (
  draft: Draft,
  lookUpGround: LookUpGround,
): Promise<RecordChange> => {
  const items = [itemOf(draft), ...draft.splitOff];
  const placed = items.flatMap(item =>
    verticesOf(item).filter(vertex => vertex.isPlaced),
  );
  const {item: before} = draft;
  const held = before.kind === 'point' ? before : undefined;
  const asked = held?.ele === undefined ? placed : [...placed, held];
  const grounds = placed.length ? await lookUpGround(asked) : [];
  const ownM =
    held?.ele !== undefined && !isGroundHeight(held.ele, grounds[placed.length])
      ? held.ele
      : undefined;
  const heightOf = new Map(
    placed.map((vertex, at) => [vertex, ownM ?? groundHeightOf(grounds[at])]),
  );

  const settle = <Place extends Vertex>(vertex: Place): Place =>
    vertex.isPlaced
      ? {...vertex, ele: heightOf.get(vertex), isPlaced: undefined}
      : vertex;
  return {
    items: items.map(item => {
      if (item.kind === 'shape') return item;
      if (item.kind === 'point') return settle(item);
      return {...item, points: item.points.map(settle)} as Drawable;
    }),
    remove: draft.joinedIds,
  };
};
