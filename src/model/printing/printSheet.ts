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
import {createPacer, type Job} from '@/model/async/pacer';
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

/** The part of fontkit's subset that lays out its glyphs. */
type Subset = {loca: {version: number}; _addGlyph(id: number): number};

const LONG_OFFSETS = 1;

/**
 * fontkit halves the glyph offsets of a subset under 64 kB, which blanks every
 * glyph at an odd one. It has no option to keep them whole.
 */
const embedSubset = async (pdf: PDFDocument, file: Uint8Array) => {
  pdf.registerFontkit(fontkit);
  const font = await pdf.embedFont(file, {subset: true});
  const {subset} = (font as unknown as {embedder: {subset: Subset}}).embedder;
  const addGlyph = subset._addGlyph.bind(subset);
  subset._addGlyph = id => {
    subset.loca.version = LONG_OFFSETS;
    return addGlyph(id);
  };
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
  const pace = createPacer({signal: job.signal});
  const page = pdf.addPage([sheet.width, sheet.height]);
  const pen = createPen(page, await embedSubset(pdf, font));
  const {x, y, width, height} = sheet.frame;
  await pace();

  page.pushOperators(
    pushGraphicsState(),
    rectanglePath(x, y, width, height),
    clip(),
    endPath(),
  );
  const coverage = await printPictures(page, sheet, scene, drawing, job);
  await pace();
  if (hasGrid) printGridLines(pen, sheet);
  await pace();
  await printFeatures(pen, sheet, scene, job);
  page.pushOperators(popGraphicsState());

  pen.stroke([rectangle(x, y, width, height)], {ink: BLACK, width: 0.6});
  if (hasGrid) printGridLabels(pen, sheet);
  await pace();
  printFooter(pen, sheet, footerFor(coverage));
  await pace();

  const bytes = await pdf.save({useObjectStreams: false, objectsPerTick: 2});
  throwIfCancelled(job.signal);
  return {bytes, coverage};
};
