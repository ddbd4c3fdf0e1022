import QuickLRU from 'quick-lru';

import {createPacer, type Job} from '@/model/async/pacer';
import {contourPicture} from '@/model/contours/contourPicture';
import {CONTOUR_MIN_ZOOM} from '@/model/contours/levels';
import {placeLabels, type ContourLabel} from '@/model/contours/placeLabels';
import {cellsOfTile} from '@/model/elevation/sources';
import type {ElevationService} from '@/model/elevation/types';
import {
  growWindow,
  partsOf,
  windowAround,
  windowAtZoom,
} from '@/model/elevation/windows';
import {overlaps} from '@/model/geo/bounds';
import {tileBounds, tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {TilePainter} from '@/model/pictures/types';
import {tileZoomOf} from '@/model/scene/rasterScene';
import type {Viewport} from '@/model/scene/types';

const MAX_ZOOM = 20;
const LABELLED_TILES_KEPT = 256;

export const createContours = (elevation: ElevationService) => {
  const labels = new QuickLRU<string, ContourLabel[]>({
    maxSize: LABELLED_TILES_KEPT,
  });

  // Neighbours read one zoom whatever data each has, so their lines always meet.
  const gridOf = (tile: TileId, signal?: AbortSignal) =>
    elevation.grid(growWindow(cellsOfTile(tile), 2), {signal});

  // A label needs no finer cells than the data's own, up to eight points wide.
  const labelGridOf = async (tile: TileId, signal?: AbortSignal) => {
    const cells = cellsOfTile(tile);
    const {zoom} = await elevation.dataZoom(tile, {signal});
    const z = Math.min(cells.z, Math.max(zoom, tile.z - 3));
    return elevation.grid(growWindow(windowAtZoom(cells, z), 2), {signal});
  };

  const labelsOf = async (tile: TileId, signal?: AbortSignal) => {
    const known = labels.get(tileKey(tile));
    if (known) return known;
    const grid = await labelGridOf(tile, signal);
    const placed = grid.state === 'missing' ? [] : placeLabels(grid, tile);
    if (grid.state === 'complete') labels.set(tileKey(tile), placed);
    return placed;
  };

  const painter: TilePainter = {
    id: 'contours',
    minZoom: CONTOUR_MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    isOpaque: false,
    paint: async (tile, {scale, signal}) => {
      const grid = await gridOf(tile, signal);
      // Lines from an overview would mislead, and a hatch would hide the map.
      return grid.state === 'missing'
        ? {picture: null, state: 'standIn'}
        : {picture: contourPicture(grid, tile, scale), state: grid.state};
    },
  };

  const labelsIn = async (
    view: Viewport,
    job: Job = {},
    fromZoom = CONTOUR_MIN_ZOOM,
  ) => {
    const z = Math.min(MAX_ZOOM, tileZoomOf(view.zoom));
    if (z < fromZoom) return [];
    // A tilted view reaches the horizon; only the ground nearby is labelled.
    const side = Math.hypot(view.width, view.height) * 2 ** (z - view.zoom - 1);
    const pace = createPacer(job);
    const found: ContourLabel[] = [];
    for (const {tile} of partsOf(windowAround(view, z, side, side))) {
      if (!overlaps(view.bounds, tileBounds(tile))) continue;
      found.push(...(await labelsOf(tile, job.signal)));
      await pace();
    }
    return found;
  };

  return {painter, labelsIn};
};
