import {
  BackupError,
  type BackupServer,
  type Problem,
} from '@/model/backup/types';

/** The local stand-in for the backup service. Set a call in `failures` to fail it. */
export const createMemoryServer = () => {
  const archives = new Map<string, {bytes: Uint8Array; version: string}>();
  const photos = new Map<string, Uint8Array>();
  const failures: Partial<Record<keyof BackupServer, Problem>> = {};
  const calls: (keyof BackupServer)[] = [];

  const answer = async <Result>(
    call: keyof BackupServer,
    work: () => Result,
  ) => {
    calls.push(call);
    const problem = failures[call];
    if (problem) throw new BackupError(problem);
    return work();
  };
  const versionOf = (userId: string) => archives.get(userId)?.version ?? null;
  const keepOnly = (userId: string, keys: string[]) => {
    const named = new Set(keys.map(key => `${userId}/${key}`));
    for (const path of photos.keys()) {
      if (path.startsWith(`${userId}/`) && !named.has(path)) {
        photos.delete(path);
      }
    }
  };

  const server: BackupServer = {
    version: userId => answer('version', () => versionOf(userId)),
    getArchive: userId => answer('getArchive', () => archives.get(userId)),
    putArchive: (userId, bytes, after) =>
      answer('putArchive', () => {
        if (after !== versionOf(userId)) throw new BackupError('changed');
        const version = String(Number(after) + 1);
        archives.set(userId, {bytes: bytes.slice(), version});
        return version;
      }),
    erase: (userId, seen) =>
      answer('erase', () => {
        if ((versionOf(userId) ?? seen) !== seen) {
          throw new BackupError('changed');
        }
        archives.delete(userId);
        keepOnly(userId, []);
      }),
    // It keeps one generation, and so only that one's photos.
    putPhotoList: (userId, version, keys) =>
      answer('putPhotoList', () => {
        if (version !== versionOf(userId)) throw new BackupError('changed');
        keepOnly(userId, keys);
      }),
    hasPhoto: (userId, key) =>
      answer('hasPhoto', () => photos.has(`${userId}/${key}`)),
    getPhoto: (userId, key) =>
      answer('getPhoto', () => photos.get(`${userId}/${key}`)),
    putPhoto: (userId, key, bytes) =>
      answer('putPhoto', () => {
        photos.set(`${userId}/${key}`, bytes.slice());
      }),
  };
  return Object.assign(server, {archives, photos, failures, calls});
};
