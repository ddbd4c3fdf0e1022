import type {Feature, Geometry, Position} from 'geojson';

import {createPacer, type Job} from '@/model/async/pacer';
import {RADIANS, wrapDegrees} from '@/model/geo/sphere';
import type {Draft, DraftPath, Vertex} from '@/model/records/draft';
import {isClosed, placesOf, positionOf} from '@/model/records/geometry';
import {waypointsIn} from '@/model/records/waypoints';
import type {Viewport} from '@/model/scene/types';

/** In screen points. */
const HANDLE_SPACING = 24;
const SPACING_IN_VIEW = 2;
const SPACING_OUT_OF_VIEW = 30;
/** Up to this many vertices, each has a handle however close they are. */
const FEW_VERTICES = 50;
const CELLS_A_COLUMN = 1000;
const CELLS_AROUND = [-1, 0, 1].flatMap(column =>
  [-1, 0, 1].map(row => column * CELLS_A_COLUMN + row),
);

export type DraftPart =
  'line' | 'straight' | 'steep' | 'fill' | 'split' | 'handle' | 'selected';

const feature = (
  part: DraftPart,
  geometry: Geometry,
  properties?: object,
): Feature => ({type: 'Feature', geometry, properties: {part, ...properties}});

/** A route's line, cut where it changes between following a trail and running straight. */
const stretchesOf = (waypoints: Vertex[]) => {
  const stretches: {part: DraftPart; vertices: Vertex[]}[] = [];
  for (let at = 1; at < waypoints.length; at++) {
    const {leg} = waypoints[at];
    const part = leg?.kind === 'trail' ? 'line' : 'straight';
    if (stretches.at(-1)?.part !== part) {
      stretches.push({part, vertices: [waypoints[at - 1]]});
    }
    const {vertices} = stretches[stretches.length - 1];
    leg?.bends.forEach(bend => vertices.push(bend));
    vertices.push(waypoints[at]);
  }
  return stretches;
};

/** A draft's lines and handles, no denser than this view can show. */
export const draftFeatures = async (draft: Draft, view: Viewport, job: Job) => {
  const pace = createPacer(job);
  const pointsALon = (512 * 2 ** view.zoom) / 360;
  const pointsALat = pointsALon / Math.cos(view.lat * RADIANS);
  const reach = Math.hypot(view.width, view.height) * 0.7;
  const lines: Feature[] = [];
  const handles: Feature[] = [];
  const taken = new Map<number, [x: number, y: number]>();
  const isFew =
    draft.paths.reduce((sum, path) => sum + path.vertices.length, 0) <=
    FEW_VERTICES;

  const isCrowded = (cell: number, x: number, y: number) =>
    taken.has(cell) ||
    CELLS_AROUND.some(step => {
      const other = taken.get(cell + step);
      return other && Math.hypot(other[0] - x, other[1] - y) < HANDLE_SPACING;
    });

  const trace = async ({vertices}: DraftPath, path?: number) => {
    const kept: Position[] = [];
    let [keptX, keptY] = [Infinity, Infinity];
    let east = wrapDegrees((vertices[0]?.lon ?? 0) - view.lon);
    for (let index = 0; index < vertices.length; index++) {
      if (index % 1000 === 0) await pace();
      const {lat, lon} = vertices[index];
      east += wrapDegrees(lon - view.lon - east);
      const x = east * pointsALon;
      const y = (lat - view.lat) * pointsALat;
      const isInView = Math.abs(x) < reach && Math.abs(y) < reach;
      const spacing = isInView ? SPACING_IN_VIEW : SPACING_OUT_OF_VIEW;
      const isEnd = index === 0 || index === vertices.length - 1;
      const isWanted = isEnd || (isFew && path !== undefined);
      if (!isWanted && Math.abs(x - keptX) + Math.abs(y - keptY) < spacing) {
        continue;
      }
      const coordinates = [view.lon + east, lat];
      kept.push(coordinates);
      keptX = x;
      keptY = y;

      if (path === undefined || !isInView) continue;
      const cell =
        Math.round(x / HANDLE_SPACING) * CELLS_A_COLUMN +
        Math.round(y / HANDLE_SPACING);
      const isNeeded = isFew || (isEnd && path === 0);
      if (!isNeeded && isCrowded(cell, x, y)) continue;
      taken.set(cell, [x, y]);
      handles.push(
        feature('handle', {type: 'Point', coordinates}, {path, index}),
      );
    }
    return kept;
  };

  for (const {role, places} of draft.splitOff.flatMap(placesOf)) {
    const coordinates = await trace({role, vertices: places});
    if (coordinates.length < 2) continue;
    lines.push(feature('split', {type: 'LineString', coordinates}));
  }
  const waypoints = waypointsIn(draft);
  const hasLegs = waypoints.some(({leg}) => leg);
  if (hasLegs) {
    for (const {part, vertices} of stretchesOf(waypoints)) {
      const coordinates = await trace({role: 'line', vertices});
      lines.push(feature(part, {type: 'LineString', coordinates}));
    }
  }
  let rings: Position[][] = [];
  for (const [at, path] of draft.paths.entries()) {
    const coordinates = await trace(path, at);
    if (hasLegs) continue;
    if (path.role === 'ring') rings = [];
    if (path.role === 'points' || coordinates.length < 2) continue;
    if (isClosed(path.role) && coordinates.length > 2) {
      coordinates.push(coordinates[0]);
      rings.push(coordinates);
      if (path.role === 'ring') {
        lines.push(feature('fill', {type: 'Polygon', coordinates: rings}));
      }
    }
    lines.push(feature('line', {type: 'LineString', coordinates}));
  }

  const {selected} = draft;
  if (selected) {
    const vertex = draft.paths[selected.path].vertices[selected.index];
    const coordinates = positionOf(vertex);
    handles.push(feature('selected', {type: 'Point', coordinates}));
  }
  return lines.concat(handles);
};
