import fc from 'fast-check';
import {SaxesParser} from 'saxes';

import {UserError} from '@/model/errors/UserError';
import {createXmlScanner} from '@/model/formats/xml/xmlScanner';

/** Writes down the elements and text of a document. */
const recorder = () => {
  let [record, depth] = ['', 0];
  return {
    open: (name: string, attributes: object) => {
      record += `\0${name.replace(/^\w+:/, '')}${JSON.stringify(attributes)}`;
      depth++;
    },
    close: () => {
      record += '\0/';
      depth--;
    },
    text: (piece: string) => void (record += depth ? piece : ''),
    record: () => record,
  };
};

const scanned = (xml: string, pieceLength: number) => {
  const listener = recorder();
  const scanner = createXmlScanner(listener);
  for (let at = 0; at < xml.length; at += pieceLength) {
    scanner.write(xml.slice(at, at + pieceLength));
  }
  scanner.end();
  return listener.record();
};

const bySaxes = (xml: string) => {
  const {open, close, text, record} = recorder();
  const parser = new SaxesParser();
  parser.on('opentag', tag => open(tag.name, tag.attributes));
  parser.on('closetag', close);
  parser.on('text', text);
  parser.on('cdata', text);
  parser.write(xml).close();
  return record();
};

const joined = (part: fc.Arbitrary<string>) =>
  fc.array(part, {maxLength: 4}).map(parts => parts.join(''));
const words = joined(
  fc.constantFrom(...'a山🏔 >/=', '&amp;', '&#x5C71;', '&#13;', '&quot;'),
);
const attributes = fc
  .tuple(words, words, fc.nat(2))
  .map(([a, b, count]) =>
    [` a="${a}'"`, `\n x:b = '"${b}'`].slice(0, count).join(''),
  );
const {element} = fc.letrec<{element: string}>(again => ({
  element: fc
    .tuple(
      fc.constantFrom('e', 'g:trk-pt', '名前'),
      attributes,
      fc.constantFrom('', ' '),
      joined(
        fc.oneof(
          {maxDepth: 3},
          words,
          fc.constantFrom(
            '\r\n',
            '\r',
            '<![CDATA[<&]\r\n]]]>',
            '<!-- <a> & -->',
            '<?p > ?>',
          ),
          again('element'),
        ),
      ),
    )
    .map(([name, rest, gap, body]) =>
      body
        ? `<${name}${rest}${gap}>${body}</${name}${gap}>`
        : `<${name}${rest}${gap}/>`,
    ),
}));
const anyDocument = fc
  .tuple(
    fc.constantFrom(
      '',
      '<?xml version="1.0"?>\r\n',
      '<!DOCTYPE e [<!ENTITY a "b">]>',
    ),
    element,
    fc.constantFrom('', '\r\n<!-- end -->\n'),
  )
  .map(parts => parts.join(''));
const anyLength = fc.integer({min: 1, max: 40});

it('reads what saxes reads, wherever the pieces are cut', () =>
  fc.assert(
    fc.property(anyDocument, anyLength, (xml, length) => {
      expect(scanned(xml, length)).toBe(bySaxes(xml));
    }),
    {numRuns: 1000},
  ));

it('refuses a document that is cut short', () =>
  fc.assert(
    fc.property(element, fc.nat(), anyLength, (xml, cut, length) => {
      expect(() => scanned(xml.slice(0, cut % xml.length), length)).toThrow(
        UserError,
      );
    }),
  ));

it.each([
  '<a b=1/>',
  '<a b/>',
  '<a b="1" b="2"/>',
  '<a b="1><c d="2"/></a>',
  '<a>1 < 2</a>',
  '<a/><a/>',
  '<a/>x',
  '<a><!x></a>',
  '<a>&#x110000;</a>',
])('refuses %s, as saxes does', xml => {
  expect(() => bySaxes(xml)).toThrow();
  expect(() => scanned(xml, 100)).toThrow(UserError);
});
