import {
  beginText,
  endText,
  LineJoinStyle,
  lineTo,
  moveTo,
  PDFOperator,
  PDFOperatorNames,
  popGraphicsState,
  pushGraphicsState,
  rotateAndSkewTextRadiansAndTranslate,
  setDashPattern,
  setFillingRgbColor,
  setFontAndSize,
  setGraphicsState,
  setLineCap,
  setLineJoin,
  setLineWidth,
  setStrokingRgbColor,
  setTextRenderingMode,
  showText,
  stroke,
  TextRenderingMode,
  type PDFFont,
  type PDFName,
  type PDFPage,
} from 'pdf-lib/cjs/index.js';

import type {PagePoint} from '@/model/printing/sheet';

/** Red, green, blue and opacity, from 0 to 1. */
export type Ink = readonly [number, number, number, number];

export const BLACK: Ink = [0, 0, 0, 1];

type Stroke = {ink: Ink; width: number; dashes?: number[]; isRound?: boolean};

export type Lettering = {
  size: number;
  ink?: Ink;
  halo?: Stroke;
  /** Radians anticlockwise. */
  angle?: number;
  /** The share of the text's width that lies before the given point. */
  align?: number;
};

/** The middle of a line of text lies this many sizes over its baseline. */
const MIDDLE = 0.36;
/** Each stream is compressed in one go, so a long one would hold the thread. */
const STEPS_PER_STREAM = 500;

/** The few marks that a map is made of, in page points. */
export const createPen = (page: PDFPage, font: PDFFont) => {
  const fontKey = page.node.newFontDictionary(font.name, font.ref);
  const opacities = new Map<number, PDFName>();

  const inked = ([red, green, blue, opacity]: Ink) => {
    const key =
      opacities.get(opacity) ??
      page.node.newExtGState(
        'GS',
        page.doc.context.obj({ca: opacity, CA: opacity}),
      );
    opacities.set(opacity, key);
    return [
      pushGraphicsState(),
      setGraphicsState(key),
      setFillingRgbColor(red, green, blue),
      setStrokingRgbColor(red, green, blue),
    ];
  };

  const stroked = ({ink, width, dashes = [], isRound}: Stroke) => [
    ...inked(ink),
    setLineWidth(width),
    setLineJoin(LineJoinStyle.Round),
    setLineCap(isRound ? 1 : 0),
    setDashPattern(dashes, 0),
  ];

  let stepCount = 0;
  const trace = (paths: PagePoint[][]) => {
    const round = (points: number) => Math.round(points * 100) / 100;
    const steps = paths.flatMap(path =>
      path.map(({x, y}, at) => (at ? lineTo : moveTo)(round(x), round(y))),
    );
    for (const step of steps) {
      // This starts a new stream, in which the path carries on.
      if (++stepCount % STEPS_PER_STREAM === 0) page.resetPosition();
      page.pushOperators(step);
    }
  };

  const widthOf = (text: string, size: number) =>
    font.widthOfTextAtSize(text, size);

  return {
    widthOf,

    stroke: (paths: PagePoint[][], how: Stroke) => {
      page.pushOperators(...stroked(how));
      trace(paths);
      page.pushOperators(stroke(), popGraphicsState());
    },

    /** A ring inside another is a hole. */
    fill: (rings: PagePoint[][], ink: Ink) => {
      page.pushOperators(...inked(ink));
      trace(rings);
      page.pushOperators(
        PDFOperator.of(PDFOperatorNames.FillEvenOdd),
        popGraphicsState(),
      );
    },

    /** One line of text, whose middle height is at the point. */
    write: (text: string, at: PagePoint, how: Lettering) => {
      const {size, ink = BLACK, halo, angle = 0, align = 0} = how;
      const [back, down] = [align * widthOf(text, size), MIDDLE * size];
      const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
      const x = at.x - back * cos + down * sin;
      const y = at.y - back * sin - down * cos;
      const letters = (mode: TextRenderingMode) => [
        beginText(),
        setFontAndSize(fontKey, size),
        setTextRenderingMode(mode),
        rotateAndSkewTextRadiansAndTranslate(angle, 0, 0, x, y),
        showText(font.encodeText(text)),
        endText(),
        popGraphicsState(),
      ];
      if (halo) {
        page.pushOperators(
          ...stroked(halo),
          ...letters(TextRenderingMode.Outline),
        );
      }
      page.pushOperators(...inked(ink), ...letters(TextRenderingMode.Fill));
    },
  };
};

export type Pen = ReturnType<typeof createPen>;
