// SEAM(tiles)
import {createSlice} from '@reduxjs/toolkit';

const initialState: {baseId: string} = {baseId: 'terrain'};
export const layersSlice = createSlice({
  name: 'layers',
  initialState,
  reducers: {},
});
