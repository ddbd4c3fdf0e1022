import fc from 'fast-check';

import {createMemoryServer} from '@/model/backup/memoryServer';
import {createMemorySecureStore} from '@/model/entitlement/memorySecureStore';
import {
  addPoint,
  aUsedPhone,
  launchDevice,
  type Device,
  type MemoryServer,
} from '@testing/backupDevice';

let server: MemoryServer;
const sent = (call: string) => server.calls.filter(c => c === call).length;

beforeEach(() => {
  server = createMemoryServer();
  // A still date keeps the pacer from waiting on a timer.
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
});
afterEach(() => jest.useRealTimers());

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
    expect([phone.state.userId, server.archives.size]).toEqual(['kept', 1]);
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
