import {
  createCustomMapStore,
  CUSTOM_MAP_MIGRATIONS,
} from '@/persistence/customMaps/createCustomMapStore';
import {openDatabase} from '@/services/database/openDatabase';

export type {CustomMap} from '@/model/customMaps/types';

export const customMaps = createCustomMapStore(
  openDatabase('customMaps.db', CUSTOM_MAP_MIGRATIONS),
);
