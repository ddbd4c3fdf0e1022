import type {Position} from 'geojson';

import {distanceM} from '@/model/geo/sphere';
import {unionOf} from '@/model/geo/union';
import {trackStats} from '@/model/recording/trackStats';
import {putTogether, takeApart} from '@/model/records/geometry';
import {piecesOf, type Piece} from '@/model/records/outlines';
import type {ItemEdit} from '@/model/records/RecordStore';
import type {Item, ItemSummary, TrackPoint} from '@/model/records/types';
import {withoutNulls, type Pace, type Row} from '@/persistence/records/sql';

export const CHUNK_VERTICES = 250;

export const SUMMARY_COLUMNS = `id, folderId, kind, name, note, sort, isVisible,
  createdAt, state, isSimulated, distanceM, startedAt, endedAt, bounds, style`;

export type ItemRows = {items: Row[]; chunks: Row[]; pieces: Row[]};

/** Matches across case, full and half width, and hiragana and katakana. */
export const searchForm = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) - 0x60),
    );

/** The columns of the fields that are given. */
export const editedColumns = (edit: Omit<ItemEdit, 'id'>): Row => {
  const {folderId, name, note, sort, isVisible, style} = edit;
  return {
    ...(folderId !== undefined && {folderId}),
    ...(name !== undefined && {name, searchName: searchForm(name)}),
    ...(note !== undefined && {note}),
    ...(sort !== undefined && {sort}),
    ...(isVisible !== undefined && {isVisible: Number(isVisible)}),
    ...(style !== undefined && {style: JSON.stringify(style)}),
  };
};

/** A JSON list without its brackets, so that SQL can append to it. */
export const chunkBody = (vertices: unknown[]) =>
  JSON.stringify(vertices).slice(1, -1);

export const timeSpanOf = (points: TrackPoint[]) => {
  const isTimed = (point: TrackPoint) => point.time !== undefined;
  return {
    startedAt: points.find(isTimed)?.time ?? null,
    endedAt: points.findLast(isTimed)?.time ?? null,
  };
};

export const pieceRow = (
  itemId: string,
  {bounds, geometry, ...piece}: Piece,
): Row => ({itemId, ...piece, ...bounds, geometry: JSON.stringify(geometry)});

const contentOf = (item: Item): {detail: object; vertices: unknown[]} => {
  switch (item.kind) {
    case 'folder':
      return {detail: {}, vertices: []};
    case 'point': {
      const {lat, lon, ele, time, symbol} = item;
      return {detail: {lat, lon, ele, time, symbol}, vertices: []};
    }
    case 'track':
    case 'route':
      return {detail: {}, vertices: item.points};
    case 'shape': {
      const {skeleton, positions} = takeApart(item.geometry);
      return {detail: {source: item.source, skeleton}, vertices: positions};
    }
  }
};

const lengthOf = async (item: Item, pace: Pace) => {
  if (item.kind === 'track') return (await trackStats(item.points)).distanceM;
  if (item.kind !== 'route') return null;
  let lengthM = 0;
  for (let at = 1; at < item.points.length; at++) {
    lengthM += distanceM(item.points[at - 1], item.points[at]);
    if (at % CHUNK_VERTICES === 0) await pace();
  }
  return lengthM;
};

/** Adds all that is stored of an item to `rows`. */
export const addItemRows = async (rows: ItemRows, item: Item, pace: Pace) => {
  const {id, kind, createdAt, properties} = item;
  const {detail, vertices} = contentOf(item);
  for (let first = 0; first < vertices.length; first += CHUNK_VERTICES) {
    const body = chunkBody(vertices.slice(first, first + CHUNK_VERTICES));
    rows.chunks.push({itemId: id, first, body});
    await pace();
  }

  const pieces = await piecesOf(item, pace);
  for (const piece of pieces) {
    rows.pieces.push(pieceRow(id, piece));
    await pace();
  }

  const track = item.kind === 'track' ? item : undefined;
  rows.items.push({
    id,
    kind,
    createdAt,
    style: null,
    ...editedColumns(item),
    state: track?.state ?? null,
    isSimulated:
      track?.isSimulated === undefined ? null : Number(track.isSimulated),
    distanceM: await lengthOf(item, pace),
    ...timeSpanOf(track?.points ?? []),
    vertices: vertices.length,
    bounds: pieces.length
      ? JSON.stringify(unionOf(pieces.map(piece => piece.bounds)))
      : null,
    detail: JSON.stringify({...detail, properties}),
  });
};

export const summaryOfRow = (row: Row): ItemSummary => ({
  ...withoutNulls<ItemSummary>({
    ...row,
    isSimulated: row.isSimulated === null ? null : Boolean(row.isSimulated),
    bounds: JSON.parse(row.bounds as string),
    style: JSON.parse(row.style as string),
  }),
  folderId: row.folderId as string | null,
  isVisible: Boolean(row.isVisible),
});

export const itemOfRow = ({detail, ...row}: Row, vertices: unknown[]): Item => {
  const {bounds, distanceM, startedAt, endedAt, ...fields} = summaryOfRow(row);
  const {skeleton, ...rest} = JSON.parse(detail as string);
  const item = {...fields, ...rest};
  if (fields.kind === 'track' || fields.kind === 'route') {
    return {...item, points: vertices};
  }
  if (fields.kind !== 'shape') return item;
  return {...item, geometry: putTogether(skeleton, vertices as Position[])};
};
