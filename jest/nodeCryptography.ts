import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
} from 'node:crypto';

import type {Cryptography} from '@/model/backup/types';

const [NONCE_BYTES, TAG_BYTES] = [12, 16];

/** Node's own AES-GCM, laid out as expo-crypto lays it out. */
export const nodeCryptography: Cryptography = {
  sha256: async bytes => createHash('sha256').update(bytes).digest(),
  cipher: async key => ({
    seal: async (plain, label) => {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(label);
      const body = [cipher.update(plain), cipher.final()];
      return Buffer.concat([nonce, ...body, cipher.getAuthTag()]);
    },
    open: async (sealed, label) => {
      const nonce = sealed.subarray(0, NONCE_BYTES);
      const cipher = createDecipheriv('aes-256-gcm', key, nonce).setAAD(label);
      cipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      const plain = cipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
      cipher.final();
      return new Uint8Array(plain);
    },
  }),
};
