import {deleteDatabaseAsync} from 'expo-sqlite';

import type {DatabaseFiles} from '@/services/database/types';
import {keyValue} from '@/services/keyValue/keyValue';

/** Where expo-sqlite keeps its pool, of which each database and journal takes a file. */
const POOL_FOLDER = 'expo-sqlite';
const POOL_FILES = 24;

let isPoolFilled = false;

/**
 * The library makes six files, and only in an empty folder, so a reload part
 * way leaves too few for good. It adopts any empty file that it finds there.
 */
export const prepareFileSystem = async () => {
  if (isPoolFilled) return;
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL_FOLDER, {create: true});
  await Promise.all(
    Array.from({length: POOL_FILES}, (_, slot) =>
      pool.getFileHandle(`slot${slot}`, {create: true}),
    ),
  );
  isPoolFilled = true;
};

/** Files in the pool cannot be renamed, so each new one takes the next number. */
type Numbers = {current: number; salvaging?: number; damaged?: number};

export const databaseFiles = (name: string): DatabaseFiles => {
  const key = `databaseFiles.${name}`;
  const load = (): Numbers => JSON.parse(keyValue.get(key) ?? '{"current":0}');
  const save = (numbers: Numbers) => keyValue.set(key, JSON.stringify(numbers));
  const nameOf = (number: number) => (number ? `${name}.${number}` : name);

  const remove = async (number: number | undefined) => {
    if (number === undefined) return;
    for (const suffix of ['-journal', '-wal', '']) {
      await deleteDatabaseAsync(nameOf(number) + suffix);
    }
  };

  return {
    current: () => nameOf(load().current),
    setAside: async () => {
      const {current, salvaging, damaged} = load();
      if (salvaging === undefined) {
        return save({current: current + 1, salvaging: current, damaged});
      }
      // A file whose salvage never ended holds more than the one that followed it.
      save({current: current + 1, salvaging, damaged: current});
      await remove(damaged);
    },
    awaitingSalvage: () => {
      const {salvaging} = load();
      return salvaging === undefined ? undefined : nameOf(salvaging);
    },
    markSalvaged: async () => {
      const {current, salvaging, damaged} = load();
      save({current, damaged: salvaging});
      await remove(damaged);
    },
  };
};
