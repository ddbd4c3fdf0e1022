import {isAccurate, type Fix} from '@/model/recording/types';
import {needsFixes, type Position, type SharedState} from '@/model/trip/state';
import type {TripPorts} from '@/model/trip/types';

const SILENCE_MS = 15_000;
/** A receiver that starts with no network takes about a minute. */
const FIRST_FIX_MS = 120_000;
/** One poor fix among good ones is no news. */
const POOR_FIXES = 3;
const HELD_UP_MS = 2000;
/** The wake lock in expo-location's patch must outlast this. */
const WARNING_INTERVAL_MS = 300_000;

/** Judges the signal while a trip needs fixes, and warns when it fails. */
export const createSignalWatch = (
  {clock, announcer, onError}: TripPorts,
  state: SharedState,
) => {
  let heardAt = 0;
  let warnedAt = -Infinity;
  let warningDueAt = Infinity;
  let poorFixes = 0;
  let isListening = false;

  const warnIfDue = () => {
    const now = clock.elapsedMs();
    const dueAt = Math.max(warningDueAt, warnedAt + WARNING_INTERVAL_MS);
    if (now < dueAt || !needsFixes(state.get())) return;
    warnedAt = now;
    warningDueAt = Infinity;
    announcer.warnOfNoSignal().catch(onError);
  };

  /** Soon after another warning, this one waits, and a good fix cancels it. */
  const warn = () => {
    warningDueAt = clock.elapsedMs();
    warnIfDue();
  };

  const report = (signal: Position['signal']) => {
    const before = state.get().position.signal;
    if (signal === 'good') warningDueAt = Infinity;
    if (signal === before) return;
    state.changePosition({signal});
    if (before === 'good' && signal !== 'waiting') warn();
  };

  const listenForSilence = async () => {
    isListening = true;
    try {
      while (needsFixes(state.get())) {
        const leftMs = Math.ceil(heardAt + SILENCE_MS - clock.elapsedMs());
        if (leftMs <= 0) report('lost');
        warnIfDue();
        const waitMs = leftMs > 0 ? leftMs : SILENCE_MS;
        const dueAt = clock.elapsedMs() + waitMs;
        await clock.wait(waitMs);
        // The app itself was held up, and fixes may be waiting behind this timer.
        if (clock.elapsedMs() - dueAt > HELD_UP_MS)
          await clock.wait(HELD_UP_MS);
      }
    } finally {
      isListening = false;
    }
  };

  state.watch(needsFixes, () => {
    poorFixes = 0;
    heardAt = clock.elapsedMs();
    warningDueAt = heardAt + FIRST_FIX_MS;
    report('waiting');
    if (!isListening) listenForSilence().catch(onError);
  });

  return {
    warn,
    hear(fixes: readonly Fix[]) {
      heardAt = clock.elapsedMs();
      for (const fix of fixes) poorFixes = isAccurate(fix) ? 0 : poorFixes + 1;
      const wasGood = state.get().position.signal === 'good';
      report(poorFixes < (wasGood ? POOR_FIXES : 1) ? 'good' : 'poor');
    },
  };
};
