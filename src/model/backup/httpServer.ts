import {throwIfCancelled} from '@/model/async/cancellation';
import {
  BackupError,
  type BackupServer,
  type Problem,
} from '@/model/backup/types';

const PATIENCE_MS = 30_000;
/** A transfer slower than this, 5 kB/s, is given up. */
const SLOWEST_BYTES_PER_MS = 5;
const LONGEST_WAIT_S = 60;

/** Whoever reads the address can write over the backup, as it holds the user's id. */
const PRIVATE_ADDRESS =
  /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/i;

type Call = {
  method: 'HEAD' | 'GET' | 'PUT' | 'DELETE';
  path: string;
  body?: Uint8Array;
  headers?: Record<string, string>;
  signal?: AbortSignal;
};

type Answer = {status: number; headers: Headers; bytes: Uint8Array};

const exchange = async (address: string, call: Call): Promise<Answer> => {
  throwIfCancelled(call.signal);
  const controller = new AbortController();
  const abort = () => controller.abort();
  const allow = (bytes = 0) =>
    setTimeout(abort, PATIENCE_MS + bytes / SLOWEST_BYTES_PER_MS);
  call.signal?.addEventListener('abort', abort);
  let deadline = allow(call.body?.length);
  try {
    const response = await fetch(address.replace(/\/+$/, '') + call.path, {
      method: call.method,
      headers: {
        ...(call.body && {'content-type': 'application/octet-stream'}),
        ...call.headers,
      },
      body: call.body as Uint8Array<ArrayBuffer> | undefined,
      // A redirect could hand the id to another host, or to plain HTTP.
      redirect: 'error',
      signal: controller.signal,
    });
    const {status, headers} = response;
    clearTimeout(deadline);
    deadline = allow(Number(headers.get('content-length')));
    return {
      status,
      headers,
      bytes: new Uint8Array(await response.arrayBuffer()),
    };
  } catch {
    throwIfCancelled(call.signal);
    throw new BackupError('unreachable');
  } finally {
    clearTimeout(deadline);
    call.signal?.removeEventListener('abort', abort);
  }
};

const problemOf = ({status, bytes}: Answer): Problem => {
  if (status === 507) return 'server_full';
  if (status >= 500 || status === 408 || status === 429) return 'unreachable';
  if (status === 412) return 'changed';
  if (status !== 413) return 'refused';
  return new TextDecoder().decode(bytes).includes('"storage_full"')
    ? 'storage_full'
    : 'too_large';
};

const versionIn = ({headers}: Answer) => {
  const tag = headers.get('etag');
  if (!tag) throw new BackupError('unreachable');
  // A proxy that compresses marks the tag as weak.
  return tag.replace(/^W\//, '');
};

/** The client of the service in `server/`. */
export const createHttpServer = (address: string): BackupServer => {
  const ask = async (call: Call) => {
    if (!PRIVATE_ADDRESS.test(address)) throw new BackupError('insecure');
    const answer = await exchange(address, call);
    // Restoring many photos can meet the rate limit, and must outlast it.
    const waitS = Number(answer.headers.get('retry-after') ?? NaN);
    if (answer.status !== 429 || !(waitS <= LONGEST_WAIT_S)) return answer;
    await new Promise(resume => setTimeout(resume, waitS * 1000));
    return exchange(address, call);
  };

  const accepted = (answer: Answer) => {
    if (answer.status >= 300) throw new BackupError(problemOf(answer));
    return answer;
  };

  const read = async (call: Call) => {
    const answer = await ask(call);
    return answer.status === 404 ? undefined : accepted(answer);
  };

  const backup = (userId: string) => `/backup/${userId}`;
  const photo = (userId: string, remoteKey: string) =>
    `/photo/${userId}/${encodeURIComponent(remoteKey)}`;

  return {
    version: async (userId, signal) => {
      const answer = await read({method: 'HEAD', path: backup(userId), signal});
      return answer ? versionIn(answer) : null;
    },
    getArchive: async (userId, signal) => {
      const answer = await read({method: 'GET', path: backup(userId), signal});
      return answer && {bytes: answer.bytes, version: versionIn(answer)};
    },
    putArchive: async (userId, body, after, signal) => {
      const headers: Call['headers'] =
        after === null ? {'if-none-match': '*'} : {'if-match': after};
      const path = backup(userId);
      return versionIn(
        accepted(await ask({method: 'PUT', path, body, headers, signal})),
      );
    },
    erase: async (userId, seen, signal) => {
      const headers = {'if-match': seen};
      const path = backup(userId);
      accepted(await ask({method: 'DELETE', path, headers, signal}));
    },
    putPhotoList: async (userId, version, remoteKeys, signal) => {
      const path = `${backup(userId)}/photos`;
      const body = new TextEncoder().encode(JSON.stringify(remoteKeys));
      const headers = {'if-match': version};
      accepted(await ask({method: 'PUT', path, body, headers, signal}));
    },
    hasPhoto: async (userId, remoteKey, signal) => {
      const path = photo(userId, remoteKey);
      return (await read({method: 'HEAD', path, signal})) !== undefined;
    },
    getPhoto: async (userId, remoteKey, signal) => {
      const path = photo(userId, remoteKey);
      return (await read({method: 'GET', path, signal}))?.bytes;
    },
    putPhoto: async (userId, remoteKey, body, signal) => {
      const path = photo(userId, remoteKey);
      accepted(await ask({method: 'PUT', path, body, signal}));
    },
  };
};
