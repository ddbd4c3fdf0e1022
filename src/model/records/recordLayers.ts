import type {
  ExpressionSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import {
  DEFAULT_STYLE,
  ITEM_COLORS,
  KIND_COLORS,
} from '@/model/records/itemStyle';
import {HALO, ROUND_LINE} from '@/model/scene/featureScene';
import {PIN} from '@/model/scene/pinImage';
import {LABEL_FONT, type SceneLayer} from '@/model/scene/types';
import {BADGE_PREFIX, SIGN_PREFIX} from '@/model/trails/icons';

const MAX_LINE_WIDTH = 20;

const isForm = (type: string): ExpressionSpecification => [
  'match',
  ['geometry-type'],
  [type, `Multi${type}`],
  true,
  false,
];

const styled = (field: keyof typeof DEFAULT_STYLE): ExpressionSpecification => [
  'coalesce',
  ['get', field],
  DEFAULT_STYLE[field],
];

const IS_PIN = isForm('Point');
const IS_DASHED: ExpressionSpecification = ['==', styled('isDashed'), true];
const WIDTH: ExpressionSpecification = ['min', styled('width'), MAX_LINE_WIDTH];
const COLOR: ExpressionSpecification = [
  'coalesce',
  ['get', 'color'],
  [
    'match',
    ['get', 'kind'],
    'point',
    KIND_COLORS.point,
    'track',
    KIND_COLORS.track,
    'route',
    KIND_COLORS.route,
    KIND_COLORS.shape,
  ],
];

const LABEL_LAYOUT = {
  'text-field': ['get', 'label'] as ExpressionSpecification,
  'text-font': LABEL_FONT,
  'text-size': 13,
};
const LABEL_PAINT = {
  'text-color': ITEM_COLORS.black,
  'text-halo-color': HALO,
  'text-halo-width': 1.6,
};

const HAS_TEARDROP: ExpressionSpecification = ['==', ['get', 'kind'], 'point'];
const HAS_ICON: ExpressionSpecification = ['to-boolean', ['get', 'icon']];
const TEARDROP_ZOOM = 10;

/** Where teardrops crowd, some are left out and their dots remain. */
const teardropLayer = (source: string): SymbolLayerSpecification => ({
  id: `${source}-teardrop`,
  type: 'symbol',
  source,
  minzoom: TEARDROP_ZOOM,
  filter: ['all', HAS_TEARDROP, ['!', HAS_ICON]],
  layout: {
    'icon-image': PIN.name,
    'icon-anchor': 'bottom',
    'icon-padding': 0,
  },
  paint: {'icon-color': COLOR, 'icon-halo-color': HALO, 'icon-halo-width': 1.5},
});

/** A larger teardrop, with the icon in its head. Neither shows without the other. */
const iconLayers = (source: string): SceneLayer[] => {
  const teardrop = {...teardropLayer(source), filter: HAS_ICON};
  return [
    {
      ...teardrop,
      id: `${source}-icon-teardrop`,
      layout: {
        ...teardrop.layout,
        'icon-size': 1.3,
        'icon-allow-overlap': true,
      },
    },
    {
      ...teardrop,
      id: `${source}-icon`,
      layout: {
        'icon-image': ['concat', BADGE_PREFIX, ['get', 'icon']],
        'icon-offset': [0, -26],
        'icon-allow-overlap': true,
      },
      paint: {},
    },
  ];
};

/** On paper the icon stands on the point's dot. */
const signLayer = (source: string): SceneLayer => ({
  id: `${source}-sign`,
  type: 'symbol',
  source,
  filter: HAS_ICON,
  layout: {'icon-image': ['concat', SIGN_PREFIX, ['get', 'icon']]},
});

/** Paper takes no teardrops, which would hide ground that cannot be panned. */
export const recordLayers = (
  source: string,
  {hasTeardrops = false} = {},
): SceneLayer[] => {
  const radius = hasTeardrops ? 4 : 7;
  const stroke = {
    'line-color': COLOR,
    'line-width': WIDTH,
    'line-opacity': styled('opacity'),
  } satisfies LineLayerSpecification['paint'];
  return [
    {
      id: `${source}-fill`,
      type: 'fill',
      source,
      filter: isForm('Polygon'),
      paint: {
        'fill-color': ['coalesce', ['get', 'fillColor'], COLOR],
        'fill-opacity': styled('fillOpacity'),
      },
    },
    {
      id: `${source}-casing`,
      type: 'line',
      source,
      filter: ['!', IS_PIN],
      layout: ROUND_LINE,
      paint: {
        'line-color': HALO,
        'line-width': ['+', WIDTH, 3],
        'line-opacity': ['*', styled('opacity'), 0.9],
      },
    },
    {
      id: `${source}-line`,
      type: 'line',
      source,
      filter: ['all', ['!', IS_PIN], ['!', IS_DASHED]],
      layout: ROUND_LINE,
      paint: stroke,
    },
    {
      id: `${source}-dashes`,
      type: 'line',
      source,
      filter: ['all', ['!', IS_PIN], IS_DASHED],
      paint: {...stroke, 'line-dasharray': [2, 1.5]},
    },
    {
      id: `${source}-line-label`,
      type: 'symbol',
      source,
      minzoom: 12,
      filter: ['!', IS_PIN],
      layout: {
        ...LABEL_LAYOUT,
        'symbol-placement': 'line',
        'symbol-spacing': 500,
        'text-offset': [0, -1],
      },
      paint: LABEL_PAINT,
    },
    {
      id: `${source}-pin`,
      type: 'circle',
      source,
      filter: IS_PIN,
      paint: {
        'circle-color': COLOR,
        'circle-radius': [
          'interpolate',
          ['linear'],
          ['zoom'],
          6,
          4,
          13,
          [
            'case',
            HAS_ICON,
            hasTeardrops ? radius : 10,
            HAS_TEARDROP,
            radius,
            7,
          ],
        ],
        'circle-stroke-color': HALO,
        'circle-stroke-width': 2,
      },
    },
    {
      id: `${source}-pin-label`,
      type: 'symbol',
      source,
      minzoom: 10,
      filter: IS_PIN,
      layout: {
        ...LABEL_LAYOUT,
        'text-anchor': 'top',
        'text-offset': [0, 0.8],
        'text-max-width': 12,
      },
      paint: LABEL_PAINT,
    },
    ...(hasTeardrops
      ? [teardropLayer(source), ...iconLayers(source)]
      : [signLayer(source)]),
  ];
};

export const RECORD_SOURCE = 'records';

export const PRESSABLE_RECORD_LAYERS = [
  'icon-teardrop',
  'teardrop',
  'pin',
  'casing',
  'fill',
].map(layer => `${RECORD_SOURCE}-${layer}`);
