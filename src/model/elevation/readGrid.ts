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
  const holes = ground ? holeRuns(ground) : [];
  for (const {start, end} of holes) meshes.fill(Mesh.sea, start, end);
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
    hasHoles: !ground || holes.length > 0,
    dataZoom: zooms.length > 0 ? Math.max(...zooms) : window.z,
    state,
  };
  return {grid, zooms: surface.zooms};
};

export const readDataZoom = async (reading: Reading, tile: TileId) => {
  const sources = sourcesOf(windowOfTile(tile));
  const fullZoom = sources.find(each => !each.isPartial)?.fullZoom ?? 0;
  let [found, unasked] = [-1, -1];
  for (const source of sources) {
    if (Math.min(source.maxZoom, tile.z) <= found) break;
    const trace = await reading.trace(source, tile);
    found = Math.max(found, trace.found?.zoom ?? -1);
    unasked = Math.max(unasked, ...trace.unreachable);
  }
  const finest = found >= fullZoom ? found : Math.max(found, unasked);
  // Open sea is read at the zoom of the coast beside it.
  const zoom = finest >= 0 ? finest : Math.min(tile.z, fullZoom);
  return {zoom, isStandIn: unasked > found};
};
