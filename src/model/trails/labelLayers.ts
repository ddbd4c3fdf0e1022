import type {SymbolLayerSpecification} from '@maplibre/maplibre-gl-style-spec';

import {LABEL_FONT, type SceneLayer} from '@/model/scene/types';
import {
  all,
  any,
  byZoom,
  from,
  isForm,
  kindIn,
  lookUp,
  nameIn,
  not,
  tagIs,
  type Expression,
} from '@/model/trails/expressions';
import {WATER_INK} from '@/model/trails/groundLayers';
import {PLACE_ICONS, SIGN_PREFIX, type PlaceIcon} from '@/model/trails/icons';
import type {NameLanguage} from '@/model/trails/places';
import {METRES_PER_FOOT, type Units} from '@/model/units/format';

type Layout = NonNullable<SymbolLayerSpecification['layout']>;

const INK = '#1B1D21';
const NEVER = 99;

/** The zoom at which each sign appears in open country, most wanted first. */
const FIRST_ZOOMS = {
  hut: 13,
  station: 12,
  lift: 13,
  camp: 13,
  water: 13,
  shelter: 13,
  viewpoint: 14,
  toilets: 14,
  castle: 13,
  food: 14,
  bus: 14,
  parking: 14,
  temple: 14,
  shrine: 14,
  church: 14,
  guidepost: 15,
} satisfies Partial<Record<PlaceIcon, number>>;

/** These are worth their room even in a town, and are always named. */
const LANDMARKS = ['hut', 'station', 'lift', 'camp'];
/** The others are named this close in. */
const NAMED_ZOOM = 15;

const KIND = kindIn('poi');
const IS_LANDMARK: Expression = ['match', KIND, LANDMARKS, true, false];

/** `rank` counts the features nearby that come first, so it is high in towns. */
const CROWDING_ZOOMS: Expression = [
  'step',
  ['to-number', ['get', 'rank']],
  0,
  5,
  1,
  14,
  2,
  30,
  3,
];

const label = (
  id: string,
  sourceLayer: string,
  minzoom: number,
  filter: Expression,
  color: string | Expression,
  layout: Layout,
): SceneLayer => ({
  ...from(id, sourceLayer),
  type: 'symbol',
  minzoom,
  filter,
  layout: {'text-font': LABEL_FONT, 'text-max-width': 8, ...layout},
  paint: {
    'text-color': color,
    'text-halo-color': 'rgba(255, 255, 255, 0.92)',
    'text-halo-width': 1.5,
  },
});

const ALONG_LINE: Layout = {
  'symbol-placement': 'line',
  'symbol-spacing': 380,
  'text-max-angle': 32,
  'text-padding': 6,
  'text-pitch-alignment': 'viewport',
};

const BESIDE_SIGN: Layout = {
  'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
  'text-offset': [0.85, 0.75],
  'text-justify': 'auto',
  'text-line-height': 1.1,
};

const signOf = (kind: Expression): Expression => ['concat', SIGN_PREFIX, kind];

const summitText = (name: Expression, units: Units): Expression => {
  const perMetre = units === 'metric' ? 1 : 1 / METRES_PER_FOOT;
  const height: Expression = [
    'concat',
    ['round', ['*', ['to-number', ['get', 'ele']], perMetre]],
    units === 'metric' ? ' m' : ' ft',
  ];
  return [
    'format',
    name,
    {},
    ['case', all(['has', 'name'], ['has', 'ele']), '\n', ''],
    {},
    ['case', ['has', 'ele'], height, ''],
    {'font-scale': 0.85},
  ];
};

/** Bottom first: where labels collide, the later layer's stays. */
export const labelLayers = (language: NameLanguage, units: Units) => {
  const name = nameIn(language);
  const isNamed: Expression = ['has', 'name'];
  const settlement = kindIn('place');
  const places = (id: string, minzoom: number, filter: Expression) =>
    label(
      id,
      'poi',
      minzoom,
      filter,
      lookUp(KIND, {hut: PLACE_ICONS.hut.color}, '#33302C'),
      {
        ...BESIDE_SIGN,
        'icon-image': signOf(KIND),
        'icon-size': [
          'match',
          KIND,
          LANDMARKS,
          1,
          ['bus', 'parking'],
          0.72,
          0.85,
        ],
        'icon-padding': ['step', ['zoom'], 4, 16, 1],
        'symbol-sort-key': lookUp(
          KIND,
          Object.fromEntries(Object.keys(FIRST_ZOOMS).map((k, at) => [k, at])),
          NEVER,
        ),
        'text-field': [
          'step',
          ['zoom'],
          ['case', IS_LANDMARK, name, ''],
          NAMED_ZOOM,
          ['match', KIND, ['guidepost', 'parking', 'toilets'], '', name],
        ],
        'text-size': ['case', IS_LANDMARK, 12, 11],
        'text-optional': true,
      },
    );
  const firstZoom = lookUp(KIND, FIRST_ZOOMS, NEVER);

  return [
    label(
      'road-names',
      'transportation_name',
      15,
      all(isNamed, isForm('LineString'), not(tagIs('class', 'path', 'track'))),
      '#55504A',
      {...ALONG_LINE, 'text-field': name, 'text-size': 10.5},
    ),
    label(
      'ridge-names',
      'mountain_peak',
      13,
      all(isNamed, isForm('LineString')),
      '#5A4632',
      {
        ...ALONG_LINE,
        'text-field': name,
        'text-size': 11,
        'text-letter-spacing': 0.15,
      },
    ),
    label(
      'river-names',
      'waterway',
      11,
      all(isNamed, not(tagIs('brunnel', 'tunnel'))),
      WATER_INK,
      {
        ...ALONG_LINE,
        'text-field': name,
        'text-size': 11.5,
        'text-letter-spacing': 0.08,
      },
    ),
    label(
      'localities',
      'place',
      12,
      all(
        ['==', settlement, 'locality'],
        any(['>=', ['zoom'], 14], tagIs('class', 'suburb', 'hamlet')),
      ),
      '#4B4641',
      {
        'text-field': name,
        'text-size': byZoom({12: 10.5, 16: 13}),
        'text-padding': 12,
      },
    ),
    places(
      'signs',
      13,
      all(
        // The cheap test first: a town's tile has thousands of shops.
        ['>=', ['zoom'], ['+', 13, CROWDING_ZOOMS]],
        ['>=', ['zoom'], ['+', firstZoom, CROWDING_ZOOMS]],
        not(IS_LANDMARK),
      ),
    ),
    label(
      'path-names',
      'transportation_name',
      14,
      all(isNamed, tagIs('class', 'path', 'track')),
      '#3A2A18',
      {
        ...ALONG_LINE,
        'text-field': name,
        'text-size': byZoom({14: 11, 18: 13}),
        'text-offset': [0, -0.95],
      },
    ),
    label('lake-names', 'water_name', 9, isForm('Point'), WATER_INK, {
      'text-field': name,
      'text-size': 12,
    }),
    label('long-lakes', 'water_name', 9, isForm('LineString'), WATER_INK, {
      'symbol-placement': 'line-center',
      'text-field': name,
      'text-size': 12,
    }),
    label(
      'villages',
      'place',
      10,
      ['match', settlement, ['village', 'island'], true, false],
      INK,
      {
        'text-field': name,
        'text-size': byZoom({10: 11, 15: 15}),
        'text-padding': 8,
      },
    ),
    places('landmarks', 12, all(IS_LANDMARK, ['>=', ['zoom'], firstZoom])),
    label(
      'summits',
      'mountain_peak',
      7,
      all(
        isForm('Point'),
        any(
          ['>=', ['zoom'], 14],
          all(
            isNamed,
            any(['>=', ['zoom'], 12], not(tagIs('class', 'saddle'))),
          ),
        ),
      ),
      INK,
      {
        ...BESIDE_SIGN,
        'icon-image': signOf(kindIn('mountain_peak')),
        'icon-size': byZoom({8: 0.7, 13: 0.9}),
        // Far out, only the highest peak of each neighbourhood finds room.
        'icon-padding': ['step', ['zoom'], 30, 11, 20, 12, 10, 13, 1],
        'text-optional': ['step', ['zoom'], false, 13, true],
        'symbol-sort-key': [
          '-',
          ['case', isNamed, 0, 10_000],
          ['to-number', ['get', 'ele']],
        ],
        'text-field': summitText(name, units),
        'text-size': byZoom({8: 11, 14: 13}),
      },
    ),
    label(
      'towns-names',
      'place',
      3,
      ['match', settlement, ['city', 'town'], true, false],
      INK,
      {
        'text-field': name,
        'text-size': byZoom({
          6: lookUp(settlement, {city: 13}, 11),
          13: lookUp(settlement, {city: 19}, 16),
        }),
        'text-letter-spacing': 0.04,
        'text-padding': 8,
        'symbol-sort-key': ['to-number', ['get', 'rank']],
      },
    ),
  ];
};
