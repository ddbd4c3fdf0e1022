import {useCallback} from 'react';

import {useAsync} from '@/hooks/useAsync';
import {useAppSelector} from '@/hooks/useStore';
import {findGapsToFetch} from '@/model/downloads/findGaps';
import {settledStates} from '@/model/downloads/jobList';
import type {DownloadPlan} from '@/model/downloads/types';
import {
  downloadArea,
  downloadAs,
  downloader,
  loadDownloads,
} from '@/runtime/downloads';
import {showError} from '@/runtime/notices';
import {tiles, tileStore} from '@/runtime/tiles';

const ACTIONS = {
  ...downloader,
  downloadArea,
  downloadAs,
  loadDownloads,
  showError,
};

export const useDownloader = () => ACTIONS;

/** Changes whenever a download starts, stops or goes. */
const useSettledStates = () =>
  useAppSelector(({downloads}) => settledStates(downloads.jobs ?? []));

/** What downloads take and may still take. */
export const useStorage = () => {
  const version = useSettledStates();
  const listedBytes = useAppSelector(({downloads}) =>
    (downloads.jobs ?? []).reduce((sum, job) => sum + job.bytes, 0),
  );
  return useAsync(
    useCallback(async () => {
      void [version, listedBytes];
      const {downloadBytes} = await tileStore.usage();
      return {downloadBytes, roomBytes: await tileStore.roomBytes()};
    }, [version, listedBytes]),
  ).value;
};

/**
 * Reads the disk for a memoised plan, and again when the downloads change. With
 * `toFetch`, the size is that of filling the gaps at that plan's detail.
 */
export const useGaps = (plan: DownloadPlan, toFetch = plan) => {
  const version = useSettledStates();
  return useAsync(
    useCallback(
      job => {
        void version;
        return findGapsToFetch(tiles, plan, toFetch, job);
      },
      [plan, toFetch, version],
    ),
  );
};
