import {useCallback, useState} from 'react';

import {useStored} from '@/hooks/useRecords';
import {findRows, readTreeRows, type TreeRow} from '@/model/records/tree';
import {records} from '@/runtime/records';

const PAGE_ROWS = 50;

/** Folders made or imported since the app started are open at first. */
const STARTED_AT = Date.now();

/** The tree, or what a search finds, read as far as the user has scrolled. */
export const useTreeRows = (search: string) => {
  const [expanded, setExpanded] = useState<Record<string, boolean>>({});
  const [page, setPage] = useState({search, limit: PAGE_ROWS});
  const limit = page.search === search ? page.limit : PAGE_ROWS;

  const {value: rows, error} = useStored(
    useCallback(async (): Promise<TreeRow[]> => {
      if (!search) {
        return readTreeRows(
          records,
          folder => expanded[folder.id] ?? folder.createdAt >= STARTED_AT,
          limit,
        );
      }
      return findRows(records, search, limit);
    }, [search, expanded, limit]),
  );

  return {
    rows,
    error,
    expand: useCallback(
      (ids: string[], isExpanded: boolean) =>
        setExpanded(old => ({
          ...old,
          ...Object.fromEntries(ids.map(id => [id, isExpanded])),
        })),
      [],
    ),
    readMore: () => {
      if (rows?.length === limit) setPage({search, limit: limit * 2});
    },
  };
};
