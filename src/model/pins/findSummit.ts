import type {ElevationService} from '@/model/elevation/types';
import {travel} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';

/** Samples either side of the middle, each way. */
const HALF_SIDE = 6;
const OFFSETS = Array.from(
  {length: 2 * HALF_SIDE + 1},
  (_, at) => at - HALF_SIDE,
);
const SQUARE = OFFSETS.flatMap(north => OFFSETS.map(east => ({north, east})))
  // On a level top, the sample nearest the middle wins.
  .sort((a, b) => Math.hypot(a.north, a.east) - Math.hypot(b.north, b.east));

const highestNear = async (
  elevation: ElevationService,
  middle: LatLon,
  reachM: number,
  signal?: AbortSignal,
) => {
  const stepM = reachM / HALF_SIDE;
  const places = SQUARE.map(({north, east}) =>
    travel(travel(middle, 0, north * stepM), 90, east * stepM),
  );
  const heights = (await elevation.sample(places, {signal})).map(
    ({eleM}) => eleM,
  );
  const best = heights.indexOf(Math.max(...heights));
  if (best < 0) return undefined;
  const {north, east} = SQUARE[best];
  const isOnEdge = Math.max(Math.abs(north), Math.abs(east)) === HALF_SIDE;
  return isOnEdge ? undefined : places[best];
};

/**
 * A mapped peak often lies a few metres down the slope, from where its own top
 * hides half the view. Gives the top of the ground within reach, if there is one.
 */
export const findSummit = async (
  elevation: ElevationService,
  mapped: LatLon,
  reachM: number,
  signal?: AbortSignal,
): Promise<LatLon | undefined> => {
  const rough = await highestNear(elevation, mapped, reachM, signal);
  if (!rough) return undefined;
  const exact = await highestNear(elevation, rough, reachM / HALF_SIDE, signal);
  return exact ?? rough;
};
