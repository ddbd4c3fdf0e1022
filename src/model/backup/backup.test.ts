import fc from 'fast-check';

import {FIRST_RETRY_MS, SETTLE_MS} from '@/model/backup/backup';
import {createMemoryServer} from '@/model/backup/memoryServer';
import {BackupError} from '@/model/backup/types';
import {createMemorySecureStore} from '@/model/entitlement/memorySecureStore';
import {
  addPhoto,
  addPoint,
  aUsedPhone,
  launchDevice,
  type Device,
  type MemoryServer,
} from '@testing/backupDevice';
import {aTrack, walkOf} from '@testing/items';

let server: MemoryServer;
const sent = (call: string) => server.calls.filter(c => c === call).length;

beforeEach(() => {
  server = createMemoryServer();
  // A still date keeps the pacer from waiting on a timer.
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
});
afterEach(() => jest.useRealTimers());

describe('uploading', () => {
  it('sends a burst of edits once, and then nothing', async () => {
    const phone = await aUsedPhone(server);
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
    const phone = await aUsedPhone(server);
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
    const phone = await aUsedPhone(server);
    phone.allow(false);
    await addPoint(phone, 'a');
    await jest.advanceTimersByTimeAsync(3_600_000);
    expect([server.calls, phone.state.hasChanges]).toEqual([[], true]);
    phone.allow(true);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    expect(sent('putArchive')).toBe(1);
  });

  it('retries an unreachable server ever more slowly, but not a refusal', async () => {
    const phone = await aUsedPhone(server);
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
    const phone = await aUsedPhone(server);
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
    const phone = await aUsedPhone(server);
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
    await aUsedPhone(server);
    expect(server.photos.size).toBe(2);
  });

  it('knows its own upload when the answer was lost', async () => {
    const phone = await aUsedPhone(server);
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
    const phone = await aUsedPhone(server);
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
    const {secureStore} = await aUsedPhone(server);
    await expectHalted(launchDevice(server, {secureStore}), 'changed');
  });

  it('an app that kept its settings and lost its records', async () => {
    const {secureStore, savedLedger} = await aUsedPhone(server);
    const emptied = launchDevice(server, {secureStore, savedLedger});
    await expectHalted(emptied, 'changed');
  });

  it('an app that could not ask the server', async () => {
    const {secureStore} = await aUsedPhone(server);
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
    const {secureStore} = await aUsedPhone(server);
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
        const first = await aUsedPhone(server);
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
