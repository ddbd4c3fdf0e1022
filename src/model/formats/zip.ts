import {buf as crc32} from 'crc-32';
import {convert, orders as encodings} from 'encoding-japanese';
import {Zip, ZipDeflate} from 'fflate';
import JSZip from 'jszip';

import {UserError} from '@/model/errors/UserError';
import {checkSize} from '@/model/formats/limits';
import {joinBytes} from '@/model/formats/output';
import type {NamedFile, Pace} from '@/model/formats/types';

/** With what JSZip's types leave out. An empty entry states no size. */
type Entry = JSZip.JSZipObject & {
  _data: {uncompressedSize?: number; crc32?: number};
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
};

const ZIP_CHUNK_BYTES = 16_384;

/** What macOS and Windows add to a folder unasked. */
const isLitter = (name: string) =>
  /(^|[/\\])(__MACOSX\/|\.[^./\\]|(Thumbs\.db|desktop\.ini)$)/.test(name);

// Japanese Windows writes Shift_JIS and macOS UTF-8, and neither says so. With
// its whole list, the library takes some Shift_JIS names for EUC-JP.
encodings.splice(0, Infinity, 'UTF8', 'SJIS');

const decodeFileName = (name: unknown) =>
  convert(name as Uint8Array, {to: 'UNICODE', type: 'string'});

const damaged = () => new UserError('transfer.errors.zip');

/** Reads the archive's directory alone. fflate's reader hides the checksums. */
export const listZip = async (bytes: Uint8Array) => {
  const {files} = await JSZip.loadAsync(bytes, {decodeFileName}).catch(() => {
    throw damaged();
  });
  return (Object.values(files) as Entry[]).filter(({name}) => !isLitter(name));
};

/** JSZip reads sizes as signed, so those from 2 GB would pass the limit. */
const sizeOf = (entry: Entry) => (entry._data.uncompressedSize ?? 0) >>> 0;

/** JSZip's own check of checksums could be neither paced nor cancelled. */
const unpack = (entry: Entry, pace: (filled: number) => Promise<void>) =>
  new Promise<Uint8Array>((resolve, reject) => {
    const bytes = new Uint8Array(sizeOf(entry));
    let filled = 0;
    let checksum = 0;
    const stream = entry.internalStream('uint8array');
    stream
      .on('data', data => {
        stream.pause();
        if (filled + data.length > bytes.length) return reject(damaged());
        bytes.set(data, filled);
        filled += data.length;
        checksum = crc32(data, checksum);
        pace(filled).then(() => stream.resume(), reject);
      })
      .on('error', () => reject(damaged()))
      .on('end', () =>
        checksum === (entry._data.crc32 ?? 0)
          ? resolve(bytes)
          : reject(damaged()),
      )
      .resume();
  });

/** Unpacks into memory only. Names come back with forward slashes. */
export const readZip = async (
  bytes: Uint8Array,
  pace: Pace,
  isWanted: (name: string) => boolean = () => true,
) => {
  const entries = (await listZip(bytes)).filter(({name}) => isWanted(name));
  const total = entries.reduce((sum, entry) => sum + sizeOf(entry), 0);
  checkSize(total);

  const files: NamedFile[] = [];
  let done = 0;
  for (const entry of entries) {
    const name = (entry.unsafeOriginalName ?? entry.name).replace(/\\/g, '/');
    if (/^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i.test(name)) {
      throw new UserError('transfer.errors.zip_path', {value: name});
    }
    const before = done;
    files.push({
      name: name.replace(/(^|\/)(\.\/)+/g, '$1').normalize(),
      bytes: await unpack(entry, filled =>
        pace((before + filled) / (total || 1)),
      ),
    });
    done += sizeOf(entry);
  }
  return files;
};

/** A name that ends in a slash makes a directory. */
export const writeZip = async (files: NamedFile[], pace: Pace) => {
  const parts: Uint8Array[] = [];
  const zip = new Zip((error, data) => {
    if (error) throw error;
    parts.push(data);
  });
  for (const {name, bytes} of files) {
    const entry = new ZipDeflate(name, {level: 3});
    zip.add(entry);
    for (let start = 0; start < bytes.length; start += ZIP_CHUNK_BYTES) {
      entry.push(bytes.subarray(start, start + ZIP_CHUNK_BYTES));
      await pace();
    }
    entry.push(new Uint8Array(0), true);
  }
  zip.end();
  return joinBytes(parts);
};
