import {createPacer} from '@/model/async/pacer';
import {unpackHeights} from '@/model/elevation/heightGrid';
import {Mesh, type MeshCode} from '@/model/elevation/types';
import {
  cellSizeM,
  mercatorX,
  mercatorY,
  TILE_CELLS,
} from '@/model/geo/mercator';
import type {LatLon, TileId} from '@/model/geo/types';
import type {createBasisLog} from '@/model/sight/basis';
import {readRadiusM, type Ring} from '@/model/sight/rings';
import {tilesAround} from '@/model/sight/tilesAround';
import type {SightPorts} from '@/model/sight/types';

/** Meshes cover whole districts, so a few hundred cells of a tile find them all. */
const MESH_STRIDE = 131;

/** Whole tiles of one zoom, joined. Unknown cells are NaN. */
export type RingHeights = {
  ring: Ring;
  /** In cells from the world's north-west; `left` may pass the antimeridian. */
  left: number;
  top: number;
  width: number;
  metres: Float32Array;
};

export const ringTiles = (centre: LatLon, ring: Ring, marginM = 0): TileId[] =>
  tilesAround(centre, readRadiusM(ring) + marginM, ring.z);

/** A place in the ring's own cells, whose centres are whole numbers. */
export const cellOf = (
  {ring, left, top, width}: RingHeights,
  {lat, lon}: LatLon,
) => {
  const world = TILE_CELLS * 2 ** ring.z;
  const x = mercatorX(lon) * world - left - 0.5;
  return {
    x: x - world * Math.round((x - width / 2) / world),
    y: mercatorY(lat) * world - top - 0.5,
  };
};

export const loadRing = async (
  {elevation}: SightPorts,
  centre: LatLon,
  ring: Ring,
  log: ReturnType<typeof createBasisLog>,
  signal?: AbortSignal,
): Promise<RingHeights> => {
  const pace = createPacer({signal});
  const {z} = ring;
  const middle = mercatorX(centre.lon) * 2 ** z;
  const tiles = ringTiles(centre, ring).map(({x, y}) => ({
    left: (x - 2 ** z * Math.round((x - middle) / 2 ** z)) * TILE_CELLS,
    top: y * TILE_CELLS,
  }));
  const left = Math.min(...tiles.map(tile => tile.left));
  const top = Math.min(...tiles.map(tile => tile.top));
  const width = Math.max(...tiles.map(tile => tile.left)) + TILE_CELLS - left;
  const height = Math.max(...tiles.map(tile => tile.top)) + TILE_CELLS - top;
  const metres = new Float32Array(width * height);
  for (let row = 0; row < height; row += TILE_CELLS) {
    metres.fill(NaN, row * width, (row + TILE_CELLS) * width);
    await pace();
  }

  // Tiles are fetched together and unpacked in turn.
  let unpacking = Promise.resolve();
  const place = async (tile: (typeof tiles)[number]) => {
    const window = {z, ...tile, width: TILE_CELLS, height: TILE_CELLS};
    const grid = await elevation.grid(window, {signal});
    // An overview would pass off hidden ground as visible.
    if (grid.state === 'missing') return log.add(Mesh.unknown, NaN);
    unpacking = unpacking.then(async () => {
      await pace();
      const spacingM = cellSizeM(centre.lat, Math.min(z, grid.dataZoom));
      for (let at = 0; at < grid.meshes.length; at += MESH_STRIDE) {
        log.add(grid.meshes[at] as MeshCode, spacingM);
      }
      const cells = unpackHeights(grid);
      for (let row = 0; row < TILE_CELLS; row++) {
        metres.set(
          cells.subarray(row * TILE_CELLS, (row + 1) * TILE_CELLS),
          (tile.top - top + row) * width + tile.left - left,
        );
      }
    });
    return unpacking;
  };
  await Promise.all(tiles.map(place));
  return {ring, left, top, width, metres};
};
