import type {Sql} from '@/services/database/types';

const ROWS_PER_READ = 1_000;

/** Visits the rows whose keys begin with `prefix`, a page at a time. `select` ends in a condition. */
export const readByKey = async <Row extends {key: string}>(
  sql: Sql,
  {select, prefix = ''}: {select: string; prefix?: string},
  visit: (row: Row) => void,
) => {
  for (let after = prefix; ;) {
    const rows = await sql.all<Row>(
      `${select} AND key > ? AND key < ? || char(0x10ffff)
       ORDER BY key LIMIT ${ROWS_PER_READ}`,
      [after, prefix],
    );
    rows.forEach(visit);
    if (rows.length < ROWS_PER_READ) return;
    after = rows[rows.length - 1].key;
  }
};
