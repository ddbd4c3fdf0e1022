import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {buildSync} from 'esbuild';

import {firstLine, readItems, replayWalk} from '@scripts/lib/replayWalk';
import {describeShared, sharedPath} from '@testing/sharedData';

describeShared('python3')('walks', () => {
  it.each([
    ['score', 42],
    ['rough', 39],
  ])(
    'hold every check of %s on its first seed',
    (scorer, checks) => {
      // Bundled once, since the scorer starts the command dozens of times.
      const folder = mkdtempSync(join(tmpdir(), 'replay-'));
      const outfile = join(folder, 'replay.js');
      buildSync({
        entryPoints: ['scripts/replay.ts'],
        bundle: true,
        platform: 'node',
        outfile,
      });
      const {stdout, stderr} = spawnSync(
        sharedPath('walks', scorer),
        [`node ${outfile}`],
        {encoding: 'utf8'},
      );
      rmSync(folder, {recursive: true});
      expect(stdout + stderr).toContain(`${checks} of ${checks} hold`);
    },
    180_000,
  );

  // The plain length and the climb are bounds from above: both sum all the noise.
  // The rises of 100 m and more bound the climb from below.
  it.each([
    ['garmin_gpsmap64s_alps', 18_187, 1639, 1003],
    ['kashmir_oiwa_two_tracks', 8612, 1111, 500],
    ['kashmir_tateshina_track', 15_246, 1855, 607],
    ['yamareco_kyoto_trail', 27_086, 1611, 1151],
  ])(
    'along the real track of %s raise no alert and give sane figures',
    async (name, plainM, plainClimbM, leastClimbM) => {
      const line = firstLine(
        await readItems(sharedPath('files/gpx', `${name}.gpx`)),
      );
      const fixes = line.points.map(point => ({
        ...point,
        time: point.time ?? NaN,
        accuracyM: 8,
      }));
      const result = await replayWalk(fixes, [line]);

      const {events = []} = result;
      expect(events.filter(({type}) => type !== 'turn')).toMatchObject([
        {type: 'arrived'},
      ]);
      expect(result.distanceM).toBeGreaterThan(0.88 * plainM);
      expect(result.distanceM).toBeLessThan(plainM);
      expect(result.ascentM).toBeGreaterThan(leastClimbM);
      expect(result.ascentM).toBeLessThan(plainClimbM);
    },
  );
});
