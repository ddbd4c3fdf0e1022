/** Unread, so that a file that is too large can be refused at once. */
export type PickedDocument = {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
  /** Drops the copy that picking made. */
  release(): void;
};
