import {forEachPaced} from '@/model/async/forEachPaced';
import type {Job} from '@/model/async/pacer';
import {createClimbMeter, type Climb} from '@/model/recording/climb';
import {createMotionSensor, type Reading} from '@/model/recording/motion';
import {createStraightener} from '@/model/recording/straightener';

export type TrackStats = Climb & {
  distanceM: number;
  movingMs: number;
  /** Without the breaks between segments. */
  durationMs: number;
};

/** A point of a track or of a route. */
export type LinePoint = Reading & {segment?: number};

/** Ground covered more slowly than this had a rest in it. */
const SLOWEST_WALK_MS = 0.3;

/**
 * The one source of a line's figures, live or saved. Each point costs the same.
 * `onCorner` gets the points between which the distance is measured.
 */
export const createOdometer = (onCorner?: (corner: Reading) => void) => {
  const openSegment = (id?: number) => ({
    id,
    sense: createMotionSensor(),
    line: createStraightener(onCorner),
    climb: createClimbMeter(),
    moved: {x: 0, y: 0, atMs: durationMs},
  });
  let durationMs = 0;
  let movingMs = 0;
  let closed = {distanceM: 0, ascentM: 0, descentM: 0};
  let segment = openSegment();

  const stats = (): TrackStats => {
    const {ascentM, descentM} = segment.climb.total();
    return {
      distanceM: closed.distanceM + segment.line.lengthM(),
      ascentM: closed.ascentM + ascentM,
      descentM: closed.descentM + descentM,
      movingMs,
      durationMs,
    };
  };

  return {
    add(point: LinePoint) {
      if (point.segment !== segment.id) {
        segment.line.finish();
        closed = stats();
        segment = openSegment(point.segment);
      }
      const motion = segment.sense(point);
      segment.line.add(point, motion);
      if (point.ele !== undefined) segment.climb.add(point.ele, motion);
      durationMs += motion.stepS * 1000;
      if (motion.kind === 'resting') return;
      const {x, y, atMs} = segment.moved;
      const movedM = Math.hypot(motion.x - x, motion.y - y);
      movingMs += Math.min(
        durationMs - atMs,
        (movedM / SLOWEST_WALK_MS) * 1000,
      );
      segment.moved = {x: motion.x, y: motion.y, atMs: durationMs};
    },
    /** Reports the last corner. */
    finish: () => segment.line.finish(),
    stats,
  };
};

export const trackStats = async (
  points: readonly LinePoint[],
  job?: Job,
): Promise<TrackStats> => {
  const odometer = createOdometer();
  await forEachPaced(points, odometer.add, job);
  return odometer.stats();
};
