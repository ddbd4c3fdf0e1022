import type {Sql, SqlValue} from '@/services/database/types';

/** Lets SQLite read a file that is shorter than its header says. */
export const READ_PAST_DAMAGE = 'PRAGMA writable_schema = ON';

const ROWS_A_QUERY = 50;
/** Slow, so that a leap over one bad page seldom passes a good one too. */
const LEAP_GROWTH = 1.2;
const LAST_ROWID = 2 ** 40;

type Source = {
  table: string;
  columns?: string;
  /** The primary key's columns, for a table WITHOUT ROWID. */
  key?: string[];
  /** Lower it for large rows. */
  rowsAQuery?: number;
};

type Found = Record<string, SqlValue>;

/**
 * Hands `take` every row of a damaged table that can be reached, a few at a
 * time, and tells whether the table read without an error.
 * SQLite keeps no checksums, so a row may still hold nonsense.
 */
export const readSurvivors = async <Row>(
  damaged: Sql,
  {table, columns = '*', key, rowsAQuery = ROWS_A_QUERY}: Source,
  take: (rows: Row[]) => Promise<unknown> | void,
) => {
  const keyColumns = key ?? ['rowid'];
  const marks = keyColumns.map((column, at) => `${column} AS _key${at}`);
  const keyOf = (row: Found) => keyColumns.map((_, at) => row[`_key${at}`]);
  const withoutKey = (row: Found) => {
    keyColumns.forEach((_, at) => delete row[`_key${at}`]);
    return row as Row;
  };
  let isWhole = true;

  const select = (
    fields: string[],
    order: 'ASC' | 'DESC',
    from: SqlValue[] | undefined,
    limit: number,
  ) =>
    damaged
      .all<Found>(
        `SELECT ${fields} FROM ${table}
         ${from ? `WHERE (${keyColumns}) ${order === 'ASC' ? '>' : '<'} (${from.map(() => '?')})` : ''}
         ORDER BY ${keyColumns.map(column => `${column} ${order}`)} LIMIT ?`,
        [...(from ?? []), limit],
      )
      .catch(() => void (isWhole = false));

  /** Reads on to the table's end, or else to the key at which it is blocked. */
  const walk = async (order: 'ASC' | 'DESC', start?: SqlValue[]) => {
    let [from, limit] = [start, rowsAQuery];
    const passed = new Set<string>();
    for (;;) {
      const rows = await select([columns, ...marks], order, from, limit);
      if (!rows && limit > 1) {
        limit = 1;
        continue;
      }
      // A row whose long value is lost can still be stepped over.
      const reached = rows ?? (await select(marks, order, from, 1));
      if (reached?.length === 0) return undefined;
      const next = reached && keyOf(reached[reached.length - 1]);
      // Keys that damage has put out of order could lead round in a circle.
      if (!next || passed.has(String(next))) return {blockedAt: from};
      passed.add(String((from = next)));
      if (rows) await take(rows.map(withoutKey));
      limit = Math.min(2 * limit, rowsAQuery);
    }
  };

  /** The first rowid past a bad page, from which reading can go on. */
  const leap = async (from: number) => {
    const reads = (rowid: number) => select(marks, 'ASC', [rowid], 1);
    let [bad, good] = [from, from + 1];
    while (!(await reads(good))) {
      if (good > LAST_ROWID) return undefined;
      [bad, good] = [good, from + Math.ceil((good - from) * LEAP_GROWTH)];
    }
    while (good - bad > 1) {
      const middle = Math.floor((good + bad) / 2);
      if (await reads(middle)) good = middle;
      else bad = middle;
    }
    return good;
  };

  let stop = await walk('ASC');
  // Other keys cannot be counted through, so the rest is reached from the end.
  if (stop && key) await walk('DESC');
  for (let past = 0; stop && !key;) {
    const next = await leap(Math.max(past, Number(stop.blockedAt ?? 0)));
    if (next === undefined) break;
    stop = await walk('ASC', [(past = next)]);
  }
  return isWhole && !stop;
};
