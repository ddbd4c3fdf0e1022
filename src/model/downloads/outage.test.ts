import {canDoWithout} from '@/model/downloads/plan';
import {tileAt} from '@/model/geo/mercator';
import {
  BLOCK,
  BLOCK_FILE,
  download,
  failWhere,
  gapsOf,
  openApp,
  PLAN,
} from '@testing/downloadRig';
import {pngOf, serveJapan, servePng} from '@testing/tileRig';

jest.setTimeout(60_000);

/** With the 1 m survey too, which has no probe. */
const serveSurveyed: typeof serveJapan = (url, request) =>
  (url.includes('/dem1a_png/') ? servePng : serveJapan)(url, request);

/** Downloads while the requests numbered `from` up to `to` answer 404. */
const filesAfterOutage = async (from: number, to: number) => {
  const app = await openApp();
  app.net.serve = (url, request) => {
    const number = app.net.requests.length;
    return number >= from && number < to
      ? new Response(null, {status: 404})
      : serveSurveyed(url, request);
  };
  await download(app);
  return [...app.disk.files.keys()].sort();
};

describe('an outage that answers 404', () => {
  const whole = filesAfterOutage(0, 0);

  test.each([
    [1, 150],
    [120, 123],
    [400, 700],
  ])('from request %i to %i leaves no hole', async (from, to) => {
    expect(await whole).toContain(`dem1a_png/13/${BLOCK.x}/${BLOCK.y}`);
    expect(await filesAfterOutage(from, to)).toEqual(await whole);
  });
});

test.each([
  ['gsi-pale', '/pale/'],
  ['dem_png', '/dem_png/'],
])('%s having gone stops a download until it is back', async (id, part) => {
  const app = await openApp();
  const plan = {...PLAN, layerIds: id === 'gsi-pale' ? [id] : []};
  failWhere(app, part, 404);
  await app.downloader.add('a', 'a', plan);
  const job = await app.until('a', {state: 'failed', problem: 'unavailable'});
  expect(job.goneIds).toEqual([id]);
  expect(await gapsOf(app, plan)).toEqual([BLOCK]);

  app.net.serve = (url, request) =>
    (url.includes(part) ? servePng : serveJapan)(url, request);
  await app.until('a', {state: 'complete'});
  expect(app.disk.files.has(`${id}/13/${BLOCK.x}/${BLOCK.y}`)).toBe(true);
});

test('a download can finish without what has gone, and an update gets heights back', async () => {
  const app = await openApp();
  app.net.serve = (url, request) =>
    /\/(std|dem_png)\//.test(url)
      ? new Response(null, {status: 404})
      : serveJapan(url, request);
  // The map has 1,376 tiles here, which are not all worth asking for.
  await app.downloader.add('a', 'a', {...PLAN, detail: 'full'});
  await app.until('a', {state: 'failed', problem: 'unavailable'});
  const mapRequests = app.net.requests.filter(url => url.includes('/std/'));
  expect(mapRequests.length).toBeLessThan(400);
  await app.downloader.finishWithoutGone('a');
  const job = await app.until('a', {state: 'complete'});
  expect(job).toMatchObject({layerIds: [], skippedIds: ['dem_png']});
  expect(await gapsOf(app, job)).toEqual([]);

  app.net.serve = serveJapan;
  await app.downloader.update('a');
  await app.until('a', {state: 'complete', skippedIds: undefined});
  expect(app.disk.files.has(`dem_png/13/${BLOCK.x}/${BLOCK.y}`)).toBe(true);
});

test('the last source of heights cannot be done without', () => {
  const alps = {...PLAN, blocks: [tileAt({lat: 47.27, lon: 11.39}, 13)]};
  expect(canDoWithout(PLAN, ['gsi-std', 'mapterhorn'])).toBe(true);
  expect(canDoWithout(PLAN, ['dem_png', 'mapterhorn'])).toBe(false);
  expect(canDoWithout(alps, ['mapterhorn'])).toBe(false);
});

test('an update brings changed and new tiles, and keeps those that are lost', async () => {
  const app = await openApp();
  await download(app);
  const before = [...app.disk.files.keys()];
  app.net.serve = (url, request) => {
    if (url.includes('/std/16/')) return new Response(null, {status: 404});
    if (url.includes('/std/')) return new Response(pngOf('revised'));
    return serveSurveyed(url, request);
  };
  await app.downloader.update('a');
  await app.until('a', {state: 'complete'});
  expect(app.disk.files.get(BLOCK_FILE)).toEqual(pngOf('revised'));
  expect([...app.disk.files.keys()]).toEqual(
    expect.arrayContaining([...before, `dem1a_png/13/${BLOCK.x}/${BLOCK.y}`]),
  );
});
