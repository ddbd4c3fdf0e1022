import type {Geometry, Position} from 'geojson';

import {UserError} from '@/model/errors/UserError';
import type {Collector, Draft} from '@/model/formats/collector';
import {readFolderExtras, readItemExtras} from '@/model/formats/extras';
import {faultAt} from '@/model/formats/faults';
import {
  checkCrs,
  isObject,
  readGeometry,
  type Members,
} from '@/model/formats/geojson/geometry';
import {parseJson} from '@/model/formats/geojson/parseJson';
import {POINT_LISTS} from '@/model/formats/geojson/pointLists';
import {
  EXTRAS_KEY,
  FOLDER_KEY,
  ID_KEY,
  OTHER_LISTS_KEY,
  POINTS_KEY,
  readMeaning,
} from '@/model/formats/geojson/properties';
import {inBatches} from '@/model/formats/output';
import {openingOf, readText} from '@/model/formats/text';
import type {FileStream, LinePoint, Pace} from '@/model/formats/types';
import {parseTime} from '@/model/formats/values';
import {placeOfPosition} from '@/model/formats/withoutShapes';

const COLLECTION = 'FeatureCollection';

/** The lines of a geometry that can be a track or a route. */
const linesOf = (geometry: Geometry | null): Position[][] | undefined => {
  if (!geometry) return [];
  if (geometry.type === 'LineString') return [geometry.coordinates];
  if (geometry.type === 'MultiLineString') return geometry.coordinates;
  return undefined;
};

/** `start` gives a point what it needs to know of its line. */
const readLines = async <Start>(
  lines: Position[][],
  given: Members,
  start: (segment: number) => Start,
  pace: Pace,
) => {
  const lists = Object.entries(POINT_LISTS).flatMap(([name, [field, read]]) => {
    const values = given[name];
    return Array.isArray(values) ? {field, read, values} : [];
  });
  const points: (Start & LinePoint)[] = [];
  for (const [segment, line] of lines.entries()) {
    await inBatches(line, pace, (batch, first) => {
      for (let at = 0; at < batch.length; at++) {
        const point = Object.assign(placeOfPosition(batch[at]), start(segment));
        for (const {field, read, values} of lists) {
          // A list is nested as the lines are, or runs on through them all.
          const value =
            (Array.isArray(values[0])
              ? values[segment]?.[first + at]
              : values[points.length]) ?? null;
          if (value !== null) Object.assign(point, {[field]: read(value)});
        }
        points.push(point);
      }
    });
  }
  return points;
};

const readFeature = async (feature: Members, pace: Pace) => {
  checkCrs(feature);
  const geometry = await readGeometry(feature.geometry, pace);
  const {
    [FOLDER_KEY]: folder,
    [EXTRAS_KEY]: given,
    ...properties
  } = isObject(feature.properties) ? feature.properties : ({} as Members);
  if (feature.id !== undefined) properties[ID_KEY] = feature.id;
  const extras = {
    ...(given ? readItemExtras(given) : {}),
    folder: typeof folder === 'string' ? folder : undefined,
  };

  const isSpot = geometry?.type === 'Point';
  const meaning = readMeaning(properties, isSpot);
  const {name = '', note = '', symbol, ...style} = meaning;
  const common = {name, note, style, properties};

  const lines = linesOf(geometry);
  const lists = properties[POINTS_KEY];
  const perPoint = isObject(lists) ? lists : {times: properties.coordTimes};
  const isTimed = Array.isArray(perPoint.times);
  const kind = extras.kind ?? (isTimed ? 'track' : undefined);

  let draft: Draft;
  if (isSpot && kind !== 'shape' && geometry.coordinates.length <= 3) {
    const place = placeOfPosition(geometry.coordinates);
    const time =
      kind === 'point' && typeof properties.time === 'string'
        ? parseTime(properties.time)
        : undefined;
    draft = {kind: 'point', ...common, ...place, symbol, time};
  } else if (lines && (kind === 'track' || kind === 'route')) {
    const {isSimulated} = extras;
    if (kind === 'track') {
      const points = await readLines(
        lines,
        perPoint,
        at => ({segment: at}),
        pace,
      );
      draft = {kind, ...common, state: 'done', isSimulated, points};
    } else {
      const points = await readLines(lines, perPoint, () => ({}), pace);
      draft = {kind, ...common, points};
    }
    // These are written afresh from the points, which the user may edit.
    delete properties[POINTS_KEY];
    delete properties.coordTimes;
    const others = Object.entries(perPoint).filter(
      ([name]) => !(name in POINT_LISTS),
    );
    if (others.length > 0)
      properties[OTHER_LISTS_KEY] = Object.fromEntries(others);
  } else {
    const source = extras.isDrawn ? 'drawn' : 'imported';
    draft = {kind: 'shape', ...common, geometry, source};
  }
  return {draft, extras};
};

export const readGeoJson = async (
  file: FileStream,
  collector: Collector,
  pace: Pace,
) => {
  let count = 0;
  const addFeatures = async (members: unknown[], root: Members) => {
    for (const member of members) {
      count++;
      try {
        checkCrs(root);
        if (!isObject(member) || !(root.type ?? member.type)) {
          throw new UserError('transfer.errors.not_geojson');
        }
        const isFeature = member.type === 'Feature' || 'geometry' in member;
        const feature = isFeature ? member : {geometry: member};
        const {draft, extras} = await readFeature(feature, pace);
        collector.add(draft, extras);
      } catch (error) {
        throw faultAt(error, {feature: count});
      }
      await pace();
    }
  };

  // A long list of features is taken as it comes, and is empty in `value`.
  const {marked} = await openingOf(file);
  const value = await readText(file, marked ?? 'utf-8', pace, next =>
    parseJson(next, (key, root) =>
      key === 'features' && (root.type ?? COLLECTION) === COLLECTION
        ? members => addFeatures(members, root)
        : undefined,
    ),
  );
  const root = isObject(value) ? value : {};
  const features = root.type === COLLECTION ? root.features : [root];
  if (typeof root.type !== 'string' || !Array.isArray(features)) {
    throw new UserError('transfer.errors.not_geojson');
  }
  await addFeatures(features, root);
  checkCrs(root);
  if (root.terrainMapFolders) {
    collector.describeFolders(readFolderExtras(root.terrainMapFolders));
  }
};
