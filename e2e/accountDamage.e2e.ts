import type {Page} from '@playwright/test';

import {button, linkTo, openTab, TAKAO} from '@e2e/support/app';
import {expectTree, inDialog, openPlainly, WALK} from '@e2e/support/records';
import {expect, test} from '@e2e/support/test';
import {importFile} from '@e2e/support/transfer';

/** Changes the browser's pool of database files while the app is not running. */
const withPool = async (page: Page, harm: 'cutRecords' | 'leaveOneFile') => {
  // The watch's page holds no storage open.
  await page.goto('/?watch');
  const change = () =>
    page.evaluate(async kind => {
      const root = await navigator.storage.getDirectory();
      const pool = await root.getDirectoryHandle('expo-sqlite', {create: true});
      if (kind === 'leaveOneFile') {
        return void (await pool.getFileHandle('first', {create: true}));
      }
      for await (const handle of (pool as any).values()) {
        const file: File = await handle.getFile();
        if (!(await file.slice(0, 99).text()).includes('/records.db\0'))
          continue;
        const writing = await handle.createWritable({keepExistingData: true});
        await writing.truncate(file.size - 65_536);
        await writing.close();
      }
    }, harm);
  // The last page's worker lets go of its files a moment after the page has gone.
  await expect(change).toPass();
};

test('a first launch cut short, a truncated file and wrong settings stop nothing', async ({
  page,
  network,
}) => {
  network.isCut = true;
  await withPool(page, 'leaveOneFile');
  await openPlainly(page);
  await openTab(page, 'Data');
  await importFile(page, WALK);
  await expectTree(page, ['高尾山 hut', 'Ridge']);

  await withPool(page, 'cutRecords');
  await page.evaluate(() => {
    localStorage['state.1.layers'] = '{"baseId": "gsi-std", "overlays": null}';
    const backupFailingSince = Date.now() - 25 * 3_600_000;
    localStorage['state.1.warnings'] = JSON.stringify({backupFailingSince});
  });
  await page.goto(linkTo(TAKAO));
  const dialog = page.getByRole('dialog', {name: 'Your data file was damaged'});
  await expect(dialog).toContainText('Items kept whole: 2.');
  await inDialog(page, 'Restore').click();
  await inDialog(page, 'Cancel').click();
  await expect(button(page, 'Record')).toBeVisible();
  await expect(
    page.getByRole('tab', {name: /Settings.*over a day/}),
  ).toBeVisible();

  await page.reload();
  await openTab(page, 'Data');
  await expectTree(page, ['高尾山 hut', 'Ridge']);
  await expect(dialog).toBeHidden();
});

test('the backup switch is in view before the user goes on', async ({page}) => {
  await page.goto('/');
  await expect(page.getByRole('switch')).toBeInViewport({ratio: 1});
});
