// SEAM(account)
import {createSlice} from '@reduxjs/toolkit';

const initialState: object = {};
export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {},
});
