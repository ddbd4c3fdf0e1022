import {classifyRings, type VectorTileFeature} from '@mapbox/vector-tile';
import QuickLRU from 'quick-lru';

import {centreOf, contains, overlaps} from '@/model/geo/bounds';
import {ancestorAt, tileBounds, tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import {
  OPEN_FREE_MAP,
  PLATEAU_TOKYO,
  readFeatures,
} from '@/model/landmarks/sources';
import {SAMPLE_WATERS} from '@/model/sample/island';
import type {TileNeed, TileSet, TileSource} from '@/model/tiles/types';

/** Buildings are asked for by tiles of this zoom, about 500 m a side. */
export const BUILDING_ZOOM = 16;

/** A place in tiles of `BUILDING_ZOOM`, from the world's north-west. */
export type Corner = {x: number; y: number};

export type Building = {
  /** The outline, then its courtyards; each is closed. */
  rings: Corner[][];
  box: {left: number; top: number; right: number; bottom: number};
  heightM: number;
  /** Where an overhanging part begins. */
  baseM: number;
};

/** The buildings that reach into one tile. */
export type BuildingTile = {
  buildings: Building[];
  credit?: string;
  /** Not stored, and the service could not be asked. */
  isUnknown: boolean;
};

export type BuildingReader = (tile: TileId) => Promise<BuildingTile>;

type Survey = {set: TileSet; layer: string; height: string; base?: string};

/** Best first. */
const SURVEYS: Survey[] = [
  {set: PLATEAU_TOKYO, layer: 'bldg', height: 'measuredHeight'},
  {
    set: OPEN_FREE_MAP,
    layer: 'building',
    height: 'render_height',
    base: 'render_min_height',
  },
];
const POLYGON = 3;
const KEPT_TILES = 64;

const surveysOf = (tile: TileId) =>
  SURVEYS.filter(
    ({set}) => !set.bounds || overlaps(set.bounds, tileBounds(tile)),
  );

/** The sets that hold this tile's buildings and may be downloaded. */
export const downloadableBuildingSets = (tile: TileId) =>
  surveysOf(tile)
    .map(({set}) => set)
    .filter(set => set.keeping === 'download');

const partsOf = (feature: VectorTileFeature, tile: TileId, survey: Survey) => {
  const heightM = Number(feature.properties[survey.height]);
  if (feature.type !== POLYGON || !(heightM > 0)) return undefined;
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

/** Decodes each service's tile once, however many tiles are cut from it. */
export const createBuildingReader = (
  tiles: TileSource,
  signal?: AbortSignal,
): BuildingReader => {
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

  return async tile => {
    let isUnknown = false;
    for (const survey of surveysOf(tile)) {
      const held = ancestorAt(tile, survey.set.maxZoom);
      const key = `${survey.set.id}/${tileKey(held)}`;
      const reading = decoded.get(key) ?? decode(survey, held);
      decoded.set(key, reading);
      const result = await reading;
      if (result === 'unreachable') isUnknown = true;
      if (typeof result === 'string') continue;
      const buildings = result.filter(
        ({box}) =>
          box.right > tile.x &&
          box.left < tile.x + 1 &&
          box.bottom > tile.y &&
          box.top < tile.y + 1,
      );
      const credit = buildings.length > 0 ? survey.set.attribution : undefined;
      return {buildings, credit, isUnknown};
    }
    return {buildings: [], isUnknown};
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
    const [{set}] = surveysOf(tile);
    const held = ancestorAt(tile, set.maxZoom);
    needs.set(`${set.id}/${tileKey(held)}`, {set, tile: held});
  }
  return Promise.all(
    [...needs.values()].map(({set, tile}) => tiles.get(set, tile, {signal})),
  );
};

/** What a result knows of buildings. */
export type BuildingBasis = {
  credits: string[];
  hasGaps: boolean;
  /** Set where only the buildings this near to the observer were read. */
  withinM?: number;
  /** Set where legs longer than this were read without their buildings. */
  skipsLegsOverM?: number;
};

export const buildingBasisOf = (read: BuildingTile[]): BuildingBasis => ({
  credits: [...new Set(read.flatMap(({credit}) => credit ?? []))],
  hasGaps: read.some(({isUnknown}) => isUnknown),
});

export const hasEveryBuilding = (basis: BuildingBasis) =>
  !basis.hasGaps && !basis.withinM && !basis.skipsLegsOverM;

/** The stretches of a straight line that lie inside, as shares of its length. */
export const stretchesInside = (
  {rings}: Building,
  from: Corner,
  to: Corner,
): [number, number][] => {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const side = ({x, y}: Corner) => (x - from.x) * dy - (y - from.y) * dx;
  const along = ({x, y}: Corner) =>
    ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy);
  const walls: number[] = [];
  for (const ring of rings) {
    let before = side(ring[0]);
    for (let at = 1; at < ring.length; at++) {
      const after = side(ring[at]);
      if (before > 0 !== after > 0) {
        const start = along(ring[at - 1]);
        const share = before / (before - after);
        walls.push(start + (along(ring[at]) - start) * share);
      }
      before = after;
    }
  }
  walls.sort((a, b) => a - b);
  const stretches: [number, number][] = [];
  for (let at = 1; at < walls.length; at += 2) {
    const enters = Math.max(0, walls[at - 1]);
    const leaves = Math.min(1, walls[at]);
    if (enters < leaves) stretches.push([enters, leaves]);
  }
  return stretches;
};
