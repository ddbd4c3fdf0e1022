import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding.js';

import {UserError} from '@/model/errors/UserError';
import {faultAt} from '@/model/formats/faults';
import {byteReader} from '@/model/formats/streams';
import type {FileStream, Pace} from '@/model/formats/types';

const PIECE_BYTES = 8192;
const OPENING_BYTES = 1024;
const BAD_ENCODING = 'transfer.errors.encoding';

/** Gives the next piece of a text, and nothing at its end. */
export type NextText = () => Promise<string | undefined>;

/** The first characters of a file, enough to tell its format. */
export const openingOf = async (file: FileStream) => {
  const bytes = await byteReader(file)(OPENING_BYTES);
  const marked = getBOMEncoding(bytes);
  const text = new TextDecoder(marked ?? 'utf-8').decode(bytes).trimStart();
  return {text, marked};
};

const decoding = (
  file: FileStream,
  decoder: InstanceType<typeof TextDecoder>,
  pace: Pace,
): NextText => {
  const take = byteReader(file);
  let taken = 0;
  let offset = 0;
  let isAtEnd = false;
  return async () => {
    if (isAtEnd) return undefined;
    await pace(taken / file.size);
    const bytes = await take(PIECE_BYTES);
    taken += bytes.length;
    isAtEnd = bytes.length < PIECE_BYTES;
    try {
      const piece = decoder.decode(bytes, {stream: !isAtEnd});
      offset += piece.length;
      return piece;
    } catch {
      const encoding = decoder.encoding.toUpperCase();
      throw new UserError(BAD_ENCODING, {encoding, offset});
    }
  };
};

/** The line and column of a fault, whose offset counts characters. */
const placeOf = async ({key, values}: UserError, next: NextText) => {
  let left = Number(values.offset);
  let [line, column, last] = [1, 1, ''];
  for (let text = await next(); text !== undefined; text = await next()) {
    // A decoder says only which piece it failed in.
    const end =
      key === BAD_ENCODING ? text.indexOf('\ufffd', Math.max(0, left)) : left;
    const isHere = end >= 0 && end <= text.length;
    const lines = text
      .slice(
        last === '\r' && text[0] === '\n' ? 1 : 0,
        isHere ? end : undefined,
      )
      .split(/\r\n?|\n/);
    line += lines.length - 1;
    column = lines[lines.length - 1].length + (lines.length > 1 ? 1 : column);
    if (isHere) break;
    left -= text.length;
    last = text.slice(-1);
  }
  return {line, column};
};

/**
 * Lets `parse` pull the text in pieces. Lines are counted only after a fault,
 * by reading again up to its offset. Bytes that do not decode are a fault.
 */
export const readText = async <Result>(
  file: FileStream,
  encoding: string,
  pace: Pace,
  parse: (next: NextText) => Promise<Result>,
) => {
  try {
    return await parse(
      decoding(file, new TextDecoder(encoding, {fatal: true}), pace),
    );
  } catch (error) {
    if (!(error instanceof UserError && 'offset' in error.values)) throw error;
    const again = decoding(file, new TextDecoder(encoding), () => pace());
    throw faultAt(error, await placeOf(error, again));
  }
};
