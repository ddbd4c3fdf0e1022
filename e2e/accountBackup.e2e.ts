import {readdirSync} from 'node:fs';

import type {Page} from '@playwright/test';

import {button, linkTo, openTab, TAKAO} from '@e2e/support/app';
import {
  DOWNLOAD_TIMEOUT_MS,
  downloadCompletes,
  startTakaoDownload,
  storedTiles,
} from '@e2e/support/downloads';
import {choosePhotos} from '@e2e/support/photos';
import {openPlainly, putAwayAndTakeOut} from '@e2e/support/records';
import {expect, test} from '@e2e/support/test';
import {importFile} from '@e2e/support/transfer';
import {startService} from '@testing/backupService';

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
  test.setTimeout(DOWNLOAD_TIMEOUT_MS);
  const service = await startService();
  const uploads: string[] = [];
  let sent = '';
  let isServerUp = false;
  await context.route('https://backup.test/**', async route => {
    if (!isServerUp) return route.abort();
    const {pathname} = new URL(route.request().url());
    sent += pathname + (route.request().postDataBuffer()?.toString() ?? '');
    if (route.request().method() === 'PUT') {
      uploads.push(pathname.replace(/\/[\da-f-]{32,}/g, ''));
    }
    await route.fulfill({
      response: await route.fetch({url: service.url + pathname}),
    });
  });
  const status = page.getByTestId('backup-status');

  try {
    await openPlainly(page);
    await startTakaoDownload(page);
    await downloadCompletes(page);
    expect(Object.keys(await storedTiles(page)).length).toBeGreaterThan(20);
    network.isCut = true;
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
    await putAwayAndTakeOut(page);
    await expect(status).toContainText('could not be reached');
    isServerUp = true;
    await expect(async () => {
      if (await button(page, 'Try again').isVisible()) {
        await button(page, 'Try again').click({timeout: 1000});
      }
      await expect(status).toContainText('Backed up', {timeout: 2000});
    }).toPass();
    expect(uploads).toEqual([
      '/photo.part',
      '/backup',
      '/backup/photos',
      '/photo',
      '/photo',
    ]);
    await button(page, 'Recovery code').click();
    const code = await page.getByTestId('recovery-code').innerText();

    // The watch's page holds no storage open.
    await page.goto('/?watch');
    const devTools = await context.newCDPSession(page);
    await devTools.send('Storage.clearDataForOrigin', {
      origin: site,
      storageTypes: 'all',
    });
    await page.goto(linkTo(TAKAO));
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
    expect(await storedTiles(page)).toEqual({});
    await openTab(page, 'Data');
    await expect(button(page, 'Spring')).toBeVisible();
    await expect(button(page, 'Ascent')).toBeHidden();
    await button(page, 'Spring').click();
    await expect(button(page, 'Ascent')).toBeVisible();
    await button(page, 'Hut').click();
    expect(await photoBytes(page)).toEqual(photos);
    expect(uploads).toHaveLength(5);
    for (const secret of [code, 'Ascent', 'JFIF', '35.6262'])
      expect(sent).not.toContain(secret);
    expect(readdirSync(service.folder)).toHaveLength(2);
  } finally {
    await context.unrouteAll({behavior: 'ignoreErrors'});
    await service.stop();
  }
});
