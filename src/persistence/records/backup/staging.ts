import {createPacer, type Job} from '@/model/async/pacer';
import {batchesOf} from '@/model/records/batches';
import type {Item} from '@/model/records/types';
import {addItemRows, type ItemRows} from '@/persistence/records/itemRows';
import {putPieces} from '@/persistence/records/putPieces';
import {LIST, putRows} from '@/persistence/records/sql';
import type {Database, Sql} from '@/services/database/types';

// A restore writes each item's vertices straight into their own tables, but
// keeps back the row that makes it an item. So its commit is small, and a
// recording can go on meanwhile.

const VERTEX_TABLES = ['chunks', 'pieces'];
const ITEMS_A_STATEMENT = 200;
const ITEMS_A_DISCARD = 10;

const removeVertices = async (sql: Sql, rowsIds: string[]) => {
  for (const table of VERTEX_TABLES) {
    await sql.run(`DELETE FROM ${table} WHERE itemId IN ${LIST}`, [
      JSON.stringify(rowsIds),
    ]);
  }
};

const unstage = async (sql: Sql, ids: string[]) => {
  const rows = await sql.all<{rowsId: string}>(
    `DELETE FROM staged_items WHERE id IN ${LIST} RETURNING rowsId`,
    [JSON.stringify(ids)],
  );
  if (rows.length === 0) return;
  await removeVertices(
    sql,
    rows.map(({rowsId}) => rowsId),
  );
};

export const stageItem = async (
  database: Database,
  item: Item,
  fingerprint: string,
  job: Job,
) => {
  const {id} = item;
  const rows: ItemRows = {items: [], chunks: [], pieces: []};
  await addItemRows(rows, item, createPacer(job));
  await database.withoutForeignKeys(async sql => {
    await unstage(sql, [id]);
    const held = await sql.all('SELECT 1 FROM items WHERE id = ?', [id]);
    const rowsId = held.length > 0 ? `staged ${id}` : id;
    for (const row of [...rows.chunks, ...rows.pieces]) row.itemId = rowsId;
    await putRows(sql, 'chunks', rows.chunks);
    await putPieces(sql, rows.pieces);
    const itemRow = JSON.stringify(rows.items[0]);
    await putRows(sql, 'staged_items', [
      {id, rowsId, fingerprint, stagedAt: Date.now(), itemRow},
    ]);
  });
};

export const revealStaged = async (sql: Sql, ids: string[]) => {
  for (const batch of batchesOf(ids, ITEMS_A_STATEMENT)) {
    const staged = await sql.all<Record<'id' | 'rowsId' | 'itemRow', string>>(
      `DELETE FROM staged_items WHERE id IN ${LIST} RETURNING id, rowsId, itemRow`,
      [JSON.stringify(batch)],
    );
    if (staged.length < batch.length) throw new Error('A staged item is gone');
    await putRows(
      sql,
      'items',
      staged.map(({itemRow}) => JSON.parse(itemRow)),
    );
    for (const {id, rowsId} of staged) {
      if (rowsId === id) continue;
      await removeVertices(sql, [id]);
      for (const table of VERTEX_TABLES) {
        await sql.run(`UPDATE ${table} SET itemId = ? WHERE itemId = ?`, [
          id,
          rowsId,
        ]);
      }
    }
  }
};

export const discardStaged = async (
  database: Database,
  before = Number.MAX_SAFE_INTEGER,
) => {
  const items = await database.all<{id: string}>(
    'SELECT id FROM staged_items WHERE stagedAt < ?',
    [before],
  );
  const ids = items.map(({id}) => id);
  for (const batch of batchesOf(ids, ITEMS_A_DISCARD)) {
    await database.transaction(sql => unstage(sql, batch));
  }
  return database.transaction(async sql => {
    const unclaimed = await sql.all<{path: string}>(
      `SELECT path FROM staged_files
       WHERE stagedAt < ? AND path NOT IN (SELECT path FROM photos)`,
      [before],
    );
    await sql.run('DELETE FROM staged_files WHERE stagedAt < ?', [before]);
    return unclaimed.map(({path}) => path);
  });
};
