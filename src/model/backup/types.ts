import type {SecureStore} from '@/model/entitlement/types';
import {UserError} from '@/model/errors/UserError';
import type {RecordStore} from '@/model/records/RecordStore';

/** Names one generation of a user's archive; null stands for none. */
export type Version = string | null;

export type Problem =
  | 'unreachable'
  | 'changed'
  | 'too_large'
  | 'storage_full'
  | 'refused'
  | 'insecure'
  | 'device'
  | 'not_found'
  | 'damaged'
  | 'newer';

export class BackupError extends UserError {
  constructor(readonly problem: Problem) {
    super(`account.backup.problems.${problem}`);
  }
}

/** Calls reject with a `BackupError`. Undefined and null are the server's 404. */
export interface BackupServer {
  version(userId: string, signal?: AbortSignal): Promise<Version>;
  getArchive(
    userId: string,
    signal?: AbortSignal,
  ): Promise<{bytes: Uint8Array; version: string} | undefined>;
  /** Refused as `changed` unless the server's newest version is `after`. */
  putArchive(
    userId: string,
    bytes: Uint8Array,
    after: Version,
    signal?: AbortSignal,
  ): Promise<string>;
  /** Tells which photos an archive names, so that the server can drop the rest. */
  putPhotoList(
    userId: string,
    version: string,
    remoteKeys: string[],
    signal?: AbortSignal,
  ): Promise<void>;
  getPhoto(
    userId: string,
    remoteKey: string,
    signal?: AbortSignal,
  ): Promise<Uint8Array | undefined>;
  putPhoto(
    userId: string,
    remoteKey: string,
    bytes: Uint8Array,
    signal?: AbortSignal,
  ): Promise<void>;
}

/** What this install knows of the server. */
export type Ledger = {
  userId: string;
  /** The archive that this install last wrote or restored. */
  version: Version;
  /** The records' revision up to which the server holds everything. */
  revision: number;
  /** Of uploads that the server may have stored without its answer arriving. */
  unansweredStamps: string[];
  sentPhotoIds: string[];
  lastBackupAt: number | null;
};

export type BackupState = {
  /** Also the recovery code. Null until secure storage has been read. */
  userId: string | null;
  lastBackupAt: number | null;
  state: 'idle' | 'uploading' | 'failed';
  problem: Problem | null;
  /** The device holds changes that the server does not. */
  hasChanges: boolean;
};

export type BackupPorts = {
  server: BackupServer;
  records: RecordStore;
  photoFiles: {
    read(path: string): Promise<Uint8Array | undefined>;
    write(path: string, bytes: Uint8Array): Promise<void>;
    remove(path: string): Promise<void>;
  };
  secureStore: SecureStore;
  savedLedger: {load(): Ledger | undefined; save(ledger: Ledger): void};
  trial: {
    firstLaunchAt(): number | undefined;
    recallFirstLaunch(time: number): Promise<unknown>;
  };
  newId(): string;
  /** The name for a backup's version of something that the device also has. */
  nameCopy(name: string): string;
  onState(changes: Partial<BackupState>): void;
};
