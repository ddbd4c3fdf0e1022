import type {Geometry, Position} from 'geojson';

import {UserError} from '@/model/errors/UserError';
import {badValue} from '@/model/formats/faults';
import {inBatches} from '@/model/formats/output';
import type {Pace} from '@/model/formats/types';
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

const readPosition = (values: unknown, type: string): Position => {
  if (!Array.isArray(values) || values.length < 2 || Array.isArray(values[0])) {
    throw badValue('transfer.errors.nesting', type);
  }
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

const readCoordinates = async (
  value: unknown,
  depth: number,
  type: string,
  pace: Pace,
): Promise<unknown> => {
  if (depth === 0) return readPosition(value, type);
  if (!Array.isArray(value)) throw badValue('transfer.errors.nesting', type);
  const parts: unknown[] = [];
  if (depth === 1) {
    await inBatches(value, pace, batch =>
      parts.push(...batch.map(part => readPosition(part, type))),
    );
  } else {
    for (const part of value) {
      parts.push(await readCoordinates(part, depth - 1, type, pace));
    }
  }
  return parts;
};

export const closeRing = (ring: Position[]) => {
  const [first, last] = [ring[0], ring[ring.length - 1]];
  if (first && (first[0] !== last[0] || first[1] !== last[1])) ring.push(first);
};

/** Checks a geometry, closes its rings and drops its foreign members. */
export const readGeometry = async (
  value: unknown,
  pace: Pace,
  level = 0,
): Promise<Geometry | null> => {
  if (value === null || value === undefined) return null;
  const type = String(isObject(value) ? value.type : value);
  if (!isObject(value)) throw badValue('transfer.errors.geometry', type);
  checkCrs(value);

  if (type === 'GeometryCollection') {
    if (!Array.isArray(value.geometries) || level > MAX_COLLECTION_DEPTH) {
      throw badValue('transfer.errors.nesting', type);
    }
    const geometries: Geometry[] = [];
    for (const member of value.geometries) {
      const geometry = await readGeometry(member, pace, level + 1);
      if (geometry) geometries.push(geometry);
    }
    return {type, geometries};
  }

  const depth = DEPTHS.get(type);
  if (depth === undefined) throw badValue('transfer.errors.geometry', type);
  if (Array.isArray(value.coordinates) && value.coordinates.length === 0) {
    return null;
  }
  const coordinates = await readCoordinates(
    value.coordinates,
    depth,
    type,
    pace,
  );
  const geometry = {type, coordinates} as Geometry;
  if (geometry.type === 'Polygon') geometry.coordinates.forEach(closeRing);
  if (geometry.type === 'MultiPolygon') {
    geometry.coordinates.flat().forEach(closeRing);
  }
  return geometry;
};
