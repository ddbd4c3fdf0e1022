import type {SqliteFile} from '@/model/customMaps/types';
import type {SeekableFile} from '@/model/formats/types';

/** Unread, so that a file of any size can be taken a part at a time. */
export type PickedDocument = SeekableFile & {
  openSqlite(): Promise<SqliteFile>;
  /** Drops the copy that picking made. */
  release(): void;
};
