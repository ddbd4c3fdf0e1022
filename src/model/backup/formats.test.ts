import {gunzipSync, gzipSync} from 'node:zlib';

import fc from 'fast-check';

import {parseRecoveryCode} from '@/model/backup/identity';
import {createMemoryServer} from '@/model/backup/memoryServer';
import {FORMAT_VERSION, openRemote} from '@/model/backup/remote';
import {createMemorySecureStore} from '@/model/entitlement/memorySecureStore';
import type {Item} from '@/model/records/types';
import {
  aServerOfFirstRelease,
  contentsOf,
  launchDevice,
  PLAIN_CODE,
  RESTORED_FROZEN,
} from '@testing/backupDevice';
import {FROZEN_RECORDS, readFrozen} from '@testing/frozenRecords';
import {aFolder, aPoint, aShape, aTrack, walkOf} from '@testing/items';
import {nodeCryptography} from '@testing/nodeCryptography';

const CODE = '0f8fad5b-d9cb-869f-a165-70867728950e';

const backUp = async (change: {items: Item[]}) => {
  const server = createMemoryServer();
  const secureStore = createMemorySecureStore();
  await secureStore.set('userId', CODE);
  const phone = launchDevice(server, {secureStore});
  await phone.records.apply(change);
  for (const {path} of await phone.records.photos()) {
    phone.files.set(path, Buffer.from(path));
  }
  await phone.backUpNow();
  phone.allow(false);
  return server;
};

const restored = async (
  server: ReturnType<typeof createMemoryServer>,
  code: string,
) => {
  const phone = launchDevice(server);
  phone.allow(false);
  await phone.restore(code);
  return contentsOf(phone);
};

it('brings back any item as it went in', () =>
  fc.assert(
    fc.asyncProperty(fc.string({unit: 'binary'}), async text => {
      const line = walkOf(5001).map(({lon, lat}) => [lon, lat]);
      const items = [
        aFolder('folder', {name: '高尾山 🗻'.repeat(3000)}),
        aPoint('point', {note: `two\nlines`, properties: {text}}),
        aShape('shape', {type: 'MultiLineString', coordinates: [line, []]}),
        aTrack('track', {folderId: 'folder', points: walkOf(10_001)}),
        aTrack('void', {points: []}),
      ];
      expect((await restored(await backUp({items}), CODE)).items).toEqual(
        items,
      );
    }),
    {numRuns: 3},
  ));

it.each([1, 2])(
  'opens a backup that was written as version %i',
  async version => {
    const server = await aServerOfFirstRelease(version);
    expect(await restored(server, PLAIN_CODE)).toEqual(RESTORED_FROZEN);
  },
);

it(`opens a backup that was written as version ${FORMAT_VERSION}`, async () => {
  const packed = await readFrozen(
    `backup-${FORMAT_VERSION}.json.gz`,
    async () => {
      const {archives, photos} = await backUp(FROZEN_RECORDS);
      const files = [
        ...[...archives].map(([id, {bytes}]) => [id, bytes] as const),
        ...photos,
      ];
      const encoded = files.map(([name, bytes]) => [
        name,
        Buffer.from(bytes).toString('base64'),
      ]);
      return gzipSync(JSON.stringify(encoded));
    },
  );
  const server = createMemoryServer();
  for (const [name, text] of JSON.parse(gunzipSync(packed).toString())) {
    const bytes = Buffer.from(text, 'base64');
    if (name.includes('/')) server.photos.set(name, bytes);
    else await server.putArchive(name, bytes, null);
  }
  expect(await restored(server, CODE)).toEqual(RESTORED_FROZEN);
});

it('refuses a newer version', async () => {
  const server = createMemoryServer();
  const remote = await openRemote(
    {server, cryptography: nodeCryptography},
    CODE,
  );
  const archive = {stamp: '', sequence: 1, savedAt: 0, pages: []};
  await remote.putArchive({...archive, ...{version: FORMAT_VERSION + 1}}, null);
  await expect(restored(server, CODE)).rejects.toMatchObject({
    problem: 'newer',
  });
});

it('never reads a cut or altered archive as other data', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.boolean(),
      fc.boolean(),
      async (place, isCut, isPlain) => {
        const server = await (isPlain
          ? aServerOfFirstRelease(2)
          : backUp(FROZEN_RECORDS));
        const [archive] = server.archives.values();
        const at = place % (archive.bytes.length - 4);
        if (isCut) archive.bytes = archive.bytes.slice(0, at);
        else archive.bytes[at] ^= 0x10;
        const read = await restored(server, isPlain ? PLAIN_CODE : CODE).catch(
          error => error.problem,
        );
        // A few bytes of gzip's header carry no data.
        if (read !== 'damaged') expect(read).toEqual(RESTORED_FROZEN);
      },
    ),
    {numRuns: 30},
  ));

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
