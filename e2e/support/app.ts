import {expect as quickExpect, type Page} from '@playwright/test';
import {PNG} from 'pngjs';

import {HATCH_RGB} from '@/model/scene/hatch';

/** Benchmarks use these steps too, with no config file to set a timeout. */
export const expect = quickExpect.configure({timeout: 45_000});

type Place = {lat: number; lon: number};
type View = Place & {zoom: number};

export const FUJI = {lat: 35.3606, lon: 138.7274, zoom: 13};
export const TAKAO = {lat: 35.6252, lon: 139.2436, zoom: 13};

export const linkTo = ({lat, lon, zoom}: View) =>
  `/?lat=${lat}&lon=${lon}&zoom=${zoom}`;

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true}).last();

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name, exact: true}).click();

/** Opens the Tools sheet and presses one of its tools. */
export const openTool = async (page: Page, name: string) => {
  await page.getByTestId('open-tools').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name, exact: true})
    .click();
};

/** The map of the screen in front. */
export const mapOf = (page: Page) =>
  page.locator('[data-testid=map]:visible').last();

/** Runs in the page, with the maplibre-gl map of the screen in front. */
export const withMap = <Result>(
  page: Page,
  use: (map: any, arg: any) => Result,
  arg?: unknown,
) =>
  mapOf(page)
    .evaluateHandle((element: any) => element.map)
    .then(map => map.evaluate(use, arg) as Promise<Awaited<Result>>);

/** Waits until the map is still and has drawn every tile in view. */
export const mapIsDrawn = async (page: Page): Promise<void> => {
  await expect(mapOf(page)).toHaveAttribute('data-ready', 'true');
  const isDrawn = await withMap(page, map => {
    if (map._removed) return false;
    map.triggerRepaint();
    return new Promise<boolean>(resolve => {
      map.once('idle', () => resolve(true));
      map.once('remove', () => resolve(false));
    });
  });
  // An engine is replaced when its workers are slow to answer a page's return.
  if (!isDrawn) await mapIsDrawn(page);
};

export const moveMap = async (page: Page, {lat, lon, zoom}: View) => {
  await expect(mapOf(page)).toHaveAttribute('data-ready', 'true');
  await withMap(page, (map, to) => void map.jumpTo(to), {
    center: [lon, lat],
    zoom,
  });
  await mapIsDrawn(page);
};

/** Presses the map at a place; a `delay` of 800 is a long press. */
export const pressMap = async (page: Page, {lat, lon}: Place, delay = 0) => {
  await expect(mapOf(page)).toHaveAttribute('data-ready', 'true');
  const position = await withMap(page, (map, at) => ({...map.project(at)}), [
    lon,
    lat,
  ]);
  await mapOf(page).click({position, delay});
};

export const mapPixels = async (page: Page) =>
  PNG.sync.read(await mapOf(page).screenshot());

/** The share of the map's pixels that are hatch lines: above 0.05 if all hatched. */
export const hatchShare = async (page: Page) => {
  const {data} = await mapPixels(page);
  let lines = 0;
  for (let i = 0; i < data.length; i += 4) {
    if (HATCH_RGB.every((level, c) => Math.abs(data[i + c] - level) <= 1))
      lines++;
  }
  return lines / (data.length / 4);
};

export const onboard = async (page: Page) => {
  const forward = page.getByTestId('onboarding-continue');
  await forward.click();
  await expect(async () => {
    if (await forward.isVisible()) await forward.click({timeout: 1000});
    await expect(forward).toBeHidden({timeout: 500});
  }).toPass();
};

/** Opens the app past onboarding, at a view or where it chooses. */
export const openApp = async (page: Page, view?: View, settings = {}) => {
  await page.addInitScript(
    saved => (localStorage['state.1.settings'] ??= saved),
    JSON.stringify({isOnboarded: true, ...settings}),
  );
  await page.goto(view ? linkTo(view) : '/');
  await expect(mapOf(page)).toHaveAttribute('data-ready', 'true');
};
