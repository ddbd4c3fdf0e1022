import type {Page} from '@playwright/test';
import fc from 'fast-check';

import {BLOCK_ZOOM} from '@/model/downloads/blocks';
import {centreOf} from '@/model/geo/bounds';
import {
  latOfMercator,
  lonOfMercator,
  mercatorX,
  mercatorY,
  tileAt,
  tileBounds,
} from '@/model/geo/mercator';
import {RESERVE_BYTES} from '@/persistence/tiles/createTileStore';
import {
  button,
  FUJI,
  hatchShare,
  mapIsDrawn,
  mapOf,
  moveMap,
  openApp,
  openTab,
  pressMap,
  TAKAO,
  withMap,
} from '@e2e/support/app';
import {
  damageTile,
  DOWNLOAD_TIMEOUT_MS,
  downloadCompletes,
  openBlockPicker,
  startLightDownload,
  storedTiles,
} from '@e2e/support/downloads';
import {expect, needsSharedData} from '@e2e/support/test';
import {FAULTS, test, type TileServer} from '@e2e/support/tileServer';
import {importFile} from '@e2e/support/transfer';

needsSharedData();

const STYLES = [
  'Cities and plains',
  'Mountains',
  'Grey',
  'Slope angle',
  'Standard',
];
const INTERRUPTIONS = 20;

const showsHatch = (page: Page) =>
  expect.poll(() => hatchShare(page)).toBeGreaterThan(0.03);
const showsNoHatch = (page: Page) =>
  expect.poll(() => hatchShare(page)).toBeLessThan(0.002);

/** The standard map alone is quick to draw, and any gap in it is hatched. */
const openStandardMap = async (page: Page) => {
  await page.addInitScript(() => {
    localStorage['state.1.map'] ??= JSON.stringify({
      camera: {lat: 35.6252, lon: 139.2436, zoom: 13, bearing: 0, pitch: 0},
    });
    localStorage['state.1.layers'] ??= '{"baseId":"gsi-std"}';
  });
  await openApp(page);
  await mapIsDrawn(page);
};

const downloadOneBlock = async (page: Page) => {
  await openBlockPicker(page);
  await pressMap(page, TAKAO);
  await expect(page.getByLabel('Blocks: 1')).toBeVisible();
  await startLightDownload(page);
};

const chooseOption = async (page: Page, name: string) => {
  await button(page, /^Options for/).click();
  await button(page, name).click();
};

const clearCache = async (page: Page) => {
  await openTab(page, 'Downloads');
  await openTab(page, 'Settings');
  await expect(page.getByTestId('cache-size')).toContainText('of 2.0 GB');
  if (await button(page, 'Clear cache').isDisabled()) return;
  await button(page, 'Clear cache').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Clear cache'})
    .click();
  await expect(page.getByTestId('cache-size')).toHaveText(/cache0 kB of/);
};

test('a downloaded area works to its very edge, and is hatched outside @acceptance-03', async ({
  page,
  context,
  server,
}) => {
  await openStandardMap(page);
  await downloadOneBlock(page);
  await downloadCompletes(page);
  await clearCache(page);
  server.fault = FAULTS.dropped;
  const area = tileBounds(tileAt(TAKAO, BLOCK_ZOOM));
  await openApp(page, {...centreOf(area), zoom: 14});
  await page.getByRole('switch', {name: 'Contours'}).click();

  // The app believes it is online, so it asks for whatever it lacks.
  server.requests.length = 0;
  const {width, height} = (await mapOf(page).boundingBox())!;
  for (const [at, style] of STYLES.entries()) {
    await button(page, 'Layers').click();
    await page.getByRole('radio', {name: style, exact: true}).click();
    await button(page, 'Close').click();
    // At the first zoom, the block only just fills the screen.
    const zoom = 13.4 + at;
    const [isEast, isSouth] = [at % 2 === 1, at % 4 > 1];
    const inset = (points: number, isBack: boolean) =>
      ((isBack ? -1 : 1) * (points / 2 + 1)) / (512 * 2 ** zoom);
    await moveMap(page, {
      lon: lonOfMercator(
        mercatorX(isEast ? area.east : area.west) + inset(width, isEast),
      ),
      lat: latOfMercator(
        mercatorY(isSouth ? area.south : area.north) + inset(height, isSouth),
      ),
      zoom,
    });
    await showsNoHatch(page);
    await expect(page.getByTestId('centre-readout')).toContainText('10 m mesh');
  }
  expect(
    server.requests.filter(
      url => /\.(png|webp)$/.test(url) && !/\/std\/1[78]\//.test(url),
    ),
  ).toEqual([]);

  await context.setOffline(true);
  await moveMap(page, {
    lat: area.north - 1e-6,
    lon: area.west + 1e-6,
    zoom: 14,
  });
  await expect(page.getByTestId('centre-readout')).toContainText('10 m mesh');
  await moveMap(page, {...FUJI, zoom: 14});
  await showsHatch(page);
  await context.setOffline(false);
  server.fault = null;
  await showsNoHatch(page);
});

test('no fault is stored or taken for no data, and the map heals by itself', async ({
  page,
  server,
}) => {
  await openStandardMap(page);
  for (const [at, fault] of Object.values(FAULTS).entries()) {
    server.fault = fault;
    await moveMap(page, {...TAKAO, lat: 36 + at / 5});
    await showsHatch(page);
    if (fault === FAULTS.stalled) {
      await moveMap(page, TAKAO);
      await showsNoHatch(page);
      await moveMap(page, {...TAKAO, lat: 36 + at / 5});
    }
    server.fault = null;
    await showsNoHatch(page);
  }
  const maps = Object.entries(await storedTiles(page)).filter(([path]) =>
    path.startsWith('gsi-std/'),
  );
  expect(new Set(maps.map(([, digest]) => digest)).size).toBe(1);
});

/** Holds every request from the nth on, while `act` runs. */
const interruptAt = async (
  server: TileServer,
  nth: number,
  act: () => Promise<unknown>,
) => {
  let release = () => {};
  const held = new Promise<void>(resume => (release = resume));
  await new Promise<void>(reached => {
    server.onRequest = () => server.requests.length >= nth && (reached(), held);
  });
  await act();
  server.onRequest = () => {};
  release();
};

test('an interrupted download ends the same as an uninterrupted one', async ({
  page,
  context,
  server,
}) => {
  await openStandardMap(page);
  await downloadOneBlock(page);
  await downloadCompletes(page);
  const facts = await page.getByTestId('download-facts').innerText();
  const requestCount = server.requests.length;
  await clearCache(page);
  const whole = await storedTiles(page);

  const interruptions = [
    async () => {
      await page.reload();
      await openTab(page, 'Downloads');
    },
    async () => {
      await context.setOffline(true);
      await expect(page.getByText('No connection.')).toBeVisible();
      await context.setOffline(false);
    },
    async () => {
      await button(page, 'Pause').click();
      await button(page, 'Resume').click();
    },
    async () => {
      const faults = [FAULTS.loginPage, FAULTS.truncated, FAULTS.serverError];
      server.fault = faults[server.requests.length % faults.length];
      setTimeout(() => (server.fault = null), 50);
    },
  ];
  const nth = fc.noBias(
    fc.integer({min: 1, max: Math.floor(requestCount * 0.7)}),
  );
  const points = fc.sample(nth, {
    numRuns: INTERRUPTIONS,
    seed: Number(process.env.SEED ?? 1),
  });
  // One download takes them all, unless each is to have its own.
  const runs = process.env.INTERRUPT_EACH
    ? points.map(point => [point])
    : [points.sort((a, b) => a - b)];
  test.setTimeout(300_000 * runs.length);

  let turn = 0;
  for (const run of runs) {
    await openTab(page, 'Downloads');
    await chooseOption(page, 'Delete');
    await page
      .getByRole('dialog')
      .getByRole('button', {name: 'Delete'})
      .click();
    await expect(page.getByText('No maps are stored yet')).toBeVisible();
    server.requests.length = 0;
    await downloadOneBlock(page);
    for (const point of run) {
      await interruptAt(
        server,
        point,
        interruptions[turn++ % interruptions.length],
      );
    }
    await downloadCompletes(page);
    await expect(page.getByTestId('download-facts')).toHaveText(facts);
    await button(page, 'Ready offline?').click();
    await expect(page.getByText('Stored and undamaged')).toBeVisible();
    await expect(async () => {
      await clearCache(page);
      expect(await storedTiles(page)).toEqual(whole);
    }).toPass();
  }
});

test('a plan is checked, fetched past a full disk, and mended when damaged', async ({
  page,
  server,
}) => {
  await openStandardMap(page);
  await openBlockPicker(page);
  await moveMap(page, {...TAKAO, zoom: 4});
  await pressMap(page, {lat: 37, lon: 137});
  await pressMap(page, {lat: 34, lon: 141});
  await expect(page.getByText('over the limit of 500,000 tiles')).toBeVisible();
  await expect(button(page, 'Download')).toBeDisabled();
  await button(page, 'Back').click();

  await openTab(page, 'Data');
  await importFile(page, {
    name: 'plan.gpx',
    content: `<gpx version="1.1"><rte><name>Ridge</name>
      <rtept lat="35.617" lon="139.236"/><rtept lat="35.619" lon="139.238"/>
    </rte></gpx>`,
  });
  await page.getByText('Ridge').last().click();
  await button(page, 'Ready offline?').click();
  await page.evaluate(quota => {
    navigator.storage.estimate = async () => ({quota, usage: 0});
  }, RESERVE_BYTES);
  await button(page, 'Fetch the gaps').click();
  await expect(page.getByText('Storage is nearly full').last()).toBeVisible();

  await page.reload();
  await openTab(page, 'Downloads');
  server.fault = (response, body) =>
    response.req.url?.includes('openfreemap')
      ? FAULTS.serverError(response)
      : response.writeHead(body ? 200 : 404).end(body);
  await button(page, 'Resume').click();
  await expect(page.getByText('maps and heights are all stored')).toBeVisible({
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  server.fault = null;
  await downloadCompletes(page);

  const whole = await storedTiles(page);
  const victim = Object.keys(whole).find(path =>
    path.startsWith('gsi-std/16/'),
  )!;
  await damageTile(page, victim);
  server.requests.length = 0;
  await button(page, 'Ready offline?').click();
  await button(page, 'Fetch the gaps').click();
  await expect
    .poll(async () => (await storedTiles(page))[victim])
    .toBe(whole[victim]);
  await downloadCompletes(page);
  expect(server.requests.filter(url => url.includes('/std/16/'))).toHaveLength(
    1,
  );

  await chooseOption(page, 'Rename');
  await page.getByLabel('Name', {exact: true}).last().fill('Takao');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', {name: 'Takao'})).toBeVisible();
});

test('layers are found, stacked and marked when they stop serving', async ({
  page,
}) => {
  await openStandardMap(page);
  const addOverlay = async (query: string, name: string) => {
    await button(page, 'Add overlay').click();
    await page.getByLabel('Search maps').fill(query);
    await page.getByRole('radio', {name, exact: true}).click();
  };
  const overlayIds = () =>
    withMap(page, map =>
      map.getLayersOrder().filter((id: string) => id.startsWith('overlay-')),
    );

  await button(page, 'Layers').click();
  await expect(page.getByText('Standard map · Cached here')).toBeVisible();
  await addOverlay('活断層', 'Active fault map');
  await addOverlay('tsunami', 'Tsunami depth');
  await expect(page.getByRole('group', {name: 'Tsunami depth'})).toContainText(
    'Unavailable',
  );
  await expect(
    page.getByRole('group', {name: 'Active fault map'}),
  ).not.toContainText('Unavailable');

  await button(page, 'Move Active fault map up').click();
  await expect
    .poll(overlayIds)
    .toEqual(['overlay-hazard-tsunami', 'overlay-gsi-afm']);
  await button(page, 'Base map').click();
  await page
    .getByRole('group', {name: 'Recent'})
    .getByRole('button', {name: 'Add Tsunami depth to favourites'})
    .click();
  await expect(page.getByRole('group', {name: 'Favourites'})).toContainText(
    'Tsunami depth',
  );
  await button(page, 'Close').click();
  await button(page, 'Close').click();
  await showsNoHatch(page);
});
