import type {Readable} from 'node:stream';

/** A whole request body on the local disk, flushed if the storage keeps that file. */
export type Upload = {path: string; size: number};

export type Entry = {name: string; size: number; storedAt: number};

export type Download = {body: Readable; size: number};

/** Keys are `folder/name`. A key holds a whole upload or nothing. */
export interface Storage {
  /** Where bodies are received before they are stored. */
  incomingFolder: string;
  /** The received file itself becomes the stored one. */
  keepsIncoming: boolean;
  /** Durable once it resolves. False, storing nothing, if the key is taken. */
  create(key: string, upload: Upload): Promise<boolean>;
  /** Durable once it resolves. */
  replace(key: string, upload: Upload): Promise<void>;
  open(key: string): Promise<Download | undefined>;
  list(folder: string): Promise<Entry[]>;
  remove(key: string): Promise<void>;
  /** The room left for stored files. */
  freeBytes(): Promise<number>;
}
