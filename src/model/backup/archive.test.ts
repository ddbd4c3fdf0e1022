import {gunzipSync, gzipSync} from 'node:zlib';

import fc from 'fast-check';

import {
  FORMAT_VERSION,
  packArchive,
  unpackArchive,
  type Archive,
} from '@/model/backup/archive';
import {parseRecoveryCode} from '@/model/backup/identity';
import {FROZEN_RECORDS, readFrozen} from '@testing/frozenRecords';
import {aFolder, aPoint, aRoute, aShape, aTrack, walkOf} from '@testing/items';

const ARCHIVE: Archive = {
  stamp: 'stamp',
  savedAt: 2,
  firstLaunchAt: 1,
  items: [
    aFolder('folder', {name: '高尾山 🗻'.repeat(3000)}),
    aTrack('track', {folderId: 'folder', points: walkOf(1234)}),
    aTrack('empty', {points: []}),
    aRoute('route'),
    aPoint('point', {note: 'two\nlines'}),
    aShape('shape', {type: 'Point', coordinates: [139, 35]}),
  ],
  photos: [{id: 'photo', pointId: 'point', path: 'a.jpg', takenAt: 3}],
  palettes: [{id: 'p', name: 'P', isBanded: true, stops: []}],
};

it('comes back as it went in', async () => {
  expect(await unpackArchive(await packArchive(ARCHIVE))).toEqual(ARCHIVE);
});

it.each(Array.from({length: FORMAT_VERSION}, (_, at) => at + 1))(
  'opens an archive that was written as version %i',
  async version => {
    const archive = {...ARCHIVE, ...FROZEN_RECORDS};
    const bytes = await readFrozen(`archive-${version}.gz`, () =>
      packArchive(archive),
    );
    expect(await unpackArchive(bytes)).toEqual(archive);
  },
);

it('keeps any text', () =>
  fc.assert(
    fc.asyncProperty(fc.string({unit: 'binary'}), async name => {
      const archive = {...ARCHIVE, items: [aPoint('point', {name})]};
      expect(await unpackArchive(await packArchive(archive))).toEqual(archive);
    }),
  ));

it('is plain gzip, whose newer versions are refused', async () => {
  const text = gunzipSync(await packArchive(ARCHIVE)).toString();
  expect(await unpackArchive(gzipSync(text))).toEqual(ARCHIVE);
  const newer = gzipSync(
    text.replace(/"version":\d+/, `"version":${FORMAT_VERSION + 1}`),
  );
  await expect(unpackArchive(newer)).rejects.toMatchObject({problem: 'newer'});
});

it('never reads a cut or altered file as other data', async () => {
  const packed = await packArchive(ARCHIVE);
  const place = fc.integer({min: 0, max: packed.length - 5});
  await fc.assert(
    fc.asyncProperty(place, fc.boolean(), async (at, isCut) => {
      const bytes = packed.slice(0, isCut ? at : undefined);
      if (!isCut) bytes[at] ^= 0x10;
      const read = await unpackArchive(bytes).catch(error => error.problem);
      // A few bytes of gzip's header carry no data.
      if (read !== 'damaged') expect(read).toEqual(ARCHIVE);
    }),
    {numRuns: 60},
  );
});

it('reads a recovery code however it was typed', () => {
  const code = '0f8fad5b-d9cb-469f-a165-70867728950e';
  for (const typed of [
    ` ${code.toUpperCase()}\n`,
    code.replaceAll('-', ''),
    '０ｆ８ｆａｄ５ｂーd9cb 469f–a165−70867728950e',
  ]) {
    expect(parseRecoveryCode(typed)).toBe(code);
  }
  for (const typed of ['', code.slice(1), `${code}0`, code.replace('0', 'o')]) {
    expect(parseRecoveryCode(typed)).toBeUndefined();
  }
});
