import {createReadStream} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Readable} from 'node:stream';

import {
  DeleteObjectCommand,
  GetObjectCommand,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';

import {on} from '@server/errors';
import type {Entry, Storage, Upload} from '@server/storage/types';

export type S3Settings = {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
};

/** The keys are always given, so the SDK never goes looking for others. */
export const connectToS3 = (settings: S3Settings) =>
  new S3Client({
    endpoint: settings.endpoint,
    region: settings.region,
    credentials: {
      accessKeyId: settings.accessKeyId,
      secretAccessKey: settings.secretAccessKey,
    },
    forcePathStyle: true,
    // A call left hanging would hold up all of that user's later ones.
    requestHandler: {connectionTimeout: 10_000, socketTimeout: 120_000},
    // Self-hosted stores differ over trailing checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
  });

/** The store must honour `If-None-Match: *` on a PUT. */
export const createS3Storage = (settings: S3Settings): Storage => {
  const client = connectToS3(settings);
  const Bucket = settings.bucket;

  const put = async (Key: string, upload: Upload, IfNoneMatch?: '*') => {
    const Body = createReadStream(upload.path);
    const ContentLength = upload.size;
    const call = new AbortController();
    try {
      await client.send(
        new PutObjectCommand({Bucket, Key, Body, ContentLength, IfNoneMatch}),
        {abortSignal: call.signal},
      );
    } catch (error) {
      // A store may refuse before it has read the body, which the SDK leaves open.
      call.abort();
      Body.destroy();
      throw error;
    }
  };

  return {
    incomingFolder: join(tmpdir(), 'terrain-backup-incoming'),
    keepsIncoming: false,
    create: (key, upload) =>
      put(key, upload, '*')
        .then(() => true, on('PreconditionFailed', false))
        .catch(on('ConditionalRequestConflict', false)),
    replace: put,
    open: Key =>
      client.send(new GetObjectCommand({Bucket, Key})).then(
        ({Body, ContentLength = 0}) => ({
          body: Body as Readable,
          size: ContentLength,
        }),
        on('NoSuchKey', undefined),
      ),
    list: async folder => {
      const Prefix = `${folder}/`;
      const entries: Entry[] = [];
      const pages = paginateListObjectsV2({client}, {Bucket, Prefix});
      for await (const {Contents = []} of pages) {
        for (const {Key = '', Size = 0, LastModified} of Contents) {
          const name = Key.slice(Prefix.length);
          entries.push({name, size: Size, storedAt: Number(LastModified)});
        }
      }
      return entries;
    },
    remove: async Key =>
      void (await client.send(new DeleteObjectCommand({Bucket, Key}))),
    // S3 has no call that tells.
    freeBytes: async () => Infinity,
  };
};
