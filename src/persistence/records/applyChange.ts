import {throwIfCancelled} from '@/model/async/cancellation';
import {createPacer, type Job} from '@/model/async/pacer';
import {UserError} from '@/model/errors/UserError';
import type {ItemEdit, RecordChange} from '@/model/records/RecordStore';
import {
  addItemRows,
  editedColumns,
  type ItemRows,
} from '@/persistence/records/itemRows';
import {putPieces} from '@/persistence/records/putPieces';
import {IS_OPEN, LIST, putRows, withTree} from '@/persistence/records/sql';
import type {Database, Sql} from '@/services/database/types';

/** The share of the work that is done before the transaction opens. */
const PREPARING_SHARE = 0.9;

/** More work for the same transaction. */
export type Around = Record<'before' | 'after', (sql: Sql) => Promise<void>>;

export const countChange = (sql: Sql) =>
  sql.run('UPDATE revision SET count = count + 1');

const refuseIfAny = async (
  sql: Sql,
  query: string,
  list: unknown[],
  messageKey: string,
) => {
  if (list.length === 0) return;
  const found = await sql.all(`${query} LIMIT 1`, [JSON.stringify(list)]);
  if (found.length > 0) throw new UserError(messageKey);
};

const remove = async (sql: Sql, ids: string[]) => {
  if (ids.length === 0) return;
  const list = [JSON.stringify(ids)];
  const tree = withTree(`id IN ${LIST}`);
  const isInTree = 'id IN (SELECT id FROM tree)';
  await sql.run(
    `${tree} UPDATE items SET folderId = NULL WHERE ${IS_OPEN} AND ${isInTree}`,
    list,
  );
  await sql.run(`${tree} DELETE FROM items WHERE ${isInTree}`, list);
  await sql.run(`DELETE FROM photos WHERE id IN ${LIST}`, list);
  await sql.run(`DELETE FROM palettes WHERE id IN ${LIST}`, list);
};

const edit = async (sql: Sql, {id, ...fields}: ItemEdit) => {
  const columns = editedColumns(fields);
  const changed = await sql.all(
    `UPDATE items SET ${Object.keys(columns).map(column => `${column} = ?`)}
     WHERE id = ? RETURNING id`,
    [...Object.values(columns), id],
  );
  if (changed.length === 0) throw new UserError('common.errors.gone');
};

/** Each of these must be a folder from which the top can be reached. */
const checkFolders = async (sql: Sql, folderIds: string[]) => {
  await refuseIfAny(
    sql,
    `SELECT 1 FROM json_each(?) WHERE NOT EXISTS
       (SELECT 1 FROM items WHERE items.id = value AND kind = 'folder')`,
    folderIds,
    'records.errors.folder_gone',
  );
  await refuseIfAny(
    sql,
    `WITH RECURSIVE above (start, id) AS (
       SELECT id, folderId FROM items WHERE id IN ${LIST}
       UNION
       SELECT start, folderId FROM above JOIN items USING (id)
     ) SELECT 1 FROM above WHERE start = id`,
    folderIds,
    'records.errors.into_itself',
  );
};

/** Encodes first, so that the transaction holds the database only to write. */
export const applyChange = async (
  database: Database,
  change: RecordChange,
  job?: Job,
  around?: Around,
) => {
  const {items = [], edits = [], photos = [], palettes = []} = change;
  const {remove: removed = []} = change;
  const pace = createPacer(job);
  const rows: ItemRows = {items: [], chunks: [], pieces: []};
  for (const [done, item] of items.entries()) {
    const paceItem = () => pace((PREPARING_SHARE * done) / items.length);
    await addItemRows(rows, item, paceItem);
    await paceItem();
  }
  const ids = items.map(item => item.id);
  const folderIds = new Set([...items, ...edits].map(item => item.folderId));
  // No timer in here: they stop in the background, with fixes waiting behind.
  const checkCancelled = async () => throwIfCancelled(job?.signal);

  await database.transaction(async sql => {
    await around?.before(sql);
    await refuseIfAny(
      sql,
      `SELECT 1 FROM items WHERE ${IS_OPEN} AND id IN ${LIST}`,
      [...removed, ...ids],
      'records.errors.still_recording',
    );
    await remove(sql, removed);
    await putRows(sql, 'items', rows.items, checkCancelled);
    for (const table of ids.length ? ['chunks', 'pieces'] : []) {
      await sql.run(`DELETE FROM ${table} WHERE itemId IN ${LIST}`, [
        JSON.stringify(ids),
      ]);
    }
    await putRows(sql, 'chunks', rows.chunks, checkCancelled);
    await putPieces(sql, rows.pieces, checkCancelled);
    for (const itemEdit of edits) await edit(sql, itemEdit);
    await checkFolders(
      sql,
      [...folderIds].filter(id => typeof id === 'string'),
    );
    await putRows(
      sql,
      'photos',
      photos.map(({id, pointId, path, takenAt = null}) => ({
        id,
        pointId,
        path,
        takenAt,
      })),
    );
    await putRows(
      sql,
      'palettes',
      palettes.map(palette => ({
        id: palette.id,
        body: JSON.stringify(palette),
      })),
    );
    await around?.after(sql);
    await countChange(sql);
    await checkCancelled();
  });
};
