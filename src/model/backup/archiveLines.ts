import type {Position} from 'geojson';

import {BackupError} from '@/model/backup/types';
import {putTogether, takeApart} from '@/model/records/geometry';
import type {Item, Photo, TrackPoint} from '@/model/records/types';
import type {Palette} from '@/model/relief/types';

const VERTICES_A_LINE = 250;

export type Line =
  /** With `pathLengths`, it is a shape whose positions follow. */
  | {item: Item; pathLengths?: number[]}
  /** More of the item before. */
  | {points: TrackPoint[]}
  | {positions: Position[]}
  | {photo: Photo}
  | {palette: Palette};

function* slicesOf<Vertex>(vertices: Vertex[]) {
  for (let at = 0; at < vertices.length; at += VERTICES_A_LINE) {
    yield vertices.slice(at, at + VERTICES_A_LINE);
  }
}

/** An item in pieces that are each quick to encode. */
export function* linesOf(item: Item): Generator<Line> {
  if (item.kind === 'track' || item.kind === 'route') {
    yield {item: {...item, points: []}};
    for (const points of slicesOf(item.points as TrackPoint[])) yield {points};
    return;
  }
  if (item.kind !== 'shape') return yield {item};
  const {skeleton, positions: all} = takeApart(item.geometry);
  if (all.length <= VERTICES_A_LINE) return yield {item};
  const {geometry, pathLengths} = skeleton;
  yield {item: {...item, geometry}, pathLengths};
  for (const positions of slicesOf(all)) yield {positions};
}

/** Gathers lines, of any version so far, into records. */
export const createLineReader = () => {
  const items: Item[] = [];
  const photos: Photo[] = [];
  const palettes: Palette[] = [];
  let apart: {pathLengths: number[]; positions: Position[]} | undefined;

  const closeShape = () => {
    const last = items.at(-1);
    if (!apart || last?.kind !== 'shape') return;
    const {pathLengths, positions} = apart;
    last.geometry = putTogether({...last, pathLengths}, positions);
    apart = undefined;
  };

  return {
    add: (line: Line) => {
      if ('positions' in line && apart) {
        return void apart.positions.push(...line.positions);
      }
      closeShape();
      const last = items.at(-1);
      if ('item' in line) {
        const {item, pathLengths} = line;
        items.push(item);
        apart = pathLengths && {pathLengths, positions: []};
      } else if ('photo' in line) photos.push(line.photo);
      else if ('palette' in line) palettes.push(line.palette);
      else if ('points' in line && last && 'points' in last) {
        last.points.push(...line.points);
      } else throw new BackupError('damaged');
    },
    finish: () => {
      closeShape();
      return {items, photos, palettes};
    },
  };
};
