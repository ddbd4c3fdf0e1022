import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Progress} from '@/model/guidance/types';

export type Guidance = {
  targetId: string;
  name: string;
  isLine: boolean;
  isReversed: boolean;
  isSimulated: boolean;
  remainingM: number;
  /** Null until the first usable fix. */
  progress: Progress | null;
  /** Null where the heights are not known. */
  ascentLeftM: number | null;
  timeLeftMs: number;
};

const initialState: {current: Guidance | null} = {current: null};

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    showGuidance: (_, {payload}: PayloadAction<Guidance | null>) => ({
      current: payload,
    }),
  },
});

export const {showGuidance} = guidanceSlice.actions;
