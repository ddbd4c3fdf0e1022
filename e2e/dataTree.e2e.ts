import {button, openTab} from '@e2e/support/app';
import {
  act,
  choose,
  expectOnMap,
  expectTree,
  inDialog,
  openPlainly,
  submit,
  WALK,
} from '@e2e/support/records';
import {expect, test} from '@e2e/support/test';
import {downloadedBy, importFile} from '@e2e/support/transfer';
import {read} from '@testing/formats';

test.beforeEach(({network}) => {
  network.isCut = true;
});

test('organises the tree, and keeps it over a reload', async ({page}) => {
  await openPlainly(page);
  await openTab(page, 'Data');
  await expect(
    page.getByText('No data yet — record, draw or import.'),
  ).toBeVisible();
  await importFile(page, WALK);
  for (const name of ['Trips', 'Spring']) {
    await button(page, 'New folder').click();
    await submit(page, 'Name', name);
    await expect(button(page, name)).toBeVisible();
  }
  await act(page, 'Spring', 'Move to folder');
  await choose(page, 'Trips');
  await act(page, 'Ridge', 'Move to folder');
  await choose(page, 'Spring');
  await act(page, 'Ridge', 'Rename');
  await submit(page, 'Name', '<b>尾根</b>');
  await expectTree(page, ['Trips', ' Spring', '  <b>尾根</b>', '高尾山 hut']);
  await act(page, 'Trips', 'Reorder');
  await button(page, 'Move Trips down').click();
  await button(page, 'Done').click();
  await expectTree(page, ['高尾山 hut', 'Trips', ' Spring', '  <b>尾根</b>']);

  await button(page, 'Hide Trips').click();
  await expect(button(page, 'Show Trips')).toBeVisible();
  await page.reload();
  await expectOnMap(page, ['高尾山 hut']);
  await openTab(page, 'Data');
  await expectTree(page, ['高尾山 hut', 'Trips']);
  await page.getByLabel('Search by name').fill('尾根');
  await expectTree(page, ['<b>尾根</b>']);
  await act(page, '<b>尾根</b>', 'Show on map');
  await expectOnMap(page, ['<b>尾根</b>', '高尾山 hut']);

  await openTab(page, 'Data');
  await page.getByLabel('Search by name').clear();
  await act(page, 'Trips', 'Delete');
  await expect(page.getByText('The 2 items inside it')).toBeVisible();
  await inDialog(page, 'Delete').click();
  await expectTree(page, ['高尾山 hut']);
});

test('a file of many rows gets a folder, and several rows move, export and go', async ({
  page,
}) => {
  const marks = ['A1', 'A2', 'B1', 'B2', 'B3', 'B4'].map(
    name =>
      `<Placemark><name>${name}</name><Point><coordinates>139.2,35.6</coordinates></Point></Placemark>`,
  );
  await openPlainly(page);
  await openTab(page, 'Data');
  const file = {name: 'Huts.kml', content: `<kml>${marks.join('')}</kml>`};
  expect(await importFile(page, file)).toContain('in the folder “Huts”');

  await act(page, 'A1', 'Select several');
  await page.getByRole('checkbox', {name: 'A2'}).click();
  await button(page, 'Move to folder').click();
  await choose(page, 'Top level');
  await expectTree(page, ['Huts', ' B1', ' B2', ' B3', ' B4', 'A1', 'A2']);

  await page.getByLabel('Search by name').fill('b');
  await expect(page.getByText('In Huts')).toHaveCount(4);
  await act(page, 'B1', 'Select several');
  await button(page, 'Select all').click();
  await page.getByRole('checkbox', {name: 'B4'}).click();
  await button(page, 'Export').click();
  const {bytes} = await downloadedBy(page, () =>
    page.getByTestId('export-confirm').click(),
  );
  expect((await read(bytes)).map(item => item.name)).toEqual([
    'B1',
    'B2',
    'B3',
  ]);

  await button(page, 'Delete').click();
  await expect(page.getByText('Delete 3 items?')).toBeVisible();
  await inDialog(page, 'Delete').click();
  await page.getByLabel('Search by name').fill('');
  await expectTree(page, ['Huts', ' B4', 'A1', 'A2']);
});
