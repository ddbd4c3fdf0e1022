import fc from 'fast-check';

import type {DownloadPlan} from '@/model/downloads/types';
import {tileAt} from '@/model/geo/mercator';
import {startDownloader} from '@testing/downloadRig';
import {createTileRig, serveJapan} from '@testing/tileRig';

const PLAN: DownloadPlan = {
  blocks: [tileAt({lat: 35.3606, lon: 138.7274}, 13)],
  layerIds: ['gsi-std'],
  detail: 'light',
  heights: 'walking',
};

/**
 * Kills the app at its first write after a request, starts it again, and gives
 * what it stored. Writes are batched by timing, so they cannot be the count.
 */
const downloadKilledAt = async (fatalRequest: number) => {
  const rig = createTileRig();
  const death = new Promise<void>(died => {
    rig.net.serve = (url, request) => {
      if (rig.net.requests.length === fatalRequest) void rig.kill().then(died);
      return serveJapan(url, request);
    };
  });
  const first = await startDownloader(rig);
  await first.downloader.add('a', 'a', PLAN);
  const isKilled = await Promise.race([
    death.then(() => true),
    first.until('a', {state: 'complete'}).then(() => false),
  ]);
  const last = isKilled
    ? await startDownloader({...rig, ...rig.restart()})
    : first;
  const {bytes} = await last.until('a', {state: 'complete'});
  const index = await rig
    .restart()
    .database.all('SELECT key, size, digest, holds, isDoubted FROM tiles');
  return {
    isKilled,
    requests: rig.net.requests.length,
    result: {files: rig.disk.files, index, bytes},
  };
};

test('an app killed at any point ends with the same download', async () => {
  const whole = await downloadKilledAt(Infinity);
  expect(whole.result.files.size).toBeGreaterThan(100);
  const requests = fc.noBias(
    fc.integer({min: 1, max: Math.floor(whole.requests * 0.95)}),
  );
  for (const fatalRequest of fc.sample(requests, {numRuns: 4, seed: 1})) {
    const {isKilled, result} = await downloadKilledAt(fatalRequest);
    expect(isKilled).toBe(true);
    expect(result).toEqual(whole.result);
  }
}, 180_000);
