export type Sha256 = (bytes: Uint8Array) => Promise<ArrayBuffer>;

/** Rows of the first release have no `digest`. */
type Checked = {digest: number | null; checksum: number};

/** The first 48 bits of a file's SHA-256, which a number holds exactly. */
export const digestOf = async (sha256: Sha256, bytes: Uint8Array) => {
  const hash = new DataView(await sha256(bytes));
  return hash.getUint16(0) * 2 ** 32 + hash.getUint32(2);
};

/** What the first release stored: FNV-1a, a word at a time. It misses some damage. */
const firstReleaseChecksum = (bytes: Uint8Array) => {
  const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const count = bytes.length >> 2;
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, count);
  const {imul} = Math;
  let sum = bytes.length;
  for (let at = 0; at < count; at++) sum = imul(sum ^ words[at], 16777619);
  for (let at = count * 4; at < bytes.length; at++) {
    sum = imul(sum ^ bytes[at], 16777619);
  }
  return sum;
};

export const isUndamaged = async (
  sha256: Sha256,
  bytes: Uint8Array,
  {digest, checksum}: Checked,
) =>
  digest === null
    ? firstReleaseChecksum(bytes) === checksum
    : (await digestOf(sha256, bytes)) === digest;
