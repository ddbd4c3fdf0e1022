import {UserError} from '@/model/errors/UserError';
import type {Database, SqlConnection} from '@/services/database/types';

const atomically = async <Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
) => {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await connection.exec('ROLLBACK').catch(() => {});
    throw error;
  }
};

const migrate = async (connection: SqlConnection, migrations: string[]) => {
  const [{user_version: version}] = await connection.all<{
    user_version: number;
  }>('PRAGMA user_version');
  if (version > migrations.length) {
    throw new UserError('common.errors.newer_database');
  }
  for (let step = version; step < migrations.length; step++) {
    await atomically(connection, () =>
      connection.exec(`${migrations[step]}; PRAGMA user_version = ${step + 1}`),
    );
  }
  await connection.exec('PRAGMA foreign_keys = ON');
  return connection;
};

/** Opens on first use, migrates, and runs one caller's work at a time. */
export const createDatabase = (
  open: () => Promise<SqlConnection>,
  migrations: string[],
): Database => {
  let connection: SqlConnection | undefined;
  let last: Promise<unknown> = Promise.resolve();

  const inTurn = <Result>(work: (sql: SqlConnection) => Promise<Result>) => {
    const result = last.then(async () => {
      connection ??= await migrate(await open(), migrations);
      return work(connection);
    });
    last = result.catch(() => {});
    return result;
  };

  return {
    run: (sql, values) => inTurn(turn => turn.run(sql, values)),
    all: (sql, values) => inTurn(turn => turn.all(sql, values)),
    transaction: work => inTurn(turn => atomically(turn, () => work(turn))),
  };
};
