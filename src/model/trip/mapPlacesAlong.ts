import {forEachPaced} from '@/model/async/forEachPaced';
import {tileAt, tileKey} from '@/model/geo/mercator';
import type {LatLon, TileId} from '@/model/geo/types';
import {between, gapM, placeOf, vectorOf} from '@/model/guidance/space';
import {storedPlacesIn} from '@/model/search/nearestPlace';
import type {FeatureKind, Place} from '@/model/search/types';
import type {TileSource} from '@/model/tiles/types';

const ZOOM = 14;
const STEP_M = 100;
/** About 100 km of plan. Guidance waits for these, after a restart too. */
const MOST_TILES = 60;
const WORTH_NAMING: FeatureKind[] = [
  'peak',
  'saddle',
  'hut',
  'shelter',
  'water',
  'camp',
];

const tilesAlong = async (points: readonly LatLon[]) => {
  const tiles = new Map<string, TileId>();
  let last = vectorOf(points[0]);
  await forEachPaced(points, (point, index) => {
    const to = vectorOf(point);
    const stepM = gapM(last, to);
    if (stepM < STEP_M && index > 0 && index < points.length - 1) return;
    const steps = Math.ceil(stepM / STEP_M) || 1;
    for (let step = 1; step <= steps && tiles.size < MOST_TILES; step++) {
      const tile = tileAt(placeOf(between(last, to, step / steps)), ZOOM);
      tiles.set(tileKey(tile), tile);
    }
    last = to;
  });
  return [...tiles.values()];
};

/** The summits, huts and water in the stored tiles that a line crosses. */
export const mapPlacesAlong = async (
  tiles: TileSource,
  points: readonly LatLon[],
) => {
  const places: Place[] = [];
  for (const tile of points.length ? await tilesAlong(points) : []) {
    for (const place of await storedPlacesIn(tiles, tile)) {
      if (!place.isLine && WORTH_NAMING.includes(place.kind))
        places.push(place);
    }
  }
  return places;
};
