import {UserError} from '@/model/errors/UserError';
import {checkIfSmall, isDamage} from '@/services/database/damage';
import type {
  Database,
  Recovery,
  SqlConnection,
} from '@/services/database/types';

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
};

type Work<Result> = (sql: SqlConnection) => Promise<Result>;
type InTurn = <Result>(work: Work<Result>) => Promise<Result>;

const takeTurns = () => {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
};

const databaseOf = (inTurn: InTurn): Database => ({
  run: (sql, values) => inTurn(turn => turn.run(sql, values)),
  all: (sql, values) => inTurn(turn => turn.all(sql, values)),
  transaction: work => inTurn(turn => atomically(turn, () => work(turn))),
  withoutForeignKeys: work =>
    inTurn(async turn => {
      await turn.exec('PRAGMA foreign_keys = OFF');
      await atomically(turn, () => work(turn)).finally(() =>
        turn.exec('PRAGMA foreign_keys = ON'),
      );
    }),
});

/**
 * Opens on first use, migrates, and runs one caller's work at a time. With a
 * `recovery`, work that meets damage is run again on what could be salvaged.
 */
export const createDatabase = (
  open: () => Promise<SqlConnection>,
  migrations: string[],
  recovery?: Recovery,
): Database => {
  // Callers queue apart from the connection, which a salvage shares with them.
  const [callersTurn, connectionsTurn] = [takeTurns(), takeTurns()];
  let connection: SqlConnection | undefined;
  let isReady = false;
  let isSalvaging = false;

  /** Resolves once callers may go on. */
  const startSalvage = async (fresh: Database, from: Recovery) => {
    const damaged = await from.openAwaitingSalvage();
    if (!damaged) return;
    isSalvaging = true;
    await new Promise<void>(letOthersIn => {
      from
        .salvage({damaged, fresh, letOthersIn})
        .finally(damaged.close)
        .then(from.markSalvaged)
        .then(() => (isSalvaging = false))
        // The file stays as it is, and the next launch tries again.
        .catch(() => {})
        .finally(letOthersIn);
    });
  };

  const attempt: InTurn = async work => {
    const sql = (connection ??= await open());
    if (!isReady) {
      await migrate(sql, migrations);
      if (recovery) {
        await checkIfSmall(sql);
        const fresh = databaseOf(step => connectionsTurn(() => step(sql)));
        await startSalvage(fresh, recovery);
      }
      isReady = true;
    }
    return connectionsTurn(() => work(sql));
  };

  return databaseOf(work =>
    callersTurn(async () => {
      try {
        return await attempt(work);
      } catch (error) {
        if (!recovery || isSalvaging || !isDamage(error)) throw error;
        await connection?.close();
        [connection, isReady] = [undefined, false];
        await recovery.setAside();
        return attempt(work);
      }
    }),
  );
};
