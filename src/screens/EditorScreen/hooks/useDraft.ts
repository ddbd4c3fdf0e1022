import {useMemo, useState} from 'react';

import PQueue from 'p-queue';

import {useLatest} from '@/hooks/useLatest';
import {useFoundLegs} from '@/hooks/useRouting';
import type {Draft, VertexRef} from '@/model/records/draft';
import {
  legsToSearch,
  renewLegs,
  withFoundLegs,
} from '@/model/records/waypoints';

const MAX_UNDO_STEPS = 100;

type Edit = (draft: Draft) => Draft;
type History = {draft: Draft; past: Draft[]; steps: number};

/**
 * A draft with its history. Selecting a vertex is not a step of its own, and
 * neither is finding a route's leg along the trails.
 */
export const useDraft = (start: () => Draft, followsTrails: boolean) => {
  const [{draft, past, steps}, setHistory] = useState<History>(() => ({
    draft: start(),
    past: [],
    steps: 0,
  }));
  const found = useFoundLegs(useMemo(() => legsToSearch(draft), [draft]));
  const latestFound = useLatest(found);
  // A tap waits for its tiles, and whatever comes after it waits its turn.
  const [queue] = useState(() => new PQueue({concurrency: 1}));
  const [waiting, setWaiting] = useState(0);
  const inTurn = (step: (old: History) => History) =>
    void queue.add(async () => setHistory(step));

  const applying = (edit: Edit) => (old: History) => {
    const before = withFoundLegs(old.draft, latestFound.current);
    const next = edit(before);
    if (next === before) return old;
    return {
      draft: renewLegs(next, followsTrails),
      past: [...old.past, before].slice(-MAX_UNDO_STEPS),
      steps: old.steps + 1,
    };
  };

  return {
    draft: useMemo(() => withFoundLegs(draft, found), [draft, found]),
    isChanged: steps > 0,
    canUndo: past.length > 0,
    /** An edit has been asked for, and is not in the draft yet. */
    isBehind: waiting > 0,
    change: (edit: Edit) => inTurn(applying(edit)),
    changeWhenReady: (prepare: () => Promise<Edit>) => {
      setWaiting(count => count + 1);
      void queue.add(async () => {
        setHistory(applying(await prepare()));
        setWaiting(count => count - 1);
      });
    },
    select: (selected?: VertexRef) =>
      inTurn(old => {
        // A handle on the map may be older than the draft.
        const isThere =
          !selected || old.draft.paths[selected.path]?.vertices[selected.index];
        return isThere ? {...old, draft: {...old.draft, selected}} : old;
      }),
    undo: () =>
      inTurn(old => {
        const before = old.past.at(-1);
        if (!before) return old;
        return {
          draft: before,
          past: old.past.slice(0, -1),
          steps: old.steps - 1,
        };
      }),
  };
};
