import {BLOCK_ZOOM, blocksWithin} from '@/model/downloads/blocks';
import {
  lastHeightZoom,
  layersOf,
  layersWithTrails,
  mapZoomsOf,
  type Contents,
} from '@/model/downloads/contents';
import type {DownloadPlan} from '@/model/downloads/types';
import {storeHeights} from '@/model/elevation/needs';
import {sourcesIn} from '@/model/elevation/sources';
import {centreOf, contains, overlaps} from '@/model/geo/bounds';
import {JAPAN} from '@/model/geo/japan';
import {ancestorAt, tileBounds, tileKey} from '@/model/geo/mercator';
import type {Bounds, TileId} from '@/model/geo/types';
import {STANDARD_MAP_ID, TRAIL_MAP, TRAILS_ID} from '@/model/layers/catalogue';
import type {MapLayer} from '@/model/layers/types';
import {SAMPLE_WATERS} from '@/model/sample/island';
import {storeSightData} from '@/model/sight/needs';
import type {NeedHandler, TileNeed, TileSet} from '@/model/tiles/types';

/** Within the box around Japan, but not on its maps: Korea, China and Russia. */
const MAINLAND: Bounds[] = [
  {west: 122, south: 29.5, east: 128.05, north: 46},
  {west: 128, south: 34.8, east: 130.95, north: 46},
  {west: 130, south: 42, east: 139, north: 46},
];

type Area = Pick<DownloadPlan, 'blocks'>;

const reaches = ({bounds}: TileSet, {blocks}: Area) =>
  blocksWithin(blocks, bounds).length > 0;

const touchesJapan = ({blocks}: Area) => {
  const abroad = new Set(MAINLAND.flatMap(box => blocksWithin(blocks, box)));
  return blocksWithin(blocks, JAPAN).some(block => !abroad.has(block));
};

/** Those of an area that their provider's terms keep out of a download. */
export const barredLayers = (layers: MapLayer[], area: Area) =>
  layers.filter(layer => layer.keeping !== 'download' && reaches(layer, area));

/** Those of a plan's chosen maps that reach its area. */
export const layersOver = (plan: Area & Pick<Contents, 'layerIds'>) =>
  layersOf(plan).filter(layer => reaches(layer, plan));

/** The ids of the maps that can be stored here, of those that the map shows. */
export const storableIds = (shown: MapLayer[], {blocks}: Area) =>
  layersOver({blocks, layerIds: shown.map(({id}) => id)}).map(({id}) => id);

/** What a new download starts with: the maps on show, and in Japan the standard map. */
export const defaultLayerIds = (shown: MapLayer[], area: Area) => [
  ...new Set([
    ...(touchesJapan(area) ? [STANDARD_MAP_ID] : []),
    ...storableIds(shown, area),
  ]),
];

export const lacksTrails = ({skippedIds}: DownloadPlan) =>
  !!skippedIds?.includes(TRAILS_ID);

/** What is still skipped once the trails are asked for. */
export const skippedHeights = ({skippedIds}: DownloadPlan) => {
  const ids = skippedIds?.filter(id => id !== TRAILS_ID);
  return ids?.length ? ids : undefined;
};

/** A download's maps: those that it holds, and those with nothing here. */
export const mapsOf = (plan: DownloadPlan & {emptyIds?: string[]}) => {
  const isEmpty = ({id}: MapLayer) => !!plan.emptyIds?.includes(id);
  const layers = [
    ...(lacksTrails(plan) ? [] : [TRAIL_MAP]),
    ...layersOver(plan),
  ];
  return {
    stored: layers.filter(layer => !isEmpty(layer)),
    empty: layers.filter(isEmpty),
  };
};

/** The maps on show that no download would bring: barred ones, and a base with nothing here. */
export const unshownOffline = (
  {base, maps}: {base?: MapLayer; maps: MapLayer[]},
  plan: Area & {emptyIds?: string[]},
) => {
  const barred = barredLayers(maps, plan);
  const isBlank = (layer: MapLayer) =>
    !reaches(layer, plan) || !!plan.emptyIds?.includes(layer.id);
  return maps.filter(
    map => barred.includes(map) || (map === base && isBlank(map)),
  );
};

const isInSample = (block: TileId) =>
  contains(SAMPLE_WATERS, centreOf(tileBounds(block)));

/** The lists of height sources that the blocks have: Japan's, the world's, or both. */
const heightSourcesOf = ({blocks}: Area) => {
  const inJapan = blocksWithin(blocks, JAPAN);
  const isInJapan = new Set(inJapan);
  return [inJapan[0], blocks.find(block => !isInJapan.has(block))].flatMap(
    block => (block ? [sourcesIn(tileBounds(block))] : []),
  );
};

/** The maps and height sources that a plan relies on. */
export const setsOver = (plan: DownloadPlan): TileSet[] => [
  TRAIL_MAP,
  ...layersOver(plan),
  ...new Set(
    heightSourcesOf(plan)
      .flat()
      .map(({set}) => set),
  ),
];

/** Whether every block would still have heights without these sets. */
export const canDoWithout = (plan: DownloadPlan, setIds: string[]) => {
  const lost = [...setIds, ...(plan.skippedIds ?? [])];
  return heightSourcesOf(plan).every(sources =>
    sources.some(({set, isPartial}) => !isPartial && !lost.includes(set.id)),
  );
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
  const box = tileBounds(block);

  const visitLayer = async (set: MapLayer) => {
    if (set.bounds && !overlaps(set.bounds, box)) return;
    const visits: Promise<unknown>[] = [];
    for (const z of mapZoomsOf(set, contents)) {
      const side = 2 ** Math.max(0, z - BLOCK_ZOOM);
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
    storeHeights(block, handle, lastHeightZoom(box, contents.heights)),
    ...layersWithTrails(contents).map(visitLayer),
    storeSightData(block, async need =>
      isLandmark(need) ? 'found' : handle(need),
    ),
  ]);
};

/** Whether `other` has all of a plan's blocks and layers. */
export const isCoveredBy = (plan: DownloadPlan, other: DownloadPlan) => {
  if (plan.blocks.length > other.blocks.length) return false;
  const keys = new Set(other.blocks.map(tileKey));
  return (
    layersOver(plan).every(({id}) => other.layerIds.includes(id)) &&
    plan.blocks.every(block => keys.has(tileKey(block)))
  );
};
