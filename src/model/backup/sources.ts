import type {Job} from '@/model/async/pacer';
import {idOf, type Entry, type ItemEntry} from '@/model/backup/entries';
import type {Remote} from '@/model/backup/remote';
import {BackupError, type Archive} from '@/model/backup/types';

export type Listed = {
  id: string;
  entry: Entry;
  /** An item's vertices; none if the server has lost them. */
  vertices(): Promise<unknown[] | undefined>;
};

/** A backup of either format, as a restore reads it. */
export type Source = {
  stamp: string;
  /** Hands over every record, a few at a time. */
  read(take: (records: Listed[]) => Promise<void>, job: Job): Promise<void>;
  photo(id: string, signal?: AbortSignal): Promise<Uint8Array | undefined>;
};

export const sealedSource = (remote: Remote, {stamp, pages}: Archive) => {
  const texts: {id: string; page: number; text: string}[] = [];

  const verticesOf = async (entry: Entry, signal?: AbortSignal) => {
    const {vertices: inline, parts = []} = entry as ItemEntry;
    const vertices: unknown[] = [];
    const add = (line: string) => vertices.push(...JSON.parse(`[${line}]`));
    if (inline) add(inline);
    for (const digest of parts) {
      if (!(await remote.getPart(digest, add, signal))) return undefined;
    }
    return vertices;
  };

  const source: Source = {
    stamp,
    photo: remote.getPhoto,
    read: async (take, {signal, onProgress}) => {
      texts.length = 0;
      for (const [page, digest] of pages.entries()) {
        if (!digest) continue;
        const records: Listed[] = [];
        const add = (text: string) => {
          const entry: Entry = JSON.parse(text);
          const id = idOf(entry);
          texts.push({id, page, text});
          records.push({id, entry, vertices: () => verticesOf(entry, signal)});
        };
        if (!(await remote.getPart(digest, add, signal))) {
          throw new BackupError('damaged');
        }
        await take(records);
        onProgress?.((page + 1) / pages.length);
      }
    },
  };
  /** `texts` is filled by `read`. */
  return {source, texts};
};
