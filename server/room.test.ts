import {createHash, randomUUID} from 'node:crypto';
import {readdirSync, statSync, utimesSync} from 'node:fs';
import {join} from 'node:path';

import {createHttpServer} from '@/model/backup/httpServer';
import {asVersion8} from '@/model/backup/identity';
import {nameOf} from '@server/generations';
import type {Limits} from '@server/settings';
import {createFolderStorage} from '@server/storage/folderStorage';
import {makeTemporaryFolder, startService} from '@testing/backupService';

const DISK_BYTES = 100_000;
const KILOBYTE = Buffer.alloc(1000);

let stop: () => Promise<unknown>;
afterEach(() => stop());

/** The real service on a small disk. */
const start = async (limits: Partial<Limits>) => {
  const folder = makeTemporaryFolder();
  const real = createFolderStorage(folder.path);
  const usedBytes = () =>
    readdirSync(folder.path, {recursive: true, withFileTypes: true})
      .filter(entry => entry.isFile())
      .reduce(
        (sum, file) => sum + statSync(join(file.parentPath, file.name)).size,
        0,
      );
  const list = jest.fn(real.list);
  const storage = {
    ...real,
    list,
    freeBytes: async () => DISK_BYTES - usedBytes(),
  };
  const service = await startService({
    storage,
    limits: {reserveBytes: 0, ...limits},
  });
  stop = () => service.stop().then(folder.remove);
  return {client: createHttpServer(service.url), folder: folder.path, list};
};

it('new ids cannot take the room that existing users need', async () => {
  const {client, folder} = await start({reserveBytes: DISK_BYTES / 2});
  const user = randomUUID();
  const version = await client.putArchive(user, KILOBYTE, null);
  const hash = createHash('sha256').update(user).digest('hex');
  const lastWeek = new Date(Date.now() - 7 * 86_400_000);
  utimesSync(join(folder, hash, 'archives', nameOf(1)), lastWeek, lastWeek);

  const newcomers = Array.from({length: 12}, () => randomUUID());
  const problems = new Set<string>();
  for (let round = 0; round < 10; round++) {
    for (const id of newcomers) {
      await client
        .putPhoto(id, `photo${round}`, KILOBYTE)
        .catch(({problem}) => problems.add(problem));
    }
  }
  expect([...problems]).toEqual(['server_full']);
  await expect(
    client.putArchive(randomUUID(), KILOBYTE, null),
  ).rejects.toMatchObject({problem: 'server_full'});
  await client.putPhoto(user, 'photo', Buffer.alloc(10_000));
  await client.putArchive(user, KILOBYTE, version);
});

it("counts a user's photos once, and not on each PUT", async () => {
  const {client, list} = await start({});
  const user = randomUUID();
  for (let n = 0; n < 20; n++)
    await client.putPhoto(user, `photo${n}`, KILOBYTE);
  expect(
    list.mock.calls.filter(([folder]) => folder.endsWith('/photos')),
  ).toHaveLength(1);
});

it("takes a replacement, and tracks, from a user whose photos' room is full", async () => {
  const {client} = await start({userBytes: 2000, partBytes: 1000});
  const user = randomUUID();
  for (const key of ['a', 'b', 'b', 'b'])
    await client.putPhoto(user, key, KILOBYTE);
  await client.putPhoto(user, 'c.part', KILOBYTE);
  for (const key of ['d', 'e.part']) {
    await expect(client.putPhoto(user, key, KILOBYTE)).rejects.toMatchObject({
      problem: 'storage_full',
    });
  }
});

it('erases no encrypted backup, whose address may be in a log', async () => {
  const {client} = await start({});
  const address = asVersion8(randomUUID());
  const version = await client.putArchive(address, KILOBYTE, null);
  await expect(client.erase(address, version)).rejects.toMatchObject({
    problem: 'refused',
  });
  expect(await client.version(address)).toBe(version);
});
