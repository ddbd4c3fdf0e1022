import {forEachPaced} from '@/model/async/forEachPaced';
import type {Job} from '@/model/async/pacer';
import type {LatLon} from '@/model/geo/types';
import {createClimbMeter, type Climb} from '@/model/recording/climb';
import {createHeightFilter} from '@/model/recording/heightFilter';
import {createJumpFilter} from '@/model/recording/jumpFilter';
import {createMotionSensor} from '@/model/recording/motion';
import {createStraightener} from '@/model/recording/straightener';
import type {LinePoint} from '@/model/recording/types';

export type TrackStats = Climb & {
  distanceM: number;
  movingMs: number;
  /** Without the breaks between segments, or hours of silence. */
  durationMs: number;
};

type Listeners = {
  /** Gets the places between which the distance is measured. */
  onCorner?: (corner: LatLon) => void;
  /** Called before each unbroken line. */
  onBreak?: () => void;
  /** `eleM` is given if believed, and leaves out jumps of `shiftM` in all. */
  onPoint?: (
    point: LinePoint,
    eleM: number | undefined,
    shiftM: number,
  ) => void;
};

/** Ground covered more slowly than this had a rest in it. */
const SLOWEST_WALK_M_PER_S = 0.3;

/** The one source of a line's figures, live or saved. Each point costs the same. */
export const createOdometer = ({
  onCorner,
  onBreak,
  onPoint,
}: Listeners = {}) => {
  const openLine = (accuracyM?: number) => ({
    sense: createMotionSensor(),
    corners: createStraightener(onCorner),
    heights: createHeightFilter(),
    climb: createClimbMeter(accuracyM),
  });
  let line = openLine();
  let closed = {distanceM: 0, ascentM: 0, descentM: 0};
  let [durationS, movingS, restS, sinceHeightM] = [0, 0, 0, 0];

  const stats = (): TrackStats => {
    const {ascentM, descentM} = line.climb.total();
    return {
      distanceM: closed.distanceM + line.corners.lengthM(),
      ascentM: closed.ascentM + ascentM,
      descentM: closed.descentM + descentM,
      movingMs: Math.round(movingS * 1000),
      durationMs: Math.round(durationS * 1000),
    };
  };

  const filter = createJumpFilter((point, startsLine, stepS) => {
    if (startsLine) {
      line.corners.finish();
      onBreak?.();
      closed = stats();
      line = openLine(point.accuracyM);
      restS = 0;
    }
    const {sense, corners, heights, climb} = line;
    const motion = sense(point, stepS);
    const eleM = heights.add(point.ele, motion.stepM, stepS);
    durationS += stepS;
    restS += stepS;
    if (motion.kind !== 'resting') {
      const slowestS = motion.movedM / SLOWEST_WALK_M_PER_S;
      movingS += restS < slowestS ? restS : slowestS;
      restS = 0;
      corners.add(point, motion);
      sinceHeightM += motion.gainedM;
      if (eleM !== undefined) {
        climb.add(eleM, sinceHeightM);
        sinceHeightM = 0;
      }
    }
    onPoint?.(point, eleM, heights.shiftM());
  });

  return {
    add: filter.add,
    /** Settles a jump near the end, and reports the last corner. */
    finish() {
      filter.finish();
      line.corners.finish();
    },
    stats,
  };
};

export const trackStats = async (
  points: readonly LinePoint[],
  job?: Job,
): Promise<TrackStats> => {
  const odometer = createOdometer();
  await forEachPaced(points, odometer.add, job);
  odometer.finish();
  return odometer.stats();
};
