import type {JobStore} from '@/model/downloads/types';
import type {Database} from '@/services/database/types';

export const createJobStore = (database: Database): JobStore => ({
  list: async () =>
    (
      await database.all<{job: string}>(
        'SELECT job FROM downloads ORDER BY rowid',
      )
    ).map(row => JSON.parse(row.job)),
  save: job =>
    database.run(
      `INSERT INTO downloads VALUES (?, ?)
       ON CONFLICT (id) DO UPDATE SET job = excluded.job`,
      [job.id, JSON.stringify(job)],
    ),
  remove: id => database.run('DELETE FROM downloads WHERE id = ?', [id]),
});
