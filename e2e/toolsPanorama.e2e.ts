import type {Page} from '@playwright/test';
import {PNG} from 'pngjs';

import {declinationDeg} from '@/model/geo/declination';
import {SAMPLE_ISLAND, SAMPLE_PEAKS} from '@/model/sample/island';
import {button, openTool, TAKAO} from '@e2e/support/app';
import {expect, needsSharedData, test} from '@e2e/support/test';
import {numbersIn, openPlainMap, shareOf, SLOW} from '@e2e/support/tools';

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

test.describe('on real ground', () => {
  needsSharedData();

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
});
