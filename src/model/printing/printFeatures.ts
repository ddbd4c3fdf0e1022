import type {Feature} from 'geojson';

import {createPacer, type Job} from '@/model/async/pacer';
import {inBatches} from '@/model/formats/output';
import type {Pen} from '@/model/printing/pen';
import {labelPlacer} from '@/model/printing/placeLabels';
import type {MapSheet, PagePath, PagePoint} from '@/model/printing/sheet';
import {styleReader, type FeatureStyle} from '@/model/printing/styleValues';
import {pathsOf, type PathRole} from '@/model/records/geometry';
import type {Scene} from '@/model/scene/types';

const pointsOf = (paths: PagePath[], ...roles: PathRole[]) =>
  paths.flatMap(({role, points}) => (roles.includes(role) ? [points] : []));

const drawFill = (pen: Pen, paths: PagePath[], style: FeatureStyle) =>
  pen.fill(
    pointsOf(paths, 'ring', 'hole'),
    style.ink('fill-color', 'fill-opacity'),
  );

const drawLine = (pen: Pen, paths: PagePath[], style: FeatureStyle) => {
  const width = style.length('line-width');
  // PDF would draw a line of no width as a hairline.
  if (width === 0) return;
  pen.stroke(pointsOf(paths, 'line', 'ring', 'hole'), {
    width,
    ink: style.ink('line-color', 'line-opacity'),
    isRound: style.value('line-cap') === 'round',
    dashes: style
      .value<number[] | undefined>('line-dasharray')
      ?.map(share => share * width),
  });
};

const drawCircles = (pen: Pen, paths: PagePath[], style: FeatureStyle) => {
  // A line of no length with round ends is a disc.
  const dots = paths.flatMap(({points}) => points.map(at => [at, at]));
  const width = 2 * style.length('circle-radius');
  pen.stroke(dots, {
    width: width + 2 * style.length('circle-stroke-width'),
    ink: style.ink('circle-stroke-color', 'circle-stroke-opacity'),
    isRound: true,
  });
  pen.stroke(dots, {
    width,
    ink: style.ink('circle-color', 'circle-opacity'),
    isRound: true,
  });
};

const DRAWERS = {fill: drawFill, line: drawLine, circle: drawCircles};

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

/** Draws the scene's GeoJSON layers as vectors. */
export const printFeatures = async (
  pen: Pen,
  sheet: MapSheet,
  {layers, sources}: Scene,
  {signal}: Job,
) => {
  const pace = createPacer({signal});
  const placeLabel = labelPlacer(pen, sheet);
  const placed = new Map<Feature, PagePath[]>();
  const marks: (() => void)[] = [];
  // As on the map, upper layers take the room for labels first, and draw last.
  for (const layer of [...layers].reverse()) {
    const {type} = layer;
    const source = sources[layer.source];
    if (source.type !== 'geojson') continue;
    if (type === 'raster' || type === 'fill-extrusion') continue;
    const styleOf = styleReader(layer, sheet.viewport.zoom);
    for (const feature of [...source.data.features].reverse()) {
      const style = styleOf(feature);
      await pace();
      if (!style) continue;
      const paths =
        placed.get(feature) ?? (await placePaths(feature, sheet, pace));
      placed.set(feature, paths);
      marks.push(
        type === 'symbol'
          ? placeLabel(paths, style)
          : () => DRAWERS[type](pen, paths, style),
      );
    }
  }
  for (const draw of marks.reverse()) {
    draw();
    await pace();
  }
};
