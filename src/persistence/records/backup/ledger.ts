import type {Ledger} from '@/model/backup/types';
import type {Sql} from '@/services/database/types';

export const readLedger = async (sql: Sql): Promise<Ledger | undefined> => {
  const [row] = await sql.all<{body: string | null}>(
    'SELECT body FROM backup_ledger',
  );
  return row.body === null ? undefined : JSON.parse(row.body);
};

export const writeLedger = (sql: Sql, ledger: Ledger) =>
  sql.run('UPDATE backup_ledger SET body = ?', [JSON.stringify(ledger)]);

/** A salvage leaves the ledger behind, and so stops the upload that was under way. */
export const requireLedger = async (sql: Sql) => {
  const ledger = await readLedger(sql);
  if (!ledger) throw new Error('The records have been salvaged');
  return ledger;
};

export const changeLedger = async (sql: Sql, changes: Partial<Ledger>) => {
  const ledger = {...(await requireLedger(sql)), ...changes};
  await writeLedger(sql, ledger);
  return ledger;
};
