// SEAM(tiles)
import {createSlice} from '@reduxjs/toolkit';

const initialState: object = {};
export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {},
});
