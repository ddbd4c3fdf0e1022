import {toHex} from '@exodus/bytes/hex.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';

import {asUuid, asVersion8, PART_SUFFIX} from '@/model/backup/identity';
import {packText, unpackLines} from '@/model/backup/packing';
import {
  BackupError,
  type Archive,
  type BackupPorts,
  type Cryptography,
  type Version,
} from '@/model/backup/types';

export const FORMAT_VERSION = 3;
const DIGEST_BYTES = 16;
const ARCHIVE_LABEL = 'archive';

export const digestOf = async (cryptography: Cryptography, text: string) => {
  const hash = await cryptography.sha256(utf8fromStringLoose(text));
  return toHex(hash.subarray(0, DIGEST_BYTES));
};

/**
 * One recovery code's backup. All that passes through here is encrypted, and
 * named so that only the code's holder can tell what a name stands for.
 */
export const openRemote = async (
  {server, cryptography}: Pick<BackupPorts, 'server' | 'cryptography'>,
  code: string,
) => {
  // A code is 122 random bits, so it needs no stretching.
  const secret = (use: string) => `offline-terrain-map ${use} ${code}`;
  const nameFor = (use: string) => digestOf(cryptography, secret(use));
  const address = asVersion8(asUuid(await nameFor('address')));
  const cipher = await cryptography.cipher(
    await cryptography.sha256(utf8fromStringLoose(secret('key'))),
  );

  // The label ties bytes to their name, so that files cannot be swapped.
  const seal = (bytes: Uint8Array, label: string) =>
    cipher.seal(bytes, utf8fromStringLoose(label));
  const open = (bytes: Uint8Array, label: string) =>
    cipher.open(bytes, utf8fromStringLoose(label)).catch(() => undefined);

  const partKey = async (digest: string) =>
    (await nameFor(`part ${digest}`)) + PART_SUFFIX;
  const photoKey = (id: string) => nameFor(`photo ${id}`);

  /** None if it is missing or has been altered. */
  const getFile = async (key: string, signal?: AbortSignal) => {
    const sealed = await server.getPhoto(address, key, signal);
    return sealed && open(sealed, key);
  };
  const putFile = async (
    key: string,
    bytes: Uint8Array,
    signal?: AbortSignal,
  ) => server.putPhoto(address, key, await seal(bytes, key), signal);

  return {
    code,
    address,
    partKey,
    photoKey,
    version: (signal?: AbortSignal) => server.version(address, signal),

    getArchive: async (signal?: AbortSignal) => {
      const download = await server.getArchive(address, signal);
      if (!download) return undefined;
      const bytes = await open(download.bytes, ARCHIVE_LABEL);
      if (!bytes) throw new BackupError('damaged');
      const {version, ...archive} = JSON.parse(new TextDecoder().decode(bytes));
      if (version > FORMAT_VERSION) throw new BackupError('newer');
      return {archive: archive as Archive, version: download.version};
    },
    putArchive: async (
      archive: Archive,
      after: Version,
      signal?: AbortSignal,
    ) => {
      const text = JSON.stringify({version: FORMAT_VERSION, ...archive});
      const sealed = await seal(utf8fromStringLoose(text), ARCHIVE_LABEL);
      return server.putArchive(address, sealed, after, signal);
    },

    /** Hands over the lines of a page or a part, and tells whether it was there. */
    getPart: async (
      digest: string,
      take: (line: string) => unknown,
      signal?: AbortSignal,
    ) => {
      const packed = await getFile(await partKey(digest), signal);
      if (packed) await unpackLines(packed, {signal}, take);
      return packed !== undefined;
    },
    putPart: async (digest: string, text: string, signal?: AbortSignal) =>
      putFile(await partKey(digest), await packText(text, {signal}), signal),

    hasPhoto: async (id: string, signal?: AbortSignal) =>
      server.hasPhoto(address, await photoKey(id), signal),
    getPhoto: async (id: string, signal?: AbortSignal) =>
      getFile(await photoKey(id), signal),
    putPhoto: async (id: string, bytes: Uint8Array, signal?: AbortSignal) =>
      putFile(await photoKey(id), bytes, signal),
  };
};

export type Remote = Awaited<ReturnType<typeof openRemote>>;
