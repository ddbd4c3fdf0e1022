import {execFileSync} from 'node:child_process';

import type {Page} from '@playwright/test';

import {SAMPLE_ISLAND} from '@/model/sample/island';
import {
  button,
  hatchShare,
  mapIsDrawn,
  moveMap,
  openApp,
  openTool,
  pressMap,
  TAKAO,
  withMap,
} from '@e2e/support/app';
import {expect, needsSharedData, test} from '@e2e/support/test';
import {downloadedBy} from '@e2e/support/transfer';

const NORDKETTE = {lat: 47.305, lon: 11.383, zoom: 13};

/** The names of what one of the map's layers has on screen. */
const drawn = (page: Page, id: string) =>
  withMap(
    page,
    (map, layer): string[] =>
      map.getLayer(layer)
        ? map
            .queryRenderedFeatures({layers: [layer]})
            .map(({properties}) => properties.name ?? '')
        : [],
    id,
  );

test.describe('on real ground', () => {
  needsSharedData('pdftotext');

  test('paths, huts and peaks come when the signal does, and are printed', async ({
    page,
    network,
  }) => {
    let isReachable = false;
    await page.route(/openfreemap/, route =>
      isReachable ? route.fallback() : route.abort(),
    );
    await openApp(page, NORDKETTE);
    await mapIsDrawn(page);
    expect(await drawn(page, 'trails-paths')).toEqual([]);
    expect(await hatchShare(page)).toBeLessThan(0.005);

    isReachable = true;
    await expect
      .poll(() => drawn(page, 'trails-landmarks'))
      .toContain('Bodenstein Alm');
    expect(await drawn(page, 'trails-summits')).toContain('Hafelekarspitze');
    expect(await drawn(page, 'trails-paths')).not.toEqual([]);
    expect(network.requests.join()).not.toMatch(/glyph|sprite|font/);

    await openTool(page, 'Print');
    await page.getByRole('radio', {name: '1:10,000'}).click();
    const {path} = await downloadedBy(page, () =>
      button(page, 'Save PDF').click(),
    );
    const text = `${execFileSync('pdftotext', [path, '-'])}`;
    for (const words of [
      'Hafelekarspitze 2334 m',
      'Bodenstein Alm',
      'OpenStreetMap',
    ]) {
      expect(text).toContain(words);
    }
  });

  test("GSI's map is one tap away in Japan, and the legend is in the app", async ({
    page,
  }) => {
    await openApp(page, TAKAO);
    await expect.poll(() => drawn(page, 'trails-summits')).toContain('高尾山');
    await button(page, 'Layers').click();
    await button(page, 'Legend of Trails and names').click();
    await expect(page.getByText('Marked hiking route')).toBeVisible();
    await page
      .getByRole('dialog', {name: 'Trails and names'})
      .getByRole('button')
      .click();
    await page.getByRole('radio', {name: 'Standard map'}).click();
    await expect.poll(() => drawn(page, 'trails-summits')).toEqual([]);
  });
});

test('the sample island has paths with no network, and a point takes an icon', async ({
  page,
  network,
}) => {
  network.isCut = true;
  await openApp(page, SAMPLE_ISLAND);
  await expect.poll(() => drawn(page, 'trails-summits')).toContain('Mt Sample');
  expect(await drawn(page, 'trails-paths')).not.toEqual([]);

  await moveMap(page, {...SAMPLE_ISLAND, zoom: 15});
  await pressMap(page, SAMPLE_ISLAND, 800);
  const water = page.getByRole('radio', {name: 'Drinking water'});
  await water.click();
  await expect(water).toBeChecked();
  await button(page, 'Back').click();
  await expect.poll(() => drawn(page, 'records-icon')).toHaveLength(1);
});
