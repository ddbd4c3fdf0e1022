import type {BackupStore} from '@/model/backup/BackupStore';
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
  | 'server_full'
  | 'metered'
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

/**
 * Calls reject with a `BackupError`. Undefined and null are the server's 404.
 * To the server, every file that an archive names is a photo.
 */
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
  /** Removes all that is held under an id. Refused as `changed` unless its newest version is `seen`. */
  erase(userId: string, seen: string, signal?: AbortSignal): Promise<void>;
  /** Tells which photos an archive names, so that the server can drop the rest. */
  putPhotoList(
    userId: string,
    version: string,
    remoteKeys: string[],
    signal?: AbortSignal,
  ): Promise<void>;
  hasPhoto(
    userId: string,
    remoteKey: string,
    signal?: AbortSignal,
  ): Promise<boolean>;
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

/** The platform's own primitives. */
export interface Cryptography {
  sha256(bytes: Uint8Array): Promise<Uint8Array>;
  /** AES-GCM. Sealed bytes are a random 12-byte nonce, the ciphertext and a 16-byte tag. */
  cipher(key: Uint8Array): Promise<{
    seal(plain: Uint8Array, label: Uint8Array): Promise<Uint8Array>;
    /** Rejects unless the key, the bytes and the label are those of `seal`. */
    open(sealed: Uint8Array, label: Uint8Array): Promise<Uint8Array>;
  }>;
}

/** What the server holds under an id. All else hangs from it by digest. */
export type Archive = {
  /** Tells this upload from every other. */
  stamp: string;
  /** One more than that of the archive which it follows. */
  sequence: number;
  savedAt: number;
  firstLaunchAt?: number;
  /** The digest of each page of entries; null for one that has emptied. */
  pages: (string | null)[];
};

/** What this install knows of the server. It is stored with the records. */
export type Ledger = Pick<Archive, 'stamp' | 'sequence' | 'pages'> & {
  /** The id that is derived from the recovery code. */
  address: string;
  /** The archive that this install last wrote or restored. */
  version: Version;
  /** Of the archive that these records last wrote or restored under their previous code. */
  formerStamp?: string;
  /** Of uploads that the server may have stored without its answer arriving. */
  unansweredStamps: string[];
  /** The server's archive is this install's own, but not the one that `pages` describes. */
  isOutOfStep: boolean;
  /** The unencrypted backup, all of which this install holds, that is yet to be erased. */
  plainVersion: Version;
  /** When the server was last told which files are in use. */
  listedAt: number;
  lastBackupAt: number | null;
};

/** As the first release kept it in the settings, with the start of its code as `userId`. */
export type PlainLedger = Pick<Ledger, 'version' | 'lastBackupAt'> & {
  userId: string;
  revision: number;
};

export type BackupState = {
  /** The recovery code. Null until secure storage has been read. */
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
  store: BackupStore;
  /** Resolves once no salvage of the records is under way. */
  salvageEnded(): Promise<unknown>;
  cryptography: Cryptography;
  isMetered(): boolean;
  photoFiles: {
    read(path: string): Promise<Uint8Array | undefined>;
    write(path: string, bytes: Uint8Array): Promise<void>;
    remove(path: string): Promise<void>;
  };
  secureStore: SecureStore;
  plainLedger(): PlainLedger | undefined;
  trial: {
    firstLaunchAt(): number | undefined;
    recallFirstLaunch(time: number): Promise<unknown>;
  };
  newId(): string;
  /** The name for a backup's version of something that the device also has. */
  nameCopy(name: string): string;
  onState(changes: Partial<BackupState>): void;
  /** The records were backed up under a code that this device does not have. */
  onCodeReplaced(): void;
};

/** What the salvage of damaged records came to. */
export type Damage = {
  /** How many items came through whole. */
  kept: number;
  /** Names. */
  partlyKept: string[];
  lost: string[];
  /** Some rows did not read at all, so there is no naming what they held. */
  mayHaveLostMore: boolean;
};
