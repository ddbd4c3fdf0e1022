import type {Page} from '@playwright/test';

import {createContours} from '@/model/contours/createContours';
import {createElevationService} from '@/model/elevation/createElevationService';
import {unpackHeights} from '@/model/elevation/heightGrid';
import {windowAround} from '@/model/elevation/windows';
import {tileAt} from '@/model/geo/mercator';
import {SAMPLE_ISLAND} from '@/model/sample/island';
import {
  button,
  FUJI,
  hatchShare,
  mapIsDrawn,
  mapPixels,
  moveMap,
  onboard,
  openApp,
  openTab,
  TAKAO,
  withMap,
} from '@e2e/support/app';
import {openGpuDrawing} from '@e2e/support/gpuDrawing';
import {expect, needsSharedData, test} from '@e2e/support/test';
import {createCpuDrawing} from '@scripts/lib/cpuDrawing';
import {mirrorTileSource} from '@testing/mirrorElevation';

const VALLEY = {lat: 35.254, lon: 138.506, zoom: 13};
const OFF_ENOSHIMA = {lat: 35.295, lon: 139.5, zoom: 13};

const readout = (page: Page) => page.getByTestId('centre-readout');
const choose = (page: Page, name: string) =>
  page.getByRole('radio', {name, exact: true}).click();
const field = (page: Page, name: string) =>
  page.getByRole('textbox', {name, exact: true});

const countKeptTiles = (page: Page) =>
  page.evaluate(
    () =>
      new Promise<number>(resolve => {
        const opening = indexedDB.open('files.tiles');
        opening.onsuccess = () => {
          const counting = opening.result
            .transaction('files')
            .objectStore('files')
            .count(IDBKeyRange.bound('drawn/', 'drawn0'));
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );

/** The share of the map's pixels that `matches` accepts. */
const shareOf = async (
  page: Page,
  matches: (red: number, green: number, blue: number) => boolean,
) => {
  await mapIsDrawn(page);
  const {data} = await mapPixels(page);
  let count = 0;
  for (let i = 0; i < data.length; i += 4) {
    if (matches(data[i], data[i + 1], data[i + 2])) count++;
  }
  return count / (data.length / 4);
};

test('a first launch with no signal opens the sample', async ({
  page,
  network,
}) => {
  network.isCut = true;
  await page.goto('/');
  await onboard(page);
  await expect(readout(page)).toContainText('Generated');
  for (const zoom of [9, 18, 13]) {
    await moveMap(page, {...SAMPLE_ISLAND, zoom});
    expect(await hatchShare(page)).toBeLessThan(0.005);
  }
  await moveMap(page, TAKAO);
  await expect(readout(page)).toHaveText(
    'Elevation not available offline here',
  );
  await openTab(page, 'Data');
  await page.getByText('Sample island (generated)').click();
  await expect(page.getByText('Sample walk (generated)')).toBeVisible();
});

test.describe('on real ground', () => {
  needsSharedData();

  test('heights and contours are the same on the GPU as on the CPU', async ({
    page,
  }) => {
    const cpu = await createCpuDrawing();
    const gpu = {...cpu, ...(await openGpuDrawing(page))};
    const [onCpu, onGpu] = [cpu, gpu].map(drawing =>
      createElevationService({tileSource: mirrorTileSource, drawing}),
    );
    for (const window of [
      windowAround(FUJI, 17, 96, 96),
      windowAround({lat: 35.3, lon: 139.482}, 15, 128, 128),
      windowAround({lat: 47.27, lon: 11.39}, 13, 64, 64),
    ]) {
      const [ours, theirs] = [
        await onGpu.grid(window),
        await onCpu.grid(window),
      ];
      const expected = unpackHeights(theirs);
      const gaps = unpackHeights(ours).map((h, i) => Math.abs(h - expected[i]));
      expect(Math.max(...gaps)).toBeLessThan(0.011);
      expect(ours.meshes).toEqual(theirs.meshes);
    }

    const {painter} = createContours(onGpu);
    const {picture} = await painter.paint(tileAt(FUJI, 16), {scale: 1});
    const {rgba: expected} = await cpu.toPixels(picture!);
    const {rgba} = await gpu.toPixels(picture!);
    const inkGaps = rgba.filter(
      (level, i) => i % 4 === 3 && Math.abs(level - expected[i]) > 2,
    );
    expect(inkGaps).toHaveLength(0);
  });

  test('a link opens on Fuji, and the readout names each mesh', async ({
    page,
  }) => {
    await openApp(page, FUJI);
    await expect(readout(page)).toHaveText(/3,774 m\s+Slope \d+° · 10 m mesh/);
    await moveMap(page, VALLEY);
    await expect(readout(page)).toHaveText(/\d\.\d m\s+Slope \d+° · 5 m mesh/);
    const isFiveMetre = (red: number, green: number) => green - red > 45;
    const before = await shareOf(page, isFiveMetre);

    await button(page, 'Layers').click();
    await page.getByRole('switch', {name: 'Mesh coverage'}).click();
    await button(page, 'Close').click();
    await expect(page.getByTestId('mesh-legend')).toContainText('5 m');
    await expect
      .poll(() => shareOf(page, isFiveMetre))
      .toBeGreaterThan(before + 0.03);

    await moveMap(page, OFF_ENOSHIMA);
    await expect(readout(page)).toHaveText(/0 m\s+Sea/);
  });

  test('heights and relief are right after the GPU is lost', async ({page}) => {
    await page.addInitScript(() => {
      const contexts = new Set<any>();
      const {getContext} = OffscreenCanvas.prototype as any;
      Object.assign(OffscreenCanvas.prototype, {
        getContext(...args: unknown[]) {
          const context = getContext.apply(this, args);
          if (args[0] === 'webgl2') contexts.add(context);
          return context;
        },
      });
      Object.assign(window, {contexts});
    });
    await openApp(page, OFF_ENOSHIMA);
    await mapIsDrawn(page);
    const lost = await page.evaluate(() =>
      [...(window as any).contexts].map(context => {
        context.getExtension('WEBGL_lose_context').loseContext();
        return context.isContextLost();
      }),
    );
    expect(lost).toContain(true);

    await moveMap(page, {lat: 47.27, lon: 11.39, zoom: 12});
    await expect(readout(page)).toHaveText(/^5[78]\d m/);
    expect(await hatchShare(page)).toBeLessThan(0.005);
    const isLand = (_: number, green: number, blue: number) =>
      green - blue > 10;
    expect(await shareOf(page, isLand)).toBeGreaterThan(0.5);
  });

  test('tiles are kept once shown, and look the same at the next launch', async ({
    page,
  }) => {
    await page.addInitScript(() => {
      localStorage['state.1.layers'] = JSON.stringify({terrainMapId: null});
    });
    const launch = async () => {
      // Two tiles by three, none of whose heights are stored at first.
      await openApp(page, {...TAKAO, zoom: 11});
      await mapIsDrawn(page);
      // It lies over the map, and comes last.
      await expect(readout(page)).toContainText('10 m mesh');
      return (await mapPixels(page)).data;
    };
    const drawn = await launch();
    await expect.poll(() => countKeptTiles(page)).toBeGreaterThanOrEqual(6);

    const kept = await launch();
    const gap = kept.reduce(
      (sum, level, at) => sum + Math.abs(level - drawn[at]),
      0,
    );
    // JPEG moves a few levels; a blank or upturned tile would move tens.
    expect(gap / kept.length).toBeLessThan(4);
  });

  test('contours and slope classes draw with no signal', async ({
    page,
    network,
  }) => {
    await openApp(page, {...TAKAO, zoom: 14});
    await mapIsDrawn(page);
    network.isCut = true;
    const labels = () =>
      withMap(page, map =>
        map
          .queryRenderedFeatures({layers: ['contour-labels']})
          .map((label: any) => label.properties.text as string),
      );
    await expect.poll(async () => (await labels()).length).toBeGreaterThan(1);
    for (const text of await labels()) expect(text).toMatch(/^[2-6]00 m$/);

    await page.getByRole('switch', {name: 'Contours'}).click();
    await button(page, 'Layers').click();
    await choose(page, 'Slope angle');
    await button(page, 'Close').click();
    await expect(page.getByTestId('slope-legend')).toContainText('35°');
    const isSteep = (red: number, green: number, blue: number) =>
      blue - green > 30;
    await expect.poll(() => shareOf(page, isSteep)).toBeGreaterThan(0.03);
  });

  test('a palette is fitted, edited, saved, kept and deleted', async ({
    page,
  }) => {
    await openApp(page, {...TAKAO, zoom: 14});
    await button(page, 'Layers').click();
    await button(page, 'New palette').click();
    await field(page, 'Height 7 (m)').fill('9.001');
    await field(page, 'Name').focus();
    await button(page, 'Save').click();
    await expect(
      page.getByText('Use steps of 0.01 m or more'),
    ).toBeInViewport();
    await expect(page.getByText('Correct the fields')).toBeVisible();
    await button(page, 'Fit to this view').click();
    await expect(field(page, 'Height 7 (m)')).toHaveValue(
      /^(5[6-9]|6[0-2])\d$/,
    );

    await button(page, 'Even steps').click();
    await field(page, 'Lowest height (m)').fill('399.99');
    await field(page, 'Step (m)').fill('0.01');
    await field(page, 'Number of colours').fill('2');
    await button(page, 'Done').click();
    await expect(page.getByTestId('palette-legend')).toContainText('400.00 m');
    await button(page, 'Colour 2').click();
    await field(page, 'Colour code').fill('#FF00FF');
    await button(page, 'Done').click();
    await choose(page, 'Banded');
    await button(page, 'Back').click();
    await button(page, 'Cancel').click();
    await field(page, 'Name').fill('Above 400');
    await button(page, 'Save').click();
    await expect(field(page, 'Name')).toBeHidden();

    await page.reload();
    await expect(page.getByTestId('palette-legend')).toContainText(
      '< 400.00 m',
    );
    const isMagenta = (red: number, green: number) => red - green > 80;
    await expect.poll(() => shareOf(page, isMagenta)).toBeGreaterThan(0.2);

    await button(page, 'Layers').click();
    await expect(page.getByRole('radio', {name: 'Above 400'})).toBeChecked();
    await page.getByRole('switch', {name: 'Refit as the map moves'}).click();
    await expect(page.getByTestId('palette-legend')).toContainText(/< \d{3} m/);
    await button(page, 'Edit palette').click();
    await button(page, 'Delete').click();
    await page
      .getByRole('dialog')
      .getByRole('button', {name: 'Delete'})
      .click();
    await expect(page.getByTestId('palette-legend')).toHaveCount(0);
  });
});
