import {FIRST_RETRY_MS, SETTLE_MS} from '@/model/backup/backup';
import {createMemoryServer} from '@/model/backup/memoryServer';
import {BackupError} from '@/model/backup/types';
import {METERED_LIMIT_BYTES} from '@/model/backup/upload';
import {
  addPhoto,
  addPoint,
  aUsedPhone,
  contentsOf,
  launchDevice,
  type MemoryServer,
} from '@testing/backupDevice';
import {aPoint, aTrack, walkOf} from '@testing/items';

let server: MemoryServer;
const sent = (call: string) => server.calls.filter(c => c === call).length;
const storedPhotos = () =>
  [...server.photos.keys()].filter(key => !key.endsWith('.part')).length;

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
    expect([sent('putArchive'), sent('putPhoto')]).toEqual([1, 1]);
  });

  it('sends only the page of a rename, and only the end of a paused track', async () => {
    const phone = await aUsedPhone(server);
    const points = walkOf(12_000);
    const items = Array.from({length: 300}, (_, at) => aPoint(`point ${at}`));
    const track = aTrack('now', {
      state: 'paused',
      points: points.slice(0, 11_000),
    });
    await phone.records.apply({items: [track, ...items]});
    await phone.backUpNow();
    server.calls.length = 0;
    await phone.records.apply({edits: [{id: 'walk', name: 'Ridge'}]});
    await phone.backUpNow();
    expect(server.calls).toEqual(['version', 'putPhoto', 'putArchive']);
    await phone.records.extendTrack('now', points.slice(11_000), {
      state: 'done',
      distanceM: 1,
    });
    await phone.backUpNow();
    expect(sent('putPhoto')).toBe(3);
    const witness = launchDevice(server);
    await witness.restore(phone.state.userId!);
    expect(await contentsOf(witness)).toEqual(await contentsOf(phone));
  });

  it('ends with the latest of a track that changes while it is sent', async () => {
    const phone = await aUsedPhone(server);
    phone.allow(false);
    const edits = [walkOf(7000, 36), walkOf(5500, 37)];
    const edit = () =>
      phone.records.apply({items: [aTrack('walk', {points: edits.shift()})]});
    await edit();
    const busy = launchDevice(
      {
        ...server,
        putPhoto: async (...call) => {
          if (edits.length > 0) await edit();
          return server.putPhoto(...call);
        },
      },
      phone,
    );
    await busy.backUpNow();
    const witness = launchDevice(server);
    await witness.restore(phone.state.userId!);
    expect(await contentsOf(witness)).toEqual(await contentsOf(phone));
  });

  it('sends a walk over mobile data, and a large photo only on Wi-Fi or when asked', async () => {
    let isMetered = true;
    const used = await aUsedPhone(server);
    used.allow(false);
    const phone = launchDevice(server, {...used, isMetered: () => isMetered});
    const addLarge = async (id: string) => {
      await addPhoto(phone, id);
      phone.files.set(`${id}.jpg`, new Uint8Array(METERED_LIMIT_BYTES + 1));
      await phone.backUpNow();
      expect(phone.state).toMatchObject({state: 'idle', problem: 'metered'});
    };
    await phone.records.apply({items: [aTrack('day', {points: walkOf(9000)})]});
    await addLarge('first');
    expect([sent('putArchive'), sent('putPhoto')]).toEqual([1, 3]);
    await phone.backUpAnyway();
    expect(phone.state).toMatchObject({problem: null, hasChanges: false});
    await addLarge('second');
    isMetered = false;
    await phone.backUpNow();
    expect(phone.state).toMatchObject({problem: null, hasChanges: false});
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
    phone.allow(false);
    const weak = launchDevice(
      {
        ...server,
        putPhoto: async (userId, key, bytes) => {
          if (!key.endsWith('.part')) throw new BackupError('unreachable');
          return server.putPhoto(userId, key, bytes);
        },
      },
      phone,
    );
    await addPhoto(weak, 'late');
    await weak.backUpNow();
    expect(weak.state).toMatchObject({state: 'failed', hasChanges: true});
    expect(await launchDevice(server).restore(phone.state.userId!)).toEqual({
      items: 5,
      photos: 2,
      missingItems: 0,
      missingPhotos: 1,
    });
    await launchDevice(server, phone).backUpNow();
    expect([sent('putArchive'), storedPhotos()]).toEqual([1, 3]);
  });

  it('has the server drop a deleted photo, and sends it again if it returns', async () => {
    const phone = await aUsedPhone(server);
    const other = launchDevice(server);
    await other.restore(phone.state.userId!);
    jest.setSystemTime(Date.now() + 86_400_000);
    await phone.records.apply({remove: ['door']});
    await phone.backUpNow();
    expect(storedPhotos()).toBe(1);
    await other.restore();
    await other.backUpNow();
    expect(storedPhotos()).toBe(2);
  });

  it('backs up to a server that takes no photo lists', async () => {
    server.failures.putPhotoList = 'refused';
    await aUsedPhone(server);
    expect(storedPhotos()).toBe(2);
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
    expect([server.archives.size, storedPhotos()]).toEqual([1, 2]);
  });
});
