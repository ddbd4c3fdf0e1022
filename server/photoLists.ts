import {readFile} from 'node:fs/promises';
import {json} from 'node:stream/consumers';

import {Refusal} from '@server/errors';
import {generationsIn, KEPT_NEWEST, type Generation} from '@server/generations';
import type {Storage, Upload} from '@server/storage/types';

export const checkPhotoList = async ({path}: Upload) => {
  const keys: unknown = await readFile(path, 'utf8')
    .then(JSON.parse)
    .catch(() => undefined);
  if (!Array.isArray(keys) || keys.some(key => typeof key !== 'string')) {
    throw new Refusal('bad_request', 'The body must be a JSON list of keys');
  }
};

/**
 * Archives are opaque, so the app lists the photos that one names. An archive
 * with no list may name those of the last list before it, and any stored since.
 */
export const dropUnnamedPhotos = async (
  storage: Storage,
  folders: {lists: string; photos: string},
  newestFirst: Generation[],
) => {
  const lists = generationsIn(await storage.list(folders.lists));
  const listOf = ({number}: Generation) =>
    lists.find(list => list.number <= number);
  const needed = new Set(newestFirst.map(listOf));
  for (const list of lists) {
    // A higher number belongs to an archive that another instance has just stored.
    if (!needed.has(list) && list.number < newestFirst[0].number) {
      await storage.remove(`${folders.lists}/${list.name}`);
    }
  }

  const named = new Set<string>();
  for (const list of needed) {
    const file = list && (await storage.open(`${folders.lists}/${list.name}`));
    if (!file) return;
    for (const key of (await json(file.body)) as string[]) named.add(key);
  }

  // A photo can arrive ahead of its archive, but not ahead of that many.
  let settledAt = newestFirst.at(KEPT_NEWEST - 1)?.storedAt ?? -Infinity;
  for (const generation of newestFirst) {
    const list = listOf(generation);
    if (list && list.number < generation.number) {
      settledAt = Math.min(settledAt, list.storedAt - 1);
    }
  }
  for (const {name, storedAt} of await storage.list(folders.photos)) {
    if (!named.has(name) && storedAt <= settledAt) {
      await storage.remove(`${folders.photos}/${name}`);
    }
  }
};
