import {
  ID_KEY,
  isMeaningKey,
  OTHER_LISTS_KEY,
} from '@/model/formats/geojson/properties';
import {CARRIED_KEY} from '@/model/formats/gpx/carried';
import type {Item} from '@/model/records/types';

const MOST_CHARACTERS = 1000;

const textOf = (value: unknown) => {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return text.length > MOST_CHARACTERS
    ? `${text.slice(0, MOST_CHARACTERS)}…`
    : text;
};

/** An imported feature's attributes, less those shown as its name, note and style. */
export const shownProperties = (properties: Item['properties'] = {}) =>
  Object.entries(properties)
    .filter(
      ([key, value]) =>
        (value ?? '') !== '' &&
        key !== CARRIED_KEY &&
        key !== OTHER_LISTS_KEY &&
        !isMeaningKey(key, properties),
    )
    .map(([key, value]) => ({
      name: key === ID_KEY ? 'ID' : key,
      text: textOf(value),
    }));
