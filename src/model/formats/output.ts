import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';

import type {Pace} from '@/model/formats/types';

const BATCH = 256;

/** Characters that XML 1.0 cannot hold even escaped. GDB ends text at NUL. */
export const CONTROL_CHARACTERS = /[\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g;

export const joinBytes = (parts: Uint8Array[]) => {
  const whole = new Uint8Array(parts.reduce((sum, p) => sum + p.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
};

/** Takes a long list a batch at a time, handing the thread back between. */
export const inBatches = async <Value>(
  values: Value[],
  pace: () => Promise<void>,
  take: (batch: Value[], start: number) => void,
) => {
  for (let start = 0; start < values.length; start += BATCH) {
    take(values.slice(start, start + BATCH), start);
    await pace();
  }
};

/** A UTF-8 file, built in pieces so that no one string holds all of it. */
export const createTextOutput = (pace: Pace) => {
  const parts: Uint8Array[] = [];
  const write = (text: string) => void parts.push(utf8fromStringLoose(text));
  return {
    write,
    writeEach: <Value>(
      values: Value[],
      format: (value: Value, index: number) => string,
    ) =>
      inBatches(values, pace, (batch, start) =>
        write(batch.map((value, at) => format(value, start + at)).join('')),
      ),
    bytes: () => joinBytes(parts),
  };
};

export type TextOutput = ReturnType<typeof createTextOutput>;
