import type {ExpressionSpecification} from '@maplibre/maplibre-gl-style-spec';

import {
  NAME_TAGS,
  PLACE_RULES,
  type NameLanguage,
  type PlaceRule,
} from '@/model/trails/places';

export type Expression = ExpressionSpecification;

export const TRAIL_SOURCE = 'trails';

/** Where a layer of the trail map takes its features from. */
export const from = (id: string, sourceLayer: string) => ({
  id: `${TRAIL_SOURCE}-${id}`,
  source: TRAIL_SOURCE,
  'source-layer': sourceLayer,
});

export const tagIs = (tag: string, ...values: string[]): Expression => [
  'match',
  ['get', tag],
  values,
  true,
  false,
];

export const all = (...tests: Expression[]): Expression => ['all', ...tests];
export const any = (...tests: Expression[]): Expression => ['any', ...tests];
export const not = (test: Expression): Expression => ['!', test];

export const isForm = (form: 'Point' | 'LineString'): Expression => [
  'match',
  ['geometry-type'],
  [form, `Multi${form}`],
  true,
  false,
];

/** Blends between values, given by zoom. */
export const byZoom = (stops: Record<number, number | string | Expression>) =>
  [
    'interpolate',
    ['linear'],
    ['zoom'],
    ...Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]),
  ] as Expression;

/** The value that a table gives for a key. */
export const lookUp = (
  key: Expression,
  table: Record<string, number | string>,
  otherwise: number | string,
) => ['match', key, ...Object.entries(table).flat(), otherwise] as Expression;

export const nameIn = (language: NameLanguage) =>
  [
    'coalesce',
    ...NAME_TAGS[language].map((tag): Expression => ['get', tag]),
    '',
  ] as Expression;

/** No name holds this, so it can mark where one begins and ends. */
const EDGE = '\t';

const fits = ({tags, nameEndings = [], nameBeginnings = []}: PlaceRule) => {
  const name: Expression = [
    'concat',
    EDGE,
    ['downcase', ['to-string', ['get', 'name']]],
    EDGE,
  ];
  const parts = [
    ...nameEndings.map(ending => ending + EDGE),
    ...nameBeginnings.map(beginning => EDGE + beginning),
  ];
  return all(
    ...Object.entries(tags).map(([tag, values]) => tagIs(tag, ...values)),
    ...(parts.length > 0
      ? [any(...parts.map((part): Expression => ['in', part, name]))]
      : []),
  );
};

/** `placeKindOf` for the engines: a feature's kind, or an empty string. */
export const kindIn = (layer: string) =>
  [
    'case',
    ...PLACE_RULES.filter(rule => rule.layer === layer).flatMap(rule => [
      fits(rule),
      rule.kind,
    ]),
    '',
  ] as Expression;
