import {createPacer} from '@/model/async/pacer';
import type {Change} from '@/model/backup/BackupStore';
import {INLINE_VERTICES, PART_VERTICES, partsOf} from '@/model/backup/entries';
import {digestOf} from '@/model/backup/remote';
import type {BackupPorts} from '@/model/backup/types';

/** Brings the draft of every changed record up to date. It needs no network. */
export const draftChanges = async (
  {store, cryptography}: BackupPorts,
  signal?: AbortSignal,
) => {
  const pace = createPacer({signal});

  const redraft = async (change: Change): Promise<Change> => {
    const {id, entry, draft, hasNewVertices} = change;
    if (entry && 'photo' in entry) {
      // A photo can have been listed without its file ever arriving.
      return {...change, draft: entry, unsent: draft ? 'maybePhoto' : 'photo'};
    }
    if (!entry || !('item' in entry) || entry.vertexCount <= INLINE_VERTICES) {
      return {...change, draft: entry, unsent: null};
    }
    if (!hasNewVertices) {
      return {...change, draft: {...entry, parts: partsOf(draft)}};
    }
    const parts: string[] = [];
    while (parts.length * PART_VERTICES < entry.vertexCount) {
      // With no text, the record has changed again and this draft is passed over.
      const text = await store.readPart(id, parts.length, entry.vertexCount);
      parts.push(await digestOf(cryptography, text ?? ''));
      await pace();
    }
    return {...change, draft: {...entry, parts}, unsent: 'parts'};
  };

  for (;;) {
    const changes = await store.nextChanges();
    if (changes.length === 0) return;
    const drafts: Change[] = [];
    for (const change of changes) drafts.push(await redraft(change));
    await store.saveDrafts(drafts);
    await pace();
  }
};
