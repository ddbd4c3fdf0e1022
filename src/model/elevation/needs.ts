import {fileOf} from '@/model/elevation/sheets';
import {
  sourcesOf,
  zoomsToTry,
  type HeightSource,
} from '@/model/elevation/sources';
import {Mesh, type CellWindow} from '@/model/elevation/types';
import {
  growWindow,
  partsOf,
  windowAtZoom,
  windowOfTile,
} from '@/model/elevation/windows';
import {ancestorAt, TILE_CELLS, tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {NeedHandler, TileNeed} from '@/model/tiles/types';

/** Room for a painter's margin and the blends under it. */
const MARGIN_CELLS = TILE_CELLS;

const fetchedSources = (window: CellWindow) =>
  sourcesOf(window).filter(({mesh}) => mesh !== Mesh.generated);

/**
 * The files of every source at the window's zoom. Any of them may fill another's
 * holes, and a parent's absence proves nothing, so none can be left out.
 */
export const heightNeeds = (window: CellWindow): TileNeed[] =>
  fetchedSources(window)
    .filter(({maxZoom}) => window.z <= maxZoom)
    .flatMap(source => {
      const files = partsOf(window).map(({tile}) => fileOf(source, tile));
      const distinct = new Map(files.map(file => [tileKey(file), file]));
      return [...distinct.values()].map(tile => ({set: source.set, tile}));
    });

/** Stores what `grid` reads for one tile, blends with its neighbours aside. */
export const storeTileHeights = async (tile: TileId, store: NeedHandler) => {
  const storeSource = async (source: HeightSource) => {
    for (const zoom of zoomsToTry(source, tile.z)) {
      const file = fileOf(source, ancestorAt(tile, zoom));
      if ((await store({set: source.set, tile: file})) !== 'absent') return;
    }
  };
  await Promise.all(fetchedSources(windowOfTile(tile)).map(storeSource));
};

/** Stores what the terrain, contours and readout read for a block, up to `lastZoom`, coarsest first. */
export const storeHeights = async (
  block: TileId,
  store: NeedHandler,
  lastZoom = Infinity,
) => {
  const window = windowOfTile(block);
  const [finest] = fetchedSources(window);
  if (!finest) return;
  for (let z = 1; z <= Math.min(lastZoom, finest.maxZoom); z++) {
    const area = growWindow(windowAtZoom(window, z), MARGIN_CELLS);
    await Promise.all(heightNeeds(area).map(need => store(need)));
  }
};
