import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {DownloadJob} from '@/model/downloads/types';

type Downloads = {
  /** Oldest first; null until the list has been read. */
  jobs: DownloadJob[] | null;
  /** The list could not be read. */
  hasFailed: boolean;
  /** How often in this run the tile database has been found damaged. */
  damageCount: number;
  /** The downloads that were kept when it was last rebuilt in this run. */
  keptCount: number | null;
  /** Tiles are not getting through, whatever the system says of the connection. */
  isCutOff: boolean;
  /** A first launch opened the sample, since no map could be had. */
  isSampleUnasked: boolean;
};

const initialState: Downloads = {
  jobs: null,
  hasFailed: false,
  damageCount: 0,
  keptCount: null,
  isCutOff: false,
  isSampleUnasked: false,
};

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    changeDownloads: (state, {payload}: PayloadAction<Partial<Downloads>>) => ({
      ...state,
      ...payload,
    }),
    noteDamage: state => void state.damageCount++,
  },
});

export const {changeDownloads, noteDamage} = downloadsSlice.actions;

export const selectHasSignal = (state: {
  status: {isOnline: boolean};
  downloads: Downloads;
}) => state.status.isOnline && !state.downloads.isCutOff;
