import type {Geometry} from 'geojson';
import simplify from 'simplify-js';

import {mercatorX, mercatorY} from '@/model/geo/mercator';
import type {Bounds, LatLon} from '@/model/geo/types';
import {batchesOf} from '@/model/records/batches';
import {drawnPlacesOf, type PathRole} from '@/model/records/geometry';
import type {Item} from '@/model/records/types';
import {worldSize} from '@/model/scene/camera';

/** Each level looks exact up to its zoom. Coarsest first. */
export const LEVEL_ZOOMS = [5, 8, 11, 13, 15, 18];
const FINEST_LEVEL = LEVEL_ZOOMS.length - 1;
const TOLERANCE_POINTS = 0.7;
const PIECE_VERTICES = 500;
/** A polygon cannot be cut into pieces, so a huge one loses detail. */
const MAX_RING_VERTICES = 10_000;
/** A level that keeps this share of a finer one's vertices shares its pieces. */
const SHARED_FROM = 0.7;

/** A part of an item's drawing, good for a range of levels. */
export type Piece = {
  coarsest: number;
  finest: number;
  bounds: Bounds;
  vertices: number;
  geometry: Geometry;
};

type Vertex = LatLon & {x: number; y: number};
type Stroke = {role: PathRole; vertices: Vertex[]};
type Pace = () => Promise<void>;

export const levelAt = (zoom: number) => {
  const level = LEVEL_ZOOMS.findIndex(exactTo => zoom <= exactTo);
  return level < 0 ? FINEST_LEVEL : level;
};

/** The width of a screen point as a share of the world's. */
export const pointWidthAt = (level: number) =>
  1 / worldSize(LEVEL_ZOOMS[level]);

/** Each run starts where the one before ends. */
const runsOf = <Entry>(entries: Entry[]) => {
  const runs = [entries.slice(0, PIECE_VERTICES + 1)];
  for (let at = PIECE_VERTICES; at < entries.length - 1; at += PIECE_VERTICES) {
    runs.push(entries.slice(at, at + PIECE_VERTICES + 1));
  }
  return runs;
};

const project = async (places: LatLon[], unwraps: boolean, pace: Pace) => {
  const vertices: Vertex[] = [];
  let lon = places[0].lon;
  for (const place of places) {
    const turns = unwraps ? Math.round((place.lon - lon) / 360) : 0;
    lon = place.lon - 360 * turns;
    const {lat} = place;
    vertices.push({lat, lon, x: mercatorX(lon), y: mercatorY(lat)});
    if (vertices.length % PIECE_VERTICES === 0) await pace();
  }
  return vertices;
};

const canThin = ({role, vertices}: Stroke) =>
  role !== 'points' && vertices.length > 2;

const thin = async (
  {role, vertices}: Stroke,
  tolerance: number,
  pace: Pace,
): Promise<Stroke> => {
  if (!canThin({role, vertices})) return {role, vertices};
  const kept = [vertices[0]];
  for (const run of runsOf(vertices)) {
    kept.push(...(simplify(run, tolerance).slice(1) as Vertex[]));
    await pace();
  }
  if (role === 'line') return {role, vertices: kept};
  if (kept.length > MAX_RING_VERTICES) {
    return thin({role, vertices: kept}, tolerance * 2, pace);
  }
  return {role, vertices: kept.length < 4 ? vertices : kept};
};

const rounded = (degrees: number) => Math.round(degrees * 1e7) / 1e7;

const positionsOf = (vertices: Vertex[]) =>
  vertices.map(({lon, lat}) => [rounded(lon), rounded(lat)]);

const sizeOf = (paths: Vertex[][]) =>
  paths.reduce((sum, path) => sum + path.length, 0);

/** Takes longitudes as they stand, as the map will. */
const boxOf = (vertices: Vertex[]) => {
  const box = {west: Infinity, south: 90, east: -Infinity, north: -90};
  for (const {lat, lon} of vertices) {
    if (lon < box.west) box.west = lon;
    if (lon > box.east) box.east = lon;
    if (lat < box.south) box.south = lat;
    if (lat > box.north) box.north = lat;
  }
  const turn = 360 * Math.floor((box.west + 180) / 360);
  return {...box, west: box.west - turn, east: box.east - turn};
};

/** Groups strokes into geometries small enough to load one by one. */
function* pack(strokes: Stroke[]): Generator<[Geometry, Vertex[]]> {
  const points: Vertex[] = [];
  const lines: Vertex[][] = [];
  const polygons: Vertex[][][] = [];
  for (const {role, vertices} of strokes) {
    if (role === 'points') vertices.forEach(vertex => points.push(vertex));
    else if (role === 'line') lines.push(...runsOf(vertices));
    else if (role === 'ring') polygons.push([vertices]);
    else polygons.at(-1)?.push(vertices);
  }
  for (const batch of batchesOf(points, PIECE_VERTICES)) {
    yield [{type: 'MultiPoint', coordinates: positionsOf(batch)}, batch];
  }
  for (const batch of batchesOf(lines, PIECE_VERTICES, line => line.length)) {
    const coordinates = batch.map(positionsOf);
    yield [{type: 'MultiLineString', coordinates}, batch.flat()];
  }
  for (const batch of batchesOf(polygons, PIECE_VERTICES, sizeOf)) {
    const coordinates = batch.map(rings => rings.map(positionsOf));
    yield [{type: 'MultiPolygon', coordinates}, batch.flat(2)];
  }
}

/** An item's drawing at every level of detail. */
export const piecesOf = async (item: Item, pace: Pace) => {
  // Lines take the short way over the antimeridian, but not GeoJSON's.
  const isLiteral = item.kind === 'shape' && item.source === 'imported';
  let strokes: Stroke[] = [];
  for (const {role, places} of await drawnPlacesOf(item)) {
    if (places.length === 0) continue;
    strokes.push({
      role: places.length === 1 ? 'points' : role,
      vertices: await project(places, !isLiteral, pace),
    });
  }

  const pieces: Piece[] = [];
  let latest: Piece[] = [];
  let latestSize = Infinity;
  for (let level = FINEST_LEVEL; level >= 0; level--) {
    if (latest.length > 0 && !strokes.some(canThin)) {
      for (const piece of latest) piece.coarsest = 0;
      break;
    }
    const tolerance = TOLERANCE_POINTS * pointWidthAt(level);
    const thinned: Stroke[] = [];
    for (const stroke of strokes) {
      thinned.push(await thin(stroke, tolerance, pace));
    }
    strokes = thinned;
    const size = sizeOf(strokes.map(({vertices}) => vertices));
    if (size >= latestSize * SHARED_FROM) {
      for (const piece of latest) piece.coarsest = level;
      continue;
    }
    latestSize = size;
    latest = [];
    for (const [geometry, vertices] of pack(strokes)) {
      const piece = {
        coarsest: level,
        finest: level,
        bounds: boxOf(vertices),
        vertices: vertices.length,
        geometry,
      };
      latest.push(piece);
      pieces.push(piece);
      await pace();
    }
  }
  return pieces;
};
