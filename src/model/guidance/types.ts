import type {LatLon} from '@/model/geo/types';
import type {Turn} from '@/model/guidance/cues';
import type {Fix} from '@/model/recording/types';

export type Phase =
  'approaching' | 'onCourse' | 'wrongWay' | 'offTrack' | 'arrived';

/** The way back to the plan, from where the walker stands. */
type WayBack = {distanceM: number; bearingDeg: number};

export type GuidanceEvent =
  | ({type: 'offTrack' | 'movingAway'} & WayBack)
  | {type: 'joined' | 'backOnCourse' | 'wrongWay' | 'arrived'}
  | {type: 'waypoint'; name: string; distanceM: number}
  | {type: 'turn'; side: Turn['side']; distanceM: number};

export type Progress = {
  phase: Phase;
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
  hasSetOff: boolean;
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
