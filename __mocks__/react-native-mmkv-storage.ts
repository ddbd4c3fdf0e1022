/** On the global, so that a test can restart the app and find its settings. */
export const savedValues: Map<string, string> = ((
  globalThis as any
).fakeMmkv ??= new Map());

export const IOSAccessibleStates = {
  AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock',
};

export class MMKVLoader {
  setAccessibleIOS = () => this;
  initialize = () => ({
    getString: (key: string) => savedValues.get(key) ?? null,
    setString: (key: string, value: string) => !!savedValues.set(key, value),
  });
}
