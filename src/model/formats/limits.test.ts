import {exportItems} from '@/model/formats/exportItems';
import {streamItems} from '@/model/formats/importItems';
import {selectionOf} from '@/model/formats/selectItems';
import {FORMATS} from '@/model/formats/types';
import {destination, fileOf, read, refusalOf, write} from '@testing/formats';
import {aFolder, aTrack, walkOf} from '@testing/items';

const nested = (open: string, close: string, depth = 5000) =>
  open.repeat(depth) + close.repeat(depth);
const feature = (properties: string) =>
  `{"type":"Feature","geometry":null,"properties":{${properties}}}`;
const chain = (length: number) =>
  Array.from({length}, (_, at) => aFolder(`${at}`, {folderId: `${at - 1}`}));

it.each([
  ['KML folders', `<kml>${nested('<Folder>', '</Folder>')}</kml>`, 64],
  ['a folder path', feature(`"_folder":"${'a/'.repeat(5000)}"`), 64],
  ['elements', `<gpx>${nested('<a>', '</a>')}</gpx>`, 100],
  ['properties', feature(`"a":${nested('[', ']')}`), 100],
])('refuses %s nested 5,000 deep', async (_, content, limit) => {
  expect(await refusalOf(content)).toContain(`nested more than ${limit} `);
});

it('writes folders as deep as it reads them, and no deeper', async () => {
  expect(await read(await write(chain(64), 'gpx'))).toHaveLength(64);
  await expect(write(chain(65), 'gpx')).rejects.toThrow('folders_too_deep');
});

it('does not write a GDB whose segments make more tracks than it reads', async () => {
  const points = Array.from({length: 100_001}, (_, segment) => ({
    lat: 1,
    lon: 2,
    segment,
  }));
  await expect(write([aTrack('t', {points})], 'gdb')).rejects.toThrow(
    'too_many',
  );
});

describe.each(FORMATS)('%s', format => {
  const points = walkOf(2000);
  const count = {gpx: 30, geojson: 70, gdb: 200}[format];
  const tracks = Array.from({length: count}, (_, at) =>
    aTrack(`${at}`, {points}),
  );

  it.each([false, true])(
    'is written and read in parts (zip: %p)',
    async isZip => {
      const parts: Uint8Array[] = [];
      const sink = async (bytes: Uint8Array) => void parts.push(bytes);
      await exportItems(selectionOf(tracks), {name: 'a', format, isZip}, sink);
      expect(Math.max(...parts.map(part => part.length))).toBeLessThan(400_000);

      const batches: number[] = [];
      await streamItems(
        fileOf(Buffer.concat(parts)),
        destination,
        async items => {
          batches.push(items.length);
        },
      );
      expect(batches.reduce((sum, length) => sum + length)).toBe(count);
      expect(Math.max(...batches)).toBeLessThan(count);
    },
    60_000,
  );
});
