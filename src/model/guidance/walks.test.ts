import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {buildSync} from 'esbuild';

import {firstLine, readItems, replayWalk} from '@scripts/lib/replayWalk';
import {describeShared, sharedPath} from '@testing/sharedData';

describeShared('python3')('walks', () => {
  it('hold all 42 of the scorer on its first seed', () => {
    // Bundled once, since the scorer starts the command 18 times.
    const folder = mkdtempSync(join(tmpdir(), 'replay-'));
    const outfile = join(folder, 'replay.js');
    buildSync({
      entryPoints: ['scripts/replay.ts'],
      bundle: true,
      platform: 'node',
      outfile,
    });
    const {stdout, stderr} = spawnSync(
      sharedPath('walks/score'),
      [`node ${outfile}`],
      {encoding: 'utf8'},
    );
    rmSync(folder, {recursive: true});
    expect(stdout + stderr).toContain('42 of 42 hold');
  }, 180_000);

  // The plain length and the climb are bounds from above: both sum all the noise.
  it.each([
    ['garmin_gpsmap64s_alps', 18_187, 1639],
    ['kashmir_oiwa_two_tracks', 8612, 1111],
    ['kashmir_tateshina_track', 15_246, 1855],
    ['yamareco_kyoto_trail', 27_086, 1611],
  ])(
    'along the real track of %s raise no alert and give sane figures',
    async (name, plainM, plainClimbM) => {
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
      expect(result.ascentM).toBeGreaterThan(0.45 * plainClimbM);
      expect(result.ascentM).toBeLessThan(plainClimbM);
    },
  );
});
