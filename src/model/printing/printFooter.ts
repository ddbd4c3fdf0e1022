import {BLACK, type Ink, type Pen} from '@/model/printing/pen';
import {formatScale, MM, type MapSheet} from '@/model/printing/sheet';
import {scaleLength} from '@/model/scene/scaleBar';
import type {Units} from '@/model/units/format';

export type Footer = {
  units: Units;
  /** Paragraphs of small print: what the sheet is, and its credits. */
  notes: string[];
  warning?: string;
};

const RED: Ink = [0.75, 0, 0, 1];
const TOP_GAP = 6 * MM;
const BAR_LIMIT = 50 * MM;
const BAR_PARTS = 5;
const BAR_HEIGHT = 1.2 * MM;
const NOTES_LEFT = 70 * MM;
const NOTES_HEIGHT = 18 * MM;
const LEADING = 1.3;

export const rectangle = (
  x: number,
  y: number,
  width: number,
  height: number,
) => [
  {x, y},
  {x: x + width, y},
  {x: x + width, y: y + height},
  {x, y: y + height},
  {x, y},
];

const printScale = (pen: Pen, sheet: MapSheet, units: Units) => {
  const {x} = sheet.frame;
  const top = sheet.frame.y - TOP_GAP;
  pen.write(formatScale(sheet.scale), {x, y: top - 2 * MM}, {size: 12});

  const {metres, label} = scaleLength(BAR_LIMIT / sheet.pointsPerMetre, units);
  const length = metres * sheet.pointsPerMetre;
  const part = length / BAR_PARTS;
  const y = top - 8 * MM;
  for (let at = 0; at < BAR_PARTS; at += 2) {
    pen.fill([rectangle(x + at * part, y, part, BAR_HEIGHT)], BLACK);
  }
  pen.stroke([rectangle(x, y, length, BAR_HEIGHT)], {ink: BLACK, width: 0.3});
  const numbers = {size: 7, align: 0.5};
  pen.write('0', {x, y: y - 2.5 * MM}, numbers);
  pen.write(label, {x: x + length, y: y - 2.5 * MM}, numbers);
};

const printNorthArrow = (pen: Pen, {frame}: MapSheet) => {
  const x = frame.x + NOTES_LEFT - 9 * MM;
  const tip = frame.y - TOP_GAP - 3.5 * MM;
  const outline = [
    [0, 0],
    [2, 8],
    [0, 6],
    [-2, 8],
  ].map(([right, down]) => ({x: x + right * MM, y: tip - down * MM}));
  pen.fill([outline], BLACK);
  pen.write('N', {x, y: tip + 2 * MM}, {size: 8, align: 0.5});
};

/** Breaks between Latin words, and between any other characters. */
const wrap = (pen: Pen, paragraph: string, size: number, room: number) => {
  const lines = [''];
  let used = 0;
  for (const word of paragraph.match(/[!-~\u00a0-\u024f]+ ?|./gu) ?? []) {
    const width = pen.widthOf(word, size);
    if (used + width > room) {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += word;
    used += width;
  }
  return lines;
};

/** Shrinks the notes until they fit, since no credit may be left out. */
const printNotes = (pen: Pen, {frame}: MapSheet, {notes, warning}: Footer) => {
  const linesAt = (size: number) =>
    [...(warning ? [warning] : []), ...notes].flatMap(paragraph =>
      wrap(pen, paragraph, size, frame.width - NOTES_LEFT).map(text => ({
        text,
        ink: paragraph === warning ? RED : BLACK,
      })),
    );
  let size = 7;
  while (linesAt(size).length * size * LEADING > NOTES_HEIGHT) size *= 0.9;
  linesAt(size).forEach(({text, ink}, row) => {
    const y = frame.y - TOP_GAP - (row + 0.5) * size * LEADING;
    pen.write(text, {x: frame.x + NOTES_LEFT, y}, {size, ink});
  });
};

export const printFooter = (pen: Pen, sheet: MapSheet, footer: Footer) => {
  printScale(pen, sheet, footer.units);
  printNorthArrow(pen, sheet);
  printNotes(pen, sheet, footer);
};
