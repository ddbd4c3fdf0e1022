import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Units} from '@/model/units/format';
import type {Language} from '@/translations/i18n';

export type Settings = {
  isOnboarded: boolean;
  language: Language | 'system';
  units: Units;
  offTrackThresholdM: number;
  /** Hiking times are the Alpine clubs' times this. */
  pace: number;
  knowsOfScrambles: boolean;
  isVoiceOn: boolean;
  keepsScreenAwake: boolean;
  isBackupOn: boolean;
};

const initialState: Settings = {
  isOnboarded: false,
  language: 'system',
  units: 'metric',
  offTrackThresholdM: 50,
  pace: 1,
  knowsOfScrambles: false,
  isVoiceOn: true,
  keepsScreenAwake: false,
  isBackupOn: true,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    changeSettings: (state, {payload}: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {changeSettings} = settingsSlice.actions;
