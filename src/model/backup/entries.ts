import type {Position} from 'geojson';

import {putTogether, takeApart} from '@/model/records/geometry';
import type {Item, Photo} from '@/model/records/types';
import type {Palette} from '@/model/relief/types';

/** An item with no more vertices than this carries them in its entry. */
export const INLINE_VERTICES = 50;
export const PART_VERTICES = 5000;
export const ENTRIES_A_PAGE = 64;

export type ItemEntry = {
  /** Every field, with its lists of vertices left empty. */
  item: Item;
  vertexCount: number;
  /** A shape's: how its vertices divide among its lists of positions. */
  pathLengths?: number[];
  /** Vertices as text: lines that are each a JSON list without its brackets. */
  vertices?: string;
  /** The digests of files that hold such text. */
  parts?: string[];
};

/** One record, as the backup lists it. */
export type Entry = ItemEntry | {photo: Photo} | {palette: Palette};

export const idOf = (entry: Entry) => {
  if ('item' in entry) return entry.item.id;
  return 'photo' in entry ? entry.photo.id : entry.palette.id;
};

export const partsOf = (entry: Entry | undefined) =>
  (entry as ItemEntry | undefined)?.parts ?? [];

/** A track that was still being recorded must not start to record again. */
export const closed = (item: Item): Item =>
  item.kind === 'track' ? {...item, state: 'done'} : item;

/** An item's entry without its vertices, and those vertices. */
export const hollowOut = (item: Item): [ItemEntry, unknown[]] => {
  if (item.kind === 'track' || item.kind === 'route') {
    const {points} = item;
    return [{item: {...item, points: []}, vertexCount: points.length}, points];
  }
  if (item.kind !== 'shape') return [{item, vertexCount: 0}, []];
  const {skeleton, positions} = takeApart(item.geometry);
  const {geometry, pathLengths} = skeleton;
  const vertexCount = positions.length;
  return [{item: {...item, geometry}, vertexCount, pathLengths}, positions];
};

export const fillIn = (
  {item, pathLengths = []}: Pick<ItemEntry, 'item' | 'pathLengths'>,
  vertices: unknown[],
): Item => {
  if ('points' in item) return {...item, points: vertices} as Item;
  if (item.kind !== 'shape') return item;
  const skeleton = {geometry: item.geometry, pathLengths};
  return {...item, geometry: putTogether(skeleton, vertices as Position[])};
};
