import {RESERVE_BYTES} from '@/persistence/tiles/diskRoom';
import {
  button,
  FUJI,
  moveMap,
  openTab,
  pressMap,
  TAKAO,
  withMap,
} from '@e2e/support/app';
import {
  chooseOption,
  damageTile,
  DOWNLOAD_TIMEOUT_MS,
  downloadCompletes,
  openBlockPicker,
  skipEmptySurveys,
  storedTiles,
} from '@e2e/support/downloads';
import {openStandardMap, showsNoHatch} from '@e2e/support/standardMap';
import {expect, needsSharedData} from '@e2e/support/test';
import {FAULTS, test} from '@e2e/support/tileServer';
import {importFile} from '@e2e/support/transfer';

needsSharedData();

test('a plan is checked, fetched past a full disk, and mended when damaged', async ({
  page,
  server,
}) => {
  await openStandardMap(page);
  await openBlockPicker(page);
  await pressMap(page, TAKAO);
  await pressMap(page, {...TAKAO, lat: 35.65});
  await moveMap(page, {...FUJI, zoom: 10});
  await expect(button(page, 'Show the chosen area')).toBeVisible();
  await expect(button(page, 'Download')).toBeHidden();
  await moveMap(page, {...TAKAO, zoom: 4});
  await pressMap(page, {lat: 37, lon: 137});
  await pressMap(page, {lat: 34, lon: 141});
  await expect(page.getByText('over the limit of 500,000 tiles')).toBeVisible();
  await expect(button(page, 'Download')).toBeDisabled();
  await button(page, 'Back').click();

  await openTab(page, 'Data');
  await importFile(page, {
    name: 'plan.gpx',
    content: `<gpx version="1.1"><rte><name>Ridge</name>
      <rtept lat="35.617" lon="139.236"/><rtept lat="35.619" lon="139.238"/>
    </rte></gpx>`,
  });
  await page.getByText('Ridge').last().click();
  await button(page, 'Ready offline?').click();
  await page.evaluate(quota => {
    navigator.storage.estimate = async () => ({quota, usage: 0});
  }, RESERVE_BYTES / 2);
  await expect(page.getByText(/About [\d.]+ MB to fetch/)).toBeVisible();
  await button(page, 'Fetch the gaps').click();
  await expect(page.getByText('Storage is nearly full').last()).toBeVisible();

  await page.reload();
  await skipEmptySurveys(page);
  await openTab(page, 'Downloads');
  server.fault = (response, body) =>
    response.req.url?.includes('/7/112/50.pbf')
      ? FAULTS.serverError(response)
      : response.writeHead(body ? 200 : 404).end(body);
  await button(page, 'Resume').click();
  await expect(page.getByText('maps and heights are all stored')).toBeVisible({
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  server.fault = null;
  await downloadCompletes(page);

  const whole = await storedTiles(page);
  const victim = Object.keys(whole).find(path =>
    path.startsWith('gsi-std/16/'),
  )!;
  await damageTile(page, victim);
  server.requests.length = 0;
  await button(page, 'Ready offline?').click();
  await button(page, 'Fetch the gaps').click();
  await expect
    .poll(async () => (await storedTiles(page))[victim])
    .toBe(whole[victim]);
  await downloadCompletes(page);
  expect(server.requests.filter(url => url.includes('/std/16/'))).toHaveLength(
    1,
  );

  await chooseOption(page, 'Rename');
  await page.getByLabel('Name', {exact: true}).last().fill('Takao');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', {name: 'Takao'})).toBeVisible();

  // With other maps on show and no signal, the download still draws.
  server.fault = FAULTS.dropped;
  await page.evaluate(() => {
    localStorage['state.1.layers'] = JSON.stringify({
      baseId: 'gsi-pale',
      overlays: [{id: 'hazard-tsunami', opacity: 70}],
    });
  });
  await page.reload();
  await moveMap(page, {lat: 35.621, lon: 139.241, zoom: 14});
  await expect(
    page.getByText('Not stored here: Pale map, Tsunami depth.'),
  ).toBeVisible();
  await showsNoHatch(page);
  await expect
    .poll(() => withMap(page, map => map.getLayersOrder()))
    .toContain('stored-edge-line');
  await openTab(page, 'Downloads');
  await button(page, 'Ready offline?').click();
  await expect(page.getByText('Missing: Pale map.')).toBeVisible();
});
