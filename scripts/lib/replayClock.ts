import type {Clock} from '@/model/trip/types';

const FIX_INTERVAL_MS = 1000;
/** A fix dated up to this much before the clock only came late. */
const LATE_MS = 60_000;
/** A longer leap between two fixes is a wrong date, not a silence. */
const LONGEST_SILENCE_MS = 7 * 86_400_000;

const isWithin = (ms: number, least: number) =>
  ms >= least && ms < LONGEST_SILENCE_MS;

/**
 * The clock of a phone that received a file's fixes. It starts at the first
 * one's date and only runs forward, whatever dates the receiver then gives.
 */
export const createReplayClock = (startTime: number) => {
  let now = startTime;
  let lastDate = startTime;
  let timers: {dueAt: number; resume(): void}[] = [];

  const clock: Clock = {
    now: () => now,
    elapsedMs: () => now - startTime,
    wait: ms =>
      new Promise(resume => void timers.push({dueAt: now + ms, resume})),
  };

  /** Moves on to when the fix with this date came. */
  const advanceTo = async (date: number) => {
    const sinceLastMs = date - lastDate;
    lastDate = date;
    if (isWithin(date - now, -LATE_MS)) now = Math.max(now, date);
    else now += isWithin(sinceLastMs, 0) ? sinceLastMs : FIX_INTERVAL_MS;
    const due = timers.filter(({dueAt}) => dueAt <= now);
    timers = timers.filter(({dueAt}) => dueAt > now);
    for (const {resume} of due) resume();
  };

  return {clock, advanceTo};
};
