import {
  mapIsDrawn,
  mapPixels,
  openTool,
  pressMap,
  withMap,
} from '@e2e/support/app';
import {expect, needsSharedData, test} from '@e2e/support/test';
import {choose, numbersIn, openPlainMap, shareOf} from '@e2e/support/tools';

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
