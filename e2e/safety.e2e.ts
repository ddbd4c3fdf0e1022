import type {Page} from '@playwright/test';

import {travel} from '@/model/geo/sphere';
import {
  button,
  mapIsDrawn,
  mapOf,
  openApp,
  openTab,
  pressMap,
  TAKAO,
  withMap,
} from '@e2e/support/app';
import {choose, openPlainly} from '@e2e/support/records';
import {expect, needsSharedData, test} from '@e2e/support/test';
import {importFile} from '@e2e/support/transfer';
import {
  createWalker,
  gpxOf,
  isShownAt,
  listenTo,
  metresIn,
  stepsAlong,
} from '@e2e/support/walking';

const spot = (eastM: number, northM: number) =>
  travel(travel(TAKAO, 90, eastM), 0, northM);

const bearingOf = async (page: Page) =>
  Math.round(await withMap(page, map => map.getBearing()));

/** Whether nothing lies over the map within a finger's width of its centre. */
const isCentreClear = (page: Page) =>
  mapOf(page).evaluate(map => {
    const {x, y, width, height} = map.getBoundingClientRect();
    return [-12, 0, 12].every(right =>
      [-12, 0, 12].every(down =>
        map.contains(
          document.elementFromPoint(
            x + width / 2 + right,
            y + height / 2 + down,
          ),
        ),
      ),
    );
  });

test.describe('on real ground', () => {
  needsSharedData();

  test('a tap on the dot tells where I am, offline, and passes it on', async ({
    page,
    context,
    network,
  }) => {
    const here = {lat: 35.6225, lon: 139.2436};
    await createWalker(page, {...here, ele: 560, accuracyM: 8});
    await context.grantPermissions([
      'geolocation',
      'clipboard-read',
      'clipboard-write',
    ]);
    await openApp(page, {...here, zoom: 14});
    await mapIsDrawn(page);
    network.isCut = true;
    await isShownAt(page, here);
    await pressMap(page, here);

    const sheet = page.getByRole('dialog', {name: 'Where am I'});
    const facts = [
      '35.622500, 139.243600',
      '35°37′21.0″N 139°14′37.0″E',
      '54S UE 40940 43499',
      /\d{3} m south of Mount Takao/,
      '±8 m',
    ];
    for (const fact of facts) await expect(sheet).toContainText(fact);
    await expect(sheet.getByLabel(/^Elevation: 52\d m/)).toBeVisible();
    await expect(sheet.getByLabel(/^Age of fix: \d+ (s|min)/)).toBeVisible();

    await button(page, 'Copy').click();
    await expect(page.getByTestId('notice')).toContainText('copied');
    const copied = await page.evaluate(() => navigator.clipboard.readText());
    for (const fact of facts) expect(copied).toMatch(fact);
    await page.evaluate(
      'navigator.share = async it => (window.shared = it.text)',
    );
    await button(page, 'Share').click();
    expect(await page.evaluate('window.shared')).toContain(facts[0]);

    await button(page, 'Mark here').click();
    await openTab(page, 'Data');
    await button(page, /^Point \d\d:\d\d/).click();
    await expect(page.getByText(facts[0])).toBeVisible();
  });

  test('in 3D playback the walker stays in view', async ({page}) => {
    await openPlainly(page);
    await openTab(page, 'Data');
    const line = [spot(1500, 900), TAKAO, spot(-500, -900), spot(900, -700)];
    await importFile(page, gpxOf('Over the top', line));
    await button(page, 'Over the top').click();
    await button(page, 'Playback').click();
    await choose(page, '3D');
    const slider = page.getByTestId('playback-position');
    const walkerOnScreen = () =>
      withMap(page, map => {
        const [walker] =
          map.getStyle().sources['playback-walker'].data.features;
        const place = walker.geometry.coordinates;
        const {x, y} = map.project(place);
        const {clientWidth, clientHeight} = map.getContainer();
        return {
          lon: place[0],
          isOnGround: map.queryTerrainElevation(place) > 100,
          isInView:
            Math.max(
              Math.abs(x / clientWidth - 0.5),
              Math.abs(y / clientHeight - 0.5),
            ) < 0.3,
        };
      });
    // The summit, and then the valley on the viewer's side of it.
    for (const x of [140, 230]) {
      const before = await walkerOnScreen();
      await slider.click({position: {x, y: 24}});
      await expect.poll(walkerOnScreen, {timeout: 180_000}).toEqual({
        lon: expect.not.closeTo(before.lon, 4),
        isOnGround: true,
        isInView: true,
      });
    }
  });
});

test('back to start skips a dead end, turns the map, outlives a reload and records on', async ({
  page,
  network,
}) => {
  network.isCut = true;
  const heard = await listenTo(page);
  const walker = await createWalker(page, TAKAO, {keepsWalkingTime: true});
  await openApp(page, TAKAO);
  await button(page, 'Record').click();
  await expect(page.getByTestId('recording-badge')).toBeVisible();
  await expect(page.getByText('Waiting for GPS')).toBeHidden();
  const fork = spot(100, 0);
  await walker.walk(
    stepsAlong([TAKAO, fork, spot(100, 80), fork, spot(200, 0)], 10),
  );

  await page.getByRole('switch', {name: 'Follow my position'}).click();
  await expect.poll(() => bearingOf(page)).toBe(90);

  await button(page, 'Navigate').click();
  await button(page, 'Back to start').click();
  expect(await metresIn(page, 'distance-left')).toBeCloseTo(200, -1.3);
  await walker.walk(stepsAlong([spot(200, 0), spot(150, 0)], 10));
  await expect.poll(() => bearingOf(page)).toBe(-90);
  await button(page, 'Turn north up').click();
  await expect.poll(() => bearingOf(page)).toBe(0);

  await page.reload();
  await expect(page.getByText('Back to start')).toBeVisible();
  await walker.walk(stepsAlong([spot(150, 0), spot(10, 0)], 10));
  await expect
    .poll(() => heard)
    .toEqual({phrases: ['You have arrived.'], alarms: 0});
  await expect(page.getByTestId('recording-badge')).toHaveText(
    /Recording · 5[345]\d m/,
  );
});

test('while navigating the map keeps its room, and no banner covers the walker', async ({
  page,
}) => {
  const walker = await createWalker(page, spot(0, 59_000), {
    keepsWalkingTime: true,
  });
  await openPlainly(page);
  await openTab(page, 'Data');
  const plan = gpxOf('Ridge', [TAKAO, spot(2000, 0)]);
  const {lat, lon} = spot(900, 10);
  const hut = `<gpx><wpt lat="${lat}" lon="${lon}"><name>Ridge hut</name></wpt>`;
  await importFile(page, {
    ...plan,
    content: plan.content.replace('<gpx>', hut),
  });
  await openTab(page, 'Map');
  await button(page, 'Record').click();
  await button(page, 'Navigate').click();
  await button(page, 'Ridge').click();
  const keepsTwoThirds = () =>
    expect
      .poll(async () => (await mapOf(page).boundingBox())?.height)
      .toBeGreaterThanOrEqual((640 * 2) / 3);

  await expect(
    page.getByText('The plan is 59.0 km to the south'),
  ).toBeVisible();
  await expect(page.getByTestId('distance-left')).toHaveText('61.0 km left');
  await expect(button(page, 'Not ready offline')).toBeVisible();
  await keepsTwoThirds();

  await walker.walk([spot(0, 0), spot(10, 0), spot(20, 0)]);
  await button(page, 'Show more').click();
  await expect(page.getByTestId('places-ahead')).toContainText(
    /Ridge hut880 m\d\d:\d\d/,
  );
  // The map is now so short that its buttons wrap toward the readout.
  await expect(page.getByTestId('centre-readout')).toHaveText(/^[\d.]+ m$/);

  await walker.walk([spot(20, 80), spot(25, 80)]);
  await walker.walk([1, 2, 3].map(m => ({...spot(m, 80), accuracyM: 60})));
  await expect(page.getByText('Off track', {exact: true})).toBeVisible();
  await expect(page.getByText('GPS is too weak')).toBeVisible();
  await keepsTwoThirds();
  for (const [width, height] of [
    [360, 640],
    [320, 568],
    [640, 360],
    [568, 320],
  ]) {
    await page.setViewportSize({width, height});
    await expect(page.getByText('GPS is too weak')).toBeInViewport({ratio: 1});
    await expect(page.getByTestId('recording-badge')).toBeInViewport();
    await expect.poll(() => isCentreClear(page)).toBe(true);
  }
});
