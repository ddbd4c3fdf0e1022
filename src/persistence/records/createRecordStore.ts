import {createNanoEvents} from 'nanoevents';

import {createPacer, type Job} from '@/model/async/pacer';
import type {RecordChange, RecordStore} from '@/model/records/RecordStore';
import type {Photo} from '@/model/records/types';
import {applyChange, type Around} from '@/persistence/records/applyChange';
import {createBackupStore} from '@/persistence/records/backup/createBackupStore';
import {extendTrack} from '@/persistence/records/extendTrack';
import {pastDamage} from '@/persistence/records/findDamage';
import {
  listItems,
  readEach,
  readItems,
  readRevision,
  readTrees,
} from '@/persistence/records/readItems';
import {readOutlines} from '@/persistence/records/readOutlines';
import {remeasureTracks} from '@/persistence/records/remeasureTracks';
import {withoutNulls, withTree, type Row} from '@/persistence/records/sql';
import type {Database} from '@/services/database/types';

/** The database is opened with `RECORD_MIGRATIONS`. */
export const createRecordStore = (database: Database) => {
  const events = createNanoEvents<{change: () => void}>();
  let changesUnderWay = 0;

  const read = <Result>(work: () => Promise<Result>) =>
    pastDamage(database, work);
  const announceChange = () => events.emit('change');

  const apply = async (change: RecordChange, job?: Job, around?: Around) => {
    changesUnderWay++;
    await applyChange(database, change, job, around).finally(
      () => changesUnderWay--,
    );
    announceChange();
  };

  const records: RecordStore = {
    list: query => read(() => listItems(database, query)),
    get: async id =>
      (await read(() => readItems(database, [id], createPacer())))[0],
    getTrees: (ids, job) => read(() => readTrees(database, ids, job)),
    readEach: (ids, take) => readEach(database, ids, take),
    outlines: (...view) => read(() => readOutlines(database, ...view)),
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
    palettes: () =>
      read(async () => {
        const rows = await database.all<{body: string}>(
          'SELECT body FROM palettes ORDER BY rowid',
        );
        return rows.map(row => JSON.parse(row.body));
      }),
    apply,
    isChanging: () => changesUnderWay > 0,
    extendTrack: async (id, points, progress) => {
      if (await extendTrack(database, id, points, progress)) {
        announceChange();
      }
    },
    revision: () => readRevision(database),
    onChange: listener => events.on('change', listener),
  };
  return {
    ...records,
    announceChange,
    async remeasureOldTracks() {
      if (await remeasureTracks(database)) announceChange();
    },
    forBackup: createBackupStore(database, apply),
  };
};
