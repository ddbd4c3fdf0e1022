import {createHash, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {copyFileSync, readdirSync, utimesSync, writeFileSync} from 'node:fs';
import {request} from 'node:http';
import {join} from 'node:path';
import {Readable} from 'node:stream';
import {setTimeout as sleep} from 'node:timers/promises';

import {createHttpServer} from '@/model/backup/httpServer';
import {generationsIn, nameOf, outdated} from '@server/generations';
import {prepareIncoming} from '@server/incoming';
import {readSettings} from '@server/settings';
import {createFolderStorage} from '@server/storage/folderStorage';
import {makeTemporaryFolder, startService} from '@testing/backupService';

let service: Awaited<ReturnType<typeof startService>>;
const user = randomUUID();
const limits = {archiveBytes: 1000, photoBytes: 1000, userBytes: 2500};
const start = async (options: Parameters<typeof startService>[0] = {limits}) =>
  void (service = await startService(options));
const call = (path: string, init?: RequestInit) =>
  fetch(service.url + path, init);
const put = (path: string, body: BodyInit, headers?: HeadersInit) =>
  call(path, {method: 'PUT', body, headers, duplex: 'half'} as RequestInit);
const newest = async () => (await call(`/backup/${user}`)).text();
const until = async (isSo: () => boolean) => {
  while (!isSo()) await sleep(5);
};

describe('the service', () => {
  afterEach(() => service.stop());

  it('takes a plain PUT of any type as opaque bytes', async () => {
    await start();
    expect((await call(`/backup/${user}`)).status).toBe(404);
    for (const type of ['application/json', 'text/plain', 'application/zip']) {
      const body = `{not json ${type}`;
      const answer = await put(`/backup/${user}`, body, {'content-type': type});
      expect(answer.status).toBe(204);
      expect(await newest()).toBe(body);
    }
    await put(`/backup/${user.toUpperCase()}`, Buffer.from('untyped'));
    expect(await newest()).toBe('untyped');
  });

  it.each([
    '/backup/someone',
    `/backup/${user}0`,
    '/backup/..%2F..%2Fescape',
    `/photo/${user}/..%2Farchives%2F0000000009`,
    `/photo/${user}/.hidden`,
  ])('refuses the name %s', async path => {
    await start();
    expect((await put(path, 'x')).status).toBe(400);
    expect((await call(path)).status).toBe(400);
    expect(readdirSync(service.folder, {recursive: true})).toEqual([
      'incoming',
    ]);
  });

  it('refuses an empty or oversized body and keeps the archive', async () => {
    await start();
    await put(`/backup/${user}`, 'kept');
    const tooMuch = Buffer.alloc(3_000_000);
    const unsized = Readable.toWeb(Readable.from([tooMuch])) as ReadableStream;
    expect((await put(`/backup/${user}`, '')).status).toBe(400);
    for (const body of [tooMuch, unsized]) {
      const answer = await put(`/backup/${user}`, body);
      expect([answer.status, (await answer.json()).error]).toEqual([
        413,
        'too_large',
      ]);
    }
    expect(await newest()).toBe('kept');
  });

  it("holds uploads sent together to the user's limit", async () => {
    await start();
    const client = createHttpServer(service.url);
    const bytes = Buffer.alloc(1000);
    const results = await Promise.allSettled(
      ['a', 'b', 'c', 'd'].map(key => client.putPhoto(user, key, bytes)),
    );
    expect(results.filter(({status}) => status === 'fulfilled')).toHaveLength(
      2,
    );
    // Tracks still get through, and so can the news that photos were deleted.
    await client.putArchive(user, bytes, null);
    await expect(
      client.putPhoto(user, 'e', Buffer.of(1)),
    ).rejects.toMatchObject({problem: 'storage_full'});
    await client.putPhoto(randomUUID(), 'a', bytes);
  });

  it('limits the rate, and says when to come back', async () => {
    await start({limits: {requestsPerMinute: 2}});
    await newest();
    await newest();
    const answer = await call(`/backup/${user}`);
    expect(answer.status).toBe(429);
    expect(Number(answer.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await answer.json()).error).toBe('too_many_requests');
  });

  it('stores nothing of a body that was cut short', async () => {
    await start();
    await put(`/backup/${user}`, 'kept');
    const incoming = () => readdirSync(join(service.folder, 'incoming')).length;
    const upload = request(`${service.url}/backup/${user}`, {
      method: 'PUT',
      headers: {'content-length': 900},
    });
    upload.write('the first part');
    await until(() => incoming() === 1);
    await once(upload.destroy(), 'error');
    await until(() => incoming() === 0);
    expect(await newest()).toBe('kept');
    expect(service.logged).toEqual([]);
  });

  it('keeps generations under a hash, from which one can be put back', async () => {
    await start();
    for (let n = 1; n <= 8; n++) await put(`/backup/${user}`, `archive ${n}`);
    const hash = createHash('sha256').update(user).digest('hex');
    const archives = join(service.folder, hash, 'archives');
    expect(readdirSync(archives).slice(-5)).toEqual(
      [4, 5, 6, 7, 8].map(nameOf),
    );
    expect(readdirSync(archives).length).toBeLessThan(7);
    expect(readdirSync(service.folder, {recursive: true}).join()).not.toContain(
      user,
    );
    copyFileSync(join(archives, nameOf(5)), join(archives, nameOf(9)));
    expect(await newest()).toBe('archive 5');
  });

  it('answers 500, never 404, when storage fails, and logs no id', async () => {
    const folder = makeTemporaryFolder();
    const hash = createHash('sha256').update(user).digest('hex');
    writeFileSync(join(folder.path, hash), 'a file in the way');
    await start({storage: createFolderStorage(folder.path)});
    expect((await put(`/backup/${user}`, 'x')).status).toBe(500);
    expect((await call(`/backup/${user}`)).status).toBe(500);
    expect(service.logged).toHaveLength(2);
    expect(service.logged.join()).not.toContain(user);
    await folder.remove();
  });

  it('lets a browser make a conditional PUT and read the tag', async () => {
    await start();
    const origin = 'http://localhost:8081';
    const {headers} = await call(`/backup/${user}`, {
      method: 'OPTIONS',
      headers: {
        origin,
        'access-control-request-method': 'PUT',
        'access-control-request-headers': 'if-match',
      },
    });
    expect(headers.get('access-control-allow-methods')).toContain('PUT');
    expect(headers.get('access-control-allow-headers')).toBe('if-match');
    const answer = await put(`/backup/${user}`, 'x', {origin});
    expect(answer.headers.get('access-control-expose-headers')).toMatch('etag');
  });
});

it('keeps the five newest generations and the last of seven days', () => {
  const threeADay = Array.from({length: 30}, (_, n) => ({
    name: nameOf(n + 1),
    size: 1,
    storedAt: n * 8 * 3_600_000,
  }));
  const held = generationsIn(threeADay);
  const gone = outdated(held);
  expect(
    held.filter(one => !gone.includes(one)).map(one => one.number),
  ).toEqual([30, 29, 28, 27, 26, 24, 21, 18, 15, 12]);
});

it('clears abandoned uploads and spares those under way', async () => {
  const {path, remove} = makeTemporaryFolder();
  for (const name of ['old', 'new']) writeFileSync(join(path, name), 'x');
  utimesSync(join(path, 'old'), 0, 0);
  await prepareIncoming(path);
  expect(readdirSync(path)).toEqual(['new']);
  await remove();
});

it('listens on loopback by default, and names a bad setting', () => {
  expect(readSettings({})).toMatchObject({host: '127.0.0.1', s3: undefined});
  expect(() => readSettings({MAX_USER_MB: 'lots'})).toThrow('MAX_USER_MB');
  expect(() => readSettings({S3_ENDPOINT: 'http://127.0.0.1:1'})).toThrow(
    /S3_\w+ is a required/,
  );
});
