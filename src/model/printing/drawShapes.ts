import type {Pen} from '@/model/printing/pen';
import type {PagePath, PagePoint} from '@/model/printing/sheet';
import type {FeatureStyle} from '@/model/printing/styleValues';
import type {PathRole} from '@/model/records/geometry';

const pointsOf = (paths: PagePath[], ...roles: PathRole[]) =>
  paths.flatMap(({role, points}) => (roles.includes(role) ? [points] : []));

const drawFill = (pen: Pen, paths: PagePath[], style: FeatureStyle) =>
  pen.fill(
    pointsOf(paths, 'ring', 'hole'),
    style.ink('fill-color', 'fill-opacity'),
  );

const toTheRight = (line: PagePoint[], by: number) =>
  line.map(({x, y}, at) => {
    const [from, to] = [line[at - 1] ?? line[at], line[at + 1] ?? line[at]];
    const share = by / (Math.hypot(to.x - from.x, to.y - from.y) || 1);
    return {x: x + (to.y - from.y) * share, y: y - (to.x - from.x) * share};
  });

const drawLine = (pen: Pen, paths: PagePath[], style: FeatureStyle) => {
  const width = style.length('line-width');
  // PDF would draw a line of no width as a hairline.
  if (width === 0) return;
  const offset = style.length('line-offset');
  const lines = pointsOf(paths, 'line', 'ring', 'hole');
  pen.stroke(offset ? lines.map(line => toTheRight(line, offset)) : lines, {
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

/** By the type of layer. */
export const DRAWERS = {fill: drawFill, line: drawLine, circle: drawCircles};
