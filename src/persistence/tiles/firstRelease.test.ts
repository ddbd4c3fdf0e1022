import {createJobStore} from '@/persistence/tiles/createJobStore';
import {BLOCK} from '@testing/downloadRig';
import {openFrozenTiles} from '@testing/frozenTiles';

test('what the first release stored opens whole, with no network', async () => {
  const {store, database, disk, net} = openFrozenTiles();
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
  expect(await createJobStore(database).list()).toMatchObject([
    {name: '高尾山周辺', state: 'complete', blocks: [BLOCK], bytes: 31566},
    {name: 'Around Hafelekar', state: 'paused', doneBlocks: ['13/4355/2872']},
  ]);
});
