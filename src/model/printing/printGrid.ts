import {gridLines} from '@/model/grid/gridLines';
import type {Ink, Pen} from '@/model/printing/pen';
import {MM, type MapSheet} from '@/model/printing/sheet';

const INK: Ink = [0.04, 0.31, 0.61, 1];
const CLOSEST = 8 * MM;
const LABEL_SIZE = 7;
const LABEL_GAP = 3;

export const gridSpacingM = (sheet: MapSheet) =>
  1000 * sheet.pointsPerMetre >= CLOSEST ? 1000 : 10_000;

export const gridOf = (sheet: MapSheet) =>
  gridLines(sheet.viewport.bounds, gridSpacingM(sheet)).map(line => ({
    ...line,
    points: line.path.map(sheet.place),
  }));

type Grid = ReturnType<typeof gridOf>;

export const printGridLines = (pen: Pen, grid: Grid) => {
  for (const {kind, points} of grid) {
    pen.stroke([points], {ink: INK, width: kind === 'zone' ? 1.2 : 0.35});
  }
};

/** Numbers each MGRS line in the margins where it meets the frame. */
export const printGridLabels = (pen: Pen, {frame}: MapSheet, grid: Grid) => {
  for (const {kind, points, label} of grid) {
    if (kind === 'zone') continue;
    [points[0], points[points.length - 1]].forEach((end, index) => {
      const outward = index ? 1 : -1;
      const at =
        kind === 'easting'
          ? {x: end.x, y: end.y + outward * (LABEL_GAP + LABEL_SIZE / 2)}
          : {x: end.x + outward * LABEL_GAP, y: end.y};
      // A line may instead end at a zone's border, or slant out by another side.
      const isBeside =
        kind === 'easting'
          ? at.y < frame.y || at.y > frame.y + frame.height
          : at.x < frame.x || at.x > frame.x + frame.width;
      if (!isBeside) return;
      const align = kind === 'easting' ? 0.5 : 1 - index;
      pen.write(label, at, {size: LABEL_SIZE, ink: INK, align});
    });
  }
};
