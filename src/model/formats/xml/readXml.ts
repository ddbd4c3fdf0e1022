import {normalizeEncoding} from '@exodus/bytes/encoding.js';

import {badValue, faultAt} from '@/model/formats/faults';
import {checkItemSize} from '@/model/formats/limits';
import {openingOf, readText} from '@/model/formats/text';
import type {FileStream, Pace} from '@/model/formats/types';
import {
  createXmlScanner,
  type Attributes,
  type XmlListener,
} from '@/model/formats/xml/xmlScanner';

/** What to do with an element. Children are named without their prefix. */
export type XmlRule = {
  open?: (attributes: Attributes) => void;
  /** Takes the trimmed text, that of any markup inside included. */
  text?: (text: string) => void;
  /** Takes the text as it comes, where all of it would take too long at once. */
  pieces?: (piece: string) => void;
  close?: () => void;
  children?: XmlRules;
  /** The rule for a child that `children` does not name. */
  other?: (name: string) => XmlRule;
};

export type XmlRules = Record<string, XmlRule | undefined>;

const IGNORED: XmlRule = {};
// A declaration that reads as ASCII is not in UTF-16, whatever it says.
const DECLARATION = /^<\?xml[^>]*encoding\s*=\s*["'](?!utf-?16)([^"']+)/i;

const encodingOf = async (file: FileStream) => {
  const {text, marked} = await openingOf(file);
  const label = marked ?? DECLARATION.exec(text)?.[1] ?? 'utf-8';
  const encoding = normalizeEncoding(label);
  if (encoding && encoding !== 'replacement') return encoding;
  throw faultAt(badValue('transfer.errors.unknown_encoding', label), {
    line: 1,
    column: 1,
  });
};

const refuseRoot = (name: string) => {
  throw badValue('transfer.errors.root', name);
};

/**
 * Streams a document through rules, starting with those for its root. A rule's
 * error gains its element's line and column. Entities are never expanded.
 */
export const readXml = async (
  file: FileStream,
  roots: XmlRules,
  pace: Pace,
) => {
  const parents: XmlRule[] = [];
  let rule: XmlRule = {children: roots, other: refuseRoot};
  /** The element whose text is being gathered, and where it starts. */
  let holder: XmlRule | undefined;
  let holderOffset = 0;
  let text = '';
  const gather = (piece: string) => void (text += piece);

  const listener: XmlListener = {
    text: undefined,
    open: (name, attributes) => {
      parents.push(rule);
      rule = rule.children?.[name] ?? rule.other?.(name) ?? IGNORED;
      rule.open?.(attributes);
      if (rule.text || rule.pieces) {
        holder = rule;
        holderOffset = scanner.offset();
        listener.text = rule.pieces ?? gather;
      }
    },
    close: () => {
      rule.text?.(text.trim());
      rule.close?.();
      if (rule === holder) {
        holder = listener.text = undefined;
        text = '';
      }
      rule = parents.pop()!;
    },
  };
  const scanner = createXmlScanner(listener);

  await readText(file, await encodingOf(file), pace, async next => {
    for (let piece = await next(); piece !== undefined; piece = await next()) {
      try {
        scanner.write(piece);
        checkItemSize(text.length);
      } catch (error) {
        const offset = holder?.text ? holderOffset : scanner.offset();
        throw faultAt(error, {offset});
      }
    }
    scanner.end();
  });
};
