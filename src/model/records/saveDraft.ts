import type {LatLon} from '@/model/geo/types';
import {
  itemOf,
  type Draft,
  type Drawable,
  type Vertex,
} from '@/model/records/draft';
import type {RecordChange} from '@/model/records/RecordStore';

/** Undefined where the height of the ground is not known. */
export type LookUpHeights = (
  places: LatLon[],
) => Promise<(number | undefined)[]>;

const verticesOf = (item: Drawable): Vertex[] => {
  if (item.kind === 'shape') return [];
  return item.kind === 'point' ? [item] : item.points;
};

/** All of a draft as one change, with ground heights for what the user placed. */
export const changeOfDraft = async (
  draft: Draft,
  lookUpHeights: LookUpHeights,
): Promise<RecordChange> => {
  const items = [itemOf(draft), ...draft.splitOff];
  const placed = items.flatMap(item =>
    verticesOf(item).filter(vertex => vertex.isPlaced),
  );
  const heights = placed.length ? await lookUpHeights(placed) : [];
  const heightOf = new Map(placed.map((vertex, at) => [vertex, heights[at]]));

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
