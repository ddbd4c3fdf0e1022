import {randomBytes, randomUUID} from 'node:crypto';

import {createHttpServer} from '@/model/backup/httpServer';
import {createMemoryServer} from '@/model/backup/memoryServer';
import type {BackupServer} from '@/model/backup/types';
import {readS3Settings} from '@server/settings';
import {createFolderStorage} from '@server/storage/folderStorage';
import type {Storage} from '@server/storage/types';
import {makeTemporaryFolder, startService} from '@testing/backupService';

/** Two ways in to the same backups. */
type Instances = {a: BackupServer; b: BackupServer; stop(): Promise<unknown>};

const twoInstances = async (storage: () => Storage): Promise<Instances> => {
  const services = [
    await startService({storage: storage()}),
    await startService({storage: storage()}),
  ];
  const [a, b] = services.map(({url}) => createHttpServer(url));
  return {a, b, stop: () => Promise.all(services.map(({stop}) => stop()))};
};

const BACKENDS: Record<string, () => Promise<Instances>> = {
  'the in-memory stand-in': async () => {
    const server = createMemoryServer();
    return {a: server, b: server, stop: async () => {}};
  },
  'the service on a folder': async () => {
    const folder = makeTemporaryFolder();
    const pair = await twoInstances(() => createFolderStorage(folder.path));
    return {...pair, stop: () => pair.stop().then(folder.remove)};
  },
};

// `.ci/s3` starts a store and sets this. A store set up for real use is never touched.
if (process.env.TEST_S3_ENDPOINT) {
  BACKENDS['the service on S3'] = async () => {
    const {CreateBucketCommand} = await import('@aws-sdk/client-s3');
    const s3 = await import('@server/storage/s3Storage');
    const settings = readS3Settings({
      S3_ENDPOINT: process.env.TEST_S3_ENDPOINT,
      S3_BUCKET: `backups-${randomUUID()}`,
      S3_ACCESS_KEY_ID: 'test',
      S3_SECRET_ACCESS_KEY: 'test',
    });
    await s3
      .connectToS3(settings)
      .send(new CreateBucketCommand({Bucket: settings.bucket}));
    return twoInstances(() => s3.createS3Storage(settings));
  };
}

const isSame = (a: Uint8Array | undefined, b: Buffer) => !!a && b.equals(a);

describe.each(Object.entries(BACKENDS))('%s', (_, start) => {
  let a: BackupServer;
  let b: BackupServer;
  let stop: Instances['stop'];
  let user: string;
  beforeAll(async () => void ({a, b, stop} = await start()));
  beforeEach(() => void (user = randomUUID()));
  afterAll(() => stop());

  it('holds nothing for an unknown user', async () => {
    expect(await a.version(user)).toBeNull();
    expect(await a.getArchive(user)).toBeUndefined();
    expect(await a.getPhoto(user, 'photo')).toBeUndefined();
  });

  it('gives back any bytes, through another instance', async () => {
    const bytes = randomBytes(6_000_000);
    const version = await a.putArchive(user, bytes, null);
    const download = await b.getArchive(user);
    expect(isSame(download?.bytes, bytes)).toBe(true);
    expect(download?.version).toBe(version);
    expect(await b.version(user)).toBe(version);
  });

  it('serves the newest of many generations', async () => {
    let version = null;
    for (let n = 1; n <= 12; n++) {
      version = await (n % 2 ? a : b).putArchive(user, Buffer.of(n), version);
    }
    expect([...(await a.getArchive(user))!.bytes]).toEqual([12]);
  });

  it('refuses a writer that has not seen the newest archive', async () => {
    const first = await a.putArchive(user, Buffer.of(1), null);
    await a.putArchive(user, Buffer.of(2), first);
    for (const seen of [null, first]) {
      await expect(
        b.putArchive(user, Buffer.of(3), seen),
      ).rejects.toMatchObject({problem: 'changed'});
    }
    expect([...(await a.getArchive(user))!.bytes]).toEqual([2]);
  });

  it('lets exactly one of several simultaneous writers through', async () => {
    let version = null;
    for (let round = 0; round < 5; round++) {
      const seen: string | null = version;
      const results = await Promise.allSettled(
        [a, b, a, b].map((to, n) => to.putArchive(user, Buffer.of(n), seen)),
      );
      const outcomes = results.map(result =>
        result.status === 'fulfilled' ? 'stored' : result.reason.problem,
      );
      expect(outcomes.toSorted().join()).toBe('changed,changed,changed,stored');
      const download = (await a.getArchive(user))!;
      expect([...download.bytes]).toEqual([outcomes.indexOf('stored')]);
      version = download.version;
    }
  });

  it('drops a photo once no archive that it keeps names it', async () => {
    let version = await a.putArchive(user, Buffer.of(0), null);
    await a.putPhotoList(user, version, ['kept', 'deleted']);
    for (const key of ['kept', 'deleted']) {
      await a.putPhoto(user, key, Buffer.of(1));
    }
    const first = version;
    for (let n = 0; n < 6; n++) {
      version = await b.putArchive(user, Buffer.of(1), version);
      await b.putPhotoList(user, version, ['kept']);
    }
    await expect(a.putPhotoList(user, first, [])).rejects.toMatchObject({
      problem: 'changed',
    });
    expect(await a.getPhoto(user, 'deleted')).toBeUndefined();
    expect(await a.getPhoto(user, 'kept')).toBeDefined();
  });

  it('erases all of one backup, for a caller that has seen its newest archive', async () => {
    const other = randomUUID();
    const first = await a.putArchive(user, Buffer.of(1), null);
    const second = await a.putArchive(user, Buffer.of(2), first);
    for (const id of [user, other]) await a.putPhoto(id, 'door', Buffer.of(1));
    await expect(b.erase(user, first)).rejects.toMatchObject({
      problem: 'changed',
    });
    expect(await b.hasPhoto(user, 'door')).toBe(true);
    for (const to of [b, a]) await to.erase(user, second);
    expect(await a.version(user)).toBeNull();
    expect(await a.hasPhoto(user, 'door')).toBe(false);
    expect(await a.hasPhoto(other, 'door')).toBe(true);
  });

  it('keeps photos by user and key', async () => {
    const [first, second] = [randomBytes(300_000), randomBytes(10)];
    await a.putPhoto(user, 'one.jpg', second);
    await a.putPhoto(user, 'one.jpg', first);
    await a.putPhoto(user, 'two', second);
    expect(isSame(await b.getPhoto(user, 'one.jpg'), first)).toBe(true);
    expect(isSame(await b.getPhoto(user, 'two'), second)).toBe(true);
    expect(await b.getPhoto(randomUUID(), 'two')).toBeUndefined();
    expect(await b.version(user)).toBeNull();
  });
});
