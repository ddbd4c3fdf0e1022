import {createPacer, type Job} from '@/model/async/pacer';
import {mercatorX, mercatorY, wrapColumn} from '@/model/geo/mercator';
import {
  createBuildingReader,
  prefetchBuildings,
} from '@/model/landmarks/buildingReader';
import {
  BUILDING_ZOOM,
  buildingBasisOf,
  stretchesInside,
  type BuildingBasis,
  type BuildingTile,
  type Corner,
} from '@/model/landmarks/buildings';
import {
  legAlone,
  marksAlong,
  placeAlong,
  type Transect,
} from '@/model/sight/transect';
import type {TileSource} from '@/model/tiles/types';

/** A longer leg would fetch hundreds of tiles, so its buildings are left out. */
const LONGEST_LEG_M = 250_000;
const PIECES_AT_ONCE = 32;
/** Over this length a great circle is straight on the map to a few centimetres. */
const PIECE_M = 1000;
const WORLD = 2 ** BUILDING_ZOOM;

export type Crossing = {fromM: number; toM: number; heightM: number};

const cornerAt = (transect: Transect, alongM: number): Corner => {
  const {lat, lon} = placeAlong(transect, alongM);
  return {x: mercatorX(lon) * WORLD, y: mercatorY(lat) * WORLD};
};

/** The shares of the way from `a` to `b` at which a whole number is passed. */
const borders = (a: number, b: number) => {
  const shares: number[] = [];
  for (let at = Math.floor(Math.min(a, b)) + 1; at < Math.max(a, b); at++) {
    shares.push((at - a) / (b - a));
  }
  return shares;
};

/** Cuts the transect into straight pieces that each lie in one tile. */
const piecesOf = (transect: Transect) => {
  const marks = marksAlong(transect, PIECE_M);
  return marks.slice(1).flatMap((endM, at) => {
    const startM = marks[at];
    const a = cornerAt(transect, startM);
    const b = cornerAt(transect, endM);
    b.x -= WORLD * Math.round((b.x - a.x) / WORLD);
    const cuts = [0, ...borders(a.x, b.x), ...borders(a.y, b.y), 1]
      .sort((first, second) => first - second)
      .map(share => ({
        x: a.x + (b.x - a.x) * share,
        y: a.y + (b.y - a.y) * share,
        alongM: startM + (endM - startM) * share,
      }));
    return cuts.slice(1).map((to, cut) => {
      const from = cuts[cut];
      const tile = {
        z: BUILDING_ZOOM,
        x: wrapColumn(Math.floor((from.x + to.x) / 2), BUILDING_ZOOM),
        y: Math.floor((from.y + to.y) / 2),
      };
      return {from, to, tile};
    });
  });
};

/** Where the transect runs through buildings, wall to wall, in order. */
export const crossedBuildings = async (
  tiles: TileSource,
  transect: Transect,
  job: Job,
): Promise<{crossings: Crossing[]; basis: BuildingBasis}> => {
  const pace = createPacer(job);
  const readBuildings = createBuildingReader(tiles, job.signal);
  const legs = transect.legs.filter(({lengthM}) => lengthM <= LONGEST_LEG_M);
  const pieces = legs.map(legAlone).flatMap(piecesOf);
  const read: BuildingTile[] = [];
  const crossings: Crossing[] = [];
  for (const [at, {from, to, tile}] of pieces.entries()) {
    if (at % PIECES_AT_ONCE === 0) {
      const ahead = pieces.slice(at, at + PIECES_AT_ONCE);
      await prefetchBuildings(
        tiles,
        ahead.map(piece => piece.tile),
        job.signal,
      );
    }
    const held = await readBuildings(tile);
    read.push(held);
    const lengthM = to.alongM - from.alongM;
    for (const building of held.buildings) {
      for (const [enters, leaves] of stretchesInside(building, from, to)) {
        crossings.push({
          fromM: from.alongM + enters * lengthM,
          toM: from.alongM + leaves * lengthM,
          heightM: building.heightM,
        });
      }
    }
    await pace(read.length / pieces.length);
  }
  crossings.sort((a, b) => a.fromM - b.fromM);
  const skipsLegsOverM =
    legs.length < transect.legs.length ? LONGEST_LEG_M : undefined;
  return {crossings, basis: {...buildingBasisOf(read), skipsLegsOverM}};
};
