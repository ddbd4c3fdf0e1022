import {createAction, createSlice} from '@reduxjs/toolkit';

import {
  isNavigating,
  needsFixes,
  NO_POSITION,
  type Guidance,
  type Recording,
  type TripState,
} from '@/model/trip/state';
import type {AppState} from '@/store';

/** The trip owns this state, and the store only mirrors it for screens. */
export const showTrip =
  createAction<Omit<TripState, 'isForeground'>>('trip/show');

export const positionSlice = createSlice({
  name: 'position',
  initialState: NO_POSITION,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(showTrip, (_, {payload}) => payload.position),
});

export const recordingSlice = createSlice({
  name: 'recording',
  initialState: {current: null as Recording | null},
  reducers: {},
  extraReducers: builder =>
    builder.addCase(showTrip, (state, {payload}) => {
      state.current = payload.recording;
    }),
});

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState: {current: null as Guidance | null},
  reducers: {},
  extraReducers: builder =>
    builder.addCase(showTrip, (state, {payload}) => {
      state.current = payload.guidance;
    }),
});

export const selectIsNavigating = ({guidance}: AppState) =>
  isNavigating(guidance.current);

export const selectNeedsFixes = ({position, recording, guidance}: AppState) =>
  needsFixes({
    position,
    recording: recording.current,
    guidance: guidance.current,
  });
