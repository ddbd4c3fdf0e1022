import fc from 'fast-check';

import type {DownloadPlan} from '@/model/downloads/types';
import {tileAt} from '@/model/geo/mercator';
import {createTileRig, serveJapan, startDownloader} from '@testing/tileRig';

const PLAN: DownloadPlan = {
  blocks: [tileAt({lat: 35.3606, lon: 138.7274}, 13)],
  layerIds: ['gsi-std'],
  detail: 'light',
};

/** Kills the app at one of its writes, starts it again, and gives what it stored. */
const downloadKilledAt = async (fatalWrite: number) => {
  const rig = createTileRig();
  rig.net.serve = serveJapan;
  const first = await startDownloader(rig);
  await first.downloader.add('a', 'a', PLAN);
  const isKilled = await Promise.race([
    rig.killAtWrite(fatalWrite).then(() => true),
    first.until('a', {state: 'complete'}).then(() => false),
  ]);
  const last = isKilled
    ? await startDownloader({...rig, ...rig.restart()})
    : first;
  const {bytes, hasTrails} = await last.until('a', {state: 'complete'});
  const index = await rig
    .restart()
    .database.all('SELECT key, size, checksum, holds FROM tiles');
  return {
    isKilled,
    writes: rig.disk.writes,
    result: {files: rig.disk.files, index, bytes, hasTrails},
  };
};

test('an app killed at any write ends with the same download', async () => {
  const whole = await downloadKilledAt(Infinity);
  expect(whole.result.files.size).toBeGreaterThan(100);
  const writes = fc.noBias(
    fc.integer({min: 2, max: Math.floor(whole.writes * 0.9)}),
  );
  for (const fatalWrite of fc.sample(writes, 6)) {
    const {isKilled, result} = await downloadKilledAt(fatalWrite);
    expect(isKilled).toBe(true);
    expect(result).toEqual(whole.result);
  }
}, 180_000);
