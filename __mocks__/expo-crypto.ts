import {createHash} from 'node:crypto';

import {nodeCryptography} from '@testing/nodeCryptography';

export {randomUUID} from 'node:crypto';

export const CryptoDigestAlgorithm = {SHA256: 'SHA-256'};

export const digest = async (algorithm: string, data: Uint8Array) =>
  Uint8Array.from(createHash(algorithm).update(data).digest()).buffer;

type Options = {additionalData: Uint8Array};

export const AESEncryptionKey = {import: nodeCryptography.cipher};
type Key = Awaited<ReturnType<typeof AESEncryptionKey.import>>;

export const AESSealedData = {
  fromCombined: (bytes: Uint8Array) => ({combined: async () => bytes}),
};
type Sealed = ReturnType<typeof AESSealedData.fromCombined>;

export const aesEncryptAsync = async (
  plain: Uint8Array,
  key: Key,
  {additionalData}: Options,
) => AESSealedData.fromCombined(await key.seal(plain, additionalData));

/** As on Android, the result may have room to spare at its end. */
export const aesDecryptAsync = async (
  sealed: Sealed,
  key: Key,
  {additionalData}: Options,
) => {
  const plain = await key.open(await sealed.combined(), additionalData);
  return Uint8Array.from([...plain, ...new Uint8Array(16)]);
};
