import type {Progress} from '@/model/guidance/types';
import type {Fix} from '@/model/recording/types';

export type Access = {
  /** `denied` also when it was never asked for, or location is switched off. */
  permission: 'denied' | 'whileInUse' | 'always';
  isPrecise: boolean;
  hasGps: boolean;
};

export type Position = Omit<Access, 'permission'> & {
  fix: Fix | null;
  /** From true north; null with no compass. */
  headingDeg: number | null;
  /** The way that the walker last moved, from true north. */
  courseDeg: number | null;
  /** `unknown` until it has been read at start-up. */
  permission: 'unknown' | Access['permission'];
  /** Watched only during a recording or navigation. */
  signal: 'waiting' | 'good' | 'poor' | 'lost';
  /** While there is one, `fix` comes from it and the receiver is off. */
  simulation: {isStraying: boolean} | null;
};

export type Recording = {
  trackId: string;
  state: 'recording' | 'paused';
  isSimulated: boolean;
  distanceM: number;
  ascentM: number;
  /** Up to the last kept fix, which came at `keptAt` by the phone's clock. */
  durationMs: number;
  keptAt: number | null;
  /** Why the latest points are not on disk yet. */
  saveError: string | null;
};

export type Guidance = {
  targetId: string;
  name: string;
  /** What `targetId` names: a record, nothing, or the track that is retraced. */
  goal: 'record' | 'place' | 'start';
  isLine: boolean;
  /** The line was found along the trails, to a point. */
  isByTrail: boolean;
  isReversed: boolean;
  isSimulated: boolean;
  remainingM: number;
  /** Null until the first usable fix. */
  progress: Progress | null;
  /** Null where the heights are not known. */
  ascentLeftM: number | null;
  timeLeftMs: number;
};

/** What screens show of a trip. Its lines are too large to be copied with it. */
export type TripState = {
  position: Position;
  recording: Recording | null;
  guidance: Guidance | null;
  isForeground: boolean;
};

export const NO_POSITION: Position = {
  fix: null,
  headingDeg: null,
  courseDeg: null,
  permission: 'unknown',
  isPrecise: true,
  hasGps: true,
  signal: 'waiting',
  simulation: null,
};

export const liveDurationMs = ({durationMs, keptAt}: Recording, now: number) =>
  durationMs + Math.max(now - (keptAt ?? now), 0);

export const isNavigating = (guidance: Guidance | null) =>
  !!guidance && guidance.progress?.phase !== 'arrived';

export const isAstray = (progress: Progress | null) =>
  progress?.phase === 'offTrack' || progress?.phase === 'wrongWay';

/** A walker may set off again from a line's end, and is then guarded again. */
export const isGuarded = (guidance: Guidance | null) =>
  isNavigating(guidance) || (!!guidance?.isLine && !guidance.isSimulated);

/** Whether anything is lost if fixes stop now. */
export const needsFixes = ({
  position,
  recording,
  guidance,
}: Omit<TripState, 'isForeground'>) =>
  !position.simulation &&
  (isNavigating(guidance) || recording?.state === 'recording');

/** The one copy of the state, which the trip's parts share. */
export const createSharedState = () => {
  let state: TripState = {
    position: NO_POSITION,
    recording: null,
    guidance: null,
    isForeground: true,
  };
  const listeners = new Set<() => void>();

  const subscribe = (listener: () => void) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };

  const change = (parts: Partial<TripState>) => {
    state = {...state, ...parts};
    listeners.forEach(listener => listener());
  };

  return {
    get: () => state,
    subscribe,
    change,
    changePosition: (parts: Partial<Position>) =>
      change({position: {...state.position, ...parts}}),
    /** Calls `listener` each time the selected value changes. */
    watch(select: (state: TripState) => unknown, listener: () => void) {
      let seen = select(state);
      subscribe(() => {
        const value = select(state);
        if (value === seen) return;
        seen = value;
        listener();
      });
    },
  };
};

export type SharedState = ReturnType<typeof createSharedState>;
