import {setTimeout as sleep} from 'node:timers/promises';

import {blocksIn} from '@/model/downloads/blocks';
import {WALKING_DETAIL} from '@/model/downloads/contents';
import {findGaps} from '@/model/downloads/findGaps';
import {tileAt} from '@/model/geo/mercator';
import {download, failWhere, gapsOf, openApp, PLAN} from '@testing/downloadRig';
import {serveJapan, servePng, settle, vectorTileOf} from '@testing/tileRig';

jest.setTimeout(60_000);

const {x, y} = tileAt({lat: 46.55, lon: 7.98}, 13);
const alps = (wide: number, high: number) => ({
  ...WALKING_DETAIL,
  blocks: blocksIn({
    left: x,
    top: y,
    right: x + wide - 1,
    bottom: y + high - 1,
  }),
  layerIds: [],
});

const openAlps = async (
  trailTile: (url: string) => Uint8Array = vectorTileOf,
) => {
  const app = await openApp();
  app.net.serve = (url, request) => {
    if (url.endsWith('.pbf')) return new Response(trailTile(url));
    return (url.endsWith('.webp') ? servePng : serveJapan)(url, request);
  };
  return app;
};

test('the trails are held at every zoom, and asked for three at a time', async () => {
  const app = await openAlps();
  const serve = app.net.serve;
  let [atOnce, most] = [0, 0];
  app.net.serve = async (url, request) => {
    if (url.includes('openfreemap')) {
      most = Math.max(most, ++atOnce);
      await sleep(3);
      atOnce--;
    }
    return serve(url, request);
  };
  await download(app, 'a', alps(2, 1));
  await app.store.clearCache();
  expect(most).toBe(3);
  expect(await app.store.heldTiles('openfreemap', 14)).toHaveLength(8);
  expect(await app.store.heldTiles('openfreemap', 0)).toHaveLength(1);
});

test('past 50 MB of trails, each part waits to be asked for', async () => {
  // One layer of 2^21 bytes.
  const large = new Uint8Array(2 ** 21 + 5);
  large.set([0x1a, 0x80, 0x80, 0x80, 0x01]);
  const app = await openAlps(url =>
    url.includes('/14/') ? large : vectorTileOf(url),
  );
  const plan = alps(10, 1);
  await app.downloader.add('a', 'a', plan);
  const part = await app.until('a', {state: 'paused', problem: 'next_part'});
  expect(part.partBytes).toBeLessThan(70e6);
  expect(await gapsOf(app, plan)).toEqual(
    plan.blocks.slice(part.doneBlocks.length),
  );

  app.net.requests.length = 0;
  app.downloader.reconsider();
  await settle();
  expect(app.net.requests).toEqual([]);
  await app.downloader.resume('a');
  await app.until('a', {state: 'complete'});
  expect(await gapsOf(app, plan)).toEqual([]);
});

test('a failing trail service is soon left alone, and the area is not ready', async () => {
  const app = await openApp();
  failWhere(app, '.pbf', 503);
  await app.downloader.add('a', 'a', PLAN);
  await app.until('a', {state: 'queued', problem: 'server'});
  await app.downloader.pause('a');
  expect(
    app.net.requests.filter(url => url.endsWith('.pbf')).length,
  ).toBeLessThan(15);
  expect((await findGaps(app.tiles, PLAN)).setIds).toEqual(['openfreemap']);
});

describe('on a metered connection', () => {
  test('a small download goes ahead, and a large one waits to be allowed', async () => {
    const app = await openAlps();
    app.net.isMetered = true;
    await app.downloader.add('large', 'large', alps(7, 6));
    await app.until('large', {state: 'queued', problem: 'metered'});
    await settle();
    expect(app.net.requests).toEqual([]);
    await download(app, 'small', alps(1, 1));
    await app.downloader.allowMetered('large');
    await app.until('large', {state: 'complete'});

    // Leave for one download is no leave for its update.
    await app.downloader.update('large');
    await app.until('large', {state: 'queued', problem: 'metered'});
  });

  test('a download that began on Wi-Fi stops, and goes on when Wi-Fi is back', async () => {
    const app = await openAlps();
    await app.downloader.add('a', 'a', alps(7, 6));
    await app.until('a', {state: 'running'});
    app.net.isMetered = true;
    app.downloader.reconsider();
    await app.until('a', {state: 'queued', problem: 'metered'});
    app.net.isMetered = false;
    app.downloader.reconsider();
    await app.until('a', {state: 'complete'});
  });
});

test('a cancelled update leaves the download whole', async () => {
  const app = await openAlps();
  const plan = alps(2, 2);
  const before = await download(app, 'a', plan);
  await app.downloader.update('a');
  await app.until('a', {state: 'running'});
  await app.downloader.cancelUpdate('a');
  const {doneBlocks, bytes} = before;
  expect(await app.until('a', {state: 'complete'})).toMatchObject({
    doneBlocks,
    bytes,
    updatedAt: undefined,
  });
  expect(await gapsOf(app, plan)).toEqual([]);
});

test('downloads never share a name', async () => {
  const app = await openApp();
  app.net.isOnline = false;
  for (const id of ['a', 'b', 'c']) await app.downloader.add(id, 'Takao', PLAN);
  const names = (await app.jobStore.list()).map(job => job.name);
  expect(names).toEqual(['Takao', 'Takao (2)', 'Takao (3)']);
});
