import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {BackupState} from '@/model/backup/types';

const initialState: BackupState = {
  userId: null,
  lastBackupAt: null,
  state: 'idle',
  problem: null,
  hasChanges: false,
};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    changeBackup: (state, {payload}: PayloadAction<Partial<BackupState>>) => {
      Object.assign(state, payload);
    },
  },
});

export const {changeBackup} = backupSlice.actions;
