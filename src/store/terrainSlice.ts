// SEAM(heights)
import {createSlice} from '@reduxjs/toolkit';

const initialState: {showsContours: boolean} = {showsContours: false};
export const terrainSlice = createSlice({
  name: 'terrain',
  initialState,
  reducers: {},
});
