import {layerPainter} from '@/model/layers/layerPainter';
import {aSet, aTile, createTileRig, servePng, settle} from '@testing/tileRig';

const MAP = aSet();
const DAY_MS = 24 * 3600_000;
const {signal} = new AbortController();

const noTile = () => new Response(null, {status: 404});
const serveOnly =
  (part: string): typeof servePng =>
  (url, request) =>
    url.includes(part) ? servePng(url, request) : noTile();
const advanceClock = (ms: number) =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ms);

const openRig = async () => {
  const rig = createTileRig();
  await rig.store.usage();
  /** Lets what goes on behind the answer finish too. */
  const view = async (x: number, set = MAP) => {
    const {status} = await rig.tiles.get(set, aTile(x));
    await settle();
    return status;
  };
  return {...rig, view};
};

afterEach(() => jest.restoreAllMocks());

test('a sparse layer is not unavailable', async () => {
  const {net, view, unavailable} = await openRig();
  net.serve = serveOnly('/13/0/0');
  await view(10, aSet({probe: aTile()}));
  await view(10, aSet({id: 'no-known-tile'}));
  expect(net.requests).toContain('https://map.test/13/0/0.png');
  expect(unavailable.size).toBe(0);
});

test('a layer that loses the tiles it served is unavailable, and keeps them', async () => {
  const {net, view, unavailable, tiles} = await openRig();
  await view(0);
  advanceClock(8 * DAY_MS);
  net.serve = () => new Response(null, {status: 410});
  await view(10);
  expect([...unavailable]).toEqual(['map']);
  expect([await view(0), await view(0)]).toEqual(['found', 'found']);

  net.serve = servePng;
  expect(await tiles.checkService(MAP)).toBe('serving');
  expect(unavailable.size).toBe(0);
});

test('a 404 seen once is asked for again after a minute, and a confirmed one after a week', async () => {
  const {net, view, heard} = await openRig();
  net.serve = noTile;
  expect([await view(1), await view(2)]).toEqual(['absent', 'absent']);
  advanceClock(61_000);
  net.serve = serveOnly('/13/1/');
  await view(1);
  await view(2);
  expect(heard.arrivals).toBe(1);

  net.serve = servePng;
  advanceClock(6 * DAY_MS);
  await view(2);
  expect([await view(1), await view(2)]).toEqual(['found', 'absent']);
  advanceClock(2 * DAY_MS);
  await view(2);
  expect(await view(2)).toBe('found');
});

describe('an overlay that was viewed through a long 404 outage', () => {
  const afterOutage = async (set = MAP) => {
    const rig = await openRig();
    rig.net.serve = set.probe ? serveOnly('/13/9/') : noTile;
    for (let minute = 0; minute < 3; minute++) {
      await rig.view(1, set);
      advanceClock(61_000);
    }
    await rig.view(1, set);
    rig.net.serve = servePng;
    advanceClock(1_000);
    return rig;
  };

  test.each([MAP, aSet({probe: aTile(9)})])(
    'is asked for at once after a restart',
    async set => {
      const {restart, heard} = await afterOutage(set);
      const {tiles} = restart();
      const paint = () =>
        layerPainter(tiles, set, 'overlay').paint(aTile(1), {scale: 1});
      expect(await paint()).toMatchObject({picture: null, isProvisional: true});
      await settle();
      expect(heard.arrivals).toBe(1);
      expect((await paint()).picture).not.toBeNull();
    },
  );

  test('comes back while it stays on screen', async () => {
    const {view, heard} = await afterOutage();
    expect(heard.retries).toBeGreaterThan(0);
    advanceClock(61_000);
    expect([await view(1), await view(1)]).toEqual(['absent', 'found']);
  });

  test('comes back as soon as any tile of it is served', async () => {
    const {view} = await afterOutage();
    await view(2);
    expect([await view(1), await view(1)]).toEqual(['absent', 'found']);
  });
});

test('a download asks twice for a missing tile, once for those under it, and again when viewed much later', async () => {
  const {net, tiles, view} = await openRig();
  const set = aSet({probe: aTile(9)});
  const keep = (z: number) =>
    tiles.keep({id: 'a'}, {set, tile: aTile(0, z)}, signal);
  net.serve = serveOnly('/13/9/');
  expect([await keep(12), await keep(13)]).toEqual(['absent', 'absent']);
  const asked = net.requests.map(url => url.slice('https://map.test/'.length));
  expect(asked.filter((path, at) => path !== asked[at - 1])).toEqual([
    '12/0/0.png',
    '13/9/0.png',
    '12/0/0.png',
    '13/0/0.png',
  ]);

  net.serve = servePng;
  advanceClock(8 * DAY_MS);
  await view(0, set);
  expect(await tiles.look({set, tile: aTile()})).toBe('found');
});

test('an outage of the worldwide heights is not taken for sea', async () => {
  const {net, view} = await openRig();
  const world = aSet({kind: 'dem', probe: aTile()});
  net.serve = noTile;
  expect(await view(1, world)).toBe('unreachable');
  advanceClock(6_000);
  net.serve = serveOnly('/13/0/0');
  expect(await view(1, world)).toBe('absent');
});
