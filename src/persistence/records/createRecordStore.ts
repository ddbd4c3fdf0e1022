import {createNanoEvents} from 'nanoevents';

import {createPacer} from '@/model/async/pacer';
import type {RecordStore} from '@/model/records/RecordStore';
import type {Photo} from '@/model/records/types';
import {applyChange} from '@/persistence/records/applyChange';
import {extendTrack} from '@/persistence/records/extendTrack';
import {
  listItems,
  readEach,
  readItems,
  readRevision,
  readTrees,
} from '@/persistence/records/readItems';
import {readOutlines} from '@/persistence/records/readOutlines';
import {withoutNulls, withTree, type Row} from '@/persistence/records/sql';
import type {Database} from '@/services/database/types';

/** The database is opened with `RECORD_MIGRATIONS`. */
export const createRecordStore = (database: Database): RecordStore => {
  const events = createNanoEvents<{change: () => void}>();
  let changesUnderWay = 0;

  return {
    list: query => listItems(database, query),
    get: async id => (await readItems(database, [id], createPacer()))[0],
    getTrees: (ids, job) => readTrees(database, ids, job),
    readEach: (ids, take) => readEach(database, ids, take),
    outlines: (...view) => readOutlines(database, ...view),
    countInside: async folderId => {
      const [{count}] = await database.all<{count: number}>(
        `${withTree('folderId = ?')}
         SELECT count(*) AS count FROM tree JOIN items USING (id)
         WHERE coalesce(state, 'done') = 'done'`,
        [folderId],
      );
      return count;
    },
    photos: async pointId => {
      const rows = await database.all<Row>(
        `SELECT * FROM photos ${pointId ? 'WHERE pointId = ?' : ''} ORDER BY rowid`,
        pointId ? [pointId] : [],
      );
      return rows.map(withoutNulls<Photo>);
    },
    palettes: async () => {
      const rows = await database.all<{body: string}>(
        'SELECT body FROM palettes ORDER BY rowid',
      );
      return rows.map(row => JSON.parse(row.body));
    },
    apply: async (change, job) => {
      changesUnderWay++;
      await applyChange(database, change, job).finally(() => changesUnderWay--);
      events.emit('change');
    },
    isChanging: () => changesUnderWay > 0,
    extendTrack: async (id, points, progress) => {
      if (await extendTrack(database, id, points, progress)) {
        events.emit('change');
      }
    },
    revision: () => readRevision(database),
    onChange: listener => events.on('change', listener),
  };
};
