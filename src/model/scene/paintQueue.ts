import {mercatorX, mercatorY} from '@/model/geo/mercator';
import type {LatLon, TileId} from '@/model/geo/types';

/** Enough that one tile is drawn while others wait for the disk. */
const AT_ONCE = 4;

/** A tile that takes longer is waiting on the network, and holds up no other. */
const PATIENCE_MS = 120;

export type PaintJob = {
  tile: TileId;
  /** Lower ranks go first, whatever their distance. */
  rank?: number;
  signal: AbortSignal;
};

type Waiting = PaintJob & {start: () => void};

/** Starts tiles nearest the centre first, one to a turn of the event loop. */
export const createPaintQueue = () => {
  const waiting = new Set<Waiting>();
  let centre = [0, 0];
  let running = 0;
  let isTurnBooked = false;

  const orderOf = ({tile: {z, x, y}, rank = 0}: PaintJob) => {
    const across = Math.abs((x + 0.5) / 2 ** z - centre[0]);
    const down = (y + 0.5) / 2 ** z - centre[1];
    return 2 * rank + Math.hypot(Math.min(across, 1 - across), down);
  };

  const takeTurn = () => {
    isTurnBooked = false;
    if (waiting.size === 0) return;
    const next = [...waiting].reduce((a, b) =>
      orderOf(b) < orderOf(a) ? b : a,
    );
    waiting.delete(next);
    running++;
    next.start();
    bookTurn();
  };

  const bookTurn = () => {
    if (isTurnBooked || running >= AT_ONCE) return;
    isTurnBooked = true;
    setTimeout(takeTurn, 0);
  };

  const runInSlot = async <Result>(work: () => Promise<Result>) => {
    let isHeld = true;
    const release = () => {
      if (!isHeld) return;
      isHeld = false;
      clearTimeout(timer);
      running--;
      bookTurn();
    };
    const timer = setTimeout(release, PATIENCE_MS);
    try {
      return await work();
    } finally {
      release();
    }
  };

  return {
    centreOn: ({lat, lon}: LatLon) => {
      centre = [mercatorX(lon), mercatorY(lat)];
    },
    /** Gives undefined, without running `work`, if cancelled while waiting. */
    run: <Result>(job: PaintJob, work: () => Promise<Result>) =>
      new Promise<Result | undefined>(resolve => {
        const entry = {...job, start: () => resolve(runInSlot(work))};
        waiting.add(entry);
        job.signal.addEventListener('abort', () => {
          if (waiting.delete(entry)) resolve(undefined);
        });
        bookTurn();
      }),
  };
};

export type PaintQueue = ReturnType<typeof createPaintQueue>;
