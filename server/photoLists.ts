import {readFile} from 'node:fs/promises';
import {json} from 'node:stream/consumers';

import {Refusal} from '@server/errors';
import {KEPT_NEWEST, type Generation} from '@server/generations';
import type {Storage, Upload} from '@server/storage/types';

export const checkPhotoList = async ({path}: Upload) => {
  const keys: unknown = await readFile(path, 'utf8')
    .then(JSON.parse)
    .catch(() => undefined);
  if (!Array.isArray(keys) || keys.some(key => typeof key !== 'string')) {
    throw new Refusal('bad_request', 'The body must be a JSON list of keys');
  }
};

/** Archives are opaque, so each has a list of the photos that it names. */
export const dropUnnamedPhotos = async (
  storage: Storage,
  folders: {lists: string; photos: string},
  newestFirst: Generation[],
) => {
  for (const {name} of await storage.list(folders.lists)) {
    // A higher number belongs to an archive that another instance has just stored.
    const isKept = newestFirst.some(generation => generation.name === name);
    if (!isKept && Number(name) < newestFirst[0].number) {
      await storage.remove(`${folders.lists}/${name}`);
    }
  }

  const named = new Set<string>();
  for (const {name} of newestFirst) {
    const list = await storage.open(`${folders.lists}/${name}`);
    // An archive with no list may name any photo.
    if (!list) return;
    for (const key of (await json(list.body)) as string[]) named.add(key);
  }

  // A photo can arrive ahead of its archive, but not ahead of that many.
  const settledAt = newestFirst.at(KEPT_NEWEST - 1)?.storedAt ?? -Infinity;
  for (const {name, storedAt} of await storage.list(folders.photos)) {
    if (!named.has(name) && storedAt <= settledAt) {
      await storage.remove(`${folders.photos}/${name}`);
    }
  }
};
