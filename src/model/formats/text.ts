import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding.js';

import {UserError} from '@/model/errors/UserError';
import {faultAt} from '@/model/formats/faults';
import type {Pace} from '@/model/formats/types';

const CHUNK_BYTES = 4096;

export type TextPlace = {line: number; column: number};
const START: TextPlace = {line: 1, column: 1};

/** The place of the character that follows `text`. */
export const placeAfter = (text: string, from = START): TextPlace => {
  const lines = text.split(/\r\n?|\n/);
  return {
    line: from.line + lines.length - 1,
    column:
      lines[lines.length - 1].length + (lines.length > 1 ? 1 : from.column),
  };
};

/** The first characters of a file, enough to tell its format. */
export const openingText = (bytes: Uint8Array) =>
  new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8')
    .decode(bytes.subarray(0, 1024))
    .trimStart();

/** Hands over the text in pieces. Bytes that do not decode are an error. */
export const readText = async (
  bytes: Uint8Array,
  declared: string,
  pace: Pace,
  take: (piece: string) => void,
) => {
  const encoding = getBOMEncoding(bytes) ?? declared;
  const decoder = new TextDecoder(encoding, {fatal: true});
  let length = 0;
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const end = start + CHUNK_BYTES;
    let piece: string;
    try {
      piece = decoder.decode(bytes.subarray(start, end), {
        stream: end < bytes.length,
      });
    } catch {
      const text = new TextDecoder(encoding).decode(bytes.subarray(0, end));
      throw faultAt(
        new UserError('transfer.errors.encoding', {
          encoding: encoding.toUpperCase(),
        }),
        placeAfter(text.slice(0, text.indexOf('\ufffd', length))),
      );
    }
    length += piece.length;
    take(piece);
    await pace(start / bytes.length);
  }
};
