import {createHash} from 'node:crypto';

import fc from 'fast-check';

import {formatBytes} from '@/model/units/format';
import {button, openTab} from '@e2e/support/app';
import {
  chooseOption,
  clearCache,
  confirm,
  downloadCompletes,
  EMPTY_SURVEYS,
  savedState,
  skipEmptySurveys,
  startTakaoDownload,
  storedTiles,
} from '@e2e/support/downloads';
import {openStandardMap} from '@e2e/support/standardMap';
import {expect, needsSharedData} from '@e2e/support/test';
import {FAULTS, readTile, test, type TileServer} from '@e2e/support/tileServer';
import {download, openApp as openOnNode} from '@testing/downloadRig';

needsSharedData();

const INTERRUPTIONS = 20;

/** The same download by the same code on Node, which is ten times as quick. */
const uninterrupted = async () => {
  const app = await openOnNode();
  app.net.serve = async url => {
    const body = await readTile(url);
    return new Response(body && new Uint8Array(body), {
      status: body ? 200 : 404,
    });
  };
  const {bytes} = await download(app);
  const digests = [...app.disk.files].map(([path, file]) => [
    path,
    createHash('sha1').update(file).digest().join(),
  ]);
  const sent = app.net.requests.filter(url => !EMPTY_SURVEYS.test(url));
  return {
    tiles: Object.fromEntries(digests),
    facts: `Complete · 1 block · ${formatBytes(bytes)}`,
    requestCount: new Set(sent).size,
  };
};

/** Holds every request from the nth on, while `act` runs. */
const interruptAt = async (
  server: TileServer,
  nth: number,
  act: () => Promise<unknown>,
) => {
  let release = () => {};
  const held = new Promise<void>(resume => (release = resume));
  await new Promise<void>(reached => {
    server.onRequest = () => server.requests.length >= nth && (reached(), held);
  });
  await act();
  server.onRequest = () => {};
  release();
};

test('an interrupted download ends the same as an uninterrupted one', async ({
  page,
  context,
  server,
}) => {
  const [whole] = await Promise.all([uninterrupted(), openStandardMap(page)]);
  const restart = async () => {
    await page.reload();
    await skipEmptySurveys(page);
    await openTab(page, 'Downloads');
  };
  const troubles = [
    async () => {
      await context.setOffline(true);
      await expect(page.getByText('No connection.')).toBeVisible();
      await context.setOffline(false);
    },
    async () => {
      await button(page, 'Pause').click();
      await expect.poll(() => savedState(page)).toBe('paused');
      await button(page, 'Resume').click();
      await expect(button(page, 'Pause')).toBeVisible();
      // The screen shows it first, and a reload must not overtake the save.
      await expect.poll(() => savedState(page)).toBe('queued');
    },
    async () => {
      const faults = [FAULTS.loginPage, FAULTS.truncated, FAULTS.serverError];
      server.fault = faults[server.requests.length % faults.length];
      setTimeout(() => (server.fault = null), 50);
    },
  ];
  // A restart takes ten times as long as the others.
  const interruptions = [restart, ...troubles, ...troubles];
  const nth = fc.noBias(
    fc.integer({min: 1, max: Math.floor(whole.requestCount * 0.7)}),
  );
  const points = fc.sample(nth, {
    numRuns: INTERRUPTIONS,
    seed: Number(process.env.SEED ?? 1),
  });
  // One download takes them all, unless each is to have its own.
  const runs = process.env.INTERRUPT_EACH
    ? points.map(point => [point])
    : [points.sort((a, b) => a - b)];
  test.setTimeout(300_000 * runs.length);

  let turn = 0;
  for (const run of runs) {
    server.requests.length = 0;
    await startTakaoDownload(page);
    for (const point of run) {
      await interruptAt(
        server,
        point,
        interruptions[turn++ % interruptions.length],
      );
    }
    await downloadCompletes(page);
    await expect(page.getByTestId('download-facts')).toHaveText(whole.facts);
    await button(page, 'Ready offline?').click();
    await expect(page.getByText('Stored and undamaged')).toBeVisible();
    await expect(async () => {
      await clearCache(page);
      expect(await storedTiles(page)).toEqual(whole.tiles);
    }).toPass();

    await openTab(page, 'Downloads');
    await chooseOption(page, 'Delete');
    await confirm(page, 'Delete');
    await expect(page.getByText('No maps are stored yet')).toBeVisible();
  }
});
