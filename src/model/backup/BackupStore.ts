import type {Job} from '@/model/async/pacer';
import type {Entry} from '@/model/backup/entries';
import type {Ledger} from '@/model/backup/types';
import type {RecordChange} from '@/model/records/RecordStore';
import type {Item} from '@/model/records/types';

/** What must reach the server besides an entry: parts, a photo, or a photo unless it is there. */
export type Unsent = 'parts' | 'photo' | 'maybePhoto';

/**
 * Each record has up to two entries. Its `draft` is how the next archive will
 * list it, and its `base` is how the ledger's archive does.
 */
export type Versions = {draft?: Entry; base?: Entry};

export type Change = {
  id: string;
  /** How often the record has changed since it was last drafted. */
  count: number;
  hasNewVertices: boolean;
  /** As it is now, with no `parts`. None if it was removed. */
  entry?: Entry;
  draft?: Entry;
  unsent: Unsent | null;
};

export type Restoration = {
  change: Omit<RecordChange, 'remove'>;
  stagedItemIds: string[];
  /** Makes the restored archive the base of later uploads and merges. */
  adoption?: {
    ledger: Ledger;
    /** The entries' own text. Those that `isTaken` need no new draft. */
    entries: {id: string; page: number; text: string; isTaken: boolean}[];
    /** The photos that this install has sent are on that server still. */
    keepsSentPhotos: boolean;
  };
};

/** The backup's view of the records. One upload or restore uses it at a time. */
export interface BackupStore {
  ledger(): Promise<Ledger | undefined>;
  /** Forgets every base, so that everything is to be sent. */
  startLedger(ledger: Ledger): Promise<void>;
  /** Rejects if damage has cost the records their ledger. */
  requireLedger(): Promise<Ledger>;
  /** So does this. */
  changeLedger(changes: Partial<Ledger>): Promise<Ledger>;
  /** The records' revision when they left the first release's format; 0 if they never had it. */
  revisionAtUpgrade(): Promise<number>;
  /** Whether any record is yet to be drafted, sent or listed. */
  hasChanges(): Promise<boolean>;

  /** Fixes are not noted as they come. With no `id`, notes those of open tracks. */
  noteNewVertices(id?: string): Promise<void>;
  /** A few of the records that need a new draft. */
  nextChanges(): Promise<Change[]>;
  /** The text of one part of an item's first vertices; none if it has fewer now. */
  readPart(
    id: string,
    part: number,
    vertexCount: number,
  ): Promise<string | undefined>;
  /** Passes over a record that has changed again. */
  saveDrafts(drafts: Change[]): Promise<void>;

  unsent(kind: Unsent): Promise<({draft: Entry} & Versions)[]>;
  markUnsent(id: string, kind: Unsent | null): Promise<void>;
  /** Gives new entries a page, and tells which pages differ from their base. */
  stalePages(): Promise<number[]>;
  /** One draft a line. */
  readPage(page: number): Promise<string>;
  /** Each draft becomes its record's base. */
  markPublished(changes: Partial<Ledger>): Promise<void>;
  filesInUse(): Promise<{parts: string[]; photoIds: string[]}>;

  /** Of those records that the device holds. */
  versionsOf(ids: string[]): Promise<Map<string, Versions>>;
  /** What was staged for each id, to tell whether it can be used again. */
  staged(): Promise<Map<string, string>>;
  /** Stores an item where nothing shows it, until `commit`. */
  stageItem(item: Item, fingerprint: string, job: Job): Promise<void>;
  /** Notes a photo's file, with its path as the fingerprint. It is removed unless a commit claims it. */
  stageFile(id: string, path: string): Promise<void>;
  /** Gives the paths of the files that nothing needs any more. */
  discardStaged(before?: number): Promise<string[]>;
  /** All or nothing. False, doing nothing, if a record has changed since the last draft. */
  commit(restoration: Restoration, job: Job): Promise<boolean>;
}
