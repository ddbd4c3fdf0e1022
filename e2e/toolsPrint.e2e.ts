import {execFileSync} from 'node:child_process';

import type {Page} from '@playwright/test';
import {PNG} from 'pngjs';
import proj4 from 'proj4';

import {travel} from '@/model/geo/sphere';
import type {LatLon} from '@/model/geo/types';
import {CATALOGUE} from '@/model/layers/catalogue';
import {button, openApp, openTab, openTool, TAKAO} from '@e2e/support/app';
import {expect, needsSharedData, test} from '@e2e/support/test';
import {openPlainMap} from '@e2e/support/tools';
import {downloadedBy, importFile, PATIENT} from '@e2e/support/transfer';
import {createWalker} from '@e2e/support/walking';

const INNSBRUCK = {lat: 47.29, lon: 11.39, zoom: 13};
const DPI = 300;

/** Pins 1 km apart on the ellipsoid, in colours that no map uses. */
const PINS = [
  {name: '基準点', offsetM: [0, 0], rgb: [255, 0, 255]},
  {name: '東の鳥居', offsetM: [1000, 0], rgb: [0, 255, 255]},
  {name: 'Höhe Nord', offsetM: [0, 1000], rgb: [0, 255, 0]},
];

const surveyAt = ({lat, lon}: LatLon) => {
  const local = proj4(`+proj=aeqd +lat_0=${lat} +lon_0=${lon} +datum=WGS84`);
  const feature = (properties: object, type: string, coordinates: unknown) => ({
    type: 'Feature',
    properties,
    geometry: {type, coordinates},
  });
  const path = [
    [-1500, -2000],
    [-700, -1200],
    [400, -1400],
    [1500, -500],
  ].map(at => local.inverse(at));
  const features = [
    ...PINS.map(({name, offsetM, rgb}) =>
      feature(
        {name, 'marker-color': `rgb(${rgb})`},
        'Point',
        local.inverse(offsetM),
      ),
    ),
    feature({name: '尾根道'}, 'LineString', path),
  ];
  return JSON.stringify({type: 'FeatureCollection', features});
};

const poppler = (program: string, ...args: string[]) =>
  execFileSync(program, args, {maxBuffer: 1e9});

/** Where each pin's middle lies on the paper, in millimetres. */
const findPins = (pdf: string) => {
  const {data, width} = PNG.sync.read(
    poppler('pdftoppm', '-r', `${DPI}`, '-png', pdf),
  );
  return PINS.map(({rgb: [red, green, blue]}) => {
    let [x, y, count] = [0, 0, 0];
    for (let at = 0; at < data.length / 4; at++) {
      if (
        data[4 * at] !== red ||
        data[4 * at + 1] !== green ||
        data[4 * at + 2] !== blue
      )
        continue;
      x += at % width;
      y += Math.floor(at / width);
      count++;
    }
    return {x: ((x / count) * 25.4) / DPI, y: ((y / count) * 25.4) / DPI};
  });
};

const openPrint = async (page: Page) => {
  await openTool(page, 'Print');
  await expect(page.getByTestId('print-frame')).toBeVisible();
};

test.describe('measured with poppler', () => {
  needsSharedData('pdftoppm', 'pdfinfo', 'pdftotext', 'pdfimages');

  for (const view of [TAKAO, INNSBRUCK]) {
    test(`A4 at 1:25,000 has 40 mm to the km at ${Math.floor(view.lat)}° N @acceptance-10`, async ({
      page,
    }) => {
      await openApp(page, view);
      await page.getByRole('switch', {name: 'MGRS grid'}).click();
      await page.getByRole('switch', {name: 'Contours'}).check();
      await openTab(page, 'Data');
      await importFile(page, {name: 'survey.geojson', content: surveyAt(view)});
      await openTab(page, 'Map');
      await openPrint(page);
      await page.getByRole('radio', {name: '1:25,000'}).click();
      await page.getByRole('radio', {name: 'A4'}).click();

      const {path, name} = await downloadedBy(page, () =>
        button(page, 'Save PDF').click(),
      );
      expect(name).toMatch(/^map-25000-A4-.*\.pdf$/);
      expect(`${poppler('pdfinfo', path)}`).toMatch(
        /Page size: +595.2\d+ x 841.89 pts \(A4\)/,
      );

      const [origin, east, north] = findPins(path);
      expect(Math.abs(east.x - origin.x - 40)).toBeLessThan(0.1);
      expect(Math.abs(origin.y - north.y - 40)).toBeLessThan(0.1);
      expect(Math.abs(origin.x - 105)).toBeLessThan(0.2);

      const text = `${poppler('pdftotext', path, '-')}`;
      const credit = view === TAKAO ? '地理院タイル' : 'Mapterhorn';
      for (const words of [
        ...PINS.map(pin => pin.name),
        '1:25,000',
        '1 km',
        'MGRS',
        credit,
      ]) {
        expect(text).toContain(words);
      }
      const rows = `${poppler('pdfimages', '-list', path)}`
        .trim()
        .split('\n')
        .slice(2);
      const dpis = rows.flatMap(row =>
        row.trim().split(/ +/).slice(12, 14).map(Number),
      );
      expect(rows.length).toBeGreaterThan(20);
      expect(Math.min(...dpis)).toBeGreaterThanOrEqual(200);
    });
  }

  test('the track being recorded is on the sheet', async ({page}) => {
    const walker = await createWalker(page, TAKAO);
    await openPlainMap(page, TAKAO);
    await button(page, 'Record').click();
    await expect(button(page, 'Pause')).toBeVisible();
    await walker.walk(
      [1, 2, 3, 4, 5, 6].map(step => travel(TAKAO, 90, 10 * step)),
    );
    await openPrint(page);
    await page.getByRole('radio', {name: '1:5,000'}).click();
    const {path} = await downloadedBy(page, () =>
      button(page, 'Save PDF').click(),
    );

    const {data, width} = PNG.sync.read(
      poppler('pdftoppm', '-r', '254', '-png', path),
    );
    const columns = new Set<number>();
    for (let at = 0; at < data.length / 4; at++) {
      if (data.readUIntBE(4 * at, 3) === 0xd32f2f) columns.add(at % width);
    }
    // 60 m is 12 mm, at ten pixels to the millimetre.
    expect(columns.size).toBeGreaterThan(80);
    expect(columns.size).toBeLessThan(135);
  });
});

test('a sheet with missing tiles or letters is printed only after a warning', async ({
  page,
  network,
}) => {
  network.isCut = true;
  await openApp(page, TAKAO);
  await openTab(page, 'Data');
  const content = `<gpx><wpt lat="${TAKAO.lat}" lon="${TAKAO.lon}"><name>𠮷田</name></wpt></gpx>`;
  await importFile(page, {name: 'hut.gpx', content});
  await openTab(page, 'Map');
  await openPrint(page);
  // With pop-ups blocked, the file for the browser's viewer is saved instead.
  await page.evaluate('window.open = url => void (window.asked = url)');
  await button(page, 'Print').click();
  await expect(page.getByText('Hatched areas have no map.')).toBeVisible(
    PATIENT,
  );
  await expect(page.getByText('The print font has no 𠮷.')).toBeVisible();
  const {bytes} = await downloadedBy(page, () =>
    button(page, 'Continue').click(),
  );
  expect(await page.evaluate('window.asked')).toMatch(/^blob:/);
  expect(`${bytes.subarray(0, 5)}`).toBe('%PDF-');
});

test('a map whose terms forbid copies cannot be printed', async ({
  page,
  network,
}) => {
  network.isCut = true;
  const {id} = CATALOGUE.find(layer => layer.keeping === 'view')!;
  await page.addInitScript(
    saved => (localStorage['state.1.layers'] = saved),
    JSON.stringify({overlays: [{id, opacity: 70}]}),
  );
  await openApp(page, TAKAO);
  await openPrint(page);
  await expect(page.getByText(/forbid saved copies/)).toBeVisible();
  await expect(button(page, 'Save PDF')).toBeDisabled();
  await expect(button(page, 'Print')).toBeDisabled();
});
