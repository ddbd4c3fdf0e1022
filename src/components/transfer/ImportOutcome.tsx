import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/messages/Banner';
import type {Imported} from '@/hooks/useImport';
import type {ItemKind} from '@/model/records/types';
import {describeFault, describeLeftOut} from '@/translations/describeFault';

const KINDS: ItemKind[] = ['track', 'route', 'point', 'shape', 'folder'];
const LISTED_NAMES = 5;

const listOf = (names: string[]) =>
  [
    ...names.slice(0, LISTED_NAMES),
    ...(names.length > LISTED_NAMES ? ['…'] : []),
  ].join('\n');

/** What an import saved, and what it left out. */
export const ImportOutcome = (imported: Imported) => {
  const {t} = useTranslation();
  const {counts, folderName, map, mapFault, leftOut} = imported;
  const found = KINDS.filter(kind => counts[kind]).map(kind =>
    t(`transfer.import.${kind}`, {count: counts[kind]}),
  );
  if (folderName !== undefined)
    found.push(t('transfer.import.in_folder', {name: folderName}));
  if (map) found.push(t('transfer.import.map', {name: map.name}));

  return (
    <>
      <Banner
        tone={found.length > 0 ? 'success' : 'warning'}
        title={found.length > 0 ? t('transfer.import.done') : undefined}
        message={found.join('\n') || t('transfer.import.nothing')}
        testID="import-outcome"
      />
      {mapFault && (
        <Banner
          tone="warning"
          title={t('transfer.left_out.map')}
          message={describeFault(mapFault)}
        />
      )}
      {leftOut &&
        describeLeftOut(leftOut).map(({title, names}) => (
          <Banner
            key={title}
            tone="warning"
            title={title}
            message={listOf(names)}
          />
        ))}
    </>
  );
};
