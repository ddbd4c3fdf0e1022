import {createPacer, type Job} from '@/model/async/pacer';
import {mercatorX, mercatorY, TILE_CELLS} from '@/model/geo/mercator';
import type {LatLon} from '@/model/geo/types';
import {
  createBuildingReader,
  prefetchBuildings,
} from '@/model/landmarks/buildingReader';
import {
  BUILDING_ZOOM,
  buildingBasisOf,
  stretchesInside,
  type Building,
  type BuildingBasis,
  type BuildingTile,
  type Corner,
} from '@/model/landmarks/buildings';
import type {RingHeights} from '@/model/sight/ringHeights';
import {tilesAround} from '@/model/sight/tilesAround';
import type {TileSource} from '@/model/tiles/types';

/** A visibility map takes in the buildings this near to its spot. */
const BUILDING_RADIUS_M = 1500;

/** Notes the building's roof in each cell whose centre it covers. */
const noteRoof = (
  {ring, left, top, width, metres}: RingHeights,
  building: Building,
  roofs: Map<number, number>,
) => {
  const cells = TILE_CELLS * 2 ** (ring.z - BUILDING_ZOOM);
  const {box} = building;
  const firstRow = Math.ceil(box.top * cells - 0.5);
  const westCell = box.left * cells - 0.5 - left;
  const spanCells = (box.right - box.left) * cells;
  for (let row = firstRow; row + 0.5 < box.bottom * cells; row++) {
    const y = (row + 0.5) / cells;
    const stretches = stretchesInside(
      building,
      {x: box.left, y},
      {x: box.right, y},
    );
    for (const [enters, leaves] of stretches) {
      const end = Math.min(width, westCell + leaves * spanCells);
      const first = Math.max(0, Math.ceil(westCell + enters * spanCells));
      for (let column = first; column < end; column++) {
        const at = (row - top) * width + column;
        const roofM = metres[at] + building.heightM;
        if (roofM > (roofs.get(at) ?? -Infinity)) roofs.set(at, roofM);
      }
    }
  }
};

const covers = (building: Building, {x, y}: Corner) =>
  x > building.box.left &&
  x < building.box.right &&
  stretchesInside(building, {x, y}, {x: building.box.right, y})[0]?.[0] === 0;

/**
 * Turns a ring's ground into the surface of ground and roofs, in place. Also gives
 * the height of the building that the centre is in, or 0.
 */
export const raiseBuildings = async (
  tiles: TileSource,
  centre: LatLon,
  heights: RingHeights,
  job: Job,
): Promise<{buildings: BuildingBasis; roofOverCentreM: number}> => {
  const pace = createPacer(job);
  const readBuildings = createBuildingReader(tiles, job.signal);
  const wanted = tilesAround(centre, BUILDING_RADIUS_M, BUILDING_ZOOM);
  const read: BuildingTile[] = [];
  // Kept apart until the end, so that no building stands on another.
  const roofs = new Map<number, number>();
  const world = 2 ** BUILDING_ZOOM;
  const spot = {
    x: mercatorX(centre.lon) * world,
    y: mercatorY(centre.lat) * world,
  };
  let roofOverCentreM = 0;
  await prefetchBuildings(tiles, wanted, job.signal);
  for (const tile of wanted) {
    const held = await readBuildings(tile);
    read.push(held);
    for (const [at, building] of held.buildings.entries()) {
      if (at % 64 === 0) await pace(read.length / wanted.length);
      noteRoof(heights, building, roofs);
      if (covers(building, spot))
        roofOverCentreM = Math.max(roofOverCentreM, building.heightM);
    }
  }
  roofs.forEach((roofM, at) => (heights.metres[at] = roofM));
  const buildings = {...buildingBasisOf(read), withinM: BUILDING_RADIUS_M};
  return {buildings, roofOverCentreM};
};
