import type {DownloadJob, JobStore} from '@/model/downloads/types';

export type JobChange = Partial<DownloadJob>;

/** Text that changes when a download starts, stalls, stops or goes, but not as it runs or retries. */
export const settledStates = (jobs: DownloadJob[]) =>
  jobs
    .map(({id, state, problem}) => [
      id,
      state === 'running' ? 'queued' : state,
      problem,
    ])
    .join();

/** The downloads in memory. Each change is published, and saved. */
export const createJobList = (
  jobStore: JobStore,
  onChange: (jobs: DownloadJob[]) => void,
) => {
  const jobs = new Map<string, DownloadJob>();
  let isLoaded = false;
  const all = () => [...jobs.values()];

  const change = async (id: string, fields: JobChange) => {
    const before = jobs.get(id);
    if (!before || before.state === 'deleting') return;
    const job = {...before, ...fields};
    jobs.set(id, job);
    onChange(all());
    await jobStore.save(job);
  };

  return {
    all,
    get: (id: string) => jobs.get(id),
    change,
    /** Lost progress is only checked again, so a failed save stops nothing. */
    note: (id: string, fields: JobChange) => change(id, fields).catch(() => {}),
    load: async () => {
      if (isLoaded) return;
      for (const job of await jobStore.list()) {
        const state = job.state === 'running' ? 'queued' : job.state;
        if (!jobs.has(job.id)) jobs.set(job.id, {...job, state});
      }
      isLoaded = true;
      onChange(all());
    },
    add: async (job: DownloadJob) => {
      await jobStore.save(job);
      jobs.set(job.id, job);
      onChange(all());
    },
    remove: async (id: string) => {
      await jobStore.remove(id);
      jobs.delete(id);
      onChange(all());
    },
  };
};

export type JobList = ReturnType<typeof createJobList>;
