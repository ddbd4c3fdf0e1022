import {fromHex} from '@exodus/bytes/hex.js';

/**
 * Blobs are selected as `hex(…)`. In a browser expo-sqlite gives a blob as a
 * view of SQLite's whole memory, which it copies, and the next row overwrites.
 */
export type HexRow = {hex: string};

export const blobOf = ({hex}: HexRow): Uint8Array => fromHex(hex);
