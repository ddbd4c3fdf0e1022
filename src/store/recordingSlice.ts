// SEAM(trip)
import {createSlice} from '@reduxjs/toolkit';

const initialState: {
  current: {
    trackId: string;
    state: 'recording' | 'paused';
    distanceM: number;
    ascentM: number;
    durationMs: number;
  } | null;
} = {current: null};
export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {},
});
