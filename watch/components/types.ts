import type {WatchStatus} from '@/model/watch/types';

export type PageProps = {
  status: WatchStatus;
  isStale: boolean;
  warning: string | null;
  /** Shows the other page. */
  onTurn: () => void;
};
