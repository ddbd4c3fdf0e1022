import {throwIfCancelled} from '@/model/async/cancellation';
import {createPacer} from '@/model/async/pacer';
import {fillHoles} from '@/model/elevation/blend';
import {enlarge} from '@/model/elevation/enlarge';
import {NO_DATA} from '@/model/elevation/heightGrid';
import {
  fileOf,
  sheetKey,
  type Sheet,
  type SheetAnswer,
  type SheetReader,
} from '@/model/elevation/sheets';
import {zoomsToTry, type HeightSource} from '@/model/elevation/sources';
import {
  hasGround,
  type Surface,
  type SurfaceReader,
} from '@/model/elevation/surface';
import type {CellWindow, HeightRequest} from '@/model/elevation/types';
import {
  copyArea,
  offsetOf,
  partsOf,
  windowAtZoom,
  windowOfTile,
} from '@/model/elevation/windows';
import {ancestorAt} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {Drawing} from '@/model/pictures/types';
import {storeKey} from '@/model/tiles/address';

/** What one source has for a tile, at that zoom or the nearest coarser one. */
type Trace = {
  /** Left out where a coarser file has no ground in the tile. */
  found?: {zoom: number; sheet: Sheet};
  /** Zooms that could not be asked on the way there, finest first. */
  unreachable: number[];
};

/** The cells of the sheet that holds an area. */
const windowOfSheet = ({size}: Sheet, area: CellWindow) => ({
  z: area.z,
  left: Math.floor(area.left / size) * size,
  top: Math.floor(area.top / size) * size,
  width: size,
  height: size,
});

const pasteSheet = (to: Surface, area: CellWindow, sheet: Sheet) =>
  copyArea(area, sheet.words, windowOfSheet(sheet, area), to.words, to.window);

const hasGroundIn = (sheet: Sheet, area: CellWindow) => {
  if (!sheet.hasHoles) return true;
  const {size, words} = sheet;
  const start = offsetOf(area, windowOfSheet(sheet, area));
  for (let row = start; row < start + area.height * size; row += size) {
    for (let i = row; i < row + area.width; i++) {
      if (words[i] !== NO_DATA) return true;
    }
  }
  return false;
};

const sizeOf = (sheet: SheetAnswer) =>
  typeof sheet === 'object' ? sheet.fileBytes : sheet === 'absent' ? 0 : null;

type HeldPart = {area: CellWindow; sheet: Sheet};

const mosaic = (
  {mesh}: HeightSource,
  window: CellWindow,
  parts: HeldPart[],
) => {
  if (parts.length === 0) return null;
  const words = new Int32Array(window.width * window.height);
  const cells = parts.reduce(
    (sum, {area}) => sum + area.width * area.height,
    0,
  );
  const hasGaps = cells < words.length;
  const surface: Surface = {
    window,
    words: hasGaps ? words.fill(NO_DATA) : words,
    meshes: mesh,
    zooms: {[mesh]: window.z},
    mayHaveHoles: hasGaps || parts.some(({sheet}) => sheet.hasHoles),
  };
  for (const {area, sheet} of parts) pasteSheet(surface, area, sheet);
  return hasGround(surface) ? surface : null;
};

/** One request's view of the sources. It asks for no file twice. */
export const startReading = (
  sheets: SheetReader,
  drawing: Drawing,
  request: HeightRequest,
) => {
  const answers = new Map<string, Promise<SheetAnswer>>();
  const traced = new Map<string, Promise<Trace>>();
  const pace = createPacer(request);
  let isDegraded = false;

  const ask = (source: HeightSource, tile: TileId, key: string) => {
    throwIfCancelled(request.signal);
    const answer = answers.get(key) ?? sheets.read(source, tile, request);
    answers.set(key, answer);
    return answer;
  };

  const trace = async (source: HeightSource, tile: TileId): Promise<Trace> => {
    const unreachable: number[] = [];
    for (const zoom of zoomsToTry(source, tile.z)) {
      const held = ancestorAt(tile, zoom);
      const key = sheetKey(source, held);
      // Awaiting what is already known would be most of a tile's cost on Hermes.
      const sheet =
        sheets.recall(source, key) ?? (await ask(source, held, key));
      request.onFile?.({
        set: source.set,
        tile: fileOf(source, held),
        size: sizeOf(sheet),
      });
      if (typeof sheet === 'object') {
        const area = windowAtZoom(windowOfTile(tile), zoom);
        return zoom === tile.z || hasGroundIn(sheet, area)
          ? {found: {zoom, sheet}, unreachable}
          : {unreachable};
      }
      if (sheet === 'unreachable') {
        unreachable.push(zoom);
        isDegraded = true;
      }
    }
    return {unreachable};
  };

  const traceOnce = (source: HeightSource, tile: TileId) => {
    const key = storeKey(source.set, tile);
    const known = traced.get(key) ?? trace(source, tile);
    traced.set(key, known);
    return known;
  };

  /** The parts of a window that have a file of its own zoom. */
  const locate = async (source: HeightSource, window: CellWindow) => {
    const parts = partsOf(window);
    const traces = await Promise.all(
      parts.map(({tile}) => traceOnce(source, tile)),
    );
    const own: HeldPart[] = [];
    let hasCoarser = false;
    traces.forEach(({found}, i) => {
      if (found?.zoom === window.z)
        own.push({area: parts[i].area, sheet: found.sheet});
      else if (found) hasCoarser = true;
    });
    return {own, hasCoarser};
  };

  /** One source, with its coarser zooms where a file is lacking. */
  const survey = async (
    source: HeightSource,
    window: CellWindow,
  ): Promise<Surface | null> => {
    const {own, hasCoarser} = await locate(source, window);
    if (!hasCoarser) return mosaic(source, window, own);
    const surface = await fillHoles(
      window,
      async area => mosaic(source, area, (await locate(source, area)).own),
      area => enlarge(area, parent => survey(source, parent), drawing),
      pace,
    );
    if (!surface) return null;
    // A hole in a file is water, which a coarser zoom must not turn into land.
    for (const {area, sheet} of own) {
      pasteSheet(surface, area, sheet);
      surface.mayHaveHoles ||= sheet.hasHoles;
    }
    return surface;
  };

  /** Each mesh is blended at its own last zoom, so that finer zooms agree. */
  const merged =
    (sources: HeightSource[]): SurfaceReader =>
    async window => {
      if (sources.length === 0) return null;
      const [source, ...rest] = sources;
      if (window.z > source.maxZoom) {
        return enlarge(window, merged(sources), drawing);
      }
      const readOwn: SurfaceReader = area => survey(source, area);
      return rest.length === 0
        ? readOwn(window)
        : fillHoles(window, readOwn, merged(rest), pace);
    };

  return {trace: traceOnce, merged, isDegraded: () => isDegraded};
};

export type Reading = ReturnType<typeof startReading>;
