import {batchesOf} from '@/model/records/batches';
import type {Sql, SqlValue} from '@/services/database/types';

/** Stands for a list that is bound as one JSON value. */
export const LIST = '(SELECT value FROM json_each(?))';
export const IS_OPEN = "state <> 'done'";

/** Defines `tree`: the items that `roots` selects, and all inside them. */
export const withTree = (roots: string) => `
  WITH RECURSIVE tree (id, depth) AS (
    SELECT id, 0 FROM items WHERE ${roots}
    UNION ALL
    SELECT items.id, depth + 1 FROM tree JOIN items ON items.folderId = tree.id
  )`;

export type Row = Record<string, SqlValue>;
export type Pace = () => Promise<void>;

// Each call crosses to another thread, so rows go many at a time, but few
// enough that handing them over takes a fraction of a frame.
const STATEMENT_CHARACTERS = 400_000;
const CHARACTERS_A_VALUE = 100;

const weigh = (row: Row) =>
  Object.values(row).reduce<number>(
    (sum, value) =>
      sum + CHARACTERS_A_VALUE + (typeof value === 'string' ? value.length : 0),
    0,
  );

/** Adds rows that have the same columns; those whose `id` is taken replace it. */
export const putRows = async (
  sql: Sql,
  table: string,
  rows: Row[],
  pace?: Pace,
) => {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const slots = `(${columns.map(() => '?')})`;
  const onConflict = columns.includes('id')
    ? `ON CONFLICT (id) DO UPDATE SET ${columns
        .filter(column => column !== 'id')
        .map(column => `${column} = excluded.${column}`)}`
    : '';
  for (const part of batchesOf(rows, 1000)) {
    for (const batch of batchesOf(part, STATEMENT_CHARACTERS, weigh)) {
      await sql.run(
        `INSERT INTO ${table} (${columns}) VALUES ${batch.map(() => slots)} ${onConflict}`,
        batch.flatMap(row => columns.map(column => row[column])),
      );
      await pace?.();
    }
  }
};

/** Leaves out what SQL has as null. */
export const withoutNulls = <Result>(row: object) =>
  Object.fromEntries(
    Object.entries(row).filter(([, value]) => value !== null),
  ) as Result;
