import {
  createCustomMapStore,
  CUSTOM_MAP_MIGRATIONS,
} from '@/persistence/customMaps/createCustomMapStore';
import {salvageCustomMaps} from '@/persistence/customMaps/salvageCustomMaps';
import {showNotice} from '@/runtime/notices';
import {openDatabase} from '@/services/database/openDatabase';
import {PAGE_BYTES} from '@/services/database/pageBytes';
import {i18n} from '@/translations/i18n';

export type {CustomMap} from '@/model/customMaps/types';

const salvage = salvageCustomMaps(({kept, isWhole}) => {
  const outcome = kept.length === 0 ? 'none' : isWhole ? 'whole' : 'partly';
  showNotice(i18n.t(`transfer.salvaged.${outcome}`, {names: kept.join(', ')}));
  customMaps.refresh();
});

export const customMaps = createCustomMapStore(
  openDatabase('customMaps.db', CUSTOM_MAP_MIGRATIONS, {
    pragmas: `PRAGMA page_size = ${PAGE_BYTES};`,
    salvage,
  }),
);
