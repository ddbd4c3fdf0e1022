/** Work that follows sooner than this belongs to the same screen. */
const IDLE_AFTER_MS = 400;

type Task = {run: () => void; deadline?: ReturnType<typeof setTimeout>};

/** Puts tasks off until tracked work has paused, then runs one to a turn of the event loop. */
export const createIdleQueue = () => {
  const waiting = new Set<Task>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let underWay = 0;

  const start = (task: Task) => {
    waiting.delete(task);
    clearTimeout(task.deadline);
    task.run();
  };

  const bookTurn = (ms: number) => {
    clearTimeout(timer);
    timer =
      underWay === 0 && waiting.size > 0 ? setTimeout(takeTurn, ms) : undefined;
  };

  const takeTurn = () => {
    const [next] = waiting;
    if (next) start(next);
    bookTurn(0);
  };

  return {
    track: <Result>(work: Promise<Result>) => {
      underWay++;
      bookTurn(IDLE_AFTER_MS);
      return work.finally(() => {
        underWay--;
        bookTurn(IDLE_AFTER_MS);
      });
    },
    /** Resolves in a pause, or after `patienceMs` if none comes. */
    turn: (patienceMs?: number) =>
      new Promise<void>(run => {
        const task: Task = {run};
        if (patienceMs !== undefined)
          task.deadline = setTimeout(start, patienceMs, task);
        waiting.add(task);
        if (timer === undefined) bookTurn(IDLE_AFTER_MS);
      }),
  };
};

export type IdleQueue = ReturnType<typeof createIdleQueue>;
