import {createPacer, type Job} from '@/model/async/pacer';
import type {Pen} from '@/model/printing/pen';
import {isInFrame, type PagePoint, type Sheet} from '@/model/printing/sheet';
import {styleReader, type FeatureStyle} from '@/model/printing/styleValues';
import {pathsOf, type PathRole} from '@/model/records/geometry';
import type {Scene} from '@/model/scene/types';

type PagePath = {role: PathRole; points: PagePoint[]};
type Label = {paths: PagePath[]; style: FeatureStyle};
type Box = PagePoint & {halfWidth: number; halfHeight: number};

/** A label on a line follows this much of it, so that it ignores small bends. */
const BASELINE_POINTS = 15;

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

/** Where a label may go, best first: on a point, or along what shows of a line. */
const spotsOf = ({role, points}: PagePath, sheet: Sheet) => {
  if (role === 'points') return points.map(at => [{...at, angle: 0}]);
  const steps = points.flatMap((to, index) => {
    const from = points[index - 1] ?? to;
    const count = Math.min(
      200,
      Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / BASELINE_POINTS),
    );
    return Array.from({length: count || 1}, (_, step) => ({
      x: from.x + ((to.x - from.x) * (step + 1)) / (count || 1),
      y: from.y + ((to.y - from.y) * (step + 1)) / (count || 1),
    }));
  });
  const shown = steps.filter(at => isInFrame(sheet, at));
  if (shown.length < 2) return [];
  const along = [0.5, 0.3, 0.7].map(share => {
    const index = Math.floor(share * (shown.length - 1));
    const from = shown[index];
    const to =
      shown
        .slice(index + 1)
        .find(
          at => Math.hypot(at.x - from.x, at.y - from.y) >= BASELINE_POINTS,
        ) ?? shown[shown.length - 1];
    const angle = Math.atan((to.y - from.y) / (to.x - from.x)) || 0;
    return {x: (from.x + to.x) / 2, y: (from.y + to.y) / 2, angle};
  });
  return [along];
};

const collide = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < a.halfWidth + b.halfWidth &&
  Math.abs(a.y - b.y) < a.halfHeight + b.halfHeight;

/** Writes each label that fits in the frame and is clear of those before it. */
const labeller = (pen: Pen, sheet: Sheet) => {
  const taken: Box[] = [];
  return ({paths, style}: Label) => {
    const text = `${style.value('text-field')}`.replace(/\s+/g, ' ').trim();
    if (!text) return;
    const size = style.length('text-size');
    const width = pen.widthOf(text, size);
    const isHanging = style.value('text-anchor') === 'top';
    const drop =
      (style.value<number[]>('text-offset')[1] + (isHanging ? 0.6 : 0)) * size;

    for (const choices of paths.flatMap(path => spotsOf(path, sheet))) {
      const box = choices
        .filter(spot => isInFrame(sheet, spot))
        // Paper cannot be zoomed, so a crowded name also tries the other side.
        .flatMap(spot => [drop, -drop].map(by => ({...spot, by})))
        .map(({x, y, angle, by}) => {
          const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
          const halfWidth = (width * cos + size * Math.abs(sin)) / 2;
          const halfHeight = (width * Math.abs(sin) + size * cos) / 2;
          const {frame} = sheet;
          const within = Math.max(
            frame.x + halfWidth,
            Math.min(frame.x + frame.width - halfWidth, x + by * sin),
          );
          return {x: within, y: y - by * cos, angle, halfWidth, halfHeight};
        })
        .find(
          tried =>
            isInFrame(sheet, tried, -size / 2) &&
            !taken.some(other => collide(tried, other)),
        );
      if (!box) continue;
      taken.push(box);
      pen.write(text, box, {
        size,
        angle: box.angle,
        align: 0.5,
        ink: style.ink('text-color', 'text-opacity'),
        halo: {
          ink: style.ink('text-halo-color', 'text-opacity'),
          width: 2 * style.length('text-halo-width'),
        },
      });
    }
  };
};

/** Draws the scene's GeoJSON layers as vectors, with every label on top. */
export const printFeatures = async (
  pen: Pen,
  sheet: Sheet,
  {layers, sources}: Scene,
  {signal}: Job,
) => {
  const pace = createPacer({signal});
  const {zoom} = sheet.viewport;
  const labels: Label[] = [];
  for (const layer of layers) {
    const source = sources[layer.source];
    if (source.type !== 'geojson') continue;
    const styleOf = styleReader(layer, zoom);
    for (const feature of source.data.features) {
      const style = styleOf(feature);
      if (!style) continue;
      const paths = pathsOf(feature.geometry).map(({role, positions}) => ({
        role,
        points: positions.map(sheet.place),
      }));
      if (layer.type === 'symbol') labels.push({paths, style});
      else if (layer.type !== 'raster' && layer.type !== 'fill-extrusion') {
        DRAWERS[layer.type](pen, paths, style);
      }
      await pace();
    }
  }
  // As on the map, the labels of upper layers take their places first.
  const write = labeller(pen, sheet);
  for (const label of labels.reverse()) {
    write(label);
    await pace();
  }
};
