// SEAM(trip)
import {createSlice} from '@reduxjs/toolkit';

const initialState: {current: {targetId: string; remainingM: number} | null} = {
  current: null,
};
export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {},
});
