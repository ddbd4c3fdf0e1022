// SEAM(account)
import {createSlice} from '@reduxjs/toolkit';

const initialState: object = {};
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {},
});
