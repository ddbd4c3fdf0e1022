import {DamageError} from '@/services/database/damage';
import type {Database, Sql} from '@/services/database/types';

/** SQL for the length of a JSON list that is stored without brackets; null if it is not one. */
export const lengthOfList = (body: string) =>
  `CASE WHEN json_valid('[' || ${body} || ']')
     THEN json_array_length('[' || ${body} || ']') END`;

const isBroken = (column: string) =>
  `(${column} IS NOT NULL AND NOT json_valid(${column}))`;

/** The quickest come first. */
const BROKEN_ROWS = [
  `palettes WHERE ${isBroken('body')}`,
  `backup_ledger WHERE ${isBroken('body')}`,
  `items WHERE ${['detail', 'bounds', 'style'].map(isBroken).join(' OR ')}`,
  `staged_items WHERE ${isBroken('itemRow')}`,
  `backup_entries WHERE ${['draft', 'base'].map(isBroken).join(' OR ')}`,
  `pieces WHERE ${isBroken('geometry')}`,
  `items WHERE vertices <>
     (SELECT total(${lengthOfList('body')}) FROM chunks WHERE itemId = id)`,
];

const throwIfDamaged = async (sql: Sql) => {
  for (const rows of BROKEN_ROWS) {
    const found = await sql.all(`SELECT 1 FROM ${rows} LIMIT 1`);
    if (found.length > 0) throw new DamageError('A row does not read');
  }
};

/**
 * SQLite misses damage to the last page of a long value, which shows only when
 * that is parsed. This has the file salvaged then, and reads again.
 */
export const pastDamage = <Result>(
  database: Database,
  read: () => Promise<Result>,
) =>
  read().catch(async error => {
    if (!(error instanceof SyntaxError || error instanceof DamageError)) {
      throw error;
    }
    await database.transaction(throwIfDamaged);
    return read();
  });
