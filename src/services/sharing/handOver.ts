import {Directory, File, Paths} from 'expo-file-system';

const KEPT_MS = 24 * 60 * 60 * 1000;

/**
 * Writes a file for another app, and gives its address. Android lets the share
 * sheet read only the cache, and the app that receives it may read it late.
 */
export const handOver = (name: string, bytes: Uint8Array) => {
  const outbox = new Directory(Paths.cache, 'outbox');
  const now = Date.now();
  for (const sent of outbox.exists ? outbox.list() : []) {
    const sentAt = Number(/(\d+)\/?$/.exec(sent.uri)?.[1]);
    if (now - sentAt > KEPT_MS) sent.delete();
  }
  const file = new File(outbox, String(now), name);
  file.create({intermediates: true, overwrite: true});
  file.write(bytes);
  return file.uri;
};
