import type {Page} from '@playwright/test';

import {button, expect, openTab, pressMap, TAKAO} from '@e2e/support/app';

export const DOWNLOAD_TIMEOUT_MS = 240_000;
export const EMPTY_SURVEYS = /\/dem(1a|5b|5c)_png\//;

/** Opens the block picker on the four blocks around the map's centre. */
export const openBlockPicker = async (page: Page) => {
  await openTab(page, 'Downloads');
  await button(page, 'Download an area').click();
  await expect(page.getByLabel('Blocks: 4')).toBeVisible();
};

/** Starts the picked download as it is offered: at walking detail. */
export const startLightDownload = (page: Page) =>
  button(page, 'Download').click();

export const downloadCompletes = (page: Page) =>
  expect(page.getByTestId('download-facts').first()).toHaveText(/^Complete/, {
    timeout: DOWNLOAD_TIMEOUT_MS,
  });

/**
 * Until the page is loaded again, it answers by itself for the surveys of which
 * the mirror has nothing. They are most of a download's requests, and its time.
 */
export const skipEmptySurveys = (page: Page) =>
  page.evaluate(pattern => {
    const realFetch = fetch;
    window.fetch = async (address, options) =>
      pattern.test(`${address}`)
        ? new Response(null, {status: 404})
        : realFetch(address, options);
  }, EMPTY_SURVEYS);

export const startTakaoDownload = async (page: Page) => {
  await skipEmptySurveys(page);
  await openBlockPicker(page);
  await pressMap(page, TAKAO);
  await expect(page.getByLabel('Blocks: 1')).toBeVisible();
  await startLightDownload(page);
};

export const chooseOption = async (page: Page, name: string) => {
  await button(page, /^Options for/).click();
  await button(page, name).click();
};

export const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', {name}).click();

export const clearCache = async (page: Page) => {
  await openTab(page, 'Downloads');
  await openTab(page, 'Settings');
  await expect(page.getByTestId('cache-size')).toContainText('of 2.0 GB');
  if (await button(page, 'Clear cache').isDisabled()) return;
  await button(page, 'Clear cache').click();
  await confirm(page, 'Clear cache');
  await expect(page.getByTestId('cache-size')).toHaveText(/cache0 kB of/);
};

/** Downloads the four blocks around the map's centre, and returns to the map. */
export const downloadAreaInView = async (page: Page) => {
  await skipEmptySurveys(page);
  await openBlockPicker(page);
  await startLightDownload(page);
  await downloadCompletes(page);
  await openTab(page, 'Map');
};

const openFiles = (page: Page, area = 'tiles') =>
  page.evaluateHandle(
    name =>
      new Promise<IDBDatabase>(resolve => {
        const opening = indexedDB.open(name);
        opening.onsuccess = () => resolve(opening.result);
      }),
    `files.${area}`,
  );

/** Of the only download, from the copy that is written after its row. */
export const savedState = async (page: Page) =>
  (await openFiles(page, 'downloads')).evaluate(async database => {
    const copies = database.transaction('files').objectStore('files').getAll();
    await new Promise(done => (copies.onsuccess = done));
    return JSON.parse(new TextDecoder().decode(copies.result[0])).state;
  });

/** The digest of each tile file, by its path. */
export const storedTiles = async (page: Page) =>
  (await openFiles(page)).evaluate(async database => {
    const files = database.transaction('files').objectStore('files');
    const [paths, contents] = [files.getAllKeys(), files.getAll()];
    await new Promise(done => (contents.onsuccess = done));
    const digests: Record<string, string> = {};
    for (const [at, path] of paths.result.entries()) {
      const digest = await crypto.subtle.digest('SHA-1', contents.result[at]);
      digests[String(path)] = new Uint8Array(digest).join();
    }
    return digests;
  });

/** Changes one byte in the middle of a tile's file. */
export const damageTile = async (page: Page, path: string) =>
  (await openFiles(page)).evaluate(async (database, key) => {
    const change = database.transaction('files', 'readwrite');
    const reading = change.objectStore('files').get(key);
    reading.onsuccess = () => {
      reading.result[reading.result.length >> 1] ^= 1;
      change.objectStore('files').put(reading.result, key);
    };
    await new Promise(done => (change.oncomplete = done));
  }, path);
