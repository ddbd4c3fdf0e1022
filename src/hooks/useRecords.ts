import {useCallback, useEffect, useState} from 'react';

import type {RecordQuery} from '@/model/records/RecordStore';
import {records} from '@/runtime/records';

export type Stored<Value> = {
  value?: Value;
  error?: unknown;
  /** Until `read` first answers. `value` is meanwhile the last one's. */
  isLoading: boolean;
};

/** Runs `read`, which must be memoised, now and after each change of records. */
export const useStored = <Value>(read: () => Promise<Value>): Stored<Value> => {
  const [answer, setAnswer] = useState<{
    read?: unknown;
    value?: Value;
    error?: unknown;
  }>({});

  useEffect(() => {
    let latest = 0;
    const refresh = () => {
      const turn = ++latest;
      read().then(
        value => turn === latest && setAnswer({read, value}),
        error => turn === latest && setAnswer({read, error}),
      );
    };
    refresh();
    const stop = records.onChange(refresh);
    return () => {
      latest++;
      stop();
    };
  }, [read]);

  const {value, error} = answer;
  return {value, error, isLoading: answer.read !== read};
};

/** Once loaded, no value means that the item has been deleted. */
export const useItem = (id: string) =>
  useStored(useCallback(() => records.get(id), [id]));

export const useItems = (query: RecordQuery = {}) => {
  const key = JSON.stringify(query);
  return useStored(useCallback(() => records.list(JSON.parse(key)), [key]));
};
