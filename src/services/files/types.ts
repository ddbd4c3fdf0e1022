/** A folder of the app's own. Paths are relative to it. */
export interface FileStore {
  read(path: string): Promise<Uint8Array | undefined>;
  /** The file is whole or absent afterwards. Makes missing folders. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Removes a file or a folder, if it is there; '' empties the store. */
  remove(path: string): Promise<void>;
  /**
   * An address that an image view can show. On phones it is `file://`, and a
   * folder has one too, without a closing slash.
   */
  uri(path: string): Promise<string>;
  /** Hands `take` the path of every file, some at a time. */
  walk(take: (paths: string[]) => Promise<void>): Promise<void>;
  /** The room left on the disk that holds the store. */
  freeBytes(): Promise<number>;
  /** Where a database that belongs with these files goes; none in a browser. */
  directory?: string;
}

export type FileArea = 'photos' | 'tiles' | 'staging' | 'downloads';
