import type {
  ExpressionSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type {Feature} from 'geojson';

import type {Bounds, LatLon} from '@/model/geo/types';
import {positionOf} from '@/model/records/geometry';
import type {ItemKind, ItemStyle, Outline} from '@/model/records/types';
import {
  LABEL_FONT,
  type Scene,
  type SceneLayer,
  type Viewport,
} from '@/model/scene/types';

/** Strong hues that no relief or agency map uses for ground. */
export const ITEM_COLORS = {
  rust: '#C05621',
  magenta: '#D6187A',
  violet: '#6A2FD0',
  blue: '#0B5FD0',
  green: '#028843',
  black: '#1A202C',
} as const;

const KIND_COLORS: Record<ItemKind, string> = {
  folder: ITEM_COLORS.green,
  point: ITEM_COLORS.rust,
  track: ITEM_COLORS.magenta,
  route: ITEM_COLORS.violet,
  shape: ITEM_COLORS.blue,
};

const HALO = '#FFFFFF';
const MAX_LINE_WIDTH = 20;
/** Two lines, in half-width characters. */
const MAX_LABEL_WIDTH = 36;

const DEFAULT_STYLE = {opacity: 1, width: 3, isDashed: false, fillOpacity: 0.2};

export const styleOf = ({
  kind,
  style = {},
}: Pick<Outline, 'kind' | 'style'>): Required<ItemStyle> => {
  const color = style.color ?? KIND_COLORS[kind];
  return {...DEFAULT_STYLE, fillColor: color, ...style, color};
};

/** The view and a margin, on a grid so that a small pan asks for the same box. */
export const boxToLoad = ({bounds, zoom}: Viewport): Bounds => {
  const cellDeg = 90 / 2 ** Math.floor(zoom);
  const below = (degrees: number) =>
    Math.floor(degrees / cellDeg - 1) * cellDeg;
  const above = (degrees: number) => Math.ceil(degrees / cellDeg + 1) * cellDeg;
  return {
    west: below(bounds.west),
    south: below(bounds.south),
    east: above(bounds.east),
    north: above(bounds.north),
  };
};

const labelOf = (name: string) => {
  if (name.length * 2 <= MAX_LABEL_WIDTH) return name;
  let [label, width] = ['', 0];
  for (const character of name) {
    width += character >= '\u2E80' ? 2 : 1;
    if (width > MAX_LABEL_WIDTH) return `${label}…`;
    label += character;
  }
  return label;
};

export const featureOfOutline = (outline: Outline): Feature => ({
  type: 'Feature',
  geometry: outline.geometry,
  properties: {
    id: outline.id,
    kind: outline.kind,
    label: labelOf(outline.name),
    // The layers fill in the rest, since every property is copied to the engine.
    ...outline.style,
  },
});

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

export const ROUND_LINE = {'line-join': 'round', 'line-cap': 'round'} as const;

export const recordLayers = (source: string): SceneLayer[] => {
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
        'circle-radius': ['interpolate', ['linear'], ['zoom'], 6, 4, 13, 7],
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
      layout: {...LABEL_LAYOUT, 'text-anchor': 'top', 'text-offset': [0, 0.8]},
      paint: LABEL_PAINT,
    },
  ];
};

export const RECORD_SOURCE = 'records';

export const PRESSABLE_RECORD_LAYERS = ['pin', 'casing', 'fill'].map(
  layer => `${RECORD_SOURCE}-${layer}`,
);

export const sceneOfFeatures = (
  source: string,
  features: Feature[],
  layers: SceneLayer[],
): Scene => ({
  sources: {
    [source]: {type: 'geojson', data: {type: 'FeatureCollection', features}},
  },
  layers,
});

/** White-ringed dots, in a source and a layer named `id`. */
export const dotScene = (
  id: string,
  places: LatLon[],
  color: string,
  radius: number,
) =>
  sceneOfFeatures(
    id,
    places.map(place => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: positionOf(place)},
      properties: {},
    })),
    [
      {
        id,
        type: 'circle',
        source: id,
        paint: {
          'circle-color': color,
          'circle-radius': radius,
          'circle-stroke-color': HALO,
          'circle-stroke-width': radius / 3,
        },
      },
    ],
  );
