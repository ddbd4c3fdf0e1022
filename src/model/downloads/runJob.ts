import {isCancellation} from '@/model/async/cancellation';
import {completed} from '@/model/downloads/jobChanges';
import type {JobChange, JobList} from '@/model/downloads/jobList';
import {runPass, type PassProgress} from '@/model/downloads/runPass';
import {createTimeLeft} from '@/model/downloads/timeLeft';
import type {DownloadJob} from '@/model/downloads/types';
import type {Tiles} from '@/model/tiles/createTileSource';
import {DiskFullError, type TileStore} from '@/model/tiles/TileStore';

const REPORT_MS = 1_000;
/** Each report saves the job with its lists of blocks, so a large one reports less often. */
const BLOCKS_SAVED_PER_SECOND = 2_000;
/** Adding up a download's size reads its whole index. */
const TILES_SIZED_PER_REPORT = 20_000;

export type RunPorts = {
  tiles: Pick<Tiles, 'keep' | 'checkService'>;
  store: Pick<TileStore, 'heldBytes' | 'roomBytes'>;
  jobs: JobList;
};

const startReports = (
  {store, jobs}: RunPorts,
  job: DownloadJob,
  progress: PassProgress,
) => {
  const timeLeft = createTimeLeft(job.total);
  const sizeEvery = Math.ceil(job.total / TILES_SIZED_PER_REPORT);
  let reports = 0;
  const noteBytes = (bytes: number) => jobs.note(job.id, {bytes});
  return setInterval(
    () => {
      const timeLeftMs = timeLeft(progress.done, Date.now());
      const problem = progress.done > job.done ? undefined : job.problem;
      if (jobs.get(job.id)?.state !== 'running') return;
      void jobs.note(job.id, {...progress, timeLeftMs, problem});
      if (++reports % sizeEvery === 0) {
        store.heldBytes(job.id).then(noteBytes, () => {});
      }
    },
    REPORT_MS * Math.ceil(job.blocks.length / BLOCKS_SAVED_PER_SECOND),
  );
};

const attempt = async (
  {tiles}: RunPorts,
  job: DownloadJob,
  progress: PassProgress,
  signal: AbortSignal,
): Promise<JobChange> => {
  const {lacking, hasLandmarks, hasNextPart} = await runPass({
    tiles,
    job,
    signal,
    progress,
  });
  if (hasNextPart) return {state: 'paused', problem: 'next_part'};
  if (lacking.length === 0) {
    return hasLandmarks
      ? completed(job)
      : {...completed(job), state: 'queued', problem: 'landmarks'};
  }
  const verdicts = await Promise.all(lacking.map(tiles.checkService));
  const goneIds = lacking.map(({id}) => id);
  return verdicts.every(verdict => verdict === 'gone')
    ? {state: 'failed', problem: 'unavailable', goneIds}
    : {state: 'queued', problem: 'server'};
};

const outcomeOf = async (
  {store}: RunPorts,
  error: unknown,
): Promise<JobChange> => {
  if (isCancellation(error)) return {state: 'queued'};
  // Another app may have filled the disk, and then any write can fail.
  const room = await store.roomBytes().catch(() => undefined);
  return error instanceof DiskFullError || room === 0
    ? {state: 'paused', problem: 'disk_full'}
    : {state: 'failed', problem: 'storage'};
};

/** Runs one pass of a download, and records how it went. Tells if it got on. */
export const runJob = async (
  ports: RunPorts,
  job: DownloadJob,
  signal: AbortSignal,
) => {
  const {store, jobs} = ports;
  const {id, done, doneBlocks, emptyIds, partBytes} = job;
  const progress = {done, doneBlocks, emptyIds, partBytes};
  void jobs.note(id, {state: 'running'});
  const reports = startReports(ports, job, progress);
  const outcome = await attempt(ports, job, progress, signal).catch(error =>
    outcomeOf(ports, error),
  );
  clearInterval(reports);

  const bytes = await store.heldBytes(id).catch(() => job.bytes);
  const isStillOurs = jobs.get(id)?.state === 'running';
  await jobs.note(id, {
    bytes,
    timeLeftMs: undefined,
    ...(isStillOurs && {...progress, ...outcome}),
  });
  return progress.done > done;
};
