import {
  mapIsDrawn,
  mapPixels,
  moveMap,
  openTool,
  pressMap,
  withMap,
} from '@e2e/support/app';
import {expect, needsSharedData, test} from '@e2e/support/test';
import {
  choose,
  numbersIn,
  openPlainMap,
  pinAt,
  shareOf,
  SLOW,
} from '@e2e/support/tools';

needsSharedData();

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

test('a drone clears a tower far from both ends, and the map keeps the user’s zoom', async ({
  page,
}) => {
  const tower = {lat: 35.68127, lon: 139.76393, zoom: 12};
  await openPlainMap(page, tower);
  await openTool(page, 'Simulation');
  await choose(page, 'Drone');
  await pinAt(page, {lat: 35.6, lon: 139.95, zoom: 12}, 'A');
  await pinAt(page, tower, 'B');
  const ceiling = page.getByTestId('drone-ceiling');
  await expect(ceiling).toHaveText('218 m', SLOW);
  await pinAt(page, {lat: 35.82, lon: 139.86, zoom: 12}, 'C');
  await expect(ceiling).toHaveText('237 m', SLOW);

  // The note under the map grows as the heights appear, and the map shrinks.
  const middle = {lat: 35.75, lon: 139.81};
  await moveMap(page, {...middle, zoom: 9});
  await expect(page.getByText('Zoom in to see')).toBeAttached();
  await moveMap(page, {...middle, zoom: 12});
  await expect(page.getByText('Height needed over take-off')).toBeAttached();

  await page.getByLabel('Clearance (m)').fill('5o');
  await page.getByLabel('Clearance (m)').blur();
  await expect(ceiling).toBeHidden();
  await page.getByLabel('Clearance (m)').fill('50');
  await expect(ceiling).toHaveText('257 m');
  await mapIsDrawn(page);
  expect(await withMap(page, map => map.getZoom())).toBe(12);
});
