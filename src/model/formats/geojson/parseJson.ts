import {parse} from '@humanwhocodes/momoa';

import {UserError} from '@/model/errors/UserError';
import {faultAt} from '@/model/formats/faults';
import {
  checkItemSize,
  checkNesting,
  checkPointCount,
} from '@/model/formats/limits';
import type {NextText} from '@/model/formats/text';

const PIECE_CHARACTERS = 16_384;

/** Stands in a piece for what is parsed in another. */
const STAND_IN = '\0elsewhere';
const STAND_IN_JSON = JSON.stringify(STAND_IN);

/** What makes valid JSON of a piece from the middle of an array or object. */
const FRAMES: Record<string, [string, string] | undefined> = {
  '[': [`[${STAND_IN_JSON}`, ']'],
  '{': [`{${STAND_IN_JSON}:0`, '}'],
};

const NOT_A_NUMBER = /"(?:[^"\\]|\\.)*"|-?(NaN|Infinity)/g;

/** Python writes NaN for an empty cell, which JSON has no word for. */
const withNulls = (json: string) =>
  json.includes('NaN') || json.includes('Infinity')
    ? json.replace(NOT_A_NUMBER, (whole, word) => (word ? 'null' : whole))
    : json;

/** `JSON.parse` names no position on Hermes. */
const faultOffset = (json: string) => {
  try {
    // A stray mark makes a text that is cut short fail at its very end.
    parse(`${json} @`);
    return 0;
  } catch (error) {
    const {message, offset = 0} = error as Error & {offset?: number};
    return /end of input/.test(message) ? json.length : offset;
  }
};

/**
 * Where a piece of an array or object ends: at the closing bracket, or once it
 * is long enough, at a comma or at the opening bracket of a member.
 */
const endOfPiece = (text: string, from: number, around: number) => {
  const limit = from + PIECE_CHARACTERS;
  let depth = 0;
  let member = from;
  for (let at = from; at < text.length; at++) {
    const mark = text[at];
    if (mark === '"') {
      while (++at < text.length && text[at] !== '"') {
        if (text[at] === '\\') at++;
      }
    } else if (mark === '[' || mark === '{') {
      if (depth++ === 0) member = at;
      checkNesting(around + depth);
    } else if (mark === ']' || mark === '}') {
      if (depth-- === 0) return at;
    }
    if (at > limit && depth > 0) return member;
    if (at > limit && mark === ',') return at;
  }
  return text.length;
};

type Take = (members: unknown[]) => Promise<void>;
/** Asked of each long member of the root object, with the members before it. */
type Divert = (key: string, root: Record<string, unknown>) => Take | undefined;

/**
 * `JSON.parse` a piece at a time. An array that `divert` takes is handed over
 * in parts, and left empty. Our own, because Hermes interprets JavaScript but
 * parses JSON natively: @streamparser/json took seven times as long there.
 */
export const parseJson = async (next: NextText, divert?: Divert) => {
  /** What has been read and not yet parsed, and how much came before it. */
  let text = '';
  let offset = 0;
  /** Where the values that are held in memory began, and their arrays. */
  let held = {from: 0, arrays: 0};
  let isAtEnd = false;

  const fill = async (length: number) => {
    while (text.length < length && !isAtEnd) {
      const piece = await next();
      isAtEnd = piece === undefined;
      text += piece ?? '';
    }
  };
  const drop = (length: number) => {
    text = text.slice(length);
    offset += length;
  };
  /** Tells whether anything is left. */
  const skipBlanks = async () => {
    do {
      await fill(PIECE_CHARACTERS);
      drop(text.search(/\S|$/));
    } while (!text && !isAtEnd);
    return text !== '';
  };
  const faultHere = (at: number) => {
    const isCut = isAtEnd && at >= text.trimEnd().length;
    const key = `transfer.errors.${isCut ? 'truncated' : 'json'}`;
    return faultAt(new UserError(key), {offset: offset + at});
  };

  const takePiece = (length: number, before = '', after = '') => {
    const json = withNulls(before + text.slice(0, length) + after);
    try {
      const piece = JSON.parse(json);
      held.arrays += json.split('[').length - 1;
      drop(length);
      return piece;
    } catch {
      const at = faultOffset(json) - before.length;
      throw faultHere(Math.max(0, Math.min(at, length, text.length)));
    }
  };

  const findEnd = async (from: number, depth: number) => {
    for (let wanted = 1.5 * PIECE_CHARACTERS; ; wanted *= 2) {
      await fill(wanted);
      try {
        const end = endOfPiece(text, from, depth);
        checkItemSize(offset + end - held.from);
        // Most arrays are positions. Each item's are counted exactly later.
        checkPointCount(held.arrays / 2);
        if (end < text.length || isAtEnd) return end;
      } catch (error) {
        throw faultAt(error, {offset});
      }
    }
  };

  const parseValue = async (depth: number, take?: Take): Promise<unknown> => {
    const frame = FRAMES[text[0]];
    if (!frame) return takePiece(text.length);
    const [lead, closer] = frame;
    const members: unknown[] = [];
    const asObject = (entries: unknown[]) =>
      Object.fromEntries(entries as [string, unknown][]);
    for (let isFirst = true; ; isFirst = false) {
      const end = await findEnd(isFirst ? 1 : 0, depth);
      const isNested = !!FRAMES[text[end]];
      const isLast = !isNested && text[end] !== ',';
      const piece = takePiece(
        isLast ? end + 1 : end,
        isFirst ? '' : lead,
        isLast ? '' : (isNested ? STAND_IN_JSON : '') + closer,
      );
      if (isFirst && isLast) return piece;

      const isArray = Array.isArray(piece);
      if (!isFirst && isArray) piece.shift();
      delete piece[STAND_IN];
      if (isNested && isArray) {
        piece[piece.length - 1] = await parseValue(depth + 1);
      } else if (isNested) {
        const key = Object.keys(piece).find(name => piece[name] === STAND_IN)!;
        const taker =
          depth === 1
            ? divert?.(key, {...asObject(members), ...piece})
            : undefined;
        piece[key] = await parseValue(depth + 1, taker);
      }
      if (take && isArray) {
        await take(piece);
        held = {from: offset, arrays: 0};
      } else members.push(...(isArray ? piece : Object.entries(piece)));
      if (isLast) return isArray ? members : asObject(members);
    }
  };

  await skipBlanks();
  const value = await parseValue(1);
  if (await skipBlanks()) throw faultHere(0);
  return value;
};
