import {checkSizeInMemory} from '@/model/formats/limits';
import {joinBytes} from '@/model/formats/output';
import type {
  FileStream,
  NamedFile,
  Pace,
  SeekableFile,
} from '@/model/formats/types';

const READ_BYTES = 262_144;

export const inMemory = ({name, bytes}: NamedFile): SeekableFile => ({
  name,
  size: bytes.length,
  read: async (start, end) => bytes.subarray(start, end),
});

/** A file from start to end, or the part of it between two offsets. */
export const streamOf = (
  {name, size, read}: SeekableFile,
  start = 0,
  end = size,
): FileStream => ({
  name,
  size: end - start,
  open: () => {
    let at = start;
    return async () =>
      at < end ? read(at, (at = Math.min(end, at + READ_BYTES))) : undefined;
  },
});

/** Gives as many bytes as are asked for, and fewer only at the end. */
export const byteReader = (file: FileStream) => {
  const next = file.open();
  let held: Uint8Array = new Uint8Array(0);
  return async (length: number) => {
    const parts = [held];
    for (let count = held.length; count < length;) {
      const part = await next();
      if (!part) break;
      parts.push(part);
      count += part.length;
    }
    const bytes = parts.length > 1 ? joinBytes(parts) : held;
    held = bytes.subarray(length);
    return bytes.subarray(0, length);
  };
};

export const readWhole = async (file: FileStream, pace: Pace) => {
  checkSizeInMemory(file.size);
  const next = file.open();
  const bytes = new Uint8Array(file.size);
  let filled = 0;
  for (let part = await next(); part; part = await next()) {
    bytes.set(part, filled);
    filled += part.length;
    await pace();
  }
  return {name: file.name, bytes};
};
