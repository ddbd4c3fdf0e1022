// SEAM(trip)
import {createSlice} from '@reduxjs/toolkit';

import type {Fix} from '@/model/recording/types';

const initialState: {
  fix: Fix | null;
  headingDeg: number | null;
  permission: 'unknown' | 'denied' | 'whileInUse' | 'always';
  hasGps: boolean;
} = {fix: null, headingDeg: null, permission: 'unknown', hasGps: true};
export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {},
});
