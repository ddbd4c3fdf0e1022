import {TextDecoder} from '@exodus/bytes/encoding.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {buf as crc32} from 'crc-32';
import {Gunzip, Gzip} from 'fflate';

import {isCancellation} from '@/model/async/cancellation';
import {createPacer, type Job} from '@/model/async/pacer';
import {
  createLineReader,
  linesOf,
  type Line,
} from '@/model/backup/archiveLines';
import {BackupError} from '@/model/backup/types';
import {joinBytes} from '@/model/formats/output';
import type {Item, Photo} from '@/model/records/types';
import type {Palette} from '@/model/relief/types';

const FORMAT = 'offline-terrain-map-backup';
export const FORMAT_VERSION = 2;
const PACKED_SLICE_BYTES = 2048;
/** fflate compresses once 8 kB wait, so small slices keep each step near that. */
const PLAIN_SLICE_BYTES = 2048;
const GZIP_TRAILER_BYTES = 8;

export type Archive = {
  /** Tells this upload from every other. */
  stamp: string;
  savedAt: number;
  firstLaunchAt?: number;
  /** Folders come before their contents. */
  items: Item[];
  /** A photo's id is its remote key. */
  photos: Photo[];
  palettes: Palette[];
};

type Header = Pick<Archive, 'stamp' | 'savedAt' | 'firstLaunchAt'> & {
  format: string;
  version: number;
};

/** Gzip of one JSON object a line, so that it is made and read in small steps. */
export const packArchive = async (archive: Archive, job?: Job) => {
  const {items, photos, palettes, ...identity} = archive;
  const pace = createPacer(job);
  const parts: Uint8Array[] = [];
  const gzip = new Gzip({level: 1, mem: 4, mtime: 0}, part => parts.push(part));
  const write = async (line: Header | Line) => {
    const bytes = utf8fromStringLoose(`${JSON.stringify(line)}\n`);
    for (let at = 0; at < bytes.length; at += PLAIN_SLICE_BYTES) {
      gzip.push(bytes.subarray(at, at + PLAIN_SLICE_BYTES));
      await pace();
    }
  };

  await write({format: FORMAT, version: FORMAT_VERSION, ...identity});
  // Until its first block, fflate saves up 96 kB and compresses that at once.
  gzip.flush();
  for (const item of items) for (const line of linesOf(item)) await write(line);
  for (const photo of photos) await write({photo});
  for (const palette of palettes) await write({palette});
  gzip.push(new Uint8Array(), true);
  return joinBytes(parts);
};

const readLines = async (
  bytes: Uint8Array,
  job: Job | undefined,
  take: (line: string) => void,
) => {
  const pace = createPacer(job);
  const decoder = new TextDecoder();
  let checksum = 0;
  let unfinished = '';
  const gunzip = new Gunzip(part => {
    checksum = crc32(part, checksum);
    const lines = decoder.decode(part, {stream: true}).split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop() ?? '';
    lines.forEach(take);
  });
  for (let at = 0; at < bytes.length; at += PACKED_SLICE_BYTES) {
    const end = at + PACKED_SLICE_BYTES;
    gunzip.push(bytes.subarray(at, end), end >= bytes.length);
    await pace(at / bytes.length);
  }
  // fflate does not check gzip's own checksum.
  const trailer = new Uint8Array(bytes.subarray(-GZIP_TRAILER_BYTES));
  if (checksum !== new DataView(trailer.buffer).getInt32(0, true)) {
    throw new BackupError('damaged');
  }
};

const identityIn = ({format, version, ...identity}: Header) => {
  if (format !== FORMAT) throw new BackupError('damaged');
  if (version > FORMAT_VERSION) throw new BackupError('newer');
  return identity;
};

export const unpackArchive = async (
  bytes: Uint8Array,
  job?: Job,
): Promise<Archive> => {
  const reader = createLineReader();
  let identity: ReturnType<typeof identityIn> | undefined;
  try {
    await readLines(bytes, job, line => {
      if (identity) reader.add(JSON.parse(line));
      else identity = identityIn(JSON.parse(line));
    });
  } catch (error) {
    if (error instanceof BackupError || isCancellation(error)) throw error;
    throw new BackupError('damaged');
  }
  if (!identity) throw new BackupError('damaged');
  return {...identity, ...reader.finish()};
};
