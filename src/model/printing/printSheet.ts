// Metro cannot load the tslib that pdf-lib's ES build imports, hence `cjs`.
import fontkit from '@pdf-lib/fontkit';
import {
  clip,
  endPath,
  PDFDocument,
  popGraphicsState,
  PrintScaling,
  pushGraphicsState,
  rectangle as rectanglePath,
} from 'pdf-lib/cjs/index.js';

import {throwIfCancelled} from '@/model/async/cancellation';
import type {Job} from '@/model/async/pacer';
import type {Drawing} from '@/model/pictures/types';
import {BLACK, createPen} from '@/model/printing/pen';
import {printFeatures} from '@/model/printing/printFeatures';
import {
  printFooter,
  rectangle,
  type Footer,
} from '@/model/printing/printFooter';
import {printGridLabels, printGridLines} from '@/model/printing/printGrid';
import {printPictures, type Coverage} from '@/model/printing/printPictures';
import type {Sheet} from '@/model/printing/sheet';
import type {Scene} from '@/model/scene/types';

export type PrintContent = {
  title: string;
  scene: Scene;
  hasGrid: boolean;
  /** Depends on what turns out to be missing, which the paper must say. */
  footerFor: (coverage: Coverage) => Footer;
};

/** `font` is a TrueType file that holds Japanese. */
type Tools = {drawing: Drawing; font: Uint8Array};

const BALLAST_GLYPHS = 512;
const FIRST_INTRICATE_KANJI = 0x9000;

/**
 * fontkit halves the glyph offsets of a subset under 64 kB, which blanks every
 * glyph at an odd one. Some unused kanji take the subset past that size.
 */
const embedSubset = async (pdf: PDFDocument, file: Uint8Array) => {
  pdf.registerFontkit(fontkit);
  const font = await pdf.embedFont(file, {subset: true});
  const ballast = font
    .getCharacterSet()
    .filter(code => code >= FIRST_INTRICATE_KANJI)
    .slice(0, BALLAST_GLYPHS);
  font.encodeText(String.fromCodePoint(...ballast));
  return font;
};

export const printSheet = async (
  sheet: Sheet,
  {title, scene, hasGrid, footerFor}: PrintContent,
  {drawing, font}: Tools,
  job: Job = {},
) => {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const page = pdf.addPage([sheet.width, sheet.height]);
  const pen = createPen(page, await embedSubset(pdf, font));
  const {x, y, width, height} = sheet.frame;

  page.pushOperators(
    pushGraphicsState(),
    rectanglePath(x, y, width, height),
    clip(),
    endPath(),
  );
  const coverage = await printPictures(page, sheet, scene, drawing, job);
  if (hasGrid) printGridLines(pen, sheet);
  await printFeatures(pen, sheet, scene, job);
  page.pushOperators(popGraphicsState());

  pen.stroke([rectangle(x, y, width, height)], {ink: BLACK, width: 0.6});
  if (hasGrid) printGridLabels(pen, sheet);
  printFooter(pen, sheet, footerFor(coverage));

  const bytes = await pdf.save({useObjectStreams: false, objectsPerTick: 2});
  throwIfCancelled(job.signal);
  return {bytes, coverage};
};
