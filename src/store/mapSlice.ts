import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Camera} from '@/model/scene/types';

type MapState = {
  /** Where the main map was left; null until it has first been shown. */
  camera: Camera | null;
  isFollowing: boolean;
  /** While following. */
  turnsWithHeading: boolean;
  showsGrid: boolean;
};

const initialState: MapState = {
  camera: null,
  isFollowing: false,
  turnsWithHeading: false,
  showsGrid: false,
};

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    changeMap: (state, {payload}: PayloadAction<Partial<MapState>>) => {
      Object.assign(state, payload);
    },
  },
});

export const {changeMap} = mapSlice.actions;
