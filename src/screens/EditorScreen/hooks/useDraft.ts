import {useMemo, useState} from 'react';

import {useLatest} from '@/hooks/useLatest';
import {useFoundLegs} from '@/hooks/useRouting';
import type {Draft, VertexRef} from '@/model/records/draft';
import {
  legsToSearch,
  renewLegs,
  withFoundLegs,
} from '@/model/records/waypoints';

const MAX_UNDO_STEPS = 100;

/**
 * A draft with its history. Selecting a vertex is not a step of its own, and
 * neither is finding a route's leg along the trails.
 */
export const useDraft = (start: () => Draft, followsTrails: boolean) => {
  const [{draft, past, steps}, setHistory] = useState(() => ({
    draft: start(),
    past: [] as Draft[],
    steps: 0,
  }));
  const found = useFoundLegs(useMemo(() => legsToSearch(draft), [draft]));
  const latestFound = useLatest(found);
  return {
    draft: useMemo(() => withFoundLegs(draft, found), [draft, found]),
    isChanged: steps > 0,
    canUndo: past.length > 0,
    change: (edit: (draft: Draft) => Draft) =>
      setHistory(old => {
        const before = withFoundLegs(old.draft, latestFound.current);
        const next = edit(before);
        if (next === before) return old;
        return {
          draft: renewLegs(next, followsTrails),
          past: [...old.past, before].slice(-MAX_UNDO_STEPS),
          steps: old.steps + 1,
        };
      }),
    select: (selected?: VertexRef) =>
      setHistory(old => {
        // A handle on the map may be older than the draft.
        const isThere =
          !selected || old.draft.paths[selected.path]?.vertices[selected.index];
        return isThere ? {...old, draft: {...old.draft, selected}} : old;
      }),
    undo: () =>
      setHistory(old => {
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
