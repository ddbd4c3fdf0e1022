import {createNeedQueue} from '@/model/downloads/needQueue';
import {storedBlocksOf} from '@/model/downloads/storedBlocks';
import type {DownloadJob} from '@/model/downloads/types';
import {tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import {mayHold, storeKey} from '@/model/tiles/address';
import type {TileStore} from '@/model/tiles/TileStore';

export type RestorePorts = Pick<TileStore, 'read' | 'hold' | 'write'>;

const UNCONFIRMED_404 = {
  bytes: undefined,
  etag: null,
  expiresAt: 0,
  isDoubted: true,
};

/**
 * After the store's index was lost, holds a download's files again. A tile that
 * a finished block has no file for was most likely a 404: the map takes it for
 * one, but "Ready offline?" does not until the service has said so again.
 */
export const restoreHolds = async (store: RestorePorts, job: DownloadJob) => {
  const restore = async (blocks: TileId[], areFinished: boolean) => {
    const needs = createNeedQueue(async ({set, tile}) => {
      if (!mayHold(set, tile)) return 'absent';
      const key = storeKey(set, tile);
      await store.hold(job.id, key);
      const stored = await store.read(key);
      if (stored) return stored.bytes ? 'found' : 'absent';
      const wasAsked =
        set.kind !== 'vector' && !job.skippedIds?.includes(set.id);
      if (areFinished && wasAsked) {
        await store.write(key, UNCONFIRMED_404).catch(() => {});
      }
      return 'absent';
    });
    for (const block of blocks) {
      await Promise.all([
        needs.lackedIn(block, job),
        needs.hasLandmarks(block),
      ]);
      needs.finish();
    }
  };

  const finished = new Set(storedBlocksOf(job));
  const isFinished = (block: TileId) => finished.has(tileKey(block));
  await restore(job.blocks.filter(isFinished), true);
  await restore(
    job.blocks.filter(block => !isFinished(block)),
    false,
  );
};
