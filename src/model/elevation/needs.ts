import {fileOf} from '@/model/elevation/sheets';
import {sourcesOf} from '@/model/elevation/sources';
import {Mesh, type CellWindow} from '@/model/elevation/types';
import {
  growWindow,
  partsOf,
  windowAtZoom,
  windowOfTile,
} from '@/model/elevation/windows';
import {TILE_CELLS, tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {TileNeed} from '@/model/tiles/types';

type Store = (need: TileNeed) => Promise<unknown>;

/** Room for a painter's margin and the blends under it. */
const MARGIN_CELLS = TILE_CELLS;

/**
 * The files of every source at the window's zoom. Any of them may fill another's
 * holes, and a parent's absence proves nothing, so none can be left out.
 */
export const heightNeeds = (window: CellWindow): TileNeed[] =>
  sourcesOf(window)
    .filter(({mesh, maxZoom}) => mesh !== Mesh.generated && window.z <= maxZoom)
    .flatMap(source => {
      const files = partsOf(window).map(({tile}) => fileOf(source, tile));
      const distinct = new Map(files.map(file => [tileKey(file), file]));
      return [...distinct.values()].map(tile => ({set: source.set, tile}));
    });

/** Stores what the terrain, contours and readout read for a block at every zoom, coarsest first. */
export const storeHeights = async (block: TileId, store: Store) => {
  const window = windowOfTile(block);
  const [finest] = sourcesOf(window);
  if (finest.mesh === Mesh.generated) return;
  for (let z = 1; z <= finest.maxZoom; z++) {
    const area = growWindow(windowAtZoom(window, z), MARGIN_CELLS);
    await Promise.all(heightNeeds(area).map(need => store(need)));
  }
};
