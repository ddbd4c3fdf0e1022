import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {Unzip, UnzipInflate, unzipSync, Zip, ZipDeflate} from 'fflate';

import {UserError} from '@/model/errors/UserError';
import {checkSize} from '@/model/formats/limits';
import {joinBytes} from '@/model/formats/output';
import type {NamedFile, Pace} from '@/model/formats/types';

/** Small, because deflate can grow a thousandfold. */
const UNZIP_CHUNK_BYTES = 4096;
const ZIP_CHUNK_BYTES = 16_384;

/** macOS adds a hidden twin of each file. */
const isLitter = (name: string) => /(^|\/)(__MACOSX\/|\.[^./])/.test(name);

/** macOS writes UTF-8 names without marking them so. */
const filenameDecoder = (name: Uint8Array) => utf8toStringLoose(name);

const damaged = () => new UserError('transfer.errors.zip');

/** The unpacked size of each entry, as the archive's directory states it. */
export const listZip = (bytes: Uint8Array) => {
  const sizes = new Map<string, number>();
  try {
    unzipSync(bytes, {
      filenameDecoder,
      filter: ({name, originalSize}) => {
        if (!isLitter(name)) sizes.set(name, originalSize);
        return false;
      },
    });
  } catch {
    throw damaged();
  }
  return sizes;
};

/** Unpacks into memory only. Names come back with forward slashes. */
export const readZip = async (bytes: Uint8Array, pace: Pace) => {
  const sizes = listZip(bytes);
  checkSize([...sizes.values()].reduce((sum, size) => sum + size, 0));

  const files = new Map<string, NamedFile>();
  let unpacked = 0;
  const unzip = new Unzip(entry => {
    const size = sizes.get(entry.name);
    if (size === undefined) return;
    const name = entry.name.replace(/\\/g, '/');
    if (/^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i.test(name)) {
      throw new UserError('transfer.errors.zip_path', {value: entry.name});
    }
    if (/\ufffd.*\//.test(name) || files.has(entry.name)) {
      throw new UserError('transfer.errors.zip_names', {value: name});
    }
    checkSize((unpacked += size));
    const file = {name, bytes: new Uint8Array(size)};
    let filled = 0;
    entry.ondata = (error, data, isLast) => {
      if (error) throw damaged();
      // Throws if the entry is larger than the directory says.
      file.bytes.set(data, filled);
      filled += data.length;
      if (isLast && filled === size) files.set(entry.name, file);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  unzip.filenameDecoder = filenameDecoder;

  for (let start = 0; start < bytes.length; start += UNZIP_CHUNK_BYTES) {
    const end = start + UNZIP_CHUNK_BYTES;
    try {
      unzip.push(bytes.subarray(start, end), end >= bytes.length);
    } catch (error) {
      throw error instanceof UserError ? error : damaged();
    }
    await pace(start / bytes.length);
  }
  if (files.size < sizes.size) throw damaged();
  return [...files.values()];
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
