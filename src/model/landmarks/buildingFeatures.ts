import type {Feature, Polygon} from 'geojson';

import {createPacer, type Job} from '@/model/async/pacer';
import {
  latOfMercator,
  lonOfMercator,
  mercatorX,
  mercatorY,
} from '@/model/geo/mercator';
import type {LatLon} from '@/model/geo/types';
import {createBuildingReader} from '@/model/landmarks/buildingReader';
import {
  BUILDING_ZOOM,
  buildingBasisOf,
  type Building,
  type BuildingTile,
} from '@/model/landmarks/buildings';
import {tilesAround} from '@/model/sight/tilesAround';
import type {TileSource} from '@/model/tiles/types';

const RADIUS_M = 1200;
/** More would hold the thread too long as they are handed to the map. */
const MOST_BUILDINGS = 4000;
const WORLD = 2 ** BUILDING_ZOOM;

const rounded = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

const featureOf = ({rings, heightM, baseM}: Building): Feature<Polygon> => ({
  type: 'Feature',
  properties: {heightM, baseM},
  geometry: {
    type: 'Polygon',
    coordinates: rings.map(ring =>
      ring.map(({x, y}) => [
        rounded(lonOfMercator(x / WORLD)),
        rounded(latOfMercator(y / WORLD)),
      ]),
    ),
  },
});

/** The buildings around a place; in a dense city, those that look largest from it. */
export const buildingsAround = async (
  tiles: TileSource,
  centre: LatLon,
  job: Job = {},
) => {
  const pace = createPacer(job);
  const readBuildings = createBuildingReader(tiles, job.signal);
  const [x, y] = [mercatorX(centre.lon) * WORLD, mercatorY(centre.lat) * WORLD];
  const read: BuildingTile[] = [];
  const sizes = new Map<Building, number>();
  for (const tile of tilesAround(centre, RADIUS_M, BUILDING_ZOOM)) {
    const held = await readBuildings(tile);
    read.push(held);
    for (const building of held.buildings) {
      const {box, heightM} = building;
      const away = 0.1 + Math.hypot(box.left - x, box.top - y);
      sizes.set(building, (heightM * (box.right - box.left)) / away ** 2);
    }
    await pace();
  }
  const ranked = Float64Array.from(sizes.values()).sort();
  const least = ranked[ranked.length - MOST_BUILDINGS] ?? 0;
  const features: Feature<Polygon>[] = [];
  for (const [building, size] of sizes) {
    if (size < least) continue;
    features.push(featureOf(building));
    if (features.length % 64 === 0) await pace();
  }
  return {features, ...buildingBasisOf(read)};
};
