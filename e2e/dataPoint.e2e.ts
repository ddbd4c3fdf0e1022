import {button, openTab, pressMap, TAKAO, withMap} from '@e2e/support/app';
import {choosePhotos} from '@e2e/support/photos';
import {
  act,
  expectTree,
  inDialog,
  near,
  openPlainly,
  submit,
} from '@e2e/support/records';
import {expect, test} from '@e2e/support/test';

test.beforeEach(({network}) => {
  network.isCut = true;
});

test('adds a point at typed coordinates, with a note and a photo', async ({
  page,
}) => {
  await openPlainly(page, {...TAKAO, ...near(8, 0)});
  const field = page.getByTestId('search-field');
  await field.fill('139.2436, 35.6252');
  await expect(page.getByText('Coordinates go latitude first')).toBeVisible();
  await field.fill('北緯３５度３７分３０．７秒　東経１３９度１４分３７秒');
  await field.press('Enter');
  await expect
    .poll(() => withMap(page, map => map.getCenter().lng))
    .toBeCloseTo(TAKAO.lon, 4);

  await pressMap(page, TAKAO, 800);
  await expect(page.getByTestId('point-mgrs')).toHaveText(
    /^54S UE 409\d\d 43[78]\d\d$/,
  );
  await button(page, 'Edit name and note').click();
  await page.getByLabel('Note', {exact: true}).fill('Water here');
  await submit(page, 'Name', 'Summit');
  await expect(page.getByRole('heading', {name: 'Summit'})).toBeVisible();
  await choosePhotos(page, () => button(page, 'Library').click(), [
    ['2026:05:03 09:30:00', '+09:00'],
  ]);
  await expect(button(page, 'Photo 1')).toBeVisible();

  await page.reload();
  await openTab(page, 'Data');
  await button(page, 'Summit').click();
  await expect(page.getByText('Water here')).toBeVisible();
  await expect(button(page, 'Photo 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    360,
  );
  await button(page, 'Photo 1').click();
  await expect(page.getByText('2026-05-03 09:30')).toBeVisible();
  await inDialog(page, 'Delete').click();
  await page
    .getByRole('dialog', {name: 'Delete this photo?'})
    .getByRole('button', {name: 'Delete'})
    .click();
  await expect(button(page, 'Photo 1')).toBeHidden();
  await act(page, 'Summit', 'Delete');
  await expect(page.getByText('Delete “Summit”?')).toBeVisible();
  await inDialog(page, 'Delete').click();
  await expectTree(page, []);
});
