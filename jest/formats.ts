import {readFileSync} from 'node:fs';
import {isDeepStrictEqual} from 'node:util';

import {exportItems} from '@/model/formats/exportItems';
import {importItems, streamItems} from '@/model/formats/importItems';
import {selectionOf} from '@/model/formats/selectItems';
import {inMemory} from '@/model/formats/streams';
import type {Format} from '@/model/formats/types';
import {distanceM} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {placesOf, segmentsOf} from '@/model/records/geometry';
import type {Item, ItemKind} from '@/model/records/types';
import {describeFault} from '@/translations/describeFault';
import {sharedPath} from '@testing/sharedData';

let ids = 0;
export const destination = {folderId: null, newId: () => `${++ids}`, now: 0};

export const read = (content: string | Uint8Array, name = 'file') =>
  importItems(
    {name, bytes: typeof content === 'string' ? Buffer.from(content) : content},
    destination,
  );

export const write = async (items: Item[], format: Format, isZip = false) => {
  const parts: Uint8Array[] = [];
  const sink = async (bytes: Uint8Array) => void parts.push(bytes);
  await exportItems(selectionOf(items), {name: 'out', format, isZip}, sink);
  return Buffer.concat(parts);
};

/** A file as the importer takes it. */
export const fileOf = (content: string | Uint8Array, name = 'file') =>
  inMemory({name, bytes: Buffer.from(content)});

/** What an import names as left out. */
export const leftOutOf = (content: string | Uint8Array, name?: string) =>
  streamItems(fileOf(content, name), destination, async () => {});

/** What the user is told of a file that is refused. */
export const refusalOf = (content: string | Uint8Array, name?: string) =>
  read(content, name).then(() => 'accepted', describeFault);

export const ofKind = <Kind extends ItemKind>(items: Item[], kind: Kind) =>
  items.filter(item => item.kind === kind) as Extract<Item, {kind: Kind}>[];

/** The shared files with their expected results, by path under `files/`. */
export const sharedFiles = (): [string, Record<string, any>][] =>
  ['', 'reports/'].flatMap(folder =>
    Object.entries<any>(
      JSON.parse(
        readFileSync(sharedPath('files', folder, 'expected.json'), 'utf8'),
      ),
    )
      .filter(([name]) => /\.(gpx|gdb|geojson)$/.test(name))
      .map(([name, result]): [string, any] => [folder + name, result]),
  );

const lengthM = (lines: LatLon[][]) =>
  lines
    .flatMap(line => line.slice(1).map((to, at) => distanceM(line[at], to)))
    .reduce((sum, metres) => sum + metres, 0);

const iso = (time?: number) =>
  time === undefined ? null : new Date(time).toISOString();

const gpsFacts = (items: Item[]) => {
  const points = ofKind(items, 'point');
  const routes = ofKind(items, 'route');
  const tracks = ofKind(items, 'track');
  const routePoints = routes.flatMap(route => route.points);
  const trackPoints = tracks.flatMap(track => track.points);
  const segments = tracks.flatMap(track => segmentsOf(track.points));
  const timed = trackPoints.filter(point => point.time !== undefined);
  return {
    points: points.length,
    routes: routes.length,
    routePoints: routePoints.filter(point => !point.isShape).length,
    tracks: tracks.length,
    segments: segments.length,
    trackPoints: trackPoints.length,
    emptyRoutes: routes.filter(route => route.points.length === 0).length,
    emptyTracks: tracks.filter(track => track.points.length === 0).length,
    firstCoordinate: points[0] ?? routePoints[0] ?? trackPoints[0] ?? null,
    firstName: (points[0] ?? routes[0] ?? tracks[0])?.name || null,
    trackLengthM: lengthM(segments),
    trackPointsWithEle: trackPoints.filter(p => p.ele !== undefined).length,
    trackPointsWithTime: timed.length,
    firstTrackTime: iso(timed[0]?.time),
    times: trackPoints.map(point => iso(point.time)),
    elevations: trackPoints.map(point => point.ele ?? null),
    routeShapeLatLon: routePoints.map(({lat, lon}) => [lat, lon]),
  };
};

const geoJsonFacts = (items: Item[]) => {
  const paths = items.flatMap(placesOf);
  const placesAs = (role: string) =>
    paths.filter(path => path.role === role).map(path => path.places);
  const geometryTypes: Record<string, number> = {};
  for (const item of items) {
    const type =
      item.kind === 'shape' ? `${item.geometry?.type ?? null}` : 'Point';
    geometryTypes[type] = (geometryTypes[type] ?? 0) + 1;
  }
  const line = ofKind(items, 'shape')[0]?.geometry;
  return {
    features: items.length,
    geometryTypes,
    points: placesAs('points').flat().length,
    lines: placesAs('line').length,
    polygons: placesAs('ring').length,
    positions: paths.flatMap(path => path.places).length,
    firstCoordinate: paths[0]?.places[0] ?? null,
    firstName: items[0].name || null,
    lineLengthM: lengthM(placesAs('line')),
    elevations: line?.type === 'LineString' && line.coordinates.map(p => p[2]),
  };
};

/** Each way in which items differ from a shared file's expected result. */
export const differences = (items: Item[], expected: Record<string, any>) => {
  const facts = 'features' in expected ? geoJsonFacts(items) : gpsFacts(items);
  const wanted: Record<string, any> = {
    ...expected,
    // The app keeps no segment that has no points.
    segments: expected.segments - expected.emptySegments,
  };
  // One file has waypoints inside a track, which a reader may keep or not.
  const strays = /\(points (\d+)\) is equally right/.exec(expected.note)?.[1];
  if (strays) {
    const {firstName, firstCoordinate} = gpsFacts(ofKind(items, 'track'));
    Object.assign(facts, {firstName, firstCoordinate});
    wanted.points = Number(strays);
  }
  const agrees = (key: string, found: any) => {
    if (key.endsWith('LengthM')) return Math.abs(found - wanted[key]) <= 0.1;
    if (key === 'firstCoordinate' && found && wanted[key]) {
      return distanceM(found, wanted[key]) < 0.011;
    }
    return isDeepStrictEqual(
      structuredClone(found),
      structuredClone(wanted[key]),
    );
  };
  return Object.entries(facts)
    .filter(([key, found]) => key in expected && !agrees(key, found))
    .map(([key, found]) => ({key, found, wanted: wanted[key]}));
};

/** The place that a shared file's refusal must name. */
export const expectedPlace = ({line, feature}: Record<string, any>) =>
  line ? `Line ${line}, column` : `Feature ${feature + 1}:`;
