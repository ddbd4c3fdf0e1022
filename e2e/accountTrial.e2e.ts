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
import {putAwayAndTakeOut} from '@e2e/support/records';
import {expect, test} from '@e2e/support/test';
import {openPlainMap} from '@e2e/support/tools';
import {importFile} from '@e2e/support/transfer';
import {createWalker, gpxOf} from '@e2e/support/walking';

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
  await expect(
    page.getByText('photos go to our server, encrypted'),
  ).toBeVisible();
  await onboard(page);
  await setClockAhead(page, 1);
  await putAwayAndTakeOut(page);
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
  // Its name now also warns that the backup is overdue.
  await page.getByRole('tab', {name: /^Settings/}).click();
  await expect(page.getByText('Everything is unlocked')).toBeVisible();
  await openTab(page, 'Map');
  await expectGround(page, 'terrain');
});

test('a mistaken date locks only while it lasts, and a purchase opens the tool that asked', async ({
  page,
}) => {
  await openPlainMap(page, ISLAND);
  await setClockAhead(page, 24 * 365);
  await openTool(page, 'Print');
  await expect(unlockSheet(page)).toContainText('locked');
  await setClockAhead(page, 0);
  await page.reload();
  await openTab(page, 'Settings');
  await expect(page.getByText('Trial: 3 days left')).toBeVisible();

  await openTab(page, 'Map');
  await setClockAhead(page, 73);
  await openTool(page, 'Profile');
  await button(page, 'Unlock (test purchase)').click();
  await expect(page.getByText('where the profile starts')).toBeVisible();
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
