import type {Receiver} from '@/model/trip/types';

export interface LocationService extends Receiver {
  /** For the notification of a trip, which runs whatever the answer. */
  askToNotify(): Promise<void>;
  openSettings(): Promise<void>;
}
