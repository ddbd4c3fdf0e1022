import {areaName, highestIn} from '@/model/downloads/areaName';
import {createDownloader} from '@/model/downloads/createDownloader';
import {settledStates} from '@/model/downloads/jobList';
import type {DownloadPlan} from '@/model/downloads/types';
import {createJobStore} from '@/persistence/tiles/createJobStore';
import {showError, showNotice} from '@/runtime/notices';
import {tileDatabase, tiles, tileStore} from '@/runtime/tiles';
import {openFileStore} from '@/services/files/openFileStore';
import {newId} from '@/services/ids/newId';
import {holdAwake} from '@/services/screen/holdAwake';
import {store, watchState} from '@/store';
import {changeDownloads} from '@/store/downloadsSlice';
import {i18n} from '@/translations/i18n';

let isHoldingAwake = false;

export const downloader = createDownloader({
  tiles,
  store: tileStore,
  jobStore: createJobStore(tileDatabase, openFileStore('downloads')),
  isOnline: () => store.getState().status.isOnline,
  isMetered: () => store.getState().status.isMetered,
  onChange: jobs => store.dispatch(changeDownloads({jobs, hasFailed: false})),
  onRebuilt: ({length: count}) => {
    // A new store starts unindexed too, and that is no news.
    if (count === 0 && store.getState().downloads.damageCount === 0) return;
    store.dispatch(changeDownloads({keptCount: count}));
    showNotice(i18n.t('downloads.rebuilt', {kept: count}));
  },
  onBusy: isBusy => {
    // A browser drops the hold when the page is hidden.
    const isWanted = isBusy && store.getState().status.isForeground;
    if (isWanted !== isHoldingAwake) holdAwake('downloads', isWanted);
    isHoldingAwake = isWanted;
  },
});

/** `bytes` is what has to be fetched, where some of the plan is stored. */
export const downloadAs = (name: string, plan: DownloadPlan, bytes?: number) =>
  downloader.add(newId(), name, plan, bytes);

/** An area goes by its coordinates until its highest peak is known. */
export const downloadArea = async (plan: DownloadPlan) => {
  const id = newId();
  const nameNow = () =>
    store.getState().downloads.jobs?.find(job => job.id === id)?.name;
  await downloader.add(id, areaName(plan.blocks), plan);
  const firstName = nameNow();
  const nameByPeak = async () => {
    const found = await highestIn(tiles, plan.blocks);
    if (!found || nameNow() !== firstName) return;
    const peak = found.name[i18n.language === 'ja' ? 'ja' : 'en'];
    const name = downloader.nameFor(i18n.t('downloads.around', {peak}));
    await downloader.rename(id, name);
  };
  nameByPeak().catch(showError);
};

/** Called when a download has stopped, for any reason, or has been deleted or rebuilt. */
export const onDownloadsSettled = (listener: () => void) =>
  watchState(
    ({downloads}) =>
      `${downloads.keptCount} ${settledStates(downloads.jobs ?? [])}`,
    listener,
  );

export const loadDownloads = () =>
  downloader.start().catch(error => {
    store.dispatch(changeDownloads({hasFailed: true}));
    showError(error);
  });

/** Called once at start-up. */
export const startDownloads = () => {
  watchState(state => state.status.isOnline, downloader.reconsider);
  watchState(state => state.status.isMetered, downloader.reconsider);
  watchState(state => state.status.isForeground, downloader.reconsider);
  watchState(
    state => state.downloads.damageCount,
    () => void downloader.recover().catch(showError),
  );
  void loadDownloads();
};
