import {UserError} from '@/model/errors/UserError';

const MOST_MESSAGE_CHARACTERS = 300;
const MOST_FRAMES = 12;

/** A status code, a line or a count: too short to be a place or a key. */
const SMALL_NUMBER = /^\(?\d{1,3}[).,:]*$/;
/** V8 and Hermes write `at name (file:1:2)`; Safari and Firefox `name@file:1:2`. */
const FRAME = /^\s*(?:at |[^\s@]*@).*?:\d+:\d+\)?$/;

/** A tile's address is a position, and a backup's holds its id, so no word with a number stays. */
const withoutNumbers = (text: string) =>
  text
    .slice(0, MOST_MESSAGE_CHARACTERS)
    .replace(/\S+/g, word =>
      /[\d０-９]/.test(word) && !SMALL_NUMBER.test(word) ? '…' : word,
    );

/** The page's own address may hold a place, so a frame keeps only its file's name. */
const withoutAddress = (frame: string) =>
  frame
    .trim()
    .replace(/\?[^:]*/g, '')
    .replace(/[^\s(@]*\//g, '');

/** An error and its stack, with no position, recovery code or value of the user's. */
export const describeFailure = (error: unknown) => {
  if (!(error instanceof Error)) return withoutNumbers(String(error));
  const headline =
    error instanceof UserError
      ? error.key
      : `${error.name}: ${withoutNumbers(error.message)}`;
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => FRAME.test(line))
    .slice(0, MOST_FRAMES)
    .map(withoutAddress);
  return [headline, ...frames].join('\n');
};
