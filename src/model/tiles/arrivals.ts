import {createNanoEvents} from 'nanoevents';

const GATHER_MS = 300;
const FIRST_RETRY_MS = 1_000;
const LAST_RETRY_MS = 15_000;

/** Tells the map when painting its missing tiles again may do some good. */
export const createArrivals = () => {
  const events = createNanoEvents<{arrived(): void}>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;
  let retryMs = FIRST_RETRY_MS;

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
    listen: (listener: () => void) => events.on('arrived', listener),
    announce: () => announceWithin(GATHER_MS),
    /** The network works, so the next miss is tried again soon. */
    noteAnswer: () => void (retryMs = FIRST_RETRY_MS),
    /** A tile could not be had: try again, less often the longer that lasts. */
    noteMiss: () => {
      if (dueAt !== Infinity) return;
      announceWithin(retryMs);
      retryMs = Math.min(LAST_RETRY_MS, retryMs * 2);
    },
  };
};

export type Arrivals = ReturnType<typeof createArrivals>;
