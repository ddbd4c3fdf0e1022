import {gzipSync} from 'node:zlib';

import {
  aSet,
  aTile,
  createTileRig,
  pngOf,
  servePng,
  settle,
} from '@testing/tileRig';

const MAP = aSet();
const URL = 'https://map.test/13/0/0.png';
const FOUND = {status: 'found', bytes: pngOf(URL)};

const reply =
  (status: number, body: BodyInit | null = null, headers = {}) =>
  () =>
    new Response(body, {status, headers});
const never = () => new Promise<Response>(() => {});
const advanceClock = (ms: number) =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ms);

/** The SQL engine loads on first use, which `settle` does not wait for. */
const openRig = async (options?: Parameters<typeof createTileRig>[0]) => {
  const rig = createTileRig(options);
  await rig.store.usage();
  return rig;
};

afterEach(() => jest.restoreAllMocks());

test('callers share one request, and the tile then comes from the disk', async () => {
  const {tiles, net, restart} = await openRig();
  const results = await Promise.all(
    [1, 2, 3].map(() => tiles.get(MAP, aTile())),
  );
  expect(results).toEqual([FOUND, FOUND, FOUND]);
  await settle();
  net.serve = never;
  expect(await restart().tiles.get(MAP, aTile())).toEqual(FOUND);
  expect(net.requests).toEqual([URL]);
});

test.each([204, 404, 410])('%i is remembered as no tile', async status => {
  const {tiles, net, restart} = await openRig();
  net.serve = reply(status);
  expect(await tiles.get(MAP, aTile())).toMatchObject({status: 'absent'});
  await settle();
  net.isOnline = false;
  expect(await restart().tiles.get(MAP, aTile())).toEqual({status: 'absent'});
});

test('nothing is asked outside the zooms or bounds, and TMS rows are flipped', async () => {
  const {tiles, net} = await openRig();
  const bounds = {west: 100, south: 0, east: 110, north: 10};
  expect((await tiles.get(MAP, aTile(0, 16))).status).toBe('absent');
  expect((await tiles.get(aSet({bounds}), aTile())).status).toBe('absent');
  await tiles.get(aSet({isTms: true}), {z: 3, x: 1, y: 2});
  expect(net.requests).toEqual(['https://map.test/3/1/5.png']);
});

test.each([
  ['a login page', reply(200, '<html>Sign in</html>')],
  ['an empty body', reply(200, '')],
  ['a cut-off image', reply(200, pngOf(URL).slice(0, -5))],
  ['403', reply(403)],
  ['500', reply(500)],
  ['a dropped connection', () => Promise.reject(new Error('reset'))],
  ['a stalled reply', never],
  ['a stalled body', () => new Response(new ReadableStream())],
])('%s is neither stored nor taken for no data', async (_, fault) => {
  const {tiles, net, heard} = await openRig({stallMs: 20});
  net.serve = fault;
  expect(await tiles.get(MAP, aTile())).toEqual({status: 'unreachable'});
  await settle();
  expect(await tiles.get(MAP, aTile(), {storedOnly: true})).toEqual({
    status: 'unreachable',
  });
  expect(heard.misses).toBe(1);
  net.serve = servePng;
  expect(await tiles.get(MAP, aTile())).toEqual(FOUND);
});

test('a host is left alone for as long as Retry-After says', async () => {
  const {tiles, net} = await openRig();
  net.serve = reply(429, null, {'retry-after': '120'});
  await tiles.get(MAP, aTile());
  net.serve = servePng;
  advanceClock(119_000);
  expect((await tiles.get(MAP, aTile(1))).status).toBe('unreachable');
  expect(net.requests).toHaveLength(1);
  advanceClock(2_000);
  expect((await tiles.get(MAP, aTile(1))).status).toBe('found');
});

test('a host gets four requests at once, and a cancelled one is never sent', async () => {
  const {tiles, net} = await openRig();
  const waiting: (() => void)[] = [];
  net.serve = async (url, request) => {
    await new Promise<void>(resume => waiting.push(resume));
    return servePng(url, request);
  };
  const kept = [0, 1, 2, 3].map(x => tiles.get(MAP, aTile(x)));
  const pan = new AbortController();
  const dropped = tiles.get(MAP, aTile(4), {signal: pan.signal});
  await settle();
  expect(net.requests).toHaveLength(4);
  pan.abort();
  await expect(dropped).rejects.toMatchObject({name: 'AbortError'});
  waiting.forEach(resume => resume());
  await Promise.all(kept);
  await settle();
  expect(net.requests).toHaveLength(4);
});

test('a tile that comes after its caller gave up is announced', async () => {
  const {tiles, net, heard} = await openRig();
  let deliver = (_: Response) => {};
  net.serve = () => new Promise(resolve => (deliver = resolve));
  const result = await tiles.get(MAP, aTile(), {patienceMs: 1});
  expect(result.status).toBe('unreachable');
  deliver(new Response(pngOf(URL)));
  await settle();
  expect(heard.arrivals).toBe(1);
  expect(await tiles.get(MAP, aTile(), {storedOnly: true})).toEqual(FOUND);
});

test('an expired tile is served at once and revalidated behind', async () => {
  const {tiles, net} = await openRig();
  net.serve = reply(200, pngOf(URL), {
    'cache-control': 'max-age=600',
    etag: 'a',
  });
  await tiles.get(MAP, aTile());
  await settle();
  advanceClock(595_000);
  await tiles.get(MAP, aTile());
  expect(net.requests).toHaveLength(1);

  advanceClock(10_000);
  net.serve = (_, {etag}) => new Response(pngOf(`newer than ${etag}`));
  expect(await tiles.get(MAP, aTile())).toEqual(FOUND);
  await settle();
  expect(await tiles.get(MAP, aTile())).toMatchObject({
    bytes: pngOf('newer than a'),
  });
});

test.each([
  ['the terms', aSet({keeping: 'view'}), {}],
  ['the headers', MAP, {'cache-control': 'no-store'}],
])('no copy is saved where %s forbid it', async (_, set, headers) => {
  const {tiles, net, disk} = await openRig();
  net.serve = reply(200, pngOf(URL), headers);
  expect(await tiles.get(set, aTile())).toEqual(FOUND);
  await settle();
  expect(disk.files.size).toBe(0);
});

test('a damaged stored tile is fetched again', async () => {
  const {tiles, disk, net} = await openRig();
  await tiles.get(MAP, aTile());
  await settle();
  disk.files.set('map/13/0/0', pngOf(URL.replace('png', 'pnh')));
  expect(await tiles.get(MAP, aTile())).toEqual(FOUND);
  expect(net.requests).toHaveLength(2);
});

test('a vector set takes its template from TileJSON, and refuses a cut-off tile', async () => {
  const {tiles, net} = await openRig();
  const set = aSet({kind: 'vector', tileJsonUrl: 'https://map.test/planet'});
  const layer = new Uint8Array([0x1a, 3, 0x0a, 1, 0x61]);
  const bodies: Record<string, BodyInit> = {
    'https://map.test/planet': '{"tiles":["https://map.test/v2/{z}/{x}/{y}"]}',
    'https://map.test/v2/13/0/0': new Uint8Array(gzipSync(layer)),
    'https://map.test/v2/13/1/0': layer.slice(0, -1),
    'https://map.test/v2/13/2/0': new Uint8Array(),
  };
  net.serve = url => new Response(bodies[url]);
  expect(
    await Promise.all([0, 1, 2].map(x => tiles.get(set, aTile(x)))),
  ).toEqual([
    {status: 'found', bytes: layer},
    {status: 'unreachable'},
    {status: 'absent', isProvisional: true},
  ]);
});
