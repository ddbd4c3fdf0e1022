import {createJobList, type JobChange} from '@/model/downloads/jobList';
import {estimate, layersOf, tooLargeError} from '@/model/downloads/plan';
import {
  createScheduler,
  type SchedulerPorts,
} from '@/model/downloads/scheduler';
import type {
  DownloadJob,
  DownloadPlan,
  JobStore,
} from '@/model/downloads/types';
import {tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {TileStore} from '@/model/tiles/TileStore';

type Ports = Omit<SchedulerPorts, 'jobs'> & {
  store: Pick<TileStore, 'release'>;
  jobStore: JobStore;
  onChange: (jobs: DownloadJob[]) => void;
};

const withoutBlocks = (job: DownloadJob, gaps: TileId[]): JobChange => {
  const keys = new Set(gaps.map(tileKey));
  const doneBlocks = job.doneBlocks.filter(key => !keys.has(key));
  const done = Math.floor((job.total * doneBlocks.length) / job.blocks.length);
  return {doneBlocks, done};
};

const withoutGoneSets = (job: DownloadJob): JobChange => {
  const {goneIds = [], skippedIds = []} = job;
  const layerIds = job.layerIds.filter(id => !goneIds.includes(id));
  const heightIds = goneIds.filter(id => !job.layerIds.includes(id));
  return {
    layerIds,
    skippedIds: [...skippedIds, ...heightIds],
    hasTrails: job.hasTrails && layersOf({layerIds}).some(map => map.hasTrails),
  };
};

/** What a user can do with downloads. */
export const createDownloader = (ports: Ports) => {
  const jobs = createJobList(ports.jobStore, ports.onChange);
  const scheduler = createScheduler({...ports, jobs});

  const steer = async (id: string, fields: JobChange) => {
    const cleared = {problem: undefined, goneIds: undefined};
    const saved = jobs.change(id, {...cleared, ...fields});
    await Promise.all([saved, scheduler.interrupt(id)]).finally(
      scheduler.advance,
    );
  };

  const enqueue = async (
    id: string,
    edit?: (job: DownloadJob) => JobChange,
  ) => {
    const job = jobs.get(id);
    if (job) await steer(id, {...edit?.(job), state: 'queued'});
  };

  const remove = async (id: string) => {
    // Saved first, so that a killed app finishes it. A full disk may refuse that.
    await jobs.note(id, {state: 'deleting'});
    await scheduler.interrupt(id);
    await ports.store.release(id);
    await jobs.remove(id);
    scheduler.advance();
  };

  return {
    /** Carries on with whatever the last run of the app left unfinished. */
    start: async () => {
      await jobs.load();
      scheduler.advance();
      const doomed = jobs.all().filter(job => job.state === 'deleting');
      for (const {id} of doomed) await remove(id);
    },
    add: async (id: string, name: string, plan: DownloadPlan) => {
      const {tiles: total, isOverLimit} = estimate(plan.blocks.length, plan);
      if (isOverLimit) throw tooLargeError();
      await jobs.add({
        ...plan,
        id,
        name,
        createdAt: Date.now(),
        state: 'queued',
        total,
        done: 0,
        bytes: 0,
        doneBlocks: [],
        hasTrails: false,
        emptyIds: plan.layerIds,
      });
      scheduler.advance();
    },
    pause: (id: string) => steer(id, {state: 'paused'}),
    resume: (id: string) => enqueue(id),
    /** Goes over these blocks again, and fetches what is missing or damaged. */
    repair: (id: string, gaps: TileId[]) =>
      enqueue(id, job => withoutBlocks(job, gaps)),
    /** Asks again for every tile. What is stored stays in use meanwhile. */
    update: (id: string) =>
      enqueue(id, job => ({
        ...withoutBlocks(job, job.blocks),
        updatedAt: Date.now(),
        skippedIds: undefined,
      })),
    /** Gives up on the maps and height sources that are no longer served. */
    finishWithoutGone: (id: string) => enqueue(id, withoutGoneSets),
    rename: (id: string, name: string) => jobs.change(id, {name}),
    remove,
    reconsider: scheduler.reconsider,
  };
};
