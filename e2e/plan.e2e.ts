import type {Page} from '@playwright/test';

import {createCourse} from '@/model/guidance/course';
import {placeOf} from '@/model/records/geometry';
import {createRouter} from '@/model/routing/router';
import {
  button,
  mapIsDrawn,
  moveMap,
  openApp,
  openTab,
  pressMap,
  TAKAO,
} from '@e2e/support/app';
import {clearCache, downloadAreaInView} from '@e2e/support/downloads';
import {featuresIn, submit} from '@e2e/support/records';
import {expect, needsSharedData, test} from '@e2e/support/test';
import {createWalker, isReceived, listenTo} from '@e2e/support/walking';
import {mirrorTrails} from '@testing/trails';

needsSharedData();

const VIEW = {lat: 35.629, lon: 139.2568, zoom: 12.8};
const STATION = {lat: 35.6323, lon: 139.2699};
const STEP_M = 20;

const numbersIn = async (page: Page) =>
  (await page.getByTestId('route-figures').innerText())
    .match(/[\d.]+/g)!
    .map(Number);

test('plans Takao and back offline, and walks it with no alarm', async ({
  page,
  network,
}) => {
  test.slow();
  const heard = await listenTo(page);
  const walker = await createWalker(page, STATION, {keepsWalkingTime: true});
  await openApp(page, VIEW);
  await downloadAreaInView(page);
  network.isCut = true;
  await clearCache(page);
  await page.reload();
  await moveMap(page, VIEW);

  await button(page, 'Draw').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await mapIsDrawn(page);
  await pressMap(page, STATION);
  await pressMap(page, TAKAO);
  await expect(page.getByTestId('route-figures')).toContainText(
    /^[34]\.\d+ km · 1:\d\d h/,
  );
  await expect(page.getByText('may be a scramble')).toBeVisible();
  await button(page, 'OK').click();
  await button(page, 'Return the same way').click();
  await expect(page.getByTestId('route-figures')).toContainText(
    /^[678]\.\d+ km · 3:\d\d h/,
  );
  const [km, , , ascentM, descentM] = await numbersIn(page);
  // The summit stands 410 m above the station.
  expect(ascentM).toBeGreaterThan(400);
  expect(ascentM).toBeLessThan(560);
  expect(descentM).toBeCloseTo(ascentM, -1.5);
  await button(page, 'Save').click();
  await submit(page, 'Name', 'Takao');

  await openTab(page, 'Data');
  await button(page, /^Takao/).click();
  await expect(page.getByTestId('track-distance')).toContainText(
    `${km.toFixed(2)} km`,
  );
  await button(page, 'Navigate').click();
  await expect(page.getByTestId('distance-left')).toBeVisible();

  const [plan] = await featuresIn(page, 'plan');
  const course = await createCourse(plan.geometry.coordinates.map(placeOf));
  const trails = createRouter({tiles: mirrorTrails()});
  // Away from the map, no time goes on drawing it.
  await openTab(page, 'Settings');
  for (let alongM = 0; alongM < course.lengthM + STEP_M; alongM += STEP_M) {
    // The walker keeps to the mapped path, whatever the plan does.
    const onPath = await trails.snap(course.placeAt(alongM), 200);
    await walker.walk([onPath], isReceived);
  }
  await expect
    .poll(() => heard.phrases.join(' '))
    .toContain('You have arrived.');
  expect(heard.phrases.join(' ')).toMatch(/(Keep|Turn) (left|right)/);
  expect(heard.alarms).toBe(0);

  // Back at the station, the summit as a point: 2.5 km off, or more by trail.
  await openTab(page, 'Map');
  await button(page, 'Done').click();
  await page.getByTestId('search-field').fill(`${TAKAO.lat}, ${TAKAO.lon}`);
  await page.getByTestId('search-field').press('Enter');
  await page
    .getByTestId('spot-card')
    .getByRole('button', {name: 'Navigate'})
    .click();
  await walker.send(STATION);
  await expect(page.getByTestId('distance-left')).toHaveText(/^2\.\d+ km left/);
  await button(page, 'By trail').click();
  await expect(page.getByTestId('distance-left')).toHaveText(/^3\.\d+ km left/);
});
