type Options = {keychainAccessible?: number};

export const AFTER_FIRST_UNLOCK = 0;
export const WHEN_UNLOCKED = 5;

/** As on iOS, a locked phone refuses items saved with the default access. */
export const keychain = {
  isPhoneLocked: false,
  items: new Map<string, {value: string; access: number}>(),
};

const check = (key: string, access?: number) => {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key');
  if (keychain.isPhoneLocked && access === WHEN_UNLOCKED) {
    throw new Error('User interaction is not allowed');
  }
};

export const getItemAsync = async (key: string) => {
  const item = keychain.items.get(key);
  check(key, item?.access);
  return item?.value ?? null;
};

export const setItemAsync = async (
  key: string,
  value: string,
  {keychainAccessible: access = WHEN_UNLOCKED}: Options = {},
) => {
  check(key, access);
  if (typeof value !== 'string') throw new Error('Values must be strings');
  keychain.items.set(key, {value, access});
};
