import {File, Paths} from 'expo-file-system';

import type {DatabaseFiles} from '@/services/database/types';

/** The log holds the latest commits. The main file moves last, and so decides. */
const SUFFIXES = ['-wal', '-shm', ''];

export const prepareFileSystem = async () => {};

/** `NAME` becomes `NAME.salvaging`, and then `NAME.damaged`. */
export const databaseFiles = (
  name: string,
  directory = Paths.join(Paths.document, 'SQLite'),
): DatabaseFiles => {
  const salvaging = `${name}.salvaging`;

  const move = async (from: string, to: string) => {
    for (const suffix of SUFFIXES) {
      const file = new File(directory, from + suffix);
      if (!file.exists) continue;
      file.moveSync(new File(directory, to + suffix), {overwrite: true});
    }
  };

  const awaitingSalvage = () =>
    new File(directory, salvaging).exists ? salvaging : undefined;

  return {
    current: () => name,
    // A file whose salvage never ended holds more than the one that followed it.
    setAside: () =>
      move(name, awaitingSalvage() ? `${name}.damaged` : salvaging),
    awaitingSalvage,
    markSalvaged: () => move(salvaging, `${name}.damaged`),
  };
};
