import {ROUND_LINE} from '@/model/scene/featureScene';
import type {SceneLayer} from '@/model/scene/types';
import {
  all,
  any,
  byZoom,
  from,
  isForm,
  lookUp,
  not,
  tagIs,
  type Expression,
} from '@/model/trails/expressions';

/** The user's own lines take the strong hues, so paths are black. */
export const PATH_INK = '#17130F';
const ROUTE_BAND = '#FFD21F';
const RAIL_INK = '#45474B';

const IS_TUNNEL = tagIs('brunnel', 'tunnel');
const IS_CLOSED = any(
  tagIs('foot', 'no', 'private'),
  all(
    tagIs('access', 'no', 'private'),
    not(tagIs('foot', 'yes', 'designated', 'permissive')),
  ),
);

const way = (id: string, minzoom: number, ...tests: Expression[]) => ({
  ...from(id, 'transportation'),
  type: 'line' as const,
  minzoom,
  filter: all(...tests, isForm('LineString')),
});

/** A road's width in screen points at zoom 14. */
const ROAD_WIDTHS = {
  motorway: 3,
  trunk: 2.9,
  primary: 2.8,
  secondary: 2.5,
  tertiary: 2.2,
  minor: 1.8,
  service: 1.1,
};
/** Driveways and car park aisles wait for a closer zoom. Mountain service roads do not. */
const IS_ROAD = all(
  tagIs('class', ...Object.keys(ROAD_WIDTHS)),
  any(['>=', ['zoom'], 15], not(['has', 'service'])),
);

const roadWidth = (edge: number) => {
  const at = (scale: number, edgeShare = 1): Expression => [
    '+',
    ['*', lookUp(['get', 'class'], ROAD_WIDTHS, 1), scale],
    edge * edgeShare,
  ];
  return byZoom({
    7: at(0.2, 0.5),
    12: at(0.45, 0.7),
    14: at(1),
    16: at(2),
    18: at(4.5),
  });
};

const IS_PATH = all(
  tagIs('class', 'path'),
  not(tagIs('subclass', 'platform', 'corridor')),
);
const IS_STEPS = tagIs('subclass', 'steps');
/** Pavements and cycleways, which would blacken a town if drawn as trails. */
const IS_URBAN = any(
  tagIs('subclass', 'pedestrian', 'cycleway'),
  all(tagIs('subclass', 'footway'), not(tagIs('surface', 'unpaved'))),
);
const IS_TRAIL = all(IS_PATH, not(IS_URBAN), not(IS_STEPS));
const IS_TRACK = tagIs('class', 'track');
const IS_RAIL = all(
  tagIs('class', 'rail', 'transit'),
  not(IS_TUNNEL),
  not(['has', 'service']),
  not(tagIs('subclass', 'tram', 'subway')),
);
const IS_LIFT = tagIs('class', 'aerialway');

const IS_FAINT = any(IS_CLOSED, IS_TUNNEL);
const OPEN_OR_FAINT: Expression = ['case', IS_FAINT, 0.4, 1];

const WALKING_NETWORKS = ['iwn', 'nwn', 'rwn', 'lwn'];

/** Older tiles give a route as "nwn=01", and newer ones in separate tags. */
const IS_MARKED = any(
  ...[1, 2, 3].flatMap((n): Expression[] => [
    tagIs(`route_${n}_network`, ...WALKING_NETWORKS),
    ['in', 'wn=', ['to-string', ['get', `route_${n}`]]],
  ]),
);

/** Bottom first: roads, rails, then what is walked on, then lifts overhead. */
export const WAY_LAYERS: SceneLayer[] = [
  {
    ...way('road-tunnels', 12, IS_ROAD, IS_TUNNEL),
    paint: {
      'line-color': '#6B645C',
      'line-width': byZoom({12: 0.8, 17: 3}),
      'line-dasharray': [3, 2],
      'line-opacity': 0.35,
    },
  },
  {
    ...way('road-edges', 7, IS_ROAD, not(IS_TUNNEL)),
    paint: {'line-color': '#7A7269', 'line-width': roadWidth(1.3)},
  },
  {
    ...way('roads', 7, IS_ROAD, not(IS_TUNNEL)),
    layout: {
      'line-sort-key': lookUp(['get', 'class'], ROAD_WIDTHS, 1),
    },
    paint: {
      'line-color': lookUp(
        ['get', 'class'],
        {
          motorway: '#EBCDB2',
          trunk: '#F1D8C0',
          primary: '#F5E0C8',
          secondary: '#FBEBCB',
        },
        '#FFFFFF',
      ),
      'line-width': roadWidth(0),
    },
  },
  {
    ...way('rails', 8, IS_RAIL),
    paint: {
      'line-color': RAIL_INK,
      'line-width': byZoom({8: 0.6, 12: 1.2, 14: 2.6, 18: 4.5}),
    },
  },
  {
    ...way('rail-bars', 13, IS_RAIL),
    paint: {
      'line-color': '#FFFFFF',
      'line-width': byZoom({13: 0.9, 14: 1.4, 18: 2.8}),
      'line-dasharray': [5, 5],
    },
  },
  {
    ...way('path-halos', 12, any(IS_PATH, IS_TRACK), not(IS_FAINT)),
    paint: {
      'line-color': '#FFFFFF',
      'line-width': byZoom({
        12: ['case', IS_URBAN, 1.6, 2.2],
        14: ['case', IS_URBAN, 2.6, 3.8],
        18: ['case', IS_URBAN, 5, 7],
      }),
      'line-opacity': 0.7,
    },
  },
  {
    ...from('routes', 'transportation_name'),
    type: 'line',
    minzoom: 11,
    filter: IS_MARKED,
    layout: ROUND_LINE,
    paint: {
      'line-color': ROUTE_BAND,
      'line-width': byZoom({11: 2.2, 14: 4.6, 18: 8}),
    },
  },
  {
    ...way('footways', 12, IS_PATH, IS_URBAN, not(IS_TUNNEL)),
    paint: {
      'line-color': '#2E2924',
      'line-width': byZoom({12: 0.7, 13: 0.9, 15: 1.4, 18: 2.2}),
      'line-dasharray': [2.5, 1.2],
      'line-opacity': OPEN_OR_FAINT,
    },
  },
  {
    ...way('tracks', 12, IS_TRACK),
    paint: {
      'line-color': '#54402B',
      'line-width': byZoom({12: 0.8, 14: 1.5, 18: 3.2}),
      'line-opacity': OPEN_OR_FAINT,
    },
  },
  {
    ...way('paths', 12, IS_TRAIL),
    layout: {'line-join': 'round'},
    paint: {
      'line-color': PATH_INK,
      'line-width': byZoom({12: 1, 13: 1.3, 14: 1.7, 18: 3}),
      'line-dasharray': [3.2, 1.3],
      'line-opacity': OPEN_OR_FAINT,
    },
  },
  {
    ...way('steps', 12, IS_STEPS, not(IS_TUNNEL)),
    paint: {
      'line-color': PATH_INK,
      'line-width': byZoom({12: 1.2, 13: 1.8, 15: 3.4, 18: 6}),
      'line-dasharray': [0.35, 0.35],
      'line-opacity': OPEN_OR_FAINT,
    },
  },
  {
    ...way('lifts', 12, IS_LIFT),
    paint: {'line-color': RAIL_INK, 'line-width': byZoom({12: 0.8, 17: 1.5})},
  },
  {
    ...way('lift-ticks', 12, IS_LIFT),
    paint: {
      'line-color': RAIL_INK,
      'line-width': byZoom({12: 4, 17: 8}),
      'line-dasharray': [0.22, 3],
    },
  },
];
