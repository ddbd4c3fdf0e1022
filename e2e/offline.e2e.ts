import {BLOCK_ZOOM} from '@/model/downloads/blocks';
import {centreOf} from '@/model/geo/bounds';
import {
  latOfMercator,
  lonOfMercator,
  mercatorX,
  mercatorY,
  tileAt,
  tileBounds,
} from '@/model/geo/mercator';
import {button, FUJI, mapOf, moveMap, openApp, TAKAO} from '@e2e/support/app';
import {
  clearCache,
  downloadCompletes,
  startTakaoDownload,
} from '@e2e/support/downloads';
import {
  openStandardMap,
  showsHatch,
  showsNoHatch,
} from '@e2e/support/standardMap';
import {expect, needsSharedData} from '@e2e/support/test';
import {FAULTS, test} from '@e2e/support/tileServer';

needsSharedData();

/** The zooms that a walking download leaves to be enlarged. */
const LEFT_OUT = /\/(std\/1[78]|dem1a_png\/1[67])\//;

const STYLES = [
  'Cities and plains',
  'Mountains',
  'Grey',
  'Slope angle',
  'Standard',
];

test('a downloaded area works to its very edge, and is hatched outside @acceptance-03', async ({
  page,
  context,
  server,
}) => {
  await openStandardMap(page);
  await startTakaoDownload(page);
  await downloadCompletes(page);
  await clearCache(page);
  server.fault = FAULTS.dropped;
  const area = tileBounds(tileAt(TAKAO, BLOCK_ZOOM));
  await openApp(page, {...centreOf(area), zoom: 14});

  // The app believes it is online, so it asks for whatever it lacks.
  server.requests.length = 0;
  const {width, height} = (await mapOf(page).boundingBox())!;
  for (const [at, style] of STYLES.entries()) {
    await button(page, 'Layers').click();
    await page.getByRole('radio', {name: style, exact: true}).click();
    await button(page, 'Close').click();
    // At the first zoom, the block only just fills the screen.
    const zoom = 13.4 + at;
    const [isEast, isSouth] = [at % 2 === 1, at % 4 > 1];
    const inset = (points: number, isBack: boolean) =>
      ((isBack ? -1 : 1) * (points / 2 + 1)) / (512 * 2 ** zoom);
    await moveMap(page, {
      lon: lonOfMercator(
        mercatorX(isEast ? area.east : area.west) + inset(width, isEast),
      ),
      lat: latOfMercator(
        mercatorY(isSouth ? area.south : area.north) + inset(height, isSouth),
      ),
      zoom,
    });
    await showsNoHatch(page);
    await expect(page.getByTestId('centre-readout')).toContainText('10 m mesh');
  }
  expect(
    server.requests.filter(
      url => /\.(png|webp)$/.test(url) && !LEFT_OUT.test(url),
    ),
  ).toEqual([]);

  await context.setOffline(true);
  await moveMap(page, {
    lat: area.north - 1e-6,
    lon: area.west + 1e-6,
    zoom: 14,
  });
  await expect(page.getByTestId('centre-readout')).toContainText('10 m mesh');
  await moveMap(page, {...FUJI, zoom: 14});
  await showsHatch(page);
  await context.setOffline(false);
  server.fault = null;
  await showsNoHatch(page);
});
