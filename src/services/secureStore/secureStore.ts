import {
  AFTER_FIRST_UNLOCK,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type {SecureStore} from '@/model/entitlement/types';

// The location task can start the app while the phone is locked.
const OPTIONS = {keychainAccessible: AFTER_FIRST_UNLOCK};

export const secureStore: SecureStore = {
  get: async key => (await getItemAsync(key, OPTIONS)) ?? undefined,
  set: (key, value) => setItemAsync(key, value, OPTIONS),
};
