import type {Geometry, Position} from 'geojson';

import {UserError} from '@/model/errors/UserError';
import {badValue} from '@/model/formats/faults';
import {
  checkLatitude,
  checkLongitude,
  parseNumber,
} from '@/model/formats/values';

export type Members = Record<string, unknown>;

export const isObject = (value: unknown): value is Members =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** How many arrays lie around a position. */
const DEPTHS = new Map([
  ['Point', 0],
  ['MultiPoint', 1],
  ['LineString', 1],
  ['MultiLineString', 2],
  ['Polygon', 2],
  ['MultiPolygon', 3],
]);
const MAX_COLLECTION_DEPTH = 16;
const IN_DEGREES = /(CRS:?84h?|\b(4326|4979|4612|6668|6697|4258|4269))$/i;

/** A `crs` member is from GeoJSON's 2008 edition. */
export const checkCrs = ({crs}: Members) => {
  if (!isObject(crs) || !isObject(crs.properties)) return;
  const {name, code, href} = crs.properties;
  const system = String(name ?? href ?? `EPSG:${code}`);
  if (!IN_DEGREES.test(system)) {
    throw new UserError('transfer.errors.crs', {value: system});
  }
};

const readPosition = (values: unknown[]): Position => {
  // Programs write null for a height that they do not know.
  const known = values[2] === null ? values.slice(0, 2) : values;
  // Spreadsheets give numbers as text.
  const position = known.every(Number.isFinite)
    ? (known as Position)
    : known.map(value => parseNumber(String(value)));
  checkLongitude(position[0]);
  checkLatitude(position[1]);
  return position;
};

const readCoordinates = (
  value: unknown,
  depth: number,
  type: string,
): unknown => {
  if (Array.isArray(value)) {
    if (depth > 0) {
      return value.map(part => readCoordinates(part, depth - 1, type));
    }
    if (value.length >= 2 && !Array.isArray(value[0])) {
      return readPosition(value);
    }
  }
  throw badValue('transfer.errors.nesting', type);
};

const closeRing = (ring: Position[]) => {
  const [first, last] = [ring[0], ring[ring.length - 1]];
  return first && (first[0] !== last[0] || first[1] !== last[1])
    ? [...ring, first]
    : ring;
};

/** Checks a geometry, closes its rings and drops its foreign members. */
export const readGeometry = (value: unknown, level = 0): Geometry | null => {
  if (value === null || value === undefined) return null;
  const type = String(isObject(value) ? value.type : value);
  if (!isObject(value)) throw badValue('transfer.errors.geometry', type);
  checkCrs(value);

  if (type === 'GeometryCollection') {
    if (!Array.isArray(value.geometries) || level > MAX_COLLECTION_DEPTH) {
      throw badValue('transfer.errors.nesting', type);
    }
    const geometries = value.geometries.flatMap(
      member => readGeometry(member, level + 1) ?? [],
    );
    return {type, geometries};
  }

  const depth = DEPTHS.get(type);
  if (depth === undefined) throw badValue('transfer.errors.geometry', type);
  if (Array.isArray(value.coordinates) && value.coordinates.length === 0) {
    return null;
  }
  const coordinates = readCoordinates(value.coordinates, depth, type);
  const geometry = {type, coordinates} as Geometry;
  if (geometry.type === 'Polygon') {
    geometry.coordinates = geometry.coordinates.map(closeRing);
  } else if (geometry.type === 'MultiPolygon') {
    geometry.coordinates = geometry.coordinates.map(part =>
      part.map(closeRing),
    );
  }
  return geometry;
};
