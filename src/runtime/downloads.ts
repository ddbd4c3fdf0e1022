import {createDownloader} from '@/model/downloads/createDownloader';
import {createJobStore} from '@/persistence/tiles/createJobStore';
import {showError} from '@/runtime/notices';
import {tileDatabase, tiles, tileStore} from '@/runtime/tiles';
import {holdAwake} from '@/services/screen/holdAwake';
import {store, watchState} from '@/store';
import {listDownloads} from '@/store/downloadsSlice';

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

/** Called once at start-up. */
export const startDownloads = () => {
  watchState(state => state.status.isOnline, downloader.reconsider);
  watchState(state => state.status.isForeground, downloader.reconsider);
  downloader.start().catch(showError);
};
