import {
  button,
  mapIsDrawn,
  mapPixels,
  openTool,
  pressMap,
  TAKAO,
  withMap,
} from '@e2e/support/app';
import {expect, needsSharedData, test} from '@e2e/support/test';
import {
  choose,
  markedPlace,
  numbersIn,
  openPlainMap,
  pinAt,
  shareOf,
  SLOW,
} from '@e2e/support/tools';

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

    await page.getByLabel('Eye height (m)').fill('-5');
    await expect(page.getByText('Enter both heights')).toBeVisible();
    await expect(verdict).toBeHidden();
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

  test('the visibility map says that a spot is inside a building, and marks close calls', async ({
    page,
  }) => {
    const tower = {lat: 35.68127, lon: 139.76393, zoom: 14};
    await openPlainMap(page, tower);
    await openTool(page, 'Line of sight');
    await choose(page, 'Visibility map');
    await pressMap(page, tower);
    await expect(
      page.getByText(/A is inside a building, 1\d\d\.\d m under/),
    ).toBeVisible(SLOW);
    expect(await withMap(page, map => !!map.getLayer('tool-overlay'))).toBe(
      false,
    );

    await pinAt(page, TAKAO, 'A');
    await choose(page, '10 km');
    await expect(page.getByText('Too close to call')).toBeVisible(SLOW);
    const isOrange = (red: number, green: number, blue: number) =>
      red > green + 50 && red > blue + 50;
    await expect
      .poll(async () => shareOf(await mapPixels(page), isOrange))
      .toBeGreaterThan(0.002);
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

    await page.getByRole('switch', {name: 'Show buildings'}).click();
    await expect(
      page.getByRole('img', {name: 'Profile of the ground', exact: true}),
    ).toBeVisible();
    await expect(page.getByTestId('profile-roof')).toBeHidden();
  });
});
