import {unusedName} from '@/model/downloads/areaName';
import type {Gaps} from '@/model/downloads/findGaps';
import {
  checkedEstimate,
  fromTheStart,
  updating,
  withGaps,
  withoutGoneSets,
  withoutUpdate,
  withTrails,
} from '@/model/downloads/jobChanges';
import {createJobList, type JobChange} from '@/model/downloads/jobList';
import {restoreHolds, type RestorePorts} from '@/model/downloads/restoreHolds';
import {
  createScheduler,
  type SchedulerPorts,
} from '@/model/downloads/scheduler';
import type {
  DownloadJob,
  DownloadPlan,
  JobStore,
} from '@/model/downloads/types';
import type {TileStore} from '@/model/tiles/TileStore';

type Ports = Omit<SchedulerPorts, 'jobs'> & {
  store: RestorePorts &
    Pick<TileStore, 'release' | 'isUnindexed' | 'indexFiles'>;
  jobStore: JobStore;
  onChange: (jobs: DownloadJob[]) => void;
  /** The store's index was new or lost. Takes the downloads that were kept. */
  onRebuilt: (jobs: DownloadJob[]) => void;
};

/** What a user can do with downloads. */
export const createDownloader = (ports: Ports) => {
  const {store} = ports;
  const jobs = createJobList(ports.jobStore, ports.onChange);
  const scheduler = createScheduler({...ports, jobs});
  let rebuilding = Promise.resolve();

  const steer = async (id: string, fields: JobChange) => {
    const cleared = {problem: undefined, goneIds: undefined};
    const saved = jobs.change(id, {...cleared, ...fields});
    await Promise.all([saved, scheduler.interrupt(id)]).finally(
      scheduler.advance,
    );
  };

  /** The user has asked, so a new part of the trails may begin. */
  const enqueue = async (id: string, edit: (job: DownloadJob) => JobChange) => {
    const job = jobs.get(id);
    if (job) await steer(id, {...edit(job), state: 'queued', partBytes: 0});
  };

  const remove = async (id: string) => {
    // Saved first, so that a killed app finishes it. A full disk may refuse that.
    await jobs.note(id, {state: 'deleting'});
    await scheduler.interrupt(id);
    await rebuilding;
    await store.release(id);
    await jobs.remove(id);
    scheduler.advance();
  };

  const rebuild = async () => {
    if (!(await store.isUnindexed())) return;
    const kept = jobs.all().filter(job => job.state !== 'deleting');
    for (const job of kept) {
      await restoreHolds(store, job);
      const {state} = jobs.get(job.id) ?? job;
      await (state === 'complete'
        ? jobs.change(job.id, {})
        : steer(job.id, {
            ...fromTheStart,
            state: state === 'running' ? 'queued' : state,
          }));
    }
    await store.indexFiles();
    ports.onRebuilt(kept);
  };

  /** Lists the tiles again from their files, if the store has lost its index. */
  const recover = () => {
    const rebuilt = rebuilding.then(jobs.load).then(rebuild);
    rebuilding = rebuilt.catch(() => {});
    return rebuilt;
  };

  const nameFor = (name: string) =>
    unusedName(
      name,
      jobs.all().map(job => job.name),
    );

  return {
    /** Carries on with whatever the last run of the app left unfinished. */
    start: async () => {
      await recover().finally(scheduler.advance);
      const doomed = jobs.all().filter(job => job.state === 'deleting');
      for (const {id} of doomed) await remove(id);
    },
    recover,
    /** `bytes` is what has to be fetched, where some of the plan is stored. */
    add: async (
      id: string,
      name: string,
      plan: DownloadPlan,
      bytes?: number,
    ) => {
      const size = checkedEstimate(plan);
      await rebuilding;
      await jobs.add({
        ...plan,
        id,
        name: nameFor(name),
        createdAt: Date.now(),
        state: 'queued',
        total: size.tiles,
        done: 0,
        bytes: 0,
        bytesPerBlock: (bytes ?? size.bytes) / plan.blocks.length,
        doneBlocks: [],
        emptyIds: plan.layerIds,
      });
      scheduler.advance();
    },
    pause: (id: string) => steer(id, {state: 'paused'}),
    resume: (id: string) => enqueue(id, withTrails),
    allowMetered: (id: string) => enqueue(id, () => ({mayUseMetered: true})),
    /** Fetches what is missing or damaged, and adds any of these maps that it lacks. */
    repair: (
      id: string,
      gaps: Pick<Gaps, 'blocks' | 'bytes'>,
      layerIds: string[] = [],
    ) => enqueue(id, job => withGaps(job, gaps, layerIds)),
    /** Asks again for every tile. What is stored stays in use meanwhile. */
    update: (id: string) => enqueue(id, updating),
    cancelUpdate: async (id: string) => {
      const job = jobs.get(id);
      if (job?.updatedAt) await steer(id, withoutUpdate(job));
    },
    /** Gives up on the maps and height sources that are no longer served. */
    finishWithoutGone: (id: string) => enqueue(id, withoutGoneSets),
    rename: (id: string, name: string) => jobs.change(id, {name}),
    /** Numbers the name if another download has it. */
    nameFor,
    remove,
    reconsider: scheduler.reconsider,
  };
};
