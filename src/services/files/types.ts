/** A folder of the app's own. Paths are relative to it. */
export interface FileStore {
  read(path: string): Promise<Uint8Array | undefined>;
  /** The file is whole or absent afterwards. Makes missing folders. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Removes a file or a folder, if it is there; '' empties the store. */
  remove(path: string): Promise<void>;
  /** An address that an image view can show. */
  uri(path: string): Promise<string>;
}

export type FileArea =
  'photos' | 'customMaps' | 'tiles' | 'staging' | 'exports';
