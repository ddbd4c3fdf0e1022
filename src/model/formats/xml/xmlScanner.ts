import {UserError} from '@/model/errors/UserError';
import {faultAt} from '@/model/formats/faults';
import {checkNesting} from '@/model/formats/limits';

export type Attributes = Record<string, string>;

export type XmlListener = {
  /** The name comes without its prefix. */
  open(name: string, attributes: Attributes): void;
  close(): void;
  /** Takes text in pieces. Left unset while no text is wanted. */
  text?: (piece: string) => void;
};

const NAME = /^[a-z_:\u00c0-\uffff][\w:.\u00b7-\uffff-]*$/i;
const REFERENCE = /&(?:#(\d{1,8});|#x([\da-f]{1,8});|(\w{1,16});)?/gi;
/** What may read differently once more text has come. */
const UNFINISHED = /(&#?\w{0,16}|\r)$/;
const DOCTYPE = /^<!DOCTYPE[^[>]*(\[[^]*?\]\s*)?>/;
const ENTITIES = new Map(
  Object.entries({amp: '&', lt: '<', gt: '>', quot: '"', apos: "'"}),
);
/** What is scanned only for its end, however long it is. */
const SECTIONS = Object.entries({
  '<![CDATA[': ']]>',
  '<!--': '-->',
  '<?': '?>',
});
const MAX_TAG_CHARACTERS = 1e6;
const MAX_KNOWN_NAMES = 1000;
const NO_ATTRIBUTES: Attributes = {};

/**
 * Our own, because streaming XML libraries step through each character in
 * JavaScript, which Hermes interprets: saxes took five times as long there.
 * This jumps between marks with `indexOf`.
 */
export const createXmlScanner = (listener: XmlListener) => {
  const openTags: string[] = [];
  /** Names that have been checked, each with its part after the prefix. */
  const known = new Map<string, string>();
  let buffer = '';
  /** How many characters came before `buffer`. */
  let dropped = 0;
  let at = 0;
  let sectionEnd = '';
  let hasRoot = false;

  const fault = (key: string, where = at) =>
    faultAt(new UserError(`transfer.errors.${key}`), {offset: dropped + where});

  const localName = (name: string) => {
    let local = known.get(name);
    if (local !== undefined) return local;
    if (!NAME.test(name)) throw fault('xml');
    local = name.slice(name.indexOf(':') + 1);
    if (known.size < MAX_KNOWN_NAMES) known.set(name, local);
    return local;
  };

  const textBetween = (start: number, end: number, isLiteral = false) => {
    const raw = buffer.slice(start, end);
    const text = raw.includes('\r') ? raw.replace(/\r\n?/g, '\n') : raw;
    if (isLiteral || !text.includes('&')) return text;
    let ampersand = start - 1;
    return text.replace(REFERENCE, (whole, decimal, hex, name) => {
      ampersand = buffer.indexOf('&', ampersand + 1);
      if (whole === '&') throw fault('ampersand', ampersand);
      const code = hex ? parseInt(hex, 16) : Number(decimal);
      const character =
        code <= 0x10ffff ? String.fromCodePoint(code) : ENTITIES.get(name);
      if (!character) throw fault('entity', ampersand);
      return character;
    });
  };

  /** Gives where the tag ends, or -1 if the rest of it has yet to come. */
  const readOpenTag = (firstEnd: number, isPlain: boolean) => {
    let end = firstEnd;
    let tag = buffer.slice(at + 1, end);
    let local = known.get(tag);
    let name = tag;
    let attributes = NO_ATTRIBUTES;
    let isEmpty = false;
    if (local === undefined) {
      let from = tag.search(/[\s/]|$/);
      name = tag.slice(0, from);
      local = localName(name);
      attributes = {};
      for (let equals; (equals = tag.indexOf('=', from)) >= 0;) {
        const key = tag.slice(from, equals).trim();
        localName(key);
        let start = equals + 1;
        while (tag[start] <= ' ') start++;
        const quote = tag[start++];
        if ((quote !== '"' && quote !== "'") || key in attributes) {
          throw fault('xml');
        }
        // A value may hold a `>`.
        const last = buffer.indexOf(quote, at + 1 + start);
        if (last > end) {
          end = buffer.indexOf('>', last);
          tag = buffer.slice(at + 1, end);
          if (buffer.lastIndexOf('<', last) > at) throw fault('xml');
        }
        if (last < 0 || end < 0) return -1;
        attributes[key] = isPlain
          ? buffer.slice(at + 1 + start, last)
          : textBetween(at + 1 + start, last);
        from = last - at;
      }
      const rest = from < tag.length ? tag.slice(from).trim() : '';
      isEmpty = rest === '/';
      if (rest && !isEmpty) throw fault('xml');
    }
    if (openTags.length === 0 && hasRoot) throw fault('xml');
    hasRoot = true;
    checkNesting(openTags.length + 1);
    listener.open(local, attributes);
    if (isEmpty) listener.close();
    else openTags.push(name);
    return end;
  };

  /** As `readOpenTag`, for what starts with `<!` or `<?`. */
  const readSectionStart = () => {
    const section = SECTIONS.find(([start]) => buffer.startsWith(start, at));
    if (section) {
      sectionEnd = section[1];
      return at + section[0].length - 1;
    }
    if (!'<!DOCTYPE'.startsWith(buffer.slice(at, at + 9))) throw fault('xml');
    const length = DOCTYPE.exec(buffer.slice(at))?.[0].length;
    return length ? at + length - 1 : -1;
  };

  /** Tells whether the section ended. */
  const readSection = () => {
    const found = buffer.indexOf(sectionEnd, at);
    let end = found >= 0 ? found : Math.max(at, buffer.length - 2);
    if (found < 0 && end > at && buffer[end - 1] === '\r') end--;
    if (sectionEnd === ']]>') listener.text?.(textBetween(at, end, true));
    at = end;
    if (found < 0) return false;
    at += sectionEnd.length;
    sectionEnd = '';
    return true;
  };

  const write = (piece: string) => {
    dropped += at;
    buffer = buffer.slice(at) + piece;
    at = 0;
    const isPlain = !buffer.includes('&');
    while (!sectionEnd || readSection()) {
      const start = buffer.indexOf('<', at);
      if (start !== at) {
        const unfinished = start < 0 && UNFINISHED.exec(buffer.slice(at))?.[0];
        const end =
          start < 0 ? buffer.length - (unfinished || '').length : start;
        if (openTags.length === 0) {
          const stray = buffer.slice(at, end).search(/\S/);
          if (stray >= 0) throw fault('xml', at + stray);
        } else if (listener.text || !isPlain) {
          const text = textBetween(at, end);
          listener.text?.(text);
        }
        at = end;
        if (start < 0) return;
      }
      let end = buffer.indexOf('>', at);
      const mark = buffer[at + 1];
      if (mark === '!' || mark === '?') {
        if (end >= 0 || buffer.length - at > 9) end = readSectionStart();
      } else if (end >= 0 && mark === '/') {
        const name = buffer.slice(at + 2, end);
        const expected = openTags.pop();
        if (name !== expected && name.trimEnd() !== expected) {
          throw fault('unmatched_tag');
        }
        listener.close();
      } else if (end >= 0) end = readOpenTag(end, isPlain);
      if (end < 0) {
        if (buffer.length - at > MAX_TAG_CHARACTERS) throw fault('xml');
        return;
      }
      at = end + 1;
    }
  };

  return {
    write,
    /** Where the tag or text that is being read starts, in characters. */
    offset: () => dropped + at,
    end: () => {
      if (!hasRoot || openTags.length > 0 || buffer.slice(at).trim()) {
        throw fault('truncated', buffer.length);
      }
    },
  };
};
