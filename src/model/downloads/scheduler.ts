import {needsUnmetered} from '@/model/downloads/jobChanges';
import {setsOver} from '@/model/downloads/plan';
import {runJob, type RunPorts} from '@/model/downloads/runJob';
import type {DownloadJob} from '@/model/downloads/types';

const FIRST_RETRY_MS = 1_000;
const LAST_RETRY_MS = 30_000;
/** A service that has gone may never be back, so it is asked less and less. */
const LAST_CHECK_MS = 30 * 60_000;

export type SchedulerPorts = RunPorts & {
  isOnline: () => boolean;
  isMetered: () => boolean;
  /** Busy until the work is done, or has failed for a minute or so. */
  onBusy: (isBusy: boolean) => void;
};

const awaitsService = ({state, problem}: DownloadJob) =>
  state === 'failed' && problem === 'unavailable';

/** Runs downloads one at a time, and keeps at them until they lack nothing. */
export const createScheduler = (ports: SchedulerPorts) => {
  const {tiles, jobs, isOnline, isMetered} = ports;
  const retries = new Map<string, {at: number; delayMs: number}>();
  let active: {id: string; stop: AbortController; end: Promise<void>} | null =
    null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isBusy = false;

  const setBusy = (value: boolean) => ports.onBusy((isBusy = value));
  const dueAt = (job: DownloadJob) => retries.get(job.id)?.at ?? 0;
  const delayOf = (job: DownloadJob) => retries.get(job.id)?.delayMs ?? 0;

  const awaitsUnmetered = (job: DownloadJob) =>
    isMetered() && needsUnmetered(job);

  /** Queues the job if something that it lacks is being served again. */
  const checkServices = async (job: DownloadJob) => {
    const gone = setsOver(job).filter(({id}) => job.goneIds?.includes(id));
    const verdicts = await Promise.all(gone.map(tiles.checkService));
    const isBack = verdicts.includes('serving');
    if (!isBack || !awaitsService(jobs.get(job.id) ?? job)) return false;
    const fields = {problem: undefined, goneIds: undefined};
    await jobs.note(job.id, {...fields, state: 'queued'});
    return true;
  };

  const takeTurn = async (job: DownloadJob, signal: AbortSignal) => {
    const isWaiting = awaitsService(job);
    const hasGotOn = await (isWaiting
      ? checkServices(job)
      : runJob(ports, job, signal));
    if (signal.aborted) return;
    const delayMs = Math.min(
      isWaiting ? LAST_CHECK_MS : LAST_RETRY_MS,
      (hasGotOn ? 0 : delayOf(job) * 2) || FIRST_RETRY_MS,
    );
    retries.set(job.id, {at: Date.now() + delayMs, delayMs});
  };

  const noteOffline = (queued: DownloadJob[]) => {
    for (const {id, problem} of queued) {
      // That the maps are whole matters more than why the rest is waiting.
      if (problem === 'offline' || problem === 'landmarks') continue;
      void jobs.note(id, {problem: 'offline'});
    }
  };

  const noteMetered = () => {
    for (const job of jobs.all().filter(({state}) => state === 'queued')) {
      const isHeld = awaitsUnmetered(job);
      if (isHeld === (job.problem === 'metered')) continue;
      void jobs.note(job.id, {problem: isHeld ? 'metered' : undefined});
    }
  };

  const advance = () => {
    noteMetered();
    if (active) return ports.onBusy(isBusy);
    clearTimeout(timer);
    const queued = jobs
      .all()
      .filter(job => job.state === 'queued' && !awaitsUnmetered(job));
    setBusy(isOnline() && queued.some(job => delayOf(job) < LAST_RETRY_MS));
    if (!isOnline()) return noteOffline(queued);

    const [next] = [...queued, ...jobs.all().filter(awaitsService)].sort(
      (a, b) => dueAt(a) - dueAt(b),
    );
    if (!next) return;
    if (dueAt(next) > Date.now()) {
      timer = setTimeout(advance, dueAt(next) - Date.now());
      return;
    }
    const stop = new AbortController();
    const end = takeTurn(next, stop.signal).then(() => {
      active = null;
      advance();
    });
    active = {id: next.id, stop, end};
  };

  return {
    advance,
    /** Ends the job's turn, if it is having one, and its wait for the next. */
    interrupt: async (id: string) => {
      retries.delete(id);
      if (active?.id !== id) return;
      active.stop.abort();
      await active.end;
    },
    /** The connection came, went or changed, or the app is in front again. */
    reconsider: () => {
      retries.clear();
      const running = active && jobs.get(active.id);
      if (!isOnline() || (running && awaitsUnmetered(running)))
        active?.stop.abort();
      advance();
    },
  };
};
