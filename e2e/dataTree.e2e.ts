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
import {importFile} from '@e2e/support/transfer';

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
