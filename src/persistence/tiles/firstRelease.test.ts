import {findGaps} from '@/model/downloads/findGaps';
import {lacksTrails} from '@/model/downloads/plan';
import {BLOCK, BLOCK_FILE, startDownloader} from '@testing/downloadRig';
import {openFrozenTiles} from '@testing/frozenTiles';
import {serveJapan} from '@testing/tileRig';

test('what the first release stored opens whole, with no network', async () => {
  const {store, jobStore, disk, net} = openFrozenTiles();
  net.isOnline = false;
  const files = new Map(disk.files);
  expect(files.size).toBe(335);
  for (const [key, bytes] of files) {
    expect(await store.read(key)).toMatchObject({
      bytes,
      isHeld: !key.startsWith('gsi-pale/'),
    });
  }
  expect(await store.usage()).toEqual({
    cacheBytes: 4224,
    downloadBytes: 1641088,
  });
  expect(await jobStore.list()).toMatchObject([
    {name: '高尾山周辺', state: 'complete', blocks: [BLOCK], bytes: 31566},
    {name: 'Around Hafelekar', state: 'paused', doneBlocks: ['13/4355/2872']},
  ]);
});

test('its download lacks only the trails, and is given them when asked', async () => {
  const rig = openFrozenTiles();
  rig.net.serve = serveJapan;
  const {downloader, until} = await startDownloader(rig);
  const takao = await until('takao', {state: 'complete'});
  const gaps = await findGaps(rig.tiles, takao);
  expect(gaps.setIds).toEqual(['openfreemap']);
  expect(gaps.bytes).toBeLessThan(3e6);
  expect(rig.net.requests).toEqual([]);

  await downloader.repair('takao', gaps);
  const repaired = await until('takao', {state: 'complete'});
  expect(lacksTrails(repaired)).toBe(false);
  expect((await findGaps(rig.tiles, repaired)).blocks).toEqual([]);
  expect(rig.net.requests.filter(url => url.includes('/std/'))).toEqual([]);
}, 60_000);

test('damage to one of its tiles is still found', async () => {
  const {store, disk} = openFrozenTiles();
  disk.files.get(BLOCK_FILE)![40] ^= 1;
  expect(await store.read(BLOCK_FILE)).toBeUndefined();
});
