import {expect, type Page} from '@playwright/test';

import {button, openTab} from '@e2e/support/app';

const DOWNLOAD_TIMEOUT_MS = 240_000;

/** Opens the block picker on the four blocks around the map's centre. */
export const openBlockPicker = async (page: Page) => {
  await openTab(page, 'Downloads');
  await button(page, 'Download an area').click();
  await expect(page.getByLabel('Blocks: 4')).toBeVisible();
};

/** Starts the picked download, without its maps' last two zooms to be quick. */
export const startLightDownload = async (page: Page) => {
  await button(page, 'Maps to store').click();
  await page.getByRole('radio', {name: 'Smaller'}).click();
  await button(page, 'Done').click();
  await button(page, 'Download').click();
};

export const downloadCompletes = (page: Page) =>
  expect(page.getByTestId('download-facts').first()).toHaveText(/^Complete/, {
    timeout: DOWNLOAD_TIMEOUT_MS,
  });

/** Downloads the four blocks around the map's centre, and returns to the map. */
export const downloadAreaInView = async (page: Page) => {
  await openBlockPicker(page);
  await startLightDownload(page);
  await downloadCompletes(page);
  await openTab(page, 'Map');
};
