import type {Position} from 'geojson';

import type {Job} from '@/model/async/pacer';
import {closed, hollowOut, idOf, type Entry} from '@/model/backup/entries';
import {unpackLines} from '@/model/backup/packing';
import type {Listed, Source} from '@/model/backup/sources';
import {BackupError, type Archive} from '@/model/backup/types';
import type {Item, Photo, TrackPoint} from '@/model/records/types';
import type {Palette} from '@/model/relief/types';

// The first release's archive: every record in one unencrypted file.

const FORMAT = 'offline-terrain-map-backup';
const LAST_VERSION = 2;
const RECORDS_A_BATCH = 64;
const VERTICES_A_BATCH = 20_000;

type Header = Pick<Archive, 'stamp' | 'savedAt' | 'firstLaunchAt'> & {
  format: string;
  version: number;
};

type Line =
  /** With `pathLengths`, it is a shape whose positions follow. */
  | {item: Item; pathLengths?: number[]}
  /** More of the item before. */
  | {points: TrackPoint[]}
  | {positions: Position[]}
  | {photo: Photo}
  | {palette: Palette};

const parse = <Value>(line: string): Value => {
  try {
    return JSON.parse(line);
  } catch {
    throw new BackupError('damaged');
  }
};

/** Checks the whole file, so that no damaged line is ever taken for a record. */
export const readPlainHeader = async (bytes: Uint8Array, job?: Job) => {
  let header: Header | undefined;
  await unpackLines(bytes, job, line => (header ??= parse<Header>(line)));
  if (header?.format !== FORMAT) throw new BackupError('damaged');
  if (header.version > LAST_VERSION) throw new BackupError('newer');
  return header;
};

export const readPlainRecords =
  (bytes: Uint8Array): Source['read'] =>
  async (take, job) => {
    const batch: Listed[] = [];
    let batchVertices = 0;
    let last: {entry: Entry; vertices: unknown[]} | undefined;
    let isHeader = true;

    const closeLast = async () => {
      if (!last) return;
      const {entry, vertices} = last;
      if ('item' in entry) entry.vertexCount = vertices.length;
      batch.push({id: idOf(entry), entry, vertices: async () => vertices});
      batchVertices += vertices.length;
      if (batch.length < RECORDS_A_BATCH && batchVertices < VERTICES_A_BATCH) {
        return;
      }
      batchVertices = 0;
      await take(batch.splice(0));
    };

    await unpackLines(bytes, job, async text => {
      if (isHeader) return (isHeader = false);
      const line = parse<Line>(text);
      if ('points' in line) return last?.vertices.push(...line.points);
      if ('positions' in line) return last?.vertices.push(...line.positions);
      await closeLast();
      if (!('item' in line)) return (last = {entry: line, vertices: []});
      const [entry, vertices] = hollowOut(closed(line.item));
      if (line.pathLengths) entry.pathLengths = line.pathLengths;
      last = {entry, vertices};
    });
    await closeLast();
    await take(batch);
  };
