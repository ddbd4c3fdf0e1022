import {createHash, randomUUID} from 'node:crypto';
import {readdirSync, utimesSync} from 'node:fs';
import {join} from 'node:path';

import {createHttpServer} from '@/model/backup/httpServer';
import type {BackupServer, Version} from '@/model/backup/types';
import {nameOf} from '@server/generations';
import {startService} from '@testing/backupService';

const user = randomUUID();
let service: Awaited<ReturnType<typeof startService>>;
let client: BackupServer;
let version: Version;

const pathOf = (...names: string[]) =>
  join(
    service.folder,
    createHash('sha256').update(user).digest('hex'),
    ...names,
  );
const setStoredAt = (daysAgo: number, ...names: string[]) => {
  const time = new Date(Date.now() - daysAgo * 86_400_000);
  utimesSync(pathOf(...names), time, time);
};

const backUp = async (times: number, keys?: string[]) => {
  for (let n = 0; n < times; n++) {
    version = await client.putArchive(user, Buffer.of(1), version);
    if (keys) await client.putPhotoList(user, version, keys);
  }
};

beforeEach(async () => {
  service = await startService();
  client = createHttpServer(service.url);
  version = null;
  await client.putPhoto(user, 'door', Buffer.of(1));
  setStoredAt(9, 'photos', 'door');
});
afterEach(() => service.stop());

it('keeps a deleted photo while a recent archive names it', async () => {
  await backUp(1, ['door']);
  await backUp(4, []);
  expect(readdirSync(pathOf('photos'))).toEqual(['door']);
  await backUp(1, []);
  expect(readdirSync(pathOf('photos'))).toEqual([]);
  expect(readdirSync(pathOf('photo-lists'))).toEqual(
    readdirSync(pathOf('archives')),
  );
});

it("keeps it while an earlier day's archive names it", async () => {
  await backUp(1, ['door']);
  setStoredAt(2, 'archives', nameOf(1));
  await backUp(6, []);
  expect(readdirSync(pathOf('photos'))).toEqual(['door']);
});

it('keeps every photo while an archive has no list', async () => {
  await backUp(1);
  await backUp(4, []);
  expect(readdirSync(pathOf('photos'))).toEqual(['door']);
});

it('takes a list as standing for later archives, with all that was stored since', async () => {
  await backUp(1, ['door']);
  await backUp(1, []);
  setStoredAt(1, 'photo-lists', nameOf(2));
  await client.putPhoto(user, 'since', Buffer.of(1));
  setStoredAt(0.5, 'photos', 'since');
  await backUp(5);
  await backUp(1, []);
  expect(readdirSync(pathOf('photos'))).toEqual(['since']);
  await backUp(4);
  await backUp(1, []);
  expect(readdirSync(pathOf('photos'))).toEqual([]);
});

it('keeps a photo that came ahead of its archive', async () => {
  await backUp(5, ['door']);
  setStoredAt(1, 'archives', nameOf(2));
  await client.putPhoto(user, 'early', Buffer.of(1));
  await backUp(1, ['door']);
  expect(readdirSync(pathOf('photos'))).toEqual(['door', 'early']);
});

it.each(['door', '"door"', '[1]'])('refuses the list %s', async body => {
  await backUp(1);
  const answer = await fetch(`${service.url}/backup/${user}/photos`, {
    method: 'PUT',
    headers: {'if-match': '"1"'},
    body,
  });
  expect(answer.status).toBe(400);
  expect(readdirSync(pathOf('photos'))).toEqual(['door']);
});
