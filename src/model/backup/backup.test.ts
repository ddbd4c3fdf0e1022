import fc from 'fast-check';

import {packArchive} from '@/model/backup/archive';
import {FIRST_RETRY_MS, SETTLE_MS} from '@/model/backup/backup';
import {createMemoryServer} from '@/model/backup/memoryServer';
import {BackupError} from '@/model/backup/types';
import {createMemorySecureStore} from '@/model/entitlement/memorySecureStore';
import {launchDevice} from '@testing/backupDevice';
import {aFolder, aPoint, aRoute, aTrack, walkOf} from '@testing/items';

type Device = ReturnType<typeof launchDevice>;

let server: ReturnType<typeof createMemoryServer>;
const sent = (call: string) => server.calls.filter(c => c === call).length;
const addPoint = (device: Device, id: string) =>
  device.records.apply({items: [aPoint(id)]});
const addPhoto = (device: Device, id: string) => {
  device.files.set(`${id}.jpg`, Uint8Array.from(Buffer.from(id)));
  return device.records.apply({
    photos: [{id, pointId: 'hut', path: `${id}.jpg`}],
  });
};
const contentsOf = async ({records, files}: Device) => [
  await records.getTrees(),
  await records.photos(),
  await records.palettes(),
  files,
];

const aUsedPhone = async () => {
  const phone = launchDevice(server);
  await phone.records.apply({
    items: [
      aFolder('trips'),
      aTrack('walk', {folderId: 'trips', points: walkOf(600)}),
      aRoute('plan'),
      aPoint('hut', {folderId: 'trips'}),
    ],
    palettes: [{id: 'sea', name: 'Sea', isBanded: false, stops: []}],
  });
  await addPhoto(phone, 'door');
  await addPhoto(phone, 'view');
  await phone.backUpNow();
  expect(phone.state).toMatchObject({state: 'idle', hasChanges: false});
  server.calls.length = 0;
  return phone;
};

beforeEach(() => {
  server = createMemoryServer();
  // A still date keeps the pacer from waiting on a timer.
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
});
afterEach(() => jest.useRealTimers());

describe('uploading', () => {
  it('sends a burst of edits once, and then nothing', async () => {
    const phone = await aUsedPhone();
    for (const id of ['a', 'b', 'c']) {
      await addPoint(phone, id);
      await jest.advanceTimersByTimeAsync(SETTLE_MS - 1);
    }
    expect(sent('putArchive')).toBe(0);
    await jest.advanceTimersByTimeAsync(3_600_000);
    await launchDevice(server, phone).backUpNow();
    expect([sent('putArchive'), sent('putPhoto')]).toEqual([1, 0]);
  });

  it('does not upload for the fixes of a recording', async () => {
    const phone = await aUsedPhone();
    await phone.records.apply({items: [aTrack('now', {state: 'recording'})]});
    for (const fix of walkOf(30)) {
      await phone.records.extendTrack('now', [fix], {
        state: 'recording',
        distanceM: 1,
      });
      await jest.advanceTimersByTimeAsync(2 * SETTLE_MS);
    }
    expect(sent('putArchive')).toBe(1);
  });

  it('waits while offline or turned off', async () => {
    const phone = await aUsedPhone();
    phone.allow(false);
    await addPoint(phone, 'a');
    await jest.advanceTimersByTimeAsync(3_600_000);
    expect([server.calls, phone.state.hasChanges]).toEqual([[], true]);
    phone.allow(true);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    expect(sent('putArchive')).toBe(1);
  });

  it('retries an unreachable server ever more slowly, but not a refusal', async () => {
    const phone = await aUsedPhone();
    server.failures.putArchive = 'unreachable';
    await addPoint(phone, 'a');
    await jest.advanceTimersByTimeAsync(SETTLE_MS + 7 * FIRST_RETRY_MS);
    expect(sent('putArchive')).toBe(4);
    expect(phone.state).toMatchObject({state: 'failed', hasChanges: true});
    server.failures.putArchive = 'storage_full';
    await jest.advanceTimersByTimeAsync(86_400_000);
    expect([sent('putArchive'), phone.state.problem]).toEqual([
      5,
      'storage_full',
    ]);
  });

  it('keeps tracks safe when photos fail, and sends those later', async () => {
    const phone = await aUsedPhone();
    server.failures.putPhoto = 'unreachable';
    await addPhoto(phone, 'late');
    await phone.backUpNow();
    expect(phone.state).toMatchObject({state: 'failed', hasChanges: true});
    expect(await launchDevice(server).restore(phone.state.userId!)).toEqual({
      items: 5,
      photos: 2,
      missingPhotos: 1,
    });
    delete server.failures.putPhoto;
    await launchDevice(server, phone).backUpNow();
    expect([sent('putArchive'), server.photos.size]).toEqual([1, 3]);
  });

  it('has the server drop a deleted photo, and sends it again if it returns', async () => {
    const phone = await aUsedPhone();
    const other = launchDevice(server);
    await other.restore(phone.state.userId!);
    await phone.records.apply({remove: ['door']});
    await phone.backUpNow();
    expect(server.photos.size).toBe(1);
    await other.restore();
    await other.backUpNow();
    expect(server.photos.size).toBe(2);
  });

  it('backs up to a server that takes no photo lists', async () => {
    server.failures.putPhotoList = 'refused';
    await aUsedPhone();
    expect(server.photos.size).toBe(2);
  });

  it('knows its own upload when the answer was lost', async () => {
    const phone = await aUsedPhone();
    const lossy = launchDevice(
      {
        ...server,
        putArchive: async (...call) => {
          await server.putArchive(...call);
          throw new BackupError('unreachable');
        },
      },
      phone,
    );
    await addPoint(lossy, 'a');
    await lossy.backUpNow();
    const restarted = launchDevice(server, phone);
    await restarted.backUpNow();
    expect(restarted.state).toMatchObject({state: 'idle', hasChanges: false});
  });

  it('sends everything again to a server that has lost it', async () => {
    const phone = await aUsedPhone();
    server.archives.clear();
    server.photos.clear();
    await launchDevice(server, phone).backUpNow();
    expect([server.archives.size, server.photos.size]).toEqual([1, 2]);
  });
});

describe('a backup is never written over by', () => {
  const expectHalted = async (device: Device, problem: string) => {
    await addPoint(device, 'new');
    await device.backUpNow();
    expect(device.state).toMatchObject({state: 'failed', problem});
    expect(sent('putArchive')).toBe(0);
  };

  it('a reinstall that kept the keychain', async () => {
    const {secureStore} = await aUsedPhone();
    await expectHalted(launchDevice(server, {secureStore}), 'changed');
  });

  it('an app that kept its settings and lost its records', async () => {
    const {secureStore, savedLedger} = await aUsedPhone();
    const emptied = launchDevice(server, {secureStore, savedLedger});
    await expectHalted(emptied, 'changed');
  });

  it('an app that could not ask the server', async () => {
    const {secureStore} = await aUsedPhone();
    server.failures.version = 'unreachable';
    await expectHalted(launchDevice(server, {secureStore}), 'unreachable');
  });

  it('a new identity made while the keychain was unreadable', async () => {
    const secureStore = createMemorySecureStore();
    await secureStore.set('userId', 'kept');
    secureStore.isFailing = true;
    const phone = launchDevice(server, {secureStore});
    await expectHalted(phone, 'device');
    secureStore.isFailing = false;
    await phone.backUpNow();
    expect([...server.archives.keys()]).toEqual(['kept']);
  });

  it('a separate backup', async () => {
    const {secureStore} = await aUsedPhone();
    const phone = launchDevice(server, {secureStore});
    await expectHalted(phone, 'changed');
    await phone.startAfresh();
    await phone.backUpNow();
    expect([...server.archives.values()].map(({version}) => version)).toEqual([
      '1',
      '1',
    ]);
  });

  it('a second device, in any order of edits, failures and restores', () => {
    const step = fc.tuple(
      fc.nat(1),
      fc.constantFrom('add', 'upload', 'failUpload', 'restore'),
    );
    return fc.assert(
      fc.asyncProperty(fc.array(step, {maxLength: 14}), async steps => {
        server = createMemoryServer();
        const first = await aUsedPhone();
        const code = first.state.userId!;
        const devices = [first, launchDevice(server)];
        await devices[1].restore(code);
        const safe = new Set<string>();
        for (const [at, [which, action]] of steps.entries()) {
          const device = devices[which];
          server.failures.putArchive =
            action === 'failUpload' ? 'unreachable' : undefined;
          if (action === 'add') await addPoint(device, `point ${at}`);
          else if (action === 'restore') await device.restore();
          else await device.backUpNow();
          if (device.state.hasChanges) continue;
          for (const name of await device.names()) safe.add(name);
        }
        const witness = launchDevice(server);
        await witness.restore(code);
        expect(await witness.names()).toEqual(
          expect.arrayContaining([...safe]),
        );
      }),
      {numRuns: 25},
    );
  });
});

describe('restoring', () => {
  it('brings everything back by code, and carries on under it', async () => {
    const old = await aUsedPhone();
    const phone = launchDevice(server);
    await phone.restore(old.state.userId!);
    expect(await contentsOf(phone)).toEqual(await contentsOf(old));
    expect(phone.recalled).toEqual([1234]);
    await phone.backUpNow();
    expect(sent('putArchive')).toBe(0);
    await addPoint(phone, 'new');
    await launchDevice(server, phone).backUpNow();
    expect([sent('putArchive'), sent('putPhoto')]).toEqual([1, 0]);
    expect([...server.archives.keys()]).toEqual([old.state.userId]);
  });

  it('keeps both versions of what differs, once', async () => {
    const phone = await aUsedPhone();
    await phone.records.apply({
      items: [aTrack('walk', {points: walkOf(599)}), aPoint('own')],
      edits: [{id: 'hut', folderId: null, isVisible: false}],
      remove: ['plan'],
    });
    await phone.restore();
    await phone.restore();
    expect((await phone.names()).join()).toBe(
      'hut,own,plan,trips,walk,walk copy',
    );
    expect(await phone.records.get('walk')).toHaveProperty(
      'points.length',
      599,
    );
    expect(await phone.records.palettes()).toHaveLength(1);
    expect(phone.state.hasChanges).toBe(true);
  });

  it('closes a track that was archived in mid-walk', async () => {
    const old = await aUsedPhone();
    await old.records.apply({items: [aTrack('now', {state: 'recording'})]});
    await old.backUpNow();
    await old.restore();
    expect(await old.records.get('now')).toMatchObject({state: 'recording'});
    const phone = launchDevice(server);
    await phone.restore(old.state.userId!);
    expect(await phone.records.get('now')).toMatchObject({state: 'done'});
  });

  it.each(['unreachable', 'not_found', 'damaged'])(
    'changes nothing when it ends as %s',
    async problem => {
      const code = (await aUsedPhone()).state.userId!;
      if (problem === 'not_found') server.archives.clear();
      if (problem === 'damaged') {
        const photos = [{id: 'door', pointId: 'hut', path: '../records.db'}];
        const items = [aPoint('hut')];
        const archive = {stamp: '', savedAt: 0, items, photos, palettes: []};
        await server.putArchive(code, await packArchive(archive), '1');
      }
      const phone = launchDevice({
        ...server,
        getPhoto: async (userId, key) => {
          if (key === 'view') throw new BackupError('unreachable');
          return server.getPhoto(userId, key);
        },
      });
      await expect(phone.restore(code)).rejects.toMatchObject({problem});
      expect(await contentsOf(phone)).toEqual([[], [], [], new Map()]);
      expect(await phone.secureStore.get('userId')).not.toBe(code);
    },
  );
});
