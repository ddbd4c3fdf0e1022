import {useCallback, useEffect, useReducer} from 'react';

import {useAsync} from '@/hooks/useAsync';
import type {Job} from '@/model/async/pacer';
import type {RecordQuery} from '@/model/records/RecordStore';
import {records} from '@/runtime/records';

export type Stored<Value> = {
  /** The latest answer, which stays while the next one is read. */
  value?: Value;
  error?: unknown;
  /** Only while there is nothing to show. */
  isLoading: boolean;
};

/** Runs `read`, which must be memoised, now and after each change of records. */
export const useStored = <Value>(
  read: (job: Job) => Promise<Value>,
): Stored<Value> => {
  const [changes, countChange] = useReducer(count => count + 1, 0);
  useEffect(() => records.onChange(countChange), []);
  const {value, error, isLoading} = useAsync(
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a change makes the answer stale
    useCallback(({signal}) => read({signal}), [read, changes]),
  );
  return {value, error, isLoading: isLoading && value === undefined};
};

/** Once loaded, no value means that the item has been deleted. */
export const useItem = (id: string) =>
  useStored(useCallback(() => records.get(id), [id]));

export const useItems = (query: RecordQuery = {}) => {
  const key = JSON.stringify(query);
  return useStored(useCallback(() => records.list(JSON.parse(key)), [key]));
};
