import {expect, type Page} from '@playwright/test';

import {button, openTab} from '@e2e/support/app';

export const DOWNLOAD_TIMEOUT_MS = 240_000;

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

const openTileFiles = (page: Page) =>
  page.evaluateHandle(
    () =>
      new Promise<IDBDatabase>(resolve => {
        const opening = indexedDB.open('files.tiles');
        opening.onsuccess = () => resolve(opening.result);
      }),
  );

/** The digest of each tile file, by its path. */
export const storedTiles = async (page: Page) =>
  (await openTileFiles(page)).evaluate(async database => {
    const files = database.transaction('files').objectStore('files');
    const [paths, contents] = [files.getAllKeys(), files.getAll()];
    await new Promise(done => (contents.onsuccess = done));
    const digests: Record<string, string> = {};
    for (const [at, path] of paths.result.entries()) {
      const digest = await crypto.subtle.digest('SHA-1', contents.result[at]);
      digests[String(path)] = new Uint32Array(digest).join();
    }
    return digests;
  });

/** Changes one byte in the middle of a tile's file. */
export const damageTile = async (page: Page, path: string) =>
  (await openTileFiles(page)).evaluate(async (database, key) => {
    const change = database.transaction('files', 'readwrite');
    const reading = change.objectStore('files').get(key);
    reading.onsuccess = () => {
      reading.result[reading.result.length >> 1] ^= 1;
      change.objectStore('files').put(reading.result, key);
    };
    await new Promise(done => (change.oncomplete = done));
  }, path);
