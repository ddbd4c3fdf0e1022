import type {Fix} from '@/model/recording/types';

export type Access = {
  /** `denied` also when it was never asked for, or location is switched off. */
  permission: 'denied' | 'whileInUse' | 'always';
  isPrecise: boolean;
  hasGps: boolean;
};

export type LocationEvents = {
  /** The system keeps the app awake until this settles. */
  onFixes(fixes: Fix[]): Promise<void>;
  /** Access may have changed. */
  onTrouble(): void;
  /** From magnetic north. */
  onHeading(degrees: number): void;
};

export type LocationUse =
  | {kind: 'off'}
  /** Only while the app is in front. */
  | {kind: 'map'}
  /** With the screen locked too, under a notification with this text. */
  | {kind: 'trip'; title: string; body: string; isForeground: boolean};

export interface LocationService {
  /** Call once, before the first `await` of start-up. */
  listen(events: LocationEvents): void;
  readAccess(): Promise<Access>;
  ask(level: 'whileInUse' | 'always'): Promise<void>;
  /** For the notification of a trip, which runs whatever the answer. */
  askToNotify(): Promise<void>;
  openSettings(): Promise<void>;
  /** Starts afresh, so a fix follows. Calls must not overlap. */
  use(use: LocationUse): Promise<void>;
}
