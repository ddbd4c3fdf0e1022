import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {DownloadJob} from '@/model/downloads/types';

/** Oldest first; null until the list has been read. */
const initialState: {jobs: DownloadJob[] | null} = {jobs: null};

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    listDownloads: (_, {payload}: PayloadAction<DownloadJob[]>) => ({
      jobs: payload,
    }),
  },
});

export const {listDownloads} = downloadsSlice.actions;
