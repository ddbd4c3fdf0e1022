import type {DownloadJob} from '@/model/downloads/types';
import {tileKey} from '@/model/geo/mercator';

/** The keys of the blocks that work offline. */
export const storedBlocksOf = (job: DownloadJob) => {
  if (job.state === 'deleting') return [];
  return job.updatedAt ? job.blocks.map(tileKey) : job.doneBlocks;
};

/** As text, which changes only when they do. */
export const storedBlockKeys = (jobs: DownloadJob[]) =>
  [...new Set(jobs.flatMap(storedBlocksOf))].join(' ');
