import type {Feature, Geometry} from 'geojson';

import {cellSizeM} from '@/model/geo/mercator';
import {gridLines, gridNames} from '@/model/grid/gridLines';
import {viewportOf} from '@/model/scene/camera';
import {
  LABEL_FONT,
  type Scene,
  type SceneLayer,
  type Viewport,
} from '@/model/scene/types';

const INK = '#0B4F9C';
const SPACINGS_M = [1000, 10_000, 100_000];

/** Lines any closer, in screen points, have no room for their labels. */
const CLOSEST = 28;

const LAYERS: SceneLayer[] = [
  {
    id: 'grid-lines',
    type: 'line',
    source: 'grid',
    paint: {
      'line-color': INK,
      'line-opacity': 0.7,
      'line-width': ['match', ['get', 'kind'], 'zone', 2.5, 1],
    },
  },
  {
    id: 'grid-labels',
    type: 'symbol',
    source: 'grid',
    filter: ['has', 'label'],
    layout: {
      'text-field': ['get', 'label'],
      'text-font': LABEL_FONT,
      'text-size': 13,
      'text-padding': 0,
    },
    paint: {
      'text-color': INK,
      'text-halo-color': '#FFFFFF',
      'text-halo-width': 2,
    },
  },
];

const feature = (geometry: Geometry, properties: object): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});

const labelAt = (coordinates: number[], label: string) =>
  feature({type: 'Point', coordinates}, {label});

/** The MGRS grid, with each line's number near the view's left or bottom edge. */
export const gridScene = (viewport: Viewport): Scene => {
  const {width, height} = viewport;
  const pointM = cellSizeM(viewport.lat, viewport.zoom + 1);
  const spacingM = SPACINGS_M.find(metres => metres / pointM >= CLOSEST);
  const hasNumbers = spacingM !== undefined && spacingM < 100_000;
  const level = {...viewport, pitch: 0};
  const around = viewportOf(level, {
    width: 2 * width,
    height: 2 * height,
  }).bounds;
  // Clear of the scale bar and the credits.
  const inside = viewportOf(level, {
    width: width - 32,
    height: height * 0.72,
  }).bounds;
  const features = [
    ...gridLines(around, spacingM).map(({kind, path}) =>
      feature({type: 'LineString', coordinates: path}, {kind}),
    ),
    ...gridNames(inside, hasNumbers).map(({at, name}) => labelAt(at, name)),
    ...(hasNumbers ? gridLines(inside, spacingM) : [])
      .filter(({kind}) => kind !== 'zone')
      .map(({path, label}) => labelAt(path[0], label)),
  ];
  const data = {type: 'FeatureCollection' as const, features};
  return {sources: {grid: {type: 'geojson', data}}, layers: LAYERS};
};
