import type {Job} from '@/model/async/pacer';
import type {
  Item,
  ItemKind,
  ItemSummary,
  Photo,
  Track,
  TrackPoint,
} from '@/model/records/types';
import type {Palette} from '@/model/relief/types';

export type RecordChange = {
  /** Added or replaced whole. Folders come before their contents. */
  items?: Item[];
  photos?: Photo[];
  palettes?: Palette[];
  /** Ids of items, photos or palettes. A folder takes its contents. */
  remove?: string[];
};

export type RecordQuery = {
  folderId?: string | null;
  kinds?: ItemKind[];
  nameContains?: string;
  /** Only tracks that are recording or paused. */
  isOpen?: boolean;
};

export type TrackProgress = {state: Track['state']; distanceM: number};

/** The user's own data. */
export interface RecordStore {
  list(query?: RecordQuery): Promise<ItemSummary[]>;
  get(id: string): Promise<Item | undefined>;
  /** These items and all inside them, folders first; with no ids, everything. */
  getTrees(ids?: string[], job?: Job): Promise<Item[]>;
  photos(pointId?: string): Promise<Photo[]>;
  palettes(): Promise<Palette[]>;
  /** All or nothing. */
  apply(change: RecordChange, job?: Job): Promise<void>;
  /** Costs the same however long the track is; on disk once it resolves. */
  extendTrack(
    id: string,
    points: TrackPoint[],
    progress: TrackProgress,
  ): Promise<void>;
  /** A stored count of changes. New points of an open track are not counted. */
  revision(): Promise<number>;
  /** Called after each counted change; returns the way to stop. */
  onChange(listener: () => void): () => void;
}
