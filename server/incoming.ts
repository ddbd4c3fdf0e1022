import {randomUUID} from 'node:crypto';
import {createWriteStream} from 'node:fs';
import {mkdir, readdir, rm, stat, unlink} from 'node:fs/promises';
import type {IncomingMessage} from 'node:http';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';

import {on, Refusal} from '@server/errors';
import type {Storage, Upload} from '@server/storage/types';

export const LONGEST_UPLOAD_MS = 3_600_000;
/** Each write is a trip to another thread, so chunks gather up to this size. */
const WRITE_BYTES = 512 * 1024;

/** Clears what a killed instance left, sparing uploads that others are receiving. */
export const prepareIncoming = async (folder: string) => {
  await mkdir(folder, {recursive: true, mode: 0o700});
  for (const name of await readdir(folder)) {
    const file = await stat(join(folder, name)).catch(on('ENOENT', undefined));
    if (file && Date.now() - file.mtimeMs > LONGEST_UPLOAD_MS) {
      await rm(join(folder, name), {force: true});
    }
  }
};

type Allowance = {
  limitBytes: number;
  /** Refuses unless this many more bytes may be written. */
  checkDisk(bytes: number): Promise<void>;
};

/** Streams the body to a file, and calls `store` only if all of it arrived. */
export const receive = async <Result>(
  request: IncomingMessage,
  {incomingFolder, keepsIncoming}: Storage,
  {limitBytes, checkDisk}: Allowance,
  store: (upload: Upload) => Promise<Result>,
) => {
  const checkSize = (bytes: number) => {
    if (bytes > limitBytes) {
      throw new Refusal('too_large', `The limit is ${limitBytes} bytes`);
    }
  };
  const statedBytes = Number(request.headers['content-length'] ?? 0);
  checkSize(statedBytes);
  await checkDisk(statedBytes);
  let checkedBytes = 0;

  const upload = {path: join(incomingFolder, randomUUID()), size: 0};
  const file = createWriteStream(upload.path, {
    flush: keepsIncoming,
    highWaterMark: WRITE_BYTES,
  });
  try {
    await pipeline(async function* () {
      // The connection has to outlive a refusal in order to carry it.
      for await (const chunk of request.iterator({destroyOnReturn: false})) {
        upload.size += chunk.length;
        checkSize(upload.size);
        // Bodies that arrive together all passed the first check.
        if (upload.size - checkedBytes > WRITE_BYTES) {
          checkedBytes = upload.size;
          await checkDisk(WRITE_BYTES);
        }
        yield chunk;
      }
    }, file);
    if (upload.size === 0)
      throw new Refusal('bad_request', 'The body is empty');
    return await store(upload);
  } finally {
    request.resume();
    await unlink(upload.path).catch(on('ENOENT', undefined));
  }
};
