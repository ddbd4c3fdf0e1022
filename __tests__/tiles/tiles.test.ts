import {Paths} from 'expo-file-system';

import {tileAt} from '@/model/geo/mercator';
import {catalogueLayer} from '@/model/layers/catalogue';
import {downloader, startDownloads} from '@/runtime/downloads';
import {tileDatabase, tileSource} from '@/runtime/tiles';
import {openFileStore} from '@/services/files/openFileStore';
import {store, watchState} from '@/store';
import {changeStatus} from '@/store/statusSlice';
import {serveJapan} from '@testing/tileRig';

const {fakeDisk} = require('expo-file-system');
const {awakeTags} = require('expo-keep-awake');

const BLOCK = tileAt({lat: 35.6252, lon: 139.2436}, 13);

beforeEach(() => fakeDisk.reset());

test('a failed write leaves the old file and no part of the new', async () => {
  const files = openFileStore('staging');
  await files.write('a/1.png', Uint8Array.of(1));
  await files.write('a/1.png', Uint8Array.of(2));
  fakeDisk.capacityBytes = 2;
  await expect(files.write('a/1.png', Uint8Array.of(3, 3))).rejects.toThrow();
  expect([...fakeDisk.files]).toEqual([
    [`${Paths.document.uri}tiles/staging/a/1.png`, Uint8Array.of(2)],
  ]);

  expect(await files.uri('a')).toBe(`${Paths.document.uri}tiles/staging/a`);
  await files.remove('');
  await files.remove('a');
  expect(await files.read('a/1.png')).toBeUndefined();
});

test('walking a store gives the path of each file', async () => {
  const files = openFileStore('tiles');
  const paths = ['map/1/0/0', 'map/1/0/1', 'other/2/3/1', 'top'];
  const found: string[] = [];
  const walk = () => files.walk(async some => void found.push(...some));
  await walk();
  for (const path of paths) await files.write(path, Uint8Array.of(1));
  await walk();
  expect(found.sort()).toEqual(paths);
});

test('a download waits for a signal, keeps the screen awake, and names the app', async () => {
  const agents = new Set<string>();
  const wasAwake = new Set<boolean>();
  global.fetch = async (url: any, {headers, signal}: any) => {
    agents.add(headers['User-Agent']);
    wasAwake.add(awakeTags.has('downloads'));
    return serveJapan(url, {signal});
  };
  startDownloads();
  const plan = {
    blocks: [BLOCK],
    layerIds: ['gsi-std'],
    detail: 'light' as const,
    heights: 'walking' as const,
  };
  await downloader.add('a', 'Takao', plan);
  expect(store.getState().downloads.jobs).toMatchObject([{problem: 'offline'}]);

  await new Promise(done => {
    watchState(
      state => state.downloads.jobs?.[0].state,
      state => state === 'complete' && done(state),
    );
    store.dispatch(changeStatus({isOnline: true}));
  });
  await tileDatabase.all('SELECT 1');
  await new Promise(resume => setTimeout(resume, 0));
  expect([...wasAwake]).toEqual([true]);
  expect(awakeTags.size).toBe(0);
  expect([...agents]).toEqual([expect.stringMatching(/^OfflineTerrainMap\//)]);

  // The folder that the config plugin keeps out of the phone's backup.
  for (const uri of fakeDisk.files.keys()) {
    expect(uri).toContain(`${Paths.document.uri}tiles/`);
  }
  store.dispatch(changeStatus({isOnline: false}));
  const tile = await tileSource.get(catalogueLayer('gsi-std')!, BLOCK);
  expect(tile.status).toBe('found');
}, 120_000);
