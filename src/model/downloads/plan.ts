import {BLOCK_ZOOM} from '@/model/downloads/blocks';
import type {DownloadPlan} from '@/model/downloads/types';
import {storeHeights} from '@/model/elevation/needs';
import {sourcesIn} from '@/model/elevation/sources';
import {UserError} from '@/model/errors/UserError';
import {centreOf, contains, overlaps} from '@/model/geo/bounds';
import {ancestorAt, tileBounds, tileKey} from '@/model/geo/mercator';
import type {Bounds, TileId} from '@/model/geo/types';
import {OPEN_FREE_MAP} from '@/model/landmarks/sources';
import {CATALOGUE, catalogueLayer} from '@/model/layers/catalogue';
import {STAND_IN_ZOOMS} from '@/model/layers/layerPainter';
import type {MapLayer} from '@/model/layers/types';
import {SAMPLE_WATERS} from '@/model/sample/island';
import {storeSightData} from '@/model/sight/needs';
import type {NeedHandler, TileNeed, TileSet} from '@/model/tiles/types';

const MAX_TILES = 500_000;
/** The scale of a 1:25,000 sheet. A light download never stops short of it. */
export const WALKING_ZOOM = 16;

// Typical figures. Surveys are patchy, and most height requests answer 404.
const HEIGHT_TILES_PER_BLOCK = 500;
const HEIGHT_BYTES_PER_BLOCK = 12e6;
const OVERVIEW_TILES = 500;
const OVERVIEW_BYTES = 20e6;
const MAP_TILE_BYTES = 20e3;
const OVERLAY_TILE_BYTES = 10e3;

export const MAX_BLOCKS = MAX_TILES / HEIGHT_TILES_PER_BLOCK;

/** Within the box around Japan, but not on its maps: Korea, China and Russia. */
const MAINLAND: Bounds[] = [
  {west: 122, south: 29.5, east: 128.05, north: 46},
  {west: 128, south: 34.8, east: 130.95, north: 46},
  {west: 130, south: 42, east: 139, north: 46},
];

export type Contents = Pick<DownloadPlan, 'layerIds' | 'detail'>;

/** Those that their provider's terms keep out of a download. */
export const barredLayers = (layers: MapLayer[]) =>
  layers.filter(layer => layer.keeping !== 'download');

/** Whatever a saved plan says, only layers whose terms allow it are fetched. */
export const layersOf = ({layerIds}: Pick<Contents, 'layerIds'>) =>
  layerIds.flatMap(id => {
    const layer = catalogueLayer(id);
    return layer?.keeping === 'download' ? [layer] : [];
  });

/** Those of a plan's layers that reach its area. */
export const layersOver = (plan: DownloadPlan) =>
  layersOf(plan).filter(
    ({bounds}) =>
      !bounds || plan.blocks.some(block => overlaps(bounds, tileBounds(block))),
  );

/** A finished download's maps: those that it holds, and those with nothing here. */
export const mapsOf = (plan: DownloadPlan & {emptyIds?: string[]}) => {
  const isEmpty = ({id}: MapLayer) => !!plan.emptyIds?.includes(id);
  const layers = layersOver(plan);
  return {
    stored: layers.filter(layer => !isEmpty(layer)),
    empty: layers.filter(isEmpty),
  };
};

const isInSample = (block: TileId) =>
  contains(SAMPLE_WATERS, centreOf(tileBounds(block)));

const heightsOf = (block: TileId) => sourcesIn(tileBounds(block));

/** The maps and height sources that a plan relies on. */
export const setsOver = (plan: DownloadPlan): TileSet[] => [
  ...layersOver(plan),
  ...new Set(plan.blocks.flatMap(heightsOf).map(({set}) => set)),
];

/** Whether every block would still have heights without these sets. */
export const canDoWithout = (plan: DownloadPlan, setIds: string[]) => {
  const lost = [...setIds, ...(plan.skippedIds ?? [])];
  return plan.blocks.every(block =>
    heightsOf(block).some(
      ({set, isPartial}) => !isPartial && !lost.includes(set.id),
    ),
  );
};

const zoomsOf = ({minZoom, maxZoom}: TileSet, {detail}: Contents) => {
  const lightZoom = Math.max(WALKING_ZOOM, maxZoom - STAND_IN_ZOOMS);
  const top = detail === 'full' ? maxZoom : Math.min(maxZoom, lightZoom);
  return Array.from({length: top - minZoom + 1}, (_, at) => minZoom + at);
};

const sideAt = (z: number) => 2 ** Math.max(0, z - BLOCK_ZOOM);

/** Costs the same for any number of blocks, so a continent is refused at once. */
export const estimate = (blockCount: number, contents: Contents) => {
  let tiles = blockCount * HEIGHT_TILES_PER_BLOCK + OVERVIEW_TILES;
  let bytes = blockCount * HEIGHT_BYTES_PER_BLOCK + OVERVIEW_BYTES;
  for (const layer of layersOf(contents)) {
    for (const z of zoomsOf(layer, contents)) {
      const count =
        z < BLOCK_ZOOM
          ? Math.ceil(blockCount / 4 ** (BLOCK_ZOOM - z))
          : blockCount * sideAt(z) ** 2;
      tiles += count;
      bytes += count * (layer.isOverlay ? OVERLAY_TILE_BYTES : MAP_TILE_BYTES);
    }
  }
  return {tiles, bytes, isOverLimit: tiles > MAX_TILES};
};

export const tooLargeError = () =>
  new UserError('downloads.too_large', {limit: MAX_TILES.toLocaleString('en')});

const coversWithTrails = (layer: MapLayer, blocks: TileId[]) =>
  !!layer.hasTrails &&
  blocks.every(block => {
    const centre = centreOf(tileBounds(block));
    return (
      (!layer.bounds || contains(layer.bounds, centre)) &&
      !MAINLAND.some(box => contains(box, centre))
    );
  });

/** Why a plan would hold no map with trails, if it would not. */
export const trailsLack = (plan: DownloadPlan) => {
  const covers = (layer: MapLayer) => coversWithTrails(layer, plan.blocks);
  if (plan.blocks.length === 0 || layersOf(plan).some(covers)) return undefined;
  return CATALOGUE.some(covers) ? 'trails_not_chosen' : 'trails_none';
};

const isLandmark = ({set}: TileNeed) => set.kind === 'vector';

/** Passes `handle` a block's peak names and buildings, which no map waits for. */
export const visitLandmarks = async (block: TileId, handle: NeedHandler) => {
  if (isInSample(block)) return;
  await storeSightData(block, async need =>
    isLandmark(need) ? handle(need) : 'found',
  );
};

/** Passes `handle`, which must not reject, every map and height tile of a block. */
export const visitBlock = async (
  block: TileId,
  contents: Contents,
  handle: NeedHandler,
  pace: () => Promise<void>,
) => {
  // The bundled sample needs nothing from outside.
  if (isInSample(block)) return;

  const visitLayer = async (set: TileSet, zooms: number[]) => {
    const visits: Promise<unknown>[] = [];
    for (const z of zooms) {
      const side = sideAt(z);
      const corner = ancestorAt(block, Math.min(z, BLOCK_ZOOM));
      for (let y = corner.y * side; y < (corner.y + 1) * side; y++) {
        for (let x = corner.x * side; x < (corner.x + 1) * side; x++) {
          visits.push(handle({set, tile: {z, x, y}}));
        }
        await pace();
      }
    }
    await Promise.all(visits);
  };
  await Promise.all([
    storeHeights(block, handle),
    visitLayer(OPEN_FREE_MAP, zoomsOf(OPEN_FREE_MAP, contents)),
    ...layersOf(contents).map(set => visitLayer(set, zoomsOf(set, contents))),
    storeSightData(block, async need =>
      isLandmark(need) ? 'found' : handle(need),
    ),
  ]);
};

/** Whether `other` has all of a plan's blocks and layers. */
export const isCoveredBy = (plan: DownloadPlan, other: DownloadPlan) => {
  const keys = new Set(other.blocks.map(tileKey));
  return (
    layersOf(plan).every(({id}) => other.layerIds.includes(id)) &&
    plan.blocks.every(block => keys.has(tileKey(block)))
  );
};
