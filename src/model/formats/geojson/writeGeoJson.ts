import type {Geometry} from 'geojson';

import type {Contents, Entry} from '@/model/formats/arrange';
import type {ItemExtras} from '@/model/formats/extras';
import {POINT_LISTS} from '@/model/formats/geojson/pointLists';
import {
  EXTRAS_KEY,
  FOLDER_KEY,
  ID_KEY,
  POINTS_KEY,
  withMeaning,
} from '@/model/formats/geojson/properties';
import {checkItemSize} from '@/model/formats/limits';
import type {Output} from '@/model/formats/output';
import {fieldsInUse} from '@/model/formats/readings';
import type {LinePoint} from '@/model/formats/types';
import {formatTime} from '@/model/formats/values';
import {segmentsOf} from '@/model/records/geometry';

const positionOf = ({lon, lat, ele}: LinePoint, hasHeight = true) =>
  hasHeight && ele !== undefined ? [lon, lat, ele] : [lon, lat];

const writeCoordinates = async (out: Output, parts: unknown[]) => {
  out.write('[');
  const isFlat = parts.every(
    part => !Array.isArray(part) || typeof part[0] === 'number',
  );
  if (isFlat) {
    await out.writeEach(
      parts,
      (part, at) => (at ? ',' : '') + JSON.stringify(part),
    );
  } else {
    for (const [index, part] of parts.entries()) {
      if (index > 0) out.write(',');
      await writeCoordinates(out, part as unknown[]);
    }
  }
  out.write(']');
};

const writeGeometry = async (
  out: Output,
  geometry: Geometry | null,
): Promise<void> => {
  if (!geometry) return out.write('null');
  if (geometry.type === 'GeometryCollection') {
    out.write(`{"type":"${geometry.type}","geometries":[`);
    for (const [index, member] of geometry.geometries.entries()) {
      if (index > 0) out.write(',');
      await writeGeometry(out, member);
    }
    return out.write(']}');
  }
  out.write(`{"type":"${geometry.type}","coordinates":`);
  await writeCoordinates(out, geometry.coordinates);
  out.write('}');
};

/** Writes a value for each point, nested as the geometry's coordinates are. */
const writeAlong = async (
  {write, writeEach}: Output,
  lines: LinePoint[][],
  value: (point: LinePoint) => unknown,
) => {
  if (lines.length > 1) write('[');
  for (const [index, line] of lines.entries()) {
    write(index > 0 ? ',[' : '[');
    await writeEach(
      line,
      (point, at) => (at ? ',' : '') + JSON.stringify(value(point) ?? null),
    );
    write(']');
  }
  if (lines.length > 1) write(']');
};

const timeOf = ({time}: LinePoint) =>
  time === undefined ? time : formatTime(time);

/** Ends a feature whose last property has been written. */
const writeLine = async (
  out: Output,
  points: LinePoint[],
  lines: LinePoint[][],
) => {
  await out.pace();
  // Readers take a height that is missing from one position as 0 m.
  const hasHeights = lines.every(line => line.every(p => p.ele !== undefined));
  const fields = await fieldsInUse(points, out.pace);
  const lists: [string, (point: LinePoint) => unknown][] = [];
  for (const [name, [field]] of Object.entries(POINT_LISTS)) {
    if (!fields.has(field) || (field === 'ele' && hasHeights)) continue;
    if (points.some(point => point[field] !== undefined)) {
      lists.push([name, field === 'time' ? timeOf : point => point[field]]);
    }
    await out.pace();
  }
  for (const [index, [name, value]] of lists.entries()) {
    out.write(`${index ? ',' : `,"${POINTS_KEY}":{`}"${name}":`);
    await writeAlong(out, lines, value);
  }
  if (lists.length > 0) out.write('}');

  if (lines.length === 0) return out.write('},"geometry":null}');
  const type = lines.length > 1 ? 'MultiLineString' : 'LineString';
  out.write(`},"geometry":{"type":"${type}","coordinates":`);
  await writeAlong(out, lines, point => positionOf(point, hasHeights));
  out.write('}}');
};

const propertiesOf = ({item, extras}: Entry, isAmongFolders: boolean) => {
  const {name, note, style, properties: imported = {}} = item;
  const isSpot =
    item.kind === 'point' ||
    (item.kind === 'shape' && item.geometry?.type === 'Point');
  const symbol = item.kind === 'point' ? item.symbol : undefined;
  const time = item.kind === 'point' ? item.time : undefined;
  const properties = withMeaning(
    imported,
    {name, note, symbol, ...style},
    isSpot,
  );
  if (time !== undefined) properties.time = formatTime(time);

  // Only what a reader could not tell is added to the user's properties.
  const isKindPlain =
    item.kind === 'shape' ? !isSpot : isSpot && time === undefined;
  const own: ItemExtras = {
    kind: isKindPlain ? undefined : item.kind,
    order: isAmongFolders ? extras.order : undefined,
    isHidden: extras.isHidden,
    isSimulated: extras.isSimulated,
    isDrawn: (item.kind === 'shape' && item.source === 'drawn') || undefined,
  };
  const hasOwn = Object.values(own).some(value => value !== undefined);
  return {
    ...properties,
    [ID_KEY]: undefined,
    [FOLDER_KEY]: extras.folder,
    [EXTRAS_KEY]: hasOwn ? own : undefined,
  };
};

export const writeGeoJson = async (
  {folders, isAmongFolders, each}: Contents,
  out: Output,
) => {
  let count = 0;
  out.write('{"type":"FeatureCollection",');
  if (folders.length > 0)
    out.write(`"terrainMapFolders":${JSON.stringify(folders)},`);
  out.write('"features":[');

  await each(['point', 'route', 'track', 'shape'], async entry => {
    const {item} = entry;
    const start = out.size();
    const feature = {
      type: 'Feature',
      id: item.properties?.[ID_KEY],
      properties: propertiesOf(entry, isAmongFolders),
    };
    out.write(count++ > 0 ? ',\n' : '\n');
    if (item.kind === 'point') {
      const geometry = {type: 'Point', coordinates: positionOf(item)};
      out.write(JSON.stringify({...feature, geometry}));
    } else if (item.kind === 'shape') {
      out.write(`${JSON.stringify(feature).slice(0, -1)},"geometry":`);
      await writeGeometry(out, item.geometry);
      out.write('}');
    } else {
      out.write(JSON.stringify(feature).slice(0, -'}}'.length));
      await writeLine(
        out,
        item.points,
        item.kind === 'track'
          ? segmentsOf(item.points)
          : [item.points].filter(line => line.length > 0),
      );
    }
    checkItemSize(out.size() - start);
  });
  out.write('\n]}\n');
  return count;
};
