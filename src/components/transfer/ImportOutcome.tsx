import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/messages/Banner';
import type {ItemKind} from '@/model/records/types';
import type {Imported} from '@/runtime/transfer';

const KINDS: ItemKind[] = ['track', 'route', 'point', 'shape', 'folder'];
const LISTED_FILES = 5;

/** What an import saved, and what it left out. */
export const ImportOutcome = ({counts, map, skipped = {}}: Imported) => {
  const {t} = useTranslation();
  const {files = [], placemarks = 0} = skipped;
  const found = KINDS.filter(kind => counts[kind]).map(kind =>
    t(`transfer.import.${kind}`, {count: counts[kind]}),
  );
  if (map) found.push(t('transfer.import.map', {name: map.name}));
  const listed = files.slice(0, LISTED_FILES);
  if (files.length > LISTED_FILES) listed.push('…');

  return (
    <>
      <Banner
        tone={found.length > 0 ? 'success' : 'warning'}
        title={found.length > 0 ? t('transfer.import.done') : undefined}
        message={found.join('\n') || t('transfer.import.nothing')}
        testID="import-outcome"
      />
      {files.length > 0 && (
        <Banner
          tone="warning"
          title={t('transfer.import.skipped_file', {count: files.length})}
          message={listed.join('\n')}
        />
      )}
      {placemarks > 0 && (
        <Banner
          tone="warning"
          title={t('transfer.import.skipped_placemark', {count: placemarks})}
          message={t('transfer.import.placemark_advice')}
        />
      )}
    </>
  );
};
