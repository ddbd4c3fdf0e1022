import {useState} from 'react';

import type {Draft, VertexRef} from '@/model/records/draft';

const MAX_UNDO_STEPS = 100;

/** A draft with its history. Selecting a vertex is not a step of its own. */
export const useDraft = (start: () => Draft) => {
  const [{draft, past, steps}, setHistory] = useState(() => ({
    draft: start(),
    past: [] as Draft[],
    steps: 0,
  }));
  return {
    draft,
    isChanged: steps > 0,
    canUndo: past.length > 0,
    change: (edit: (draft: Draft) => Draft) =>
      setHistory(old => {
        const next = edit(old.draft);
        if (next === old.draft) return old;
        return {
          draft: next,
          past: [...old.past, old.draft].slice(-MAX_UNDO_STEPS),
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
