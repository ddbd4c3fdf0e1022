import {createPacer, type Job} from '@/model/async/pacer';
import type {Pen} from '@/model/printing/pen';
import {isInFrame, type PagePoint, type Sheet} from '@/model/printing/sheet';
import {styleReader, type FeatureStyle} from '@/model/printing/styleValues';
import {pathsOf, type PathRole} from '@/model/records/geometry';
import type {Scene} from '@/model/scene/types';

type PagePath = {role: PathRole; points: PagePoint[]};
type Spot = PagePoint & {angle: number};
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
  if (role === 'hole') return [];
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

/** Finds places for labels, in the frame and clear of those placed before. */
const labelPlacer = (pen: Pen, sheet: Sheet) => {
  const {frame} = sheet;
  const taken: Box[] = [];
  const isFree = (box: Box) =>
    isInFrame(sheet, box, -box.halfHeight) &&
    !taken.some(other => collide(box, other));

  return (paths: PagePath[], style: FeatureStyle) => {
    // macOS writes a voiced kana as two characters, which the font sets apart.
    const text = `${style.value('text-field')}`
      .normalize()
      .replace(/\s+/g, ' ')
      .trim();
    const size = style.length('text-size');
    const width = pen.widthOf(text, size);
    const isHanging = style.value('text-anchor') === 'top';
    const drop =
      (style.value<number[]>('text-offset')[1] + (isHanging ? 0.6 : 0)) * size;

    const boxAt = ({x, y, angle}: Spot, by: number) => {
      const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
      const halfWidth = (width * cos + size * Math.abs(sin)) / 2;
      const halfHeight = (width * Math.abs(sin) + size * cos) / 2;
      const wanted = x + by * sin;
      const within = Math.max(
        frame.x + halfWidth,
        Math.min(frame.x + frame.width - halfWidth, wanted),
      );
      // A name may slide along under its pin, but a height must stay on its line.
      return within === wanted || isHanging
        ? [{x: within, y: y - by * cos, angle, halfWidth, halfHeight}]
        : [];
    };

    const boxes: (Box & Spot)[] = [];
    for (const choices of paths.flatMap(path => spotsOf(path, sheet))) {
      const box = choices
        .filter(spot => text && isInFrame(sheet, spot))
        // Paper cannot be zoomed, so a crowded name also tries the other side.
        .flatMap(spot => [...boxAt(spot, drop), ...boxAt(spot, -drop)])
        .find(isFree);
      if (box) {
        taken.push(box);
        boxes.push(box);
      }
    }

    const ink = style.ink('text-color', 'text-opacity');
    const halo = {
      ink: style.ink('text-halo-color', 'text-opacity'),
      width: 2 * style.length('text-halo-width'),
    };
    return () => {
      for (const {angle, ...at} of boxes) {
        pen.write(text, at, {size, angle, align: 0.5, ink, halo});
      }
    };
  };
};

/** Draws the scene's GeoJSON layers as vectors. */
export const printFeatures = async (
  pen: Pen,
  sheet: Sheet,
  {layers, sources}: Scene,
  {signal}: Job,
) => {
  const pace = createPacer({signal});
  const placeLabel = labelPlacer(pen, sheet);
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
      if (!style) continue;
      const paths = pathsOf(feature.geometry).map(({role, positions}) => ({
        role,
        points: positions.map(sheet.place),
      }));
      marks.push(
        type === 'symbol'
          ? placeLabel(paths, style)
          : () => DRAWERS[type](pen, paths, style),
      );
      await pace();
    }
  }
  for (const draw of marks.reverse()) {
    draw();
    await pace();
  }
};
