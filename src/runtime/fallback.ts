import {createSelector} from '@reduxjs/toolkit';

import type {FallbackPorts} from '@/model/downloads/fallback';
import {createLeftOutLog} from '@/model/downloads/leftOutLog';
import {storedGroundOf} from '@/model/downloads/storedBlocks';
import {tileSource} from '@/runtime/tiles';
import {store, type AppState} from '@/store';
import {selectHasSignal} from '@/store/downloadsSlice';

const selectStoredGround = createSelector(
  (state: AppState) => state.downloads.jobs,
  jobs => storedGroundOf(jobs ?? []),
);

export const leftOutLog = createLeftOutLog();

export const fallbackPorts: FallbackPorts = {
  source: tileSource,
  isStored: tile => selectStoredGround(store.getState())(tile),
  hasSignal: () => selectHasSignal(store.getState()),
  report: leftOutLog.report,
};
