import type {VectorTileFeature} from '@mapbox/vector-tile';

import {createPacer} from '@/model/async/pacer';
import {latOfMercator, lonOfMercator} from '@/model/geo/mercator';
import {distanceM} from '@/model/geo/sphere';
import type {LatLon, TileId} from '@/model/geo/types';
import {OPEN_FREE_MAP, readFeatures} from '@/model/landmarks/sources';
import {tilesAround} from '@/model/sight/tilesAround';
import type {TileSource} from '@/model/tiles/types';

export type Peak = LatLon & {name: {en: string; ja: string}; eleM?: number};

/** Coarser tiles hold only the greater peaks, and place them less exactly. */
const RINGS = [
  {z: 11, radiusM: 10_000},
  {z: 9, radiusM: 40_000},
  {z: 7, radiusM: 200_000},
];
const CLASSES = ['peak', 'volcano'];
const POINT = 1;
/** More than the coarsest tiles' rounding. */
const SAME_PEAK_M = 200;

export const peakTiles = (centre: LatLon, marginM = 0): TileId[] =>
  RINGS.flatMap(({z, radiusM}) => tilesAround(centre, radiusM + marginM, z));

const peakOf = (feature: VectorTileFeature, tile: TileId): Peak | undefined => {
  const {properties: tags, extent} = feature;
  if (feature.type !== POINT || !tags.name) return undefined;
  if (!CLASSES.includes(String(tags.class))) return undefined;
  const [[{x, y}]] = feature.loadGeometry();
  return {
    lat: latOfMercator((tile.y + y / extent) / 2 ** tile.z),
    lon: lonOfMercator((tile.x + x / extent) / 2 ** tile.z),
    name: {
      en: String(tags['name:en'] ?? tags['name:latin'] ?? tags.name),
      ja: String(tags['name:ja'] ?? tags.name),
    },
    eleM: typeof tags.ele === 'number' ? tags.ele : undefined,
  };
};

export const readPeaks = (
  tiles: TileSource,
  tile: TileId,
  signal?: AbortSignal,
) =>
  readFeatures(
    tiles,
    {set: OPEN_FREE_MAP, tile},
    'mountain_peak',
    feature => peakOf(feature, tile),
    signal,
  );

/** The named peaks that a panorama from here could show, each once. */
export const loadPeaks = async (
  tiles: TileSource,
  centre: LatLon,
  signal?: AbortSignal,
): Promise<{peaks: Peak[]; hasGaps: boolean}> => {
  const pace = createPacer({signal});
  const byName = new Map<string, Peak[]>();
  const peaks: Peak[] = [];
  let hasGaps = false;
  for (const tile of peakTiles(centre)) {
    const result = await readPeaks(tiles, tile, signal);
    if (result === 'unreachable') hasGaps = true;
    if (typeof result === 'string') continue;
    for (const [at, peak] of result.entries()) {
      if (at % 64 === 0) await pace();
      const namesakes = byName.get(peak.name.ja) ?? [];
      if (namesakes.some(other => distanceM(other, peak) < SAME_PEAK_M))
        continue;
      byName.set(peak.name.ja, [...namesakes, peak]);
      peaks.push(peak);
    }
  }
  return {peaks, hasGaps};
};
