import type {Page} from '@playwright/test';

import {expect, hatchShare, mapIsDrawn, openApp} from '@e2e/support/app';

export const showsHatch = (page: Page) =>
  expect.poll(() => hatchShare(page)).toBeGreaterThan(0.03);
export const showsNoHatch = (page: Page) =>
  expect.poll(() => hatchShare(page)).toBeLessThan(0.002);

/** The standard map alone is quick to draw, and any gap in it is hatched. */
export const openStandardMap = async (page: Page) => {
  await page.addInitScript(() => {
    localStorage['state.1.map'] ??= JSON.stringify({
      camera: {lat: 35.6252, lon: 139.2436, zoom: 13, bearing: 0, pitch: 0},
    });
    localStorage['state.1.layers'] ??= '{"baseId":"gsi-std"}';
  });
  await openApp(page);
  await mapIsDrawn(page);
};
