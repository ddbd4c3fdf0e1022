import type {TrackProgress} from '@/model/records/RecordStore';
import type {TrackPoint} from '@/model/records/types';
import {appendPoints} from '@/persistence/records/extendTrack';
import {IS_OPEN} from '@/persistence/records/sql';
import type {Database, Sql} from '@/services/database/types';

type Entry = {
  id: string;
  trackId: string;
  points: TrackPoint[];
  progress: TrackProgress;
};

/** Storage outside the database, which outlives the app once `save` returns. */
export type SavedSpool = {load(): Entry[]; save(entries: Entry[]): void};

/**
 * A large import holds the database for seconds, as it is one transaction.
 * Fixes are saved beside it meanwhile, and move in as soon as it is free, or
 * at the next launch.
 */
export const createFixSpool = (database: Database, saved: SavedSpool) => {
  let entries = saved.load();

  const keep = (next: Entry[]) => {
    saved.save(next);
    entries = next;
  };

  const moveIn = async (sql: Sql, spooled: Entry[]) => {
    const [{lastSpooledId}] = await sql.all<{lastSpooledId: string | null}>(
      'SELECT lastSpooledId FROM revision',
    );
    // The app may have died after it moved some in and before it forgot them.
    const first = spooled.findIndex(({id}) => id === lastSpooledId) + 1;
    for (const {id, trackId, points, progress} of spooled.slice(first)) {
      const open = await sql.all(
        `SELECT 1 FROM items WHERE id = ? AND ${IS_OPEN}`,
        [trackId],
      );
      if (open.length > 0) await appendPoints(sql, trackId, points, progress);
      await sql.run('UPDATE revision SET lastSpooledId = ?', [id]);
    }
  };

  /** Runs a transaction that begins by moving the spool in, so fixes keep their order. */
  const afterEmptying = async <Result>(work: (sql: Sql) => Promise<Result>) => {
    let spooled: Entry[] = [];
    const result = await database.transaction(async sql => {
      spooled = entries;
      if (spooled.length > 0) await moveIn(sql, spooled);
      return work(sql);
    });
    if (spooled.length > 0) keep(entries.filter(one => !spooled.includes(one)));
    return result;
  };

  // If this fails they stay, and the track's next write tries again and reports it.
  const emptyWhenFree = () =>
    void afterEmptying(async () => {}).catch(() => {});
  if (entries.length > 0) emptyWhenFree();

  return {
    afterEmptying,
    add: (trackId: string, points: TrackPoint[], progress: TrackProgress) => {
      const id = `${Date.now()}-${Math.random()}`;
      keep([...entries, {id, trackId, points: [...points], progress}]);
      emptyWhenFree();
    },
  };
};
