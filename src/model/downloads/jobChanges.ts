import {estimate, tooLargeError} from '@/model/downloads/estimate';
import type {Gaps} from '@/model/downloads/findGaps';
import type {JobChange} from '@/model/downloads/jobList';
import {lacksTrails, skippedHeights} from '@/model/downloads/plan';
import type {DownloadJob, DownloadPlan} from '@/model/downloads/types';
import {tileKey} from '@/model/geo/mercator';

/** More than this waits for the user's word on a metered connection. */
const LARGE_BYTES = 50e6;

/** The estimate of a plan that may be downloaded. */
export const checkedEstimate = (plan: DownloadPlan) => {
  const size = estimate(plan);
  if (size.isOverLimit) throw tooLargeError(plan.blocks.length);
  return size;
};

/** About how much is still to be fetched. */
export const remainingBytes = (job: DownloadJob) =>
  (job.bytesPerBlock ?? estimate(job).bytes / job.blocks.length) *
  (job.blocks.length - job.doneBlocks.length);

export const needsUnmetered = (job: DownloadJob) =>
  !job.mayUseMetered && remainingBytes(job) > LARGE_BYTES;

/** Goes over every block again. What is already stored is not fetched. */
export const fromTheStart = {doneBlocks: [], done: 0};

/** Goes over the blocks with gaps, and over all of them if a map is added. */
export const withGaps = (
  job: DownloadJob,
  gaps: Pick<Gaps, 'blocks' | 'bytes'>,
  layerIds: string[],
): JobChange => {
  const added = layerIds.filter(id => !job.layerIds.includes(id));
  const isWider = added.length > 0 || lacksTrails(job);
  const keys = new Set((isWider ? job.blocks : gaps.blocks).map(tileKey));
  const doneBlocks = job.doneBlocks.filter(key => !keys.has(key));
  const plan = {...job, layerIds: [...job.layerIds, ...added]};
  const total = added.length > 0 ? checkedEstimate(plan).tiles : job.total;
  // The gaps of one track say nothing of the rest of an unfinished download.
  const isAllThatIsLeft = job.state === 'complete' && gaps.blocks.length > 0;
  return {
    layerIds: plan.layerIds,
    emptyIds: [...(job.emptyIds ?? []), ...added],
    skippedIds: skippedHeights(job),
    doneBlocks,
    total,
    done: Math.floor((total * doneBlocks.length) / job.blocks.length),
    bytesPerBlock: isAllThatIsLeft ? gaps.bytes / keys.size : undefined,
  };
};

export const withTrails = (job: DownloadJob): JobChange =>
  lacksTrails(job) ? {...fromTheStart, skippedIds: skippedHeights(job)} : {};

export const withoutGoneSets = (job: DownloadJob): JobChange => {
  const {goneIds = [], skippedIds = []} = job;
  return {
    layerIds: job.layerIds.filter(id => !goneIds.includes(id)),
    skippedIds: [
      ...skippedIds,
      ...goneIds.filter(id => !job.layerIds.includes(id)),
    ],
  };
};

export const updating = (job: DownloadJob): JobChange => ({
  ...fromTheStart,
  updatedAt: Date.now(),
  bytesPerBlock: undefined,
  skippedIds: undefined,
  skippedBeforeUpdate: job.skippedIds,
});

export const completed = (job: DownloadJob): JobChange => ({
  state: 'complete',
  done: job.total,
  doneBlocks: job.blocks.map(tileKey),
  problem: undefined,
  updatedAt: undefined,
  mayUseMetered: undefined,
  skippedBeforeUpdate: undefined,
});

/** An update replaces tiles one by one, so the download is whole at any point. */
export const withoutUpdate = (job: DownloadJob): JobChange => ({
  ...completed(job),
  skippedIds: job.skippedBeforeUpdate ?? job.skippedIds,
});
