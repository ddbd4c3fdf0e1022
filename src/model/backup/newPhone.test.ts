import {createMemoryServer} from '@/model/backup/memoryServer';
import {
  addPhoto,
  addPoint,
  aUsedPhone,
  contentsOf,
  launchDevice,
  type Device,
  type MemoryServer,
} from '@testing/backupDevice';

let server: MemoryServer;

beforeEach(() => {
  server = createMemoryServer();
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
});
afterEach(() => jest.useRealTimers());

/** Android's transfer carries everything but the secure store. */
const transfer = async (old: Device) => {
  old.allow(false);
  const phone = launchDevice(server, {records: old.records, files: old.files});
  await phone.backUpNow();
  return phone;
};

const expectBackupOf = async (phone: Device) => {
  const witness = launchDevice(server);
  expect(await witness.restore(phone.state.userId!)).toMatchObject({
    missingItems: 0,
    missingPhotos: 0,
  });
  expect(await contentsOf(witness)).toEqual(await contentsOf(phone));
  expect(witness.files).toEqual(phone.files);
};

it('a transferred phone says that its code is new, and uploads everything under it', async () => {
  const old = await aUsedPhone(server);
  const phone = await transfer(old);
  expect(phone.state).toMatchObject({state: 'idle', hasChanges: false});
  expect(phone.state.userId).not.toBe(old.state.userId);
  expect(old.onCodeReplaced).not.toHaveBeenCalled();
  expect(phone.onCodeReplaced).toHaveBeenCalledTimes(1);
  await expectBackupOf(phone);
});

it('Restore with the old code duplicates nothing, whatever was edited since', async () => {
  const old = await aUsedPhone(server);
  const code = old.state.userId!;
  await old.records.apply({edits: [{id: 'walk', name: 'Not yet sent'}]});
  const phone = await transfer(old);
  await phone.records.apply({edits: [{id: 'hut', note: 'Closed in winter'}]});
  await addPoint(phone, 'spring');
  await addPhoto(phone, 'stove');
  await phone.backUpNow();
  const contents = await contentsOf(phone);

  expect(await phone.restore(code)).toMatchObject({items: 0, photos: 0});
  expect(await contentsOf(phone)).toEqual(contents);
  await phone.backUpNow();
  expect(phone.state).toMatchObject({userId: code, hasChanges: false});
  await expectBackupOf(phone);
});

it('what the old phone sent after the transfer is not taken for an older version', async () => {
  const old = await aUsedPhone(server);
  const code = old.state.userId!;
  const stillInUse = launchDevice(server);
  await stillInUse.restore(code);
  const phone = await transfer(old);
  await stillInUse.records.apply({edits: [{id: 'hut', name: 'Lodge'}]});
  await stillInUse.backUpNow();

  await phone.restore(code);
  expect(await phone.names()).toEqual(
    expect.arrayContaining(['hut', 'Lodge copy']),
  );
});
