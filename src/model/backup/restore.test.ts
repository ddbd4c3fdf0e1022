import {packArchive} from '@/model/backup/archive';
import {createMemoryServer} from '@/model/backup/memoryServer';
import {BackupError} from '@/model/backup/types';
import {
  addPoint,
  aUsedPhone,
  launchDevice,
  type Device,
  type MemoryServer,
} from '@testing/backupDevice';
import {aPoint, aTrack, walkOf} from '@testing/items';

let server: MemoryServer;
const sent = (call: string) => server.calls.filter(c => c === call).length;
const contentsOf = async ({records, files}: Device) => [
  await records.getTrees(),
  await records.photos(),
  await records.palettes(),
  files,
];

beforeEach(() => {
  server = createMemoryServer();
  // A still date keeps the pacer from waiting on a timer.
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
});
afterEach(() => jest.useRealTimers());

describe('restoring', () => {
  it('brings everything back by code, and carries on under it', async () => {
    const old = await aUsedPhone(server);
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
    const phone = await aUsedPhone(server);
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
    const old = await aUsedPhone(server);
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
      const code = (await aUsedPhone(server)).state.userId!;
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
