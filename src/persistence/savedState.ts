import {keyValue} from '@/services/keyValue/keyValue';

const keyOf = (name: string) => `state.1.${name}`;

/** Fields added since the state was saved take their defaults. */
export const loadState = <State extends object>(
  name: string,
  defaults: State,
): State => {
  try {
    return {...defaults, ...JSON.parse(keyValue.get(keyOf(name)) ?? '{}')};
  } catch {
    return defaults;
  }
};

export const saveState = (name: string, state: object) =>
  keyValue.set(keyOf(name), JSON.stringify(state));
