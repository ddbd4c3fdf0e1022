import {findGaps} from '@/model/downloads/findGaps';
import {mapsOf, visitBlock} from '@/model/downloads/plan';
import type {DownloadPlan} from '@/model/downloads/types';
import {catalogueLayer} from '@/model/layers/catalogue';
import type {NeedHandler} from '@/model/tiles/types';
import {RESERVE_BYTES} from '@/persistence/tiles/diskRoom';
import {
  BLOCK,
  BLOCK_FILE,
  download,
  failWhere,
  gapsOf,
  NEXT_BLOCK,
  openApp,
  PLAN,
  startDownloader,
  type App,
} from '@testing/downloadRig';
import {serveJapan, servePng, settle} from '@testing/tileRig';

jest.setTimeout(60_000);

const STANDARD_MAP = catalogueLayer('gsi-std')!;

const expectNoRepeats = ({net: {requests, checks}}: App) => {
  const repeats = requests.length - new Set(requests).size;
  expect(repeats).toBeLessThanOrEqual(checks.length);
  expect(checks.length).toBeLessThan(requests.length / 5);
};

test('a block brings its map at every zoom, each tile asked for once', async () => {
  const app = await openApp();
  await app.tiles.get(STANDARD_MAP, BLOCK);
  const layerIds = ['gsi-std', 'gsi-lum200k', 'osm', 'old-tokyo50-00'];
  const job = await download(app, 'a', {...PLAN, layerIds, detail: 'full'});

  const files = [...app.disk.files.keys()];
  const perZoom = (z: number) =>
    files.filter(key => key.startsWith(`gsi-std/${z}/`)).length;
  expect([2, 12, 13, 14, 18].map(perZoom)).toEqual([1, 1, 1, 4, 1024]);
  expectNoRepeats(app);
  expect(app.net.requests.join()).not.toMatch(/openstreetmap|ktgis/);
  expect(mapsOf(job).empty.map(({id}) => id)).toEqual(['gsi-lum200k']);
  expect(job.bytes).toBe(
    [...app.disk.files.values()].reduce((sum, file) => sum + file.length, 0),
  );
  expect(app.busy).toEqual([false, true, false]);
});

test('deleting one of two overlapping downloads keeps what the other needs', async () => {
  const app = await openApp();
  const one: DownloadPlan = {...PLAN, heights: 'full'};
  const both = {...one, blocks: [BLOCK, NEXT_BLOCK]};
  await download(app, 'a', one);
  const filesOfOne = new Map(app.disk.files);
  await download(app, 'b', both);
  expectNoRepeats(app);

  await app.downloader.remove('b');
  await app.store.clearCache();
  expect(app.disk.files).toEqual(filesOfOne);
  expect(await gapsOf(app, both)).toEqual([NEXT_BLOCK]);

  await app.downloader.remove('a');
  expect(app.disk.files.size).toBe(0);
  expect(await app.store.usage()).toEqual({cacheBytes: 0, downloadBytes: 0});
});

test('one failing tile keeps a download from completing until it is served', async () => {
  const app = await openApp();
  failWhere(app, '/std/13/', 500);
  await app.downloader.add('a', 'a', PLAN);
  await app.until('a', {state: 'queued', problem: 'server'});
  app.net.serve = serveJapan;
  app.net.requests.length = 0;
  await app.until('a', {state: 'complete'});
  expect(app.net.requests).toEqual([expect.stringContaining('/std/13/')]);
});

test('the check finds a damaged tile, and a repair fetches only that', async () => {
  const app = await openApp();
  await download(app);
  expect(await gapsOf(app)).toEqual([]);
  app.disk.files.set(BLOCK_FILE, app.disk.files.get(BLOCK_FILE)!.slice(1));
  expect(await gapsOf(app)).toEqual([BLOCK]);

  app.net.requests.length = 0;
  await app.downloader.repair('a', {blocks: [BLOCK], bytes: 0});
  await app.until('a', {state: 'complete'});
  expect(app.net.requests).toHaveLength(1);
  expect(await gapsOf(app)).toEqual([]);
});

test('a full disk pauses the download, across a restart, until it is resumed', async () => {
  const app = await openApp();
  app.disk.freeBytes = RESERVE_BYTES;
  await app.downloader.add('a', 'a', PLAN);
  await app.until('a', {state: 'paused', problem: 'disk_full'});
  expect(app.disk.files.size).toBe(0);

  app.disk.freeBytes = 1e10;
  const next = await startDownloader({...app, ...app.restart()});
  await next.until('a', {state: 'paused'});
  await next.downloader.resume('a');
  await next.until('a', {state: 'complete'});
  expect(app.disk.files.has(BLOCK_FILE)).toBe(true);
});

test('while peak names cannot be had, the maps are known to be whole', async () => {
  const app = await openApp();
  failWhere(app, '/planet/7/112/', 503);
  await app.downloader.add('a', 'a', PLAN);
  await app.until('a', {state: 'queued', problem: 'landmarks'});
  app.net.isOnline = false;
  app.downloader.reconsider();
  expect(await findGaps(app.tiles, PLAN)).toMatchObject({
    blocks: [],
    hasLandmarks: false,
  });
  await app.until('a', {state: 'queued', problem: 'landmarks'});

  const read = jest.spyOn(app.disk.files, 'get');
  Object.assign(app.net, {serve: serveJapan, isOnline: true});
  app.downloader.reconsider();
  await app.until('a', {state: 'complete'});
  expect(read).not.toHaveBeenCalled();
  expect((await findGaps(app.tiles, PLAN)).hasLandmarks).toBe(true);
});

test('a tile that is only cached is a gap, which is filled without fetching it', async () => {
  const app = await openApp();
  await download(app);
  app.net.serve = servePng;
  const plan = {...PLAN, layerIds: ['gsi-pale']};
  const view: NeedHandler = async ({set, tile}) =>
    (await app.tiles.get(set, tile)).status;
  await visitBlock(BLOCK, plan, view, async () => {});
  await settle();
  expect(await gapsOf(app, plan)).toEqual([BLOCK]);

  app.net.requests.length = 0;
  await download(app, 'b', plan);
  expect(app.net.requests).toEqual([]);
  await app.store.clearCache();
  expect(await gapsOf(app, plan)).toEqual([]);
});

test('a request past the limit is refused before anything is fetched', async () => {
  const app = await openApp();
  const blocks = Array.from({length: 400}, (_, at) => ({
    ...BLOCK,
    x: BLOCK.x + (at % 20),
    y: BLOCK.y + Math.floor(at / 20),
  }));
  await expect(
    app.downloader.add('a', 'a', {...PLAN, blocks, detail: 'full'}),
  ).rejects.toMatchObject({key: 'downloads.too_large'});
  expect(app.net.requests).toEqual([]);
});
