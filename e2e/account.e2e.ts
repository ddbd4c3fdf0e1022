import {readdirSync} from 'node:fs';

import type {Page} from '@playwright/test';

import {travel} from '@/model/geo/sphere';
import {SAMPLE_ISLAND} from '@/model/sample/island';
import {
  button,
  linkTo,
  mapIsDrawn,
  mapPixels,
  onboard,
  openApp,
  openTab,
  openTool,
} from '@e2e/support/app';
import {openBlockPicker, startLightDownload} from '@e2e/support/downloads';
import {choosePhotos} from '@e2e/support/photos';
import {expect, test} from '@e2e/support/test';
import {importFile} from '@e2e/support/transfer';
import {createWalker, gpxOf} from '@e2e/support/walking';
import {startService} from '@testing/backupService';

const HOUR_MS = 3_600_000;
const ISLAND = {...SAMPLE_ISLAND, zoom: 14};

const lockedNotice = (page: Page) => page.getByText('Plain hillshade:');
const unlockSheet = (page: Page) =>
  page.getByRole('dialog', {name: 'Unlock everything'});

/** The terrain map is tinted, and the plain hillshade is grey. */
const groundOf = async (page: Page) => {
  await mapIsDrawn(page);
  const {data} = await mapPixels(page);
  let tinted = 0;
  for (let at = 0; at < data.length; at += 4) {
    if (Math.abs(data[at + 1] - data[at + 2]) > 10) tinted++;
  }
  return tinted / (data.length / 4) > 0.3 ? 'terrain' : 'hillshade';
};

const expectGround = (page: Page, ground: string) =>
  expect.poll(() => groundOf(page)).toBe(ground);

const setClockAhead = (page: Page, hours: number) =>
  page.evaluate(ms => void (localStorage.clockAheadMs = ms), hours * HOUR_MS);

const putAwayAndTakeOut = (page: Page) =>
  page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

test.describe('the trial', () => {
  test.beforeEach(async ({page, network}) => {
    network.isCut = true;
    // Only the date moves, as when a phone's clock is set. Timers stay real.
    await page.addInitScript(() => {
      const now = Date.now;
      Date.now = () => now() + Number(localStorage.clockAheadMs ?? 0);
    });
  });

  test('is open in hour 1 and locked at hour 73, until the unlock @acceptance-01 @acceptance-02', async ({
    page,
  }) => {
    const reopenAt = async (hours: number) => {
      await setClockAhead(page, hours);
      await page.reload();
    };
    await createWalker(page, ISLAND);
    await page.goto(linkTo(ISLAND));
    await expect(page.getByText('Trial: 3 days left')).toBeVisible();
    await expect(page.getByText('photos are backed up')).toBeVisible();
    await onboard(page);
    await reopenAt(1);
    await expectGround(page, 'terrain');
    await expect(lockedNotice(page)).toBeHidden();

    // The app stays open, so the tap itself must notice the date.
    await setClockAhead(page, 73);
    await openTool(page, '3D');
    await expect(unlockSheet(page)).toContainText('3D view is locked');
    await expect(button(page, 'Unlock (test purchase)')).toBeInViewport();

    // Turning the clock back gains nothing.
    await reopenAt(2);
    await expect(lockedNotice(page)).toBeVisible();
    await expectGround(page, 'hillshade');
    await expect(page.getByRole('switch', {name: 'Contours'})).toBeChecked();
    await button(page, 'Unlock').click();
    await button(page, 'Restore purchase').click();
    await expect(unlockSheet(page)).toContainText('No earlier purchase');
    await button(page, 'Unlock (test purchase)').click();
    await expect(unlockSheet(page)).toBeHidden();
    await expect(lockedNotice(page)).toBeHidden();

    await reopenAt(500);
    await openTab(page, 'Settings');
    await expect(page.getByText('Everything is unlocked')).toBeVisible();
    await openTab(page, 'Map');
    await expectGround(page, 'terrain');
  });

  test('leaves a navigation its map until it ends', async ({page}) => {
    await createWalker(page, ISLAND);
    await openApp(page, ISLAND);
    await openTab(page, 'Data');
    await importFile(page, gpxOf('Ridge', [ISLAND, travel(ISLAND, 0, 900)]));
    await openTab(page, 'Map');
    await button(page, 'Navigate').click();
    await button(page, 'Ridge').click();
    await expect(page.getByText(/^\d+ m left/)).toBeVisible();

    await setClockAhead(page, 73);
    await putAwayAndTakeOut(page);
    await openTab(page, 'Settings');
    await expect(page.getByText('The trial has ended')).toBeVisible();
    await page.reload();
    await expect(page.getByText(/^\d+ m left/)).toBeVisible();
    await expectGround(page, 'terrain');

    await button(page, 'Navigate').click();
    await button(page, 'End navigation').click();
    await button(page, 'Back').click();
    await expect(lockedNotice(page)).toBeVisible();
    // Recording stays free, and does not bring the terrain map back.
    await button(page, 'Record').click();
    await expect(button(page, 'Pause')).toBeVisible();
    await expectGround(page, 'hillshade');
  });
});

const IN_SPRING = `<extensions>
  <terrainMapItem>{"folder": "Spring"}</terrainMapItem></extensions>`;

const TRIP = {
  name: 'trip.gpx',
  content: `<gpx><wpt lat="35.6262" lon="139.2436"><name>Hut</name>${IN_SPRING}</wpt>
    <trk><name>Ascent</name>${IN_SPRING}<trkseg><trkpt lat="35.62" lon="139.24"/>
    <trkpt lat="35.63" lon="139.24"/></trkseg></trk></gpx>`,
};

const photoBytes = (page: Page) =>
  Promise.all(
    ['Photo 1', 'Photo 2'].map(name =>
      button(page, name)
        .locator('img')
        .evaluate(async ({src}: HTMLImageElement) =>
          new Uint8Array(await (await fetch(src)).arrayBuffer()).join(),
        ),
    ),
  );

const restoreWith = async (page: Page, code: string) => {
  const dialog = page.getByRole('dialog', {name: 'Restore'});
  await dialog.getByRole('textbox').fill(code);
  await dialog.getByRole('button', {name: 'Restore'}).click();
  return dialog;
};

test('a backup brings back folders, tracks and photos, and no downloads @acceptance-11', async ({
  page,
  context,
  network,
  site,
}) => {
  const service = await startService();
  const uploads: string[] = [];
  let isServerUp = false;
  network.isCut = true;
  await context.route('https://backup.test/**', async route => {
    if (!isServerUp) return route.abort();
    const {pathname} = new URL(route.request().url());
    if (route.request().method() === 'PUT')
      uploads.push(pathname.split('/')[1]);
    await route.fulfill({
      response: await route.fetch({url: service.url + pathname}),
    });
  });
  const status = page.getByTestId('backup-status');

  try {
    await openApp(page, {lat: 35.625, lon: 139.243, zoom: 13});
    await openBlockPicker(page);
    await startLightDownload(page);
    await expect(page.getByTestId('download-facts')).toBeVisible();
    await openTab(page, 'Data');
    await importFile(page, TRIP);
    await button(page, 'Hut').click();
    await choosePhotos(page, () => button(page, 'Library').click(), [
      ['2026:05:03 09:30:00', '+09:00'],
      undefined,
    ]);
    const photos = await photoBytes(page);
    for (const bytes of photos) expect(bytes).toMatch(/^255,216,.*,255,217$/);
    expect(photos[0]).not.toBe(photos[1]);
    await button(page, 'Back').click();

    await openTab(page, 'Settings');
    await expect(status).toContainText('could not be reached');
    isServerUp = true;
    await expect(async () => {
      if (await button(page, 'Try again').isVisible()) {
        await button(page, 'Try again').click({timeout: 1000});
      }
      await expect(status).toContainText('Backed up', {timeout: 2000});
    }).toPass();
    expect(uploads).toEqual(['backup', 'photo', 'photo']);
    await button(page, 'Recovery code').click();
    const code = await page.getByTestId('recovery-code').innerText();

    // The watch's page holds no storage open.
    await page.goto('/?watch');
    const devTools = await context.newCDPSession(page);
    await devTools.send('Storage.clearDataForOrigin', {
      origin: site,
      storageTypes: 'all',
    });
    await page.goto(linkTo(ISLAND));
    await openTab(page, 'Data');
    await expect(page.getByText('No data yet')).toBeVisible();
    await openTab(page, 'Settings');
    await button(page, 'Restore').click();
    await expect(await restoreWith(page, '')).toContainText(
      'no backup under this code',
    );
    await expect(await restoreWith(page, code.slice(1))).toContainText(
      '32 letters',
    );
    await expect(await restoreWith(page, code.toUpperCase())).toBeHidden();
    await expect(page.getByTestId('notice')).toContainText(
      'Items: 3, photos: 2',
    );

    await openTab(page, 'Downloads');
    await expect(page.getByText('No maps are stored yet')).toBeVisible();
    await openTab(page, 'Data');
    await expect(button(page, 'Spring')).toBeVisible();
    await expect(button(page, 'Ascent')).toBeHidden();
    await button(page, 'Spring').click();
    await expect(button(page, 'Ascent')).toBeVisible();
    await button(page, 'Hut').click();
    expect(await photoBytes(page)).toEqual(photos);
    expect(uploads).toHaveLength(3);
    expect(readdirSync(service.folder)).toHaveLength(2);
  } finally {
    await context.unrouteAll({behavior: 'ignoreErrors'});
    await service.stop();
  }
});

test('settings last, and lead to the credits and the sample', async ({
  page,
  network,
}) => {
  network.isCut = true;
  await openApp(page, {lat: 35.625, lon: 139.243, zoom: 13});
  await openTab(page, 'Settings');
  await page.getByRole('switch', {name: 'Back up automatically'}).click();
  await page.getByRole('radio', {name: '100 m', exact: true}).click();
  await page.getByRole('radio', {name: 'Feet and miles'}).click();
  await page.getByRole('radio', {name: '日本語'}).click();

  await page.reload();
  await openTab(page, '設定');
  await expect(page.getByText('バックアップはオフです')).toBeVisible();
  await expect(page.getByRole('radio', {name: '328 ft'})).toBeChecked();
  await page.getByRole('radio', {name: 'English'}).click();
  await button(page, 'Credits and disclaimers').click();
  await expect(page.getByText('take no responsibility')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Open the sample island').click();
  await expect(page.getByText(/· Generated/)).toBeVisible();
});
