import type {SecureStore} from '@/model/entitlement/types';
import {keyValue} from '@/services/keyValue/keyValue';

/** A browser has no keychain, so clearing the site's data clears this too. */
export const secureStore: SecureStore = {
  get: async key => keyValue.get(`secure.${key}`),
  set: async (key, value) => keyValue.set(`secure.${key}`, value),
};
