const PART_LENGTH = 16_000;

/** A flat record, which is all that Android's bundles carry unharmed. */
export type Part = {id: number; at: number; count: number; text: string};

/** Cuts a message to fit the link. Escapes keep a cut from halving a character. */
export const partsOf = (message: unknown, id: number): Part[] => {
  const json = JSON.stringify(message).replace(
    /[\ud800-\udfff]/g,
    half => `\\u${half.charCodeAt(0).toString(16)}`,
  );
  const count = Math.ceil(json.length / PART_LENGTH);
  return Array.from({length: count}, (_, at) => ({
    id,
    at,
    count,
    text: json.slice(at * PART_LENGTH, (at + 1) * PART_LENGTH),
  }));
};

/** Parts come in order, so a message with a gap is dropped when the next begins. */
export const createJoiner = <Message>(deliver: (message: Message) => void) => {
  let id: number | undefined;
  let texts: string[] = [];
  return (part: Part) => {
    if (part.at === 0) [id, texts] = [part.id, []];
    if (part.id !== id || part.at !== texts.length) return;
    if (texts.push(part.text) === part.count)
      deliver(JSON.parse(texts.join('')));
  };
};
