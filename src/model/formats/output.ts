import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';

import {checkFileSize} from '@/model/formats/limits';
import type {Sink} from '@/model/formats/types';

const BATCH = 256;
const FLUSH_BYTES = 262_144;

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

export type Output = {
  put(bytes: Uint8Array): void;
  /** As UTF-8. */
  write(text: string): void;
  writeEach<Value>(
    values: Value[],
    format: (value: Value, index: number) => string,
  ): Promise<void>;
  /** Hands on what has built up, as well as handing the thread back. */
  pace(): Promise<void>;
  size(): number;
};

/** Lets `fill` write a file of any size, of which little is held at a time. */
export const writeFile = async (
  sink: Sink,
  pace: () => Promise<void>,
  fill: (out: Output) => Promise<void>,
) => {
  const parts: Uint8Array[] = [];
  let [size, flushed] = [0, 0];
  const flush = () => {
    checkFileSize((flushed = size));
    return sink(joinBytes(parts.splice(0)));
  };
  const out: Output = {
    put: bytes => {
      parts.push(bytes);
      size += bytes.length;
    },
    write: text => out.put(utf8fromStringLoose(text)),
    writeEach: (values, format) =>
      inBatches(values, out.pace, (batch, start) =>
        out.write(batch.map((value, at) => format(value, start + at)).join('')),
      ),
    pace: async () => {
      if (size - flushed >= FLUSH_BYTES) await flush();
      await pace();
    },
    size: () => size,
  };
  await fill(out);
  await flush();
};
