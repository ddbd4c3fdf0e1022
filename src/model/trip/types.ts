import type {ElevationService} from '@/model/elevation/types';
import type {LatLon} from '@/model/geo/types';
import type {GuidanceEvent, GuideMemory} from '@/model/guidance/types';
import type {FaultLog} from '@/model/log/faultLog';
import type {Fix} from '@/model/recording/types';
import type {RecordStore} from '@/model/records/RecordStore';
import type {Track, TrackPoint} from '@/model/records/types';
import type {Router} from '@/model/routing/router';
import type {Access} from '@/model/trip/state';

export interface Clock {
  /** The phone's date, which the user can change. */
  now(): number;
  /** From any origin. No change of the date moves it. */
  elapsedMs(): number;
  /** Also ends with the screen locked. */
  wait(ms: number): Promise<void>;
}

export type ReceiverEvents = {
  /** The system keeps the app awake until this settles. */
  onFixes(fixes: Fix[]): Promise<void>;
  /** Access may have changed. */
  onTrouble(): void;
  /** From magnetic north. */
  onHeading(degrees: number): void;
};

export type ReceiverUse =
  | {kind: 'off'}
  /** Only while the app is in front. */
  | {kind: 'map'}
  /** With the screen locked too, under a notification that says what for. */
  | {
      kind: 'trip';
      doing: 'recording' | 'paused' | 'navigating';
      isForeground: boolean;
    };

export interface Receiver {
  /** Call once, before the first `await` of start-up. */
  listen(events: ReceiverEvents): void;
  readAccess(): Promise<Access>;
  ask(level: 'whileInUse' | 'always'): Promise<void>;
  /** Starts afresh, so a fix follows. Calls must not overlap. */
  use(use: ReceiverUse): Promise<void>;
}

/** Where points wait, and outlive a crash, while the database cannot take them. */
export interface HeldPoints {
  reserveRoom(): void;
  /** `points` only grows between releases. */
  hold(trackId: string, points: readonly TrackPoint[]): void;
  release(): void;
  /** The held points that this track lacks. Any others are released. */
  recover(track: Track): TrackPoint[];
}

export type NamedPlace = LatLon & {name: string; ele?: number};

export type NavigationRequest = {
  targetId: string;
  /** A goal that is no record; `targetId` then only tells one navigation from the next. */
  place?: NamedPlace;
  /** A point is then reached along the trails from here. */
  trailFrom?: LatLon;
  /** Leads back to the track's start from where it had this many points. */
  backFromCount?: number;
  isReversed?: boolean;
  isSimulated?: boolean;
};

export type SavedNavigation = NavigationRequest & {memory?: GuideMemory};

export type TripNotice = 'targetGone' | 'simulationSaved';

export type TripPorts = {
  clock: Clock;
  receiver: Receiver;
  records: Pick<
    RecordStore,
    'list' | 'get' | 'apply' | 'extendTrack' | 'isChanging' | 'onChange'
  >;
  elevation: Pick<ElevationService, 'sample'>;
  /** The map's own places near a line, from what is stored. */
  mapPlacesAlong(points: readonly LatLon[]): Promise<NamedPlace[]>;
  router: Pick<Router, 'findLeg'>;
  heldPoints: HeldPoints;
  savedNavigation: {
    load(): Partial<SavedNavigation>;
    save(navigation: Partial<SavedNavigation>): void;
  };
  newId(): string;
  offTrackThresholdM(): number;
  words: {
    trackName(startedAt: number, isSimulated: boolean): string;
    wayBackName(): string;
    describeError(error: unknown): string;
  };
  /** For a phone in a pocket, where no banner is seen. */
  announcer: {
    announce(events: GuidanceEvent[]): Promise<void>;
    warnOfNoSignal(): Promise<void>;
  };
  log: Pick<FaultLog, 'add' | 'addError'>;
  onNotice(notice: TripNotice): void;
  /** For failures of work that nobody awaits. */
  onError(error: unknown): void;
};
