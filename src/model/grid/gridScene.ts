import type {Feature, Geometry} from 'geojson';

import {cellSizeM, mercatorY} from '@/model/geo/mercator';
import {RADIANS, wrapDegrees} from '@/model/geo/sphere';
import {cut, gridLines, gridNames} from '@/model/grid/gridLines';
import {viewportOf, worldSize, type Size} from '@/model/scene/camera';
import {
  LABEL_FONT,
  type Camera,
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

/** Puts a position's points right of and above the view's centre before it. */
const onScreen = (camera: Camera, [lon, lat]: number[]) => {
  const size = worldSize(camera.zoom);
  const east = (wrapDegrees(lon - camera.lon) / 360) * size;
  const north = (mercatorY(camera.lat) - mercatorY(lat)) * size;
  const sin = Math.sin(camera.bearing * RADIANS);
  const cos = Math.cos(camera.bearing * RADIANS);
  return [east * cos - north * sin, east * sin + north * cos, lon, lat];
};

/** The MGRS grid, with each line's number near the view's left or bottom edge. */
export const gridScene = (viewport: Viewport): Scene => {
  const {width, height} = viewport;
  const pointM = cellSizeM(viewport.lat, viewport.zoom + 1);
  const spacingM = SPACINGS_M.find(metres => metres / pointM >= CLOSEST);
  const hasNumbers = spacingM !== undefined && spacingM < 100_000;
  const boundsOf = (size: Size) =>
    viewportOf({...viewport, pitch: 0}, size).bounds;
  const lines = gridLines(
    boundsOf({width: 2 * width, height: 2 * height}),
    spacingM,
  );

  // Labels keep clear of the scale bar and the credits, however the map is turned.
  const [right, up] = [width / 2 - 16, height * 0.36];
  const partInside = (path: number[][]) => {
    const seen = path.map(position => onScreen(viewport, position));
    return cut(cut(seen, 0, -right, right), 1, -up, up);
  };
  const numbers = lines.flatMap(({kind, path, label}) => {
    const part = hasNumbers && kind !== 'zone' ? partInside(path) : [];
    if (part.length < 2) return [];
    const [first, last] = [part[0], part[part.length - 1]];
    const [across, along] = [last[0] - first[0], last[1] - first[1]];
    const run = Math.abs(across) > Math.abs(along) ? across : along;
    return labelAt((run > 0 ? first : last).slice(2), label);
  });
  const names = gridNames(
    boundsOf({width: 2 * right, height: 2 * up}),
    hasNumbers,
    at => partInside([at]).length > 0,
  );

  const features = [
    ...lines.map(({kind, path}) =>
      feature({type: 'LineString', coordinates: path}, {kind}),
    ),
    ...names.map(({at, name}) => labelAt(at, name)),
    ...numbers,
  ];
  const data = {type: 'FeatureCollection' as const, features};
  return {sources: {grid: {type: 'geojson', data}}, layers: LAYERS};
};
