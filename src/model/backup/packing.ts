import {TextDecoder} from '@exodus/bytes/encoding.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {buf as crc32} from 'crc-32';
import {Gunzip, Gzip} from 'fflate';

import {createPacer, type Job} from '@/model/async/pacer';
import {BackupError} from '@/model/backup/types';
import {joinBytes} from '@/model/formats/output';

const PACKED_SLICE_BYTES = 2048;
/** fflate compresses once 8 kB wait, so small slices keep each step near that. */
const PLAIN_SLICE_BYTES = 2048;
const GZIP_TRAILER_BYTES = 8;

/** Gzip, made in small steps. */
export const packText = async (text: string, job?: Job) => {
  const pace = createPacer(job);
  const parts: Uint8Array[] = [];
  const gzip = new Gzip({level: 1, mem: 4, mtime: 0}, part => parts.push(part));
  const bytes = utf8fromStringLoose(text);
  for (let at = 0; at < bytes.length; at += PLAIN_SLICE_BYTES) {
    const end = at + PLAIN_SLICE_BYTES;
    gzip.push(bytes.subarray(at, end));
    // Until its first block, fflate saves up 96 kB and compresses that at once.
    if (at === 0 && end < bytes.length) gzip.flush();
    await pace();
  }
  gzip.push(new Uint8Array(), true);
  return joinBytes(parts);
};

/** Hands over the lines of gzipped text, holding few at a time. Its end tells whether they were whole. */
export const unpackLines = async (
  bytes: Uint8Array,
  job: Job | undefined,
  take: (line: string) => unknown,
) => {
  const pace = createPacer(job);
  const decoder = new TextDecoder();
  const waiting: string[] = [];
  let checksum = 0;
  let unfinished = '';
  const gunzip = new Gunzip(part => {
    checksum = crc32(part, checksum);
    const lines = decoder.decode(part, {stream: true}).split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop() ?? '';
    for (const line of lines) waiting.push(line);
  });
  for (let at = 0; at < bytes.length; at += PACKED_SLICE_BYTES) {
    const end = at + PACKED_SLICE_BYTES;
    try {
      gunzip.push(bytes.subarray(at, end), end >= bytes.length);
    } catch {
      throw new BackupError('damaged');
    }
    for (const line of waiting.splice(0)) await take(line);
    await pace(at / bytes.length);
  }
  // fflate does not check gzip's own checksum.
  const trailer = new Uint8Array(bytes.subarray(-GZIP_TRAILER_BYTES));
  const isWhole =
    trailer.length === GZIP_TRAILER_BYTES &&
    checksum === new DataView(trailer.buffer).getInt32(0, true);
  if (!isWhole) throw new BackupError('damaged');
  if (unfinished) await take(unfinished);
};
