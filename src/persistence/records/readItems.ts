import {createPacer, type Job} from '@/model/async/pacer';
import {batchesOf} from '@/model/records/batches';
import type {RecordQuery} from '@/model/records/RecordStore';
import type {Item} from '@/model/records/types';
import {pastDamage} from '@/persistence/records/findDamage';
import {
  itemOfRow,
  searchForm,
  SUMMARY_COLUMNS,
  summaryOfRow,
} from '@/persistence/records/itemRows';
import {
  IS_OPEN,
  LIST,
  withTree,
  type Pace,
  type Row,
} from '@/persistence/records/sql';
import {DamageError} from '@/services/database/damage';
import type {Database, Sql, SqlValue} from '@/services/database/types';

const CHUNKS_A_QUERY = 20;
const VERTICES_A_READ = 20_000;
/** What reading an item's own row costs, in vertices. */
const ITEM_WEIGHT = 100;

export const listItems = async (sql: Sql, query: RecordQuery = {}) => {
  const {folderId, kinds, ids, nameContains, isOpen, limit = -1} = query;
  const filters: [string, ...SqlValue[]][] = [['TRUE']];
  if (folderId !== undefined) filters.push(['folderId IS ?', folderId]);
  if (kinds) filters.push([`kind IN ${LIST}`, JSON.stringify(kinds)]);
  if (ids) filters.push([`id IN ${LIST}`, JSON.stringify(ids)]);
  if (isOpen) filters.push([IS_OPEN]);
  if (query.isFollowable) {
    filters.push([
      `(kind <> 'shape' OR instr(json_extract(detail, '$.skeleton.geometry'), 'LineString'))`,
    ]);
  }
  if (nameContains) {
    filters.push(['instr(searchName, ?)', searchForm(nameContains)]);
  }
  const rows = await sql.all<Row>(
    `SELECT ${SUMMARY_COLUMNS} FROM items
     WHERE ${filters.map(([filter]) => filter).join(' AND ')}
     ORDER BY sort, createdAt, rowid LIMIT ?`,
    [...filters.flatMap(([, ...values]) => values), limit],
  );
  const pace = createPacer();
  const summaries = [];
  for (const batch of batchesOf(rows, 100)) {
    summaries.push(...batch.map(summaryOfRow));
    await pace();
  }
  return summaries;
};

const readRows = async (sql: Sql, ids: string[]) => {
  const list = JSON.stringify(ids);
  const items = await sql.all<Row>(
    `SELECT ${SUMMARY_COLUMNS}, detail, vertices FROM items WHERE id IN ${LIST}`,
    [list],
  );
  const chunks: {itemId: string; body: string}[] = [];
  for (let asked = 0; chunks.length === asked; asked += CHUNKS_A_QUERY) {
    chunks.push(
      ...(await sql.all<(typeof chunks)[number]>(
        `SELECT itemId, body FROM chunks WHERE itemId IN ${LIST}
         ORDER BY itemId, first LIMIT ? OFFSET ?`,
        [list, CHUNKS_A_QUERY, asked],
      )),
    );
  }
  return {items, chunks};
};

/** Those of the items that exist, in the order asked. */
export const readItems = async (
  database: Database,
  ids: string[],
  pace: Pace,
) => {
  const rows = await database.transaction(sql => readRows(sql, ids));
  const vertices = new Map(ids.map(id => [id, [] as unknown[]]));
  for (const {itemId, body} of rows.chunks) {
    vertices.get(itemId)?.push(...JSON.parse(`[${body}]`));
    await pace();
  }
  const rowById = new Map(rows.items.map(row => [row.id, row]));
  return ids.flatMap(id => {
    const row = rowById.get(id);
    if (!row) return [];
    const {vertices: count, ...columns} = row;
    const found = vertices.get(id) ?? [];
    if (found.length !== count) throw new DamageError('Vertices are missing');
    return [itemOfRow(columns, found)];
  });
};

export const readEach = async (
  database: Database,
  ids: string[],
  take: (item: Item) => Promise<void>,
) => {
  const pace = createPacer();
  for (const part of batchesOf(ids, VERTICES_A_READ / ITEM_WEIGHT)) {
    const entries = await database.all<{id: string; vertices: number}>(
      `SELECT items.id, vertices FROM json_each(?) JOIN items ON items.id = value
       ORDER BY key`,
      [JSON.stringify(part)],
    );
    for (const batch of batchesOf(entries, VERTICES_A_READ, e => e.vertices)) {
      const batchIds = batch.map(entry => entry.id);
      const read = () => readItems(database, batchIds, pace);
      for (const item of await pastDamage(database, read)) {
        await take(item);
      }
    }
  }
};

export const readRevision = async (sql: Sql) =>
  (await sql.all<{count: number}>('SELECT count FROM revision'))[0].count;

/** Reads in short turns, so that a recording's fixes pass between them. */
export const readTrees = async (
  database: Database,
  roots?: string[],
  job?: Job,
): Promise<Item[]> => {
  const revision = await readRevision(database);
  const entries = await database.all<{id: string; vertices: number}>(
    `${withTree(roots ? `id IN ${LIST}` : 'folderId IS NULL')}
     SELECT id, vertices FROM tree JOIN items USING (id) GROUP BY id
     ORDER BY kind <> 'folder', max(depth), sort, createdAt, items.rowid`,
    roots ? [JSON.stringify(roots)] : [],
  );
  const batches = batchesOf(
    entries,
    VERTICES_A_READ,
    entry => entry.vertices + ITEM_WEIGHT,
  );
  const pace = createPacer(job);
  const items: Item[] = [];
  for (const [done, batch] of batches.entries()) {
    const ids = batch.map(entry => entry.id);
    const paceBatch = () => pace(done / batches.length);
    items.push(...(await readItems(database, ids, paceBatch)));
    await paceBatch();
  }
  // An edit between two turns would leave a tree that never existed.
  return revision === (await readRevision(database))
    ? items
    : readTrees(database, roots, job);
};
