import type {LatLon} from '@/model/geo/types';
import type {Place} from '@/model/search/types';

/** A place as the index keeps it. */
export type NameEntry = {
  /** The same for one feature at every zoom, and in each neighbour's buffer. */
  id: number;
  place: Place;
  prominence: number;
  /** The key of each of its names, between bars: `|takaosan|高尾山|`. */
  keys: string;
  /** It is found by the beginning of any of these, in any of its scopes. */
  terms: string[];
  scopes: number[];
};

export type NameLookup = {
  /** The beginning of a term. */
  prefix: string;
  /** Each of these is somewhere in the entry's keys. */
  parts: string[];
  /** An entry with this key, or a key that begins so, comes first. */
  key: string;
  /** Each list is read in order, until it has given enough entries. */
  scopeLists: number[][];
  near?: LatLon;
};

export type ScoredPlace = {place: Place; score: number};

export type IndexedTile = {
  key: string;
  /** When a download stored it, or else when a search read it. */
  storedAt: number;
  isDownloaded: boolean;
};

/** Names by their beginnings. All of it can be rebuilt from stored tiles. */
export interface NameIndex {
  /** An entry keeps the position that its finest zoom gave. */
  add(entries: NameEntry[], zoom: number): Promise<void>;
  /** Notes that a tile's entries are all added, in place of any it had. */
  finishTile(tile: IndexedTile, entryIds: number[]): Promise<void>;
  /** Forgets these tiles, and then every entry that no tile holds. */
  prune(tileKeys: string[]): Promise<void>;
  /** The finished tiles, by key. */
  tiles(): Promise<Map<string, IndexedTile>>;
  /** The best few, best first. */
  lookUp(lookup: NameLookup): Promise<ScoredPlace[]>;
}
