import {createMemoryServer} from '@/model/backup/memoryServer';
import {BackupError} from '@/model/backup/types';
import {
  addPhoto,
  addPoint,
  aUsedPhone,
  contentsOf,
  launchDevice,
  type MemoryServer,
} from '@testing/backupDevice';
import {aTrack, walkOf} from '@testing/items';

const NOTHING = {items: [], photos: [], palettes: []};
const WORLD = {west: -180, south: -80, east: 180, north: 80};

let server: MemoryServer;
const sent = (call: string) => server.calls.filter(c => c === call).length;

beforeEach(() => {
  server = createMemoryServer();
  // A still date keeps the pacer from waiting on a timer.
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
});
afterEach(() => jest.useRealTimers());

/** Runs `meet` before each photo is fetched, which is after every item. */
const meetingPhotos = (meet: () => Promise<unknown>): MemoryServer => ({
  ...server,
  getPhoto: async (userId, key) => {
    if (!key.endsWith('.part')) await meet();
    return server.getPhoto(userId, key);
  },
});

it('brings everything back by code, and carries on under it', async () => {
  const old = await aUsedPhone(server);
  const phone = launchDevice(server);
  await phone.restore(old.state.userId!);
  expect(await contentsOf(phone)).toEqual(await contentsOf(old));
  expect(phone.files).toEqual(old.files);
  expect(await phone.records.outlines(WORLD, 14)).toHaveLength(
    (await old.records.outlines(WORLD, 14)).length,
  );
  expect(phone.recalled).toEqual([1234]);
  await phone.backUpNow();
  expect(sent('putArchive')).toBe(0);
  await addPoint(phone, 'new');
  await launchDevice(server, phone).backUpNow();
  // The one file is the page that lists the new point.
  expect([sent('putArchive'), sent('putPhoto')]).toEqual([1, 1]);
  expect(server.archives.size).toBe(1);
});

it('brings back what was deleted, and leaves what was edited', async () => {
  const phone = await aUsedPhone(server);
  await phone.records.apply({
    items: [aTrack('walk', {points: walkOf(599)})],
    edits: [{id: 'hut', name: 'Lodge', folderId: null}],
    remove: ['plan', 'door'],
  });
  expect(await phone.restore()).toMatchObject({items: 1, photos: 1});
  expect((await phone.names()).join()).toBe('Lodge,plan,trips,walk');
  expect(await phone.records.get('walk')).toHaveProperty('points.length', 599);
  expect(phone.state.hasChanges).toBe(true);
});

it('closes a track that was archived in mid-walk', async () => {
  const old = await aUsedPhone(server);
  await old.records.apply({items: [aTrack('now', {state: 'recording'})]});
  await old.backUpNow();
  await old.restore();
  expect(await old.records.get('now')).toMatchObject({state: 'recording'});
  const phone = launchDevice(server);
  await phone.restore(old.state.userId!);
  expect(await phone.records.get('now')).toMatchObject({state: 'done'});
});

it('shows nothing until all has arrived, and goes on where it was cut off', async () => {
  const old = await aUsedPhone(server);
  const code = old.state.userId!;
  let photosLeft = 1;
  const phone = launchDevice(
    meetingPhotos(async () => {
      if (photosLeft-- <= 0) throw new BackupError('unreachable');
    }),
  );
  await expect(phone.restore(code)).rejects.toMatchObject({
    problem: 'unreachable',
  });
  expect(await contentsOf(phone)).toEqual(NOTHING);
  expect(await phone.records.outlines(WORLD, 14)).toEqual([]);
  expect(await phone.secureStore.get('userId')).not.toBe(code);

  server.calls.length = 0;
  await launchDevice(server, phone).restore(code);
  // One page and one photo: neither the track nor the other photo again.
  expect(sent('getPhoto')).toBe(2);
  expect(await contentsOf(phone)).toEqual(await contentsOf(old));
  expect(phone.files).toEqual(old.files);
});

it.each(['cancelled', 'abandoned'])(
  'leaves nothing of one that was %s',
  async how => {
    const code = (await aUsedPhone(server)).state.userId!;
    const closing = new AbortController();
    let photosLeft = 1;
    const phone = launchDevice(
      meetingPhotos(async () => {
        if (photosLeft-- > 0) return;
        if (how === 'abandoned') throw new BackupError('unreachable');
        closing.abort();
      }),
    );
    await expect(
      phone.restore(code, {signal: closing.signal}),
    ).rejects.toThrow();
    if (how === 'abandoned') {
      jest.advanceTimersByTime(2 * 86_400_000);
      await launchDevice(server, phone).backUpNow();
    }
    expect([
      phone.files.size,
      (await phone.records.forBackup.staged()).size,
    ]).toEqual([0, 0]);
    expect(await contentsOf(phone)).toEqual(NOTHING);
  },
);

it('refuses a photo whose path leads out of its folder', async () => {
  const old = await aUsedPhone(server);
  await addPhoto(old, '../records');
  await old.backUpNow();
  const phone = launchDevice(server);
  await expect(phone.restore(old.state.userId!)).rejects.toMatchObject({
    problem: 'damaged',
  });
  expect([await contentsOf(phone), phone.files.size]).toEqual([NOTHING, 0]);
});

it('loses no fix and no edit that is made meanwhile', async () => {
  const old = await aUsedPhone(server);
  let meet = async () => {};
  const phone = launchDevice(meetingPhotos(() => meet()));
  await phone.restore(old.state.userId!);
  await old.records.apply({items: [aTrack('walk', {points: walkOf(70, 36)})]});
  await addPhoto(old, 'late');
  await old.backUpNow();

  await phone.records.apply({
    items: [aTrack('now', {state: 'recording', points: []})],
  });
  meet = async () => {
    await phone.records.extendTrack('now', walkOf(3), {
      state: 'recording',
      distanceM: 1,
    });
    await phone.records.apply({edits: [{id: 'walk', note: 'Muddy'}]});
  };
  await phone.restore();
  expect(await phone.records.get('now')).toHaveProperty('points.length', 3);
  expect(await phone.records.get('walk')).toMatchObject({
    note: 'Muddy',
    points: walkOf(70, 36),
  });
});

it('brings the rest when the server has spoilt a track, and that track once it is mended', async () => {
  const old = await aUsedPhone(server);
  const [track] = [...server.photos.values()].sort(
    (a, b) => b.length - a.length,
  );
  track[100] ^= 1;
  const phone = launchDevice(server);
  expect(await phone.restore(old.state.userId!)).toMatchObject({
    items: 4,
    missingItems: 1,
  });
  await addPoint(phone, 'new');
  await phone.backUpNow();
  track[100] ^= 1;
  await phone.restore();
  expect(await phone.records.get('walk')).toEqual(
    await old.records.get('walk'),
  );
});
