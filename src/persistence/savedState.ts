import {isValidField} from '@/schemas/savedState';
import {keyValue} from '@/services/keyValue/keyValue';

const keyOf = (name: string) => `state.1.${name}`;

/** Fields that are of the wrong shape, or were added since the state was saved, take their defaults. */
export const loadState = <State extends object>(
  name: string,
  defaults: State,
): State => {
  try {
    const saved: unknown = JSON.parse(keyValue.get(keyOf(name)) ?? '{}');
    if (saved?.constructor !== Object) return defaults;
    const valid = Object.entries(saved).filter(([field, value]) =>
      isValidField(name, field, value, defaults[field as keyof State]),
    );
    return {...defaults, ...Object.fromEntries(valid)};
  } catch {
    return defaults;
  }
};

export const saveState = (name: string, state: object) =>
  keyValue.set(keyOf(name), JSON.stringify(state));
