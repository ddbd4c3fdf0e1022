import {spawnSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {legsOf} from '@/model/formats/legs';
import type {Item, RoutePoint} from '@/model/records/types';
import {
  differences,
  expectedPlace,
  ofKind,
  read,
  refusalOf,
  sharedFiles,
  write,
} from '@testing/formats';
import {aPoint, aRoute, aTrack, walkOf} from '@testing/items';
import {describeShared, hasSharedData, sharedPath} from '@testing/sharedData';

const files = hasSharedData() ? sharedFiles() : [];
const bytesOf = (path: string) => readFileSync(sharedPath('files', path));

const readAll = async (pattern: RegExp) => {
  const items: Item[] = [];
  for (const [path, {refuse}] of files) {
    if (!refuse && pattern.test(path))
      items.push(...(await read(bytesOf(path))));
  }
  return items.map((item, sort) => ({...item, sort}));
};

describeShared()('real files', () => {
  for (const [path, expected] of files) {
    it(`${path} gives its expected result`, async () => {
      if (expected.refuse) {
        expect(await refusalOf(bytesOf(path))).toContain(
          expectedPlace(expected),
        );
        return;
      }
      const items = await read(bytesOf(path));
      expect(differences(items, expected)).toEqual([]);
      const format = path.endsWith('.geojson') ? 'geojson' : 'gpx';
      const again = await read(await write(items, format));
      expect(differences(again, expected)).toEqual([]);
    });
  }
});

describeShared('gpsbabel', 'ogr2ogr')('other programs', () => {
  let folder: string;
  beforeAll(() => (folder = mkdtempSync(join(tmpdir(), 'formats-'))));
  afterAll(() => rmSync(folder, {recursive: true}));

  const run = (name: string, bytes: Buffer, command: string) => {
    writeFileSync(join(folder, name), bytes);
    const [program, ...args] = command.split(' ');
    const {status, stdout, stderr} = spawnSync(program, args, {
      cwd: folder,
      maxBuffer: 1e9,
    });
    expect({status, stderr: `${stderr}`}).toEqual({status: 0, stderr: ''});
    return stdout;
  };

  const awkward = [
    aPoint('高尾山', {note: '展望 <良> & "富士"\n'.repeat(200), time: 2e12}),
    aPoint('長い名前'.repeat(100), {lat: -33.9, lon: -70.6, ele: -12.5}),
    aRoute('往復', {
      points: [0, 1, 0, 2].map(at => ({...walkOf(3)[at], name: '分岐'})),
    }),
    aRoute('一点', {points: [{lat: 1e-7, lon: -1e-7}]}),
    aTrack('2037年', {
      points: [{lat: 35, lon: 139, segment: 0, time: 2.12e12}],
    }),
  ];

  it.each(['gpx', 'gdb'] as const)('gpsbabel reads our %s', async format => {
    const items = [...(await readAll(/\.(gpx|gdb)$/)), ...awkward].map(
      (item, sort) => ({...item, sort}),
    );
    const reader = format === 'gdb' ? 'gdb,dropwpt' : 'gpx';
    const theirs = await read(
      run(
        'ours',
        await write(items, format),
        `gpsbabel -i ${reader} -f ours -o gpx -F -`,
      ),
    );
    const pointsOf = (all: Item[]): RoutePoint[] => [
      ...ofKind(all, 'point'),
      ...ofKind(all, 'route').flatMap(({points}) =>
        // GDB keeps a leg's bends where gpsbabel does not look.
        format === 'gdb' ? legsOf(points).map(leg => leg[0]) : points,
      ),
      ...ofKind(all, 'track').flatMap(track => track.points),
    ];
    const [sent, found] = [pointsOf(items), pointsOf(theirs)];
    expect(found).toHaveLength(sent.length);
    const slackMs = format === 'gdb' ? 1000 : 1;
    const wrong = sent.flatMap((point, at) => {
      const {lat, lon, ele = 1e9, time = 0, name = ''} = found[at];
      const isSame =
        Math.hypot(lat - point.lat, lon - point.lon) < 1e-7 &&
        Math.abs(ele - (point.ele ?? 1e9)) < 0.001 &&
        ((point.time ?? 0) < 0 ||
          Math.abs(time - (point.time ?? 0)) < slackMs) &&
        (!point.name ||
          (format === 'gdb' && 'segment' in point) ||
          name.replace(/ \(\d+\)$/, '') ===
            point.name.replace(/ \(\d+\)$/, ''));
      return isSame ? [] : [{sent: point, found: found[at]}];
    });
    expect(wrong.slice(0, 3)).toEqual([]);
    expect(ofKind(theirs, 'track').map(track => track.name)).toEqual(
      expect.arrayContaining(['大岩山（往路）', '蓼科山～北横岳']),
    );
  });

  it('ogr reads our GeoJSON', async () => {
    const items = await readAll(/\.geojson$|kashmir|gdal|reports/);
    const ours = await write(items, 'geojson');
    const theirs = run(
      'ours.geojson',
      ours,
      'ogr2ogr -f GeoJSON /vsistdout/ ours.geojson',
    );
    const outline = (json: Buffer) =>
      JSON.parse(`${json}`).features.map(({geometry, properties}: any) => [
        properties.name ?? null,
        geometry?.type,
        geometry?.coordinates?.flat(3).map((value: number) => value.toFixed(8)),
      ]);
    expect(outline(theirs)).toEqual(outline(ours));
    expect(outline(ours)).toHaveLength(items.length);
  });
});
