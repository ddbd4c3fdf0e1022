import type {Page} from '@playwright/test';

import {button, mapIsDrawn, openTab, pressMap, withMap} from '@e2e/support/app';
import {
  act,
  choose,
  expectOnMap,
  expectTree,
  featuresIn,
  inDialog,
  near,
  openPlainly,
  submit,
} from '@e2e/support/records';
import {expect, test} from '@e2e/support/test';

/** Waits until the editor shows this many vertices, ready to be pressed. */
const expectHandles = (page: Page, count: number) =>
  expect
    .poll(() =>
      withMap(page, map => {
        const layers = map.getLayer('draft-handle') ? ['draft-handle'] : [];
        const found = map.queryRenderedFeatures({layers});
        return new Set(found.map((f: any) => f.properties.index)).size;
      }),
    )
    .toBe(count);

test.beforeEach(({network}) => {
  network.isCut = true;
});

test('draws a route, edits it, splits it and joins it again', async ({
  page,
}) => {
  const places = [near(-6, -3), near(-2, 3), near(2, -3), near(6, 3)];
  const routes = async () =>
    (await featuresIn(page, 'records')).map(f => f.geometry.coordinates[0]);
  await openPlainly(page);
  await button(page, 'Draw').click();
  await expect(button(page, 'Undo')).toBeVisible();
  for (const place of [...places, near(6, -6)]) await pressMap(page, place);
  await expectHandles(page, 5);
  await expect(page.getByText('The trails here are not stored.')).toBeVisible();
  await button(page, 'Undo').click();
  await expectHandles(page, 4);
  await button(page, 'Back').click();
  await inDialog(page, 'Cancel').click();
  await button(page, 'Save').click();
  await submit(page, 'Name', 'Plan');
  await expectOnMap(page, ['Plan']);
  const [drawn] = await routes();
  expect(drawn).toHaveLength(4);

  await openTab(page, 'Data');
  await act(page, 'Plan', 'Edit on map');
  await expectHandles(page, 4);
  await pressMap(page, places[1]);
  await button(page, 'Split').click();
  await expectHandles(page, 2);
  await button(page, 'Save').click();
  await expectTree(page, ['Plan', 'Plan (2)']);

  await act(page, 'Plan (2)', 'Edit on map');
  await button(page, 'Join').click();
  await inDialog(page, 'Plan').click();
  await expect(page.getByRole('dialog')).toContainText(
    'is removed when you save',
  );
  await inDialog(page, 'Join').click();
  await button(page, 'Save').click();
  await expectTree(page, ['Plan (2)']);
  await openTab(page, 'Map');
  await expect.poll(routes).toEqual([drawn]);

  await openTab(page, 'Data');
  await act(page, 'Plan (2)', 'Edit on map');
  await expectHandles(page, 4);
  await pressMap(page, places[2]);
  // Delete disarms Move, or the next dot that is tapped would move.
  await button(page, 'Move').click();
  await button(page, 'Delete').click();
  await expectHandles(page, 3);
  await pressMap(page, places[1]);
  await button(page, 'Move').click();
  await pressMap(page, near(1, -2));
  await expect
    .poll(
      async () =>
        (await featuresIn(page, 'draft')).at(-1)?.geometry.coordinates[0],
    )
    .toBeCloseTo(near(1, -2).lon, 3);
  await button(page, 'Save').click();
  await openTab(page, 'Map');
  const {lon, lat} = near(1, -2);
  await expect
    .poll(routes)
    .toEqual([
      [drawn[0], [expect.closeTo(lon, 3), expect.closeTo(lat, 3)], drawn[3]],
    ]);
});

test('draws an area and changes its style', async ({page}) => {
  await openPlainly(page);
  await button(page, 'Draw').click();
  await choose(page, 'Area');
  for (const place of [near(-6, -4), near(0, 5), near(6, -4)]) {
    await pressMap(page, place);
  }
  await expectHandles(page, 3);
  await button(page, 'Save').click();
  await submit(page, 'Name', 'Survey');
  await expectOnMap(page, ['Survey']);
  await mapIsDrawn(page);
  await pressMap(page, near(0, -1));
  await choose(page, 'Green');
  await page.getByRole('switch', {name: 'Dashed'}).click();
  await expect(page.getByRole('radio', {name: 'Green'}).first()).toBeChecked();
  await button(page, 'Back').click();
  await expect
    .poll(() => featuresIn(page, 'records'))
    .toMatchObject([{properties: {color: '#028843', isDashed: true}}]);
});
