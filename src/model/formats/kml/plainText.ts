const ENTITIES: Record<string, string | undefined> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  '#39': "'",
  nbsp: ' ',
};
const HAS_MARKUP =
  /<(a|b|br|div|font|h\d|html|i|img|p|span|table|ul)\b[^<>]*>/i;

/** A description is often HTML, and a note is shown as the text that it is. */
export const plainText = (description: string) =>
  HAS_MARKUP.test(description)
    ? description
        .replace(/\s+/g, ' ')
        .replace(/<(script|style)\b.*?(<\/\1>|$)/gi, '')
        .replace(/<(br|\/(p|div|tr|li|h\d))\b[^<>]*>/gi, '\n')
        .replace(/<\/t[dh]>/gi, ' ')
        .replace(
          /<(?:a|img) [^<>]*?(?:href|src)="(http[^"]+)"[^<>]*>/gi,
          ' $1 ',
        )
        .replace(/<[a-z/!][^<>]*>/gi, '')
        .replace(/&(#?\w+);/g, (whole, name) => ENTITIES[name] ?? whole)
        .split('\n')
        .map(line => line.trim().replace(/ +/g, ' '))
        .filter(Boolean)
        .join('\n')
    : description;
