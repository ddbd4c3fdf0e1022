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

export const printSheet = async (
  sheet: Sheet,
  {title, scene, hasGrid, footerFor}: PrintContent,
  {drawing, font}: Tools,
  job: Job = {},
) => {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  pdf.registerFontkit(fontkit);
  const page = pdf.addPage([sheet.width, sheet.height]);
  const pen = createPen(page, await pdf.embedFont(font, {subset: true}));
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

  const bytes = await pdf.save();
  throwIfCancelled(job.signal);
  return {bytes, coverage};
};
