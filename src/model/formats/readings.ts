import {inBatches} from '@/model/formats/output';

/**
 * What a receiver or a worn sensor measured at a track point. Each is stored
 * on the point under its key, with its GPX element and its GeoJSON list.
 */
export const RECEIVER_READINGS = [
  {key: 'satellites', tag: 'sat', list: 'satellites'},
  {key: 'hdop', tag: 'hdop', list: 'hdops'},
  {key: 'vdop', tag: 'vdop', list: 'vdops'},
  {key: 'pdop', tag: 'pdop', list: 'pdops'},
] as const;

/** In the order of Garmin's `TrackPointExtension`; the lists are togeojson's. */
export const GARMIN_READINGS = [
  {key: 'airC', tag: 'atemp', list: 'atemps'},
  {key: 'waterC', tag: 'wtemp', list: 'wtemps'},
  {key: 'depthM', tag: 'depth', list: 'depths'},
  {key: 'heartBpm', tag: 'hr', list: 'heart'},
  {key: 'cadenceRpm', tag: 'cad', list: 'cads'},
  {key: 'speedMs', tag: 'speed', list: 'speeds'},
  {key: 'courseDeg', tag: 'course', list: 'courses'},
] as const;

export const READINGS = [
  ...RECEIVER_READINGS,
  ...GARMIN_READINGS,
  {key: 'powerW', tag: 'power', list: 'powers'},
  {key: 'accuracyM', tag: 'terrainMapAccuracy', list: 'accuracies'},
] as const;

export type Reading = (typeof READINGS)[number];
export type Readings = Partial<Record<Reading['key'], number>>;

/** The fields that any of these points has, if only as `undefined`. */
export const fieldsInUse = async (
  points: object[],
  pace: () => Promise<void>,
) => {
  // Merging is native, and so much quicker on Hermes than asking each point.
  const merged = {};
  await inBatches(points, pace, batch => Object.assign(merged, ...batch));
  return new Set(Object.keys(merged));
};
