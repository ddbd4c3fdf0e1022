import {createPacer} from '@/model/async/pacer';
import {UserError} from '@/model/errors/UserError';
import {boundsOf} from '@/model/geo/bounds';
import {unionOf} from '@/model/geo/union';
import {piecesOf} from '@/model/records/outlines';
import type {TrackProgress} from '@/model/records/RecordStore';
import type {Track, TrackPoint} from '@/model/records/types';
import {countChange} from '@/persistence/records/applyChange';
import {pastDamage} from '@/persistence/records/findDamage';
import {
  CHUNK_VERTICES,
  chunkBody,
  pieceRow,
  timeSpanOf,
} from '@/persistence/records/itemRows';
import {putPieces} from '@/persistence/records/putPieces';
import {readItems} from '@/persistence/records/readItems';
import type {Database, Sql} from '@/services/database/types';

type Stored = {state: Track['state']; vertices: number; bounds: string | null};

/** Fills the last chunk before it starts another. */
const appendChunks = async (
  sql: Sql,
  id: string,
  stored: number,
  points: TrackPoint[],
) => {
  for (let taken = 0; taken < points.length;) {
    const filled = (stored + taken) % CHUNK_VERTICES;
    const added = points.slice(taken, taken + CHUNK_VERTICES - filled);
    await sql.run(
      `INSERT INTO chunks (itemId, first, body) VALUES (?, ?, ?)
       ON CONFLICT DO UPDATE SET body = body || ',' || excluded.body`,
      [id, stored + taken - filled, chunkBody(added)],
    );
    taken += added.length;
  }
};

/** Tells whether the state changed. Only `finish` makes a track done. */
const append = async (
  sql: Sql,
  id: string,
  points: TrackPoint[],
  progress: TrackProgress,
) => {
  const [track] = await sql.all<Stored>(
    "SELECT state, vertices, bounds FROM items WHERE id = ? AND kind = 'track'",
    [id],
  );
  if (!track) throw new UserError('common.errors.gone');
  await appendChunks(sql, id, track.vertices, points);

  const boxes = track.bounds ? [JSON.parse(track.bounds)] : [];
  if (points.length > 0) boxes.push(boundsOf(points));
  const {startedAt, endedAt} = timeSpanOf(points);
  const state = progress.state === 'done' ? track.state : progress.state;
  await sql.run(
    `UPDATE items SET state = ?, distanceM = ?, vertices = ?, bounds = ?,
       startedAt = coalesce(startedAt, ?), endedAt = coalesce(?, endedAt)
     WHERE id = ?`,
    [
      state,
      progress.distanceM,
      track.vertices + points.length,
      boxes.length ? JSON.stringify(unionOf(boxes)) : null,
      startedAt,
      endedAt,
      id,
    ],
  );
  if (state !== track.state) await countChange(sql);
  return state !== track.state;
};

/** If the app dies in here, the track is still open and has every point. */
const finish = async (database: Database, id: string) => {
  const pace = createPacer();
  const [track] = await pastDamage(database, () =>
    readItems(database, [id], pace),
  );
  const rows = (await piecesOf(track, pace)).map(piece => pieceRow(id, piece));
  await database.transaction(async sql => {
    await sql.run('DELETE FROM pieces WHERE itemId = ?', [id]);
    await putPieces(sql, rows);
    await sql.run("UPDATE items SET state = 'done' WHERE id = ?", [id]);
    await countChange(sql);
  });
};

/** Tells whether the change was counted. */
export const extendTrack = async (
  database: Database,
  id: string,
  points: TrackPoint[],
  progress: TrackProgress,
) => {
  const hasNewState = await database.transaction(sql =>
    append(sql, id, points, progress),
  );
  if (progress.state !== 'done') return hasNewState;
  await finish(database, id);
  return true;
};
