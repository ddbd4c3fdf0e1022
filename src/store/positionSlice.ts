import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Fix} from '@/model/recording/types';
import type {Access} from '@/services/location/types';

type PositionState = Omit<Access, 'permission'> & {
  fix: Fix | null;
  /** From true north; null with no compass. */
  headingDeg: number | null;
  /** `unknown` until it has been read at start-up. */
  permission: 'unknown' | Access['permission'];
  /** Watched only during a recording or navigation. */
  signal: 'waiting' | 'good' | 'poor' | 'lost';
  /** While there is one, `fix` comes from it and the receiver is off. */
  simulation: {isStraying: boolean} | null;
};

const initialState: PositionState = {
  fix: null,
  headingDeg: null,
  permission: 'unknown',
  isPrecise: true,
  hasGps: true,
  signal: 'waiting',
  simulation: null,
};

export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    changePosition: (
      state,
      {payload}: PayloadAction<Partial<PositionState>>,
    ) => {
      Object.assign(state, payload);
    },
  },
});

export const {changePosition} = positionSlice.actions;
