import {pixelsOf} from '@/model/elevation/heightGrid';
import type {Reading} from '@/model/elevation/reading';
import {sourcesOf, type HeightSource} from '@/model/elevation/sources';
import {blankSurface, holeRuns, meshesOf} from '@/model/elevation/surface';
import {Mesh, type CellWindow, type HeightGrid} from '@/model/elevation/types';
import {
  offsetOf,
  partsOf,
  windowOfTile,
  type WindowPart,
} from '@/model/elevation/windows';
import type {TileId} from '@/model/geo/types';

const STAND_IN_ZOOMS = 2;

/** Whether what the source last answered is too coarse to stand in. */
const isTooCoarse = async (
  reading: Reading,
  source: HeightSource,
  tile: TileId,
) => {
  const {unreachable} = await reading.trace(source, tile);
  if (unreachable.length === 0) return false;
  const answered = Math.min(...unreachable) - 1;
  const needed = Math.min(source.fullZoom, tile.z - STAND_IN_ZOOMS);
  return answered < Math.max(source.minZoom, needed);
};

/** Turns sea that no source vouches for into unknown; tells if the part is missing. */
const judgePart = async (
  reading: Reading,
  {tile, area}: WindowPart,
  window: CellWindow,
  meshes: Uint8Array,
) => {
  const rows = Array.from({length: area.height}, (_, y) => {
    const start = offsetOf(area, window) + y * window.width;
    return meshes.subarray(start, start + area.width);
  });
  const holds = (mesh: number) => rows.some(row => row.includes(mesh));
  const hasSea = holds(Mesh.sea);
  for (const source of sourcesOf(window)) {
    if (source.isPartial || !(hasSea || holds(source.mesh))) continue;
    if (!(await isTooCoarse(reading, source, tile))) continue;
    for (const row of hasSea ? rows : []) {
      for (let x = 0; x < row.length; x++) {
        if (row[x] === Mesh.sea) row[x] = Mesh.unknown;
      }
    }
    return true;
  }
  return false;
};

export const readGrid = async (reading: Reading, window: CellWindow) => {
  const ground = await reading.merged(sourcesOf(window))(window);
  const surface = ground ?? blankSurface(window, Mesh.sea);
  const meshes = meshesOf(surface);
  for (const {start, end} of ground ? holeRuns(ground) : []) {
    meshes.fill(Mesh.sea, start, end);
  }
  let state: HeightGrid['state'] = 'complete';
  if (reading.isDegraded()) {
    const missing = await Promise.all(
      partsOf(window).map(part => judgePart(reading, part, window, meshes)),
    );
    state = missing.includes(true) ? 'missing' : 'standIn';
  }
  const zooms = Object.values(surface.zooms);
  const grid: HeightGrid = {
    window,
    packed: pixelsOf(surface.words, window.width),
    meshes,
    dataZoom: zooms.length > 0 ? Math.max(...zooms) : window.z,
    state,
  };
  return {grid, zooms: surface.zooms};
};

/** A zoom that could not be asked counts, so that a grid read there reports it. */
export const readDataZoom = async (reading: Reading, tile: TileId) => {
  const sources = sourcesOf(windowOfTile(tile));
  let finest = -1;
  for (const source of sources) {
    if (Math.min(source.maxZoom, tile.z) <= finest) break;
    const {found, unreachable} = await reading.trace(source, tile);
    finest = Math.max(finest, found?.zoom ?? -1, ...unreachable);
  }
  if (finest >= 0) return finest;
  // Open sea is read at the zoom of the coast beside it.
  return Math.min(tile.z, sources.find(each => !each.isPartial)?.fullZoom ?? 0);
};
