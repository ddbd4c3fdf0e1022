import {button, openTab} from '@e2e/support/app';
import {openPlainly} from '@e2e/support/records';
import {expect, test} from '@e2e/support/test';

test('settings last, and lead to the credits and the sample', async ({
  page,
  network,
}) => {
  network.isCut = true;
  await openPlainly(page);
  await openTab(page, 'Settings');
  await page.getByRole('switch', {name: 'Back up automatically'}).click();
  await page.getByRole('radio', {name: '100 m', exact: true}).click();
  await page.getByRole('radio', {name: 'Feet and miles'}).click();
  await page.getByRole('radio', {name: '日本語'}).click();

  await page.reload();
  await openTab(page, '設定');
  await expect(page.getByText('バックアップはオフです')).toBeVisible();
  await expect(page.getByRole('radio', {name: '328 ft'})).toBeChecked();
  await page.getByRole('radio', {name: 'English'}).click();
  await button(page, 'Credits and disclaimers').click();
  await expect(page.getByText('take no responsibility')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Open the sample island').click();
  await expect(page.getByText(/· Generated/)).toBeVisible();
});
