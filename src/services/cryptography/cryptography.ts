import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
} from 'expo-crypto';

import type {Cryptography} from '@/model/backup/types';
import {sha256} from '@/services/digest/sha256';

const NONCE_AND_TAG_BYTES = 28;

export const cryptography: Cryptography = {
  sha256: async bytes => new Uint8Array(await sha256(bytes)),
  cipher: async keyBytes => {
    const key = (await AESEncryptionKey.import(keyBytes)) as AESEncryptionKey;
    return {
      seal: async (plain, additionalData) =>
        (await aesEncryptAsync(plain, key, {additionalData})).combined(),
      open: async (sealed, additionalData) => {
        const data = AESSealedData.fromCombined(sealed);
        const plain = await aesDecryptAsync(data, key, {additionalData});
        // Android hands back its whole buffer, which Java may have made too long.
        return plain.subarray(0, sealed.length - NONCE_AND_TAG_BYTES);
      },
    };
  },
};
