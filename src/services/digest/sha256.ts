import {CryptoDigestAlgorithm, digest} from 'expo-crypto';

/** Native, since a checksum in JavaScript would cost milliseconds a tile on Hermes. */
export const sha256 = (bytes: Uint8Array) =>
  digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
