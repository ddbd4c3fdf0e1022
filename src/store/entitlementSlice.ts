import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {LockedFeature} from '@/model/entitlement/features';
import type {Access} from '@/model/entitlement/types';
import type {AppState} from '@/store';

type EntitlementState = {
  access: Access;
  /** The recording or navigation under way began during the trial. */
  tripKeepsMap: boolean;
  /** What the Unlock sheet was opened for; null while it is closed. */
  offer: LockedFeature | null;
};

const initialState: EntitlementState = {
  access: {kind: 'unknown'},
  tripKeepsMap: false,
  offer: null,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    changeEntitlement: (
      state,
      {payload}: PayloadAction<Partial<EntitlementState>>,
    ) => {
      Object.assign(state, payload);
    },
  },
});

export const {changeEntitlement} = entitlementSlice.actions;

export const selectIsOnTrip = ({recording, guidance}: AppState) =>
  recording.current !== null || guidance.current !== null;

const PARTS_OF_THE_MAP: LockedFeature[] = ['terrain', 'palette'];

export const selectIsLocked = (state: AppState, feature: LockedFeature) =>
  state.entitlement.access.kind === 'expired' &&
  !(PARTS_OF_THE_MAP.includes(feature) && state.entitlement.tripKeepsMap);
