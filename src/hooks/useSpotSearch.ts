import {useCallback, useEffect, useState} from 'react';

import {useAsync} from '@/hooks/useAsync';
import {useAppSelector} from '@/hooks/useStore';
import type {Job} from '@/model/async/pacer';
import type {LatLon} from '@/model/geo/types';
import {findSpots} from '@/model/search/findSpots';
import {findOwnData, indexer, nameIndex} from '@/runtime/search';

/** While names are being indexed, the list changes no more often than this. */
const REFRESH_MS = 400;

const useIndexChanges = () => {
  const [changes, setChanges] = useState(0);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = indexer.onChange(() => {
      timer ??= setTimeout(() => {
        timer = undefined;
        setChanges(count => count + 1);
      }, REFRESH_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, []);
  return changes;
};

/** Answers at once from what is indexed, and again as the names around `near` arrive. */
export const useSpotSearch = (typed: string, {lat, lon}: LatLon) => {
  const isOnline = useAppSelector(state => state.status.isOnline);
  const changes = useIndexChanges();
  const indexing = useAsync(
    useCallback(
      async ({signal}: Job) => {
        const [isWhole] = await Promise.all([
          indexer.lookAround({lat, lon}, signal),
          indexer.catchUp(),
        ]);
        return {isWhole, isOnline};
      },
      [lat, lon, isOnline],
    ),
  );
  const isIndexing = indexing.isLoading;
  const {value, error, isLoading} = useAsync(
    useCallback(async () => {
      const sources = {index: nameIndex, findOwnData};
      const spots = await findSpots(sources, typed, {lat, lon});
      return {typed, spots, changes, isIndexing};
    }, [typed, lat, lon, changes, isIndexing]),
  );
  return {
    /** Those of the text before, until this one's are found. */
    spots: value?.spots ?? [],
    isForTyped: value?.typed === typed,
    /** More may yet be found. */
    isLooking:
      isIndexing || (isLoading && !!value?.isIndexing) || (!value && !error),
    /** Whether every name around the view could be had. */
    isViewWhole: !!indexing.value?.isWhole,
    error: error ?? indexing.error,
  };
};
