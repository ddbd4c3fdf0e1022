import {classifyRings, type VectorTileFeature} from '@mapbox/vector-tile';
import QuickLRU from 'quick-lru';

import {centreOf, contains, overlaps} from '@/model/geo/bounds';
import {ancestorAt, tileBounds, tileKey} from '@/model/geo/mercator';
import type {Bounds, TileId} from '@/model/geo/types';
import {
  BUILDING_ZOOM,
  type Building,
  type BuildingTile,
} from '@/model/landmarks/buildings';
import {
  OPEN_FREE_MAP,
  PLATEAU_TOKYO,
  readFeatures,
} from '@/model/landmarks/sources';
import {SAMPLE_WATERS} from '@/model/sample/island';
import type {TileNeed, TileSet, TileSource} from '@/model/tiles/types';

type Survey = {
  set: TileSet;
  layer: string;
  height: string;
  base?: string;
  /** Lower buildings are left out. */
  overM: number;
};

const MEASURED: Survey = {
  set: PLATEAU_TOKYO,
  layer: 'bldg',
  height: 'measuredHeight',
  overM: 0,
};
const MAPPED: Survey = {
  set: OPEN_FREE_MAP,
  layer: 'building',
  height: 'render_height',
  base: 'render_min_height',
  overM: 0,
};
/** Tokyo was measured in 2020, and has built towers since. */
const MAPPED_TOWERS: Survey = {...MAPPED, overM: 45};

/**
 * A tile centred in one of these reaches no city next to Tokyo's wards. Any other
 * measured tile may stop at the wards' border, with nothing to show it.
 */
const INNER_WARDS: Bounds[] = [
  {west: 139.65, south: 35.61, east: 139.86, north: 35.775},
  {west: 139.615, south: 35.635, east: 139.65, north: 35.76},
  {west: 139.86, south: 35.665, east: 139.875, north: 35.76},
  {west: 139.71, south: 35.56, east: 139.8, north: 35.61},
];
/** A measured building this near in height to a mapped one is taken to be it. */
const SAME_HEIGHT_SHARE = 0.9;
const POLYGON = 3;
const KEPT_TILES = 64;

const mayBeMeasured = (tile: TileId) =>
  overlaps(PLATEAU_TOKYO.bounds!, tileBounds(tile));

/** The sets that hold this tile's buildings and may be downloaded. */
export const downloadableBuildingSets = (tile: TileId) =>
  mayBeMeasured(tile) ? [PLATEAU_TOKYO] : [];

const partsOf = (feature: VectorTileFeature, tile: TileId, survey: Survey) => {
  const heightM = Number(feature.properties[survey.height]);
  if (feature.type !== POLYGON || !(heightM > survey.overM)) return undefined;
  const baseM = survey.base ? Number(feature.properties[survey.base]) || 0 : 0;
  const scale = 2 ** (BUILDING_ZOOM - tile.z);
  return classifyRings(feature.loadGeometry()).map((polygon): Building => {
    const rings = polygon.map(ring =>
      ring.map(({x, y}) => ({
        x: (tile.x + x / feature.extent) * scale,
        y: (tile.y + y / feature.extent) * scale,
      })),
    );
    const xs = rings[0].map(({x}) => x);
    const ys = rings[0].map(({y}) => y);
    const box = {
      left: Math.min(...xs),
      top: Math.min(...ys),
      right: Math.max(...xs),
      bottom: Math.max(...ys),
    };
    return {rings, box, heightM, baseM};
  });
};

const meets = (a: Building['box'], b: Building['box']) =>
  a.right > b.left && a.left < b.right && a.bottom > b.top && a.top < b.bottom;

const isAmong = (tower: Building, measured: Building[]) =>
  measured.some(
    ({box, heightM}) =>
      heightM >= SAME_HEIGHT_SHARE * tower.heightM && meets(box, tower.box),
  );

/** Decodes each service's tile once, however many tiles are cut from it. */
export const createBuildingReader = (
  tiles: TileSource,
  signal?: AbortSignal,
) => {
  const decoded = new QuickLRU<string, ReturnType<typeof decode>>({
    maxSize: KEPT_TILES,
  });
  const decode = async (survey: Survey, tile: TileId) => {
    const result = await readFeatures(
      tiles,
      {set: survey.set, tile},
      survey.layer,
      feature => partsOf(feature, tile, survey),
      signal,
    );
    return typeof result === 'string' ? result : result.flat();
  };
  const read = async (survey: Survey, tile: TileId) => {
    const held = ancestorAt(tile, survey.set.maxZoom);
    const key = `${survey.set.id}/${survey.overM}/${tileKey(held)}`;
    const reading = decoded.get(key) ?? decode(survey, held);
    decoded.set(key, reading);
    const result = await reading;
    if (typeof result === 'string') return {buildings: [], lack: result};
    const {x, y} = tile;
    const square = {left: x, top: y, right: x + 1, bottom: y + 1};
    return {buildings: result.filter(({box}) => meets(box, square))};
  };

  return async (tile: TileId): Promise<BuildingTile> => {
    const measured = mayBeMeasured(tile)
      ? await read(MEASURED, tile)
      : undefined;
    const known = measured?.buildings ?? [];
    const centre = centreOf(tileBounds(tile));
    const isAllMeasured =
      !measured?.lack && INNER_WARDS.some(box => contains(box, centre));
    const mapped = await read(isAllMeasured ? MAPPED_TOWERS : MAPPED, tile);
    const added = isAllMeasured
      ? mapped.buildings.filter(tower => !isAmong(tower, known))
      : mapped.buildings;
    return {
      buildings: [...known, ...added],
      credits: [
        ...(known.length > 0 ? [PLATEAU_TOKYO.attribution] : []),
        ...(added.length > 0 ? [OPEN_FREE_MAP.attribution] : []),
      ],
      isUnknown:
        measured?.lack === 'unreachable' ||
        (mapped.lack === 'unreachable' && !isAllMeasured),
    };
  };
};

/** Fetches these tiles' buildings together, for a reader that decodes them in turn. */
export const prefetchBuildings = (
  tiles: TileSource,
  wanted: TileId[],
  signal?: AbortSignal,
) => {
  const needs = new Map<string, TileNeed>();
  for (const tile of wanted) {
    if (contains(SAMPLE_WATERS, centreOf(tileBounds(tile)))) continue;
    for (const set of [...downloadableBuildingSets(tile), OPEN_FREE_MAP]) {
      const held = ancestorAt(tile, set.maxZoom);
      needs.set(`${set.id}/${tileKey(held)}`, {set, tile: held});
    }
  }
  return Promise.all(
    [...needs.values()].map(({set, tile}) => tiles.get(set, tile, {signal})),
  );
};
