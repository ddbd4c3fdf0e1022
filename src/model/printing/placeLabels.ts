import type {Pen} from '@/model/printing/pen';
import {signOf} from '@/model/printing/printSigns';
import {
  isInFrame,
  type MapSheet,
  type PagePath,
  type PagePoint,
} from '@/model/printing/sheet';
import type {FeatureStyle} from '@/model/printing/styleValues';

type Spot = PagePoint & {angle: number};
type Box = PagePoint & {halfWidth: number; halfHeight: number};

/** A label on a line follows this much of it, so that it ignores small bends. */
const BASELINE_POINTS = 15;
/** Bound the places tried along a line, and between two of its vertices. */
const MOST_STEPS = 2000;
const MOST_PARTS = 200;
/** Tiles cut a way into many pieces, each of which bears its name. */
const REPEAT_POINTS = 150;

/** Where a label may go, best first: on a point, or along what shows of a line. */
const spotsOf = ({role, points}: PagePath, sheet: MapSheet) => {
  if (role === 'hole') return [];
  if (role === 'points') return points.map(at => [{...at, angle: 0}]);
  const shown: PagePoint[] = [];
  const stride = Math.ceil(points.length / MOST_STEPS);
  for (let index = 0; index < points.length; index += stride) {
    const to = points[index];
    // A long line's vertices are close enough, with no steps between them.
    const from = stride === 1 ? (points[index - 1] ?? to) : to;
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    const count = Math.min(
      MOST_PARTS,
      Math.ceil(length / BASELINE_POINTS) || 1,
    );
    for (let step = 1; step <= count; step++) {
      const at = {
        x: from.x + ((to.x - from.x) * step) / count,
        y: from.y + ((to.y - from.y) * step) / count,
      };
      if (isInFrame(sheet, at)) shown.push(at);
    }
  }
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

const spanOf = ({points}: PagePath) => {
  const [from, to] = [points[0], points[points.length - 1]];
  return Math.hypot(to.x - from.x, to.y - from.y);
};

const collide = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < a.halfWidth + b.halfWidth &&
  Math.abs(a.y - b.y) < a.halfHeight + b.halfHeight;

/** Finds places for labels, in the frame and clear of those placed before. */
export const labelPlacer = (pen: Pen, sheet: MapSheet) => {
  const {frame} = sheet;
  const taken: Box[] = [];
  const isFree = (box: Box) =>
    isInFrame(sheet, box, -box.halfHeight) &&
    !taken.some(other => collide(box, other));

  const spotsByText = new Map<string, PagePoint[]>();

  /** The user's own names are printed wherever they fit, and a tile's more sparingly. */
  return (paths: PagePath[], style: FeatureStyle, isFromTile: boolean) => {
    // macOS writes a voiced kana as two characters, which the font sets apart.
    const text = `${style.value('text-field')}`
      .normalize()
      .replace(/\s+/g, ' ')
      .trim();
    const size = style.length('text-size');
    const width = pen.widthOf(text, size);
    const sign = signOf(pen, style);
    const padding = isFromTile ? style.length('text-padding') : 0;
    const isHanging = !!sign || style.value('text-anchor') === 'top';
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
    const signs: Box[] = [];
    const namesakes = spotsByText.get(text) ?? [];
    spotsByText.set(text, namesakes);
    const isRepeat = ({x, y}: Spot) =>
      isFromTile &&
      !sign &&
      namesakes.some(at => Math.hypot(at.x - x, at.y - y) < REPEAT_POINTS);
    const named = paths.filter(
      path => !isFromTile || path.role === 'points' || spanOf(path) > width,
    );
    for (const choices of named.flatMap(path => spotsOf(path, sheet))) {
      const signBox = sign && {
        ...choices[0],
        halfWidth: sign.radius,
        halfHeight: sign.radius,
      };
      if (signBox && !isFree(signBox)) continue;
      const box = choices
        .filter(spot => text && isInFrame(sheet, spot) && !isRepeat(spot))
        // Paper cannot be zoomed, so a crowded name also tries the other side.
        .flatMap(spot => [...boxAt(spot, drop), ...boxAt(spot, -drop)])
        .find(isFree);
      if (box) {
        taken.push({
          ...box,
          halfWidth: box.halfWidth + padding,
          halfHeight: box.halfHeight + padding,
        });
        boxes.push(box);
        namesakes.push(box);
      }
      if (signBox && (box || !text || style.value('text-optional'))) {
        taken.push(signBox);
        signs.push(signBox);
      }
    }

    const ink = style.ink('text-color', 'text-opacity');
    const halo = {
      ink: style.ink('text-halo-color', 'text-opacity'),
      width: 2 * style.length('text-halo-width'),
    };
    return () => {
      for (const at of signs) sign?.draw(at);
      for (const {angle, ...at} of boxes) {
        pen.write(text, at, {size, angle, align: 0.5, ink, halo});
      }
    };
  };
};
