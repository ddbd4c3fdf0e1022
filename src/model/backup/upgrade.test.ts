import {gunzipSync} from 'node:zlib';

import {createMemorySecureStore} from '@/model/entitlement/memorySecureStore';
import {createRecordStore} from '@/persistence/records/createRecordStore';
import {RECORD_MIGRATIONS} from '@/persistence/records/migrations';
import {createDatabase} from '@/services/database/createDatabase';
import {
  aServerOfFirstRelease,
  contentsOf,
  launchDevice,
  PLAIN_CODE,
  RESTORED_FROZEN,
  type MemoryServer,
} from '@testing/backupDevice';
import {readFrozen} from '@testing/frozenRecords';
import {openMemoryRecords} from '@testing/items';
import {openMemoryConnection} from '@testing/memoryDatabase';

let server: MemoryServer;

beforeEach(async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  server = await aServerOfFirstRelease(2);
});
afterEach(() => jest.useRealTimers());

const firstReleaseRecords = async () => {
  const file = gunzipSync(await readFrozen('records-1.db.gz'));
  return createRecordStore(
    createDatabase(() => openMemoryConnection(file), RECORD_MIGRATIONS),
  );
};

/** With the first release's settings, and no photo files. */
const anUpgradedPhone = async (records = firstReleaseRecords()) => {
  const secureStore = createMemorySecureStore();
  await secureStore.set('userId', PLAIN_CODE);
  const userId = PLAIN_CODE.slice(0, 8);
  return launchDevice(server, {
    records: await records,
    secureStore,
    plainLedger: () => ({userId, version: '1', revision: 1, lastBackupAt: 1}),
  });
};

const plainFiles = () =>
  [...server.archives.keys(), ...server.photos.keys()].filter(name =>
    name.startsWith(PLAIN_CODE),
  );

const expectMoved = async () => {
  expect(plainFiles()).toEqual([]);
  const witness = launchDevice(server);
  await witness.restore(PLAIN_CODE);
  expect(await contentsOf(witness)).toEqual(RESTORED_FROZEN);
};

it('an upgraded app moves its backup by itself, and leaves no readable copy', async () => {
  const phone = await anUpgradedPhone();
  await phone.backUpNow();
  expect(phone.state).toMatchObject({state: 'idle', hasChanges: false});
  await expectMoved();
});

it('so does one that restores with an old code', async () => {
  const phone = launchDevice(server);
  await phone.restore(PLAIN_CODE);
  await phone.backUpNow();
  await expectMoved();
});

it('the old backup stays until the last photo has moved, and both restore', async () => {
  const cutOff = {
    ...server,
    putPhoto: (...call: Parameters<MemoryServer['putPhoto']>) =>
      call[1].endsWith('.part')
        ? server.putPhoto(...call)
        : Promise.reject(new Error()),
  };
  const phone = await anUpgradedPhone();
  phone.allow(false);
  await launchDevice(cutOff, phone).backUpNow();
  expect([server.archives.size, plainFiles().length]).toEqual([2, 3]);

  const next = launchDevice(server);
  expect(await next.restore(PLAIN_CODE)).toMatchObject({
    photos: 2,
    missingPhotos: 0,
  });
  await next.backUpNow();
  await expectMoved();
});

it('an old backup that another device has written is merged before it goes', async () => {
  const phone = await anUpgradedPhone();
  server.archives.get(PLAIN_CODE)!.version = '2';
  await phone.backUpNow();
  expect([phone.state.problem, server.archives.size]).toEqual(['changed', 1]);
  expect(await phone.restore()).toMatchObject({items: 0});
  await phone.backUpNow();
  await expectMoved();
});

it('old settings do not vouch for records that are gone', async () => {
  const phone = await anUpgradedPhone(Promise.resolve(openMemoryRecords()));
  await phone.backUpNow();
  expect(phone.state.problem).toBe('changed');
  expect(plainFiles()).toHaveLength(3);
});
