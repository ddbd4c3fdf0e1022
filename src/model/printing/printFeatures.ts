import type {Feature, FeatureCollection} from 'geojson';

import {createPacer, type Job} from '@/model/async/pacer';
import {inBatches} from '@/model/formats/output';
import {DRAWERS} from '@/model/printing/drawShapes';
import type {Pen} from '@/model/printing/pen';
import {labelPlacer} from '@/model/printing/placeLabels';
import type {MapSheet, PagePath, PagePoint} from '@/model/printing/sheet';
import {styleReader, type FeatureStyle} from '@/model/printing/styleValues';
import {readSheetTiles, type FeatureGroup} from '@/model/printing/tileFeatures';
import {pathsOf} from '@/model/records/geometry';
import type {Scene} from '@/model/scene/types';

const FEATURES_AT_ONCE = 16;

const placePaths = async (
  {geometry}: Feature,
  sheet: MapSheet,
  pace: () => Promise<void>,
) => {
  const paths: PagePath[] = [];
  for (const {role, positions} of pathsOf(geometry)) {
    const points: PagePoint[] = [];
    await inBatches(positions, pace, batch =>
      points.push(...batch.map(sheet.place)),
    );
    paths.push({role, points});
  }
  return paths;
};

const groupOf = (
  {features}: FeatureCollection,
  sheet: MapSheet,
  pace: () => Promise<void>,
): FeatureGroup => {
  const placed: Promise<PagePath[]>[] = [];
  return {
    count: features.length,
    feature: index => ({
      form: features[index].geometry.type.replace('Multi', '') as 'Point',
      properties: features[index].properties ?? {},
      paths: () => (placed[index] ??= placePaths(features[index], sheet, pace)),
    }),
  };
};

type Mark = {paths: PagePath[]; style: FeatureStyle};

/** What a layer draws of a group, bottom first. */
const marksOf = async (
  group: FeatureGroup,
  styleOf: ReturnType<typeof styleReader>,
  pace: () => Promise<void>,
) => {
  const marks: Mark[] = [];
  for (let index = 0; index < group.count; index++) {
    const feature = group.feature(index);
    const style = styleOf(feature);
    if (index % FEATURES_AT_ONCE === 0) await pace();
    if (!style) continue;
    const paths = await feature.paths();
    if (paths.length > 0) marks.push({paths, style});
  }
  return marks;
};

const mostWantedFirst = (labels: Mark[]) =>
  labels
    .reverse()
    .map(mark => ({
      mark,
      key: mark.style.value<number>('symbol-sort-key') ?? 0,
    }))
    .sort((a, b) => a.key - b.key)
    .map(({mark}) => mark);

/** Draws all but the scene's pictures, as vectors. Tells whether every tile was had. */
export const printFeatures = async (
  pen: Pen,
  sheet: MapSheet,
  {layers, sources}: Scene,
  job: Job,
) => {
  const pace = createPacer({signal: job.signal});
  const readers = new Map<string, (layerName: string) => FeatureGroup[]>();
  let isComplete = true;
  for (const [id, source] of Object.entries(sources)) {
    if (source.type === 'geojson') {
      const group = groupOf(source.data, sheet, pace);
      readers.set(id, () => [group]);
    } else if (source.type === 'vector') {
      const tiles = await readSheetTiles(source, sheet, job);
      isComplete &&= tiles.isComplete;
      readers.set(id, tiles.groupsOf);
    }
  }

  const placeLabel = labelPlacer(pen, sheet);
  const steps: (() => void)[] = [];
  const {zoom} = sheet.viewport;
  // As on the map, upper layers take the room for labels first, and draw last.
  for (const layer of [...layers].reverse()) {
    const {type, 'source-layer': layerName} = layer;
    if (type === 'raster' || type === 'fill-extrusion') continue;
    // The user's own data is printed at any scale.
    const {minzoom = 0, maxzoom = Infinity} = layerName ? layer : {};
    if (zoom < minzoom || zoom >= maxzoom) continue;
    const styleOf = styleReader(layer, zoom);
    const labels: Mark[][] = [];
    for (const group of readers.get(layer.source)?.(layerName ?? '') ?? []) {
      const marks = await marksOf(group, styleOf, pace);
      if (type === 'symbol') {
        labels.push(marks);
        continue;
      }
      const {edge} = group;
      if (edge) steps.push(pen.unclip);
      for (const {paths, style} of marks.reverse()) {
        steps.push(() => DRAWERS[type](pen, paths, style));
      }
      if (edge) steps.push(() => pen.clip(edge));
    }
    for (const {paths, style} of mostWantedFirst(labels.flat())) {
      steps.push(placeLabel(paths, style, !!layerName));
      await pace();
    }
  }
  for (const draw of steps.reverse()) {
    draw();
    await pace();
  }
  return isComplete;
};
