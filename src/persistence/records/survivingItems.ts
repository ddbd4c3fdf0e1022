import type {ItemEntry} from '@/model/backup/entries';
import {newItemBase} from '@/model/records/newItem';
import type {Item, TrackPoint} from '@/model/records/types';
import {itemOfRow, SUMMARY_COLUMNS} from '@/persistence/records/itemRows';
import type {Row} from '@/persistence/records/sql';
import {readSurvivors} from '@/services/database/readSurvivors';
import type {Sql} from '@/services/database/types';

const ROWS_A_QUERY = 200;

export const parsed = <Value>(text: unknown): Value | undefined => {
  try {
    return JSON.parse(text as string) ?? undefined;
  } catch {
    return undefined;
  }
};

const COLUMNS = [...SUMMARY_COLUMNS.split(/,\s*/), 'detail'];
const TEXTS = ['id', 'kind', 'name', 'note'];
const NUMBERS = ['sort', 'createdAt', 'vertices'];

const entryOfRow = (found: Row): ItemEntry | undefined => {
  const isSound =
    TEXTS.every(column => typeof found[column] === 'string') &&
    NUMBERS.every(column => typeof found[column] === 'number');
  if (!isSound) return undefined;
  // The file may be from before a migration that added a column.
  const row = Object.fromEntries(
    COLUMNS.map(name => [name, found[name] ?? null]),
  );
  try {
    return {
      item: itemOfRow(row, []),
      vertexCount: found.vertices as number,
      pathLengths: JSON.parse(row.detail as string).skeleton?.pathLengths,
    };
  } catch {
    return undefined;
  }
};

/** Finds an item's vertices by the table's index or, where that is damaged, by a scan. */
const openChunks = (damaged: Sql) => {
  let scanning: Promise<Map<string, Map<number, number>>> | undefined;

  const scan = async () => {
    const rowIds = new Map<string, Map<number, number>>();
    await readSurvivors<{itemId: string; first: number; at: number}>(
      damaged,
      {
        table: 'chunks NOT INDEXED',
        columns: 'itemId, first, rowid AS at',
        rowsAQuery: ROWS_A_QUERY,
      },
      rows => {
        for (const {itemId, first, at} of rows) {
          if (!rowIds.has(itemId)) rowIds.set(itemId, new Map());
          rowIds.get(itemId)?.set(first, at);
        }
      },
    );
    return rowIds;
  };
  const rowIds = () => (scanning ??= scan());

  const listAt = async (where: string, values: (string | number)[]) => {
    const [row] = await damaged
      .all<{body: string}>(`SELECT body FROM chunks WHERE ${where}`, values)
      .catch(() => []);
    return row?.body ? parsed<unknown[]>(`[${row.body}]`) : undefined;
  };

  const readChunk = async (id: string, first: number) => {
    const indexed = await listAt('itemId = ? AND first = ?', [id, first]);
    if (indexed) return indexed;
    const rowId = (await rowIds()).get(id)?.get(first);
    return rowId === undefined ? undefined : listAt('rowid = ?', [rowId]);
  };
  return {readChunk, rowIds};
};

/** The items of a damaged file, from their own rows or else from their other traces. */
export const findSurvivingItems = async (damaged: Sql) => {
  const entries = new Map<unknown, ItemEntry>();
  let areRowsSound = true;
  const isComplete =
    (await readSurvivors<Row>(
      damaged,
      {
        table: 'items',
        rowsAQuery: ROWS_A_QUERY,
      },
      rows => {
        for (const entry of rows.map(entryOfRow)) {
          if (entry) entries.set(entry.item.id, entry);
          else areRowsSound = false;
        }
      },
    )) && areRowsSound;

  // One page holds the rows of dozens of items, but the backup has drafted them too.
  if (!isComplete) {
    await readSurvivors<{draft: string}>(
      damaged,
      {table: 'backup_entries', columns: 'draft', rowsAQuery: ROWS_A_QUERY},
      async rows => {
        for (const {draft} of rows) {
          const entry = parsed<ItemEntry>(draft);
          const id = entry?.item?.id;
          if (!entry || !id || entries.has(id)) continue;
          // A recording goes on after its last draft.
          const [{last = 0} = {}] = await damaged
            .all<{last: number}>(
              'SELECT first + 1 AS last FROM chunks WHERE itemId = ? ORDER BY first DESC LIMIT 1',
              [id],
            )
            .catch(() => []);
          const vertexCount = Math.max(entry.vertexCount, last);
          entries.set(id, {...entry, vertexCount});
        }
      },
    );
  }

  const {readChunk, rowIds} = openChunks(damaged);

  /** Tracks and routes of which only the points are left. */
  const withoutRows = async (name: () => string) => {
    const found: ItemEntry[] = [];
    for (const [id, chunks] of isComplete ? [] : await rowIds()) {
      if (entries.has(id)) continue;
      const firsts = [...chunks.keys()];
      const last = Math.max(...firsts);
      const [point] = ((await readChunk(id, firsts[0])) ?? []) as TrackPoint[];
      if (point?.lat === undefined) continue;
      const base = newItemBase(id, name(), point.time ?? Date.now());
      const item: Item =
        point.segment === undefined
          ? {...base, kind: 'route', points: []}
          : {...base, kind: 'track', state: 'done', points: []};
      found.push({item, vertexCount: last + 1});
    }
    return found;
  };

  return {entries: [...entries.values()], isComplete, readChunk, withoutRows};
};

export type Survivors = Awaited<ReturnType<typeof findSurvivingItems>>;
