import {IOSAccessibleStates, MMKVLoader} from 'react-native-mmkv-storage';

import type {KeyValue} from '@/services/keyValue/types';

// The background task reads settings while the phone is locked.
const storage = new MMKVLoader()
  .setAccessibleIOS(IOSAccessibleStates.AFTER_FIRST_UNLOCK)
  .initialize();

export const keyValue: KeyValue = {
  get: key => storage.getString(key) ?? undefined,
  set: (key, value) => void storage.setString(key, value),
};
