import {openDatabaseAsync} from 'expo-sqlite';

import PQueue from 'p-queue';

import {createDatabase} from '@/services/database/createDatabase';
import type {SqlConnection} from '@/services/database/types';

type Options = {
  directory?: string;
  /** Statements to run before the file is first read. */
  pragmas?: string;
};

// In a browser, two first opens at once race to set up the file system.
const opening = new PQueue({concurrency: 1});

const connect = async (
  name: string,
  {directory, pragmas = ''}: Options,
): Promise<SqlConnection> => {
  const sqlite = await opening.add(
    () => openDatabaseAsync(name, undefined, directory),
    {throwOnTimeout: true},
  );
  await sqlite.execAsync(`${pragmas} PRAGMA journal_mode = WAL`);
  return {
    exec: sql => sqlite.execAsync(sql),
    run: async (sql, values = []) => void (await sqlite.runAsync(sql, values)),
    all: (sql, values = []) => sqlite.getAllAsync(sql, values),
  };
};

/** A migration's number is its place in the list, so only append to it. */
export const openDatabase = (
  name: string,
  migrations: string[],
  options: Options = {},
) => createDatabase(() => connect(name, options), migrations);
