import type {Page} from '@playwright/test';

import {
  button,
  mapIsDrawn,
  openApp,
  openTab,
  openTool,
  pressMap,
  TAKAO,
  withMap,
} from '@e2e/support/app';
import {choosePhotos} from '@e2e/support/photos';
import {expect, test} from '@e2e/support/test';
import {importFile} from '@e2e/support/transfer';

/** A place this many thousandths of a degree from Takao's summit. */
const near = (east: number, north: number) => ({
  lat: TAKAO.lat + north / 1000,
  lon: TAKAO.lon + east / 1000,
});

/** Twenty minutes from 09:00 in Japan, with nothing from 09:04 to 09:10. */
const WALK = {
  name: 'walk.gpx',
  content: `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
    <wpt lat="35.6262" lon="139.2436"><name>高尾山 hut</name></wpt>
    <trk><name>Ridge</name><trkseg>${[0, 2, 4, 10, 12, 14, 16, 18, 20]
      .map(minute => {
        const {lat, lon} = near(minute - 10, Math.sin(minute / 3) * 3);
        const time = new Date(Date.UTC(2026, 4, 3, 0, minute)).toISOString();
        return `<trkpt lat="${lat}" lon="${lon}"><ele>${500 + minute}</ele><time>${time}</time></trkpt>`;
      })
      .join('')}</trkseg></trk></gpx>`,
};

const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', {name, exact: true});
const choose = (page: Page, name: string) =>
  page.getByRole('radio', {name, exact: true}).first().click();
const act = async (page: Page, item: string, action: string) => {
  await button(page, `Actions for ${item}`).click();
  await inDialog(page, action).click();
};
const submit = async (page: Page, label: string, text: string) => {
  const field = page.getByRole('dialog').getByLabel(label, {exact: true});
  await field.fill(text);
  await field.press('Enter');
};

/** The names in the tree, top first, with a space for each level of depth. */
const expectTree = (page: Page, names: string[]) =>
  expect
    .poll(() =>
      page.locator('[data-testid=data-row]:visible').evaluateAll(rows =>
        rows
          .map(row => ({
            box: row.getBoundingClientRect(),
            name: row.firstElementChild!.ariaLabel,
          }))
          .sort((a, b) => a.box.top - b.box.top)
          .map(({box, name}) => ' '.repeat(box.left / 16) + name),
      ),
    )
    .toEqual(names);

const featuresIn = (page: Page, source: string) =>
  withMap(
    page,
    async (map, id) => (await map.getSource(id)?.getData())?.features ?? [],
    source,
  ) as Promise<any[]>;
const expectOnMap = (page: Page, labels: string[]) =>
  expect
    .poll(async () =>
      (await featuresIn(page, 'records')).map(f => f.properties.label).sort(),
    )
    .toEqual(labels);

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

// None of this needs a signal, and real terrain is slow on a software GPU.
test.beforeEach(({network}) => {
  network.isCut = true;
});

test('organises the tree, and keeps it over a reload', async ({page}) => {
  await openApp(page, TAKAO);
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

test('draws a route, edits it, splits it and joins it again', async ({
  page,
}) => {
  const places = [near(-6, -3), near(-2, 3), near(2, -3), near(6, 3)];
  const routes = async () =>
    (await featuresIn(page, 'records')).map(f => f.geometry.coordinates[0]);
  await openApp(page, TAKAO);
  await button(page, 'Draw').click();
  await expect(button(page, 'Undo')).toBeVisible();
  for (const place of [...places, near(6, -6)]) await pressMap(page, place);
  await expectHandles(page, 5);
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
  await button(page, 'Save').click();
  await expectTree(page, ['Plan (2)']);
  await openTab(page, 'Map');
  await expect.poll(routes).toEqual([drawn]);

  await openTab(page, 'Data');
  await act(page, 'Plan (2)', 'Edit on map');
  await expectHandles(page, 4);
  await pressMap(page, places[2]);
  await button(page, 'Delete').click();
  await expectHandles(page, 3);
  await pressMap(page, places[1]);
  await button(page, 'Move').click();
  await pressMap(page, near(1, -2));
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
  await openApp(page, TAKAO);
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

test('adds a point at typed coordinates, with a note and a photo', async ({
  page,
}) => {
  await openApp(page, {...TAKAO, ...near(8, 0)});
  await openTool(page, 'Go to coordinates');
  await submit(page, 'Coordinates', '139.2436, 35.6252');
  await expect(page.getByText('Enter one place')).toBeVisible();
  await submit(
    page,
    'Coordinates',
    '北緯３５度３７分３０．７秒　東経１３９度１４分３７秒',
  );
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
  await expect(page.getByText('Delete this photo?')).toBeVisible();
  await inDialog(page, 'Delete').click();
  await expect(button(page, 'Photo 1')).toBeHidden();
  await act(page, 'Summit', 'Delete');
  await expect(page.getByText('Delete “Summit”?')).toBeVisible();
  await inDialog(page, 'Delete').click();
  await expectTree(page, []);
});

test('shows a photo at its time in playback @acceptance-07', async ({page}) => {
  await openApp(page, TAKAO);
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
