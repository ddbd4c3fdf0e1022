import {parse} from '@humanwhocodes/momoa';

import {UserError} from '@/model/errors/UserError';
import {faultAt} from '@/model/formats/faults';
import {placeAfter} from '@/model/formats/text';
import type {Pace} from '@/model/formats/types';

const PIECE_CHARACTERS = 16_384;
const MAX_DEPTH = 64;

/** Stands in a piece for what is parsed in another. */
const STAND_IN = '\0elsewhere';
const STAND_IN_JSON = JSON.stringify(STAND_IN);

/** What makes valid JSON of a piece from the middle of an array or object. */
const FRAMES: Record<string, [string, string] | undefined> = {
  '[': [`[${STAND_IN_JSON}`, ']'],
  '{': [`{${STAND_IN_JSON}:0`, '}'],
};

const syntaxFault = (text: string, at: number) => {
  const isAtEnd = at >= text.trimEnd().length;
  return faultAt(
    new UserError(`transfer.errors.${isAtEnd ? 'truncated' : 'json'}`),
    placeAfter(text.slice(0, at)),
  );
};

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

const parsePiece = (
  text: string,
  [from, to]: [number, number],
  before = '',
  after = '',
) => {
  const json = before + text.slice(from, to) + after;
  try {
    return JSON.parse(json);
  } catch {
    const at = from + faultOffset(json) - before.length;
    throw syntaxFault(text, Math.max(from, Math.min(at, to)));
  }
};

/**
 * Where a piece of an array or object ends: at the closing bracket, or once it
 * is long enough, at a comma or at the opening bracket of a member.
 */
const endOfPiece = (text: string, from: number) => {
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
    } else if (mark === ']' || mark === '}') {
      if (depth-- === 0) return at;
    }
    if (at > limit && depth > 0) return member;
    if (at > limit && mark === ',') return at;
  }
  return text.length;
};

/** Parses the value at `start`, and says where it ends. */
const parseValue = async (
  text: string,
  start: number,
  pace: Pace,
  depth = 0,
): Promise<{value: unknown; end: number}> => {
  const frame = FRAMES[text[start]];
  if (!frame) {
    return {value: parsePiece(text, [start, text.length]), end: text.length};
  }
  if (depth > MAX_DEPTH) throw syntaxFault(text, start);
  const [lead, closer] = frame;
  const members: unknown[] = [];
  for (let from = start; ;) {
    const isFirst = from === start;
    const end = endOfPiece(text, isFirst ? from + 1 : from);
    const isCut = text[end] === ',';
    const isNested = !!FRAMES[text[end]];
    const isLast = !isCut && !isNested;
    const piece = parsePiece(
      text,
      [from, isLast ? end + 1 : end],
      isFirst ? '' : lead,
      isLast ? '' : (isNested ? STAND_IN_JSON : '') + closer,
    );
    if (isFirst && isLast) return {value: piece, end: end + 1};

    const isArray = Array.isArray(piece);
    if (!isFirst && isArray) piece.shift();
    delete piece[STAND_IN];
    from = end;
    await pace(end / text.length);
    if (isNested) {
      const nested = await parseValue(text, end, pace, depth + 1);
      const key = isArray
        ? piece.length - 1
        : Object.keys(piece).find(name => piece[name] === STAND_IN)!;
      piece[key] = nested.value;
      from = nested.end;
    }
    members.push(...(isArray ? piece : Object.entries(piece)));
    if (isLast) {
      const entries = members as [string, unknown][];
      return {
        value: isArray ? members : Object.fromEntries(entries),
        end: end + 1,
      };
    }
  }
};

/** `JSON.parse` a piece at a time, handing the thread back between them. */
export const parseJson = async (text: string, pace: Pace) => {
  const {value, end} = await parseValue(text, text.search(/\S|$/), pace);
  parsePiece(text, [end, text.length], STAND_IN_JSON);
  return value;
};
