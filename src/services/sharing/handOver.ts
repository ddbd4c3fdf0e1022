import {Directory, File, Paths} from 'expo-file-system';

const KEPT_MS = 24 * 60 * 60 * 1000;

/**
 * Makes an empty file for another app. Android lets the share sheet read only
 * the cache, and the app that receives it may read it late.
 */
export const outboxFile = (name: string) => {
  const outbox = new Directory(Paths.cache, 'outbox');
  const now = Date.now();
  for (const sent of outbox.exists ? outbox.list() : []) {
    const sentAt = Number(/(\d+)\/?$/.exec(sent.uri)?.[1]);
    if (now - sentAt > KEPT_MS) sent.delete();
  }
  const file = new File(outbox, String(now), name);
  file.create({intermediates: true, overwrite: true});
  return file;
};

/** Writes a file for another app, and gives its address. */
export const handOver = (name: string, bytes: Uint8Array) => {
  const file = outboxFile(name);
  file.write(bytes);
  return file.uri;
};
