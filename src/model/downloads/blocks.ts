import {boundsOf} from '@/model/geo/bounds';
import {
  cellSizeM,
  latOfMercator,
  lonOfMercator,
  mercatorX,
  mercatorY,
  TILE_CELLS,
  tileBounds,
  wrapColumn,
} from '@/model/geo/mercator';
import type {Bounds, LatLon, TileId} from '@/model/geo/types';

export const BLOCK_ZOOM = 13;
export const BLOCKS_ACROSS = 2 ** BLOCK_ZOOM;
/** Ground kept on each side of a track, for straying and for ways off it. */
export const CORRIDOR_M = 500;
const STEP_BLOCKS = 1 / 32;

/** Inclusive. Columns run on past the world's edge at the antimeridian. */
export type BlockRange = {
  left: number;
  top: number;
  right: number;
  bottom: number;
};

type GridPlace = {x: number; y: number};

/** In blocks, on the copy of the world nearest to `nearX`. */
const gridPlace = ({lat, lon}: LatLon, nearX?: number): GridPlace => {
  const x = mercatorX(lon) * BLOCKS_ACROSS;
  const turns = Math.round((x - (nearX ?? x)) / BLOCKS_ACROSS);
  return {x: x - turns * BLOCKS_ACROSS, y: mercatorY(lat) * BLOCKS_ACROSS};
};

const rangeOver = (a: GridPlace, b: GridPlace, margin = 0): BlockRange => ({
  left: Math.floor(Math.min(a.x, b.x) - margin),
  right: Math.floor(Math.max(a.x, b.x) + margin),
  top: Math.max(0, Math.floor(Math.min(a.y, b.y) - margin)),
  bottom: Math.min(BLOCKS_ACROSS - 1, Math.floor(Math.max(a.y, b.y) + margin)),
});

export const rangeBetween = (corner: LatLon, opposite: LatLon) => {
  const first = gridPlace(corner);
  return rangeOver(first, gridPlace(opposite, first.x));
};

/** The four blocks nearest to a place. */
export const rangeAround = (place: LatLon) =>
  rangeOver(gridPlace(place), gridPlace(place), 0.5);

export const countBlocks = ({left, top, right, bottom}: BlockRange) =>
  (right - left + 1) * (bottom - top + 1);

export const boundsOfRange = (range: BlockRange): Bounds => ({
  west: lonOfMercator(range.left / BLOCKS_ACROSS),
  east: lonOfMercator((range.right + 1) / BLOCKS_ACROSS),
  north: latOfMercator(range.top / BLOCKS_ACROSS),
  south: latOfMercator((range.bottom + 1) / BLOCKS_ACROSS),
});

export const blocksIn = ({left, top, right, bottom}: BlockRange) => {
  const blocks: TileId[] = [];
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      blocks.push({z: BLOCK_ZOOM, x: wrapColumn(x, BLOCK_ZOOM), y});
    }
  }
  return blocks;
};

/** The blocks that touch a box, as the same list if that is all of them. */
export const blocksWithin = (blocks: TileId[], box: Bounds | undefined) => {
  if (!box) return blocks;
  const {left, top, right, bottom} = rangeOver(
    gridPlace({lat: box.north, lon: box.west}),
    gridPlace({lat: box.south, lon: box.east}),
  );
  const within = blocks.filter(
    ({x, y}) => x >= left && x <= right && y >= top && y <= bottom,
  );
  return within.length === blocks.length ? blocks : within;
};

export const boundsOfBlocks = (blocks: TileId[]) =>
  boundsOf(
    blocks.map(tileBounds).flatMap(({west, south, east, north}) => [
      {lat: north, lon: west},
      {lat: south, lon: east},
    ]),
  );

/**
 * The blocks within the corridor of some lines, in walking order. It stops once
 * it has more than `limit`.
 */
export const blocksAlong = async (
  lines: LatLon[][],
  limit: number,
  pace: () => Promise<void>,
) => {
  const blocks = new Map<number, TileId>();
  const cover = (at: GridPlace) => {
    const lat = latOfMercator(at.y / BLOCKS_ACROSS);
    const corridor = CORRIDOR_M / (cellSizeM(lat, BLOCK_ZOOM) * TILE_CELLS);
    for (const block of blocksIn(rangeOver(at, at, corridor + STEP_BLOCKS))) {
      blocks.set(block.y * BLOCKS_ACROSS + block.x, block);
    }
  };

  for (const line of lines) {
    let last: GridPlace | undefined;
    for (const [index, place] of line.entries()) {
      if (index % 256 === 0) await pace();
      const to = gridPlace(place, last?.x);
      const from = last ?? to;
      const length = Math.hypot(to.x - from.x, to.y - from.y);
      if (last && length < STEP_BLOCKS) continue;
      const steps = Math.max(1, Math.ceil(length / STEP_BLOCKS));
      for (let step = 1; step <= steps; step++) {
        if (blocks.size > limit) return [...blocks.values()];
        if (step % 256 === 0) await pace();
        const share = step / steps;
        cover({
          x: from.x + (to.x - from.x) * share,
          y: from.y + (to.y - from.y) * share,
        });
      }
      last = to;
    }
  }
  return [...blocks.values()];
};
