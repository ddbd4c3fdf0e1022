import {strToU8, zipSync} from 'fflate';

import {readWhole} from '@/model/formats/streams';
import {listZip} from '@/model/formats/zip/readZip';
import {fileOf, leftOutOf, read, refusalOf} from '@testing/formats';

const point = strToU8('<gpx><wpt lat="1" lon="2"/></gpx>');

it('names the files that it leaves out, but not what Windows and macOS add', async () => {
  const junk = strToU8('junk');
  const bytes = zipSync({
    'a\\b.GPX': point,
    '__MACOSX/a/._b.gpx': junk,
    'a\\Thumbs.db': junk,
    'lots/lots.shp': junk,
    'more.zip': junk,
  });
  expect(await read(bytes)).toMatchObject([{name: 'a'}, {kind: 'point'}]);
  expect((await leftOutOf(bytes)).files).toEqual(['lots/lots.shp', 'more.zip']);
});

it('reads a Zip64 archive', async () => {
  const bytes = Buffer.from(
    'UEsDBC0AAAAIAAAAIQAvgZ82//////////8FABQAYS5ncHgBABAAIQAAAAAAAAAhAAAAAAAAALNJL6iwsykvKFHISSyxVTJUUsjJz7NVMlLSt7PRB8kBAFBLAQItAy0AAAAIAAAAIQAvgZ82//////////8FABQAAAAAAAAAAACAAQAAAABhLmdweAEAEAAhAAAAAAAAACEAAAAAAAAAUEsGBiwAAAAAAAAALQAtAAAAAAAAAAAAAQAAAAAAAAABAAAAAAAAAEcAAAAAAAAAWAAAAAAAAABQSwYHAAAAAJ8AAAAAAAAAAQAAAFBLBQYAAAAAAQABAEcAAABYAAAAAAA=',
    'base64',
  );
  expect(await read(bytes)).toMatchObject([{lat: 1, lon: 2}]);
});

it('is refused if none of its files can be read', async () => {
  const bytes = zipSync({Activities: {'walk.fit': strToU8('.FIT')}});
  expect(await refusalOf(bytes)).toContain('This is not GPX');
});

it('names the file at fault', async () => {
  const bytes = zipSync({
    'a.gpx': point,
    'b/c.gpx': strToU8('<gpx>\n<wpt/>'),
  });
  expect(await refusalOf(bytes)).toContain('b/c.gpx · Line 2, column 1');
});

it.each([
  ['山', 'UTF-8', 'e5b1b1'],
  ['ダム', 'decomposed UTF-8', 'e382bfe38299e383a0'],
  ['山', 'Shift_JIS', '8e52'],
  ['北アルプス', 'Shift_JIS', '966b8341838b83768358'],
  // The second byte of 表 is a backslash.
  ['表銀座', 'Shift_JIS', '955c8be28dc0'],
  // These two are valid EUC-JP as well.
  ['車', 'Shift_JIS', '8ed4'],
  ['ﾃﾞｰﾀ', 'Shift_JIS', 'c3deb0c0'],
  ['①髙尾～', 'Windows’ Shift_JIS', '8740fbfc94f68160'],
])('reads the name %s in unmarked %s', async (name, _, hex) => {
  const blank = 'X'.repeat(hex.length / 2);
  const bytes = Buffer.from(zipSync({[`${blank}/a.gpx`]: point}));
  for (const at of [bytes.indexOf(blank), bytes.lastIndexOf(blank)]) {
    bytes.write(hex, at, 'hex');
  }
  expect(await read(bytes)).toMatchObject([{name}, {kind: 'point'}]);
});

it('refuses an entry that no longer has its checksum', async () => {
  const bytes = Buffer.from(zipSync({'a.gpx': point}, {level: 0}));
  bytes.write('lat="7"', bytes.indexOf('lat="1"'));
  expect(await refusalOf(bytes)).toContain('damaged');
});

it('unpacks a long entry whole, unless it is cancelled', async () => {
  const bytes = Buffer.from(
    Array.from({length: 1e5}, (_, at) => at ** 2).join(),
  );
  const zip = zipSync({'a.gpx': bytes});
  const [entry] = await listZip(fileOf(zip), async () => {});
  const file = await readWhole(entry, async () => {});
  expect(bytes.equals(file.bytes)).toBe(true);
  const stop = new Error('Stop');
  await expect(readWhole(entry, () => Promise.reject(stop))).rejects.toBe(stop);
});

it('refuses a path that leaves it', async () => {
  expect(await refusalOf(zipSync({'a/../../b.gpx': point}))).toContain(
    'leads outside',
  );
});

it.each([
  [3e8, 'over the limit of 200 MB'],
  [3e9, 'over the limit of 200 MB'],
  [5, 'damaged'],
])('refuses an entry that claims %d bytes', async (size, message) => {
  const bytes = Buffer.from(zipSync({'a.gpx': point}, {level: 0}));
  bytes.writeUInt32LE(size, bytes.indexOf('PK\x01\x02') + 24);
  expect(await refusalOf(bytes)).toContain(message);
});
