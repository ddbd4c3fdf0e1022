import type {Job} from '@/model/async/pacer';
import {PACKING_SKSL} from '@/model/elevation/heightGrid';
import type {ElevationService} from '@/model/elevation/types';
import {UserError} from '@/model/errors/UserError';
import {cellSizeM, TILE_CELLS} from '@/model/geo/mercator';
import type {LatLon} from '@/model/geo/types';
import {skslColour} from '@/model/pictures/skslColour';
import {tileZoomOf} from '@/model/scene/rasterScene';
import type {Camera} from '@/model/scene/types';
import {createBasisLog} from '@/model/sight/basis';
import {highestOf, type Profile} from '@/model/sight/profile';
import {heightPainter} from '@/model/simulation/heightPainter';
import {METRES_PER_FOOT, type Units} from '@/model/units/format';

/** Coarser cells average hilltops down by more than a clearance. */
const DRONE_MIN_ZOOM = 13;

/** By the height needed over the take-off point. The last has no upper end. */
export const DRONE_COLOURS = [
  '#2C7BB6A6',
  '#7FCDBBA6',
  '#FFF176A6',
  '#FDAE61A6',
  '#E53935A6',
  '#6A1B9AA6',
];

/** Where each colour ends. */
export const DRONE_LIMITS_M = {
  metric: [0, 50, 100, 150, 300],
  imperial: [0, 100, 200, 400, 1000].map(feet => feet * METRES_PER_FOOT),
};

const skslOf = (limitsM: number[]) => `
uniform shader heights;
uniform float addedCm;
${PACKING_SKSL}
half4 main(float2 p) {
  float cm = unpackCm(heights.eval(p));
  float neededCm = (cm == NO_DATA ? 0.0 : cm) + addedCm;
  return ${limitsM.map((upToM, at) => `neededCm <= ${Math.round(upToM * 100)}.0 ? ${skslColour(DRONE_COLOURS[at])} : `).join('')}
    ${skslColour(DRONE_COLOURS[limitsM.length])};
}`;

/** Colours the ground by the height over the take-off point that clears it. */
export const dronePainter = (
  elevation: ElevationService,
  takeOffM: number,
  clearanceM: number,
  units: Units = 'metric',
) => {
  const sksl = skslOf(DRONE_LIMITS_M[units]);
  const addedCm = Math.round((clearanceM - takeOffM) * 100);
  return heightPainter(
    elevation,
    {id: `drone-${units}-${addedCm}`, minZoom: DRONE_MIN_ZOOM},
    ({packed}) => ({
      kind: 'shaded',
      width: TILE_CELLS,
      height: TILE_CELLS,
      sksl,
      uniforms: {addedCm},
      inputs: [{picture: packed, filter: 'nearest'}],
    }),
  );
};

export type FlightCeiling =
  | {neededM: number; alongM: number; lacks?: undefined}
  | {
      neededM?: undefined;
      alongM?: undefined;
      lacks: 'heights' | 'buildings' | 'shorterLegs';
    };

/**
 * The height over the line's start that clears all of it, and the place that
 * sets it. There is none while anything that could raise it is unread.
 */
export const flightCeiling = (
  profile: Profile,
  clearanceM: number,
): FlightCeiling => {
  const {basis, buildings, standInSpacingM, transect} = profile;
  const coarsestM = cellSizeM(transect.legs[0].from.lat, DRONE_MIN_ZOOM);
  if (buildings.skipsLegsOverM) return {lacks: 'shorterLegs'};
  // Cells widen a little along a line that runs towards the equator.
  if (basis.hasGaps || standInSpacingM > 1.1 * coarsestM) {
    return {lacks: 'heights'};
  }
  if (buildings.hasGaps) return {lacks: 'buildings'};
  const {alongM, eleM} = highestOf(profile);
  return {alongM, neededM: eleM + clearanceM - profile.groundM[0]};
};

/** The width of the map's cells in this view; none where it is not drawn. */
export const droneCellM = ({lat, zoom}: Camera) => {
  const z = tileZoomOf(zoom);
  return z < DRONE_MIN_ZOOM ? undefined : cellSizeM(lat, z);
};

export const readTakeOff = async (
  elevation: ElevationService,
  place: LatLon,
  job: Job,
) => {
  const [{eleM, mesh, spacingM}] = await elevation.sample([place], job);
  if (Number.isNaN(eleM)) throw new UserError('common.elevation_offline');
  const log = createBasisLog();
  log.add(mesh, spacingM);
  return {eleM, basis: log.basis()};
};
