import type {Page} from '@playwright/test';
import {PNG} from 'pngjs';

import {declinationDeg} from '@/model/geo/declination';
import {SAMPLE_ISLAND, SAMPLE_PEAKS} from '@/model/sample/island';
import {
  button,
  mapIsDrawn,
  mapPixels,
  openApp,
  openTool,
  pressMap,
  TAKAO,
  withMap,
} from '@e2e/support/app';
import {expect, needsSharedData, test} from '@e2e/support/test';

const SLOW = {timeout: 90_000};

/** For tests that read no terrain off the map: it is slow on a software GPU. */
const openPlainMap = async (page: Page, view: typeof TAKAO) => {
  await page.addInitScript(() => {
    localStorage['state.1.layers'] = '{"baseId":"gsi-std"}';
  });
  await openApp(page, view);
};

const choose = (page: Page, name: string) =>
  page.getByRole('radio', {name, exact: true}).click();

const numbersIn = (text: string | null) =>
  (text?.replace(/,/g, '').match(/[−-]?\d+(\.\d+)?/g) ?? []).map(word =>
    Number(word.replace('−', '-')),
  );

/** Taps the slider near the value, then steps the rest of the way. */
const slideTo = async (
  page: Page,
  label: string,
  value: number,
  [min, max]: number[],
) => {
  const slider = page.getByRole('slider', {name: label});
  const {width, height} = (await slider.boundingBox())!;
  const read = async () => Number(await slider.getAttribute('aria-valuenow'));
  const pointsPerStep = width / (max - min);
  const x = (value - min) * pointsPerStep;
  await slider.click({position: {x, y: height / 2}});
  const miss = (value - (await read())) * pointsPerStep;
  await slider.click({position: {x: x + miss, y: height / 2}});
  for (;;) {
    const now = await read();
    if (now === value) return;
    await button(
      page,
      `${label}: one step ${now < value ? 'on' : 'back'}`,
    ).click();
    await expect(slider).not.toHaveAttribute('aria-valuenow', String(now));
  }
};

const flag = (page: Page, name: string) =>
  page.locator(`[data-testid=panorama-flag][aria-label^="${name}"]`);

const bearingShown = async (page: Page) =>
  numbersIn(await page.getByTestId('panorama-bearing').textContent())[0];

/** Holds the phone upright, with its back to a magnetic bearing. */
const aimPhone = (page: Page, magnetic: number, upDeg = 0) =>
  page.evaluate(
    ([alpha, beta]) => {
      for (let reading = 0; reading < 60; reading++) {
        window.dispatchEvent(
          new DeviceOrientationEvent('deviceorientationabsolute', {
            ...{alpha, beta, gamma: 0, absolute: true},
          }),
        );
      }
    },
    [(720 - magnetic) % 360, 90 + upDeg],
  );

const expectNoOverlap = async (page: Page) => {
  const boxes = await page
    .getByTestId('panorama-flag')
    .evaluateAll(flags => flags.map(f => f.getBoundingClientRect().toJSON()));
  const clashes = boxes.filter((a, at) =>
    boxes
      .slice(at + 1)
      .some(
        b =>
          a.left < b.right &&
          b.left < a.right &&
          a.top < b.bottom &&
          b.top < a.bottom,
      ),
  );
  expect(clashes).toEqual([]);
};

const shareOf = (
  {data}: PNG,
  matches: (red: number, green: number, blue: number) => boolean,
) => {
  let count = 0;
  for (let at = 0; at < data.length; at += 4) {
    if (matches(data[at], data[at + 1], data[at + 2])) count++;
  }
  return count / (data.length / 4);
};

const markedPlace = (page: Page, label: string) =>
  withMap(
    page,
    async (map, wanted) => {
      const {features} = await map.getSource('tool-pins').getData();
      return features.find((pin: any) => pin.properties.label === wanted)
        ?.geometry.coordinates;
    },
    label,
  );

test('the sample island has a panorama with no network', async ({
  page,
  network,
}) => {
  network.isCut = true;
  await openPlainMap(page, SAMPLE_ISLAND);
  await openTool(page, 'Panorama');
  const names = SAMPLE_PEAKS.map(({name}) => name.en).join('|');
  await expect(page.getByTestId('panorama-aimed')).toContainText(
    new RegExp(names),
    SLOW,
  );
  await expect(page.getByText('Heights: generated sample')).toBeVisible();
  await expect(page.getByText('not available offline')).toBeHidden();

  // The ground at one's feet is nearer than the first step of any ray.
  const view = page.getByTestId('panorama');
  await view.dragTo(view, {
    sourcePosition: {x: 100, y: 300},
    targetPosition: {x: 100, y: 10},
  });
  const pixels = PNG.sync.read(await view.screenshot());
  expect(shareOf(pixels, (...rgb) => Math.max(...rgb) < 5)).toBeLessThan(0.001);

  await button(page, 'Date: one step on').click();
  await button(page, 'Choose the spot').click();
  await expect(button(page, 'View from here')).toBeEnabled();
  await button(page, 'Back').click();
  await expect(page.getByRole('slider', {name: 'Date'})).toHaveAttribute(
    'aria-valuenow',
    '1',
  );
});

test('with no stored heights, no tool gives an answer', async ({
  page,
  network,
}) => {
  network.isCut = true;
  const offline = page.getByText('Elevation not available offline here');
  await openPlainMap(page, TAKAO);
  await openTool(page, 'Line of sight');
  await pressMap(page, {lat: 35.622, lon: 139.24});
  await pressMap(page, {lat: 35.628, lon: 139.247});
  await expect(page.getByTestId('sight-verdict')).toContainText('Unknown');
  await button(page, 'Back').click();
  await openTool(page, 'Panorama');
  await expect(offline.last()).toBeVisible();
  await expect(page.getByTestId('panorama')).toBeHidden();
});

test.describe('on real ground', () => {
  needsSharedData();

  test('a ridge blocks the line of sight and is marked @acceptance-08', async ({
    page,
  }) => {
    await openPlainMap(page, TAKAO);
    await openTool(page, 'Line of sight');
    await pressMap(page, {lat: 35.6202, lon: TAKAO.lon});
    await pressMap(page, {lat: 35.6302, lon: TAKAO.lon});
    const verdict = page.getByTestId('sight-verdict');
    await expect(verdict).toContainText('Blocked');
    await expect(page.getByText('Heights: 10 m mesh')).toBeVisible();
    await expect(
      page.getByTestId('profile-chart').locator('circle'),
    ).toHaveCount(1);
    await expect
      .poll(async () => (await markedPlace(page, '!'))?.[1])
      .toBeCloseTo(TAKAO.lat, 3);
    await mapIsDrawn(page);

    await page.getByLabel('Eye height (m)').fill('300');
    await page.getByLabel('Target height (m)').fill('300');
    await expect(verdict).toContainText('Visible');

    await page.getByLabel('Target height (m)').fill('2');
    await choose(page, 'Visibility map');
    await expect(page.getByText('Hidden', {exact: true})).toBeVisible(SLOW);
    await mapIsDrawn(page);
    const pixels = await mapPixels(page);
    expect(shareOf(pixels, (red, _, blue) => red > blue + 90)).toBeGreaterThan(
      0.05,
    );
    expect(
      shareOf(pixels, (red, _, blue) => blue > red && blue < 140),
    ).toBeGreaterThan(0.1);
  });

  test('from Takao, names follow the compass and the sun sets over Fuji @acceptance-09', async ({
    page,
  }) => {
    await openPlainMap(page, TAKAO);
    await openTool(page, 'Panorama');
    const fuji = flag(page, '富士山');
    await expect(fuji).toHaveAttribute(
      'aria-label',
      /238\.0° · 3\.1° up/,
      SLOW,
    );
    await expectNoOverlap(page);

    const days = await page.evaluate(() => {
      const today = new Date().setHours(0, 0, 0, 0);
      const solstice = new Date(new Date().getFullYear(), 11, 22);
      return Math.round((solstice.getTime() - today) / 86_400_000);
    });
    await slideTo(page, 'Date', days, [-31, 366]);
    await slideTo(page, 'Time', 16 * 60 + 10, [0, 1439]);
    await expect(page.getByText(/22 Dec/)).toBeVisible();
    const [bearing, angle] = numbersIn(await button(page, /Sun/).textContent());
    expect(Math.abs(bearing - 237.9)).toBeLessThan(0.11);
    expect(Math.abs(angle - 3.5)).toBeLessThan(0.11);
    // The view is on Fuji's summit, at 8 points a degree.
    const view = (await page.getByTestId('panorama').boundingBox())!;
    const sun = (await page.getByTestId('sun').boundingBox())!;
    const middleOf = ({x, y, width, height}: typeof view) => [
      x + width / 2,
      y + height / 2,
    ];
    expect(Math.abs(middleOf(sun)[0] - middleOf(view)[0])).toBeLessThan(2);
    expect(middleOf(view)[1] - middleOf(sun)[1]).toBeCloseTo(0.4 * 8, 0);

    await page.getByRole('switch', {name: 'Follow the compass'}).click();
    await expect(page.getByText('Hold the phone upright')).toBeVisible();
    const before = (await fuji.boundingBox())!.x;
    const magnetic = 238 - declinationDeg(TAKAO);
    await aimPhone(page, magnetic + 10);
    await expect.poll(() => bearingShown(page)).toBeCloseTo(248, 0);
    expect(before - (await fuji.boundingBox())!.x).toBeCloseTo(80, -0.5);

    // Ridges rise 1.5° to the west and none do to the east, where the sky is orange.
    const [x, y] = middleOf(view);
    const isSky = async () => {
      const clip = {x: 4, y: y - 7, width: 40, height: 2};
      const strip = PNG.sync.read(await page.screenshot({clip}));
      return shareOf(strip, (red, _, blue) => red > blue + 30) > 0.5;
    };
    await expect.poll(isSky).toBe(false);
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + 40, y);
    await page.mouse.up();
    await expect(page.getByText('Compass trimmed by −5.0°')).toBeVisible();
    await aimPhone(page, magnetic - 180);
    await expect.poll(() => bearingShown(page)).toBeCloseTo(53, 0);
    await expect(fuji).toBeHidden();
    await expect.poll(isSky).toBe(true);
  });

  test('from Innsbruck, peaks in view are named and hidden ones are not', async ({
    page,
  }) => {
    await openPlainMap(page, {lat: 47.27, lon: 11.39, zoom: 11});
    await openTool(page, 'Panorama');
    await expect(page.getByTestId('panorama-aimed')).toBeVisible(SLOW);
    await page.getByRole('switch', {name: 'Follow the compass'}).click();
    await expect(page.getByText('Hold the phone upright')).toBeVisible();
    const named = new Set<string>();
    for (let bearing = 0; bearing < 360; bearing += 40) {
      await aimPhone(
        page,
        bearing - declinationDeg({lat: 47.27, lon: 11.39}),
        8,
      );
      await expect.poll(() => bearingShown(page)).toBeCloseTo(bearing, 0);
      await expectNoOverlap(page);
      for (const name of await page
        .getByTestId('panorama-flag')
        .allTextContents())
        named.add(name);
    }

    expect([...named]).toEqual(
      expect.arrayContaining(['Patscherkofel', 'Serles']),
    );
    // The Karwendel's highest summits stand behind the Nordkette.
    expect(named).not.toContain('Birkkarspitze');
    expect(named).not.toContain('Olperer');
  });

  test('a profile past Tokyo Station shows its buildings', async ({page}) => {
    await openPlainMap(page, {lat: 35.6812, lon: 139.765, zoom: 14});
    await openTool(page, 'Profile');
    await pressMap(page, {lat: 35.6815, lon: 139.761});
    await pressMap(page, {lat: 35.6808, lon: 139.77});
    await expect(
      page.getByRole('img', {name: 'Profile of the ground and buildings'}),
    ).toBeVisible();
    const [roofM] = numbersIn(
      await page.getByTestId('profile-roof').textContent(),
    );
    const [groundM] = numbersIn(
      await page.getByTestId('profile-ground').textContent(),
    );
    await expect
      .poll(() =>
        withMap(page, map =>
          map.getLayer('buildings')
            ? map.queryRenderedFeatures({layers: ['buildings']}).length
            : 0,
        ),
      )
      .toBeGreaterThan(50);
    expect(roofM).toBeGreaterThan(140);
    expect(groundM).toBeLessThan(10);
    await expect(page.getByText('Buildings: Project PLATEAU')).toBeVisible();
  });

  test('the sea rises under the finger, and a drone clears the hill', async ({
    page,
  }) => {
    const wet = async () =>
      shareOf(await mapPixels(page), (red, _, blue) => blue > red + 70);
    await openPlainMap(page, {lat: 35.315, lon: 139.5, zoom: 12});
    await openTool(page, 'Simulation');
    await mapIsDrawn(page);
    const atFirst = await wet();

    const slider = (await page.getByRole('slider').boundingBox())!;
    const y = slider.y + slider.height / 2;
    await page.mouse.move(slider.x + slider.width * 0.2, y);
    await page.mouse.down();
    await page.mouse.move(slider.x + slider.width * 0.5, y, {steps: 3});
    await expect.poll(wet).toBeGreaterThan(atFirst + 0.1);
    const previewed = await wet();
    await page.mouse.up();
    await expect
      .poll(() =>
        withMap(page, map =>
          map.getPaintProperty('tool-overlay', 'raster-opacity'),
        ),
      )
      .toBe(1);
    await mapIsDrawn(page);
    expect(await wet()).toBeCloseTo(previewed, 1);

    await choose(page, 'Drone');
    await pressMap(page, {lat: 35.3095, lon: 139.495});
    await pressMap(page, {lat: 35.32, lon: 139.51});
    const ceiling = page.getByTestId('drone-ceiling');
    const [neededM] = numbersIn(await ceiling.textContent());
    expect(neededM).toBeGreaterThan(50);
    await page.getByLabel('Clearance (m)').fill('50');
    await expect(ceiling).toHaveText(`${neededM + 20} m`);
    await mapIsDrawn(page);
  });
});
