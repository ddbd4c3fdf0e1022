import type {KeyValue} from '@/services/keyValue/types';

export const keyValue: KeyValue = {
  get: key => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
};
