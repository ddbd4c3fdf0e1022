import type {Job} from '@/model/async/pacer';
import {
  Mesh,
  type ElevationService,
  type HeightSample,
} from '@/model/elevation/types';
import {RADIANS, travel} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';

export type SpotHeight = HeightSample & {slopeDeg?: number};

/** The height at a place, and the slope across one step of its mesh each way. */
export const readSpot = async (
  elevation: ElevationService,
  place: LatLon,
  job?: Job,
): Promise<SpotHeight> => {
  const [here] = await elevation.sample([place], job);
  if (here.mesh <= Mesh.sea) return here;
  const [north, east, south, west] = await elevation.sample(
    [0, 90, 180, 270].map(bearing => travel(place, bearing, here.spacingM)),
    job,
  );
  const riseM = Math.hypot(north.eleM - south.eleM, east.eleM - west.eleM);
  if (Number.isNaN(riseM)) return here;
  return {...here, slopeDeg: Math.atan2(riseM, 2 * here.spacingM) / RADIANS};
};
