import {normalizeEncoding} from '@exodus/bytes/encoding.js';
import {SaxesParser} from 'saxes';

import {UserError} from '@/model/errors/UserError';
import {badValue, faultAt} from '@/model/formats/faults';
import {openingText, placeAfter, readText} from '@/model/formats/text';
import type {Pace} from '@/model/formats/types';

/** What to do with an element. Children are named without their prefix. */
export type XmlRule = {
  open?: (attributes: Record<string, string>) => void;
  /** Takes the trimmed text, that of any markup inside included. */
  text?: (text: string) => void;
  close?: () => void;
  children?: Record<string, XmlRule>;
};

const IGNORED: XmlRule = {};
// A declaration that reads as ASCII is not in UTF-16, whatever it says.
const DECLARATION = /^<\?xml[^>]*encoding\s*=\s*["'](?!utf-?16)([^"']+)/i;
const BARE_AMPERSAND = /&(?!#?\w+;)/;

const declaredEncoding = (bytes: Uint8Array) => {
  const label = DECLARATION.exec(openingText(bytes))?.[1] ?? 'utf-8';
  const encoding = normalizeEncoding(label);
  if (encoding && encoding !== 'replacement') return encoding;
  throw faultAt(badValue('transfer.errors.unknown_encoding', label), {
    line: 1,
    column: 1,
  });
};

const explain = (message: string, isAtEnd: boolean) => {
  if (isAtEnd) return new UserError('transfer.errors.truncated');
  if (/entity/.test(message)) return new UserError('transfer.errors.entity');
  if (/close tag|closing tag/.test(message)) {
    return new UserError('transfer.errors.unmatched_tag');
  }
  return new UserError('transfer.errors.xml', {
    detail: message.replace(/^\d+:\d+: |\.$/g, ''),
  });
};

/**
 * Streams a document through rules, starting with those for its root. A rule's
 * error gains its element's line and column. Entities are never expanded.
 */
export const readXml = async (
  bytes: Uint8Array,
  roots: Record<string, XmlRule>,
  pace: Pace,
) => {
  const parser = new SaxesParser();
  const rules: XmlRule[] = [{children: roots}];
  /** The element whose text is being gathered. */
  let holder: XmlRule | undefined;
  let text = '';
  // Where the last whole piece of markup or text ended.
  let line = 1;
  let column = 1;
  let position = 0;
  let holderLine = 1;
  let holderColumn = 1;
  /** The input from `recentStart` on, which reaches back to `position`. */
  let recent = '';
  let recentStart = 0;
  /** Blanks before the declaration break XML's rules, but Strava writes them. */
  let blanks = '';
  let hasBegun = false;
  let isAtEnd = false;

  const mark = () => {
    line = parser.line;
    column = parser.column + 1;
    position = parser.position;
  };

  const inFile = (place: {line: number; column: number}) => {
    const origin = placeAfter(blanks);
    return {
      line: place.line + origin.line - 1,
      column: place.column + (place.line === 1 ? origin.column - 1 : 0),
    };
  };

  parser.on('opentag', ({name, attributes}) => {
    const {children} = rules[rules.length - 1];
    const rule = children?.[name.slice(name.indexOf(':') + 1)];
    if (!rule && rules.length === 1) {
      throw badValue('transfer.errors.root', name);
    }
    rules.push(rule ?? IGNORED);
    if (rule) {
      rule.open?.(attributes);
      if (rule.text) {
        holder = rule;
        text = '';
        holderLine = line;
        holderColumn = column;
      }
    }
    mark();
  });
  parser.on('text', piece => {
    if (holder) text += piece;
    mark();
    // Text is reported once the `<` after it has been read.
    column--;
  });
  parser.on('cdata', piece => {
    if (holder) text += piece;
    mark();
  });
  parser.on('comment', mark);
  parser.on('closetag', () => {
    const rule = rules.pop();
    if (rule === holder) {
      line = holderLine;
      column = holderColumn;
      holder = undefined;
      rule?.text?.(text.trim());
    }
    rule?.close?.();
    mark();
  });
  parser.on('error', ({message}) => {
    // The parser reads on from a bare `&` to the next `;`, and fails there.
    const unread = recent
      .slice(position - recentStart, parser.position - recentStart)
      .split(/<?!\[CDATA\[|<?!--/, 1)[0];
    const ampersand = unread.search(BARE_AMPERSAND);
    if (ampersand >= 0) {
      const isInTag = recent[position - recentStart - 1] === '<';
      const from = {line, column: column + (isInTag ? 1 : 0)};
      throw faultAt(
        new UserError('transfer.errors.ampersand'),
        inFile(placeAfter(unread.slice(0, ampersand), from)),
      );
    }
    throw faultAt(
      explain(message, isAtEnd),
      inFile({line: parser.line, column: Math.max(1, parser.column)}),
    );
  });

  try {
    await readText(bytes, declaredEncoding(bytes), pace, whole => {
      const piece = hasBegun ? whole : whole.trimStart();
      blanks += whole.slice(0, whole.length - piece.length);
      hasBegun ||= piece !== '';
      const pieceStart = recentStart + recent.length;
      recent += piece;
      parser.write(piece);
      if (position > pieceStart) {
        recent = piece;
        recentStart = pieceStart;
      }
    });
    isAtEnd = true;
    parser.close();
  } catch (error) {
    throw faultAt(error, inFile({line, column}));
  }
};
