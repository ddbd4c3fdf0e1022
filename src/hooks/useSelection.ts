import {useCallback, useState} from 'react';

import {useItems} from '@/hooks/useRecords';
import {outermost} from '@/model/records/tree';
import type {ItemSummary} from '@/model/records/types';
import {showError} from '@/runtime/notices';
import {moveItems} from '@/runtime/recordEdits';
import {records} from '@/runtime/records';

type Chosen = ReadonlyMap<string, ItemSummary>;

const withAll = (old: Chosen | undefined, items: ItemSummary[]): Chosen =>
  new Map([...(old ?? []), ...items.map(item => [item.id, item] as const)]);

/** The rows that the user has ticked. `chosen` is undefined unless selecting. */
export const useSelection = (search: string) => {
  const [chosen, setChosen] = useState<Chosen>();
  const {value: folders = []} = useItems({kinds: ['folder']});
  const ticked = [...(chosen?.values() ?? [])];
  const items = outermost(ticked, folders);

  /** All that the search finds, or else all beside the ticked rows. */
  const findAll = async () => {
    if (search) return records.list({nameContains: search});
    const parents = new Set(
      ticked.length ? ticked.map(i => i.folderId) : [null],
    );
    const lists = [...parents].map(folderId => records.list({folderId}));
    return (await Promise.all(lists)).flat();
  };

  return {
    chosen,
    /** Less those that a ticked folder takes along anyway. */
    items,
    toggle: useCallback(
      (item: ItemSummary) =>
        setChosen(old =>
          old?.has(item.id)
            ? new Map([...old].filter(([id]) => id !== item.id))
            : withAll(old, [item]),
        ),
      [],
    ),
    selectAll: () =>
      void findAll().then(
        all => setChosen(old => old && withAll(old, all)),
        showError,
      ),
    /** Tells whether it worked. */
    moveTo: (folderId: string | null) =>
      moveItems(items, folderId).then(
        () => true,
        error => void showError(error),
      ),
    end: useCallback(() => setChosen(undefined), []),
  };
};
