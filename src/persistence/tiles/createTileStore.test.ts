import fc from 'fast-check';

import {DiskFullError} from '@/model/tiles/TileStore';
import {RESERVE_BYTES} from '@/persistence/tiles/diskRoom';
import {createTileRig, settle} from '@testing/tileRig';

const TILE = {bytes: new Uint8Array(4000).fill(7), etag: null, expiresAt: 0};
const TILE_COST = 4096 + 128;

afterEach(() => jest.restoreAllMocks());

test('the cache evicts what was used longest ago, and never a download', async () => {
  const {store, disk} = createTileRig({capBytes: 3 * TILE_COST});
  await store.indexFiles();
  const clock = jest.spyOn(Date, 'now');
  await store.hold('trip', 'held');
  for (const [hour, key] of ['held', 'a', 'b', 'c', 'a', 'd'].entries()) {
    clock.mockReturnValue((hour + 1) * 3600_000);
    if (!(await store.read(key))) await store.write(key, TILE);
    await settle();
  }
  expect([...disk.files.keys()].sort()).toEqual(['a', 'c', 'd', 'held']);
  await store.clearCache();
  expect([...disk.files.keys()]).toEqual(['held']);
  expect(await store.usage()).toEqual({
    cacheBytes: 0,
    downloadBytes: TILE_COST,
  });
});

test('a look-up that awaits writes sees one begun after an earlier look-up', async () => {
  const {store} = createTileRig();
  await store.indexFiles();
  const [, , stamp] = await Promise.all([
    store.stamp('a', {awaitsWrites: true}),
    store.write('b', TILE),
    store.stamp('b', {awaitsWrites: true}),
  ]);
  expect(stamp?.size).toBe(4000);
});

test('the room kept for recording is never used', async () => {
  const {store, disk} = createTileRig();
  disk.freeBytes = RESERVE_BYTES + 5000;
  await store.indexFiles();
  await store.hold('trip', 'a');
  await store.write('a', TILE);
  disk.freeBytes -= 4000;
  await expect(store.write('b', TILE)).rejects.toBeInstanceOf(DiskFullError);
  expect([...disk.files.keys()]).toEqual(['a']);
});

test('files, holds and totals agree after any changes', async () => {
  const change = fc.record({
    kind: fc.constantFrom('write', 'hold', 'release', 'clear', 'drop'),
    key: fc.constantFrom('a', 'b', 'c'),
    id: fc.constantFrom('one', 'two'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(change, {minLength: 10}), async changes => {
      const {store, disk} = createTileRig();
      await store.indexFiles();
      const stored = new Set<string>();
      const holds = {one: new Set<string>(), two: new Set<string>()};
      const isHeld = (key: string) => holds.one.has(key) || holds.two.has(key);
      const dropUnheld = (keys: string[]) =>
        keys.forEach(key => isHeld(key) || stored.delete(key));
      for (const {kind, key, id} of changes) {
        if (kind === 'write') {
          await store.write(key, TILE);
          stored.add(key);
        } else if (kind === 'hold') {
          await store.hold(id, key);
          holds[id].add(key);
        } else if (kind === 'drop') {
          await store.drop(key);
          stored.delete(key);
        } else if (kind === 'clear') {
          await store.clearCache();
          dropUnheld([...stored]);
        } else {
          await store.release(id);
          const released = [...holds[id]];
          holds[id].clear();
          dropUnheld(released);
        }
        expect((await store.read(key))?.isHeld).toBe(
          stored.has(key) ? isHeld(key) : undefined,
        );
      }
      const heldCount = [...stored].filter(isHeld).length;
      expect(new Set(disk.files.keys())).toEqual(stored);
      expect(await store.usage()).toEqual({
        downloadBytes: heldCount * TILE_COST,
        cacheBytes: (stored.size - heldCount) * TILE_COST,
      });
    }),
    {numRuns: 40},
  );
});

test('on a nearly full disk the cache makes way, and only as far as it must', async () => {
  const {store, disk} = createTileRig();
  await store.indexFiles();
  const tile = {...TILE, bytes: new Uint8Array(2e6)};
  for (let at = 0; at < 10; at++) await store.write(`cached/${at}`, tile);
  disk.freeBytes = RESERVE_BYTES - 1e6;
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  expect(await store.roomBytes()).toBeGreaterThan(18e6);

  await store.hold('trip', 'held');
  await store.write('held', tile);
  expect(disk.files.has('held')).toBe(true);
  expect(disk.files.size).toBe(7);
});

test('any two flipped bits are found', async () => {
  const {store, disk} = createTileRig();
  const bit = fc.oneof(
    fc.nat(31_999),
    fc.nat(999).map(word => word * 32 + 31),
  );
  const bits = fc.uniqueArray(bit, {minLength: 2, maxLength: 2});
  await fc.assert(
    fc.asyncProperty(bits, async places => {
      await store.write('a', {...TILE, bytes: TILE.bytes.slice()});
      for (const at of places) disk.files.get('a')![at >> 3] ^= 1 << (at & 7);
      expect(await store.read('a')).toBeUndefined();
    }),
  );
});
