import {travel} from '@/model/geo/sphere';
import {
  button,
  hatchShare,
  linkTo,
  mapIsDrawn,
  mapPixels,
  moveMap,
  onboard,
  openTab,
  TAKAO,
} from '@e2e/support/app';
import {downloadAreaInView} from '@e2e/support/downloads';
import {expect, needsSharedData, test} from '@e2e/support/test';
import {importFile} from '@e2e/support/transfer';
import {
  createWalker,
  gpxOf,
  listenTo,
  metresIn,
  stopRecording,
} from '@e2e/support/walking';

needsSharedData();

const spot = (eastM: number, northM: number) =>
  travel(travel(TAKAO, 90, eastM), 0, northM);

test('a whole trip at Takao, with the signal lost @acceptance-01 @acceptance-05', async ({
  page,
  network,
}) => {
  // It draws and downloads real terrain on a software GPU.
  test.slow();
  const heard = await listenTo(page);
  const walker = await createWalker(page, TAKAO, {keepsWalkingTime: true});

  const showsTerrain = async () => {
    await mapIsDrawn(page);
    expect(await hatchShare(page)).toBeLessThan(0.005);
    const {data} = await mapPixels(page);
    const colours = new Set(new Uint32Array(Uint8Array.from(data).buffer));
    expect(colours.size).toBeGreaterThan(5000);
  };

  await test.step('a fresh install shows the terrain map, with no paywall', async () => {
    await page.goto(linkTo(TAKAO));
    await onboard(page);
    await showsTerrain();
    await expect(page.getByText(/unlock/i)).toBeHidden();
  });

  await test.step('offline, the download draws and the rest is hatched', async () => {
    await downloadAreaInView(page);
    network.isCut = true;
    await page.reload();
    await moveMap(page, {...spot(-900, -900), zoom: 14});
    await showsTerrain();
    await moveMap(page, {...spot(30_000, 0), zoom: 14});
    expect(await hatchShare(page)).toBeGreaterThan(0.05);
  });

  await test.step('a plan is imported and followed', async () => {
    await openTab(page, 'Data');
    await importFile(page, gpxOf('Ridge', [TAKAO, spot(600, 0)]));
    await openTab(page, 'Map');
    await button(page, 'Navigate').click();
    await button(page, 'Ridge').click();
    await expect(page.getByText('90° east')).toBeVisible();
    await button(page, 'Record').click();
    await expect(page.getByTestId('recording-badge')).toBeVisible();
    await expect(page.getByText('Waiting for GPS')).toBeHidden();
    await walker.walk([spot(10, 0), spot(20, 0)]);
    expect(await metresIn(page, 'distance-left')).toBe(580);
    // The plan has no names, so this one comes from the download.
    await expect
      .poll(() => heard)
      .toEqual({phrases: ['Mount Takao in 10 metres.'], alarms: 0});
    heard.phrases.length = 0;
  });

  await test.step('80 m off, voice and alarm come within 2 fixes', async () => {
    await walker.walk([spot(20, 80), spot(21, 80)]);
    await expect
      .poll(() => heard)
      .toEqual({
        phrases: ['Off track. The plan is 80 metres to the south.'],
        alarms: 1,
      });
    await expect(page.getByText('Off track', {exact: true})).toBeVisible();
  });

  await test.step('the return is confirmed once', async () => {
    await walker.walk([
      spot(21, 60),
      spot(21, 40),
      spot(21, 20),
      spot(21, 0),
      spot(30, 0),
      spot(40, 0),
    ]);
    await expect
      .poll(() => heard.phrases.filter(text => !text.startsWith('Off track')))
      .toEqual(['Back on course.']);
  });

  await test.step('the 200 m walk is saved, with its graph', async () => {
    await stopRecording(page);
    const distanceM = await metresIn(page, 'track-distance');
    expect(Math.abs(distanceM - 200)).toBeLessThanOrEqual(10);
    // The fixes had no heights, so these come from the download.
    const graph = page.getByTestId('elevation-graph');
    await graph.click();
    await expect(page.getByText(/^Ground elevation: 5\d\d m at/)).toBeVisible();

    await button(page, 'Back').click();
    await openTab(page, 'Data');
    await expect(button(page, /^Walk \d/)).toBeVisible();
  });
});
