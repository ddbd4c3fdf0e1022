import {areaName, highestIn} from '@/model/downloads/areaName';
import {createDownloader} from '@/model/downloads/createDownloader';
import {settledStates} from '@/model/downloads/jobList';
import type {DownloadPlan} from '@/model/downloads/types';
import {OPEN_FREE_MAP} from '@/model/landmarks/sources';
import {tileOfKey} from '@/model/tiles/address';
import {createJobStore} from '@/persistence/tiles/createJobStore';
import {showError} from '@/runtime/notices';
import {tileDatabase, tiles, tileStore} from '@/runtime/tiles';
import {newId} from '@/services/ids/newId';
import {holdAwake} from '@/services/screen/holdAwake';
import {store, watchState} from '@/store';
import {listDownloads} from '@/store/downloadsSlice';
import {i18n} from '@/translations/i18n';

let isHoldingAwake = false;

export const downloader = createDownloader({
  tiles,
  store: tileStore,
  jobStore: createJobStore(tileDatabase),
  isOnline: () => store.getState().status.isOnline,
  onChange: jobs => store.dispatch(listDownloads(jobs)),
  onBusy: isBusy => {
    // A browser drops the hold when the page is hidden.
    const isWanted = isBusy && store.getState().status.isForeground;
    if (isWanted !== isHoldingAwake) holdAwake('downloads', isWanted);
    isHoldingAwake = isWanted;
  },
});

/** An area goes by its coordinates until its highest peak is known. */
export const downloadArea = async (plan: DownloadPlan) => {
  const [id, firstName] = [newId(), areaName(plan.blocks)];
  await downloader.add(id, firstName, plan);
  const nameByPeak = async () => {
    const found = await highestIn(tiles, plan.blocks);
    const job = store.getState().downloads.jobs?.find(each => each.id === id);
    if (!found || job?.name !== firstName) return;
    const peak = found.name[i18n.language === 'ja' ? 'ja' : 'en'];
    await downloader.rename(id, i18n.t('downloads.around', {peak}));
  };
  nameByPeak().catch(showError);
};

/** The finest trail tiles that downloads hold. Read them through `tileSource`. */
export const storedTrailTiles = async () => {
  const {id, maxZoom} = OPEN_FREE_MAP;
  const held = await tileStore.heldTiles(id, maxZoom);
  return held.map(({key, storedAt}) => ({tile: tileOfKey(key), storedAt}));
};

/** Called when a download has stopped, for any reason, or has been deleted. */
export const onDownloadsSettled = (listener: () => void) =>
  watchState(({downloads}) => settledStates(downloads.jobs ?? []), listener);

/** Called once at start-up. */
export const startDownloads = () => {
  watchState(state => state.status.isOnline, downloader.reconsider);
  watchState(state => state.status.isForeground, downloader.reconsider);
  downloader.start().catch(showError);
};
