import {number, object, string} from 'yup';

import type {S3Settings} from '@server/storage/s3Storage';

const MB = 1_000_000;

export type Limits = {
  archiveBytes: number;
  photoBytes: number;
  /** The newest archive and all photos of one user. */
  userBytes: number;
  /** What parts may take beyond that. */
  partBytes: number;
  /** The free space below which newer ids are refused. */
  reserveBytes: number;
  /** From one address, on one instance. */
  requestsPerMinute: number;
};

const positive = (fallback: number) => number().positive().default(fallback);

const SERVICE = object({
  HOST: string().default('127.0.0.1'),
  PORT: number().integer().min(0).max(65535).default(8787),
  BACKUP_DIR: string().default('backups'),
  TRUSTED_PROXIES: string().default('loopback'),
  MAX_ARCHIVE_MB: positive(200),
  MAX_PHOTO_MB: positive(50),
  MAX_USER_MB: positive(5000),
  MAX_PARTS_MB: positive(2000),
  RESERVE_MB: number().min(0).default(2000),
  MAX_REQUESTS_PER_MINUTE: positive(1200).integer(),
});

const S3 = object({
  S3_ENDPOINT: string().required(),
  S3_REGION: string().default('us-east-1'),
  S3_BUCKET: string().required(),
  S3_ACCESS_KEY_ID: string().required(),
  S3_SECRET_ACCESS_KEY: string().required(),
});

type Environment = Record<string, string | undefined>;

export const readS3Settings = (environment: Environment): S3Settings => {
  const given = S3.validateSync({...environment});
  return {
    endpoint: given.S3_ENDPOINT,
    region: given.S3_REGION,
    bucket: given.S3_BUCKET,
    accessKeyId: given.S3_ACCESS_KEY_ID,
    secretAccessKey: given.S3_SECRET_ACCESS_KEY,
  };
};

export const readSettings = (environment: Environment) => {
  const given = SERVICE.validateSync({...environment});
  const limits: Limits = {
    archiveBytes: given.MAX_ARCHIVE_MB * MB,
    photoBytes: given.MAX_PHOTO_MB * MB,
    userBytes: given.MAX_USER_MB * MB,
    partBytes: given.MAX_PARTS_MB * MB,
    reserveBytes: given.RESERVE_MB * MB,
    requestsPerMinute: given.MAX_REQUESTS_PER_MINUTE,
  };
  return {
    host: given.HOST,
    port: given.PORT,
    folder: given.BACKUP_DIR,
    trustedProxies: given.TRUSTED_PROXIES,
    limits,
    s3: environment.S3_ENDPOINT ? readS3Settings(environment) : undefined,
  };
};
