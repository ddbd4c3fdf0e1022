import {BLOCK_ZOOM} from '@/model/downloads/blocks';
import type {DownloadJob} from '@/model/downloads/types';
import {ancestorAt, tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import {tileOfKey} from '@/model/tiles/address';

/** The keys of the blocks that work offline. */
export const storedBlocksOf = (job: DownloadJob) => {
  if (job.state === 'deleting') return [];
  return job.updatedAt ? job.blocks.map(tileKey) : job.doneBlocks;
};

/** As text, which changes only when they do. */
export const storedBlockKeys = (jobs: DownloadJob[]) =>
  [...new Set(jobs.flatMap(storedBlocksOf))].join(' ');

/** Tells whether a tile of any zoom has ground that one of the jobs has stored. */
export const storedGroundOf = (jobs: DownloadJob[]) => {
  const keysByZoom = new Map<number, Set<string>>();
  return (tile: TileId) => {
    const z = Math.min(tile.z, BLOCK_ZOOM);
    const keys =
      keysByZoom.get(z) ??
      new Set(
        jobs
          .flatMap(storedBlocksOf)
          .map(key => tileKey(ancestorAt(tileOfKey(key), z))),
      );
    keysByZoom.set(z, keys);
    return keys.has(tileKey(ancestorAt(tile, z)));
  };
};
