import type {Feature, Geometry} from 'geojson';

import {cellSizeM} from '@/model/geo/mercator';
import {RADIANS} from '@/model/geo/sphere';
import {cut, gridLines, gridNames} from '@/model/grid/gridLines';
import {viewportOf, type Size} from '@/model/scene/camera';
import {
  LABEL_FONT,
  type Camera,
  type Scene,
  type SceneLayer,
  type Viewport,
} from '@/model/scene/types';
import {offsetInView} from '@/model/scene/viewOffset';

const INK = '#0B4F9C';
const SPACINGS_M = [1000, 10_000, 100_000];

/** Lines any closer, in screen points, have no room for their labels. */
const CLOSEST = 28;
/** A number any nearer to a corner, in screen points, could belong to either edge. */
const CORNER = 24;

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
  const {right, up} = offsetInView(camera, {lat, lon});
  return [right, up, lon, lat];
};

/**
 * The MGRS grid. Upright lines are numbered along the view's bottom edge and the
 * others along its left, or at the opposite edge if they do not reach that one.
 */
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
  const isNorthUpright = Math.cos(2 * viewport.bearing * RADIANS) >= 0;
  const numbers = lines.flatMap(({kind, path, label}) => {
    const part = hasNumbers && kind !== 'zone' ? partInside(path) : [];
    if (part.length < 2) return [];
    const isUpright = (kind === 'easting') === isNorthUpright;
    const [along, aside] = isUpright ? [1, 0] : [0, 1];
    const edges = [right, up];
    const [end] = [part[0], part[part.length - 1]]
      .filter(
        at =>
          Math.abs(at[along]) > edges[along] - 0.5 &&
          Math.abs(at[aside]) < edges[aside] - CORNER,
      )
      .sort((a, b) => a[along] - b[along]);
    return end ? labelAt(end.slice(2), label) : [];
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
