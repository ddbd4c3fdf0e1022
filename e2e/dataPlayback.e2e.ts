import {button, openTab, withMap} from '@e2e/support/app';
import {choosePhotos} from '@e2e/support/photos';
import {choose, openPlainly, WALK} from '@e2e/support/records';
import {expect, test} from '@e2e/support/test';
import {importFile} from '@e2e/support/transfer';

test.beforeEach(({network}) => {
  network.isCut = true;
});

test('shows a photo at its time in playback @acceptance-07', async ({page}) => {
  await openPlainly(page);
  await openTab(page, 'Data');
  await importFile(page, WALK);
  await button(page, 'Ridge').click();
  await button(page, 'Playback').click();
  await expect(button(page, 'Play')).toBeVisible();
  await choosePhotos(page, () => button(page, 'Choose photos').click(), [
    ['2026:05:03 02:12:30', '+02:00'],
    // Before the walk, far from any of its points, and with no time.
    ['2026:05:03 08:59:30', '+09:00'],
    ['2026:05:03 09:07:00', '+09:00'],
    undefined,
  ]);
  await expect(page.getByText('1 photo was taken')).toBeVisible();
  const photo = page.getByRole('img', {name: /^Photo taken/});
  await expect(photo).toBeHidden();

  // The page's clock stands still but for these steps, of 64 s on the track.
  await button(page, 'Faster').click({clickCount: 2});
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, 'Play').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await page.clock.fastForward(11_000);
  await expect(page.getByText('0:11:44 / 0:20:00')).toBeVisible();
  await expect(photo).toBeHidden();
  await page.clock.fastForward(1000);
  await expect(photo).toHaveAccessibleName('Photo taken 2026-05-03 09:12');
  await button(page, 'Pause').click();
  await page.clock.resume();

  await choose(page, '3D');
  await expect
    .poll(() => withMap(page, map => !!map.getTerrain() && map.getPitch() > 0))
    .toBe(true);
  await page.getByTestId('playback-position').click({position: {x: 40, y: 24}});
  await expect(page.getByText(/^0:0\d:\d\d \/ 0:20:00/)).toBeVisible();
  await expect(photo).toBeHidden();
});
