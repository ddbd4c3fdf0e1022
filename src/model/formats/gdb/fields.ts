import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';

import {UserError} from '@/model/errors/UserError';
import {DEGREES_PER_UNIT, gdbSeconds} from '@/model/formats/gdb/layout';
import {CONTROL_CHARACTERS} from '@/model/formats/output';
import {checkLatitude, UNKNOWN_HEIGHT_M} from '@/model/formats/values';
import type {LatLon} from '@/model/geo/types';

export type TextReader = {decode(bytes: Uint8Array): string};

/** Reads GDB's little-endian fields in turn, never past the end. */
export const fieldReader = (bytes: Uint8Array, decoder: TextReader) => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let at = 0;
  const skip = (length: number) => {
    if (length < 0 || at + length > bytes.length) {
      throw new UserError('transfer.errors.damaged');
    }
    return (at += length) - length;
  };
  const u8 = () => bytes[skip(1)];
  const i32 = () => view.getInt32(skip(4), true);
  const u32 = () => view.getUint32(skip(4), true);
  const measure = () => {
    const value = u8() === 1 ? view.getFloat64(skip(8), true) : NaN;
    return Math.abs(value) < UNKNOWN_HEIGHT_M ? value : undefined;
  };
  return {
    skip,
    u8,
    i32,
    u32,
    measure,
    count: () => {
      const count = u32();
      if (count > bytes.length) throw new UserError('transfer.errors.damaged');
      return count;
    },
    text: () => {
      const start = skip(bytes.indexOf(0, at) - at);
      return decoder.decode(bytes.subarray(start, skip(1)));
    },
    place: (): LatLon => ({
      lat: checkLatitude(i32() * DEGREES_PER_UNIT),
      lon: i32() * DEGREES_PER_UNIT,
    }),
    time: () => (u8() === 1 ? u32() * 1000 || undefined : undefined),
  };
};

export type FieldReader = ReturnType<typeof fieldReader>;

export const fieldWriter = () => {
  let bytes = new Uint8Array(1024);
  let view = new DataView(bytes.buffer);
  let length = 0;
  /** May replace `bytes` and `view`, so call it before reading either. */
  const reserve = (size: number) => {
    if (length + size > bytes.length) {
      const grown = new Uint8Array((length + size) * 2);
      grown.set(bytes);
      bytes = grown;
      view = new DataView(grown.buffer);
    }
    return (length += size) - size;
  };
  const raw = (values: ArrayLike<number>) => {
    const at = reserve(values.length);
    bytes.set(values, at);
  };
  const zeros = (count: number) => void reserve(count);
  // Values of 2³¹ and more wrap, as unsigned times and longitude 180 must.
  const i32 = (value: number) => {
    const at = reserve(4);
    view.setInt32(at, value, true);
  };
  return {
    raw,
    zeros,
    i32,
    text: (value: string) => {
      raw(utf8fromStringLoose(value.replace(CONTROL_CHARACTERS, '')));
      zeros(1);
    },
    place: ({lat, lon}: LatLon) => {
      i32(Math.round(lat / DEGREES_PER_UNIT));
      i32(Math.round(lon / DEGREES_PER_UNIT));
    },
    measure: (value?: number) => {
      if (value === undefined) return zeros(1);
      const at = reserve(9);
      bytes[at] = 1;
      view.setFloat64(at + 1, value, true);
    },
    time: (time?: number) => {
      const seconds = gdbSeconds(time);
      if (seconds === undefined) return zeros(1);
      raw([1]);
      i32(seconds);
    },
    /** Starts a record, and returns the way to end it. */
    record: (type: string) => {
      const start = reserve(5);
      bytes[start + 4] = type.charCodeAt(0);
      return () => view.setUint32(start, length - start - 5, true);
    },
    /** What has been written since the last call. */
    take: () => {
      const taken = bytes.slice(0, length);
      bytes.fill(0, 0, length);
      length = 0;
      return taken;
    },
  };
};

export type FieldWriter = ReturnType<typeof fieldWriter>;
