import {cellSizeM} from '@/model/geo/mercator';
import type {LatLon} from '@/model/geo/types';
import {readPeaks} from '@/model/landmarks/peaks';
import {findSummit} from '@/model/pins/findSummit';
import type {Pin} from '@/model/pins/types';
import type {RecordStore} from '@/model/records/RecordStore';
import {MAX_ZOOM} from '@/model/scene/camera';
import type {Camera} from '@/model/scene/types';
import {offsetInView} from '@/model/scene/viewOffset';
import {boundsAround, tilesAround} from '@/model/sight/tilesAround';
import type {SightPorts} from '@/model/sight/types';

/** In screen points. A dragged pin is aimed more exactly than a tap. */
export const SNAP_REACH = {tap: 20, drag: 8};
/** A saved point's teardrop stands this many screen points above its place. */
const TEARDROP_HEIGHT = 20;
/** Finest first. Coarser tiles hold only the peaks that a wider view shows. */
const PEAK_ZOOMS = [14, 11, 9, 7];
/** How far a mapped peak may be from its top, before its tile rounds it. */
const PEAK_ERROR_M = 30;
/** A weak signal must not hold a pin back for long. */
const PATIENCE_MS = {peak: 2000, summit: 5000};

export type SnapPorts = SightPorts & {records: Pick<RecordStore, 'outlines'>};

export type Aim = {
  place: LatLon;
  camera: Camera;
  /** In screen points. */
  reach: number;
  /** The user's own, where the map shows it. */
  position?: Pin;
  language: 'en' | 'ja';
};

const reachMOf = ({place, camera}: Aim, reach: number) =>
  reach * cellSizeM(place.lat, camera.zoom + 1);

/** The target nearest to the aim on the screen; each stands `height` points tall. */
const nearestOf = <Target extends LatLon>(
  {place, camera, reach}: Aim,
  targets: {target: Target; height?: number}[],
) => {
  let nearest: Target | undefined;
  let least = reach;
  for (const {target, height = 0} of targets) {
    const {right, up} = offsetInView({...camera, ...place}, target);
    const miss = Math.hypot(right, up > 0 ? up : Math.min(0, up + height));
    if (miss < least) [nearest, least] = [target, miss];
  }
  return nearest;
};

const unlessLate = <Value>(work: Promise<Value>, limitMs: number) =>
  new Promise<Value | undefined>((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), limitMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });

const savedPointsNear = async ({records}: SnapPorts, aim: Aim) => {
  const radiusM = reachMOf(aim, aim.reach + TEARDROP_HEIGHT);
  const shown = await records.outlines(
    boundsAround(aim.place, radiusM),
    MAX_ZOOM,
  );
  return shown.flatMap(({geometry, kind, name}) => {
    if (geometry.type !== 'MultiPoint') return [];
    return geometry.coordinates.map(([lon, lat]) => ({
      target: {lat, lon, name: name || undefined},
      height: kind === 'point' ? TEARDROP_HEIGHT : 0,
    }));
  });
};

const peakNear = async ({tiles}: SnapPorts, aim: Aim, signal?: AbortSignal) => {
  const zooms = PEAK_ZOOMS.filter(z => z <= aim.camera.zoom + 2).slice(0, 2);
  const found = await Promise.all(
    zooms.map(async z => {
      const held = await Promise.all(
        tilesAround(aim.place, reachMOf(aim, aim.reach), z).map(tile =>
          readPeaks(tiles, tile, signal),
        ),
      );
      const peaks = held.flatMap(one => (typeof one === 'string' ? [] : one));
      const peak = nearestOf(
        aim,
        peaks.map(target => ({target})),
      );
      // A tile has sixteen positions to a cell.
      return peak && {peak, roundingM: cellSizeM(peak.lat, z) / 16};
    }),
  );
  return found.find(Boolean);
};

/**
 * What a finger meant: a saved point or the position, or else the top of a named
 * peak, or else the very place that it touched.
 */
export const snapPin = async (
  ports: SnapPorts,
  aim: Aim,
  signal?: AbortSignal,
): Promise<Pin> => {
  const own = nearestOf<Pin>(aim, [
    ...(await savedPointsNear(ports, aim)),
    ...(aim.position ? [{target: aim.position}] : []),
  ]);
  if (own) return own;

  const found = await unlessLate(
    peakNear(ports, aim, signal),
    PATIENCE_MS.peak,
  );
  if (!found) return aim.place;
  const {peak, roundingM} = found;
  const summit = await unlessLate(
    findSummit(ports.elevation, peak, PEAK_ERROR_M + roundingM, signal),
    PATIENCE_MS.summit,
  );
  const {lat, lon} = summit ?? peak;
  return {lat, lon, name: peak.name[aim.language]};
};
