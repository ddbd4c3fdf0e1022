import {svgPathToOperators} from 'pdf-lib/cjs/api/svgPath.js';
import {
  beginText,
  clip,
  concatTransformationMatrix,
  endPath,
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
  type PDFName,
  type PDFPage,
} from 'pdf-lib/cjs/index.js';

import type {PagePoint} from '@/model/printing/sheet';
import type {Typeface} from '@/model/printing/typeface';

/** Red, green, blue and opacity, from 0 to 1. */
export type Ink = readonly [number, number, number, number];

export const BLACK: Ink = [0, 0, 0, 1];

type Stroke = {ink: Ink; width: number; dashes?: number[]; isRound?: boolean};

/** The halo's width is in the outline's own units. */
type Stamping = {scale: number; ink: Ink; halo: Stroke};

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
/** A stream is copied into the file in one go, so a long one would hold the thread. */
const STREAM_CHARACTERS = 30_000;
const POINTS_AT_ONCE = 100;

/**
 * The few marks that a map is made of, in page points. They reach the page at
 * `flush`, which takes its time.
 */
export const createPen = (page: PDFPage, typeface: Typeface) => {
  const fontKey = page.node.newFontDictionary('Text', typeface.ref);
  const waiting: (() => PDFOperator[])[] = [];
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

  const trace = (paths: PagePoint[][]) => {
    const round = (points: number) => Math.round(points * 100) / 100;
    for (const path of paths) {
      for (let start = 0; start < path.length; start += POINTS_AT_ONCE) {
        waiting.push(() =>
          path
            .slice(start, start + POINTS_AT_ONCE)
            .map(({x, y}, at) =>
              (start + at ? lineTo : moveTo)(round(x), round(y)),
            ),
        );
      }
    }
  };

  return {
    widthOf: typeface.widthOf,

    stroke: (paths: PagePoint[][], how: Stroke) => {
      waiting.push(() => stroked(how));
      trace(paths);
      waiting.push(() => [stroke(), popGraphicsState()]);
    },

    /** A ring inside another is a hole. */
    fill: (rings: PagePoint[][], ink: Ink) => {
      waiting.push(() => inked(ink));
      trace(rings);
      waiting.push(() => [
        PDFOperator.of(PDFOperatorNames.FillEvenOdd),
        popGraphicsState(),
      ]);
    },

    /** Keeps what follows inside a ring, until `unclip`. */
    clip: (ring: PagePoint[]) => {
      waiting.push(() => [pushGraphicsState()]);
      trace([ring]);
      waiting.push(() => [clip(), endPath()]);
    },
    unclip: () => void waiting.push(() => [popGraphicsState()]),

    /** An SVG outline with a halo, whose origin is at the point. */
    stamp: (outline: string, {x, y}: PagePoint, how: Stamping) => {
      const traced = () => [
        concatTransformationMatrix(how.scale, 0, 0, -how.scale, x, y),
        ...svgPathToOperators(outline),
      ];
      waiting.push(() => [
        ...stroked(how.halo),
        ...traced(),
        PDFOperator.of(PDFOperatorNames.FillNonZeroAndStroke),
        popGraphicsState(),
        ...inked(how.ink),
        ...traced(),
        PDFOperator.of(PDFOperatorNames.FillEvenOdd),
        popGraphicsState(),
      ]);
    },

    /** One line of text, whose middle height is at the point. */
    write: (text: string, at: PagePoint, how: Lettering) => {
      const {size, ink = BLACK, halo, angle = 0, align = 0} = how;
      const back = align * typeface.widthOf(text, size);
      const down = MIDDLE * size;
      const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
      const x = at.x - back * cos + down * sin;
      const y = at.y - back * sin - down * cos;
      const letters = (mode: TextRenderingMode) => [
        beginText(),
        setFontAndSize(fontKey, size),
        setTextRenderingMode(mode),
        rotateAndSkewTextRadiansAndTranslate(angle, 0, 0, x, y),
        showText(typeface.encode(text)),
        endText(),
        popGraphicsState(),
      ];
      if (halo) {
        waiting.push(() => [
          ...stroked(halo),
          ...letters(TextRenderingMode.Outline),
        ]);
      }
      waiting.push(() => [...inked(ink), ...letters(TextRenderingMode.Fill)]);
    },

    /** Compressing the marks would double the time, and save little beside the pictures. */
    flush: async (pace: () => Promise<void>) => {
      const {context} = page.doc;
      let content = '';
      for (const [index, operatorsOf] of waiting.entries()) {
        content += `${operatorsOf().join('\n')}\n`;
        if (
          content.length > STREAM_CHARACTERS ||
          index === waiting.length - 1
        ) {
          page.node.addContentStream(context.register(context.stream(content)));
          content = '';
        }
        await pace();
      }
      waiting.length = 0;
      // What the page draws next then goes in a stream after these.
      page.resetPosition();
    },
  };
};

export type Pen = ReturnType<typeof createPen>;
