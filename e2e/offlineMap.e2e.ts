import {button, moveMap, onboard, TAKAO, withMap} from '@e2e/support/app';
import {storedTiles} from '@e2e/support/downloads';
import {
  openStandardMap,
  showsHatch,
  showsNoHatch,
} from '@e2e/support/standardMap';
import {expect, needsSharedData} from '@e2e/support/test';
import {FAULTS, test} from '@e2e/support/tileServer';

needsSharedData();

test('no fault is stored or taken for no data, and the map heals by itself', async ({
  page,
  server,
}) => {
  await openStandardMap(page);
  for (const [at, fault] of Object.values(FAULTS).entries()) {
    server.fault = fault;
    await moveMap(page, {...TAKAO, lat: 36 + at / 5});
    await showsHatch(page);
    if (fault === FAULTS.stalled) {
      await moveMap(page, TAKAO);
      await showsNoHatch(page);
      await moveMap(page, {...TAKAO, lat: 36 + at / 5});
    }
    server.fault = null;
    await showsNoHatch(page);
  }
  const maps = Object.entries(await storedTiles(page)).filter(([path]) =>
    path.startsWith('gsi-std/'),
  );
  expect(new Set(maps.map(([, digest]) => digest)).size).toBe(1);
});

test('a first launch that gets no tiles says why it shows the sample', async ({
  page,
  server,
}) => {
  server.fault = FAULTS.stalled;
  await page.goto('/');
  await onboard(page);
  await expect(page.getByText('this is a made-up island')).toBeVisible();
  server.fault = null;
  await button(page, 'Open the real map').click();
  await expect(page.getByTestId('centre-readout')).toContainText(/3,?7\d\d m/);
  await expect(page.getByText('this is a made-up island')).toBeHidden();
});

test('layers are found, stacked and marked when they stop serving', async ({
  page,
}) => {
  await openStandardMap(page);
  const addOverlay = async (query: string, name: string) => {
    await button(page, 'Add overlay').click();
    await page.getByLabel('Search maps').fill(query);
    await page.getByRole('radio', {name, exact: true}).click();
  };
  const overlayIds = () =>
    withMap(page, map =>
      map.getLayersOrder().filter((id: string) => id.startsWith('overlay-')),
    );

  await button(page, 'Layers').click();
  await expect(page.getByText('Standard map · Cached here')).toBeVisible();
  await addOverlay('活断層', 'Active fault map');
  await addOverlay('tsunami', 'Tsunami depth');
  await expect(page.getByRole('group', {name: 'Tsunami depth'})).toContainText(
    'Unavailable',
  );
  await expect(
    page.getByRole('group', {name: 'Active fault map'}),
  ).not.toContainText('Unavailable');

  await button(page, 'Move Active fault map up').click();
  await expect
    .poll(overlayIds)
    .toEqual(['overlay-hazard-tsunami', 'overlay-gsi-afm']);
  await button(page, 'Base map').click();
  await page
    .getByRole('group', {name: 'Recent'})
    .getByRole('button', {name: 'Add Tsunami depth to favourites'})
    .click();
  await expect(page.getByRole('group', {name: 'Favourites'})).toContainText(
    'Tsunami depth',
  );
  await button(page, 'Close').click();
  await button(page, 'Close').click();
  await showsNoHatch(page);
});
