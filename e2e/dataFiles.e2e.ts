import {readFileSync} from 'node:fs';

import type {Page} from '@playwright/test';
import {unzipSync, zipSync} from 'fflate';

import {
  button,
  mapIsDrawn,
  mapPixels,
  openApp,
  openTab,
  TAKAO,
  withMap,
} from '@e2e/support/app';
import {expect, needsSharedData, test} from '@e2e/support/test';
import {downloadedBy, importFile, pickForImport} from '@e2e/support/transfer';
import {quarteredKmz} from '@testing/customMaps';
import {differences, expectedPlace, read, sharedFiles} from '@testing/formats';
import {sharedPath} from '@testing/sharedData';

const EMPTY = 'No data yet — record, draw or import.';

const track = (name: string, lat: number) => `<trk><name>${name}</name><trkseg>
<trkpt lat="${lat}" lon="139.43"/><trkpt lat="${lat + 0.004}" lon="139.44"/>
</trkseg></trk>`;
const TWO_TRACKS = `<gpx>\n${track('往路', 36.33)}\n${track('Way back', 36.34)}\n</gpx>`;

const exportAll = async (page: Page, format: string) => {
  await button(page, 'Export everything').click();
  await page.getByRole('radio', {name: format}).click();
  return downloadedBy(page, () => page.getByTestId('export-confirm').click());
};

test.beforeEach(async ({page, network}) => {
  network.isCut = true;
  await openApp(page, TAKAO);
  await openTab(page, 'Data');
});

test('a bad or cancelled import saves nothing, and a GPX with two tracks shows both @acceptance-06', async ({
  page,
}) => {
  const bad = TWO_TRACKS.replace('Way back', 'Hut & back');
  expect(await importFile(page, {name: 'bad.gpx', content: bad})).toContain(
    'Line 5, column 16',
  );

  const point = '<trkpt lat="36.33" lon="139.43"/>';
  const long = TWO_TRACKS.replace('<trkseg>', `<trkseg>${point.repeat(7e5)}`);
  await pickForImport(page, {name: 'long.gpx', content: long});
  await expect(
    page.getByRole('progressbar', {name: 'Reading the file'}),
  ).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await openTab(page, 'Data');
  await expect(page.getByText(EMPTY)).toBeVisible();

  const file = {name: 'walk.gpx', content: TWO_TRACKS};
  expect(await importFile(page, file, 'show')).toContain('2 tracks');
  const drawn = () =>
    withMap(page, map =>
      [
        ...new Set(
          map
            .queryRenderedFeatures()
            .filter((feature: any) => feature.properties.kind === 'track')
            .map((feature: any) => feature.properties.label),
        ),
      ].sort(),
    );
  await expect.poll(drawn).toEqual(['Way back', '往路']);

  await openTab(page, 'Data');
  await expect(page.getByText('往路')).toBeVisible();
  await expect(page.getByText('Way back')).toBeVisible();
});

test('export keeps folders, or says that it cannot', async ({page}) => {
  const content = zipSync({
    '2026/春/walk.gpx': Buffer.from(TWO_TRACKS),
    '2026/run.fit': Buffer.from('.FIT'),
  });
  const outcome = await importFile(page, {name: 'old.zip', content});
  expect(outcome).toContain('2 folders');
  expect(outcome).toMatch(
    /1 file in another format was left out\s+2026\/run\.fit/,
  );

  const items = await read((await exportAll(page, 'GPX')).bytes);
  const parentOf = (name: string) =>
    items.find(
      ({id}) => id === items.find(item => item.name === name)?.folderId,
    )?.name;
  expect(['往路', '春', '2026'].map(parentOf)).toEqual([
    '春',
    '2026',
    undefined,
  ]);

  await button(page, 'Export everything').click();
  await page.getByRole('radio', {name: 'Garmin GDB'}).click();
  await expect(page.getByTestId('export-losses')).toContainText('Folders');
  await page.getByRole('switch', {name: /Zip of folders/}).click();
  await expect(page.getByTestId('export-losses')).toBeHidden();
  const zip = await downloadedBy(page, () =>
    page.getByTestId('export-confirm').click(),
  );
  expect(zip.name).toMatch(/\.zip$/);
  expect((await read(zip.bytes)).map(item => item.name)).toEqual([
    '2026',
    '春',
    '往路',
    'Way back',
  ]);
});

test('a KMZ becomes a layer that draws with no network', async ({page}) => {
  const box = {west: 139.2, east: 139.21, south: 35.6, north: 35.608};
  const content = zipSync({
    ...unzipSync(quarteredKmz(box)),
    'controls.kml': Buffer.from(
      '<kml><Placemark><Point><coordinates>139.2,35.6</coordinates></Point></Placemark></kml>',
    ),
  });
  expect(await importFile(page, {name: 'Course.kmz', content}, 'show')).toMatch(
    /1 point.*The map “Course”/s,
  );
  const corners = async () => {
    await mapIsDrawn(page);
    const {data, width, height} = await mapPixels(page);
    return [
      [-1, -1],
      [1, -1],
      [-1, 1],
    ].map(([right, down]) => {
      const at =
        4 * (((height >> 1) + 50 * down) * width + (width >> 1) + 50 * right);
      return [...data.subarray(at, at + 3)].map(level => level > 128);
    });
  };
  await expect.poll(corners).toEqual([
    [true, false, false],
    [false, true, false],
    [false, false, true],
  ]);
});

test.describe('real files', () => {
  needsSharedData();

  test('each gives its expected result through the app', async ({page}) => {
    const files = sharedFiles();
    const pathOf = (name: string) => sharedPath('files', name);
    for (const [name, expected] of files.filter(([, {refuse}]) => refuse)) {
      expect(await importFile(page, pathOf(name))).toContain(
        expectedPlace(expected),
      );
    }
    await expect(page.getByText(EMPTY)).toBeVisible();

    // A directory for each file keeps the results apart.
    const good = files.filter(([, {refuse}]) => !refuse);
    const content = zipSync(
      Object.fromEntries(
        good.map(([name], at) => [
          `${at}/${name.split('/')[1]}`,
          readFileSync(pathOf(name)),
        ]),
      ),
      {level: 0},
    );
    await importFile(page, {name: 'all.zip', content});
    const items = await read((await exportAll(page, 'GeoJSON')).bytes);
    good.forEach(([name, expected], at) => {
      const folder = items.find(
        item => item.kind === 'folder' && item.name === `${at}`,
      )!;
      const inside = items.filter(item => item.folderId === folder.id);
      expect(differences(inside, expected), name).toEqual([]);
    });
  });

  test('each custom map is imported and framed', async ({page}) => {
    const expected = JSON.parse(
      readFileSync(sharedPath('files/expected.json'), 'utf8'),
    );
    for (const name of Object.keys(expected).filter(key =>
      key.startsWith('maps/'),
    )) {
      await openTab(page, 'Data');
      expect(
        await importFile(page, sharedPath('files', name), 'show'),
      ).toContain('listed under Layers');
      const {west, east} = expected[name].bounds;
      await expect
        .poll(() => withMap(page, map => map.getCenter().lng))
        .toBeCloseTo((west + east) / 2, 3);
    }
  });
});
