import {draftChanges} from '@/model/backup/draft';
import {
  PART_VERTICES,
  partsOf,
  type Entry,
  type ItemEntry,
} from '@/model/backup/entries';
import {fewAtOnce} from '@/model/backup/fewAtOnce';
import {digestOf, type Remote} from '@/model/backup/remote';
import {BackupError, type BackupPorts} from '@/model/backup/types';
import type {Photo} from '@/model/records/types';

const PACKED_BYTES_A_VERTEX = 20;

/** One upload under way. */
export type Upload = {
  ports: BackupPorts;
  remote: Remote;
  signal: AbortSignal;
  /** Throws if this much more would be too much for a metered connection. */
  checkRoomFor(bytes: number): void;
  /** The same, and counts the bytes as sent. */
  spend(bytes: number): void;
};

const unsentParts = async ({store}: BackupPorts) =>
  (await store.unsent('parts')).map(({draft, base}) => {
    const {item, vertexCount} = draft as ItemEntry;
    const held = new Set(partsOf(base));
    const parts = partsOf(draft)
      .map((digest, index) => {
        const vertices = vertexCount - index * PART_VERTICES;
        const bytes = Math.min(vertices, PART_VERTICES) * PACKED_BYTES_A_VERTEX;
        return {digest, index, bytes};
      })
      .filter(({digest}) => !held.has(digest));
    return {id: item.id, vertexCount, parts};
  });

/** Ends with every draft up to date, and every part that one names on the server. */
export const sendParts = async (upload: Upload): Promise<void> => {
  const {ports, remote, signal} = upload;
  const {store, cryptography} = ports;
  await draftChanges(ports, signal);
  await store.requireLedger();
  const items = await unsentParts(ports);
  if (items.length === 0) return;
  const all = items.flatMap(item => item.parts);
  upload.checkRoomFor(all.reduce((sum, {bytes}) => sum + bytes, 0));

  await fewAtOnce(items, async ({id, vertexCount, parts}) => {
    for (const {digest, index, bytes} of parts) {
      const text = await store.readPart(id, index, vertexCount);
      if (!text || (await digestOf(cryptography, text)) !== digest) {
        return store.noteNewVertices(id);
      }
      upload.spend(bytes);
      await remote.putPart(digest, text, signal);
    }
    await store.markUnsent(id, null);
  });
  return sendParts(upload);
};

const photosIn = (rows: {draft: Entry}[]) =>
  rows.map(({draft}) => (draft as {photo: Photo}).photo);

/** `oversizedIds` gathers the photos that the server will not take. */
export const sendPhotos = async (upload: Upload, oversizedIds: Set<string>) => {
  const {ports, remote, signal} = upload;
  const {store, server, photoFiles} = ports;
  const hasPlainBackup = Boolean((await store.ledger())?.plainVersion);

  await fewAtOnce(photosIn(await store.unsent('maybePhoto')), async ({id}) =>
    store.markUnsent(id, (await remote.hasPhoto(id, signal)) ? null : 'photo'),
  );

  const photos = photosIn(await store.unsent('photo'));
  await fewAtOnce(photos, async ({id, path}) => {
    if (oversizedIds.has(id)) return;
    let bytes = await photoFiles.read(path);
    // The backup that is about to be erased may hold the only copy.
    if (!bytes && hasPlainBackup) {
      bytes = await server.getPhoto(remote.code, id, signal);
    }
    try {
      upload.spend(bytes?.length ?? 0);
      if (bytes?.length) await remote.putPhoto(id, bytes, signal);
      await store.markUnsent(id, null);
    } catch (error) {
      if ((error as BackupError).problem !== 'too_large') throw error;
      oversizedIds.add(id);
    }
  });
  if (photos.some(({id}) => oversizedIds.has(id))) {
    throw new BackupError('too_large');
  }
};
