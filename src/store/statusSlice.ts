import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type Status = {
  /** Unknown counts as offline. */
  isOnline: boolean;
  /** Large transfers wait for the user's word while this is set. */
  isMetered: boolean;
  isForeground: boolean;
  /** The records may hold part of a file, which is yet to be kept or dropped. */
  isImporting: boolean;
  /** The snackbar's text. */
  notice: string | null;
  /** How far down the window the map in front ends; the snackbar stays above. */
  noticeFloor: number | null;
};

const initialState: Status = {
  isOnline: false,
  isMetered: false,
  isForeground: true,
  isImporting: false,
  notice: null,
  noticeFloor: null,
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    changeStatus: (state, {payload}: PayloadAction<Partial<Status>>) => {
      Object.assign(state, payload);
    },
  },
});

export const {changeStatus} = statusSlice.actions;
