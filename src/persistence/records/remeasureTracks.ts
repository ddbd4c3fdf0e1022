import {createPacer} from '@/model/async/pacer';
import {pastDamage} from '@/persistence/records/findDamage';
import {addItemRows, type ItemRows} from '@/persistence/records/itemRows';
import {putPieces} from '@/persistence/records/putPieces';
import {readItems, readRevision} from '@/persistence/records/readItems';
import type {Database} from '@/services/database/types';

const remeasure = async (database: Database, id: string) => {
  const pace = createPacer();
  const revision = await readRevision(database);
  const [track] = await pastDamage(database, () =>
    readItems(database, [id], pace),
  );
  const rows: ItemRows = {items: [], chunks: [], pieces: []};
  if (track) await addItemRows(rows, track, pace);
  await database.transaction(async sql => {
    // The track may have been edited meanwhile, so it keeps its turn.
    if ((await readRevision(sql)) !== revision) return;
    await sql.run('DELETE FROM tracks_to_remeasure WHERE id = ?', [id]);
    if (!track) return;
    const [{distanceM, bounds}] = rows.items;
    await sql.run('UPDATE items SET distanceM = ?, bounds = ? WHERE id = ?', [
      distanceM,
      bounds,
      id,
    ]);
    await sql.run('DELETE FROM pieces WHERE itemId = ?', [id]);
    await putPieces(sql, rows.pieces);
  });
};

/**
 * Gives the tracks that a migration listed today's length and line, newest
 * first. Their points stay as they are. Tells whether there were any.
 */
export const remeasureTracks = async (database: Database) => {
  for (let hasAny = false; ; hasAny = true) {
    const [next] = await database.all<{id: string}>(
      'SELECT id FROM tracks_to_remeasure ORDER BY rowid DESC LIMIT 1',
    );
    if (!next) return hasAny;
    await remeasure(database, next.id);
  }
};
