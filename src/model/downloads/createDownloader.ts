import {isCancellation} from '@/model/async/cancellation';
import {estimate, setsOver, tooLargeError} from '@/model/downloads/plan';
import {runPass, type PassProgress} from '@/model/downloads/runPass';
import {createTimeLeft} from '@/model/downloads/timeLeft';
import type {
  DownloadJob,
  DownloadPlan,
  JobStore,
} from '@/model/downloads/types';
import {tileKey} from '@/model/geo/mercator';
import type {TileId} from '@/model/geo/types';
import type {Tiles} from '@/model/tiles/createTileSource';
import {DiskFullError, type TileStore} from '@/model/tiles/TileStore';

const REPORT_MS = 1_000;
const FIRST_RETRY_MS = 1_000;
const LAST_RETRY_MS = 30_000;
/** Adding up a download's size reads its whole index. */
const TILES_SIZED_PER_REPORT = 20_000;

type Ports = {
  tiles: Pick<
    Tiles,
    'keep' | 'onRecovery' | 'recheckUnavailable' | 'confirmUnavailable'
  >;
  store: Pick<TileStore, 'heldBytes' | 'release' | 'roomBytes'>;
  jobStore: JobStore;
  isOnline: () => boolean;
  onChange: (jobs: DownloadJob[]) => void;
  /** Busy until the work is done, or has failed for a minute or so. */
  onBusy: (isBusy: boolean) => void;
};

type Outcome = Partial<DownloadJob>;

const FROM_THE_START: Outcome = {doneBlocks: [], done: 0, goneIds: undefined};

/** Runs downloads one at a time, and keeps at them until they lack nothing. */
export const createDownloader = (ports: Ports) => {
  const {tiles, store, jobStore, isOnline} = ports;
  const jobs = new Map<string, DownloadJob>();
  const retries = new Map<string, {at: number; delayMs: number}>();
  let active: {id: string; stop: AbortController; end: Promise<void>} | null =
    null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isBusy = false;

  const setBusy = (value: boolean) => ports.onBusy((isBusy = value));
  const publish = () => ports.onChange([...jobs.values()]);

  const change = (id: string, fields: Outcome) => {
    const before = jobs.get(id);
    if (!before || before.state === 'deleting') return Promise.resolve();
    const job = {...before, ...fields};
    jobs.set(id, job);
    publish();
    return jobStore.save(job);
  };

  /** Lost progress is only checked again, so a failed save stops nothing. */
  const note = (id: string, fields: Outcome) =>
    change(id, fields).catch(() => {});

  const startReports = (job: DownloadJob, progress: PassProgress) => {
    const timeLeft = createTimeLeft(job.total);
    const sizeEvery = Math.ceil(job.total / TILES_SIZED_PER_REPORT);
    let reports = 0;
    const noteBytes = (bytes: number) => note(job.id, {bytes});
    return setInterval(() => {
      const timeLeftMs = timeLeft(progress.done, Date.now());
      const problem = progress.done > job.done ? undefined : job.problem;
      if (jobs.get(job.id)?.state !== 'running') return;
      void note(job.id, {...progress, timeLeftMs, problem});
      if (++reports % sizeEvery === 0) {
        store.heldBytes(job.id).then(noteBytes, () => {});
      }
    }, REPORT_MS);
  };

  const attempt = async (
    job: DownloadJob,
    progress: PassProgress,
    signal: AbortSignal,
  ): Promise<Outcome> => {
    const sets = setsOver(job);
    await Promise.all(sets.map(tiles.recheckUnavailable));
    const {hasLandmarks} = await runPass({tiles, job, signal, progress});
    if (progress.doneBlocks.length < job.blocks.length) {
      return {state: 'queued', problem: 'server'};
    }
    // A service that has gone answers 404 for everything, like an empty area.
    const isGone = await Promise.all(sets.map(tiles.confirmUnavailable));
    const goneIds = sets.filter((_, at) => isGone[at]).map(({id}) => id);
    const done = job.total;
    if (goneIds.length > 0) {
      return {state: 'failed', problem: 'unavailable', goneIds, done};
    }
    return hasLandmarks
      ? {state: 'complete', problem: undefined, done}
      : {state: 'queued', problem: 'landmarks', done};
  };

  const outcomeOf = async (error: unknown): Promise<Outcome> => {
    if (isCancellation(error)) return {state: 'queued'};
    // Another app may have filled the disk, and then any write can fail.
    const room = await store.roomBytes().catch(() => undefined);
    return error instanceof DiskFullError || room === 0
      ? {state: 'paused', problem: 'disk_full'}
      : {state: 'failed', problem: 'storage'};
  };

  const run = async (job: DownloadJob, signal: AbortSignal) => {
    const {id, done, doneBlocks, hasTrails} = job;
    const progress = {done, doneBlocks, hasTrails};
    void note(id, {state: 'running'});
    const reports = startReports(job, progress);
    const outcome = await attempt(job, progress, signal).catch(outcomeOf);
    clearInterval(reports);

    const lastMs = progress.done > done ? 0 : (retries.get(id)?.delayMs ?? 0);
    const delayMs = Math.min(LAST_RETRY_MS, lastMs * 2 || FIRST_RETRY_MS);
    if (!signal.aborted) retries.set(id, {at: Date.now() + delayMs, delayMs});
    const bytes = await store.heldBytes(id).catch(() => job.bytes);
    const isStillOurs = jobs.get(id)?.state === 'running';
    await note(id, {
      bytes,
      timeLeftMs: undefined,
      ...(isStillOurs && {...progress, ...outcome}),
    });
  };

  const advance = () => {
    if (active) return ports.onBusy(isBusy);
    clearTimeout(timer);
    const queued = [...jobs.values()].filter(job => job.state === 'queued');
    if (!isOnline()) {
      for (const {id, problem} of queued) {
        // That the maps are whole matters more than why the rest is waiting.
        if (problem === 'offline' || problem === 'landmarks') continue;
        void note(id, {problem: 'offline'});
      }
      return setBusy(false);
    }
    const dueAt = (job: DownloadJob) => retries.get(job.id)?.at ?? 0;
    const [next] = queued.sort((a, b) => dueAt(a) - dueAt(b));
    setBusy(!!next && retries.get(next.id)?.delayMs !== LAST_RETRY_MS);
    if (!next) return;
    if (dueAt(next) > Date.now()) {
      timer = setTimeout(advance, dueAt(next) - Date.now());
      return;
    }
    const stop = new AbortController();
    const end = run(next, stop.signal).then(() => {
      active = null;
      advance();
    });
    active = {id: next.id, stop, end};
  };

  const halt = async (id: string) => {
    if (active?.id !== id) return;
    active.stop.abort();
    await active.end;
  };

  const enqueue = async (id: string, fields?: Outcome) => {
    const saved = change(id, {
      ...fields,
      // Any of its blocks may have been judged by the 404s of an outage.
      ...(jobs.get(id)?.goneIds && FROM_THE_START),
      state: 'queued',
      problem: undefined,
    });
    retries.delete(id);
    await Promise.all([saved, halt(id)]);
    advance();
  };

  const repair = async (id: string, gaps: TileId[]) => {
    const job = jobs.get(id);
    if (!job) return;
    const keys = new Set(gaps.map(tileKey));
    const doneBlocks = job.doneBlocks.filter(key => !keys.has(key));
    const done = Math.floor(
      (job.total * doneBlocks.length) / job.blocks.length,
    );
    await enqueue(id, {doneBlocks, done});
  };

  tiles.onRecovery(setId => {
    for (const job of jobs.values()) {
      if (job.state === 'complete') continue;
      if (!setsOver(job).some(({id}) => id === setId)) continue;
      if (job.state === 'paused') void note(job.id, FROM_THE_START);
      else enqueue(job.id, FROM_THE_START).catch(() => {});
    }
  });

  const remove = async (id: string) => {
    // Saved first, so that a killed app finishes it. A full disk may refuse that.
    await note(id, {state: 'deleting'});
    await halt(id);
    await store.release(id);
    await jobStore.remove(id);
    jobs.delete(id);
    publish();
    advance();
  };

  return {
    /** Carries on with whatever the last run of the app left unfinished. */
    start: async () => {
      for (const job of await jobStore.list()) {
        const state = job.state === 'running' ? 'queued' : job.state;
        if (!jobs.has(job.id)) jobs.set(job.id, {...job, state});
      }
      publish();
      advance();
      const doomed = [...jobs.values()].filter(job => job.state === 'deleting');
      for (const {id} of doomed) await remove(id);
    },
    add: async (id: string, name: string, plan: DownloadPlan) => {
      const {tiles: total, isOverLimit} = estimate(plan.blocks.length, plan);
      if (isOverLimit) throw tooLargeError();
      const job: DownloadJob = {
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
      };
      await jobStore.save(job);
      jobs.set(id, job);
      publish();
      advance();
    },
    pause: async (id: string) => {
      const saved = change(id, {state: 'paused', problem: undefined});
      await Promise.all([saved, halt(id)]);
      advance();
    },
    resume: (id: string) => enqueue(id),
    /** Goes over these blocks again, and fetches what is missing or damaged. */
    repair,
    rename: (id: string, name: string) => change(id, {name}),
    remove,
    /** The connection came or went, or the app is in front again. */
    reconsider: () => {
      retries.clear();
      if (!isOnline()) active?.stop.abort();
      advance();
    },
  };
};
