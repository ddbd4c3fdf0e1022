import colorString from 'color-string';

import type {Members} from '@/model/formats/geojson/geometry';
import type {ItemStyle} from '@/model/records/types';

/** Properties that the app writes, and that are no part of the user's own. */
export const FOLDER_KEY = '_folder';
export const EXTRAS_KEY = '_terrainMap';
export const POINTS_KEY = 'coordinateProperties';
/** Where the lists that the app does not read, such as heart rates, are kept. */
export const OTHER_LISTS_KEY = `_${POINTS_KEY}`;
/** Where a feature's `id` waits among the properties until it is exported. */
export const ID_KEY = '_terrainMapFeatureId';

/** What a feature's properties tell the app. */
export type Meaning = ItemStyle & {
  name?: string;
  note?: string;
  symbol?: string;
};

const asText = (value: unknown) =>
  typeof value === 'number' || (typeof value === 'string' && value !== '')
    ? String(value)
    : undefined;

const asNumber = (most: number) => (value: unknown) => {
  const number = Number(asText(value));
  return number >= 0 && number <= most ? number : undefined;
};

const asColour = (value: unknown) => {
  const text = asText(value)?.replace(/^[0-9a-f]{6}$/i, '#$&');
  const rgb = colorString.get.rgb(text ?? '');
  return rgb ? colorString.to.hex(rgb.slice(0, 3)).toLowerCase() : undefined;
};

type Field = {
  /** In order of preference: simplestyle's, then GSI's. The first is written. */
  keys: string[];
  read: (value: unknown) => Meaning[keyof Meaning];
  write?: (value: unknown) => unknown;
};

const LINE_FIELDS: Record<keyof Meaning, Field> = {
  name: {
    keys: ['name', 'title', 'Name', 'NAME', '名称', '名前', '_html'],
    read: asText,
  },
  note: {keys: ['description', 'desc', 'note', 'cmt'], read: asText},
  symbol: {keys: [], read: asText},
  color: {keys: ['stroke', '_color'], read: asColour},
  opacity: {keys: ['stroke-opacity', '_opacity'], read: asNumber(1)},
  width: {keys: ['stroke-width', '_weight'], read: asNumber(100)},
  isDashed: {
    keys: ['_dashArray', 'stroke-dasharray'],
    read: value => /[1-9]/.test(String(value)) || undefined,
    write: isDashed => (isDashed ? '3,6' : undefined),
  },
  fillColor: {keys: ['fill', '_fillColor'], read: asColour},
  fillOpacity: {keys: ['fill-opacity', '_fillOpacity'], read: asNumber(1)},
};

const POINT_FIELDS: Record<keyof Meaning, Field> = {
  ...LINE_FIELDS,
  symbol: {keys: ['sym'], read: asText},
  color: {keys: ['marker-color', '_color'], read: asColour},
};

const fieldsFor = (isPoint: boolean) =>
  Object.entries(isPoint ? POINT_FIELDS : LINE_FIELDS) as [
    keyof Meaning,
    Field,
  ][];

/** The keys that give a field a value. */
const keysInUse = ({keys, read}: Field, properties: Members) =>
  keys.filter(key => key in properties && read(properties[key]) !== undefined);

/** Whether the app takes an item's name, note or style from this property. */
export const isMeaningKey = (key: string, properties: Members) =>
  [...fieldsFor(false), ...fieldsFor(true)].some(
    ([, field]) => keysInUse(field, properties)[0] === key,
  );

export const readMeaning = (properties: Members, isPoint: boolean): Meaning =>
  Object.fromEntries(
    fieldsFor(isPoint).flatMap(([name, field]) => {
      const [key] = keysInUse(field, properties);
      return key ? [[name, field.read(properties[key])]] : [];
    }),
  );

/** The imported properties, changed only where the user has changed the item. */
export const withMeaning = (
  imported: Members,
  meaning: Meaning,
  isPoint: boolean,
) => {
  const properties = {...imported};
  const before = readMeaning(imported, isPoint);
  for (const [name, field] of fieldsFor(isPoint)) {
    const given = meaning[name];
    const value = given === '' || given === false ? undefined : given;
    if (value === before[name]) continue;
    const used = keysInUse(field, imported);
    if (value === undefined) {
      for (const key of used) delete properties[key];
      continue;
    }
    // GSI's map runs `_html` as markup, so the user's text never goes there.
    const key = used[0] && used[0] !== '_html' ? used[0] : field.keys[0];
    properties[key] = field.write ? field.write(value) : value;
  }
  return properties;
};
