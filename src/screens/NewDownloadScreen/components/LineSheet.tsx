import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Sheet} from '@/components/dialogs/Sheet';
import {TextField} from '@/components/inputs/TextField';
import {ListRow} from '@/components/lists/ListRow';
import {Banner} from '@/components/messages/Banner';
import {itemName} from '@/components/records/itemName';
import {useItems} from '@/hooks/useRecords';
import {useUnits} from '@/hooks/useUnits';
import {formatDistance} from '@/model/units/format';
import {describeError} from '@/translations/describeError';

const ROWS_SHOWN = 40;

type Props = {onPick: (itemId: string) => void; onClose: () => void};

/** Picks the track or route to download along, from the newest. */
export const LineSheet = ({onPick, onClose}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const [query, setQuery] = useState('');
  const search = query.trim();
  const {value: items, error} = useItems({
    kinds: ['track', 'route'],
    nameContains: search || undefined,
  });
  const newest = (items ?? [])
    .filter(item => item.bounds)
    .sort((a, b) => b.createdAt - a.createdAt);

  return (
    <Sheet
      isOpen
      size="full"
      title={t('downloads.pick.along')}
      onClose={onClose}>
      <TextField
        label={t('records.search')}
        value={query}
        onChange={setQuery}
      />
      {!!error && <Banner tone="error" message={describeError(error)} />}
      {items && newest.length === 0 && (
        <Banner
          tone="info"
          message={
            search
              ? t('records.tree.no_match', {search})
              : t('downloads.pick.no_lines')
          }
        />
      )}
      <View>
        {newest.slice(0, ROWS_SHOWN).map(item => (
          <ListRow
            key={item.id}
            isFlush
            icon={item.kind === 'track' ? 'timeline' : 'route'}
            title={itemName(item)}
            description={formatDistance(item.distanceM ?? 0, units)}
            onPress={() => {
              onPick(item.id);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
};
