import {openDatabaseAsync, type SQLiteDatabase} from 'expo-sqlite';

import PQueue from 'p-queue';

import {createDatabase} from '@/services/database/createDatabase';
import {
  databaseFiles,
  prepareFileSystem,
} from '@/services/database/databaseFiles';
import {READ_PAST_DAMAGE} from '@/services/database/readSurvivors';
import type {Salvage, SqlConnection, SqlValue} from '@/services/database/types';

type Options = {
  directory?: string;
  /** Statements to run before the file is first read. */
  pragmas?: string;
  /** With this, a damaged file is set aside and a new one takes its place. */
  salvage?: Salvage;
};

// In a browser, two first opens at once race to set up the file system.
const opening = new PQueue({concurrency: 1});

const connectionTo = (sqlite: SQLiteDatabase): SqlConnection => {
  // The library's own shorthands lose a browser's error to "Error finalizing
  // statement", which would hide both damage and a full disk.
  const execute = async <Row>(sql: string, values: SqlValue[] = []) => {
    const statement = await sqlite.prepareAsync(sql);
    try {
      return await (await statement.executeAsync<Row>(values)).getAllAsync();
    } finally {
      // This only repeats the statement's error.
      await statement.finalizeAsync().catch(() => {});
    }
  };
  return {
    exec: sql => sqlite.execAsync(sql),
    run: async (sql, values) => void (await execute(sql, values)),
    all: execute,
    close: () => sqlite.closeAsync(),
  };
};

/** A migration's number is its place in the list, so only append to it. */
export const openDatabase = (
  name: string,
  migrations: string[],
  {directory, pragmas = '', salvage}: Options = {},
) => {
  const files = databaseFiles(name, directory);

  const connect = (file: string) =>
    opening.add(
      async () => {
        await prepareFileSystem();
        return connectionTo(
          await openDatabaseAsync(file, undefined, directory),
        );
      },
      {throwOnTimeout: true},
    );

  const open = async () => {
    const connection = await connect(files.current());
    try {
      await connection.exec(`${pragmas} PRAGMA journal_mode = WAL`);
      return connection;
    } catch (error) {
      await connection.close();
      throw error;
    }
  };

  const openAwaitingSalvage = async () => {
    const file = files.awaitingSalvage();
    if (!file) return undefined;
    const connection = await connect(file);
    // These fail where nothing reads, which the salvage then reports.
    await connection.exec(`${READ_PAST_DAMAGE}; ${pragmas}`).catch(() => {});
    return connection;
  };

  return createDatabase(
    open,
    migrations,
    salvage && {...files, openAwaitingSalvage, salvage},
  );
};
