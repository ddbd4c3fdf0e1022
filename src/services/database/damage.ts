import type {Sql} from '@/services/database/types';

/** Throw it inside a transaction for rows that SQLite reads but that make no sense. */
export class DamageError extends Error {}

/** SQLite's words for SQLITE_CORRUPT, SQLITE_NOTADB and a header it cannot use. */
const SQLITE_DAMAGE =
  /malformed|file is not a database|unsupported file format/;

/** A larger file would delay the launch, so its damage is found when it is read. */
const CHECKED_AT_LAUNCH_BYTES = 8_000_000;

export const isDamage = (error: unknown) =>
  error instanceof DamageError || SQLITE_DAMAGE.test(String(error));

export const checkIfSmall = async (sql: Sql) => {
  const [{bytes}] = await sql.all<{bytes: number}>(
    'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
  );
  if (bytes > CHECKED_AT_LAUNCH_BYTES) return;
  const [{quick_check: finding}] = await sql.all<{quick_check: string}>(
    'PRAGMA quick_check(1)',
  );
  if (finding !== 'ok') throw new DamageError(finding);
};
