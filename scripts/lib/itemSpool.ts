import {readSync} from 'node:fs';
import type {FileHandle} from 'node:fs/promises';

import type {ItemHead, Selection} from '@/model/formats/selectItems';
import type {Item} from '@/model/records/types';

/** Keeps items in a file between an import and an export, as the app's store does. */
export const createItemSpool = (file: FileHandle) => {
  const places = new Map<
    string,
    {head: ItemHead; start: number; size: number}
  >();
  let end = 0;
  return {
    keep: async (items: Item[]) => {
      const bodies = items.map(item => {
        const {id, kind, folderId, name, note, sort, isVisible} = item;
        const head = {id, kind, folderId, name, note, sort, isVisible};
        const body = Buffer.from(JSON.stringify(item));
        places.set(id, {head, start: end, size: body.length});
        end += body.length;
        return body;
      });
      await file.appendFile(Buffer.concat(bodies));
    },
    selection: (): Selection => ({
      heads: [...places.values()].map(({head}) => head),
      readEach: async (ids, take) => {
        for (const id of ids) {
          const {start, size} = places.get(id)!;
          const body = Buffer.alloc(size);
          readSync(file.fd, body, 0, size, start);
          await take(JSON.parse(body.toString()));
        }
      },
    }),
  };
};
