// SEAM(data)
import type {RecordStore} from '@/model/records/RecordStore';

export const records: RecordStore = {
  list: async () => [],
  get: async () => undefined,
  getTrees: async () => [],
  photos: async () => [],
  palettes: async () => [],
  apply: () => Promise.reject(new Error('not built')),
  extendTrack: () => Promise.reject(new Error('not built')),
  revision: async () => 0,
  onChange: () => () => {},
};
