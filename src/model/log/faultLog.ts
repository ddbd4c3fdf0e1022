import {describeFailure} from '@/model/log/describeFailure';
import type {GapCause} from '@/model/records/types';

/** Of each kind, so that a run of one does not push the others out. */
export const MOST_ENTRIES = 40;
/** A failure within this time of its like is counted with it. */
const REPEAT_MS = 600_000;

export type LogEvent =
  | {kind: 'error'; failure: string}
  | {kind: 'gap'; lengthMs: number; cause: GapCause}
  | {kind: 'restart'; hasScreen: boolean};

export type LogEntry = LogEvent & {time: number; count: number};

type LogPorts = {
  now(): number;
  load(): LogEntry[];
  save(entries: LogEntry[]): void;
};

/** What went wrong, oldest first. It holds no position and no recovery code. */
export const createFaultLog = ({now, load, save}: LogPorts) => {
  let loaded: LogEntry[] | undefined;
  const entries = () => (loaded ??= load());

  const keep = (kept: LogEntry[]) => {
    loaded = kept;
    try {
      save(kept);
    } catch {
      // Often the very fault being logged is a full disk.
    }
  };

  const add = (event: LogEvent) => {
    const alike = entries().filter(({kind}) => kind === event.kind);
    const dropped = alike.length >= MOST_ENTRIES ? alike[0] : undefined;
    keep([
      ...entries().filter(entry => entry !== dropped),
      {...event, time: now(), count: 1},
    ]);
  };

  return {
    entries,
    add,
    addError(error: unknown) {
      const failure = describeFailure(error);
      const same = entries().findLast(
        entry => entry.kind === 'error' && entry.failure === failure,
      );
      if (!same || Math.abs(now() - same.time) > REPEAT_MS) {
        return add({kind: 'error', failure});
      }
      keep(
        entries().map(entry =>
          entry === same ? {...same, count: same.count + 1} : entry,
        ),
      );
    },
    clear: () => keep([]),
  };
};

export type FaultLog = ReturnType<typeof createFaultLog>;
