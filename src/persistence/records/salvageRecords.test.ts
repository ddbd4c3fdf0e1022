import {createMemoryServer} from '@/model/backup/memoryServer';
import type {Damage} from '@/model/backup/types';
import type {Item} from '@/model/records/types';
import {createRecordStore} from '@/persistence/records/createRecordStore';
import {RECORD_MIGRATIONS} from '@/persistence/records/migrations';
import {salvageRecords} from '@/persistence/records/salvageRecords';
import {createDatabase} from '@/services/database/createDatabase';
import {addPhoto, contentsOf, launchDevice} from '@testing/backupDevice';
import {damagedCopies, openRecoverable} from '@testing/damage';
import {aFolder, aPoint, aTrack, walkOf} from '@testing/items';
import {openMemoryConnection} from '@testing/memoryDatabase';

const WORLD = {west: -180, south: -80, east: 180, north: 80};
const ITEMS: Item[] = [
  aFolder('trips'),
  aPoint('hut', {folderId: 'trips'}),
  ...Array.from({length: 8}, (_, at) =>
    aTrack(`walk ${at}`, {
      folderId: 'trips',
      points: walkOf(600, 35 + at / 10),
    }),
  ),
];

const server = createMemoryServer();
let file: Uint8Array;
let before: Awaited<ReturnType<typeof contentsOf>>;
let used: ReturnType<typeof launchDevice>;

beforeAll(async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  const connection = await openMemoryConnection();
  const records = createRecordStore(
    createDatabase(async () => connection, RECORD_MIGRATIONS),
  );
  used = launchDevice(server, {records});
  for (const item of ITEMS) await records.apply({items: [item]});
  await addPhoto(used, 'door');
  await used.backUpNow();
  [file, before] = [connection.toFile(), await contentsOf(used)];
});
afterAll(() => jest.useRealTimers());

const launch = (bytes: Uint8Array, freeBytes = async () => Infinity) => {
  const told: Damage[] = [];
  const ports = {
    nameOfUnknown: () => 'Recovered',
    onProgress: () => {},
    freeBytes,
  };
  const {database, salvaged} = openRecoverable(
    bytes,
    RECORD_MIGRATIONS,
    async files => void told.push(await salvageRecords(files, ports)),
  );
  const records = createRecordStore(database);
  const phone = launchDevice(server, {
    ...used,
    records,
    salvageEnded: salvaged,
  });
  return {...phone, told, salvaged};
};

/** What the app does with its records, so that any damage is met. */
const readAll = async ({records, salvaged}: ReturnType<typeof launch>) => {
  await records.outlines(WORLD, 18);
  await records.getTrees();
  await salvaged();
  return contentsOf({records});
};

const zeroed = (find: (page: Buffer, at: number) => boolean) => {
  const bytes = Buffer.from(file);
  const pages = Array.from({length: bytes.length / 4096}, (_, at) =>
    bytes.subarray(at * 4096, (at + 1) * 4096),
  );
  pages.find(find)!.fill(0);
  return bytes;
};

it.each(Array.from({length: 20}, (_, at) => at))(
  'with damage at place %i, the app records, says what it kept, and restores the rest',
  async place => {
    const phone = launch(damagedCopies(file)[place].bytes);
    await phone.records.apply({items: [aTrack('now', {state: 'recording'})]});
    await phone.records.extendTrack('now', walkOf(3), {
      state: 'done',
      distanceM: 1,
    });
    expect(await phone.records.get('now')).toHaveProperty('points.length', 13);
    await phone.records.apply({remove: ['now']});

    const {items} = await readAll(phone);
    const whole = ITEMS.filter(item =>
      items.some(
        kept =>
          JSON.stringify(kept) ===
          JSON.stringify(before.items.find(({id}) => id === item.id)),
      ),
    );
    const [damage] = phone.told;
    if (!damage) return expect(whole).toEqual(ITEMS);
    expect(damage.kept).toBeGreaterThanOrEqual(whole.length);
    const named = [...damage.partlyKept, ...damage.lost];
    if (!damage.mayHaveLostMore) {
      expect(
        ITEMS.filter(item => !whole.includes(item))
          .map(({name}) => name)
          .sort(),
      ).toEqual(named.sort());
    }

    server.calls.length = 0;
    await phone.backUpNow();
    expect(phone.state.problem).toBe('changed');
    expect(server.calls).not.toContain('putArchive');
    await phone.restore();
    phone.allow(false);
    expect(await contentsOf(phone)).toEqual(before);
  },
);

it('one bad page costs a stretch of one track, which can then be deleted', async () => {
  const lat = String(walkOf(600, 35.3)[300].lat);
  const phone = launch(zeroed(page => page.includes(lat)));
  await readAll(phone);
  expect(phone.told).toEqual([
    {kept: 9, partlyKept: ['walk 3'], lost: [], mayHaveLostMore: false},
  ]);
  const track = await phone.records.get('walk 3');
  expect(track).toHaveProperty('points.length', 350);
  expect(track).toHaveProperty('points.250.segment', 1);
  await phone.records.apply({remove: ['walk 3']});
});

it('damage that SQLite does not notice is never uploaded', async () => {
  // The last page of a long value points to no other, and has no checksum.
  const phone = launch(
    zeroed(page => page.readUInt32BE(0) === 0 && page.includes('"segment"')),
  );
  await phone.records.forBackup.noteNewVertices('walk 0');
  server.calls.length = 0;
  await phone.backUpNow();
  expect(phone.told).toMatchObject([{partlyKept: ['walk 0']}]);
  expect(server.calls.filter(call => call.startsWith('put'))).toEqual([]);
  phone.allow(false);
});

it('items whose rows are lost are rebuilt from their drafts', async () => {
  const phone = launch(zeroed(page => page.includes('walk 3walk 3')));
  expect((await readAll(phone)).items).toEqual(before.items);
  expect(phone.told).toMatchObject([{kept: 10, mayHaveLostMore: true}]);
});

it('stops before it fills the disk, and leaves room to record', async () => {
  const phone = launch(file.slice(0, -4096), async () => 1e6);
  phone.allow(false);
  await expect(phone.salvaged()).rejects.toThrow('no_room');
  await phone.records.apply({items: [aTrack('now', {state: 'recording'})]});
  expect(await phone.names()).toEqual(['now', 'trips']);
});
