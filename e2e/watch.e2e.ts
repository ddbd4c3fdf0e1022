import {travel} from '@/model/geo/sphere';
import {SAMPLE_ISLAND} from '@/model/sample/island';
import {button, openApp, openTab} from '@e2e/support/app';
import {expect, test} from '@e2e/support/test';
import {importFile} from '@e2e/support/transfer';
import {createWalker} from '@e2e/support/walking';

const at = (bearing: number, metres: number) => ({
  ...travel(SAMPLE_ISLAND, bearing, metres),
  ele: 412,
});
const tag = (name: string, bearing: number, metres: number, inner = '') => {
  const {lat, lon} = at(bearing, metres);
  return `<${name} lat="${lat}" lon="${lon}">${inner}</${name}>`;
};

const PLAN = {
  name: 'plan.gpx',
  content: `<gpx>${tag('wpt', 60, 200, '<name>Spring</name>')}
    <rte>${tag('rtept', 200, 900)}${tag('rtept', 120, 300)}</rte>
    <trk><trkseg>${tag('trkpt', 250, 800)}${tag('trkpt', 300, 200)}</trkseg></trk></gpx>`,
};

test('the watch shows the map and figures, drives the recording, and goes stale', async ({
  page: phone,
  context,
  network,
}) => {
  network.isCut = true;
  const watch = await context.newPage();
  await watch.goto('/?watch');
  await expect(watch.getByText('on your phone')).toBeVisible();

  const walker = await createWalker(phone, at(0, 0));
  await openApp(phone, {...SAMPLE_ISLAND, zoom: 14});
  await openTab(phone, 'Data');
  await importFile(phone, PLAN);
  await openTab(phone, 'Map');

  const map = watch.getByLabel('Map', {exact: true});
  // Each line is drawn twice: its white edge, then its colour.
  const lines = map.locator('path:not([stroke="#FFFFFF"])');
  await expect(map.locator('image')).toHaveCount(4);
  await expect(map).toContainText('Spring');
  await expect(lines).toHaveCount(2);
  await expect(watch.getByTestId('position')).toBeVisible();
  const tileWidth = await map
    .locator('image')
    .first()
    .evaluate(async image => {
      const file = await fetch(image.getAttribute('href')!);
      return (await createImageBitmap(await file.blob())).width;
    });
  expect(tileWidth).toBe(256);

  const pinX = async () =>
    Number(await map.locator('text').first().getAttribute('x'));
  const offset = (await pinX()) - 128;
  await button(watch, 'Zoom in').click();
  await expect.poll(pinX).toBeCloseTo(128 + 2 * offset, -1);

  await button(watch, 'Show the recording').click();
  await button(watch, 'Record').click();
  await expect(phone.getByTestId('recording-badge')).toContainText('Recording');
  await walker.walk([15, 30, 45, 60, 75].map(metres => at(0, metres)));
  const distance = await phone.getByTestId('live-distance').innerText();
  await expect(watch.getByTestId('distance')).toHaveText(/^[5-7]\d m$/);
  await expect(watch.getByTestId('distance')).toHaveText(
    /\d+ m/.exec(distance)![0],
  );
  await button(watch, 'Show the map').click();
  await expect(lines).toHaveCount(3);

  await button(watch, 'Show the recording').click();
  await button(watch, 'Pause').click();
  await expect(phone.getByTestId('recording-badge')).toContainText('Paused');
  await button(watch, 'Resume').click();
  await expect(phone.getByTestId('recording-badge')).toContainText('Recording');
  await button(watch, 'Stop').click();
  await expect(watch.getByText('Stop and save')).toBeVisible();
  await button(watch, 'Stop').click();
  await expect(watch.getByText('Not recording')).toBeVisible();
  await openTab(phone, 'Data');
  await expect(button(phone, /^Walk/)).toBeVisible();

  await phone.close();
  await expect(watch.getByRole('alert')).toContainText('No phone for');
  await expect(button(watch, 'Record')).toBeDisabled();
  await button(watch, 'Show the map').click();
  await expect(watch.getByRole('alert')).toContainText('No phone for');
});
