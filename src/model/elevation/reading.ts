import {throwIfCancelled} from '@/model/async/cancellation';
import {createPacer} from '@/model/async/pacer';
import {fillHoles} from '@/model/elevation/blend';
import {enlarge} from '@/model/elevation/enlarge';
import {NO_DATA} from '@/model/elevation/heightGrid';
import {
  sheetKey,
  type Sheet,
  type SheetAnswer,
  type SheetReader,
} from '@/model/elevation/sheets';
import {zoomsToTry, type HeightSource} from '@/model/elevation/sources';
import {
  blankSurface,
  hasGround,
  type Surface,
  type SurfaceReader,
} from '@/model/elevation/surface';
import type {CellWindow} from '@/model/elevation/types';
import {
  copyArea,
  offsetOf,
  partsOf,
  windowAtZoom,
  windowOfTile,
  type WindowPart,
} from '@/model/elevation/windows';
import {ancestorAt} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {Drawing} from '@/model/pictures/types';
import type {TileRequest} from '@/model/tiles/types';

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

/** One request's view of the sources. It asks for no file twice. */
export const startReading = (
  readSheet: SheetReader,
  drawing: Drawing,
  request: TileRequest,
) => {
  const answers = new Map<string, Promise<SheetAnswer>>();
  const pace = createPacer(request);
  let isDegraded = false;

  const ask = (source: HeightSource, tile: TileId) => {
    throwIfCancelled(request.signal);
    const key = sheetKey(source, tile);
    const answer = answers.get(key) ?? readSheet(source, tile, request);
    answers.set(key, answer);
    return answer;
  };

  const trace = async (source: HeightSource, tile: TileId): Promise<Trace> => {
    const unreachable: number[] = [];
    for (const zoom of zoomsToTry(source, tile.z)) {
      const sheet = await ask(source, ancestorAt(tile, zoom));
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

  /** The parts of a window that have a file of its own zoom. */
  const locate = async (source: HeightSource, window: CellWindow) => {
    const parts = partsOf(window);
    const traces = await Promise.all(parts.map(p => trace(source, p.tile)));
    const own: (WindowPart & {sheet: Sheet})[] = [];
    let hasCoarser = false;
    traces.forEach(({found}, i) => {
      if (found?.zoom === window.z) own.push({...parts[i], sheet: found.sheet});
      else if (found) hasCoarser = true;
    });
    return {own, hasCoarser};
  };

  const mosaic = async (source: HeightSource, window: CellWindow) => {
    const {own} = await locate(source, window);
    if (own.length === 0) return null;
    const surface = blankSurface(window, source.mesh);
    let wholeCells = 0;
    for (const {area, sheet} of own) {
      pasteSheet(surface, area, sheet);
      if (!sheet.hasHoles) wholeCells += area.width * area.height;
    }
    surface.zooms[source.mesh] = window.z;
    surface.mayHaveHoles = wholeCells < surface.words.length;
    return hasGround(surface) ? surface : null;
  };

  /** One source, with its coarser zooms where a file is lacking. */
  const survey = async (
    source: HeightSource,
    window: CellWindow,
  ): Promise<Surface | null> => {
    const {own, hasCoarser} = await locate(source, window);
    if (!hasCoarser) return mosaic(source, window);
    const surface = await fillHoles(
      window,
      area => mosaic(source, area),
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

  return {trace, merged, isDegraded: () => isDegraded};
};

export type Reading = ReturnType<typeof startReading>;
