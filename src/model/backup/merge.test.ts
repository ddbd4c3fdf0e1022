import fc from 'fast-check';

import {createMemoryServer} from '@/model/backup/memoryServer';
import type {Track} from '@/model/records/types';
import {
  aUsedPhone,
  contentsOf,
  launchDevice,
  type Device,
  type MemoryServer,
} from '@testing/backupDevice';
import {aFolder, aPoint, aTrack, walkOf} from '@testing/items';

let server: MemoryServer;
let a: Device;
let b: Device;

const start = async () => {
  server = createMemoryServer();
  a = await aUsedPhone(server);
  b = launchDevice(server);
  await b.restore(a.state.userId!);
};

beforeEach(async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  await start();
});
afterEach(() => jest.useRealTimers());

/** Each takes its turn, twice, after which they must agree. */
const takeTurns = async () => {
  for (const device of [a, b, a, b]) {
    await device.restore();
    await device.backUpNow();
    expect(device.state).toMatchObject({state: 'idle', hasChanges: false});
  }
  expect(await contentsOf(a)).toEqual(await contentsOf(b));
};

it.each([false, true])(
  'a second restore brings the rest of a paused track (the other device has uploaded: %s)',
  async hasUploaded => {
    const points = walkOf(500);
    await a.records.apply({
      items: [aTrack('now', {state: 'paused', points: points.slice(0, 100)})],
    });
    await a.backUpNow();
    await b.restore();
    if (hasUploaded) {
      await b.records.apply({edits: [{id: 'now', name: 'Ridge'}]});
      await b.backUpNow();
    }
    await a.records.extendTrack('now', points.slice(100), {
      state: 'paused',
      distanceM: 1,
    });
    await a.restore();
    await a.backUpNow();
    await b.restore();
    expect(await b.records.list({kinds: ['track']})).toHaveLength(2);
    expect(await b.records.get('now')).toMatchObject({
      name: hasUploaded ? 'Ridge' : 'now',
      state: 'done',
      points,
    });
    expect(await a.records.get('now')).toMatchObject({state: 'paused', points});
  },
);

it('a rename on one device and a move on the other make one item, with its photos', async () => {
  await a.records.apply({edits: [{id: 'hut', name: 'Lodge'}]});
  await b.records.apply({items: [aPoint('hut', {lat: 36})]});
  await takeTurns();
  expect(await a.records.list({kinds: ['point']})).toHaveLength(1);
  expect(await a.records.get('hut')).toMatchObject({
    name: 'Lodge',
    lat: 36,
    folderId: null,
  });
  expect(await a.records.photos('hut')).toHaveLength(2);
});

it('what both changed is kept twice, once, and each has the photos', async () => {
  await a.records.apply({edits: [{id: 'hut', note: 'Open'}]});
  await b.records.apply({edits: [{id: 'hut', note: 'Closed'}]});
  await takeTurns();
  const points = await a.records.list({kinds: ['point']});
  expect(points.map(({note}) => note).sort()).toEqual(['Closed', 'Open']);
  for (const {id} of points) expect(await a.records.photos(id)).toHaveLength(2);
});

it('two folders that were moved into each other both stay', async () => {
  await a.records.apply({items: [aFolder('other')]});
  await takeTurns();
  await a.records.apply({edits: [{id: 'trips', folderId: 'other'}]});
  await b.records.apply({edits: [{id: 'other', folderId: 'trips'}]});
  await takeTurns();
  expect(await a.records.getTrees()).toHaveLength(5);
});

it('a server that was put back to an earlier day undoes no edit', async () => {
  const [[address, earlier]] = server.archives;
  await a.records.apply({edits: [{id: 'hut', note: 'Water'}]});
  await a.backUpNow();
  server.archives.set(address, earlier);
  await a.backUpNow();
  expect(a.state.problem).toBe('changed');
  await a.restore();
  expect(await a.records.get('hut')).toMatchObject({note: 'Water'});
});

it("in any order of edits and turns, each device's last edit survives", () => {
  const step = fc.tuple(
    fc.nat(1),
    fc.constantFrom('note', 'redraw', 'upload', 'restore'),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(step, {maxLength: 10}), async steps => {
      await start();
      const editors = new Set<number>();
      // An edit stands until a device that has seen it edits the same field.
      const standing = new Set<string>();
      const factsOf = ({note, points}: Track) => [
        `note ${note}`,
        `length ${points.length}`,
      ];
      for (const [at, [which, action]] of steps.entries()) {
        const device = [a, b][which];
        if (action === 'upload') await device.backUpNow();
        else if (action === 'restore') await device.restore();
        else {
          const track = (await device.records.get('walk')) as Track;
          const field = action === 'note' ? 0 : 1;
          const edited = field
            ? {...track, points: walkOf(60 + at, 30 + at)}
            : {...track, note: `${at}`};
          await device.records.apply({items: [edited]});
          standing.delete(factsOf(track)[field]);
          standing.add(factsOf(edited)[field]);
          editors.add(which);
        }
      }
      await takeTurns();
      const tracks = (await contentsOf(a)).items.filter(
        item => item.kind === 'track',
      );
      expect(tracks.flatMap(factsOf)).toEqual(
        expect.arrayContaining([...standing]),
      );
      if (editors.size < 2) expect(tracks).toHaveLength(1);
    }),
    {numRuns: 25},
  );
});
