import {spawnSync} from 'node:child_process';
import {cpSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {tileAt, tileKey} from '@/model/geo/mercator';
import {distanceM} from '@/model/geo/sphere';
import {describeShared, sharedPath} from '@testing/sharedData';

const PLANET = 'mirror/tiles.openfreemap.org/planet/20250101_001001_pt';
const TAKAO = {lat: 35.6252, lon: 139.2436};

const find = (...args: string[]) =>
  spawnSync('npm', ['run', '-s', 'find', '--', ...args], {encoding: 'utf8'});

describeShared()('npm run find', () => {
  test('lists what a folder of tiles names, and skips a damaged tile', () => {
    const folder = mkdtempSync(join(tmpdir(), 'find-'));
    expect(find(folder, 'たかお')).toMatchObject({status: 1, stdout: ''});

    const tile = tileAt(TAKAO, 14);
    const path = `${tileKey(tile)}.pbf`;
    cpSync(sharedPath(PLANET, path), join(folder, path));
    writeFileSync(join(folder, `14/${tile.x}/0.pbf`), '<html>');
    const {status, stdout, stderr} = find(folder, 'たかお');
    rmSync(folder, {recursive: true});

    expect(status).toBe(0);
    expect(stderr).toContain('0.pbf');
    const [first] = JSON.parse(stdout);
    expect(first.name).toBe('高尾山');
    expect(distanceM(first, TAKAO)).toBeLessThan(50);
  }, 60_000);
});
