import QuickLRU from 'quick-lru';

import {throwIfCancelled} from '@/model/async/cancellation';
import {createPacer} from '@/model/async/pacer';
import {unpackHeights} from '@/model/elevation/heightGrid';
import type {ElevationService} from '@/model/elevation/types';
import {
  cellSizeM,
  latOfMercator,
  TILE_CELLS,
  tileKey,
  wrapColumn,
} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import {TRAIL_MAP} from '@/model/layers/catalogue';
import {buildNetwork, type Network} from '@/model/routing/network';
import {EXTENT, readWays, WAY_ZOOM} from '@/model/routing/ways';
import type {TileRequest, TileSource} from '@/model/tiles/types';

export type RoutingPorts = {
  tiles: TileSource;
  /** Without it, the quickest way is the shortest. */
  elevation?: Pick<ElevationService, 'grid'>;
};

export type HeightAt = (x: number, y: number) => number;

/** Cells of about 15 m, which a walking download holds. */
const HEIGHT_ZOOM = 13;
const HEIGHT_CELLS = TILE_CELLS >> (WAY_ZOOM - HEIGHT_ZOOM);
const MOST_KEPT_TILES = 48;

export const unitMOf = (row: number) =>
  (cellSizeM(latOfMercator((row + 0.5) / 2 ** WAY_ZOOM), WAY_ZOOM) *
    TILE_CELLS) /
  EXTENT;

const readHeights = async (
  elevation: NonNullable<RoutingPorts['elevation']>,
  {x, y}: TileId,
  request: TileRequest,
): Promise<HeightAt | undefined> => {
  const width = HEIGHT_CELLS + 2;
  const [left, top] = [x * HEIGHT_CELLS - 1, y * HEIGHT_CELLS - 1];
  const grid = await elevation.grid(
    {z: HEIGHT_ZOOM, left, top, width, height: width},
    request,
  );
  if (grid.state === 'missing') return undefined;
  const heights = unpackHeights(grid);
  return (unitsX, unitsY) => {
    const column = (unitsX * HEIGHT_CELLS) / EXTENT + 0.5;
    const row = (unitsY * HEIGHT_CELLS) / EXTENT + 0.5;
    const at = (row | 0) * width + (column | 0);
    const east = column % 1;
    const upper = heights[at] + (heights[at + 1] - heights[at]) * east;
    const below = at + width;
    const lower = heights[below] + (heights[below + 1] - heights[below]) * east;
    return upper + (lower - upper) * (row % 1);
  };
};

/** Reads the network a tile at a time, and keeps the latest for the next leg. */
export const createNetworkTiles = ({tiles, elevation}: RoutingPorts) => {
  const networks = new QuickLRU<string, Network>({maxSize: MOST_KEPT_TILES});
  const heights = new QuickLRU<string, HeightAt>({maxSize: MOST_KEPT_TILES});
  const idOf = (x: number, y: number) => ({
    z: WAY_ZOOM,
    x: wrapColumn(x, WAY_ZOOM),
    y,
  });

  return {
    /** Nothing where the tile is not stored and cannot be fetched. */
    async networkAt(x: number, y: number, request: TileRequest) {
      const tile = idOf(x, y);
      const kept = networks.get(tileKey(tile));
      if (kept) return kept;
      const result = await tiles.get(TRAIL_MAP, tile, request);
      if (result.status === 'unreachable') return undefined;
      if (result.status === 'absent') return {nodes: [], exits: []};
      const pace = createPacer(request);
      const ways = await readWays(result.bytes, pace).catch(async () => {
        throwIfCancelled(request.signal);
        await tiles.discard(TRAIL_MAP, tile);
      });
      if (!ways) return undefined;
      const network = await buildNetwork(ways, unitMOf(y), pace);
      networks.set(tileKey(tile), network);
      return network;
    },

    async heightsAt(x: number, y: number, request: TileRequest) {
      const tile = idOf(x, y);
      const heightAt =
        heights.get(tileKey(tile)) ??
        (elevation && (await readHeights(elevation, tile, request)));
      if (heightAt) heights.set(tileKey(tile), heightAt);
      return heightAt;
    },
  };
};

export type NetworkTiles = ReturnType<typeof createNetworkTiles>;
