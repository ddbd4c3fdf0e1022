import {existsSync, readFileSync, writeFileSync} from 'node:fs';

import fontkit from '@pdf-lib/fontkit';
import {zipSync} from 'fflate';

import {
  BASELINE,
  EM,
  encodeGlyphs,
  fieldOf,
  glyphsIn,
  isDrawnByEngine,
  RANGE_SIZE,
  rangeName,
  type Glyph,
} from '@/model/labels/glyphs';

const FONT =
  'node_modules/@expo-google-fonts/biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf';
const NOTO = 'node_modules/smp-noto-glyphs/fixtures/glyphs';
const OUT = 'src/assets/glyphs.zip';
const CURVE_STEPS = 8;

type Point = [number, number];
type Command = {command: string; args: number[]};

const font = fontkit.create(readFileSync(FONT));
const scale = EM / font.unitsPerEm;

/** A TrueType outline as straight edges, in the glyph's pixels. */
const edgesOf = (commands: Command[]) => {
  const edges: [Point, Point][] = [];
  let [start, pen]: Point[] = [];
  const lineTo = (to: Point) => {
    edges.push([pen, to]);
    pen = to;
  };
  for (const {command, args} of commands) {
    const [x, y, endX, endY] = args.map(value => value * scale);
    if (command === 'moveTo') start = pen = [x, y];
    else if (command === 'lineTo') lineTo([x, y]);
    else if (command === 'closePath') lineTo(start);
    else {
      const [fromX, fromY] = pen;
      for (let step = 1; step <= CURVE_STEPS; step++) {
        const t = step / CURVE_STEPS;
        const along = (from: number, via: number, to: number) =>
          (1 - t) ** 2 * from + 2 * t * (1 - t) * via + t ** 2 * to;
        lineTo([along(fromX, x, endX), along(fromY, y, endY)]);
      }
    }
  }
  return edges;
};

const distanceOutside = (edges: [Point, Point][], x: number, y: number) => {
  let [nearest, winding] = [Infinity, 0];
  for (const [[ax, ay], [bx, by]] of edges) {
    const [dx, dy] = [bx - ax, by - ay];
    const share = ((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy || 1);
    const t = Math.max(0, Math.min(1, share));
    nearest = Math.min(nearest, Math.hypot(ax + t * dx - x, ay + t * dy - y));
    if (ay > y !== by > y && x < ax + ((y - ay) * dx) / dy) {
      winding += Math.sign(dy);
    }
  }
  return winding === 0 ? nearest : -nearest;
};

const glyphOf = (id: number): Glyph => {
  const {path, bbox, advanceWidth} = font.glyphForCodePoint(id);
  const advance = Math.round(advanceWidth * scale);
  const edges = edgesOf((path as unknown as {commands: Command[]}).commands);
  if (edges.length === 0) {
    return {id, advance, width: 0, height: 0, left: 0, top: -BASELINE};
  }
  const left = Math.floor(bbox.minX * scale);
  const rise = Math.ceil(bbox.maxY * scale);
  const width = Math.ceil(bbox.maxX * scale) - left;
  const height = rise - Math.floor(bbox.minY * scale);
  const bitmap = fieldOf(width, height, (x, y) =>
    distanceOutside(edges, left + x, rise - y),
  );
  return {id, advance, width, height, left, top: rise - BASELINE, bitmap};
};

const files: Record<string, Uint8Array> = {};
for (let first = 0; first < 0x10000; first += RANGE_SIZE) {
  const noto = `${NOTO}/${rangeName(first)}.pbf`;
  const held = glyphsIn(existsSync(noto) ? readFileSync(noto) : undefined);
  const ids = font.characterSet.filter(
    id =>
      id >= Math.max(0x20, first) &&
      id < first + RANGE_SIZE &&
      !isDrawnByEngine(id) &&
      !held.has(id),
  );
  if (ids.length > 0) {
    files[rangeName(first)] = encodeGlyphs(first, ids.map(glyphOf));
  }
}
const archive = zipSync(files, {level: 9, mtime: new Date(2020, 0)});
writeFileSync(OUT, archive);
console.log(`${OUT}: ${archive.length} bytes`);
