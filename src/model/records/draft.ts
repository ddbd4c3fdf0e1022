import type {Geometry, Position} from 'geojson';

import {distanceM} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {
  isClosed,
  mapPaths,
  pathsOf,
  placeOf,
  placesOf,
  type PathRole,
} from '@/model/records/geometry';
import {insertionOf} from '@/model/records/insertion';
import type {newItemBase} from '@/model/records/newItem';
import type {Line} from '@/model/records/splitJoin';
import type {Folder, Item, TrackPoint} from '@/model/records/types';
import {routePointsOf, waypointsOf, type Leg} from '@/model/records/waypoints';

export type Drawable = Exclude<Item, Folder>;

export const DRAWINGS = ['point', 'route', 'track', 'line', 'polygon'] as const;
export type Drawing = (typeof DRAWINGS)[number];

export type Vertex = LatLon &
  Partial<TrackPoint> & {
    /** What follows longitude and latitude in a shape's position. */
    rest?: number[];
    /** Put here by the user, so its height is yet to be looked up. */
    isPlaced?: boolean;
    /** Of a route's waypoint. With no `leg`, it is reached in a straight line. */
    name?: string;
    leg?: Leg;
  };

/** A ring does not repeat its first vertex. */
export type DraftPath = {role: PathRole; vertices: Vertex[]};
export type VertexRef = {path: number; index: number};

/** An item being edited. Every change makes a new draft, so undo is free. */
export type Draft = {
  /** Its geometry is out of date: `paths` has the present one. */
  item: Drawable;
  paths: DraftPath[];
  selected?: VertexRef;
  /** Saved as new items, along with the draft. */
  splitOff: Line[];
  /** Removed when the draft is saved. */
  joinedIds: string[];
};

/** Moved further, a waypoint is no longer at the place that it is named for. */
const SAME_PLACE_M = 50;
const MIN_VERTICES = {points: 1, line: 2, ring: 3, hole: 3};

const pathsOfItem = (item: Drawable): DraftPath[] => {
  if (item.kind === 'point') {
    const {lat, lon, ele} = item;
    return [{role: 'points', vertices: [{lat, lon, ele}]}];
  }
  if (item.kind === 'route') {
    return [{role: 'line', vertices: waypointsOf(item.points)}];
  }
  if (item.kind !== 'shape') {
    const paths = placesOf(item).map(({role, places}) => ({
      role,
      vertices: places,
    }));
    return paths.length ? paths : [{role: 'line', vertices: []}];
  }
  return pathsOf(item.geometry).map(({role, positions}) => {
    const isRepeated =
      isClosed(role) && String(positions[0]) === String(positions.at(-1));
    return {
      role,
      vertices: (isRepeated ? positions.slice(0, -1) : positions).map(
        position => ({...placeOf(position), rest: position.slice(2)}),
      ),
    };
  });
};

export const draftOf = (item: Drawable): Draft => ({
  item,
  paths: pathsOfItem(item),
  splitOff: [],
  joinedIds: [],
});

const lastVertex = (paths: DraftPath[]) => {
  const path = paths.findLastIndex(({vertices}) => vertices.length > 0);
  return path < 0 ? undefined : {path, index: paths[path].vertices.length - 1};
};

const blankItem = (
  drawing: Drawing,
  base: ReturnType<typeof newItemBase>,
): Drawable => {
  if (drawing === 'point') return {...base, kind: 'point', lat: 0, lon: 0};
  if (drawing === 'route') return {...base, kind: 'route', points: []};
  if (drawing === 'track') {
    return {...base, kind: 'track', state: 'done', points: []};
  }
  const geometry: Geometry =
    drawing === 'line'
      ? {type: 'LineString', coordinates: []}
      : {type: 'Polygon', coordinates: [[]]};
  return {...base, kind: 'shape', geometry, style: {}, source: 'drawn'};
};

/** Starts a new item, on the places that were already drawn for another kind. */
export const startDrawing = (
  drawing: Drawing,
  base: ReturnType<typeof newItemBase>,
  places: LatLon[] = [],
): Draft => {
  const draft = draftOf(blankItem(drawing, base));
  const vertices = (drawing === 'point' ? places.slice(-1) : places).map(
    ({lat, lon}) => ({lat, lon, isPlaced: true}),
  );
  const paths = [{role: draft.paths[0].role, vertices}];
  return {...draft, paths, selected: lastVertex(paths)};
};

export const drawingOf = ({item, paths}: Draft): Drawing => {
  if (item.kind !== 'shape') return item.kind;
  return paths.some(({role}) => isClosed(role)) ? 'polygon' : 'line';
};

const positionsOf = ({role, vertices}: DraftPath): Position[] =>
  (isClosed(role) ? vertices.concat(vertices.slice(0, 1)) : vertices).map(
    ({lon, lat, rest = []}) => [lon, lat, ...rest],
  );

export const itemOf = ({
  item,
  paths,
}: Pick<Draft, 'item' | 'paths'>): Drawable => {
  if (item.kind === 'shape') {
    if (!item.geometry) return item;
    const {bbox: _outOfDate, ...geometry} = item.geometry;
    let next = 0;
    return {
      ...item,
      geometry: mapPaths(geometry, () => positionsOf(paths[next++])),
    };
  }
  const vertices = paths.flatMap(path => path.vertices);
  if (item.kind === 'point') return {...item, ...vertices[0]};
  if (item.kind === 'route') return {...item, points: routePointsOf(vertices)};
  const points = vertices.map(vertex =>
    vertex.segment === undefined ? {...vertex, segment: 0} : vertex,
  );
  return {...item, points: points as TrackPoint[]};
};

export const countOf = (paths: DraftPath[]) =>
  paths.reduce((count, path) => count + path.vertices.length, 0);

export const isComplete = ({paths}: Draft) =>
  paths.length > 0 && countOf(paths) >= MIN_VERTICES[paths[0].role];

const splice = (
  draft: Draft,
  {path, index}: VertexRef,
  removed: number,
  added?: Vertex,
): Draft => {
  const vertices = draft.paths[path].vertices.slice();
  vertices.splice(index, removed, ...(added ? [added] : []));
  return {
    ...draft,
    paths: draft.paths.map((old, at) =>
      at === path ? {...old, vertices} : old,
    ),
    selected: added && {path, index},
  };
};

/** Of the given vertices, the one nearest to a place. */
export const nearestVertex = (
  {paths}: Draft,
  among: VertexRef[],
  place: LatLon,
): VertexRef | undefined =>
  among
    .flatMap(({path, index}) => {
      const vertex = paths[path]?.vertices[index];
      return vertex ? {path, index, awayM: distanceM(vertex, place)} : [];
    })
    // Where a route comes back to a waypoint, the later one is on top.
    .sort((a, b) => a.awayM - b.awayM || b.index - a.index)
    .map(({path, index}) => ({path, index}))[0];

/** A waypoint takes the `name` of the place that it is put on, and leaves its old one behind. */
export const moveVertex = (
  draft: Draft,
  {lat, lon}: LatLon,
  name?: string,
): Draft => {
  const {selected} = draft;
  if (!selected) return draft;
  const vertex = draft.paths[selected.path].vertices[selected.index];
  const {name: oldName, ...unnamed} = vertex;
  const isNudged = distanceM(vertex, {lat, lon}) < SAME_PLACE_M;
  const newName = name || (isNudged && oldName);
  const moved = {
    ...unnamed,
    lat,
    lon,
    ele: undefined,
    isPlaced: true,
    ...(newName && {name: newName}),
  };
  return splice(draft, selected, 1, moved);
};

/** Beside the selected vertex, or after the last. */
export const addVertex = (
  draft: Draft,
  {lat, lon}: LatLon,
  name?: string,
): Draft => {
  const place = {lat, lon, ...(name && {name})};
  const from = draft.selected ?? lastVertex(draft.paths);
  if (!from) {
    return splice(draft, {path: 0, index: 0}, 0, {...place, isPlaced: true});
  }
  const path = draft.paths[from.path];
  if (path.role === 'points') {
    return moveVertex({...draft, selected: from}, place);
  }
  const {index, vertex} = insertionOf(path, from.index, place);
  return splice(draft, {...from, index}, 0, vertex);
};

export const canRemoveVertex = ({item, paths, selected}: Draft) => {
  if (!selected) return false;
  const {role, vertices} = paths[selected.path];
  // A track may lose a whole segment.
  const count = item.kind === 'track' ? countOf(paths) : vertices.length;
  return count > MIN_VERTICES[role];
};

export const removeVertex = (draft: Draft): Draft =>
  draft.selected && canRemoveVertex(draft)
    ? splice(draft, draft.selected, 1)
    : draft;
