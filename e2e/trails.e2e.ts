import type {Page} from '@playwright/test';

import {distanceM} from '@/model/geo/sphere';
import {TRAIL_SOURCE} from '@/model/trails/expressions';
import {en} from '@/translations/en';
import {ja} from '@/translations/ja';
import {
  button,
  mapIsDrawn,
  mapOf,
  openApp,
  openTab,
  pressMap,
  withMap,
} from '@e2e/support/app';
import {
  confirm,
  DOWNLOAD_TIMEOUT_MS,
  skipEmptySurveys,
} from '@e2e/support/downloads';
import {expect, needsSharedData, test} from '@e2e/support/test';
import {createWalker} from '@e2e/support/walking';

needsSharedData();

const TRIPS = [
  {
    language: 'en',
    words: en,
    walker: {lat: 47.3063, lon: 11.379},
    typed: 'Hafelekarspitze',
    summit: {name: 'Hafelekarspitze', lat: 47.3129, lon: 11.3863},
    facts: 'Peak · 2,334 m',
    // 734 m north and 550 m east of the walker.
    away: {metres: 917, degrees: 37},
    bearing: /^(\d+) m from you · (\d+)° north-east$/,
    // Only the finest tiles name it, so only the download can have given it.
    minor: {typed: 'goetheweg', name: /Goethe-?[Ww]eg/},
  },
  {
    language: 'ja',
    words: ja,
    walker: {lat: 35.631, lon: 139.25},
    typed: 'たかお',
    summit: {name: '高尾山', lat: 35.6252, lon: 139.2436},
    facts: /599 m$/,
    // 645 m south and 578 m west of the walker.
    away: {metres: 866, degrees: 222},
    bearing: /^現在地から(\d+) m · 南西 (\d+)°$/,
    minor: {typed: 'ﾔｸｵｳｲﾝ', name: '高尾山薬王院'},
  },
];

type Words = (typeof TRIPS)[number]['words'];

const downloadAreaInView = async (page: Page, {common, downloads}: Words) => {
  await skipEmptySurveys(page);
  await openTab(page, common.tabs.DOWNLOADS);
  await button(page, downloads.new).click();
  await button(page, downloads.pick.start).click();
  await expect(page.getByTestId('download-facts')).toContainText(
    downloads.states.complete,
    {timeout: DOWNLOAD_TIMEOUT_MS},
  );
};

const clearCache = async (page: Page, {common, downloads}: Words) => {
  await openTab(page, common.tabs.SETTINGS);
  const size = page.getByTestId('cache-size');
  await expect(size).toContainText('GB');
  if (await button(page, downloads.cache.clear).isDisabled()) return;
  await button(page, downloads.cache.clear).click();
  await confirm(page, downloads.cache.clear);
  await expect(size).toContainText(/(^|[^\d.,])0 kB/);
};

/** The tags of what one of the trail map's layers has on screen. */
const drawn = (page: Page, layer: string) =>
  withMap(
    page,
    (map, id) =>
      map
        .queryRenderedFeatures({layers: [id]})
        .map((feature: any) => ({...feature.properties})),
    `${TRAIL_SOURCE}-${layer}`,
  );

for (const {language, words, walker, summit, ...trip} of TRIPS) {
  test(`offline, finds ${summit.name} by ${trip.typed}, shows its paths and navigates there`, async ({
    page,
    network,
  }) => {
    await createWalker(page, walker);
    await openApp(page, {...summit, zoom: 13}, {language});
    await downloadAreaInView(page, words);
    network.isCut = true;
    await clearCache(page, words);
    await openApp(page, {...walker, zoom: 15});

    const field = page.getByTestId('search-field');
    const results = page.getByTestId('search-results');
    const first = results.getByRole('button').first();
    await field.fill('Kilimanjaro');
    await expect(page.getByTestId('nothing-found')).toContainText(
      words.search.looked.own,
    );
    await field.fill(trip.minor.typed);
    await expect(first).toHaveAccessibleName(trip.minor.name);
    await field.fill(trip.typed);
    await expect(first).toHaveAccessibleName(summit.name);
    await first.click();

    const card = page.getByTestId('spot-card');
    await card.getByRole('button', {name: words.common.close}).click();
    await mapIsDrawn(page);
    const centre = await withMap(page, map => ({...map.getCenter()}));
    expect(distanceM({lat: centre.lat, lon: centre.lng}, summit)).toBeLessThan(
      50,
    );
    expect(await drawn(page, 'paths')).not.toEqual([]);
    expect(await drawn(page, 'summits')).toContainEqual(
      expect.objectContaining({name: summit.name}),
    );

    await pressMap(page, {lat: centre.lat, lon: centre.lng});
    await expect(card).toHaveAccessibleName(summit.name);
    await expect(page.getByTestId('spot-facts')).toHaveText(trip.facts);
    const bearing = page.getByTestId('spot-bearing');
    await expect(bearing).toHaveText(trip.bearing);
    const [, metres, degrees] = trip.bearing.exec(await bearing.innerText())!;
    // The summits above are rounded to about 10 m.
    expect(Math.abs(+metres - trip.away.metres)).toBeLessThan(20);
    expect(Math.abs(+degrees - trip.away.degrees)).toBeLessThan(2);
    await card.getByRole('button', {name: words.guidance.navigate}).click();
    await expect(page.getByTestId('distance-left')).toContainText(
      `${metres} m`,
    );
    await expect(card).toBeHidden();
    await expect(field).toBeHidden();
  });
}

test('saves bare ground from its card, and finds it again', async ({page}) => {
  await openApp(page, {lat: 35.3606, lon: 138.7274, zoom: 13});
  await mapOf(page).click({position: {x: 120, y: 300}});
  await expect(page.getByTestId('spot-facts')).toHaveText(/^3,\d{3} m$/);
  await button(page, 'Save').click();
  await expect(button(page, 'Details')).toBeVisible();

  await page.getByTestId('search-field').fill('point');
  await page
    .getByTestId('search-results')
    .getByRole('button', {name: /^Point \d/})
    .click();
  await button(page, 'Details').click();
  await expect(page.getByTestId('point-mgrs')).toContainText('54S');
});
