import type {SecureStore} from '@/model/entitlement/types';

/** The local version of the keychain, which can be made to fail. */
export const createMemorySecureStore = () => {
  const values = new Map<string, string>();
  const reach = () => {
    if (secureStore.isFailing) throw new Error('The keychain is locked');
    return values;
  };
  const secureStore: SecureStore & {isFailing: boolean} = {
    isFailing: false,
    get: async key => reach().get(key),
    set: async (key, value) => void reach().set(key, value),
  };
  return secureStore;
};
