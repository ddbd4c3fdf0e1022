import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Damage} from '@/model/backup/types';
import type {AppState} from '@/store';

const OVERDUE_MS = 86_400_000;

/** What puts the user's data at risk, remembered across launches. */
type Warnings = {
  /** Until the user has read it. */
  damage: Damage | null;
  backupFailingSince: number | null;
  hasHadRecords: boolean;
  /** The code that the user saved was lost here, and they have not seen the new one. */
  isRecoveryCodeNew: boolean;
};

const initialState: Warnings = {
  damage: null,
  backupFailingSince: null,
  hasHadRecords: false,
  isRecoveryCodeNew: false,
};

export const warningsSlice = createSlice({
  name: 'warnings',
  initialState,
  reducers: {
    changeWarnings: (state, {payload}: PayloadAction<Partial<Warnings>>) => {
      Object.assign(state, payload);
    },
  },
});

export const {changeWarnings} = warningsSlice.actions;

export const selectIsBackupOverdue = (
  {warnings, settings}: AppState,
  now: number,
) =>
  settings.isBackupOn &&
  now - (warnings.backupFailingSince ?? now) >= OVERDUE_MS;
