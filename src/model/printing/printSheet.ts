// Metro cannot load the tslib that pdf-lib's ES build imports, hence `cjs`.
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
import {
  gridOf,
  printGridLabels,
  printGridLines,
} from '@/model/printing/printGrid';
import {printPictures, type Coverage} from '@/model/printing/printPictures';
import type {MapSheet} from '@/model/printing/sheet';
import {createTypeface} from '@/model/printing/typeface';
import type {Scene} from '@/model/scene/types';

export type PrintContent = {
  title: string;
  scene: Scene;
  hasGrid: boolean;
  /** Depends on what turns out to be missing, which the paper must say. */
  footerFor: (coverage: Coverage) => Footer;
};

/** `font` is BIZ UDPGothic's TrueType file. */
type Tools = {drawing: Drawing; font: Uint8Array};

export const printSheet = async (
  sheet: MapSheet,
  {title, scene, hasGrid, footerFor}: PrintContent,
  {drawing, font}: Tools,
  job: Job = {},
) => {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const pace = createPacer({signal: job.signal});
  const page = pdf.addPage([sheet.width, sheet.height]);
  const typeface = createTypeface(pdf.context, font);
  const pen = createPen(page, typeface);
  const {x, y, width, height} = sheet.frame;
  await pace();

  page.pushOperators(
    pushGraphicsState(),
    rectanglePath(x, y, width, height),
    clip(),
    endPath(),
  );
  const ofPictures = await printPictures(page, sheet, scene, drawing, job);
  await pace();
  const grid = hasGrid ? gridOf(sheet) : [];
  printGridLines(pen, grid);
  await pace();
  const hasAllTiles = await printFeatures(pen, sheet, scene, job);
  const coverage: Coverage =
    hasAllTiles || ofPictures !== 'complete' ? ofPictures : 'noTrails';
  await pen.flush(pace);
  page.pushOperators(popGraphicsState());

  pen.stroke([rectangle(x, y, width, height)], {ink: BLACK, width: 0.6});
  printGridLabels(pen, sheet, grid);
  await pace();
  printFooter(pen, sheet, footerFor(coverage));
  await pen.flush(pace);
  await typeface.embed(pace);

  const bytes = await pdf.save({useObjectStreams: false, objectsPerTick: 2});
  throwIfCancelled(job.signal);
  return {bytes, coverage, lacking: typeface.lacking()};
};
