import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import {CancelButton} from '@/components/dialogs/CancelButton';
import {Dialog} from '@/components/dialogs/Dialog';
import {TextField} from '@/components/inputs/TextField';
import {ListRow} from '@/components/lists/ListRow';
import {factsOf, itemName} from '@/components/records/itemName';
import {useItems} from '@/hooks/useRecords';
import {useUnits} from '@/hooks/useUnits';
import type {Draft} from '@/model/records/draft';
import type {Item} from '@/model/records/types';
import {showError} from '@/runtime/notices';
import {records} from '@/runtime/records';

const MAX_LISTED = 50;

type Props = {
  draft: Draft;
  onClose: () => void;
  onChoose: (other: Item) => void;
};

export const JoinDialog = ({draft, onClose, onChoose}: Props) => {
  const {t} = useTranslation();
  const units = useUnits();
  const [search, setSearch] = useState('');
  const {value: found} = useItems({
    kinds: [draft.item.kind],
    nameContains: search.trim(),
    limit: MAX_LISTED,
  });
  const taken = [draft.item.id, ...draft.joinedIds];
  const others = found?.filter(
    ({id, state = 'done'}) => state === 'done' && !taken.includes(id),
  );
  const choose = (id: string) => {
    onClose();
    records.get(id).then(other => other && onChoose(other), showError);
  };
  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={t('records.editor.join_with')}
      actions={<CancelButton onPress={onClose} />}>
      <TextField
        label={t('records.search')}
        value={search}
        onChange={setSearch}
        isLiteral
      />
      <View>
        {others?.map(other => (
          <ListRow
            key={other.id}
            isFlush
            title={itemName(other)}
            description={factsOf(other, units)}
            onPress={() => choose(other.id)}
          />
        ))}
      </View>
      {others?.length === 0 && (
        <Text>
          {search.trim()
            ? t('records.tree.no_match', {search})
            : t('records.editor.none_to_join')}
        </Text>
      )}
      {found?.length === MAX_LISTED && (
        <Text>{t('records.editor.search_for_more')}</Text>
      )}
    </Dialog>
  );
};
