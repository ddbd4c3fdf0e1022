import type {Item, Point, Route, Track} from '@/model/records/types';

export type Target = Point | Route | Track;

/** What guidance follows for this item, if it can be followed. */
export const targetOf = (item: Item | undefined): Target | undefined =>
  item?.kind === 'folder' || item?.kind === 'shape' ? undefined : item;
