import type {LatLon} from '@/model/geo/types';
import type {Turn} from '@/model/guidance/cues';
import type {Fix} from '@/model/recording/types';

export type Phase =
  'approaching' | 'onCourse' | 'inGap' | 'wrongWay' | 'offTrack' | 'arrived';

/** The way back to the plan, or across a gap in it. */
type Way = {distanceM: number; bearingDeg: number};

export type GuidanceEvent =
  | ({type: 'offTrack' | 'movingAway' | 'gap'} & Way)
  | {type: 'setOffAgain'; isBackward: boolean}
  | {type: 'joined' | 'backOnCourse' | 'wrongWay' | 'arrived'}
  | {type: 'waypoint'; name: string; distanceM: number}
  | {type: 'turn'; side: Turn['side']; distanceM: number};

export type Progress = {
  phase: Phase;
  /** Off the plan, it includes the way to it. */
  remainingM: number;
  alongM: number;
  /** From the nearest part of the plan. */
  offM: number;
  /** Where to walk now: along the plan, or back to it. */
  aim: LatLon;
  bearingDeg: number;
  next?: {name: string; distanceM: number};
};

/** What a guide needs to go on after a restart. */
export type GuideMemory = {
  alongM: number;
  hasJoined: boolean;
  /** Reaching the end will be an arrival, however little is walked on the way. */
  hasSetOff: boolean;
  /** A bit for each part of the plan that has been walked. */
  walkedParts?: number;
  isOffTrack?: boolean;
  hasArrived?: boolean;
};

export interface Guide {
  /** Takes fixes in order of time. Returns nothing for one too poor to judge by. */
  step(
    fix: Fix,
    thresholdM: number,
  ): {progress: Progress; events: GuidanceEvent[]} | undefined;
  memory(): GuideMemory;
}

export const ARRIVAL_M = 20;
/** This far from the goal, a walker who had arrived has set off again. */
export const SET_OFF_M = 60;
