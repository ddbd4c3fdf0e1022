import type {Change} from '@/model/backup/BackupStore';
import {
  closed,
  INLINE_VERTICES,
  PART_VERTICES,
  type Entry,
} from '@/model/backup/entries';
import type {Photo} from '@/model/records/types';
import {lengthOfList} from '@/persistence/records/findDamage';
import {
  CHUNK_VERTICES,
  chunkBody,
  itemOfRow,
  SUMMARY_COLUMNS,
} from '@/persistence/records/itemRows';
import {LIST, withoutNulls, type Row} from '@/persistence/records/sql';
import {DamageError} from '@/services/database/damage';
import type {Sql} from '@/services/database/types';

const CHANGES_A_READ = 50;

export const parseEntry = (text: string | null): Entry | undefined =>
  text === null ? undefined : JSON.parse(text);

const entryOfRow = ({vertices, body, length, ...row}: Row): Entry => {
  const vertexCount = vertices as number;
  const isInline = vertexCount > 0 && vertexCount <= INLINE_VERTICES;
  if (isInline && length !== vertexCount) throw new DamageError('Bad vertices');
  return {
    item: closed(itemOfRow(row, [])),
    vertexCount,
    pathLengths: JSON.parse(row.detail as string).skeleton?.pathLengths,
    vertices: isInline ? (body as string) : undefined,
  };
};

const readEntries = async (sql: Sql, ids: string[]) => {
  const list = [JSON.stringify(ids)];
  const entries = new Map<unknown, Entry>();
  const items = await sql.all<Row>(
    `SELECT ${SUMMARY_COLUMNS}, detail, vertices, body,
       ${lengthOfList('body')} AS length
     FROM items LEFT JOIN chunks ON itemId = id AND vertices <= ${INLINE_VERTICES}
     WHERE id IN ${LIST}`,
    list,
  );
  for (const row of items) entries.set(row.id, entryOfRow(row));
  if (entries.size === ids.length) return entries;
  const from = (table: string) =>
    sql.all<Row>(`SELECT * FROM ${table} WHERE id IN ${LIST}`, list);
  for (const row of await from('photos')) {
    entries.set(row.id, {photo: withoutNulls<Photo>(row)});
  }
  for (const {id, body} of await from('palettes')) {
    entries.set(id, {palette: JSON.parse(body as string)});
  }
  return entries;
};

export const nextChanges = async (sql: Sql): Promise<Change[]> => {
  const rows = await sql.all<
    Pick<Change, 'id' | 'count' | 'unsent'> & {
      hasNewVertices: number;
      draft: string | null;
    }
  >(
    `SELECT id, changes AS count, hasNewVertices, unsent, draft
     FROM backup_entries WHERE changes > 0 LIMIT ${CHANGES_A_READ}`,
  );
  if (rows.length === 0) return [];
  const entries = await readEntries(
    sql,
    rows.map(({id}) => id),
  );
  return rows.map(row => ({
    ...row,
    hasNewVertices: Boolean(row.hasNewVertices),
    draft: parseEntry(row.draft),
    entry: entries.get(row.id),
  }));
};

export const saveDrafts = async (sql: Sql, drafts: Change[]) => {
  await sql.run(
    `UPDATE backup_entries
     SET changes = 0, hasNewVertices = 0, unsent = column3, draft = column4
     FROM (VALUES ${drafts.map(() => '(?, ?, ?, ?)')})
     WHERE id = column1 AND changes = column2`,
    drafts.flatMap(({id, count, unsent, draft}) => [
      id,
      count,
      unsent,
      draft ? JSON.stringify(draft) : null,
    ]),
  );
  await sql.run(
    `DELETE FROM backup_entries
     WHERE id IN ${LIST} AND changes = 0 AND draft IS NULL AND base IS NULL`,
    [JSON.stringify(drafts.map(({id}) => id))],
  );
};

/** The stored text goes as it is, once SQLite has checked it. */
export const readPart = async (
  sql: Sql,
  id: string,
  part: number,
  vertexCount: number,
) => {
  const isWhole = await sql.all(
    'SELECT 1 FROM items WHERE id = ? AND vertices >= ?',
    [id, vertexCount],
  );
  if (isWhole.length === 0) return undefined;
  const start = part * PART_VERTICES;
  const end = Math.min(start + PART_VERTICES, vertexCount);
  const chunks = await sql.all<{body: string; length: number | null}>(
    `SELECT body, ${lengthOfList('body')} AS length FROM chunks
     WHERE itemId = ? AND first >= ? AND first < ? ORDER BY first`,
    [id, start, end],
  );
  const lines: string[] = [];
  for (let first = start; first < end; first += CHUNK_VERTICES) {
    const wanted = Math.min(CHUNK_VERTICES, end - first);
    const {body, length} = chunks[lines.length] ?? {};
    if (!length || length < wanted) throw new DamageError('Bad vertices');
    // An open track may have grown since it was drafted.
    lines.push(
      length === wanted
        ? body
        : chunkBody(JSON.parse(`[${body}]`).slice(0, wanted)),
    );
  }
  return lines.join('\n');
};
