import {parse} from '@humanwhocodes/momoa';

import {UserError} from '@/model/errors/UserError';
import {faultAt} from '@/model/formats/faults';
import {placeAfter} from '@/model/formats/text';
import type {Pace} from '@/model/formats/types';

/** A stand-in for the part at this index, as it ends in the outline. */
type Part = {value: unknown; outlineEnd: number; textEnd: number};

const PACED_CHARACTERS = 8192;

const parsed = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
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

const syntaxFault = (text: string, outline: string, parts: Part[]) => {
  const at = faultOffset(outline);
  const before = parts.findLast(part => part.outlineEnd <= at);
  const inText = before ? at - before.outlineEnd + before.textEnd : at;
  const isAtEnd = inText >= text.trimEnd().length;
  return faultAt(
    new UserError(`transfer.errors.${isAtEnd ? 'truncated' : 'json'}`),
    placeAfter(text.slice(0, inText)),
  );
};

/**
 * `JSON.parse` that hands the thread back. Each object directly inside the
 * outermost one, such as a feature, is parsed alone; then the outline is.
 */
export const parseJson = async (text: string, pace: Pace) => {
  const parts: Part[] = [];
  const marks = /[{}"]|\\./g;
  let outline = '';
  let copied = 0;
  let start = 0;
  let depth = 0;
  let pacedAt = 0;
  let isInString = false;
  for (let mark = marks.exec(text); mark; mark = marks.exec(text)) {
    if (mark.index - pacedAt > PACED_CHARACTERS) {
      pacedAt = mark.index;
      await pace(pacedAt / text.length);
    }
    if (mark[0] === '"') isInString = !isInString;
    if (isInString) continue;
    if (mark[0] === '{' && ++depth === 2) start = mark.index;
    if (mark[0] === '}' && depth-- === 2) {
      const value = parsed(text.slice(start, marks.lastIndex));
      if (value === undefined) break;
      outline += `${text.slice(copied, start)}{"part":${parts.length}}`;
      copied = marks.lastIndex;
      parts.push({value, outlineEnd: outline.length, textEnd: copied});
    }
  }
  outline += text.slice(copied);

  const root = parsed(outline);
  if (root === undefined) throw syntaxFault(text, outline, parts);
  if (typeof root !== 'object' || !root || Array.isArray(root))
    return undefined;

  const restore = (member: unknown): unknown => {
    if (Array.isArray(member)) return member.map(restore);
    return member && typeof member === 'object'
      ? parts[(member as {part: number}).part].value
      : member;
  };
  return Object.fromEntries(
    Object.entries(root).map(([key, member]) => [key, restore(member)]),
  );
};
