import {TextDecoder} from '@exodus/bytes/encoding.js';
import {buf as crc32} from 'crc-32';
import {Inflate} from 'fflate';

import {UserError} from '@/model/errors/UserError';
import {checkItemCount, checkSizeInMemory} from '@/model/formats/limits';
import {joinBytes} from '@/model/formats/output';
import {byteReader, streamOf} from '@/model/formats/streams';
import type {FileStream, Pace, SeekableFile} from '@/model/formats/types';

// fflate inflates, but the directory is read here: the zip libraries that run
// on Hermes need the whole archive in memory. Offsets are from APPNOTE.TXT.
const END_MARK = 0x06054b50;
const END_BYTES = 22;
const MAX_COMMENT_BYTES = 65_535;
const ZIP64_LOCATOR_MARK = 0x07064b50;
const ZIP64_FIELD = 1;
const UNICODE_NAME_FIELD = 0x7075;
const IN_ZIP64 = 0xffffffff;
const ENTRY_MARK = 0x02014b50;
const [STORED, DEFLATED] = [0, 8];
const PACKED_STEP_BYTES = 2048;

/** What macOS and Windows add to a folder unasked. */
const LITTER = /(^|\/)(__MACOSX\/|\.[^./]|(Thumbs\.db|desktop\.ini)$)/;
const LEAVES_ARCHIVE = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

const damaged = () => new UserError('transfer.errors.zip');

const fieldsOf = (bytes: Uint8Array) => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const within = (at: number, length: number) => {
    if (at + length > bytes.length) throw damaged();
    return at;
  };
  const u32 = (at: number) => view.getUint32(within(at, 4), true);
  return {
    u16: (at: number) => view.getUint16(within(at, 2), true),
    u32,
    u64: (at: number) => u32(at) + u32(at + 4) * 2 ** 32,
  };
};

const readRange = (zip: SeekableFile, start: number, length: number) => {
  if (start + length > zip.size) throw damaged();
  return zip.read(start, start + length);
};

const readDirectory = async (zip: SeekableFile) => {
  const length = Math.min(zip.size, END_BYTES + MAX_COMMENT_BYTES);
  const tail = fieldsOf(await readRange(zip, zip.size - length, length));
  let at = length - END_BYTES;
  while (at >= 0 && tail.u32(at) !== END_MARK) at--;
  if (at < 0) throw damaged();
  let [size, start] = [tail.u32(at + 12), tail.u32(at + 16)];
  if (at >= 20 && tail.u32(at - 20) === ZIP64_LOCATOR_MARK) {
    const end = fieldsOf(await readRange(zip, tail.u64(at - 12), 56));
    [size, start] = [end.u64(40), end.u64(48)];
  }
  if (start + size > zip.size) throw damaged();
  checkSizeInMemory(size);
  return readRange(zip, start, size);
};

/** Japanese Windows writes Shift_JIS and macOS UTF-8, and neither says so. */
const decodeName = (bytes: Uint8Array) => {
  const name = new TextDecoder().decode(bytes);
  return name.includes('\ufffd')
    ? new TextDecoder('shift_jis').decode(bytes)
    : name;
};

const readEntry = (bytes: Uint8Array) => {
  const {u16, u32, u64} = fieldsOf(bytes);
  if (u32(0) !== ENTRY_MARK) throw damaged();
  const extraStart = 46 + u16(28);
  const extraEnd = extraStart + u16(30);
  let name = bytes.subarray(46, extraStart);
  let numbers = [u32(24), u32(20), u32(42)];
  for (let at = extraStart; at + 4 <= extraEnd; at += 4 + u16(at + 2)) {
    let wide = at - 4;
    if (u16(at) === ZIP64_FIELD) {
      numbers = numbers.map(n => (n === IN_ZIP64 ? u64((wide += 8)) : n));
    } else if (u16(at) === UNICODE_NAME_FIELD) {
      name = bytes.subarray(at + 9, at + 4 + u16(at + 2));
    }
  }
  const [size, packedSize, offset] = numbers;
  return {
    name: decodeName(name)
      .replace(/\\/g, '/')
      .replace(/(^|\/)(\.\/)+/g, '$1')
      .normalize(),
    isEncrypted: u16(8) % 2 === 1,
    method: u16(10),
    checksum: u32(16),
    size,
    packedSize,
    offset,
    entryBytes: extraEnd + u16(32),
  };
};

/** Unpacks as it is read, and fails at its end if it is not what it should be. */
const openEntry = (zip: SeekableFile, entry: ReturnType<typeof readEntry>) => {
  const {method, offset, packedSize} = entry;
  const parts: Uint8Array[] = [];
  const inflate = new Inflate(part => parts.push(part));
  let take: ReturnType<typeof byteReader> | undefined;
  let [taken, size, checksum] = [0, 0, 0];
  return async () => {
    if (!take) {
      if (entry.isEncrypted || (method !== STORED && method !== DEFLATED)) {
        throw damaged();
      }
      const {u16} = fieldsOf(await readRange(zip, offset, 30));
      const start = offset + 30 + u16(26) + u16(28);
      if (start + packedSize > zip.size) throw damaged();
      take = byteReader(streamOf(zip, start, start + packedSize));
    }
    const packed = await take(PACKED_STEP_BYTES);
    if (packed.length === 0) return undefined;
    const isLast = (taken += packed.length) === packedSize;
    try {
      if (method === STORED) parts.push(packed);
      else inflate.push(packed, isLast);
    } catch {
      throw damaged();
    }
    const bytes = joinBytes(parts.splice(0));
    size += bytes.length;
    checksum = crc32(bytes, checksum);
    const isWhole = size === entry.size && checksum >>> 0 === entry.checksum;
    if (size > entry.size || (isLast && !isWhole)) throw damaged();
    return bytes;
  };
};

/** An archive's files, unread. The name of a directory ends in a slash. */
export const listZip = async (zip: SeekableFile, pace: Pace) => {
  const directory = await readDirectory(zip);
  const files: FileStream[] = [];
  for (let at = 0; at < directory.length;) {
    const entry = readEntry(directory.subarray(at));
    const {name, size} = entry;
    at += entry.entryBytes;
    if (LEAVES_ARCHIVE.test(name)) {
      throw new UserError('transfer.errors.zip_path', {value: name});
    }
    if (LITTER.test(name)) continue;
    checkItemCount(files.push({name, size, open: () => openEntry(zip, entry)}));
    await pace();
  }
  return files;
};
