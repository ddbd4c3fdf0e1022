import type {RecordStore} from '@/model/records/RecordStore';
import type {Track} from '@/model/records/types';
import {RECORD_MIGRATIONS} from '@/persistence/records/migrations';
import {createDatabase} from '@/services/database/createDatabase';
import {aSavedSpool, aTrack, recordsOn, walkOf} from '@testing/items';
import {openMemoryConnection} from '@testing/memoryDatabase';

const RECORDING = {state: 'recording', distanceM: 12} as const;
const FIXES = walkOf(4);

const fixesIn = async (records: RecordStore) =>
  ((await records.get('walk')) as Track).points;

/** A recording has taken one fix before an import, and two in the middle of it. */
const recordDuringImport = async () => {
  const file = await openMemoryConnection();
  const spool = aSavedSpool();
  let reachMiddle = () => {};
  const middle = new Promise<void>(resolve => (reachMiddle = resolve));
  let goOn: (failure?: Promise<void>) => void = () => {};
  const run: typeof file.run = async (sql, values) => {
    await file.run(sql, values);
    if (!sql.includes('INTO chunks') || !values?.includes('import')) return;
    reachMiddle();
    await new Promise<void>(resolve => (goOn = resolve));
  };
  const records = recordsOn(
    createDatabase(async () => ({...file, run}), RECORD_MIGRATIONS),
    spool,
  );
  await records.apply({
    items: [aTrack('walk', {state: 'recording', points: []})],
  });
  await records.extendTrack('walk', [FIXES[0]], RECORDING);
  const importing = records.apply({items: [aTrack('import')]});
  await middle;
  await records.extendTrack('walk', [FIXES[1]], RECORDING);
  await records.extendTrack('walk', [FIXES[2]], RECORDING);

  const relaunch = async () => {
    await file.exec('ROLLBACK').catch(() => {});
    return recordsOn(
      createDatabase(async () => file, RECORD_MIGRATIONS),
      spool,
    );
  };
  return {records, spool, importing, goOn, relaunch};
};

it('keeps the fixes, and none of the import, when the app is killed in it', async () => {
  const {relaunch} = await recordDuringImport();
  const records = await relaunch();
  expect(await fixesIn(records)).toEqual(FIXES.slice(0, 3));
  expect(await records.list()).toMatchObject([{id: 'walk'}]);
});

it('keeps the fixes in order once the import is in', async () => {
  const {records, spool, importing, goOn} = await recordDuringImport();
  goOn();
  await importing;
  await records.extendTrack('walk', [FIXES[3]], {...RECORDING, state: 'done'});
  expect(await fixesIn(records)).toEqual(FIXES);
  expect(await records.list()).toHaveLength(2);
  expect(spool.load()).toEqual([]);
});

it('keeps the fixes when the import fails', async () => {
  const {records, importing, goOn} = await recordDuringImport();
  goOn(Promise.reject(new Error('disk full')));
  await expect(importing).rejects.toThrow('disk full');
  expect(await fixesIn(records)).toEqual(FIXES.slice(0, 3));
  expect(await records.list()).toHaveLength(1);
});

it('stores no fix twice when the app is killed just after moving them in', async () => {
  const {records, spool, goOn, relaunch} = await recordDuringImport();
  const spooled = spool.load();
  goOn();
  await records.list();
  spool.save(spooled);
  expect(await fixesIn(await relaunch())).toEqual(FIXES.slice(0, 3));
});
