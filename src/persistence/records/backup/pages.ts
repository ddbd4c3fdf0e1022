import type {Restoration} from '@/model/backup/BackupStore';
import {ENTRIES_A_PAGE} from '@/model/backup/entries';
import {batchesOf} from '@/model/records/batches';
import {writeLedger} from '@/persistence/records/backup/ledger';
import {LIST} from '@/persistence/records/sql';
import {DamageError} from '@/services/database/damage';
import type {Sql} from '@/services/database/types';

const UNPUBLISHED = 'backup_entries INDEXED BY unpublished';
const ENTRIES_A_STATEMENT = 200;

/** New entries fill the last page, so that a day's additions rewrite one. */
export const stalePages = async (sql: Sql) => {
  const [{taken}] = await sql.all<{taken: number}>(
    `SELECT coalesce(page * ${ENTRIES_A_PAGE} + count(*), 0) AS taken
     FROM backup_entries
     WHERE page = (SELECT max(page) FROM backup_entries WHERE page IS NOT NULL)`,
  );
  await sql.run(
    `UPDATE backup_entries SET page = (${taken} + place) / ${ENTRIES_A_PAGE}
     FROM (
       SELECT rowid AS entryRow, row_number() OVER (ORDER BY rowid) - 1 AS place
       FROM ${UNPUBLISHED} WHERE draft IS NOT base AND page IS NULL
     ) WHERE backup_entries.rowid = entryRow`,
  );
  const rows = await sql.all<{page: number}>(
    `SELECT DISTINCT page FROM ${UNPUBLISHED} WHERE draft IS NOT base`,
  );
  return rows.map(({page}) => page);
};

export const readPage = async (sql: Sql, page: number) => {
  const rows = await sql.all<{draft: string; isValid: number}>(
    `SELECT draft, json_valid(draft) AS isValid FROM backup_entries
     WHERE page = ? AND draft IS NOT NULL ORDER BY rowid`,
    [page],
  );
  if (rows.some(({isValid}) => !isValid)) throw new DamageError('Bad draft');
  return rows.map(({draft}) => draft).join('\n');
};

export const markPublished = async (sql: Sql) => {
  await sql.run(
    `DELETE FROM ${UNPUBLISHED}
     WHERE draft IS NOT base AND draft IS NULL AND changes = 0`,
  );
  await sql.run(
    `UPDATE ${UNPUBLISHED} SET base = draft WHERE draft IS NOT base`,
  );
};

/** Puts another archive's entries in place of the bases, and works out what it lacks. */
export const adopt = async (
  sql: Sql,
  {ledger, entries, keepsSentPhotos}: NonNullable<Restoration['adoption']>,
) => {
  await sql.run('UPDATE backup_entries SET base = NULL, page = NULL');
  for (const batch of batchesOf(entries, ENTRIES_A_STATEMENT)) {
    await sql.run(
      `INSERT INTO backup_entries (id, page, base, changes, hasNewVertices)
       VALUES ${batch.map(() => '(?, ?, ?, 0, 0)')}
       ON CONFLICT (id) DO UPDATE SET page = excluded.page, base = excluded.base`,
      batch.flatMap(({id, page, text}) => [id, page, text]),
    );
  }
  await sql.run(
    `UPDATE backup_entries SET unsent = CASE
       WHEN draft -> '$.parts' IS NOT NULL THEN 'parts'
       WHEN draft -> '$.photo' IS NULL THEN NULL
       WHEN base IS NULL THEN 'photo'
       WHEN unsent IS NOT NULL OR NOT ? THEN 'maybePhoto' END`,
    [Number(keepsSentPhotos)],
  );
  const taken = entries.filter(({isTaken}) => isTaken).map(({id}) => id);
  await sql.run(
    `UPDATE backup_entries
     SET draft = base, changes = 0, hasNewVertices = 0, unsent = NULL
     WHERE id IN ${LIST}`,
    [JSON.stringify(taken)],
  );
  await writeLedger(sql, ledger);
};
