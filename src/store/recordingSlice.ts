import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type Recording = {
  trackId: string;
  state: 'recording' | 'paused';
  isSimulated: boolean;
  distanceM: number;
  ascentM: number;
  /** Up to the last kept fix, which came at `keptAt` by the phone's clock. */
  durationMs: number;
  keptAt: number | null;
  /** Why the latest points are not on disk yet. */
  saveError: string | null;
};

export const liveDurationMs = ({durationMs, keptAt}: Recording, now: number) =>
  durationMs + Math.max(now - (keptAt ?? now), 0);

const initialState: {current: Recording | null} = {current: null};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    showRecording: (_, {payload}: PayloadAction<Recording | null>) => ({
      current: payload,
    }),
  },
});

export const {showRecording} = recordingSlice.actions;
