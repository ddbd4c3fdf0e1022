import {
  BLOCK_ZOOM,
  BLOCKS_ACROSS,
  blocksWithin,
} from '@/model/downloads/blocks';
import {
  lastHeightZoom,
  layersWithTrails,
  mapZoomsOf,
  zoomRange,
} from '@/model/downloads/contents';
import type {DownloadPlan} from '@/model/downloads/types';
import {sourcesIn} from '@/model/elevation/sources';
import {UserError} from '@/model/errors/UserError';
import {JAPAN} from '@/model/geo/japan';
import {tileBounds} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import {catalogueLayer, TRAILS_ID} from '@/model/layers/catalogue';
import type {TileSet} from '@/model/tiles/types';

export const MAX_BLOCKS = 10_000;
const MAX_TILES = 500_000;
/** What the trail service's terms allow for one request by the user. */
export const TRAIL_PART_BYTES = 50e6;

/** For each tile asked for: the fine surveys are patchy, and mostly answer 404. */
const HEIGHT_TILE_BYTES: Record<string, number | undefined> = {
  dem1a_png: 30e3,
  dem5a_png: 60e3,
  dem_png: 75e3,
  mapterhorn: 170e3,
};
const RARE_SURVEY_TILE_BYTES = 5e3;
const TRAIL_TILE_BYTES = 45e3;
const TRAIL_OVERVIEW_TILE_BYTES = 100e3;
const MAP_TILE_BYTES = 20e3;
const OVERLAY_TILE_BYTES = 10e3;

export const typicalBytes = ({id, kind}: TileSet, z: number) => {
  if (kind === 'dem') return HEIGHT_TILE_BYTES[id] ?? RARE_SURVEY_TILE_BYTES;
  if (kind === 'vector') {
    return z < BLOCK_ZOOM ? TRAIL_OVERVIEW_TILE_BYTES : TRAIL_TILE_BYTES;
  }
  return catalogueLayer(id)?.isOverlay ? OVERLAY_TILE_BYTES : MAP_TILE_BYTES;
};

/** Of the tiles of one zoom that hold some blocks. */
type Shape = {area: number; perimeter: number};

const shapeOf = (cells: Set<number>): Shape => {
  let sharedSides = 0;
  cells.forEach(cell => {
    if (cells.has(cell + 1)) sharedSides++;
    if (cells.has(cell + BLOCKS_ACROSS)) sharedSides++;
  });
  return {area: cells.size, perimeter: 4 * cells.size - 2 * sharedSides};
};

const shapesByBlocks = new WeakMap<TileId[], Shape[]>();

/** By zoom, up to that of the blocks. */
const shapesOf = (blocks: TileId[]) => {
  const known = shapesByBlocks.get(blocks);
  if (known) return known;
  const shapes: Shape[] = [];
  let cells = new Set(blocks.map(({x, y}) => y * BLOCKS_ACROSS + x));
  for (let z = BLOCK_ZOOM; z >= 0; z--) {
    shapes[z] = shapeOf(cells);
    const parents = new Set<number>();
    cells.forEach(cell => {
      const [x, y] = [cell % BLOCKS_ACROSS, cell >> BLOCK_ZOOM];
      parents.add((y >> 1) * BLOCKS_ACROSS + (x >> 1));
    });
    cells = parents;
  }
  shapesByBlocks.set(blocks, shapes);
  return shapes;
};

/** The tiles of a zoom over some blocks, with `margin` tiles all round. */
const countTiles = (blocks: TileId[], z: number, margin = 0) => {
  if (blocks.length === 0) return 0;
  const {area, perimeter} = shapesOf(blocks)[Math.min(z, BLOCK_ZOOM)];
  const side = 2 ** Math.max(0, z - BLOCK_ZOOM);
  const count = area * side ** 2 + perimeter * side * margin + 4 * margin ** 2;
  return Math.min(count, 4 ** z);
};

/** Japan has its own surveys, and the last zoom changes with the latitude. */
const heightRegions = ({blocks, heights}: DownloadPlan) => {
  const inJapan = new Set(blocksWithin(blocks, JAPAN));
  const regionOfRow = new Map<number, TileId[]>();
  const regions = new Map<number, {lastZoom: number; blocks: TileId[]}>();
  for (const block of blocks) {
    const sign = inJapan.has(block) ? -1 : 1;
    let members = regionOfRow.get(sign * block.y);
    if (!members) {
      const lastZoom = lastHeightZoom(tileBounds(block), heights);
      const region = regions.get(sign * lastZoom) ?? {lastZoom, blocks: []};
      regions.set(sign * lastZoom, region);
      regionOfRow.set(sign * block.y, (members = region.blocks));
    }
    members.push(block);
  }
  const all = [...regions.values()];
  return all.length === 1 ? [{...all[0], blocks}] : all;
};

/** Counts the tiles from the area's shape, and takes typical sizes for them. */
export const estimate = (plan: DownloadPlan) => {
  const sum = {tiles: 0, bytes: 0, trailBytes: 0};
  const add = (set: TileSet, z: number, count: number) => {
    const bytes = count * typicalBytes(set, z);
    sum.tiles += Math.round(count);
    sum.bytes += bytes;
    if (set.id === TRAILS_ID) sum.trailBytes += bytes;
  };

  for (const layer of layersWithTrails(plan)) {
    const blocks = blocksWithin(plan.blocks, layer.bounds);
    for (const z of mapZoomsOf(layer, plan))
      add(layer, z, countTiles(blocks, z));
  }
  for (const {lastZoom, blocks} of heightRegions(plan)) {
    for (const source of sourcesIn(tileBounds(blocks[0]))) {
      const last = Math.min(lastZoom, source.maxZoom);
      for (const zoom of zoomRange(Math.max(1, source.minZoom), last)) {
        const z = zoom - source.zoomShift;
        // A margin of half a file reaches the next one only half the time.
        const margin = source.zoomShift && z < BLOCK_ZOOM ? 0.5 : 1;
        add(source.set, z, countTiles(blocks, z, margin));
      }
    }
  }
  return {
    tiles: sum.tiles,
    bytes: sum.bytes,
    parts: Math.max(1, Math.ceil(sum.trailBytes / TRAIL_PART_BYTES)),
    isOverLimit: sum.tiles > MAX_TILES || plan.blocks.length > MAX_BLOCKS,
  };
};

export type Estimate = ReturnType<typeof estimate>;

export const tooLargeError = (blockCount: number) =>
  blockCount > MAX_BLOCKS
    ? new UserError('downloads.too_many_blocks', {
        limit: MAX_BLOCKS.toLocaleString('en'),
      })
    : new UserError('downloads.too_large', {
        limit: MAX_TILES.toLocaleString('en'),
      });
