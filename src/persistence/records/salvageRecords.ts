import {fillIn, type ItemEntry} from '@/model/backup/entries';
import type {Damage} from '@/model/backup/types';
import {UserError} from '@/model/errors/UserError';
import {batchesOf} from '@/model/records/batches';
import type {Item, Photo, TrackPoint} from '@/model/records/types';
import type {Palette} from '@/model/relief/types';
import {applyChange} from '@/persistence/records/applyChange';
import {CHUNK_VERTICES} from '@/persistence/records/itemRows';
import {listItems} from '@/persistence/records/readItems';
import {withoutNulls, type Row} from '@/persistence/records/sql';
import {
  findSurvivingItems,
  parsed,
  type Survivors,
} from '@/persistence/records/survivingItems';
import {readSurvivors} from '@/services/database/readSurvivors';
import type {Database, Salvage, Sql} from '@/services/database/types';

const VERTICES_A_CHANGE = 5000;
const ITEM_WEIGHT = 50;
/** The copy is as large as the file, and must not fill the disk under a recording. */
const SPARED_BYTES = 50_000_000;

type Ports = {
  /** For a track or route of which only the points were found. */
  nameOfUnknown(): string;
  /** Called as items return, which for a large file takes minutes. */
  onProgress(): void;
  freeBytes(): Promise<number>;
};

const weigh = ({vertexCount}: ItemEntry) => vertexCount + ITEM_WEIGHT;

const isOpen = ({item}: ItemEntry) =>
  item.kind === 'track' && item.state !== 'done';

/** What can be rebuilt of an item. Only a line is of use in part. */
const rebuild = async (
  entry: ItemEntry,
  readChunk: Survivors['readChunk'],
): Promise<{item?: Item; isWhole: boolean}> => {
  const {item, vertexCount} = entry;
  const vertices: unknown[] = [];
  let gaps = 0;
  for (let first = 0; first < vertexCount; first += CHUNK_VERTICES) {
    const chunk = await readChunk(item.id, first);
    if (!chunk) gaps++;
    for (const vertex of chunk ?? []) {
      // No line is drawn or measured across what was lost.
      if (item.kind === 'track') (vertex as TrackPoint).segment += gaps;
      vertices.push(vertex);
    }
  }
  const isUseful =
    gaps === 0 || isOpen(entry) || ('points' in item && vertices.length > 0);
  const isWhole = gaps === 0 && vertices.length >= vertexCount;
  return {item: isUseful ? fillIn(entry, vertices) : undefined, isWhole};
};

const idsIn = async (sql: Sql, table: string) =>
  new Set(
    (await sql.all<{id: string}>(`SELECT id FROM ${table}`)).map(({id}) => id),
  );

/** Tells whether both tables read without an error. */
const copyPhotosAndPalettes = async (damaged: Sql, fresh: Database) => {
  const items = await idsIn(fresh, 'items');
  const arePhotosWhole = await readSurvivors<Row>(
    damaged,
    {table: 'photos'},
    rows => {
      const photos = rows
        .map(withoutNulls<Photo>)
        .filter(({id, pointId, path}) => id && path && items.has(pointId));
      return applyChange(fresh, {photos});
    },
  );
  const held = await idsIn(fresh, 'palettes');
  const palettes: (Palette | undefined)[] = [];
  const arePalettesWhole = await readSurvivors<{body: string}>(
    damaged,
    {table: 'palettes'},
    rows => void palettes.push(...rows.map(({body}) => parsed<Palette>(body))),
  );
  const read = palettes.filter(palette => palette !== undefined);
  await applyChange(fresh, {palettes: read.filter(({id}) => !held.has(id))});
  return arePhotosWhole && arePalettesWhole && read.length === palettes.length;
};

/**
 * Copies every record that reads, each through the same code as a new one. The
 * backup's ledger is left behind, so the result never replaces a backup unasked.
 */
export const salvageRecords = async (
  {damaged, fresh, letOthersIn}: Parameters<Salvage>[0],
  {nameOfUnknown, onProgress, freeBytes}: Ports,
): Promise<Damage> => {
  const survivors = await findSurvivingItems(damaged);
  const damage: Damage = {
    kept: 0,
    partlyKept: [],
    lost: [],
    mayHaveLostMore: !survivors.isComplete,
  };

  const copy = async (batch: ItemEntry[]) => {
    // An earlier try, or the recording itself, may have stored some.
    const ids = batch.map(({item}) => item.id);
    const held = new Set((await listItems(fresh, {ids})).map(({id}) => id));
    const items: Item[] = [];
    for (const entry of batch) {
      const {item, isWhole} = held.has(entry.item.id)
        ? {item: undefined, isWhole: true}
        : await rebuild(entry, survivors.readChunk);
      if (isWhole) damage.kept++;
      else damage[item ? 'partlyKept' : 'lost'].push(entry.item.name);
      if (item) items.push(item);
    }
    // A folder may have been lost, or removed since others were let in.
    const folders = await fresh.all<{id: string}>(
      "SELECT id FROM items WHERE kind = 'folder'",
    );
    const known = new Set([...folders, ...items].map(({id}) => id));
    for (const item of items) {
      if (item.folderId && !known.has(item.folderId)) item.folderId = null;
    }
    await applyChange(fresh, {items});
    onProgress();
  };

  const entries = survivors.entries.sort(
    (a, b) => b.item.createdAt - a.item.createdAt,
  );
  const isFolder = ({item}: ItemEntry) => item.kind === 'folder';
  // In one change, since they come in no order.
  await copy(entries.filter(isFolder));
  await copy(entries.filter(isOpen));
  // A recording can now start or go on.
  letOthersIn();

  for (const entry of await survivors.withoutRows(nameOfUnknown)) {
    entries.push(entry);
  }
  const rest = entries.filter(entry => !isFolder(entry) && !isOpen(entry));
  for (const batch of batchesOf(rest, VERTICES_A_CHANGE, weigh)) {
    if ((await freeBytes()) < SPARED_BYTES) {
      throw new UserError('account.damage.no_room');
    }
    await copy(batch);
  }
  if (!(await copyPhotosAndPalettes(damaged, fresh))) {
    damage.mayHaveLostMore = true;
  }
  onProgress();
  return damage;
};
