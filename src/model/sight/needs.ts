import {storeTileHeights} from '@/model/elevation/needs';
import {centreOf} from '@/model/geo/bounds';
import {tileBounds} from '@/model/geo/mercator';
import {distanceM} from '@/model/geo/sphere';
import type {TileId} from '@/model/geo/types';
import {downloadableBuildingSets} from '@/model/landmarks/buildingReader';
import {BUILDING_ZOOM} from '@/model/landmarks/buildings';
import {peakTiles} from '@/model/landmarks/peaks';
import {OPEN_FREE_MAP} from '@/model/landmarks/sources';
import {PANORAMA_REACH} from '@/model/panorama/horizon';
import {ringTiles} from '@/model/sight/ringHeights';
import {ringsAround} from '@/model/sight/rings';
import type {TileNeed, TileResult} from '@/model/tiles/types';

const buildingNeeds = (block: TileId): TileNeed[] => {
  const side = 2 ** (BUILDING_ZOOM - block.z);
  return Array.from({length: side * side}, (_, at) => ({
    z: BUILDING_ZOOM,
    x: block.x * side + (at % side),
    y: block.y * side + Math.floor(at / side),
  })).flatMap(tile => downloadableBuildingSets(tile).map(set => ({set, tile})));
};

/**
 * Stores the coarse heights and peak names of a panorama from anywhere in a z13
 * block, and its buildings. The block's own heights hold the nearer rings.
 */
export const storeSightData = async (
  block: TileId,
  store: (need: TileNeed) => Promise<TileResult['status']>,
): Promise<void> => {
  const box = tileBounds(block);
  const centre = centreOf(box);
  const marginM = distanceM(centre, {lat: box.south, lon: box.west});
  const farTiles = ringsAround(centre, PANORAMA_REACH)
    .filter(ring => ring.z < block.z)
    .flatMap(ring => ringTiles(centre, ring, marginM));
  const landmarks = [
    ...peakTiles(centre, marginM).map(tile => ({set: OPEN_FREE_MAP, tile})),
    ...buildingNeeds(block),
  ];
  await Promise.all([
    ...farTiles.map(tile => storeTileHeights(tile, store)),
    ...landmarks.map(need => store(need)),
  ]);
};
