import {createNanoEvents} from 'nanoevents';

const GATHER_MS = 300;
const FIRST_RETRY_MS = 1_000;
const LAST_RETRY_MS = 15_000;
/** Misses for this long, with no answer among them, mean that there is no signal. */
const CUT_OFF_MS = 2_500;

/**
 * Tells the map when painting its missing tiles again may do some good, and
 * `setCutOff` whether tiles get through: a phone may be connected in name only.
 */
export const createArrivals = (setCutOff: (isCutOff: boolean) => void) => {
  const events = createNanoEvents<{arrived(): void}>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;
  let retryMs = FIRST_RETRY_MS;
  let missingSince: number | undefined;
  const laterTimers = new Map<number, ReturnType<typeof setTimeout>>();
  const hasListeners = () => !!events.events.arrived?.length;

  const announceWithin = (delayMs: number) => {
    if (Date.now() + delayMs >= dueAt) return;
    clearTimeout(timer);
    dueAt = Date.now() + delayMs;
    timer = setTimeout(() => {
      dueAt = Infinity;
      events.emit('arrived');
    }, delayMs);
  };

  return {
    listen: (listener: () => void) => {
      const stop = events.on('arrived', listener);
      return () => {
        stop();
        if (hasListeners()) return;
        laterTimers.forEach(later => clearTimeout(later));
        laterTimers.clear();
      };
    },
    announce: () => announceWithin(GATHER_MS),
    /** For an answer that will be worth asking for again by then. */
    announceAfter: (delayMs: number) => {
      if (laterTimers.has(delayMs) || !hasListeners()) return;
      const announce = () => {
        laterTimers.delete(delayMs);
        announceWithin(GATHER_MS);
      };
      laterTimers.set(delayMs, setTimeout(announce, delayMs));
    },
    /** The network works, so the next miss is tried again soon. */
    noteAnswer: () => {
      retryMs = FIRST_RETRY_MS;
      missingSince = undefined;
      setCutOff(false);
    },
    /** A tile could not be had: try again, less often the longer that lasts. */
    noteMiss: () => {
      missingSince ??= Date.now();
      if (Date.now() - missingSince >= CUT_OFF_MS) setCutOff(true);
      if (dueAt !== Infinity) return;
      announceWithin(retryMs);
      retryMs = Math.min(LAST_RETRY_MS, retryMs * 2);
    },
  };
};

export type Arrivals = ReturnType<typeof createArrivals>;
