import {gunzipSync, gzipSync} from 'node:zlib';

import {newItemBase} from '@/model/records/newItem';
import {createRecordStore} from '@/persistence/records/createRecordStore';
import {RECORD_MIGRATIONS} from '@/persistence/records/migrations';
import {createDatabase} from '@/services/database/createDatabase';
import {through} from '@testing/following';
import {FROZEN_RECORDS, readFrozen} from '@testing/frozenRecords';
import {aPoint} from '@testing/items';
import {openMemoryConnection} from '@testing/memoryDatabase';
import {fixesAlong} from '@testing/walks';

const TAKAO = {west: 139, south: 35, east: 140, north: 36};
const VERSIONS = RECORD_MIGRATIONS.map((_, at) => at + 1);

const open = async (contents?: Uint8Array) => {
  const file = await openMemoryConnection(contents);
  const database = createDatabase(async () => file, RECORD_MIGRATIONS);
  return {file, database, records: createRecordStore(database)};
};

const writeToday = async () => {
  const today = await open();
  await today.records.apply(FROZEN_RECORDS);
  return today;
};

describe.each(VERSIONS)('a database that was written as version %i', number => {
  const openFrozen = async () => {
    const packed = await readFrozen(`records-${number}.db.gz`, async () =>
      gzipSync((await writeToday()).file.toFile()),
    );
    return open(gunzipSync(packed));
  };

  it('gives back every record', async () => {
    const {records} = await openFrozen();
    expect({
      items: await records.getTrees(),
      photos: await records.photos(),
      palettes: await records.palettes(),
    }).toEqual(FROZEN_RECORDS);
  });

  it('lists, finds and draws them', async () => {
    const {records} = await openFrozen();
    expect(await records.list({nameContains: 'たかお'})).toMatchObject([
      {id: 'hut'},
    ]);
    expect(await records.list({ids: ['walk']})).toMatchObject([
      {distanceM: expect.closeTo(5432, 0), bounds: {south: 35.62}},
    ]);
    for (const zoom of [3, 12, 18]) {
      const drawn = new Set(
        (await records.outlines(TAKAO, zoom)).map(o => o.id),
      );
      expect([...drawn]).toEqual(['hut', 'plan', 'survey', 'walk']);
    }
  });

  it('takes new records, and more of its open track', async () => {
    const {records} = await openFrozen();
    await records.apply({items: [aPoint('new')], remove: ['hut']});
    const fix = {lat: 35, lon: 139, segment: 1};
    await records.extendTrack('open', [fix], {state: 'done', distanceM: 1});
    expect(await records.get('open')).toHaveProperty('points.1', fix);
    expect(await records.photos()).toEqual([]);
  });

  // Fails when a migration is edited in place of a new one being added.
  it('ends with the same tables as a new one', async () => {
    const schema = 'SELECT name, sql FROM sqlite_master ORDER BY name';
    expect(await (await openFrozen()).database.all(schema)).toEqual(
      await (await open()).database.all(schema),
    );
  });
});

it('takes a wild fix out of an old track’s length and line, once, and keeps the point', async () => {
  const file = await openMemoryConnection();
  const old = createDatabase(async () => file, RECORD_MIGRATIONS.slice(0, 2));
  const points = fixesAlong(through(0, 0, 0, 500)).map((fix, second) => ({
    ...fix,
    ...(second === 200 && {lat: 0, lon: 0}),
    segment: 0,
  }));
  const track = newItemBase('old', 'Old', 0);
  // A route's length and line are still the plain sum that a track's were.
  await createRecordStore(old).apply({
    items: [{...track, kind: 'route', points}],
  });
  await file.exec("UPDATE items SET kind = 'track', state = 'done'");

  const {records} = await open(file.toFile());
  const gulfOfGuinea = {west: -1, south: -1, east: 1, north: 1};
  expect(await records.outlines(gulfOfGuinea, 8)).not.toEqual([]);
  const onChange = jest.fn();
  records.onChange(onChange);
  await records.remeasureOldTracks();
  await records.remeasureOldTracks();

  expect(onChange).toHaveBeenCalledTimes(1);
  expect(await records.list({ids: ['old']})).toMatchObject([
    {distanceM: expect.closeTo(500, -1), bounds: {south: expect.closeTo(35.6)}},
  ]);
  expect(await records.outlines(gulfOfGuinea, 8)).toEqual([]);
  expect(await records.outlines(TAKAO, 8)).toHaveLength(1);
  expect(await records.get('old')).toMatchObject({points});
});
