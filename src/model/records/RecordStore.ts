import type {Job} from '@/model/async/pacer';
import type {Bounds} from '@/model/geo/types';
import type {
  Item,
  ItemKind,
  ItemSummary,
  Outline,
  Photo,
  Track,
  TrackPoint,
} from '@/model/records/types';
import type {Palette} from '@/model/relief/types';

/** Changes a few fields without rewriting the item's geometry. */
export type ItemEdit = Pick<Item, 'id'> &
  Partial<
    Pick<Track, 'name' | 'note' | 'folderId' | 'sort' | 'isVisible' | 'style'>
  >;

/**
 * Removals come first. An open track cannot be replaced or removed (finish it
 * with `extendTrack`), and moves to the top when its folder is removed.
 */
export type RecordChange = {
  /** Added or replaced whole. Folders come before their contents. */
  items?: Item[];
  edits?: ItemEdit[];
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
  /** Of shapes, only those that hold a line. */
  isFollowable?: boolean;
  ids?: string[];
  limit?: number;
};

export type TrackProgress = {state: Track['state']; distanceM: number};

/** The user's own data. */
export interface RecordStore {
  /** In the order of `sort`, then of creation. */
  list(query?: RecordQuery): Promise<ItemSummary[]>;
  get(id: string): Promise<Item | undefined>;
  /** These items and all inside them, folders first; with no ids, everything. */
  getTrees(ids?: string[], job?: Job): Promise<Item[]>;
  /** Hands over those that exist in the order asked, holding few at a time. */
  readEach(ids: string[], take: (item: Item) => Promise<void>): Promise<void>;
  /** How many items the removal of this folder would take with it. */
  countInside(folderId: string): Promise<number>;
  /** What the map draws in a box: the visible items, or one even if hidden. */
  outlines(
    bounds: Bounds,
    zoom: number,
    onlyId?: string,
    job?: Job,
  ): Promise<Outline[]>;
  photos(pointId?: string): Promise<Photo[]>;
  palettes(): Promise<Palette[]>;
  /** All or nothing. */
  apply(change: RecordChange, job?: Job): Promise<void>;
  /** Whether `apply` is under way. A large one keeps other writes waiting for seconds. */
  isChanging(): boolean;
  /**
   * On disk once it resolves. Costs the same however long the track is, until
   * the state `done` finishes it.
   */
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
